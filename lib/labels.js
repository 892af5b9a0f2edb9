import { formatItemName } from '../rules/orders';
import { PASS_KINDS } from '../rules/passKinds';
import { ROLE_LABELS } from '../rules/roles';
import { formatCount } from '../rules/text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../rules/time';

export const PASS_KIND_ICONS = {
  cover: 'ticket',
  bypass: 'flash',
  girls_night: 'sparkles',
  vip: 'diamond',
};

export const PASS_BADGES = {
  active: { label: 'Active', tone: 'green', icon: 'checkmark-circle' },
  used: { label: 'Used', tone: 'blue', icon: 'enter' },
  refunded: { label: 'Refunded', tone: 'amber', icon: 'arrow-undo' },
  void: { label: 'Void', tone: 'red', icon: 'close-circle' },
  expired: { label: 'Event ended', tone: 'muted', icon: 'time' },
};

export const BOOKING_BADGES = {
  confirmed: { label: 'Confirmed', tone: 'green', icon: 'checkmark-circle' },
  seated: { label: 'Seated', tone: 'blue', icon: 'enter' },
  closed: { label: 'Closed', tone: 'muted', icon: 'time' },
  refunded: PASS_BADGES.refunded,
};

export const EVENT_BADGES = {
  draft: { label: 'Draft', tone: 'amber', icon: 'create' },
  published: { label: 'On sale', tone: 'green', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'red', icon: 'close-circle' },
  ended: { label: 'Ended', tone: 'muted', icon: 'time' },
};

const ORDER_BADGES = {
  placed: { label: 'Placed', tone: 'amber', icon: 'time' },
  accepted: { label: 'Accepted', tone: 'blue', icon: 'wine' },
  ready: { label: 'Ready', boothLabel: 'On its way', tone: 'green', icon: 'checkmark-circle' },
  picked_up: { label: 'Picked up', boothLabel: 'Delivered', tone: 'muted', icon: 'checkmark-done' },
  cancelled: EVENT_BADGES.cancelled,
  refunded: PASS_BADGES.refunded,
};

export function getPassBadge({ status, event }) {
  return PASS_BADGES[status === 'active' && event.status === 'ended' ? 'expired' : status];
}

export function getOrderBadge({ status, destination }) {
  const { boothLabel, ...badge } = ORDER_BADGES[status];
  return destination === 'booth' && boothLabel ? { ...badge, label: boothLabel } : badge;
}

/** `kind` is a pass kind, or table. */
export function getKindLabel(kind) {
  return kind === 'table' ? 'Table' : PASS_KINDS[kind].label;
}

export function formatOrderItem(item) {
  return `${item.qty} × ${formatItemName(item)}`;
}

export function formatGenre(genre) {
  return genre.replace(/(^|[\s&-])\S/g, (start) => start.toUpperCase());
}

export function formatWait(minutes) {
  return minutes === 0 ? 'No wait' : `About ${minutes} min`;
}

export function formatAge(milliseconds) {
  if (milliseconds < MINUTE_MS) return 'just now';
  if (milliseconds < HOUR_MS) return `${Math.floor(milliseconds / MINUTE_MS)} min ago`;
  if (milliseconds < DAY_MS) return `${Math.floor(milliseconds / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(milliseconds / DAY_MS), 'day')} ago`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function describeGuestlistEntry({ promoterName, arrivedCount, partySize }) {
  return joinDetails(promoterName ?? 'House', `${arrivedCount} of ${partySize} arrived`);
}

export function describeRole({ role, commissionPct }) {
  return role === 'promoter' ? `${ROLE_LABELS.promoter}, ${commissionPct}%` : ROLE_LABELS[role];
}

export function describeBuyer({ channel, payerName, staffName }) {
  if (channel === 'app') return payerName ?? 'Deleted account';
  return `Sold by ${staffName ?? 'a deleted account'}`;
}
