import { useApiForm } from '../../lib/hooks/useApiForm';
import { Notice } from '../ui';
import { FormText } from './FormFields';
import { FormSheet } from './FormFrames';
import { SuggestionChips } from './SuggestionChips';

/** Asks why something is being refunded or refused. `suggestions` fill the reason in one tap. */
export function ReasonSheet({
  title,
  message,
  suggestions,
  submitLabel,
  successMessage,
  onSubmit,
  onSuccess,
  onClose,
}) {
  const form = useApiForm({
    defaultValues: { reason: '' },
    submitValues: (values) => onSubmit(values.reason),
    successMessage,
    onSuccess() {
      onClose();
      onSuccess?.();
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={submitLabel}
      submitVariant="danger"
      onClose={onClose}
    >
      <Notice tone="amber">{message}</Notice>
      <SuggestionChips form={form} name="reason" suggestions={suggestions} />
      <FormText form={form} name="reason" label="Reason" maxLength={200} />
    </FormSheet>
  );
}
