import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { queryAssignments } from '../promoters/ledger.js';

function toMoneyCells(amounts, { currency }) {
  return [currency, ...amounts.map((amount) => ({ amount, currency }))];
}

async function buildSalesRows(db, { venue, eventIds }) {
  const entries = await db.queryRows(sql`
    select l.*, e.night, e.title, (select name from users where id = l.staff_id) as staff_name, (
      select string_agg((line->>'quantity') || ' × ' || (line->>'name'), ', ')
      from payments p, jsonb_array_elements(p.receipt->'lines') as line where p.id = l.payment_id) as items
    from ledger_entries l join events e on e.id = l.event_id
    where l.event_id = any(${eventIds}) order by l.created_at, l.receipt_number, l.is_refund`);
  return [
    [
      'Night',
      'Time',
      'Receipt',
      'Event',
      'Type',
      'Category',
      'Tender',
      'Staff',
      'Details',
      'Currency',
      'Amount',
      'Fees',
      'Tax',
      'Tip',
      'Revenue',
    ],
    ...entries.map((entry) => [
      entry.night,
      toLocalIso(entry.createdAt, venue.timezone).slice(0, 19).replace('T', ' '),
      entry.receiptNumber,
      entry.title,
      entry.isRefund ? 'refund' : 'sale',
      entry.category,
      entry.tender,
      entry.staffName,
      entry.reason ?? entry.items,
      ...toMoneyCells([entry.amount, entry.fees, entry.tax, entry.tip, entry.revenue], venue),
    ]),
  ];
}

async function buildCommissionRows(db, { venue, eventIds }) {
  const assignments = await queryAssignments(
    db,
    sql`a.event_id = any(${eventIds}) order by e.starts_at, u.search_name`,
  );
  return [
    [
      'Night',
      'Event',
      'Promoter',
      'Code',
      'Passes sold',
      'Currency',
      'Sales',
      'Commission',
      'Paid',
      'Owed',
    ],
    ...assignments.map(({ night, event, name, code, sold, sales, earned, paid, owed }) => [
      night,
      event.title,
      name,
      code,
      sold,
      ...toMoneyCells([sales, earned, paid, owed], venue),
    ]),
  ];
}

async function buildGuestlistRows(db, { eventIds }) {
  const entries = await db.queryRows(sql`
    select g.guest_name, g.party_size, g.arrived_count, e.night, e.title,
      case when m.id is null then 'House' else coalesce(u.name, 'Deleted account') end as promoter_name
    from guestlist_entries g join events e on e.id = g.event_id
    left join memberships m on m.id = g.promoter_id left join users u on u.id = m.user_id
    where g.event_id = any(${eventIds}) order by e.starts_at, g.search_name`);
  return [
    ['Name', 'Party size', 'Arrived', 'Promoter', 'Night', 'Event'],
    ...entries.map((entry) => [
      entry.guestName,
      entry.partySize,
      entry.arrivedCount,
      entry.promoterName,
      entry.night,
      entry.title,
    ]),
  ];
}

export const CSV_ROW_BUILDERS = {
  sales: buildSalesRows,
  commissions: buildCommissionRows,
  guestlist: buildGuestlistRows,
};
