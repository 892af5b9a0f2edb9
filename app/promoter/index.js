import { router } from 'expo-router';
import { AssignmentCard } from '../../components/promoter/AssignmentCard';
import { WorkspaceSwitcher } from '../../components/shell/WorkspaceSwitcher';
import { BalanceCard, Button, QueryList, Screen, Section } from '../../components/ui';
import { useOwnAssignments } from '../../lib/queries/promoters';
import { useIsWideLayout } from '../../lib/theme';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';

// A promoter can work for venues with different currencies.
function formatTotalOwed(assignments) {
  const owedByCurrency = new Map();
  for (const { event, owed } of assignments)
    owedByCurrency.set(event.currency, (owedByCurrency.get(event.currency) ?? 0) + owed);
  return [...owedByCurrency].map(([currency, owed]) => formatMoney(owed, currency)).join(' + ');
}

// The server lists the latest first. Events still to come read better soonest first.
function sortAssignments(assignments) {
  const isUpcoming = ({ event }) => event.status === 'published' || event.status === 'draft';
  return [
    ...assignments.filter(isUpcoming).reverse(),
    ...assignments.filter((assignment) => !isUpcoming(assignment)),
  ];
}

function DashboardSummary({ assignments }) {
  const soldCount = assignments.reduce((sum, assignment) => sum + assignment.sold, 0);
  return (
    <>
      <BalanceCard
        label="Commission owed"
        value={formatTotalOwed(assignments)}
        caption={`${formatCount(soldCount, 'ticket')} sold for the ${formatCount(assignments.length, 'event')} below`}
      />
      <Section title="Your events" />
    </>
  );
}

export default function PromoterDashboardScreen() {
  const assignmentsQuery = useOwnAssignments();
  return (
    <Screen
      hasBack={false}
      isWide
      isScrollable={false}
      title="Dashboard"
      subtitle="Your links, lists and commission"
      actions={<WorkspaceSwitcher />}
    >
      <QueryList
        query={assignmentsQuery}
        items={assignmentsQuery.data && sortAssignments(assignmentsQuery.data)}
        columnCount={useIsWideLayout() ? 2 : 1}
        header={
          assignmentsQuery.data?.length > 0 && (
            <DashboardSummary assignments={assignmentsQuery.data} />
          )
        }
        renderItem={(assignment) => (
          <AssignmentCard assignment={assignment}>
            <Button
              variant="raised"
              isCompact
              icon="list"
              label="Guestlist"
              onPress={() => router.push(`/promoter/${assignment.id}/guestlist`)}
            />
            <Button
              variant="raised"
              isCompact
              icon="cash-outline"
              label="Ledger"
              onPress={() => router.push(`/promoter/${assignment.id}/ledger`)}
            />
          </AssignmentCard>
        )}
        empty={{
          icon: 'megaphone',
          title: 'No events yet',
          message: 'When a manager assigns you to an event, your code and link appear here.',
        }}
      />
    </Screen>
  );
}
