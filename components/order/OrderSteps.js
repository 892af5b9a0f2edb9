import { View } from 'react-native';
import { getOrderBadge } from '../../lib/labels';
import { Icon, Text } from '../ui';

const STEP_STATUSES = ['placed', 'accepted', 'ready', 'picked_up'];

export function OrderSteps({ order }) {
  const currentIndex = STEP_STATUSES.indexOf(order.status);
  return (
    <View className="gap-3" aria-live="polite">
      <View className="flex-row items-center px-4">
        {STEP_STATUSES.map((status, index) => {
          const isReached = index <= currentIndex;
          const fillClass = isReached ? 'bg-fill' : 'bg-strong';
          return (
            <View key={status} className={`flex-row items-center ${index > 0 ? 'flex-1' : ''}`}>
              {index > 0 && <View className={`h-0.5 flex-1 ${fillClass}`} />}
              <View className={`h-9 w-9 items-center justify-center rounded-full ${fillClass}`}>
                <Icon
                  name={getOrderBadge({ status }).icon}
                  tone={isReached ? 'white' : 'muted'}
                  size={18}
                />
              </View>
            </View>
          );
        })}
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant="hero"
        tone={order.status === 'ready' ? 'green' : 'foreground'}
        className="text-center"
      >
        {getOrderBadge(order).label}
      </Text>
    </View>
  );
}
