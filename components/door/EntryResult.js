import { api } from '../../lib/api';
import { ReasonSheet } from '../form';
import { ScanResult } from '../station/ScanResult';
import { SeatVipSheet } from '../station/TableSheets';
import { Button } from '../ui';

const OVERRIDABLE_CODES = ['venue_full', 'must_queue'];

/** `onFollowUp` receives what to show in a FollowUpSheet, which outlives the result. */
export function EntryResult({ scanner: { result, scanCode }, onFollowUp, onDismiss }) {
  return (
    <ScanResult result={result}>
      {result.isAccepted && (
        <Button
          variant="overlay"
          label="Turn away"
          onPress={() => onFollowUp({ type: 'turnAway', ...result })}
        />
      )}
      {result.isAccepted && result.kind === 'vip' && (
        <Button
          variant="overlay"
          label="Seat VIP"
          onPress={() => onFollowUp({ type: 'seatVip', ...result })}
        />
      )}
      {OVERRIDABLE_CODES.includes(result.code) && (
        <Button
          variant="overlay"
          label="Admit anyway"
          onPress={() => scanCode({ ...result.input, override: true })}
        />
      )}
      {result.canRetry && (
        <Button variant="overlay" label="Try again" onPress={() => scanCode(result.input)} />
      )}
      <Button variant="white" label="Next guest" onPress={onDismiss} />
    </ScanResult>
  );
}

export function FollowUpSheet({ followUp: { type, name, scanId, passId }, onTurnedAway, onClose }) {
  if (type === 'seatVip') return <SeatVipSheet passId={passId} onClose={onClose} />;
  return (
    <ReasonSheet
      title={`Turn away ${name}`}
      message="They are refunded, told why and taken off the count. This works for 5 minutes after the scanCode."
      suggestions={['No valid ID', 'Too intoxicated', 'Dress code', 'Behaviour']}
      submitLabel="Turn away and refund"
      successMessage="Turned away and refunded"
      onSubmit={(reason) => api.door.turnAway(scanId, reason)}
      onSuccess={onTurnedAway}
      onClose={onClose}
    />
  );
}
