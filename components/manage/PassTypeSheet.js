import { useWatch } from 'react-hook-form';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { PASS_KINDS } from '../../rules/passKinds';
import { FormChips, FormMoney, FormSheet, FormStepper, FormSwitch, FormWholeNumber } from '../form';
import { ConfirmButton, Grid } from '../ui';

const KIND_OPTIONS = Object.entries(PASS_KINDS).map(([value, { label }]) => ({ value, label }));

function createDefaultValues(event) {
  const unusedKind = Object.keys(PASS_KINDS).find((kind) =>
    event.passTypes.every((passType) => passType.kind !== kind),
  );
  return {
    kind: unusedKind ?? 'cover',
    basePrice: null,
    stock: 100,
    dynamic: false,
    maxPrice: null,
    compDrinks: 2,
  };
}

/** Adds a pass type to the event, or edits `passType`. */
export function PassTypeSheet({ event, passType, onClose }) {
  function savePassType(values) {
    const fields = { ...values, maxPrice: values.dynamic ? values.maxPrice : null };
    return passType
      ? api.passTypes.update(passType.id, fields)
      : api.passTypes.create(event.id, fields);
  }
  const form = useApiForm({
    defaultValues: passType ?? createDefaultValues(event),
    submitValues: savePassType,
    onSuccess: onClose,
  });
  const [kind, isDynamic] = useWatch({ control: form.control, name: ['kind', 'dynamic'] });
  const { label, description } = PASS_KINDS[kind];

  return (
    <FormSheet
      form={form}
      title={passType ? `${label} pass` : 'New pass type'}
      submitLabel="Save pass type"
      onClose={onClose}
    >
      {!passType && (
        <FormChips form={form} name="kind" label="Type" hint={description} options={KIND_OPTIONS} />
      )}
      <Grid columnCount={2}>
        <FormMoney form={form} name="basePrice" label="Base price" currency={event.currency} />
        <FormWholeNumber
          form={form}
          name="stock"
          label="Stock"
          hint={passType && `${passType.sold} sold`}
        />
      </Grid>
      {kind === 'vip' && (
        <FormStepper
          form={form}
          name="compDrinks"
          label="Drinks on the house"
          unit="drinks"
          minimum={0}
          maximum={50}
        />
      )}
      <FormSwitch
        form={form}
        name="dynamic"
        label="Dynamic pricing"
        hint="Rises by up to half as passes sell"
      />
      {isDynamic && (
        <FormMoney
          form={form}
          name="maxPrice"
          label="Top price"
          hint="Optional. The price never goes above it."
          currency={event.currency}
          isOptional
        />
      )}
      {passType?.sold === 0 && (
        <ConfirmButton
          isCompact
          label="Delete pass type"
          dialog={{
            title: `Delete the ${label} pass?`,
            message: 'Nobody has bought it yet.',
            confirmLabel: 'Delete',
            onConfirm: () => api.passTypes.delete(passType.id),
            onSuccess: onClose,
          }}
        />
      )}
    </FormSheet>
  );
}
