import { useState } from 'react';
import { View } from 'react-native';
import { OrderCard } from '../../components/bar/OrderCard';
import { ReasonSheet } from '../../components/form';
import { BarStatusNotices } from '../../components/order/BarStatusNotices';
import { StationScreen } from '../../components/station/StationScreen';
import { Button, List, QueryList, Section, SegmentedControl, toOptions } from '../../components/ui';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useBarStatus, useOrderQueue } from '../../lib/queries/orders';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkingEvent } from '../../lib/workspaces';

const COLUMN_TITLES = { placed: 'New', accepted: 'Making', ready: 'Waiting for pickup' };

const VIEW_OPTIONS = toOptions({ all: 'All', making: 'To make', pickup: 'For pickup' });

function filterOrders(orders, view) {
  return orders?.filter(
    (order) => view === 'all' || (order.status === 'ready') === (view === 'pickup'),
  );
}

function QueueColumns({ orders, renderOrder }) {
  return (
    <View className="flex-1 flex-row">
      {Object.entries(COLUMN_TITLES).map(([status, title]) => {
        const columnOrders = orders.filter((order) => order.status === status);
        return (
          <List
            key={status}
            items={columnOrders}
            header={<Section title={`${title}: ${columnOrders.length}`} />}
            renderItem={renderOrder}
          />
        );
      })}
    </View>
  );
}

export default function OrderQueueScreen() {
  const eventId = useWorkingEvent().id;
  const queueQuery = useOrderQueue(eventId);
  const status = useBarStatus(eventId).data;
  const isWideLayout = useIsWideLayout();
  const [view, setView] = useState('all');
  const [orderToCancel, setOrderToCancel] = useState(null);
  const togglePause = useAction(() => api.bar.setPaused(eventId, !status.ordersPaused));
  const renderOrder = (order) => (
    <OrderCard order={order} onCancel={() => setOrderToCancel(order)} />
  );

  return (
    <StationScreen
      title="Queue"
      isScrollable={false}
      actions={
        status && (
          <Button
            variant={status.ordersPaused ? 'white' : 'overlay'}
            isCompact
            label={status.ordersPaused ? 'Resume' : 'Pause'}
            onPress={togglePause.run}
          />
        )
      }
      toolbar={status && <BarStatusNotices status={status} />}
    >
      {isWideLayout && queueQuery.data?.length > 0 ? (
        <QueueColumns orders={queueQuery.data} renderOrder={renderOrder} />
      ) : (
        <QueryList
          query={queueQuery}
          items={filterOrders(queueQuery.data, view)}
          header={
            <SegmentedControl
              label="Orders to show"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          }
          renderItem={renderOrder}
          empty={{
            icon: 'wine',
            title: 'No open orders',
            message: 'New phone orders appear here, oldest first.',
          }}
        />
      )}
      {orderToCancel && (
        <ReasonSheet
          title={`Cancel order ${orderToCancel.pickupCode}`}
          message="The guest is refunded in full and sees your reason."
          suggestions={['Out of stock', 'Not picked up', 'No valid ID', 'Bar is closing']}
          submitLabel="Cancel and refund"
          successMessage="Order refunded"
          onSubmit={(reason) => api.orders.cancel(orderToCancel.id, reason)}
          onClose={() => setOrderToCancel(null)}
        />
      )}
    </StationScreen>
  );
}
