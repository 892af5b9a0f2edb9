import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

/** `label` names what is counted, such as "passes". */
export function Stepper({ label, value, minimum = 1, maximum, onChange, disabled }) {
  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-1">
      <IconButton
        label={`Fewer ${label}`}
        icon="remove"
        disabled={disabled || value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="price" aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        label={`More ${label}`}
        icon="add"
        variant="outlined"
        disabled={disabled || value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
