import { View } from 'react-native';
import { useCopyAction } from '../../lib/hooks/useSharing';
import { EVENT_BADGES, joinDetails } from '../../lib/labels';
import { formatMoney } from '../../rules/money';
import { formatDateTime } from '../../rules/time';
import { ShareLinkButtons } from '../shared/ShareLink';
import { Badge, ButtonRow, Card, FigureRow, IconButton, Row, Text } from '../ui';

const REMOVED_BADGE = { label: 'Removed', tone: 'muted', icon: 'close-circle' };

/** A promoter's code and figures for one event. `children` are buttons. */
export function AssignmentCard({ assignment, children }) {
  const { event, code, url, active } = assignment;
  const copy = useCopyAction();
  const badge = active ? EVENT_BADGES[event.status] : REMOVED_BADGE;
  const figures = [
    { label: 'Tickets sold', value: assignment.sold },
    { label: 'Owed', value: formatMoney(assignment.owed, event.currency), tone: 'green' },
    { label: 'List arrivals', value: `${assignment.arrivedCount} / ${assignment.guestlistCount}` },
  ];
  return (
    <Card role="group" aria-label={event.title} stripeTone={badge.tone}>
      <Row
        title={event.title}
        subtitle={joinDetails(
          event.venueName,
          formatDateTime(event.startsAt),
          `${assignment.commissionPct}% commission`,
        )}
      >
        <Badge {...badge} />
      </Row>
      <FigureRow figures={figures} />
      {active && event.status === 'published' && (
        <>
          <View className="items-center rounded-md bg-raised px-3 pb-2">
            <View className="flex-row items-center">
              <Text variant="code" selectable>
                {code}
              </Text>
              <IconButton
                variant="link"
                label="Copy code"
                icon="copy-outline"
                onPress={() => copy.run(code)}
              />
            </View>
            <Text variant="meta" tone="muted" numberOfLines={1} selectable>
              {url}
            </Text>
          </View>
          <ShareLinkButtons url={url} isCompact />
        </>
      )}
      {children && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}
