import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useTargetSize } from './targetSize';
import { Text } from './Text';

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
};

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error || hint) && (
        <Text role={error ? 'alert' : undefined} variant="meta" tone={error ? 'red' : 'muted'}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

export function InputFrame({ icon, hasError, isFocused, minHeight = 56, children }) {
  const idleBorder = isFocused ? 'border-accent' : 'border-strong';
  return (
    <View
      style={{ minHeight }}
      className={`flex-row items-center gap-2.5 rounded-lg border-[1.5px] bg-card pl-3.5 ${hasError ? 'border-red' : idleBorder}`}
    >
      {icon && <Icon name={icon} tone="muted" size={17} />}
      {children}
    </View>
  );
}

/** `children` appear after the text, inside the frame. */
export function Input({ label, icon, hasError, minHeight, children, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon={icon} hasError={hasError} isFocused={isFocused} minHeight={minHeight}>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-w-0 flex-1 self-stretch py-2.5 pr-3 font-body text-[16px] text-foreground web:outline-none ${inputProps.multiline ? 'min-h-32' : ''}`}
        {...inputProps}
      />
      {children}
    </InputFrame>
  );
}

export function TextField({ label, hint, error, unit, secureTextEntry, ...inputProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        label={label}
        hasError={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        {...inputProps}
      >
        {unit && (
          <Text variant="label" tone="muted" className="pr-3.5">
            {unit}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            variant="link"
            label={isRevealed ? 'Hide what I type' : 'Show what I type'}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Input>
    </Field>
  );
}

export function SearchBar({ label, value, onChangeText, children }) {
  return (
    <Input
      label={label}
      placeholder={label}
      icon="search"
      minHeight={useTargetSize() + 4}
      value={value}
      onChangeText={onChangeText}
      maxLength={120}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    >
      {value !== '' && (
        <IconButton
          variant="link"
          label="Clear search"
          icon="close"
          onPress={() => onChangeText('')}
        />
      )}
      {children}
    </Input>
  );
}
