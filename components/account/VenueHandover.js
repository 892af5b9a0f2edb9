import { api } from '../../lib/api';
import { useProfile } from '../../lib/queries/account';
import { useMembers } from '../../lib/queries/venues';
import { ROLE_LABELS } from '../../rules/roles';
import { Card, ConfirmButton, QueryView, Row, Text } from '../ui';

/** The two ways out for a venue's last manager. */
export function VenueHandover({ venue }) {
  const userId = useProfile().data?.id;
  return (
    <Card stripeTone="amber">
      <Row
        icon="business"
        tone="amber"
        title={`You are the only manager of ${venue.name}`}
        subtitle="Hand it over or close it first."
      />
      <QueryView query={useMembers(venue.id)}>
        {(members) => {
          const candidates = members.filter((member) => member.userId !== userId);
          if (candidates.length === 0)
            return <Text tone="muted">To hand it over, first invite someone under Staff.</Text>;
          return candidates.map((member) => (
            <Row key={member.id} title={member.name} subtitle={ROLE_LABELS[member.role]}>
              <ConfirmButton
                variant="outlined"
                isCompact
                label="Hand over"
                dialog={{
                  title: `Make ${member.name} a manager?`,
                  message: 'They get full control of the venue and its money.',
                  confirmLabel: 'Make manager',
                  onConfirm: () => api.staff.update(member.id, { role: 'manager' }),
                }}
              />
            </Row>
          ));
        }}
      </QueryView>
      <ConfirmButton
        label="Close the venue"
        dialog={{
          title: `Close ${venue.name}?`,
          message:
            'Its events are cancelled and refunded, and the whole team loses access. Export your reports first.',
          confirmLabel: 'Close venue',
          onConfirm: () => api.venues.close(venue.id),
        }}
      />
    </Card>
  );
}
