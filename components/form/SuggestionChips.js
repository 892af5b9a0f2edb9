import { useWatch } from 'react-hook-form';
import { Chips } from '../ui';

/** Fills the text field `name` in one tap. */
export function SuggestionChips({ form, name, suggestions }) {
  return (
    <Chips
      label="Suggestions"
      options={suggestions.map((label) => ({ value: label, label }))}
      value={useWatch({ control: form.control, name })}
      onChange={(suggestion) => form.setValue(name, suggestion, { shouldValidate: true })}
    />
  );
}
