import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormMoney, FormSheet, FormWholeNumber } from '../../../components/form';
import { AssignmentCard } from '../../../components/promoter/AssignmentCard';
import { LedgerList } from '../../../components/promoter/LedgerList';
import { Button, QueryScreen, Screen } from '../../../components/ui';
import { api } from '../../../lib/api';
import { useAction } from '../../../lib/hooks/useAction';
import { useApiForm } from '../../../lib/hooks/useApiForm';
import { useAssignment } from '../../../lib/queries/promoters';

function PayoutSheet({ assignment: { id, owed, event }, onClose }) {
  const [attemptId] = useState(randomUUID);
  const form = useApiForm({
    defaultValues: { amount: owed },
    submitValues: (values) => api.promoters.recordPayout(id, { ...values, attemptId }),
    successMessage: 'Payout recorded',
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="Record a payout" submitLabel="Record it" onClose={onClose}>
      <FormMoney
        form={form}
        name="amount"
        label="Amount"
        currency={event.currency}
        hint="This only records what you paid them. No money moves."
      />
    </FormSheet>
  );
}

function CapSheet({ assignment: { eventId, membershipId, guestlistCap }, onClose }) {
  const form = useApiForm({
    defaultValues: { membershipId, guestlistCap },
    submitValues: (values) => api.promoters.assign(eventId, values),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="Guestlist cap" submitLabel="Save cap" onClose={onClose}>
      <FormWholeNumber
        form={form}
        name="guestlistCap"
        label="Most people on their list"
        hint="Leave it empty for no cap."
        isOptional
      />
    </FormSheet>
  );
}

function ManagedAssignment({ assignment }) {
  const { id, eventId, membershipId, active, guestlistCap } = assignment;
  const [sheet, setSheet] = useState(null);
  const toggleAssignment = useAction(() =>
    active ? api.promoters.unassign(id) : api.promoters.assign(eventId, { membershipId }),
  );
  return (
    <Screen
      title={assignment.name}
      subtitle="Promoter"
      isScrollable={false}
      footer={
        <Button
          icon="cash"
          label="Record a payout"
          disabled={assignment.owed <= 0}
          onPress={() => setSheet('payout')}
        />
      }
    >
      <LedgerList assignment={assignment}>
        <AssignmentCard assignment={assignment}>
          {active && (
            <Button
              variant="raised"
              isCompact
              label={guestlistCap === null ? 'Cap their list' : `List cap: ${guestlistCap}`}
              onPress={() => setSheet('cap')}
            />
          )}
          <Button
            variant="raised"
            isCompact
            label={active ? 'Take off event' : 'Assign again'}
            isBusy={toggleAssignment.isPending}
            onPress={toggleAssignment.run}
          />
        </AssignmentCard>
      </LedgerList>
      {sheet === 'payout' && <PayoutSheet assignment={assignment} onClose={() => setSheet(null)} />}
      {sheet === 'cap' && <CapSheet assignment={assignment} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

export default function AssignmentScreen() {
  return (
    <QueryScreen title="Promoter" query={useAssignment(useLocalSearchParams().id)}>
      {(assignment) => <ManagedAssignment assignment={assignment} />}
    </QueryScreen>
  );
}
