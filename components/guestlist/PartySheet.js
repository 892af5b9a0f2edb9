import { useApiForm } from '../../lib/hooks/useApiForm';
import { FormSheet, FormStepper, FormText } from '../form';

/** Asks for a name and a party size. */
export function PartySheet({ title, submitLabel, maxPartySize, onSubmit, onClose }) {
  const form = useApiForm({
    defaultValues: { guestName: '', partySize: 1 },
    submitValues: onSubmit,
    successMessage: 'Added',
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <FormText
        form={form}
        name="guestName"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <FormStepper
        form={form}
        name="partySize"
        label="Party size"
        unit="people"
        maximum={maxPartySize}
      />
    </FormSheet>
  );
}
