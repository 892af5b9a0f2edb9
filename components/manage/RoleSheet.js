import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { AREAS } from '../../lib/workspaces';
import { ROLE_LABELS } from '../../rules/roles';
import { FormChips, FormDecimal, FormSheet } from '../form';
import { toOptions } from '../ui';

const ROLE_OPTIONS = toOptions(ROLE_LABELS);

/** Chooses a role, and a commission for a promoter: for an invite or for a member. */
export function RoleSheet({ title, submitLabel, defaultValues, onSubmit, onSuccess, onClose }) {
  const form = useApiForm({
    defaultValues,
    submitValues: (values) => onSubmit(values.role === 'promoter' ? values : { role: values.role }),
    onSuccess(reply) {
      onClose();
      onSuccess?.(reply);
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormSheet form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <FormChips
        form={form}
        name="role"
        label="Role"
        hint={AREAS[role].description}
        options={ROLE_OPTIONS}
      />
      {role === 'promoter' && (
        <FormDecimal
          form={form}
          name="commissionPct"
          label="Commission"
          unit="%"
          hint="Of each pass's price without fees, up to 50. It applies to new sales."
        />
      )}
    </FormSheet>
  );
}
