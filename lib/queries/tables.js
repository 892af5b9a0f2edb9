import { api } from '../api';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';

export function useTables(venueId) {
  return useApiList(['floor', 'tables', venueId], () => api.tables.list(venueId), {
    isStaff: true,
  });
}

export function useFloor(eventId) {
  return useApiQuery(['floor', eventId], () => api.tables.getFloor(eventId), {
    poll: 'live',
    isStaff: true,
  });
}
