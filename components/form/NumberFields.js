import { useState } from 'react';
import { formatDecimal, parseMoney } from '../../rules/money';
import { parseDecimal, parseWholeNumber } from '../../rules/numbers';
import { TextField } from '../ui';
import { useFormField } from './FormFields';

// The form holds a number, null for an empty field, or NaN for text that cannot be read.
function ParsedField({ form, name, isOptional, parseText, formatValue, invalidMessage, ...props }) {
  const { value, onChange, attachInput, error } = useFormField(form, name, (number) => {
    if (number === null) return isOptional || 'This is required.';
    return !Number.isNaN(number) || invalidMessage;
  });
  const [typedText, setTypedText] = useState(null);
  const readValue = (text) => (text.trim() === '' ? null : (parseText(text) ?? NaN));
  // What was typed stays as typed, until something else sets the value.
  const showsTypedText = typedText !== null && Object.is(readValue(typedText), value);
  const formattedText = value === null ? '' : formatValue(value);

  function changeText(text) {
    setTypedText(text);
    onChange(readValue(text));
  }
  return (
    <TextField
      ref={attachInput}
      value={showsTypedText ? typedText : formattedText}
      onChangeText={changeText}
      error={error}
      {...props}
    />
  );
}

export function FormMoney({ currency, ...props }) {
  return (
    <ParsedField
      inputMode="decimal"
      unit={currency}
      parseText={(text) => parseMoney(text, currency)}
      formatValue={(amount) => formatDecimal(amount, currency)}
      invalidMessage={`Enter an amount such as ${formatDecimal(1250, currency)}, with no thousands separator.`}
      {...props}
    />
  );
}

export function FormWholeNumber(props) {
  return (
    <ParsedField
      inputMode="numeric"
      parseText={parseWholeNumber}
      formatValue={String}
      invalidMessage="Enter a whole number."
      {...props}
    />
  );
}

export function FormDecimal(props) {
  return (
    <ParsedField
      inputMode="decimal"
      parseText={parseDecimal}
      formatValue={String}
      invalidMessage="Enter a number."
      {...props}
    />
  );
}
