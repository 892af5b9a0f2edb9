import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { useApiPages, useApiQuery } from '../hooks/useApiQuery';

/** A quote for `basket`. It is never refetched automatically; a new `revision` gets a new one. */
export function useQuote(basket, { revision, enabled }) {
  return useQuery({
    queryKey: ['quote', basket, revision],
    queryFn: () => api.quotes.create(basket),
    enabled,
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useOwnReceipts() {
  return useApiPages(['receipts', 'own'], api.sales.listOwnReceipts, { isPersisted: true });
}

export function useReceipt(paymentId) {
  return useApiQuery(['receipts', paymentId], () => api.sales.getReceipt(paymentId), {
    poll: 'slow',
  });
}

export function useSales(venueId, q) {
  return useApiPages(['sales', venueId, q], (page) => api.sales.find(venueId, { q, ...page }), {
    isStaff: true,
    keepsPreviousData: true,
  });
}

export function useSale(paymentId) {
  return useApiQuery(['sales', paymentId], () => api.sales.get(paymentId), {
    poll: 'live',
    isStaff: true,
  });
}

export function useRefundProgress(venueId, eventId) {
  return useApiQuery(
    ['sales', 'refunds', venueId, eventId],
    () => api.sales.getRefundProgress(venueId, eventId),
    { poll: 'live', isStaff: true },
  );
}
