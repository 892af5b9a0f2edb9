// Each function returns the records that violate one invariant at the night's venue.
import { raw, sql } from '../../server/core/sql.js';

/** The provider's charges and refunds equal our card records, payment by payment. */
export function listProviderMismatches(db, { venue }) {
  return db.queryRows(sql`
    select q.id as quote_id, c.amount as provider_amount, c.refunded as provider_refunded,
      p.amount, p.refunded_amount
    from quotes q
    left join dev.charges c on c.quote_id = q.id::text and c.provider_ref is not null
    left join payments p on p.quote_id = q.id and p.tender = 'card' and p.amount > 0 and p.settled_at is not null
    where q.venue_id = ${venue.id}
      and (c.provider_ref, c.amount, c.refunded) is distinct from (p.provider_ref, p.amount, p.refunded_amount)`);
}

/**
 * A fulfilled payment has all of its goods and keeps exactly the value of those that are not refunded.
 * A rejected one has no goods and one full refund.
 */
export function listPaymentsWithoutGoodsOrRefund(db, { venue }) {
  return db.queryRows(sql`
    with goods (payment_id, kept_value) as (
      select payment_id, case status when 'refunded' then 0 else price_paid + fee - upgrade_amount end from passes
      union all
      select upgrade_payment_id, case status when 'refunded' then 0 else upgrade_amount end from passes
      union all
      select payment_id, case status when 'refunded' then 0 else total - credit end from orders
      union all
      select payment_id, credit + (
        select coalesce(sum(o.credit), 0) from orders o where o.table_booking_id = b.id and o.status <> 'refunded')
      from bookings b)
    select p.id, q.product, p.amount, p.refunded_amount, p.rejection_message, bought.*, refunded.*
    from payments p join quotes q on q.id = p.quote_id,
    lateral (
      select count(*) as item_count, coalesce(sum(kept_value), 0) as kept_value
      from goods where payment_id = p.id) bought,
    lateral (
      select count(*) as refund_count, coalesce(sum(amount), 0) as refund_total
      from refunds where payment_id = p.id) refunded
    where p.venue_id = ${venue.id} and not (
      refund_total = p.refunded_amount and case
        when p.settled_at is null then item_count = 0 and refund_count = 0
        when p.rejection_message is not null then item_count = 0 and refund_count = 1 and refund_total = p.amount
        else item_count = coalesce((q.basket->>'quantity')::integer, 1) and kept_value = p.amount - refund_total
      end)`);
}

/** `sold` counts every pass except those refunded before use, and never exceeds the stock. */
export function listStockMismatches(db, { venue }) {
  return db.queryRows(sql`
    select t.id, t.kind, t.stock, t.sold, count(p.id) as pass_count
    from pass_types t
    left join passes p on p.pass_type_id = t.id and (p.status <> 'refunded' or p.scanned_at is not null)
    where t.venue_id = ${venue.id}
    group by t.id having count(p.id) <> t.sold or count(p.id) > t.stock`);
}

/** No pass or booking got two green scans. */
export function listDoubleAdmissions(_db, { acknowledged }) {
  const itemIds = acknowledged.admissions.map(({ itemId }) => itemId);
  return acknowledged.admissions.filter(({ itemId }, index) => itemIds.indexOf(itemId) !== index);
}

/** Each counted entry spent one pass or one seat of a booking. This also covers lost replies. */
export function listEntryCountMismatches(db, { event }) {
  return db.queryRows(sql`
    select * from (
      select
        (select coalesce(sum(head_count), 0) from admissions where event_id = ${event.id} and head_count > 0)
          as entry_count,
        (select count(scanned_at) from passes where event_id = ${event.id}) as scanned_pass_count,
        (select coalesce(sum(party_size), 0) from bookings where event_id = ${event.id} and seated_at is not null)
          as seated_count
    ) counts where entry_count <> scanned_pass_count + seated_count`);
}

const QUERY_BUILDER_BY_ACKNOWLEDGEMENT = {
  sales: ({ quoteId, status }) => sql`
    select id from payments where quote_id = ${quoteId} and settled_at is not null
      and (rejection_message is null) = ${status === 'fulfilled'}`,
  admissions: ({ itemId }) => sql`
    select id from passes where id = ${itemId} and scanned_at is not null
    union all select id from bookings where id = ${itemId} and seated_at is not null`,
  transfers: ({ passId, previousCode }) =>
    sql`select id from passes where id = ${passId} and code <> ${previousCode}`,
  finalStatuses: ({ table, id, status }) =>
    sql`select id from ${raw(table)} where id = ${id} and status = ${status}`,
};

/** Everything that the server reported as done is still in the database. */
export async function listLostAcknowledgements(db, { acknowledged }) {
  const lostRecords = [];
  for (const [type, records] of Object.entries(acknowledged)) {
    for (const record of records) {
      const row = await db.queryRow(QUERY_BUILDER_BY_ACKNOWLEDGEMENT[type](record));
      if (!row) lostRecords.push({ type, ...record });
    }
  }
  return lostRecords;
}
