import { formatMoney } from '../../rules/money';
import { Card, ProgressBar, Row } from '../ui';

/** Renders nothing for VIP seating, which has no credit. */
export function CreditMeter({ booking: { tableLabel, credit, minSpend }, currency }) {
  if (minSpend === 0) return null;
  return (
    <Card>
      <Row
        icon="wallet"
        tone="green"
        title={`${formatMoney(credit, currency)} credit left`}
        subtitle={`of ${formatMoney(minSpend, currency)} at ${tableLabel}`}
      />
      <ProgressBar label="Credit left" tone="green" value={credit} maximum={minSpend} />
    </Card>
  );
}
