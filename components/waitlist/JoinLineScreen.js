import { useState } from 'react';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useNotificationPrompt } from '../../lib/hooks/usePushNotifications';
import { formatCount } from '../../rules/text';
import { MAX_PARTY_SIZE } from '../../rules/waitlist';
import { EventBanner } from '../shared/EventBanner';
import { Button, Card, ErrorNotice, IconLine, Notice, Row, Screen, Stepper } from '../ui';

const LAST_ENTRY_MESSAGES = {
  no_show: 'You missed your turn. Ask the door to put you back, or join again.',
  left: 'You are no longer in this line.',
};

export function JoinLineScreen({ event, lastEntry }) {
  const [partySize, setPartySize] = useState(lastEntry?.partySize ?? 1);
  const join = useAction(() => api.waitlist.join(event.id, { partySize }), {
    showsErrorInline: true,
    onSuccess: useNotificationPrompt(),
  });
  const lastEntryMessage = LAST_ENTRY_MESSAGES[lastEntry?.status];
  const isOpen = event.status === 'published' && event.waitlistEnabled;
  const footer = (
    <>
      <ErrorNotice error={join.error} />
      <Button
        label={isOpen ? 'Join the line' : 'The line is closed'}
        disabled={!isOpen}
        isBusy={join.isPending}
        onPress={join.run}
      />
    </>
  );
  return (
    <Screen title="Waitlist" footer={footer}>
      <EventBanner event={event} />
      {lastEntryMessage && <Notice tone="amber">{lastEntryMessage}</Notice>}
      <Card>
        <Row title="Party size" subtitle="You included">
          <Stepper
            label="people"
            value={partySize}
            maximum={MAX_PARTY_SIZE}
            onChange={setPartySize}
          />
        </Row>
      </Card>
      <IconLine icon="people">{`${formatCount(event.waitlistLength, 'party', 'parties')} in line right now.`}</IconLine>
      <IconLine icon="notifications">
        When you are called, you have 10 minutes to get to the door.
      </IconLine>
    </Screen>
  );
}
