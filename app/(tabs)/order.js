import { router } from 'expo-router';
import { useState } from 'react';
import { OpenOrderCards } from '../../components/order/OpenOrderCards';
import { OrderMenu } from '../../components/order/OrderMenu';
import { SignInGate } from '../../components/shell/SignInGate';
import { Chips, EmptyState, QueryScreen, Screen } from '../../components/ui';
import { useCheckIns } from '../../lib/queries/orders';

function CheckInChooser({ checkIns }) {
  const [eventId, setEventId] = useState(null);
  const checkIn = checkIns.find(({ event }) => event.id === eventId) ?? checkIns[0];
  if (!checkIn) {
    return (
      <Screen isTab title="Order">
        <OpenOrderCards />
        <EmptyState
          icon="wine"
          title="Check in to order"
          message="Once the door scans your pass, the menu appears here."
          action={{ label: 'Open my Wallet', onPress: () => router.navigate('/wallet') }}
        />
      </Screen>
    );
  }
  const eventOptions = checkIns.map(({ event }) => ({ value: event.id, label: event.title }));
  return (
    <OrderMenu key={checkIn.event.id} checkIn={checkIn}>
      {checkIns.length > 1 && (
        <Chips
          label="Event"
          options={eventOptions}
          value={checkIn.event.id}
          onChange={setEventId}
        />
      )}
    </OrderMenu>
  );
}

export default function OrderScreen() {
  const checkInsQuery = useCheckIns();
  return (
    <SignInGate isTab title="Order" icon="wine" message="Check in to order from your phone.">
      <QueryScreen isTab title="Order" query={checkInsQuery}>
        {(checkIns) => <CheckInChooser checkIns={checkIns} />}
      </QueryScreen>
    </SignInGate>
  );
}
