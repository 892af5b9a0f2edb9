import { NotFoundError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { toEventReply } from '../events/events.js';
import { isVenueFull, loadEvent } from '../events/eventState.js';
import { toPassTypeReply } from '../passTypes/passTypes.js';
import { listTablesForSale } from '../tables/venueTables.js';
import { buildLineStatsQuery, calculateMeasuredWait } from '../waitlist/lineStats.js';
import { calculateOccupancyPct } from './feed.js';

/** An event that was never published is visible only to its venue's managers. */
export async function getEventDetail({ db, clock }, { eventId, userId = null }) {
  const now = clock.now();
  const event = await loadEvent(db, eventId);
  const details = await db.queryRow(sql`
    select e.description, e.genres, e.was_published, v.city, v.photo_urls, line.*,
      exists (
        select from memberships
        where user_id = ${userId} and venue_id = v.id and role = 'manager' and active) as is_manager
    from events e join venues v on v.id = e.venue_id, lateral (${buildLineStatsQuery(sql`e.id`, now)}) line
    where e.id = ${eventId}`);
  if (!details.wasPublished && !details.isManager)
    throw new NotFoundError("We couldn't find that event.");

  const passTypes = await db.queryRows(sql`
    select t.*, exists (select from stock_alerts where pass_type_id = t.id and user_id = ${userId}) as has_alert
    from pass_types t where t.event_id = ${eventId} order by t.base_price, t.kind, t.id`);
  return {
    ...toEventReply({ ...event, ...details }, { timezone: event.timezone, now }),
    isTonight: now >= event.tonightFrom,
    isFull: isVenueFull(event),
    waitMinutes: calculateMeasuredWait(details),
    occupancyPct: calculateOccupancyPct(event),
    passTypes: passTypes.map((passType) => toPassTypeReply(passType, event)),
    tables: await listTablesForSale(db, { event, userId, now }),
  };
}
