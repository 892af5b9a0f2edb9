import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { api } from '../../lib/api';
import { pickFileAsBase64 } from '../../lib/device/files';
import { useAction } from '../../lib/hooks/useAction';
import { joinDetails } from '../../lib/labels';
import { formatCount } from '../../rules/text';
import { LeaveGuard } from '../form';
import {
  Button,
  ButtonRow,
  Card,
  ErrorNotice,
  FigureRow,
  List,
  Row,
  Screen,
  SwitchRow,
  TextField,
} from '../ui';

// Rows that need a look come first.
function getSortRank(row) {
  if (row.error) return 0;
  return row.isDuplicate ? 1 : 2;
}

function PreviewRow({ row, isIncluded, onToggle }) {
  if (row.error) {
    return (
      <Card stripeTone="red">
        <Row
          icon="alert-circle"
          tone="red"
          title={joinDetails(`Line ${row.line}`, row.guestName.slice(0, 80))}
          subtitle={row.error}
        />
      </Card>
    );
  }
  return (
    <Card isPadded={false} stripeTone={row.isDuplicate ? 'amber' : 'green'} className="px-3.5 py-1">
      <SwitchRow
        label={row.guestName}
        hint={joinDetails(row.isDuplicate && 'Duplicate', `Party of ${row.partySize}`)}
        value={isIncluded}
        onChange={onToggle}
      />
    </Card>
  );
}

function ImportPreview({ eventId, rows, onEdit, onClose }) {
  const [isIncludedByLine, setIsIncludedByLine] = useState({});
  const [attemptId] = useState(randomUUID);
  const isIncluded = (row) => !row.error && (isIncludedByLine[row.line] ?? !row.isDuplicate);
  const entries = rows
    .filter(isIncluded)
    .map(({ guestName, partySize }) => ({ guestName, partySize }));
  const nameCount = formatCount(entries.length, 'name');
  const save = useAction(() => api.guestlist.import(eventId, { entries, attemptId }), {
    successMessage: `${nameCount} added`,
    showsErrorInline: true,
    onSuccess: onClose,
  });
  const figures = [
    {
      label: 'People to add',
      value: entries.reduce((sum, entry) => sum + entry.partySize, 0),
      tone: 'green',
    },
    { label: 'Duplicates', value: rows.filter((row) => row.isDuplicate).length, tone: 'amber' },
    { label: 'Bad rows', value: rows.filter((row) => row.error).length, tone: 'red' },
  ];
  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <ButtonRow>
        <Button variant="secondary" label="Change list" onPress={onEdit} />
        <Button
          label={`Add ${nameCount}`}
          disabled={entries.length === 0}
          isBusy={save.isPending}
          onPress={save.run}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title="Check the list"
      onBack={onEdit}
      subtitle="Nothing is saved yet"
      isScrollable={false}
      toolbar={<FigureRow figures={figures} />}
      footer={footer}
    >
      <List
        items={[...rows].sort((first, second) => getSortRank(first) - getSortRank(second))}
        getKey={(row) => String(row.line)}
        renderItem={(row) => (
          <PreviewRow
            row={row}
            isIncluded={isIncluded(row)}
            onToggle={(value) => setIsIncludedByLine({ ...isIncludedByLine, [row.line]: value })}
          />
        )}
      />
      <LeaveGuard hasUnsavedChanges />
    </Screen>
  );
}

export function GuestlistImport({ eventId, onClose }) {
  const [text, setText] = useState('');
  const preview = useAction((source) => api.guestlist.preview(eventId, source), {
    showsErrorInline: true,
  });
  const pickFile = useAction(() => pickFileAsBase64(['text/*', 'application/vnd.ms-excel']), {
    onSuccess: (fileBase64) => fileBase64 !== null && preview.run({ fileBase64 }),
  });

  if (preview.result)
    return (
      <ImportPreview
        eventId={eventId}
        rows={preview.result.items}
        onEdit={preview.reset}
        onClose={onClose}
      />
    );
  const footer = (
    <>
      <ErrorNotice error={preview.error} />
      <Button
        label="Preview"
        disabled={text.trim() === ''}
        isBusy={preview.isPending}
        onPress={() => preview.run({ text })}
      />
    </>
  );
  return (
    <Screen title="Add many names" onBack={text === '' ? onClose : undefined} footer={footer}>
      <TextField
        label="Paste a list"
        hint="One party per line: a name, then its size if it's more than one."
        placeholder={'Ana Silva, 3\nSam Lee +1\nNoor Haddad'}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Button
        variant="secondary"
        icon="document-attach-outline"
        label="Choose a CSV file"
        onPress={pickFile.run}
      />
      <LeaveGuard hasUnsavedChanges={text !== ''} />
    </Screen>
  );
}
