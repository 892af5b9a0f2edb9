import { DateTime } from 'luxon';
import { NotFoundError, ValidationError } from '../core/errors.js';
import { buildOpaqueParameter, sql } from '../core/sql.js';
import { getNightStart } from '../events/eventTimes.js';
import { loadVenue } from '../venues/venues.js';

const DEFAULT_NIGHT_COUNT = 30;

async function loadEventScope({ db }, venue, { eventId }) {
  const event = await db.queryRow(
    sql`select id, title, night from events where venue_id = ${venue.id} and id = ${eventId}`,
  );
  if (!event) throw new NotFoundError("We couldn't find that event.");
  return { from: event.night, to: event.night, events: [event] };
}

async function loadRangeScope({ db, clock }, venue, query) {
  const to = query.to ?? getNightStart(clock.now(), venue.timezone).toISODate();
  const from =
    query.from ??
    DateTime.fromISO(to)
      .minus({ days: DEFAULT_NIGHT_COUNT - 1 })
      .toISODate();
  if (from > to) throw new ValidationError({ to: "The last night can't be before the first." });
  const events = await db.queryRows(sql`
    select id, title, night from events
    where venue_id = ${venue.id} and night between ${from} and ${to} and was_published
    order by starts_at`);
  return { from, to, events };
}

/**
 * The events that a report covers: one event, or the nights `from` to `to` inclusive, which default to
 * the last 30. Returns `{ venue, from, to, events, eventIds }`.
 */
export async function loadReportScope(context, venueId, query) {
  const venue = await loadVenue(context.db, venueId);
  const loadScope = query.eventId ? loadEventScope : loadRangeScope;
  const scope = await loadScope(context, venue, query);
  const eventIds = scope.events.map((event) => event.id);
  return { ...scope, venue, eventIds: buildOpaqueParameter(eventIds, 'uuid[]') };
}
