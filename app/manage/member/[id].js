import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { AssignmentRow, AssignRow } from '../../../components/manage/PromoterSection';
import { RoleSheet } from '../../../components/manage/RoleSheet';
import {
  Button,
  Card,
  ConfirmButton,
  Notice,
  QueryView,
  Row,
  Screen,
  Section,
} from '../../../components/ui';
import { api } from '../../../lib/api';
import { describeRole, joinDetails } from '../../../lib/labels';
import { goBack } from '../../../lib/navigation';
import { useVenueEvents } from '../../../lib/queries/events';
import { useMemberAssignments } from '../../../lib/queries/promoters';
import { useMembers } from '../../../lib/queries/venues';
import { AREAS, useWorkspace } from '../../../lib/workspaces';
import { formatDate, formatDateTime } from '../../../rules/time';

function PromoterEvents({ member }) {
  const upcomingEvents = useVenueEvents(member.venueId, 'upcoming').data ?? [];
  return (
    <Section title="Events">
      <QueryView query={useMemberAssignments(member.id)}>
        {(assignments) => (
          <View>
            {upcomingEvents
              .filter(
                ({ id, status }) =>
                  status !== 'cancelled' && assignments.every(({ eventId }) => eventId !== id),
              )
              .map((event) => (
                <AssignRow
                  key={event.id}
                  eventId={event.id}
                  membershipId={member.id}
                  title={event.title}
                  subtitle={formatDateTime(event.startsAt)}
                />
              ))}
            {assignments.map((assignment) => (
              <AssignmentRow
                key={assignment.id}
                title={joinDetails(assignment.event.title, formatDate(assignment.event.startsAt))}
                assignment={assignment}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Section>
  );
}

function MemberDetails({ member }) {
  const { id, name, email, role, commissionPct } = member;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card>
        <Row icon="person" tone="blue" title={name} subtitle={email} />
        <Row
          icon={AREAS[role].icon}
          title={describeRole(member)}
          subtitle={AREAS[role].description}
        >
          <Button variant="outlined" isCompact label="Change" onPress={() => setIsEditing(true)} />
        </Row>
      </Card>
      {role === 'promoter' && <PromoterEvents member={member} />}
      <ConfirmButton
        label="Remove from the team"
        dialog={{
          title: `Remove ${name}?`,
          message:
            'They lose this role at once. Commission that they have earned stays on the ledger.',
          confirmLabel: 'Remove',
          onConfirm: () => api.staff.update(id, { active: false }),
          onSuccess: () => goBack('/manage/staff'),
        }}
      />
      {isEditing && (
        <RoleSheet
          title={name}
          submitLabel="Save role"
          defaultValues={{ role, commissionPct }}
          onSubmit={(fields) => api.staff.update(id, fields)}
          // A new role is a new membership.
          onSuccess={(membership) => router.setParams({ id: membership.id })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export default function MemberScreen() {
  const { id } = useLocalSearchParams();
  const membersQuery = useMembers(useWorkspace().venueId);
  return (
    <Screen title="Team member">
      <QueryView query={membersQuery}>
        {(members) => {
          const member = members.find((candidate) => candidate.id === id);
          if (member) return <MemberDetails member={member} />;
          return !membersQuery.isFetching && <Notice>This person is no longer on the team.</Notice>;
        }}
      </QueryView>
    </Screen>
  );
}
