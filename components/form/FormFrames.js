import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Button, ConfirmDialog, ErrorNotice, Notice, Screen, Sheet, Text } from '../ui';
import { useFormDraft } from './useFormDraft';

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

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function LeaveGuard({ hasUnsavedChanges, onDiscard }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}

export function FormScreen({ form, submitLabel, isDeleted, children, ...screenProps }) {
  const hasUnsavedChanges = form.isDirty && !form.isSaved && !isDeleted;
  const { hasRestoredDraft, discardDraft } = useFormDraft(form, hasUnsavedChanges);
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
      {hasRestoredDraft && <Notice>We kept what you typed last time. It is not saved yet.</Notice>}
      {children}
      <LeaveGuard
        hasUnsavedChanges={hasUnsavedChanges && !form.isPending}
        onDiscard={discardDraft}
      />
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
