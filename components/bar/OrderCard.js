import { View } from 'react-native';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { formatAge, formatOrderItem, getOrderBadge, joinDetails } from '../../lib/labels';
import { SECOND_MS } from '../../rules/time';
import { Badge, Button, Card, IconButton, IconLine, Notice, Text } from '../ui';

function AdvanceButton({ orderId, action, ...buttonProps }) {
  const advance = useAction(() => api.orders.advance(orderId, action));
  return (
    <Button
      isCompact
      hasCooldown
      className="flex-1"
      isBusy={advance.isPending}
      onPress={advance.run}
      {...buttonProps}
    />
  );
}

export function OrderCard({ order, onCancel }) {
  const { id, status, pickupCode } = order;
  const badge = getOrderBadge(order);
  const isBoothOrder = order.destination === 'booth';
  const age = formatAge(useServerNow(15 * SECOND_MS) - Date.parse(order.createdAt));
  return (
    <Card role="group" aria-label={`Order ${pickupCode}`} stripeTone={badge.tone}>
      <View>
        <View className="flex-row items-center justify-between">
          <Text variant="code">{pickupCode}</Text>
          <Badge {...badge} />
        </View>
        <IconLine icon={isBoothOrder ? 'people' : 'walk'}>
          {joinDetails(isBoothOrder ? order.tableLabel : 'Bar pickup', order.guestName, age)}
        </IconLine>
      </View>
      <View className="gap-1 rounded-md bg-raised p-3">
        {order.items.map((item, index) => (
          <Text key={index} variant="button">
            {formatOrderItem(item)}
          </Text>
        ))}
      </View>
      {Boolean(order.note) && (
        <Notice tone="amber" icon="chatbubble">
          {order.note}
        </Notice>
      )}
      <View className="flex-row gap-2">
        <IconButton label={`Cancel order ${pickupCode}`} icon="close" onPress={onCancel} />
        {status === 'placed' && (
          <AdvanceButton orderId={id} action="accept" variant="outlined" label="Accept" />
        )}
        {status !== 'ready' && <AdvanceButton orderId={id} action="ready" label="Ready" />}
        {status === 'ready' && (
          <AdvanceButton
            orderId={id}
            action="picked-up"
            variant="outlined"
            label={isBoothOrder ? 'Delivered' : 'Picked up'}
          />
        )}
      </View>
    </Card>
  );
}
