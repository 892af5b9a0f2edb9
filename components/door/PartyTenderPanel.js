import { useState } from 'react';
import { api } from '../../lib/api';
import { useServices } from '../../lib/AppContext';
import { usePayment } from '../../lib/hooks/usePayment';
import { useDoorPrice } from '../../lib/queries/door';
import { useToast } from '../../lib/ToastContext';
import { useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';
import { TenderButtons } from '../station/TenderButtons';
import { Button, IconButton, Row } from '../ui';
import { OverrideSwitch, useExceedsCapacity } from './OverrideSwitch';

/** Takes cash, card or a free entry for the part of a party that holds no pass, then admits it. */
export function PartyTenderPanel({ entry, hasLeftLine, onClose }) {
  const { cardReader } = useServices();
  const { currency } = useWorkspace();
  const showToast = useToast();
  const [override, setOverride] = useState(false);
  const unitPrice = useDoorPrice(entry.eventId).data?.price ?? null;
  const unpaidCount = Math.max(0, entry.partySize - entry.passCount);
  const exceedsCapacity = useExceedsCapacity(entry.partySize);
  const total = unitPrice * unpaidCount;

  function finishAdmission() {
    showToast(`${entry.name} admitted`);
    onClose();
  }
  const payment = usePayment({
    paymentKey: entry.id,
    provider: cardReader,
    onFulfilled: finishAdmission,
  });

  function admitParty(tender) {
    payment.startPayment(async () => {
      const { quote } = await api.waitlist.admit(entry.id, {
        tender,
        override,
        expectedTotal: total,
      });
      // Only a card leaves a quote to pay; otherwise the party is already in.
      if (!quote) finishAdmission();
      return quote;
    });
  }

  if (hasLeftLine && !payment.isLocked && !payment.wasRefunded) {
    return (
      <Row
        title={`${entry.name} is no longer in line`}
        subtitle="Don't charge again. Recent shows whether they were admitted."
      >
        <IconButton label="Dismiss" icon="close" onPress={onClose} />
      </Row>
    );
  }
  return (
    <>
      <Row
        subtitle={`${entry.name}: ${formatCount(unpaidCount, 'person', 'people')} without a pass`}
        title={
          unitPrice === null
            ? 'This event has no door price'
            : `${formatMoney(total, currency)} to pay`
        }
      >
        <IconButton label="Don't admit yet" icon="close" onPress={onClose} />
      </Row>
      {exceedsCapacity && <OverrideSwitch value={override} onChange={setOverride} />}
      <TenderButtons
        payment={payment}
        total={total}
        disabled={unitPrice === null || (exceedsCapacity && !override)}
        onTender={admitParty}
      />
      <Button
        variant="link"
        isCompact
        label="Free entry (logged)"
        disabled={payment.isLocked}
        onPress={() => admitParty('free')}
      />
    </>
  );
}
