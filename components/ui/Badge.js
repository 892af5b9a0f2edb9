import { View } from 'react-native';
import { getTintStyle } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone }) {
  return (
    // The opaque base keeps the text readable over a photo.
    <View className="overflow-hidden rounded-full bg-card">
      <View className="flex-row items-center gap-1 px-2.5 py-[5px]" style={getTintStyle(tone)}>
        {icon && <Icon name={icon} tone={tone} size={12} />}
        <Text variant="tiny" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A number on the corner of the control that contains it; nothing for 0. */
export function CountBadge({ count }) {
  if (count === 0) return null;
  return (
    <View className="absolute right-0 top-0 min-w-5 items-center rounded-full bg-fill px-1.5 py-0.5">
      <Text variant="tiny" tone="white">
        {count}
      </Text>
    </View>
  );
}
