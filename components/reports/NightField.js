import { Field } from '../ui';
import { DateInput } from '../ui/DateInput';

/** A date that always has a value: clearing it changes nothing. */
export function NightField({ label, value, onChange }) {
  return (
    <Field label={label}>
      <DateInput label={label} value={value} onChange={(night) => night && onChange(night)} />
    </Field>
  );
}
