import { router } from 'expo-router';
import { useOpenAfterSignIn } from '../../lib/navigation';
import { useCheckIns } from '../../lib/queries/orders';
import { useOwnLines } from '../../lib/queries/waitlist';
import { Button, Text } from '../ui';

/** The event's pinned action: Order once inside, and otherwise the waitlist. */
export function EventActions({ event }) {
  const openAfterSignIn = useOpenAfterSignIn();
  const isThisEvent = (item) => item.event.id === event.id;
  const isCheckedIn = useCheckIns().data?.some(isThisEvent);
  const isInLine = useOwnLines().data?.some(isThisEvent);

  if (isCheckedIn)
    return <Button icon="wine" label="Order" onPress={() => router.dismissTo('/order')} />;
  if (event.waitlistEnabled && event.isTonight) {
    return (
      <Button
        variant="outlined"
        icon="hourglass"
        label={isInLine ? 'See my place in line' : 'Join waitlist'}
        onPress={() => openAfterSignIn(`/waitlist/${event.id}`)}
      />
    );
  }
  return (
    <Text variant="meta" tone="muted" className="text-center">
      {event.waitlistEnabled
        ? 'The waitlist opens on the day. Prices include fees.'
        : 'This event has no waitlist. Prices include fees.'}
    </Text>
  );
}
