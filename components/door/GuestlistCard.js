import { useState } from 'react';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useAdmission } from '../../lib/hooks/useAdmission';
import { describeGuestlistEntry } from '../../lib/labels';
import { Badge, Button, ButtonRow, Card, ConfirmDialog, Row, Stepper } from '../ui';

export function GuestlistCard({ entry, onShowDoorPass }) {
  const { id, guestName, partySize, arrivedCount, checkedIn } = entry;
  const expectedCount = partySize - arrivedCount;
  const [chosenCount, setChosenCount] = useState(partySize);
  const count = Math.min(chosenCount, expectedCount);
  const checkIn = useAdmission((override) =>
    api.guestlist.checkIn(id, { count, arrivedCount, override }),
  );
  const undo = useAction(() => api.guestlist.undoCheckIn(id, { count: 1, arrivedCount }));
  const checkInButton = (
    <Button
      variant="outlined"
      isCompact
      label="Check in"
      hasCooldown
      isBusy={checkIn.isPending}
      onPress={checkIn.run}
    />
  );

  return (
    <Card className="grow" role="group" aria-label={guestName}>
      <Row
        number={partySize}
        tone={checkedIn ? 'green' : 'accent'}
        title={guestName}
        subtitle={describeGuestlistEntry(entry)}
      >
        {checkedIn && <Badge icon="checkmark-circle" tone="green" label="In" />}
        {expectedCount === 1 && checkInButton}
      </Row>
      {expectedCount > 1 && (
        <ButtonRow>
          <Stepper
            label="people arriving"
            value={count}
            maximum={expectedCount}
            onChange={setChosenCount}
          />
          {checkInButton}
        </ButtonRow>
      )}
      {arrivedCount > 0 && (
        <ButtonRow>
          <Button
            variant="raised"
            isCompact
            label={arrivedCount === 1 ? 'Undo' : 'Undo one'}
            hasCooldown
            isBusy={undo.isPending}
            onPress={undo.run}
          />
          <Button
            variant="raised"
            isCompact
            icon="qr-code"
            label="Door pass"
            onPress={onShowDoorPass}
          />
        </ButtonRow>
      )}
      {checkIn.overrideDialog && <ConfirmDialog {...checkIn.overrideDialog} />}
    </Card>
  );
}
