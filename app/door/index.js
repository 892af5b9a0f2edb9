import { useState } from 'react';
import { DoorScreen } from '../../components/door/DoorScreen';
import { EntryResult, FollowUpSheet } from '../../components/door/EntryResult';
import { CodeScanner, ManualCodeEntry } from '../../components/station/CodeScanner';
import { api } from '../../lib/api';
import { useScanner } from '../../lib/hooks/useScanner';
import { useWorkingEvent } from '../../lib/workspaces';

export default function ScannerScreen() {
  const eventId = useWorkingEvent().id;
  const scanner = useScanner((attempt) => api.door.scan(eventId, attempt));
  const [followUp, setFollowUp] = useState(null);
  return (
    <DoorScreen title="Scanner" footer={<ManualCodeEntry scanner={scanner} />}>
      <CodeScanner
        scanner={scanner}
        renderResult={(dismiss) => (
          <EntryResult scanner={scanner} onFollowUp={setFollowUp} onDismiss={dismiss} />
        )}
      />
      {followUp && (
        <FollowUpSheet
          followUp={followUp}
          onTurnedAway={scanner.clearResult}
          onClose={() => setFollowUp(null)}
        />
      )}
    </DoorScreen>
  );
}
