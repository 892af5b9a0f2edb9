import { api } from '../api';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';

export function useDoorCount(eventId) {
  return useApiQuery(['door', eventId], () => api.door.getCount(eventId), {
    poll: 'live',
    isStaff: true,
  });
}

export function useDoorPrice(eventId) {
  return useApiQuery(['events', eventId, 'door-price'], () => api.door.getPrice(eventId), {
    poll: 'live',
    isStaff: true,
  });
}

export function useLatestScans(eventId) {
  return useApiList(['door', eventId, 'scans'], () => api.door.listScans(eventId), {
    poll: 'live',
    isStaff: true,
  });
}

export function usePassSearch(eventId, searchText) {
  return useApiList(
    ['door', eventId, 'passes', searchText],
    () => api.door.findPasses(eventId, searchText),
    {
      isStaff: true,
      keepsPreviousData: true,
      enabled: searchText !== '',
    },
  );
}

export function useDoorTransfers(eventId, originId) {
  return useApiList(
    ['transfer', eventId, originId],
    () => api.door.createTransfers(eventId, originId),
    { poll: 'live', isStaff: true },
  );
}
