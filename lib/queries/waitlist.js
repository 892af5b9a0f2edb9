import { api } from '../api';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';

export function useOwnLines() {
  return useApiList(['waitlist', 'own'], api.waitlist.listOwnLines, {
    poll: 'slow',
    isPersisted: true,
  });
}

async function fetchOwnEntry(eventId) {
  try {
    return await api.waitlist.getOwnEntry(eventId);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

/** `data` is null if the guest has never joined. */
export function useOwnEntry(eventId) {
  return useApiQuery(['waitlist', eventId, 'own'], () => fetchOwnEntry(eventId), {
    poll: 'live',
    isPersisted: true,
  });
}

export function useSkipOffers(eventId) {
  return useApiList(
    ['wallet', 'skip-offers', eventId],
    () => api.waitlist.listSkipOffers(eventId),
    { poll: 'slow' },
  );
}

export function useDoorWaitlist(eventId, view) {
  return useApiList(['waitlist', eventId, view], () => api.waitlist.list(eventId, view), {
    poll: 'live',
    isStaff: true,
  });
}
