import { sql } from '../core/sql.js';
import { eventSummaryJson } from '../events/eventSummary.js';
import { getNightStart } from '../events/eventTimes.js';
import { isOpenOrder } from '../orders/orderRecords.js';
import { buildLineStatsQuery } from '../waitlist/lineStats.js';

/** The manager's home: tonight's live figures, and what is left to set up. */
export async function getOverview({ db, clock }, venueId) {
  const now = clock.now();
  const tonight = await db.queryRows(sql`
    select ${eventSummaryJson} as event, line.waitlist_length,
      (select inside from door_counts where event_id = e.id),
      (select count(*) from orders o where o.event_id = e.id and ${isOpenOrder}) as open_order_count,
      (select coalesce(sum(revenue), 0) from ledger_entries where event_id = e.id) as revenue
    from events e join venues v on v.id = e.venue_id, lateral (${buildLineStatsQuery(sql`e.id`, now)}) line
    where e.venue_id = ${venueId} and e.status = 'published' and e.ends_at > ${now} and e.tonight_from <= ${now}
    order by e.starts_at, e.title`);
  const { timezone, capacity, stuckRefundCount, latestEventNight, ...setup } =
    await db.queryRow(sql`
    select v.timezone, v.capacity,
      (select count(*) from refunds where venue_id = v.id and status = 'pending' and failure_count > 0)
        as stuck_refund_count,
      (select max(night) from events
        where venue_id = v.id and status <> 'draft' and starts_at <= ${now}) as latest_event_night,
      first_event.id as event_id, coalesce(first_event.status <> 'draft', false) as has_published,
      exists (select from pass_types where event_id = first_event.id) as has_pass_type,
      exists (select from menu_items where venue_id = v.id and deleted_at is null) as has_menu,
      (select count(*) > 1 from memberships where venue_id = v.id and active) as has_staff
    from venues v left join lateral (
      select id, status from events where id = coalesce(
        (select id from events where venue_id = v.id and status in ('published', 'ended') order by night limit 1),
        (select id from events where venue_id = v.id and status = 'draft' order by night limit 1))
    ) first_event on true
    where v.id = ${venueId}`);
  return {
    night: getNightStart(now, timezone).toISODate(),
    latestEventNight,
    capacity,
    stuckRefundCount,
    setup,
    tonight,
  };
}
