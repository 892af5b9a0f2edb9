import { normalizeCode } from '../../rules/codes.js';
import { NotFoundError } from '../core/errors.js';
import { buildUserMatch } from '../core/nameSearch.js';
import { buildOpaqueParameter, sql } from '../core/sql.js';
import { queryOrders } from '../orders/orderRecords.js';
import { buildPageClauses, findReceipt, listReceipts } from '../receipts/receipts.js';
import { findBooking } from '../tables/bookings.js';

// Above this, reading the venue's newest sales fills a page sooner than collecting every match.
const MAX_INDEXED_PERSON_COUNT = 200;

function buildCodeMatches(venueId, searchText) {
  const code = normalizeCode(searchText);
  const receiptNumber = buildOpaqueParameter(code.match(/^#?(\d{1,15})$/)?.[1] ?? null, 'bigint');
  return sql`
    select id from payments
    where venue_id = ${venueId} and receipt_number = ${receiptNumber} and settled_at is not null
    union all select unnest(array[payment_id, upgrade_payment_id]) from passes where code = ${code} or comp_code = ${code}
    union all select payment_id from bookings where code = ${code}
    union all select payment_id from orders where venue_id = ${venueId} and pickup_code = ${code}`;
}

// One page of each person's payments, and the passes that they hold but may not have paid for.
function buildPersonMatches(venueId, people, cursor) {
  const personIds = buildOpaqueParameter(
    people.map((person) => person.id),
    'uuid[]',
  );
  return sql`
    select page.id from unnest(${personIds}) as person (id), lateral (
      select id from payments p
      where user_id = person.id and venue_id = ${venueId} and settled_at is not null
        and ${buildPageClauses(cursor)}) page
    union all
    select payment_id from passes
    where user_id = any(${personIds}) and (was_claimed or origin_id is not null)`;
}

function buildPersonCondition(searchText) {
  const isMatch = buildUserMatch(searchText);
  return sql`(select ${isMatch} from users u where id = p.user_id) or (
    select bool_or((select ${isMatch} from users u where id = passes.user_id))
    from passes where payment_id = p.id and user_id is distinct from p.user_id)`;
}

// Both conditions match the same sales, and neither reads the venue's whole history.
async function buildSearchCondition(db, venueId, { q: searchText, cursor }) {
  const codeMatches = buildCodeMatches(venueId, searchText);
  const people = await db.queryRows(sql`
    select id from users u where ${buildUserMatch(searchText)} limit ${MAX_INDEXED_PERSON_COUNT + 1}`);
  if (people.length > MAX_INDEXED_PERSON_COUNT) {
    return sql`(p.id = any(array(${codeMatches})) or ${buildPersonCondition(searchText)})`;
  }
  return sql`p.id = any(array(${codeMatches} union all ${buildPersonMatches(venueId, people, cursor)}))`;
}

/** Searches by the payer's or holder's name or e-mail, a pass, table or pickup code, or a receipt number. */
export async function findSales(db, venueId, { q, cursor }) {
  const matchesSearch = q ? await buildSearchCondition(db, venueId, { q, cursor }) : sql`true`;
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
