import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, View } from 'react-native';
import { usePreference, useServices } from '../../lib/AppContext';
import { useScreenAwake } from '../../lib/hooks/useScreenAwake';
import { EVENT_BADGES } from '../../lib/labels';
import { useWorkableEvents } from '../../lib/queries/events';
import { useWorkingEvent, useWorkspace, WorkingEventContext } from '../../lib/workspaces';
import { formatTimeRange } from '../../rules/time';
import { WorkspaceSwitcher } from '../shell/WorkspaceSwitcher';
import { Badge, EmptyState, Icon, MenuRow, Notice, QueryView, Screen, Sheet, Text } from '../ui';
import { preloadStationComponents } from '../staffComponents';

// Only the bar has work left at an event that has ended.
function useStationEvents() {
  const { venueId, role } = useWorkspace();
  const { data, error, refetch } = useWorkableEvents(venueId);
  return {
    data: data?.filter((event) => role === 'bar' || event.status !== 'ended'),
    error,
    refetch,
  };
}

function describeEvent({ title, status, isLive }) {
  if (isLive) return title;
  return `${status === 'ended' ? 'Ended' : 'Not live yet'}: ${title}`;
}

function EventChoices({ query, onChoose }) {
  return (
    <QueryView query={query}>
      {(events) => (
        <View>
          {events.length === 0 && (
            <EmptyState
              icon="calendar"
              title="No event to work"
              message="It appears here as soon as a manager publishes one."
            />
          )}
          {events.map((event) => (
            <MenuRow
              key={event.id}
              icon="calendar"
              title={event.title}
              subtitle={formatTimeRange(event)}
              onPress={() => onChoose(event.id)}
            >
              {event.isLive && <Badge icon="radio" tone="green" label="Live" />}
              {event.status === 'ended' && <Badge {...EVENT_BADGES.ended} />}
            </MenuRow>
          ))}
        </View>
      )}
    </QueryView>
  );
}

/** Asks which event the station is working, unless exactly one is live. It also keeps the screen awake. */
export function WorkingEventProvider({ children }) {
  const { venueName } = useWorkspace();
  const eventsQuery = useStationEvents();
  const [savedEventId, setSavedEventId] = usePreference('workingEventId');
  const [hasWorkedEvent, setHasWorkedEvent] = useState(false);
  const liveEvents = eventsQuery.data?.filter((candidate) => candidate.isLive) ?? [];
  // When the event being worked ends or is cancelled, the station must not switch to another unnoticed.
  const defaultEvent = liveEvents.length === 1 && !hasWorkedEvent ? liveEvents[0] : null;
  const event = eventsQuery.data?.find(({ id }) => id === savedEventId) ?? defaultEvent;
  if (event && event.id === savedEventId && !hasWorkedEvent) setHasWorkedEvent(true);

  const { crashReporter } = useServices();
  useScreenAwake();
  useEffect(() => {
    preloadStationComponents().catch(crashReporter.record);
  }, [crashReporter]);

  // An event that was picked automatically stays picked when a second one goes live.
  const eventId = event?.id;
  const saveEventId = useEffectEvent(setSavedEventId);
  useEffect(() => {
    if (eventId) saveEventId(eventId);
  }, [eventId]);

  if (event) {
    return (
      <WorkingEventContext.Provider key={event.id} value={event}>
        {children}
      </WorkingEventContext.Provider>
    );
  }
  return (
    <Screen
      hasBack={false}
      title="Choose an event"
      subtitle={venueName}
      actions={<WorkspaceSwitcher />}
    >
      {hasWorkedEvent && eventsQuery.data && (
        <Notice tone="amber">The event that you were working has ended or was cancelled.</Notice>
      )}
      <EventChoices query={eventsQuery} onChoose={setSavedEventId} />
    </Screen>
  );
}

/** The station's title over its event. A tap changes the event. */
export function WorkingEventButton({ title }) {
  const event = useWorkingEvent();
  const eventsQuery = useStationEvents();
  const [, setSavedEventId] = usePreference('workingEventId');
  const [isOpen, setIsOpen] = useState(false);

  function chooseEvent(eventId) {
    setIsOpen(false);
    setSavedEventId(eventId);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}, ${describeEvent(event)}. Change event`}
        onPress={() => setIsOpen(true)}
        className="min-h-14 flex-1 justify-center active:opacity-70"
      >
        <Text variant="section" tone="white" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="meta" tone="white" numberOfLines={1} className="shrink">
            {describeEvent(event)}
          </Text>
          <Icon name="chevron-down" tone="white" size={14} />
        </View>
      </Pressable>
      {isOpen && (
        <Sheet title="Choose an event" onClose={() => setIsOpen(false)}>
          <EventChoices query={eventsQuery} onChoose={chooseEvent} />
        </Sheet>
      )}
    </>
  );
}
