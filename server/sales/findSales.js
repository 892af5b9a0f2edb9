import { normalizeCode } from '../../rules/codes.js';
import { NotFoundError } from '../core/errors.js';
import { buildUserMatch } from '../core/nameSearch.js';
import { sql } from '../core/sql.js';
import { queryOrders } from '../orders/orderRecords.js';
import { findReceipt, listReceipts } from '../receipts/receipts.js';
import { findBooking } from '../tables/bookings.js';

// Each branch of the union uses an index, so the search does not read the venue's whole history.
function buildSearchCondition(venueId, searchText) {
  const code = normalizeCode(searchText);
  const receiptNumber = code.match(/^#?(\d{1,15})$/)?.[1] ?? null;
  return sql`p.id = any(array(
    with person as (select id from users u where ${buildUserMatch(searchText)})
    select id from payments where receipt_number = ${receiptNumber}
    union all select id from payments where user_id in (select id from person) and settled_at is not null
    union all select payment_id from passes where user_id in (select id from person)
    union all select unnest(array[payment_id, upgrade_payment_id]) from passes where code = ${code} or comp_code = ${code}
    union all select payment_id from bookings where code = ${code}
    union all select payment_id from orders where venue_id = ${venueId} and pickup_code = ${code}))`;
}

/** Searches by the payer's or holder's name or e-mail, a pass, table or pickup code, or a receipt number. */
export function findSales(db, venueId, { q, cursor }) {
  const matchesSearch = q ? buildSearchCondition(venueId, q) : sql`true`;
  return listReceipts(db, sql`p.venue_id = ${venueId} and ${matchesSearch}`, cursor);
}

export async function getSale(db, paymentId) {
  const receipt = await findReceipt(db, paymentId);
  if (!receipt) throw new NotFoundError();
  const passes = await db.queryRows(sql`
    select p.*, (select name from users where id = p.user_id) as holder_name from passes p
    where p.payment_id = ${paymentId} or (p.id = ${receipt.refId} and p.upgrade_payment_id = ${paymentId})
    order by p.id`);
  const [order = null] = await queryOrders(db, sql`o.payment_id = ${paymentId}`);
  const booking = await findBooking(db, sql`b.id = ${receipt.refId}`);
  return { ...receipt, passes, order, booking: booking ?? null };
}
