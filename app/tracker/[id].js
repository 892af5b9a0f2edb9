import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { OrderSteps } from '../../components/order/OrderSteps';
import { SameAgainButton } from '../../components/order/SameAgainButton';
import { SignInGate } from '../../components/shell/SignInGate';
import {
  AmountRows,
  BalanceCard,
  Button,
  ButtonRow,
  Card,
  ConfirmButton,
  IconLine,
  Notice,
  QueryView,
  Screen,
} from '../../components/ui';
import { api } from '../../lib/api';
import { usePreference, useServices } from '../../lib/AppContext';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { formatOrderItem, getOrderBadge } from '../../lib/labels';
import { useOrder } from '../../lib/queries/orders';
import { formatMoney } from '../../rules/money';

function describeProgress({ status, destination, tableLabel }) {
  if (status === 'placed') return 'Waiting for the bar to accept it.';
  if (status === 'accepted') return 'The bar is making it.';
  if (status === 'picked_up') return 'Enjoy.';
  return destination === 'booth' ? `It's coming to ${tableLabel}.` : 'Show this code at the bar.';
}

function CancelOrderButton({ order }) {
  const now = useServerNow();
  if (now < Date.parse(order.cancellableAt)) return null;
  return (
    <ConfirmButton
      label="Cancel and refund"
      dialog={{
        title: 'Cancel this order?',
        message:
          "The bar hasn't accepted it within 15 minutes. You get everything back, tip included.",
        confirmLabel: 'Cancel order',
        cancelLabel: 'Keep waiting',
        onConfirm: () => api.orders.cancel(order.id),
      }}
    />
  );
}

function OrderProgress({ order }) {
  const { notifier, crashReporter } = useServices();
  const { id, status } = order;
  const { label } = getOrderBadge(order);
  const [notifiedOrderId, setNotifiedOrderId] = usePreference('notifiedOrderId');
  const notifyOnce = useEffectEvent(() => {
    if (notifiedOrderId === id) return;
    setNotifiedOrderId(id);
    notifier.onReady(id).catch(crashReporter.record);
  });
  useEffect(() => {
    if (status === 'ready') notifyOnce();
  }, [status]);

  return (
    <>
      {order.cancelReason ? (
        <Notice tone="amber">{`${label}: ${order.cancelReason}`}</Notice>
      ) : (
        <>
          <OrderSteps order={order} />
          <BalanceCard
            label="Pickup code"
            value={order.pickupCode}
            valueVariant="pickupCode"
            caption={describeProgress(order)}
          />
        </>
      )}
      <Card>
        <AmountRows
          rows={order.items.map((item) => ({
            label: formatOrderItem(item),
            value: formatMoney(item.qty * item.unitPrice, order.currency),
          }))}
        />
        {Boolean(order.note) && <IconLine icon="chatbubble">{order.note}</IconLine>}
      </Card>
      {status === 'placed' && <CancelOrderButton order={order} />}
      <ButtonRow>
        <Button
          variant="secondary"

          label="Receipt"
          onPress={() => router.push(`/receipt/${order.paymentId}`)}
        />
        <SameAgainButton order={order} />
      </ButtonRow>
    </>
  );
}

export default function OrderTrackerScreen() {
  const orderQuery = useOrder(useLocalSearchParams().id);
  return (
    <SignInGate title="Your order">
      <Screen title="Your order">
        <QueryView query={orderQuery}>{(order) => <OrderProgress order={order} />}</QueryView>
      </Screen>
    </SignInGate>
  );
}
