import { useState } from 'react';
import { DoorPassSheet } from '../../components/door/DoorPassSheet';
import { DoorScreen } from '../../components/door/DoorScreen';
import { GuestlistCard } from '../../components/door/GuestlistCard';
import { QueryList, SearchBar, SegmentedControl, toOptions } from '../../components/ui';
import { useSearchText } from '../../lib/hooks/useSearchText';
import { useGuestlist, useGuestlistTotals } from '../../lib/queries/guestlist';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkingEvent } from '../../lib/workspaces';

function listStatusOptions({ peopleCount, arrivedCount }) {
  return toOptions({
    all: `All ${peopleCount}`,
    expected: `Due ${peopleCount - arrivedCount}`,
    arrived: `In ${arrivedCount}`,
  });
}

export default function DoorGuestlistScreen() {
  const eventId = useWorkingEvent().id;
  const { searchText, inputProps } = useSearchText();
  const [status, setStatus] = useState('all');
  const [doorPassEntryId, setDoorPassEntryId] = useState(null);
  const entriesQuery = useGuestlist(eventId, {
    q: searchText,
    status: searchText ? 'all' : status,
  });
  const totals = useGuestlistTotals(eventId).data;
  return (
    <DoorScreen title="Guestlist" toolbar={<SearchBar label="Search names" {...inputProps} />}>
      <QueryList
        key={searchText}
        query={entriesQuery}
        columnCount={useIsWideLayout() ? 2 : 1}
        header={
          totals &&
          !searchText && (
            <SegmentedControl
              label="People to show"
              options={listStatusOptions(totals)}
              value={status}
              onChange={setStatus}
            />
          )
        }
        renderItem={(entry) => (
          <GuestlistCard entry={entry} onShowDoorPass={() => setDoorPassEntryId(entry.id)} />
        )}
        empty={{
          icon: 'list',
          title: searchText ? 'Not on the list' : 'No names here',
          message: searchText
            ? 'Try just the first or last name.'
            : 'Managers and promoters add names.',
        }}
      />
      {doorPassEntryId && (
        <DoorPassSheet originId={doorPassEntryId} onClose={() => setDoorPassEntryId(null)} />
      )}
    </DoorScreen>
  );
}
