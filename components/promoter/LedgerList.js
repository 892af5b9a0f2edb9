import { getKindLabel, joinDetails } from '../../lib/labels';
import { useLedger } from '../../lib/queries/promoters';
import { formatMoney } from '../../rules/money';
import { formatDateTime } from '../../rules/time';
import { BalanceCard, Card, QueryList, Row, Section, Text } from '../ui';

function LedgerRow({
  entry: { kind, pricePaid, commissionPct, isRefunded, amount, createdAt },
  currency,
}) {
  const isPayout = kind === 'payout';
  return (
    <Card>
      <Row
        icon={isPayout ? 'cash' : 'ticket'}
        tone={isPayout ? 'blue' : 'green'}
        title={isPayout ? 'Payout' : `${getKindLabel(kind)} pass`}
        subtitle={joinDetails(
          !isPayout && `${commissionPct}% of ${formatMoney(pricePaid, currency)}`,
          formatDateTime(createdAt),
        )}
      >
        <Text variant="card" tone={amount > 0 ? 'green' : 'muted'}>
          {isRefunded ? 'Refunded' : formatMoney(amount, currency)}
        </Text>
      </Row>
    </Card>
  );
}

/** The commission ledger, the same for the promoter and the manager. */
export function LedgerList({ assignment, children }) {
  const formatAmount = (amount) => formatMoney(amount, assignment.event.currency);
  const header = (
    <>
      <BalanceCard
        label="Commission owed"
        value={formatAmount(assignment.owed)}
        caption={`${formatAmount(assignment.earned)} earned, ${formatAmount(assignment.paid)} paid out`}
      />
      {children}
      <Section title="Pass by pass" />
    </>
  );
  return (
    <QueryList
      query={useLedger(assignment.id)}
      header={header}
      renderItem={(entry) => <LedgerRow entry={entry} currency={assignment.event.currency} />}
      empty={{
        icon: 'ticket',
        title: 'No sales yet',
        message: 'Every pass bought with this code appears here.',
      }}
    />
  );
}
