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
// It is one JSON value because pg's cost per column exceeds that of parsing it.
export const eventJson = sql`(
  select to_json(event) from (
    select e.id, e.venue_id as "venueId", e.title, e.status, e.starts_at as "startsAt",
      e.ends_at as "endsAt", e.starts_local as "startsLocal", e.ends_local as "endsLocal", e.night,
      e.tonight_from as "tonightFrom", e.waitlist_enabled as "waitlistEnabled",
      e.last_call_at as "lastCallAt", e.orders_paused as "ordersPaused", e.door_price as "doorPrice",
      v.name as "venueName", v.address_text as "addressText", v.timezone, v.currency, v.capacity,
      v.min_age as "minAge", v.drinking_age as "drinkingAge", v.fee_pct as "feePct",
      v.fee_fixed as "feeFixed", v.tax_pct as "taxPct", v.payout_account_id as "payoutAccountId",
      door.inside) event)`;
export const eventTables = sql`
  events e join venues v on v.id = e.venue_id join door_counts door on door.event_id = e.id`;

/** Turns the times of an `eventJson` value into Dates, in place. */
export function parseEventJson(event) {
  event.startsAt = new Date(event.startsAt);
  event.endsAt = new Date(event.endsAt);
  event.tonightFrom = new Date(event.tonightFrom);
  event.lastCallAt &&= new Date(event.lastCallAt);
  return event;
}

export async function loadEvent(db, eventId) {
  const row = await db.queryRow(
    sql`select ${eventJson} as event from ${eventTables} where e.id = ${eventId}`,
  );
  if (!row) throw new NotFoundError("We couldn't find that event.");
  return parseEventJson(row.event);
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

function describeDoorsOpen(event, now) {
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
