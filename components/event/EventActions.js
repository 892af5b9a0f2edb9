import { router } from 'expo-router';
import { useOpenAfterSignIn } from '../../lib/navigation';
import { useIsCheckedIn } from '../../lib/queries/orders';
import { useOwnLines } from '../../lib/queries/waitlist';
import { Button, Text } from '../ui';

/** The event's pinned action: Order once inside, and otherwise the waitlist. */
export function EventActions({ event }) {
  const openAfterSignIn = useOpenAfterSignIn();
  const isCheckedIn = useIsCheckedIn(event.id);
  const hasJoinedLine = useOwnLines().data?.some((line) => line.event.id === event.id);

  if (isCheckedIn)
    return <Button icon="wine" label="Order" onPress={() => router.dismissTo('/order')} />;
  if (event.waitlistEnabled && event.isTonight) {
    return (
      <Button
        variant="outlined"
        icon="hourglass"
        label={hasJoinedLine ? 'See my place in line' : 'Join waitlist'}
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
