import { api } from '../api';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';

export function useVenue(venueId) {
  return useApiQuery(['venues', venueId], () => api.venues.get(venueId), {
    isPublic: true,
    isPersisted: true,
  });
}

export function useVenueSettings(venueId) {
  return useApiQuery(['venues', venueId, 'settings'], () => api.venues.getSettings(venueId), {
    isStaff: true,
  });
}

export function useMembers(venueId) {
  return useApiList(['staff', venueId], () => api.staff.list(venueId), {
    poll: 'slow',
    isStaff: true,
  });
}

export function useInvites(venueId) {
  return useApiList(['staff', venueId, 'invites'], () => api.staff.listInvites(venueId), {
    poll: 'slow',
    isStaff: true,
  });
}
