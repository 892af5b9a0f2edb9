import { api } from '../api';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';

export function useCheckIns() {
  return useApiList(['wallet', 'check-ins'], api.orders.listCheckIns, {
    poll: 'live',
    isPersisted: true,
  });
}

export function useIsCheckedIn(eventId) {
  return useCheckIns().data?.some(({ event }) => event.id === eventId);
}

/** A seated guest sees more items, so `isSeated` is part of the key. */
export function useGuestMenu(eventId, isSeated) {
  return useApiList(['menu', 'guest', eventId, isSeated], () => api.menu.listForGuest(eventId), {
    poll: 'slow',
    isPersisted: true,
  });
}

export function useMenu(venueId) {
  return useApiList(['menu', venueId], () => api.menu.list(venueId), {
    poll: 'slow',
    isStaff: true,
  });
}

export function useOwnOrders() {
  return useApiList(['orders', 'own'], api.orders.listOwn, { poll: 'live', isPersisted: true });
}

export function useOrder(orderId) {
  return useApiQuery(['orders', orderId], () => api.orders.get(orderId), {
    poll: 'live',
    isPersisted: true,
  });
}

export function useOrderQueue(eventId) {
  return useApiList(['orders', 'queue', eventId], () => api.bar.listQueue(eventId), {
    poll: 'live',
    isStaff: true,
  });
}

export function useBarStatus(eventId) {
  return useApiQuery(['orders', 'status', eventId], () => api.bar.getStatus(eventId), {
    poll: 'live',
    isStaff: true,
  });
}

export function useRegisterSales(eventId) {
  return useApiList(['orders', 'register', eventId], () => api.bar.listRegisterSales(eventId), {
    poll: 'live',
    isStaff: true,
  });
}
