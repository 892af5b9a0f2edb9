import { FormScreen, FormText } from '../../components/form';
import { SignInGate } from '../../components/shell/SignInGate';
import { CODE_INPUT_PROPS, Text } from '../../components/ui';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { useOpenNewWorkspace } from '../../lib/navigation';

export default function InviteScreen() {
  const form = useApiForm({
    defaultValues: { code: '' },
    submitValues: api.staff.redeemInvite,
    onSuccess: useOpenNewWorkspace(),
  });
  return (
    <SignInGate title="Join a venue">
      <FormScreen form={form} title="Join a venue" submitLabel="Join the team">
        <Text tone="muted">
          Your manager makes a code for your role. It works once, for 7 days.
        </Text>
        <FormText
          form={form}
          name="code"
          label="Invite code"
          icon="key-outline"
          onSubmitEditing={form.submit}
          {...CODE_INPUT_PROPS}
        />
      </FormScreen>
    </SignInGate>
  );
}
