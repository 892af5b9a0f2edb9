import { useState } from 'react';
import { fonts, useTheme } from '../../lib/theme';
import { InputFrame } from './TextField';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 52,
  paddingRight: 12,
  background: 'none',
  outline: 'none',
  font: `16px ${fonts.body}, sans-serif`,
};

export function DateInput({ label, value, hasTime, hasError, onChange }) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      <input
        type={hasTime ? 'datetime-local' : 'date'}
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ''}
        max={hasTime ? '2199-12-31T23:59' : '2199-12-31'}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...INPUT_STYLE, color: colors.foreground, colorScheme: scheme }}
      />
    </InputFrame>
  );
}
