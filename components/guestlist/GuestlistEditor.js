import { useState } from 'react';
import { api } from '../../lib/api';
import { useSearchText } from '../../lib/hooks/useSearchText';
import { describeGuestlistEntry } from '../../lib/labels';
import { useGuestlist } from '../../lib/queries/guestlist';
import { MAX_GUESTLIST_PARTY_SIZE } from '../../rules/guestlist';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  ConfirmButton,
  QueryList,
  Row,
  Screen,
  SearchBar,
} from '../ui';
import { GuestlistImport } from './GuestlistImport';
import { PartySheet } from './PartySheet';

function EntryCard({ entry }) {
  const { id, guestName, partySize, arrivedCount } = entry;
  const dialog = {
    title: `Remove ${guestName}?`,
    message: 'The door will no longer find them.',
    confirmLabel: 'Remove',
    onConfirm: () => api.guestlist.delete(id),
  };
  return (
    <Card>
      <Row
        number={partySize}
        tone={arrivedCount > 0 ? 'green' : 'accent'}
        title={guestName}
        subtitle={describeGuestlistEntry(entry)}
      >
        {arrivedCount > 0 ? (
          <Badge icon="checkmark-circle" tone="green" label="In" />
        ) : (
          <ConfirmButton
            isIconOnly
            icon="trash-outline"
            label={`Remove ${guestName}`}
            dialog={dialog}
          />
        )}
      </Row>
    </Card>
  );
}

/** The guestlist as managers and promoters build it. `ownOnly` limits it to the caller's own names. */
export function GuestlistEditor({ eventId, subtitle, ownOnly }) {
  const { searchText, inputProps } = useSearchText();
  const entriesQuery = useGuestlist(eventId, { q: searchText, ownOnly });
  const [mode, setMode] = useState(null);
  const resetMode = () => setMode(null);

  if (mode === 'import') return <GuestlistImport eventId={eventId} onClose={resetMode} />;
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Import list" onPress={() => setMode('import')} />
      <Button label="Add a name" onPress={() => setMode('add')} />
    </ButtonRow>
  );
  return (
    <Screen
      title="Guestlist"
      subtitle={subtitle}
      isScrollable={false}
      toolbar={<SearchBar label="Search names" {...inputProps} />}
      footer={footer}
    >
      <QueryList
        query={entriesQuery}
        renderItem={(entry) => <EntryCard entry={entry} />}
        empty={{
          icon: 'list',
          title: searchText ? 'Not on the list' : 'No names yet',
          message: 'Add them one by one, paste a list or import a CSV file.',
        }}
      />
      {mode === 'add' && (
        <PartySheet
          title="Add to the guestlist"
          submitLabel="Add to the list"
          maxPartySize={MAX_GUESTLIST_PARTY_SIZE}
          onSubmit={(party) => api.guestlist.add(eventId, party)}
          onClose={resetMode}
        />
      )}
    </Screen>
  );
}
