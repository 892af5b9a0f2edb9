import { useState } from 'react';
import { DoorPassSheet } from '../../components/door/DoorPassSheet';
import { DoorScreen } from '../../components/door/DoorScreen';
import { PartyTenderPanel } from '../../components/door/PartyTenderPanel';
import { WaitlistCard } from '../../components/door/WaitlistCard';
import { PartySheet } from '../../components/guestlist/PartySheet';
import { Button, ButtonRow, QueryList, SegmentedControl, toOptions } from '../../components/ui';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useDoorWaitlist } from '../../lib/queries/waitlist';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkingEvent } from '../../lib/workspaces';
import { MAX_PARTY_SIZE } from '../../rules/waitlist';

const VIEW_OPTIONS = toOptions({ line: 'In line', recent: 'Recent' });
const EMPTY_STATES = {
  line: {
    icon: 'hourglass',
    title: 'Nobody is waiting',
    message: 'Guests join from their phones, or you can add a walk-up.',
  },
  recent: {
    icon: 'time',
    title: 'Nothing yet',
    message: 'Admitted parties and no-shows appear here.',
  },
};

export default function DoorWaitlistScreen() {
  const eventId = useWorkingEvent().id;
  const [view, setView] = useState('line');
  const [chargedEntry, setChargedEntry] = useState(null);
  const [doorPassEntryId, setDoorPassEntryId] = useState(null);
  const [isAddingWalkUp, setIsAddingWalkUp] = useState(false);
  const entriesQuery = useDoorWaitlist(eventId, view);
  const callNext = useAction(() => api.waitlist.callNext(eventId), {
    onSuccess: () => setView('line'),
  });
  // The panel follows the line, because the party may buy passes or be admitted while it is open.
  const liveEntry = useDoorWaitlist(eventId, 'line').data?.find(
    ({ id }) => id === chargedEntry?.id,
  );

  const footer = chargedEntry ? (
    <PartyTenderPanel
      key={chargedEntry.id}
      entry={liveEntry ?? chargedEntry}
      hasLeftLine={!liveEntry}
      onClose={() => setChargedEntry(null)}
    />
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label="Walk-up"
        onPress={() => setIsAddingWalkUp(true)}
      />
      <Button
        icon="megaphone"
        label="Call next"
        hasCooldown
        isBusy={callNext.isPending}
        onPress={callNext.run}
      />
    </ButtonRow>
  );
  return (
    <DoorScreen title="Waitlist" footer={footer}>
      <QueryList
        query={entriesQuery}
        columnCount={useIsWideLayout() ? 2 : 1}
        header={
          <SegmentedControl
            label="Parties to show"
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
          />
        }
        renderItem={(entry) => (
          <WaitlistCard
            entry={entry}
            onCharge={() => setChargedEntry(entry)}
            onShowDoorPass={() => setDoorPassEntryId(entry.id)}
          />
        )}
        empty={EMPTY_STATES[view]}
      />
      {isAddingWalkUp && (
        <PartySheet
          title="Add a walk-up"
          submitLabel="Add to the line"
          maxPartySize={MAX_PARTY_SIZE}
          onSubmit={(party) => api.waitlist.addWalkUp(eventId, party)}
          onClose={() => setIsAddingWalkUp(false)}
        />
      )}
      {doorPassEntryId && (
        <DoorPassSheet originId={doorPassEntryId} onClose={() => setDoorPassEntryId(null)} />
      )}
    </DoorScreen>
  );
}
