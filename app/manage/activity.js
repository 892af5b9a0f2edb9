import { Card, QueryList, Row, Screen } from '../../components/ui';
import { joinDetails } from '../../lib/labels';
import { useActivity } from '../../lib/queries/reports';
import { useWorkspace } from '../../lib/workspaces';
import { formatDateTime } from '../../rules/time';

const TILE_BY_ACTION = {
  refund: { icon: 'arrow-undo', tone: 'amber' },
  void: { icon: 'close-circle', tone: 'red' },
  override: { icon: 'warning', tone: 'amber' },
  free_entry: { icon: 'gift', tone: 'violet' },
  turn_away: { icon: 'hand-left', tone: 'red' },
  reprice: { icon: 'pricetag', tone: 'blue' },
  role_change: { icon: 'id-card', tone: 'blue' },
  cancel_event: { icon: 'calendar', tone: 'red' },
  count_correction: { icon: 'people', tone: 'violet' },
  payout: { icon: 'cash', tone: 'green' },
};

export default function ActivityScreen() {
  const { venueId, venueName } = useWorkspace();
  return (
    <Screen isWide isScrollable={false} title="Activity log" subtitle={venueName}>
      <QueryList
        query={useActivity(venueId)}
        renderItem={({ action, summary, subjectName, actorName, eventTitle, createdAt }) => (
          <Card>
            <Row
              {...TILE_BY_ACTION[action]}
              title={summary}
              subtitle={joinDetails(
                `By ${actorName ?? 'a deleted account'}`,
                subjectName && `For ${subjectName}`,
                eventTitle,
                formatDateTime(createdAt),
              )}
            />
          </Card>
        )}
        empty={{
          icon: 'time',
          title: 'Nothing logged yet',
          message: 'Refunds, overrides, price changes and role changes appear here.',
        }}
      />
    </Screen>
  );
}
