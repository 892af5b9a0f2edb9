import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { RoleSheet } from '../../components/manage/RoleSheet';
import {
  Badge,
  Button,
  Card,
  ConfirmButton,
  Grid,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { api } from '../../lib/api';
import { useCopyAction } from '../../lib/hooks/useSharing';
import { useInvites, useMembers } from '../../lib/queries/venues';
import { useIsWideLayout } from '../../lib/theme';
import { AREAS, useWorkspace } from '../../lib/workspaces';
import { describeRole } from '../../lib/labels';

function InviteCard({ invite }) {
  const copy = useCopyAction();
  return (
    <Card stripeTone="amber" className="flex-row items-center">
      <View className="flex-1">
        <Text variant="section" selectable>
          {invite.code}
        </Text>
        <Text
          variant="meta"
          tone="muted"
        >{`${describeRole(invite)} · one use, within 7 days`}</Text>
      </View>
      <IconButton
        label="Copy invite code"
        icon="copy-outline"
        onPress={() => copy.run(invite.code)}
      />
      <ConfirmButton
        isIconOnly
        icon="trash-outline"
        label="Withdraw invite"
        dialog={{
          title: 'Withdraw this invite?',
          message: 'Its code stops working.',
          confirmLabel: 'Withdraw',
          onConfirm: () => api.staff.deleteInvite(invite.id),
        }}
      />
    </Card>
  );
}

export default function StaffScreen() {
  const { venueId, venueName } = useWorkspace();
  const invites = useInvites(venueId).data ?? [];
  const columnCount = useIsWideLayout() ? 2 : 1;
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      isWide
      title="Staff and promoters"
      subtitle={venueName}
      footer={
        <Button icon="person-add" label="Invite someone" onPress={() => setIsInviting(true)} />
      }
    >
      {invites.length > 0 && (
        <Section title="Open invites">
          <Grid columnCount={columnCount}>
            {invites.map((invite) => (
              <InviteCard key={invite.id} invite={invite} />
            ))}
          </Grid>
        </Section>
      )}
      <Section title="Team">
        <QueryView query={useMembers(venueId)}>
          {(members) => (
            <Grid columnCount={columnCount}>
              {members.map((member) => (
                <Card key={member.id} onPress={() => router.push(`/manage/member/${member.id}`)}>
                  <Row icon={AREAS[member.role].icon} title={member.name} subtitle={member.email}>
                    <Badge tone="blue" label={describeRole(member)} />
                  </Row>
                </Card>
              ))}
            </Grid>
          )}
        </QueryView>
      </Section>
      {isInviting && (
        <RoleSheet
          title="Invite someone"
          submitLabel="Create invite code"
          defaultValues={{ role: 'door', commissionPct: 10 }}
          onSubmit={(fields) => api.staff.createInvite(venueId, fields)}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Screen>
  );
}
