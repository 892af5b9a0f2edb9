import { router } from 'expo-router';
import { usePreference } from '../../lib/AppContext';
import { useProfile } from '../../lib/queries/account';
import { listWorkspaces, WorkspaceContext } from '../../lib/workspaces';
import { ROLE_LABELS } from '../../rules/roles';
import { EmptyState, QueryScreen, Screen } from '../ui';
import { SignInGate } from './SignInGate';

function WorkspaceProvider({ role, memberships, children }) {
  const [savedWorkspace] = usePreference('workspace');
  const workspaces = listWorkspaces(memberships).filter((candidate) => candidate.role === role);
  const workspace =
    workspaces.find(({ venueId }) => venueId === savedWorkspace?.venueId) ?? workspaces[0];
  if (workspace) {
    return (
      <WorkspaceContext.Provider key={workspace.venueId} value={workspace}>
        {children}
      </WorkspaceContext.Provider>
    );
  }
  return (
    <Screen title={ROLE_LABELS[role]}>
      <EmptyState
        icon="lock-closed"
        title="You don't have this role"
        message="Ask the venue's manager for an invite code."
        action={{ label: 'Enter an invite code', onPress: () => router.push('/auth/invite') }}
      />
    </Screen>
  );
}

/** Lets only people who can work `role` through, and gives its screens their venue. */
export function StaffArea({ role, children }) {
  const profileQuery = useProfile();
  return (
    <SignInGate title={ROLE_LABELS[role]}>
      <QueryScreen query={profileQuery} title={ROLE_LABELS[role]}>
        {({ memberships }) => (
          <WorkspaceProvider role={role} memberships={memberships}>
            {children}
          </WorkspaceProvider>
        )}
      </QueryScreen>
    </SignInGate>
  );
}
