import { router } from 'expo-router';
import { View } from 'react-native';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { joinDetails } from '../../lib/labels';
import { useEventAssignments } from '../../lib/queries/promoters';
import { useMembers } from '../../lib/queries/venues';
import { formatMoney } from '../../rules/money';
import { Button, MenuRow, Row, Section } from '../ui';

export function AssignmentRow({ title, assignment: { id, active, code, sold, owed, event } }) {
  return (
    <MenuRow
      icon="megaphone"
      tone="green"
      title={title}
      subtitle={joinDetails(
        active ? code : 'Removed',
        `${sold} sold`,
        `${formatMoney(owed, event.currency)} owed`,
      )}
      onPress={() => router.push(`/manage/assignment/${id}`)}
    />
  );
}

export function AssignRow({ eventId, membershipId, title, subtitle }) {
  const assign = useAction(() => api.promoters.assign(eventId, { membershipId }));
  return (
    <View className="border-b border-line py-2.5">
      <Row icon="megaphone-outline" tone="muted" title={title} subtitle={subtitle}>
        <Button
          variant="outlined"
          isCompact
          label="Assign"
          aria-label={`Assign: ${title}`}
          isBusy={assign.isPending}
          onPress={assign.run}
        />
      </Row>
    </View>
  );
}

/** The event's promoters, then those who could be. It renders nothing for a venue without any. */
export function PromoterSection({ event, isEditable }) {
  const assignments = useEventAssignments(event.id).data ?? [];
  const members = useMembers(event.venueId).data ?? [];
  const candidates = members.filter(
    ({ id, role }) =>
      isEditable &&
      role === 'promoter' &&
      assignments.every(({ membershipId }) => membershipId !== id),
  );
  if (assignments.length + candidates.length === 0) return null;
  return (
    <Section title="Promoters">
      <View>
        {assignments.map((assignment) => (
          <AssignmentRow key={assignment.id} title={assignment.name} assignment={assignment} />
        ))}
        {candidates.map(({ id, name, commissionPct }) => (
          <AssignRow
            key={id}
            eventId={event.id}
            membershipId={id}
            title={name}
            subtitle={`${commissionPct}% commission`}
          />
        ))}
      </View>
    </Section>
  );
}
