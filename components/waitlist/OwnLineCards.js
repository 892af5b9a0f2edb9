import { router } from 'expo-router';
import { useOwnLines } from '../../lib/queries/waitlist';
import { Card, Icon, Row } from '../ui';

export function OwnLineCards() {
  const lines = useOwnLines().data ?? [];
  return lines.map(({ id, status, event }) => {
    const tone = status === 'called' ? 'green' : 'amber';
    return (
      <Card key={id} stripeTone={tone} onPress={() => router.push(`/waitlist/${event.id}`)}>
        <Row
          icon="hourglass"
          tone={tone}
          title={status === 'called' ? "It's your turn" : "You're in line"}
          subtitle={event.venueName}
        >
          <Icon name="chevron-forward" tone="muted" />
        </Row>
      </Card>
    );
  });
}
