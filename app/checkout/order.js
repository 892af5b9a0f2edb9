import { router } from 'expo-router';
import { useState } from 'react';
import { CheckoutScreen } from '../../components/checkout/CheckoutScreen';
import { BarStatusNotices } from '../../components/order/BarStatusNotices';
import { BasketLines, TipPicker } from '../../components/order/BasketLines';
import {
  Card,
  EmptyState,
  Field,
  QueryScreen,
  Screen,
  SegmentedControl,
  TextField,
  toOptions,
} from '../../components/ui';
import { usePreference } from '../../lib/AppContext';
import { calculateSubtotal, repriceLines } from '../../lib/basket';
import { useNotificationPrompt } from '../../lib/hooks/usePushNotifications';
import { resetTo } from '../../lib/navigation';
import { useCheckIns, useGuestMenu } from '../../lib/queries/orders';
import { calculatePercentage } from '../../rules/money';

function OrderCheckout({ checkIn }) {
  const { event, booking } = checkIn;
  const [basket, setBasket] = usePreference('basket');
  const [tipPercent, setTipPercent] = useState(0);
  const promptForNotifications = useNotificationPrompt();
  const lines = repriceLines(basket.lines, useGuestMenu(event.id, booking !== null).data ?? []);
  const destination = booking ? (basket.destination ?? 'booth') : 'bar';
  const tip = calculatePercentage(calculateSubtotal(lines), tipPercent);
  const updateBasket = (changes) => setBasket({ ...basket, ...changes });

  function openTracker({ order }) {
    router.replace(`/tracker/${order.id}`);
    promptForNotifications();
  }

  return (
    <CheckoutScreen
      eventId={event.id}
      basket={{ eventId: event.id, items: lines, destination, tip, note: basket.note }}
      paymentKey="order"
      successMessage="Order placed."
      onFulfilled={openTracker}
    >
      <BarStatusNotices status={checkIn} />
      <Card>
        <BasketLines
          lines={lines}
          currency={event.currency}
          onChange={(newLines) => updateBasket({ lines: newLines })}
        />
      </Card>
      {booking && (
        <Field label="Destination">
          <SegmentedControl
            label="Destination"
            options={toOptions({ booth: booking.tableLabel, bar: 'Bar pickup' })}
            value={destination}
            onChange={(choice) => updateBasket({ destination: choice })}
          />
        </Field>
      )}
      <TipPicker value={tipPercent} onChange={setTipPercent} />
      <TextField
        label="Note for the bar"
        placeholder="No ice, extra lime…"
        maxLength={200}
        value={basket.note}
        onChangeText={(note) => updateBasket({ note })}
      />
    </CheckoutScreen>
  );
}

export default function OrderCheckoutScreen() {
  const [basket] = usePreference('basket');
  return (
    <QueryScreen title="Checkout" query={useCheckIns()}>
      {(checkIns) => {
        const checkIn = checkIns.find(({ event }) => event.id === basket.eventId);
        if (checkIn && basket.lines.length > 0) return <OrderCheckout checkIn={checkIn} />;
        return (
          <Screen title="Checkout">
            <EmptyState
              icon="wine"
              title="Nothing to pay for"
              message="Add something from the menu first."
              action={{ label: 'Open the menu', onPress: () => resetTo('/order') }}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
