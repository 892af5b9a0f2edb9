import { addMilliseconds, HOUR_MS } from '../../rules/time.js';
import { buildInsertValues, sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { assertEventOpen, getEventStatus, isEventLive, loadEvent } from './eventState.js';
import { calculateEventTimes, parseVenueTime } from './eventTimes.js';

// Accepted orders can still be finished after the end, so staff keep the event for a while.
const STAFF_GRACE_PERIOD_MS = 6 * HOUR_MS;
const MAX_WORKABLE_EVENTS = 20;

/** Turns an `events` row into its reply, with times in the venue's zone. */
export function toEventReply(row, { timezone, now }) {
  return {
    ...row,
    status: getEventStatus(row, now),
    isLive: isEventLive(row, now),
    startsAt: row.startsLocal,
    endsAt: row.endsLocal,
    lastCallAt: toLocalIso(row.lastCallAt, timezone),
  };
}

export async function createEvent(tx, { venueId, fields }) {
  const { timezone, genres } = await tx.queryRow(
    sql`select timezone, genres from venues where id = ${venueId}`,
  );
  const startsAt = parseVenueTime(fields.startsAt, timezone);
  const endsAt = parseVenueTime(fields.endsAt, timezone);
  const values = buildInsertValues({
    venueId,
    genres,
    ...fields,
    ...calculateEventTimes({ startsAt, endsAt }, timezone),
    lastCallAt: fields.lastCallAt && parseVenueTime(fields.lastCallAt, timezone),
  });
  const row = await tx.queryRow(sql`insert into events ${values} returning *`);
  await tx.execute(sql`insert into door_counts (event_id) values (${row.id})`);
  return toEventReply(row, { timezone, now: tx.now });
}

export function publishEvent({ db }, eventId) {
  return db.runEventTransaction(eventId, async (tx) => {
    const row = await tx.queryRow(sql`
      update events set status = case status when 'draft' then 'published' else status end
      where id = ${eventId} returning *`);
    const event = await loadEvent(tx, eventId);
    assertEventOpen(event, tx.now);
    return toEventReply(row, { timezone: event.timezone, now: tx.now });
  });
}

/** The events that door and bar staff can choose to work, earliest first. */
export async function listWorkableEvents({ db, clock }, venueId) {
  const now = clock.now();
  const rows = await db.queryRows(sql`
    select e.*, v.timezone from events e join venues v on v.id = e.venue_id
    where e.venue_id = ${venueId} and e.status in ('published', 'ended')
      and e.ends_at > ${addMilliseconds(now, -STAFF_GRACE_PERIOD_MS)}
    order by e.starts_at, e.title limit ${MAX_WORKABLE_EVENTS}`);
  return {
    items: rows.map((row) => toEventReply(row, { timezone: row.timezone, now })),
    next: null,
  };
}
