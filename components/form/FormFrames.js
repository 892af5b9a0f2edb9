import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Button, ConfirmDialog, ErrorNotice, Screen, Sheet, Text } from '../ui';

export function SubmitButton({ form, label, variant }) {
  return (
    <>
      <ErrorNotice error={form.error} />
      <Button label={label} variant={variant} isBusy={form.isPending} onPress={form.submit} />
    </>
  );
}

function DiscardDialog({ onDiscard, onClose }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before the screen is left, by any kind of Back, while `hasUnsavedChanges`. */
export function LeaveGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

export function FormScreen({ form, submitLabel, children, ...screenProps }) {
  const footer = (
    <>
      {form.hasFieldErrors && (
        <Text variant="meta" tone="red" className="text-center">
          Check the highlighted fields.
        </Text>
      )}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      {children}
      <LeaveGuard hasUnsavedChanges={form.isDirty && !form.isPending && !form.isSaved} />
    </Screen>
  );
}

export function FormSheet({ form, title, submitLabel, submitVariant, onClose, children }) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={() => (form.isDirty ? setIsConfirmingClose(true) : onClose())}
      footer={<SubmitButton form={form} label={submitLabel} variant={submitVariant} />}
    >
      {children}
      {isConfirmingClose && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingClose(false)} />
      )}
    </Sheet>
  );
}
