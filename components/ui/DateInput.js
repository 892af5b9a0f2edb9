import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { useServices } from '../../lib/AppContext';
import { useTheme } from '../../lib/theme';
import { parseWallTime } from '../../lib/wallTime';
import { formatDateWithYear, formatTime } from '../../rules/time';
import { Button } from './Button';
import { Text } from './Text';
import { InputFrame } from './TextField';

/** `value` is a date, or a wall time if `hasTime`. An empty picker opens at `initialValue`. */
export function DateInput({ label, value, initialValue, hasTime, hasError, onChange }) {
  const { scheme } = useTheme();
  const { crashReporter } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = { value: parseWallTime(value ?? initialValue), timeZoneName: 'UTC' };
  const commitDate = (_event, date) => onChange(date.toISOString().slice(0, hasTime ? 16 : 10));
  const valueText = value ? `${formatDateWithYear(value)} ${formatTime(value)}`.trim() : 'Choose';

  function openAndroidDialog(dialogProps) {
    DateTimePickerAndroid.open({ ...pickerProps, ...dialogProps, onError: crashReporter.record });
  }

  // Android has separate dialogs for the date and the time.
  function openAndroidTimePicker(_event, date) {
    openAndroidDialog({ value: date, mode: 'time', is24Hour: true, onValueChange: commitDate });
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsOpen(!isOpen);
    else
      openAndroidDialog({
        mode: 'date',
        startOnYearSelection: !value,
        onValueChange: hasTime ? openAndroidTimePicker : commitDate,
      });
  }

  // The iOS spinner reports only changes, so this is the only way to choose `initialValue` itself.
  function confirmSpinner() {
    if (!value) onChange(initialValue);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        className="active:opacity-70"
      >
        <InputFrame icon="calendar-outline" hasError={hasError} isFocused={isOpen}>
          <Text tone={value ? 'foreground' : 'muted'} className="flex-1">
            {valueText}
          </Text>
        </InputFrame>
      </Pressable>
      {isOpen && (
        <>
          <DateTimePicker
            {...pickerProps}
            mode={hasTime ? 'datetime' : 'date'}
            display="spinner"
            themeVariant={scheme}
            onValueChange={commitDate}
          />
          <Button variant="secondary" isCompact label="Done" onPress={confirmSpinner} />
        </>
      )}
    </>
  );
}
