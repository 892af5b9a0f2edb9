import { api } from '../api';
import { useApiList, useApiPages, useApiQuery } from '../hooks/useApiQuery';

const OPTIONS = { poll: 'slow', isStaff: true };

export function useOwnAssignments() {
  return useApiPages(['promoters', 'own'], api.promoters.listOwnAssignments, {
    ...OPTIONS,
    poll: 'live',
  });
}

export function useEventAssignments(eventId) {
  return useApiList(
    ['promoters', 'event', eventId],
    () => api.promoters.listForEvent(eventId),
    OPTIONS,
  );
}

export function useMemberAssignments(membershipId) {
  return useApiList(
    ['promoters', 'member', membershipId],
    () => api.promoters.listForMember(membershipId),
    OPTIONS,
  );
}

export function useAssignment(assignmentId) {
  return useApiQuery(
    ['promoters', assignmentId],
    () => api.promoters.getAssignment(assignmentId),
    OPTIONS,
  );
}

export function useLedger(assignmentId) {
  return useApiPages(
    ['promoters', assignmentId, 'ledger'],
    (page) => api.promoters.listLedger(assignmentId, page),
    OPTIONS,
  );
}
