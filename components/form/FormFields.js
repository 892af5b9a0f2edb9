import { useController } from 'react-hook-form';
import { Chips, Field, Row, Stepper, SwitchRow, TextField } from '../ui';
import { DateInput } from '../ui/DateInput';

export function useFormField(form, name, validate) {
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  return {
    value: field.value,
    onChange: field.onChange,
    attachInput: field.ref,
    error: fieldState.error?.message,
  };
}

export function FormText({ form, name, isOptional, ...props }) {
  const { value, onChange, attachInput, error } = useFormField(
    form,
    name,
    (text) => isOptional || text.trim() !== '' || 'This is required.',
  );
  return (
    <TextField ref={attachInput} value={value} onChangeText={onChange} error={error} {...props} />
  );
}

export function FormSwitch({ form, name, ...props }) {
  const { value, onChange, error } = useFormField(form, name);
  return <SwitchRow value={value} onChange={onChange} {...props} hint={error ?? props.hint} />;
}

export function FormChips({ form, name, label, hint, options }) {
  const { value, onChange, error } = useFormField(
    form,
    name,
    (choice) => choice !== null || 'Choose one.',
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function FormStepper({ form, name, label, hint, unit, ...props }) {
  const { value, onChange, error } = useFormField(form, name);
  return (
    <Row title={label} subtitle={error ?? hint}>
      <Stepper label={unit} value={value} onChange={onChange} {...props} />
    </Row>
  );
}

/** `onChanged(value, previousValue)` runs after the form has the new value. */
export function FormDate({ form, name, label, hint, onChanged, ...props }) {
  const { value, onChange, error } = useFormField(
    form,
    name,
    (date) => date !== null || 'Choose a date.',
  );
  function changeDate(date) {
    onChange(date);
    onChanged?.(date, value);
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput
        label={label}
        value={value}
        onChange={changeDate}
        hasError={Boolean(error)}
        {...props}
      />
    </Field>
  );
}
