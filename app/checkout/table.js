import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CheckoutScreen } from '../../components/checkout/CheckoutScreen';
import { Card, Notice, QueryScreen, Row, Stepper } from '../../components/ui';
import { replaceWithWallet } from '../../lib/navigation';
import { useEvent } from '../../lib/queries/events';

function TableCheckout({ event, tableId }) {
  const capacity = event.tables.find((table) => table.id === tableId)?.capacity ?? 1;
  const [partySize, setPartySize] = useState(capacity);
  return (
    <CheckoutScreen
      eventId={event.id}
      basket={{ eventId: event.id, tableId, partySize }}
      paymentKey={`${event.id}:${tableId}`}
      successMessage="Your table is booked."
      onFulfilled={replaceWithWallet}
    >
      <Card>
        <Row title="Party size" subtitle="One QR code admits you all together">
          <Stepper label="people" value={partySize} maximum={capacity} onChange={setPartySize} />
        </Row>
      </Card>
      <Notice>
        The minimum spend becomes credit for orders to your booth. It does not pay tips, and unspent
        credit lapses when the night ends.
      </Notice>
    </CheckoutScreen>
  );
}

export default function TableCheckoutScreen() {
  const { eventId, tableId } = useLocalSearchParams();
  return (
    <QueryScreen title="Checkout" query={useEvent(eventId)}>
      {(event) => <TableCheckout event={event} tableId={tableId} />}
    </QueryScreen>
  );
}
