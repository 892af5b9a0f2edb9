import { router } from 'expo-router';
import { CreditMeter } from '../../components/order/CreditMeter';
import { Button } from '../../components/ui';
import { BoothGuests } from '../../components/wallet/BoothGuests';
import { Ticket } from '../../components/wallet/Ticket';
import { WalletItemScreen } from '../../components/wallet/WalletItemScreen';
import { BOOKING_BADGES } from '../../lib/labels';
import { isUsable } from '../../lib/wallet';

function describeBooking({ status, isHost, partySize }) {
  if (status === 'refunded') return 'This table was refunded, less what was served.';
  if (status === 'closed') return 'This table is closed.';
  if (status === 'seated') return 'Your party is seated.';
  return isHost
    ? `Show this at the door. It admits ${partySize}, once.`
    : 'Your host has the QR code for the door.';
}

export default function BookingScreen() {
  return (
    <WalletItemScreen title="Your table" listName="bookings">
      {(booking) => {
        const isOpen = isUsable(booking);
        return (
          <>
            <Ticket
              event={booking.event}
              label={booking.tableLabel}
              badge={BOOKING_BADGES[booking.status]}
              qr={booking.status === 'confirmed' ? booking.qr : undefined}
              code={booking.code}
              caption={describeBooking(booking)}
            />
            {isOpen && <CreditMeter booking={booking} currency={booking.event.currency} />}
            {booking.status === 'seated' && (
              <Button
                icon="wine"
                label="Order to the booth"
                onPress={() => router.dismissTo('/order')}
              />
            )}
            {isOpen && <BoothGuests booking={booking} />}
          </>
        );
      }}
    </WalletItemScreen>
  );
}
