import { useState } from 'react';
import { api } from '../../lib/api';
import { useApp } from '../../lib/AppContext';
import { useAction } from '../../lib/hooks/useAction';
import { useToast } from '../../lib/ToastContext';
import { CodeStep } from '../auth/CodeStep';
import { Button, Sheet, Text } from '../ui';

export function PasswordButton({ user }) {
  const { session } = useApp();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const requestCode = useAction(() => api.auth.requestCode(user.email), {
    onSuccess: () => setIsOpen(true),
  });
  const title = user.hasPassword ? 'Change password' : 'Set a password';

  async function replaceSession(newSession) {
    await session.signIn(newSession);
    setIsOpen(false);
    showToast('Password saved');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="key-outline"
        label={title}
        isBusy={requestCode.isPending}
        onPress={requestCode.run}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text tone="muted">{`We sent a 6-digit code to ${user.email}.`}</Text>
          <CodeStep email={user.email} setsPassword onSignedIn={replaceSession} />
        </Sheet>
      )}
    </>
  );
}
