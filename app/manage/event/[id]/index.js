import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { CancelEventButton } from '../../../../components/manage/CancelEventButton';
import { CopyEventSheet } from '../../../../components/manage/CopyEventSheet';
import { PassTypeSection } from '../../../../components/manage/PassTypeSection';
import { PromoterSection } from '../../../../components/manage/PromoterSection';
import { RefundProgress } from '../../../../components/manage/RefundProgress';
import { EventBanner } from '../../../../components/shared/EventBanner';
import { Badge, Button, MenuRow, QueryScreen, Screen, Section } from '../../../../components/ui';
import { api } from '../../../../lib/api';
import { useAction } from '../../../../lib/hooks/useAction';
import { EVENT_BADGES } from '../../../../lib/labels';
import { useEvent } from '../../../../lib/queries/events';

function EventLinks({ event, isEditable }) {
  const [isCopying, setIsCopying] = useState(false);
  const { id, night } = event;
  return (
    <Section title="Manage">
      <View>
        {isEditable && (
          <MenuRow
            icon="create"
            title="Edit details"
            subtitle="Times, waitlist, last call and door price"
            onPress={() => router.push(`/manage/event/${id}/edit`)}
          />
        )}
        <MenuRow
          icon="list"
          tone="violet"
          title="Guestlist"
          subtitle="House names and promoters' lists"
          onPress={() => router.push(`/manage/event/${id}/guestlist`)}
        />
        <MenuRow
          icon="stats-chart"
          tone="blue"
          title="Analytics"
          subtitle="For this event only"
          onPress={() => router.push(`/manage/analytics?eventId=${id}`)}
        />
        <MenuRow
          icon="document-text"
          tone="amber"
          title="Night report"
          subtitle="Every cent of this night"
          onPress={() => router.push(`/manage/report?night=${night}`)}
        />
        <MenuRow
          icon="copy"
          tone="green"
          title="Copy or repeat"
          subtitle="To another date, or weekly"
          onPress={() => setIsCopying(true)}
        />
        <MenuRow
          icon="eye"
          tone="muted"
          title="See it as a guest"
          onPress={() => router.push(`/event/${id}`)}
        />
      </View>
      {isCopying && <CopyEventSheet event={event} onClose={() => setIsCopying(false)} />}
    </Section>
  );
}

function ManagedEvent({ event }) {
  const { id, status } = event;
  const publish = useAction(() => api.events.publish(id), {
    successMessage: 'Published. Guests can see it now.',
  });
  const isEditable = status === 'draft' || status === 'published';
  return (
    <Screen
      title="Event"
      actions={<Badge {...EVENT_BADGES[status]} />}
      footer={
        status === 'draft' && (
          <Button icon="rocket" label="Publish" isBusy={publish.isPending} onPress={publish.run} />
        )
      }
    >
      <EventBanner event={event} />
      {status === 'cancelled' && (
        <RefundProgress venueId={event.venueId} currency={event.currency} eventId={id} />
      )}
      <PassTypeSection event={event} isEditable={isEditable} />
      <PromoterSection event={event} isEditable={isEditable} />
      <EventLinks event={event} isEditable={isEditable} />
      {isEditable && <CancelEventButton event={event} />}
    </Screen>
  );
}

export default function ManagedEventScreen() {
  return (
    <QueryScreen title="Event" query={useEvent(useLocalSearchParams().id)}>
      {(event) => <ManagedEvent key={event.status} event={event} />}
    </QueryScreen>
  );
}
