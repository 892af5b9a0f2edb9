import { api } from '../api';
import { useApiPages, useApiQuery } from '../hooks/useApiQuery';

export function useOverview(venueId, poll) {
  return useApiQuery(['reports', 'overview', venueId], () => api.reports.getOverview(venueId), {
    poll,
    isStaff: true,
  });
}

export function useAnalytics(venueId, scope) {
  return useApiQuery(
    ['reports', 'analytics', venueId, scope],
    () => api.reports.getAnalytics(venueId, scope),
    { isStaff: true },
  );
}

export function useNightReport(venueId, night) {
  return useApiQuery(
    ['reports', 'night', venueId, night],
    () => api.reports.getNightReport(venueId, night),
    { isStaff: true },
  );
}

export function useActivity(venueId) {
  return useApiPages(
    ['reports', 'activity', venueId],
    (page) => api.reports.listActivity(venueId, page),
    { isStaff: true },
  );
}
