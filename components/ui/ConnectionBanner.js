import { ActivityIndicator, View } from 'react-native';
import { connection } from '../../lib/api/client';
import { useStoreValue } from '../../lib/AppContext';
import { fixedColors } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function ConnectionBanner() {
  const isOffline = useStoreValue(connection, 'isOffline');
  const readFailureMessage = useStoreValue(connection, 'readFailureMessage');
  const isSlow = useStoreValue(connection, 'slowRequestCount') > 0;

  if (isOffline || readFailureMessage) {
    return (
      <View
        role="status"
        className="flex-row items-center justify-center gap-2 bg-amber/15 px-4 py-2"
      >
        <Icon name="cloud-offline" tone="amber" size={16} />
        <Text variant="label" className="shrink">
          {isOffline ? 'Offline. Showing saved data.' : `Not updating. ${readFailureMessage}`}
        </Text>
      </View>
    );
  }
  if (!isSlow) return null;
  return (
    // It floats over the content, so nothing moves under a thumb when it appears.
    <View className="pointer-events-none z-10 h-0 items-center">
      <View
        role="status"
        className="absolute top-1 flex-row items-center gap-2 rounded-full border border-strong bg-card px-3 py-1.5"
      >
        <ActivityIndicator aria-hidden color={fixedColors.accent} />
        <Text variant="meta">Updating…</Text>
      </View>
    </View>
  );
}
