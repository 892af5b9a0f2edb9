import { View } from 'react-native';
import { Text } from './Text';

/** A caption over a price, with a button filling the rest. It goes in a Screen's footer. */
export function PriceBar({ caption, price, children }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <View>
        <Text variant="eyebrow" tone="muted">
          {caption}
        </Text>
        <Text variant="title" tone="link">
          {price}
        </Text>
      </View>
      <View className="min-w-36 flex-1">{children}</View>
    </View>
  );
}
