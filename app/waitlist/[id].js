import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '../../components/shell/SignInGate';
import { QueryScreen } from '../../components/ui';
import { JoinLineScreen } from '../../components/waitlist/JoinLineScreen';
import { LineStatusScreen } from '../../components/waitlist/LineStatusScreen';
import { useEvent } from '../../lib/queries/events';
import { useIsCheckedIn } from '../../lib/queries/orders';
import { useOwnEntry } from '../../lib/queries/waitlist';
import { isInLine } from '../../rules/waitlist';

function WaitlistForEvent({ event }) {
  const isCheckedIn = useIsCheckedIn(event.id);
  return (
    <QueryScreen title="Waitlist" query={useOwnEntry(event.id)}>
      {(entry) =>
        isInLine(entry) || (entry?.status === 'admitted' && isCheckedIn) ? (
          <LineStatusScreen event={event} entry={entry} />
        ) : (
          <JoinLineScreen event={event} lastEntry={entry} />
        )
      }
    </QueryScreen>
  );
}

export default function WaitlistScreen() {
  const eventQuery = useEvent(useLocalSearchParams().id);
  return (
    <SignInGate title="Waitlist" icon="hourglass" message="We'll tell you when it's your turn.">
      <QueryScreen title="Waitlist" query={eventQuery}>
        {(event) => <WaitlistForEvent event={event} />}
      </QueryScreen>
    </SignInGate>
  );
}
