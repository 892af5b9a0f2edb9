import { router } from 'expo-router';
import { EventForm } from '../../../components/staffComponents';
import { QueryScreen } from '../../../components/ui';
import { api } from '../../../lib/api';
import { useVenueSettings } from '../../../lib/queries/venues';
import { shiftWallTime, toWallTime } from '../../../lib/wallTime';
import { useWorkspace } from '../../../lib/workspaces';
import { HOUR_MS } from '../../../rules/time';

const DEFAULT_DURATION_MS = 6 * HOUR_MS;

function createDraft({ localTime, timezone, currency, genres }) {
  const startsAt = toWallTime(localTime);
  const endsAt = shiftWallTime(startsAt, DEFAULT_DURATION_MS);
  return {
    title: '',
    description: '',
    genres,
    timezone,
    currency,
    startsAt,
    endsAt,
    lastCallAt: null,
    waitlistEnabled: true,
    doorPrice: null,
  };
}

export default function NewEventScreen() {
  const { venueId } = useWorkspace();
  return (
    <QueryScreen title="New event" query={useVenueSettings(venueId)} needsFreshData>
      {(venue) => (
        <EventForm
          event={createDraft(venue)}
          title="New event"
          submitLabel="Create event"
          submitValues={(fields) => api.events.create(venueId, fields)}
          onSuccess={(event) => router.replace(`/manage/event/${event.id}`)}
        />
      )}
    </QueryScreen>
  );
}
