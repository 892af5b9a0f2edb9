import { addMilliseconds, HOUR_MS } from '../../rules/time.js';
import { buildPage, PAGE_SIZE } from '../core/pagination.js';
import { buildInsertValues, empty, sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { loadVenue } from '../venues/venues.js';
import { assertEventOpen, getEventStatus, isEventLive, loadEvent } from './eventState.js';
import { parseEventTimes } from './eventTimes.js';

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
  const { timezone, genres } = await loadVenue(tx, venueId);
  const values = buildInsertValues({
    venueId,
    genres,
    ...fields,
    ...parseEventTimes(fields, { timezone }),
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

/** `clauses` is the SQL after WHERE, over `events e`. */
export async function queryManagedEvents({ db, clock }, clauses) {
  const rows = await db.queryRows(sql`
    select e.*, v.timezone, totals.* from events e join venues v on v.id = e.venue_id,
    lateral (
      select count(*) as pass_type_count, coalesce(sum(sold), 0) as sold, coalesce(sum(stock), 0) as stock
      from pass_types where event_id = e.id) totals
    where ${clauses}`);
  return rows.map((row) => toEventReply(row, { timezone: row.timezone, now: clock.now() }));
}

export async function listVenueEvents(context, venueId, { when, cursor }) {
  const now = context.clock.now();
  const [comparison, direction] = when === 'past' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const afterCursor = cursor
    ? sql`and (e.ends_at, e.id) ${comparison} (${cursor[0]}, ${cursor[1]})`
    : empty;
  const events = await queryManagedEvents(
    context,
    sql`e.venue_id = ${venueId} and e.ends_at ${comparison} ${now} ${afterCursor}
      order by e.ends_at ${direction}, e.id ${direction} limit ${PAGE_SIZE + 1}`,
  );
  return buildPage(events, (event) => [new Date(event.endsAt), event.id]);
}

/** The events that door and bar staff can choose to work, earliest first. */
export function listWorkableEvents(context, venueId) {
  const endsAfter = addMilliseconds(context.clock.now(), -STAFF_GRACE_PERIOD_MS);
  return queryManagedEvents(
    context,
    sql`e.venue_id = ${venueId} and e.status in ('published', 'ended') and e.ends_at > ${endsAfter}
      order by e.starts_at, e.title limit ${MAX_WORKABLE_EVENTS}`,
  );
}
