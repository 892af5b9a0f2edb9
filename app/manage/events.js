import { router } from 'expo-router';
import { useState } from 'react';
import {
  Badge,
  Button,
  Card,
  ProgressBar,
  QueryList,
  Row,
  Screen,
  SegmentedControl,
  Text,
  toOptions,
} from '../../components/ui';
import { EVENT_BADGES } from '../../lib/labels';
import { useVenueEvents } from '../../lib/queries/events';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkspace } from '../../lib/workspaces';
import { formatTimeRange } from '../../rules/time';

const WHEN_OPTIONS = toOptions({ upcoming: 'Upcoming', past: 'Past' });

function ManagedEventCard({ event }) {
  const badge = EVENT_BADGES[event.status];
  return (
    <Card
      className="grow"
      stripeTone={badge.tone}
      onPress={() => router.push(`/manage/event/${event.id}`)}
    >
      <Row icon="calendar" title={event.title} subtitle={formatTimeRange(event)}>
        <Badge {...badge} />
      </Row>
      <ProgressBar label="Passes sold" value={event.sold} maximum={event.stock} />
      <Text variant="meta" tone="muted">
        {event.passTypeCount === 0
          ? 'No pass types yet'
          : `${event.sold} of ${event.stock} passes sold`}
      </Text>
    </Card>
  );
}

export default function EventsScreen() {
  const { venueId, venueName } = useWorkspace();
  const [when, setWhen] = useState('upcoming');
  return (
    <Screen
      isWide
      isScrollable={false}
      title="Events"
      subtitle={venueName}
      toolbar={
        <SegmentedControl label="When" options={WHEN_OPTIONS} value={when} onChange={setWhen} />
      }
      footer={
        <Button icon="add" label="New event" onPress={() => router.push('/manage/event/new')} />
      }
    >
      <QueryList
        query={useVenueEvents(venueId, when)}
        columnCount={useIsWideLayout() ? 2 : 1}
        renderItem={(event) => <ManagedEventCard event={event} />}
        empty={{
          icon: 'calendar',
          title: `No ${when} events`,
          message: 'Create an event, add a pass and publish it to go on sale.',
        }}
      />
    </Screen>
  );
}
