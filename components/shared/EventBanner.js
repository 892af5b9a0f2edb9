import { LinearGradient } from 'expo-linear-gradient';
import { GRADIENTS, radii, useIsSmallPhone } from '../../lib/theme';
import { formatTimeRange } from '../../rules/time';
import { Text } from '../ui';
import { Mark } from './Mark';

const MARK_STYLE = { position: 'absolute', right: -20, top: -10, opacity: 0.14 };

export function EventBanner({ event, isRounded = true }) {
  // Leaves room for a ticket's whole QR code without scrolling.
  const isCompact = useIsSmallPhone();
  return (
    <LinearGradient
      colors={GRADIENTS.accent}
      style={{
        paddingHorizontal: 20,
        paddingVertical: isCompact ? 10 : 20,
        gap: 2,
        overflow: 'hidden',
        borderRadius: isRounded ? radii.xl : 0,
      }}
    >
      <Mark size={140} style={MARK_STYLE} />
      <Text variant="eyebrow" tone="white" numberOfLines={1}>
        {event.venueName}
      </Text>
      <Text variant="display" tone="white" numberOfLines={isCompact ? 1 : 2}>
        {event.title}
      </Text>
      <Text variant="label" tone="white">
        {formatTimeRange(event)}
      </Text>
    </LinearGradient>
  );
}
