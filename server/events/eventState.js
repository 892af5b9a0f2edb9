import {
  addMilliseconds,
  calculateAge,
  formatDate,
  formatTime,
  HOUR_MS,
} from '../../rules/time.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';

const DOORS_OPEN_LEAD_MS = 2 * HOUR_MS;

// An event with its venue's settings and head count. Hot paths join these into their own query.
export const eventColumns = sql`
  e.id, e.venue_id, e.title, e.status, e.starts_at, e.ends_at, e.starts_local, e.ends_local, e.night,
  e.tonight_from, e.waitlist_enabled, e.last_call_at, e.orders_paused, e.door_price,
  v.name as venue_name, v.address_text, v.timezone, v.currency, v.capacity, v.min_age,
  v.drinking_age, v.fee_pct, v.fee_fixed, v.tax_pct, v.payout_account_id, door.inside`;
export const eventTables = sql`
  events e join venues v on v.id = e.venue_id join door_counts door on door.event_id = e.id`;

export async function loadEvent(db, eventId) {
  const event = await db.queryRow(
    sql`select ${eventColumns} from ${eventTables} where e.id = ${eventId}`,
  );
  if (!event) throw new NotFoundError("We couldn't find that event.");
  return event;
}

/** A published event is ended from its end time on, even before the sweep records that. */
export function getEventStatus(event, now) {
  return event.status === 'published' && now >= event.endsAt ? 'ended' : event.status;
}

function getDoorsOpenAt(event) {
  return addMilliseconds(event.startsAt, -DOORS_OPEN_LEAD_MS);
}

export function isEventLive(event, now) {
  return getEventStatus(event, now) === 'published' && now >= getDoorsOpenAt(event);
}

export function isVenueFull(event) {
  return event.inside >= event.capacity;
}

/** Throws unless the event is published and has not ended. */
export function assertEventOpen(event, now) {
  const status = getEventStatus(event, now);
  if (status === 'draft') throw new ConflictError('event_draft', "This event isn't on sale yet.");
  if (status === 'cancelled')
    throw new ConflictError('event_cancelled', 'This event was cancelled.');
  if (status === 'ended') throw new ConflictError('event_ended', 'This event has ended.');
}

export function assertEventEditable(event, now) {
  if (event.status !== 'draft') assertEventOpen(event, now);
}

export function describeDoorsOpen(event, now) {
  const doorsOpenAt = getDoorsOpenAt(event);
  const localTime = toLocalIso(doorsOpenAt, event.timezone);
  const dateSuffix = doorsOpenAt - now > 12 * HOUR_MS ? ` on ${formatDate(localTime)}` : '';
  return `Doors open at ${formatTime(localTime)}${dateSuffix}`;
}

export function assertEventLive(event, now) {
  assertEventOpen(event, now);
  if (!isEventLive(event, now)) throw new ConflictError('too_early', describeDoorsOpen(event, now));
}

export function assertEntryAge(event, user) {
  if (calculateAge(user.dob, event.night) < event.minAge) {
    throw new ForbiddenError('under_age', `You must be ${event.minAge} or older for this event.`);
  }
}

export function isOfDrinkingAge(event, user) {
  return calculateAge(user.dob, event.night) >= event.drinkingAge;
}
