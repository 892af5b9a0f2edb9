import { useState } from 'react';
import { View } from 'react-native';
import { useOpenWorkspace } from '../../lib/navigation';
import { useProfile } from '../../lib/queries/account';
import { AREAS, listWorkspaces } from '../../lib/workspaces';
import { ROLE_LABELS } from '../../rules/roles';
import { IconButton, MenuRow, Sheet } from '../ui';

export function WorkspaceRows({ memberships, onSelect }) {
  return listWorkspaces(memberships).map((workspace) => (
    <MenuRow
      key={`${workspace.venueId}:${workspace.role}`}
      icon={AREAS[workspace.role].icon}
      title={`${ROLE_LABELS[workspace.role]} at ${workspace.venueName}`}
      subtitle={AREAS[workspace.role].description}
      onPress={() => onSelect(workspace)}
    />
  ));
}

/** A header button that switches role or venue in two taps. Guests without a role do not see it. */
export function WorkspaceSwitcher({ variant }) {
  const [isOpen, setIsOpen] = useState(false);
  const openWorkspace = useOpenWorkspace();
  const memberships = useProfile().data?.memberships ?? [];
  if (memberships.length === 0) return null;

  function selectWorkspace(workspace) {
    setIsOpen(false);
    openWorkspace(workspace);
  }

  return (
    <>
      <IconButton
        label="Switch role or venue"
        icon="swap-horizontal"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Switch to" onClose={() => setIsOpen(false)}>
          <View className="-my-3">
            <MenuRow
              icon="moon"
              tone="violet"
              title="Guest"
              subtitle="Tonight, Wallet, your profile and signing out"
              onPress={() => selectWorkspace(null)}
            />
            <WorkspaceRows memberships={memberships} onSelect={selectWorkspace} />
          </View>
        </Sheet>
      )}
    </>
  );
}
