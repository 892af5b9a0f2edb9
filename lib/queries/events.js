import { api } from '../api';
import { useApiList, useApiPages, useApiQuery } from '../hooks/useApiQuery';

export function useFeed(filters) {
  return useApiPages(
    ['events', 'feed', filters],
    (page) => api.events.list({ ...filters, ...page }),
    {
      poll: 'slow',
      isPublic: true,
      isPersisted: !filters.q && !filters.lat,
      keepsPreviousData: true,
    },
  );
}

export function useFilterOptions() {
  return useApiQuery(['events', 'filters'], api.events.getFilterOptions, {
    isPublic: true,
    isPersisted: true,
  });
}

export function useEvent(eventId) {
  return useApiQuery(['events', eventId], () => api.events.get(eventId), {
    poll: 'slow',
    isPublic: true,
    isPersisted: true,
  });
}

export function useVenueEvents(venueId, when) {
  return useApiPages(
    ['events', 'venue', venueId, when],
    (page) => api.events.listForVenue(venueId, { when, ...page }),
    { isStaff: true },
  );
}

export function useWorkableEvents(venueId) {
  return useApiList(['events', 'workable', venueId], () => api.events.listWorkable(venueId), {
    poll: 'slow',
    isStaff: true,
    isPersisted: true,
  });
}
