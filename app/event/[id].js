import { router, useLocalSearchParams } from 'expo-router';
import { EventActions } from '../../components/event/EventActions';
import { EventHero } from '../../components/event/EventHero';
import { PassTypeOffer, TableOffer } from '../../components/event/Offers';
import { PromoterCode } from '../../components/event/PromoterCode';
import { Card, Icon, Notice, QueryScreen, Row, Screen, Section, Text } from '../../components/ui';
import { joinDetails } from '../../lib/labels';
import { useEvent } from '../../lib/queries/events';

const CLOSED_MESSAGES = {
  draft: "This is a draft. Guests can't see it yet.",
  cancelled: 'This event was cancelled. Unused passes and tables are refunded.',
  ended: 'This event has ended.',
};

function OfferSections({ event, linkCode }) {
  return (
    <>
      {event.isFull && (
        <Notice tone="amber">
          The room is full right now, so passes that skip the line are paused.
        </Notice>
      )}
      <Section title="Passes">
        {event.passTypes.length === 0 && (
          <Text tone="muted">No passes are on sale in the app.</Text>
        )}
        {event.passTypes.map((passType) => (
          <PassTypeOffer key={passType.id} event={event} passType={passType} />
        ))}
        {event.passTypes.length > 0 && <PromoterCode eventId={event.id} linkCode={linkCode} />}
      </Section>
      {event.tables.length > 0 && (
        <Section title="Tables">
          {event.tables.map((table) => (
            <TableOffer key={table.id} event={event} table={table} />
          ))}
        </Section>
      )}
    </>
  );
}

export default function EventScreen() {
  const { id, promo } = useLocalSearchParams();
  return (
    <QueryScreen title="Event" query={useEvent(id)}>
      {(event) => (
        <Screen
          header={false}
          footer={event.status === 'published' && <EventActions event={event} />}
        >
          <EventHero event={event} />
          {Boolean(event.description) && (
            <Section title="About this night">
              <Text>{event.description}</Text>
            </Section>
          )}
          {event.status === 'published' ? (
            <OfferSections event={event} linkCode={promo} />
          ) : (
            <Notice tone="amber">{CLOSED_MESSAGES[event.status]}</Notice>
          )}
          <Section title="Venue">
            <Card onPress={() => router.push(`/venue/${event.venueId}`)}>
              <Row
                icon="business"
                title={event.venueName}
                subtitle={joinDetails(event.addressText, event.city)}
              >
                <Icon name="chevron-forward" tone="muted" />
              </Row>
            </Card>
          </Section>
        </Screen>
      )}
    </QueryScreen>
  );
}
