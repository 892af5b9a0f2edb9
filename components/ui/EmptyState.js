import { View } from 'react-native';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Text } from './Text';

/** `action` is `{ label, onPress }`. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <IconTile name={icon} tone={tone} size={96} isRound />
      <Text role="heading" aria-level={2} variant="price" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button className="mt-2 min-w-48" {...action} />}
    </View>
  );
}
