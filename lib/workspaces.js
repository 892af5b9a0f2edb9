import { createContext, useContext } from 'react';

export const AREAS = {
  manager: {
    path: '/manage',
    icon: 'stats-chart',
    description: 'Events, prices, team and reports',
  },
  door: { path: '/door', icon: 'scan', description: 'Scanner, waitlist and guestlist' },
  bar: { path: '/bar', icon: 'wine', description: 'Order queue and register' },
  promoter: {
    path: '/promoter',
    icon: 'megaphone',
    description: 'Links, guestlists and commission',
  },
};

/** One `{ role, venueId, venueName, currency }` per area that the user can open. */
export function listWorkspaces(memberships) {
  const workspaces = new Map();
  for (const { role: memberRole, venueId, venueName, currency } of memberships) {
    const roles = memberRole === 'manager' ? ['manager', 'door', 'bar'] : [memberRole];
    for (const role of roles)
      workspaces.set(`${venueId}:${role}`, { role, venueId, venueName, currency });
  }
  return [...workspaces.values()];
}

export const WorkspaceContext = createContext(null);
export const WorkingEventContext = createContext(null);

export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** The event that the door or bar is working. */
export function useWorkingEvent() {
  return useContext(WorkingEventContext);
}
