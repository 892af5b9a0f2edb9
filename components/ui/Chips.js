import { Pressable, ScrollView, View } from 'react-native';
import { createPressProps } from './keyboardPress';
import { useTargetSize } from './targetSize';
import { Text } from './Text';

function Choice({ label, role, isSelected, onPress, idleClasses, className }) {
  const targetSize = useTargetSize();
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      {...createPressProps(onPress)}
      style={{ minHeight: targetSize, minWidth: targetSize + 8 }}
      className={`items-center justify-center rounded-full border active:opacity-70 ${isSelected ? 'border-fill bg-fill' : idleClasses} ${className}`}
    >
      <Text variant="label" tone={isSelected ? 'white' : 'muted'} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** `options` is `[{ value, label }]`. If `value` is an array, several can be chosen. */
export function Chips({ label, options, value, onChange, isScrollable }) {
  const isMultiple = Array.isArray(value);
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  function selectOption(option) {
    if (!isMultiple) onChange(option.value);
    else
      onChange(
        isSelected(option)
          ? value.filter((item) => item !== option.value)
          : [...value, option.value],
      );
  }

  const group = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={`flex-row gap-2 ${isScrollable ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          label={option.label}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isSelected(option)}
          onPress={() => selectOption(option)}
          idleClasses="border-line bg-raised"
          className="max-w-full px-4"
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
}

export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full border border-strong bg-card p-0.5"
    >
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          label={option.label}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          idleClasses="border-transparent"
          className="flex-1 px-2"
        />
      ))}
    </View>
  );
}

/** Turns `{ value: label }` into options. */
export function toOptions(labelByValue) {
  return Object.entries(labelByValue).map(([value, label]) => ({ value, label }));
}
