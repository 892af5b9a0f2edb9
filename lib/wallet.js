/** Whether a pass or booking can still be used. */
export function isUsable({ status, event }) {
  return event.status === 'published' && ['active', 'confirmed', 'seated'].includes(status);
}

/** What can be used comes first, soonest first; then the rest, latest first. */
export function listWalletItems({ passes, bookings }) {
  const items = [...bookings, ...passes].sort(
    (first, second) => Date.parse(first.event.startsAt) - Date.parse(second.event.startsAt),
  );
  return [...items.filter(isUsable), ...items.filter((item) => !isUsable(item)).reverse()];
}
