import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AnalyticsCharts } from '../../components/reports/AnalyticsCharts';
import { ExportButtons } from '../../components/reports/ExportButtons';
import { NightField } from '../../components/reports/NightField';
import { Chips, Grid, QueryView, Screen } from '../../components/ui';
import { useEvent } from '../../lib/queries/events';
import { useAnalytics, useOverview } from '../../lib/queries/reports';
import { shiftWallTime } from '../../lib/wallTime';
import { useWorkspace } from '../../lib/workspaces';
import { DAY_MS } from '../../rules/time';

const PERIOD_OPTIONS = [
  { value: 1, label: 'Tonight' },
  { value: 7, label: 'Week' },
  { value: 30, label: 'Month' },
  { value: 365, label: 'Year' },
  { value: null, label: 'Dates' },
];

function createRange(lastNight, nightCount) {
  return { from: shiftWallTime(lastNight, (1 - nightCount) * DAY_MS), to: lastNight };
}

function ScopedAnalytics({ scope }) {
  return (
    <>
      <QueryView query={useAnalytics(useWorkspace().venueId, scope)}>
        {(analytics) => <AnalyticsCharts analytics={analytics} />}
      </QueryView>
      <ExportButtons scope={scope} />
    </>
  );
}

function VenueAnalytics({ tonight }) {
  const [nightCount, setNightCount] = useState(30);
  const [customRange, setCustomRange] = useState(() => createRange(tonight, 30));
  return (
    <>
      <Chips
        isScrollable
        label="Period"
        options={PERIOD_OPTIONS}
        value={nightCount}
        onChange={setNightCount}
      />
      {nightCount === null && (
        <Grid columnCount={2}>
          <NightField
            label="First night"
            value={customRange.from}
            onChange={(from) => setCustomRange({ ...customRange, from })}
          />
          <NightField
            label="Last night"
            value={customRange.to}
            onChange={(to) => setCustomRange({ ...customRange, to })}
          />
        </Grid>
      )}
      <ScopedAnalytics
        scope={nightCount === null ? customRange : createRange(tonight, nightCount)}
      />
    </>
  );
}

function EventAnalyticsScreen({ eventId }) {
  return (
    <Screen isWide title="Analytics" subtitle={useEvent(eventId).data?.title}>
      <ScopedAnalytics scope={{ eventId }} />
    </Screen>
  );
}

function VenueAnalyticsScreen() {
  const { venueId, venueName } = useWorkspace();
  return (
    <Screen isWide title="Analytics" subtitle={venueName}>
      <QueryView query={useOverview(venueId)}>
        {({ night }) => <VenueAnalytics tonight={night} />}
      </QueryView>
    </Screen>
  );
}

export default function AnalyticsScreen() {
  const { eventId } = useLocalSearchParams();
  return eventId ? <EventAnalyticsScreen eventId={eventId} /> : <VenueAnalyticsScreen />;
}
