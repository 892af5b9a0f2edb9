import { router } from 'expo-router';
import { formatOrderItem, getOrderBadge } from '../../lib/labels';
import { useOwnOrders } from '../../lib/queries/orders';
import { OPEN_ORDER_STATUSES } from '../../rules/orders';
import { Badge, Card, Row } from '../ui';

export function OpenOrderCards() {
  const orders =
    useOwnOrders().data?.filter((order) => OPEN_ORDER_STATUSES.includes(order.status)) ?? [];
  return orders.map((order) => {
    const badge = getOrderBadge(order);
    return (
      <Card
        key={order.id}
        stripeTone={badge.tone}
        onPress={() => router.push(`/tracker/${order.id}`)}
      >
        <Row
          title={`Order ${order.pickupCode}`}
          subtitle={order.items.map(formatOrderItem).join(', ')}
        >
          <Badge {...badge} />
        </Row>
      </Card>
    );
  });
}
