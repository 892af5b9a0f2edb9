import { api } from '../api';
import { useApiPages, useApiQuery } from '../hooks/useApiQuery';

export function useGuestlist(eventId, filters) {
  return useApiPages(
    ['guestlist', eventId, filters],
    (page) => api.guestlist.list(eventId, { ...filters, ...page }),
    {
      poll: 'slow',
      isStaff: true,
      keepsPreviousData: true,
    },
  );
}

export function useGuestlistTotals(eventId) {
  return useApiQuery(['guestlist', eventId, 'totals'], () => api.guestlist.getTotals(eventId), {
    poll: 'slow',
    isStaff: true,
  });
}
