import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { NotFoundError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { isOfDrinkingAge, loadEvent } from '../events/eventState.js';
import { eventSummaryJson } from '../events/eventSummary.js';
import { listMenuItems } from '../menu/menuItems.js';
import { buildMemberCondition, findBooking } from '../tables/bookings.js';

const WAIT_WINDOW_MS = 30 * MINUTE_MS;

export function isAfterLastCall(event, now) {
  return event.lastCallAt !== null && now >= event.lastCallAt;
}

/** `waitMinutes` is the average from payment to Ready lately, or null with nothing measured. */
export async function getBarStatus(db, event, now) {
  const { waitMinutes } = await db.queryRow(sql`
    select ceil(date_part('epoch', avg(ready_at - created_at)) / 60) as wait_minutes
    from orders where event_id = ${event.id} and ready_at > ${addMilliseconds(now, -WAIT_WINDOW_MS)}`);
  return {
    waitMinutes,
    ordersPaused: event.ordersPaused,
    lastCallAt: toLocalIso(event.lastCallAt, event.timezone),
    isAfterLastCall: isAfterLastCall(event, now),
  };
}

/**
 * What entitles the guest to order: a used pass, a seated booking, or both. Of several bookings it takes
 * `bookingId` if given, else the one with the most credit that the guest may spend, else their own.
 */
export async function findCheckIn(db, { eventId, userId, bookingId = null }) {
  const pass = await db.queryRow(sql`
    select id from passes where user_id = ${userId} and event_id = ${eventId} and status = 'used'
    order by scanned_at, id limit 1`);
  const booking = await findBooking(
    db,
    sql`b.event_id = ${eventId} and b.status = 'seated' and ${buildMemberCondition(userId)}
      and b.id = coalesce(${bookingId}, b.id)`,
    sql`case when b.user_id = ${userId} or b.guests_can_spend then b.credit else 0 end desc,
      b.user_id = ${userId} desc, b.id`,
  );
  return {
    passId: pass?.id ?? null,
    booking: booking
      ? { ...booking, canSpendCredit: booking.userId === userId || booking.guestsCanSpend }
      : null,
  };
}

/** The running events at which the guest is inside, latest entry first. */
export async function listCheckIns({ db, clock }, userId) {
  const now = clock.now();
  const events = await db.queryRows(sql`
    select e.id, e.orders_paused, e.last_call_at, v.timezone, ${eventSummaryJson} as summary
    from (
      select event_id, scanned_at as entered_at from passes
      where user_id = ${userId} and event_ends_at > ${now} and status = 'used'
      union all
      select event_id, seated_at from bookings b where status = 'seated' and ${buildMemberCondition(userId)}
    ) entry join events e on e.id = entry.event_id join venues v on v.id = e.venue_id
    where e.status = 'published' and e.ends_at > ${now}
    group by e.id, v.id order by max(entry.entered_at) desc`);
  return Promise.all(
    events.map(async (event) => ({
      event: event.summary,
      ...(await findCheckIn(db, { eventId: event.id, userId })),
      ...(await getBarStatus(db, event, now)),
    })),
  );
}

export async function listGuestMenu(db, { eventId, user }) {
  const event = await loadEvent(db, eventId);
  if (event.status === 'draft') throw new NotFoundError("We couldn't find that event.");
  const { booking } = await findCheckIn(db, { eventId, userId: user.id });
  const items = await listMenuItems(db, event.venueId);
  return items.filter(
    (item) => (!item.alcohol || isOfDrinkingAge(event, user)) && (!item.boothOnly || booking),
  );
}
