import { divideHalfUp } from '../../rules/money.js';
import { sql } from '../core/sql.js';
import { queryAssignments } from '../promoters/ledger.js';
import { buildHourStart, sumByHour } from './hourlyBuckets.js';
import { sumFields, sumFieldsByKey } from './sumFields.js';

function addAverageOrderValue(totals) {
  return {
    ...totals,
    averageOrderValue:
      totals.orderCount > 0 ? divideHalfUp(totals.orderValue, totals.orderCount) : null,
  };
}

async function listNights(db, { eventIds }) {
  const nights = await db.queryRows(sql`
    select e.night, coalesce(sum(money.revenue), 0) as revenue, sum(bar.order_count) as order_count,
      coalesce(sum(bar.order_value), 0) as order_value
    from events e,
    lateral (select sum(revenue) as revenue from ledger_entries where event_id = e.id) money,
    lateral (
      select count(*) as order_count, sum(subtotal) as order_value from orders
      where event_id = e.id and status not in ('refunded', 'cancelled')) bar
    where e.id = any(${eventIds}) group by e.night order by e.night`);
  return nights.map(addAverageOrderValue);
}

async function listEntriesPerHour(db, scope) {
  const rows = await db.queryRows(sql`
    select hourly.* from events e, lateral (
      select ${buildHourStart('a.created_at')} as hour_start, sum(a.head_count) as entry_count
      from admissions a where a.event_id = e.id group by 1) hourly
    where e.id = any(${scope.eventIds}) order by hour_start`);
  return sumByHour(rows, scope, ['entryCount']);
}

function listPassMix(db, { eventIds }) {
  return db.queryRows(sql`
    select kind, sum(pass_count) as pass_count, sum(sales) as sales
    from unnest(${eventIds}) as event (id), lateral (
      select kind, count(*) as pass_count, sum(price_paid + fee) as sales from passes
      where event_id = event.id and pass_type_id is not null and status <> 'refunded' group by kind) mix
    group by kind order by pass_count desc, kind`);
}

async function listPromoterSales(db, { eventIds }) {
  const assignments = await queryAssignments(db, sql`a.event_id = any(${eventIds})`);
  return sumFieldsByKey(assignments, 'membershipId', ['sold', 'sales', 'earned']).sort(
    (first, second) => second.sales - first.sales,
  );
}

// Parties still in line when the event ended did not choose to leave, so they are not counted.
async function listLineLosses(db, scope) {
  const rows = await db.queryRows(sql`
    select ${buildHourStart('w.closed_at')} as hour_start, count(*) as party_count,
      count(*) filter (where w.status = 'left') as left_count,
      count(*) filter (where w.status = 'no_show') as no_show_count,
      sum(date_part('epoch', coalesce(w.called_at, w.closed_at) - w.joined_at)) as wait_seconds
    from events e join waitlist_entries w on w.event_id = e.id
    where e.id = any(${scope.eventIds}) and e.status <> 'cancelled' and w.closed_at < e.ends_at
    group by 1 order by 1`);
  return sumByHour(rows, scope, ['partyCount', 'leftCount', 'noShowCount', 'waitSeconds']).map(
    (bucket) => ({
      ...bucket,
      waitMinutes:
        bucket.partyCount > 0 ? Math.round(bucket.waitSeconds / bucket.partyCount / 60) : null,
    }),
  );
}

export async function getAnalytics(db, scope) {
  const [nights, entriesPerHour, passMix, promoterSales, lineLosses] = await Promise.all(
    [listNights, listEntriesPerHour, listPassMix, listPromoterSales, listLineLosses].map(
      (listSeries) => listSeries(db, scope),
    ),
  );
  const totals = {
    ...addAverageOrderValue(sumFields(nights, ['revenue', 'orderCount', 'orderValue'])),
    ...sumFields(entriesPerHour, ['entryCount']),
    ...sumFields(passMix, ['passCount']),
  };
  return {
    from: scope.from,
    to: scope.to,
    currency: scope.venue.currency,
    totals,
    nights,
    entriesPerHour,
    passMix,
    promoterSales,
    lineLosses,
  };
}
