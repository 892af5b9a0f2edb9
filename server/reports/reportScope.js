import { DateTime } from 'luxon';
import { ValidationError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { getNightStart } from '../events/eventTimes.js';
import { loadVenue } from '../venues/venues.js';

const DEFAULT_NIGHT_COUNT = 30;

/**
 * The events that a report covers: one event, or the nights `from` to `to` inclusive, which default to
 * the last 30. Returns `{ venue, from, to, events, eventIds }`.
 */
export async function loadReportScope({ db, clock }, venueId, query) {
  const venue = await loadVenue(db, venueId);
  const to = query.to ?? getNightStart(clock.now(), venue.timezone).toISODate();
  const from =
    query.from ??
    DateTime.fromISO(to)
      .minus({ days: DEFAULT_NIGHT_COUNT - 1 })
      .toISODate();
  if (from > to) throw new ValidationError({ to: "The last night can't be before the first." });
  const events = await db.queryRows(sql`
    select id, title, night from events
    where venue_id = ${venueId}
      and ${query.eventId ? sql`id = ${query.eventId}` : sql`night between ${from} and ${to} and status <> 'draft'`}
    order by starts_at`);
  return { venue, from, to, events, eventIds: sql`${events.map((event) => event.id)}::uuid[]` };
}
