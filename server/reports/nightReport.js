import { sql } from '../core/sql.js';
import { queryAssignments } from '../promoters/ledger.js';
import { sumFields, sumFieldsByKey } from './sumFields.js';

export const MONEY_FIELDS = [
  'saleCount',
  'charged',
  'refunded',
  'net',
  'revenue',
  'fees',
  'tax',
  'tips',
];
const CATEGORIES = ['passes', 'tables', 'bar', 'door'];
const TENDERS = ['card', 'cash'];

// A refund counts against the category, tender and staff member of the sale that it reverses.
function queryMoneyGroups(db, eventIds) {
  return db.queryRows(sql`
    select category, tender, staff_id,
      coalesce((select name from users where id = staff_id), 'Deleted account') as name,
      count(*) filter (where not is_refund) as sale_count,
      coalesce(sum(amount) filter (where not is_refund), 0) as charged,
      coalesce(-sum(amount) filter (where is_refund), 0) as refunded,
      sum(amount) as net, sum(revenue) as revenue, sum(fees) as fees, sum(tax) as tax, sum(tip) as tips,
      case tender when 'cash' then sum(amount) else 0 end as cash
    from ledger_entries where event_id = any(${eventIds})
    group by category, tender, staff_id order by name`);
}

function sumEach(groups, keyName, keys) {
  return keys.map((key) => ({
    [keyName]: key,
    ...sumFields(
      groups.filter((group) => group[keyName] === key),
      MONEY_FIELDS,
    ),
  }));
}

export async function getNightReport(db, { venue, from, events, eventIds }) {
  const groups = await queryMoneyGroups(db, eventIds);
  const assignments = await queryAssignments(db, sql`a.event_id = any(${eventIds})`);
  const counts = await db.queryRow(sql`
    select
      (select coalesce(sum(head_count), 0) from admissions where event_id = any(${eventIds})) as entry_count,
      (select coalesce(sum(comp_drinks - comps_remaining), 0) from passes where event_id = any(${eventIds}))
        as comp_count,
      (select coalesce(sum(credit), 0) from orders where event_id = any(${eventIds}) and status <> 'refunded')
        as credit_spent`);
  return {
    night: from,
    venueName: venue.name,
    currency: venue.currency,
    events,
    totals: sumFields(groups, MONEY_FIELDS),
    categories: sumEach(groups, 'category', CATEGORIES),
    tenders: sumEach(groups, 'tender', TENDERS),
    staff: sumFieldsByKey(
      groups.filter((group) => group.staffId),
      'staffId',
      [...MONEY_FIELDS, 'cash'],
    ),
    commission: sumFields(assignments, ['earned']).earned,
    ...counts,
  };
}
