import { formatMoney } from '../../rules/money.js';
import { logPriceChange } from '../activity/logPriceChange.js';
import { isUniqueViolation } from '../core/database.js';
import { ConflictError, NotFoundError, ValidationError } from '../core/errors.js';
import { buildAssignments, buildInsertValues, empty, sql } from '../core/sql.js';

// Sorts "Booth 2" before "Booth 10".
const tableOrder = sql`t.vip_only, regexp_replace(t.label, '\\d+', ''), length(t.label), t.label`;

/** `lockClause` keeps the table from changing while a booking is placed on it, or the reverse. */
export async function loadTable(db, { tableId, venueId }, lockClause = empty) {
  const table = await db.queryRow(sql`
    select t.*, (select currency from venues where id = t.venue_id) from venue_tables t
    where id = ${tableId} and venue_id = ${venueId} and deleted_at is null ${lockClause}`);
  if (!table) throw new NotFoundError('That table is no longer available.');
  return table;
}

export function assertPartyFits(table, partySize) {
  if (partySize > table.capacity) {
    throw new ConflictError('party_too_large', `${table.label} seats up to ${table.capacity}.`);
  }
}

export function assertTableForSale(table) {
  if (table.vipOnly) throw new ConflictError('vip_only', `${table.label} is kept for VIP passes.`);
}

export function assertTableKeptForVips(table) {
  if (!table.vipOnly)
    throw new ConflictError('not_vip_table', `${table.label} isn't kept for VIP passes.`);
}

export function listTables(db, venueId) {
  return db.queryRows(
    sql`select * from venue_tables t where venue_id = ${venueId} and deleted_at is null order by ${tableOrder}`,
  );
}

/** A table that only this user is holding counts as available to them. */
export function listTablesForSale(db, { event, userId, now }) {
  return db.queryRows(sql`
    select t.*, not exists (
      select from bookings b
      where b.event_id = ${event.id} and b.table_id = t.id and b.status in ('held', 'confirmed', 'seated')
        and (b.status <> 'held' or (b.held_until > ${now} and b.user_id is distinct from ${userId}))
    ) as is_available
    from venue_tables t where t.venue_id = ${event.venueId} and t.deleted_at is null and not t.vip_only
    order by ${tableOrder}`);
}

export function listFloor(db, { eventId, venueId }) {
  return db.queryRows(sql`
    select t.*, (
      select json_build_object(
        'id', b.id, 'status', b.status, 'name', u.name, 'partySize', b.party_size,
        'minSpend', b.min_spend, 'credit', b.credit, 'spend', (
          select coalesce(sum(subtotal), 0) from orders where table_booking_id = b.id and status <> 'refunded'))
      from bookings b join users u on u.id = b.user_id
      where b.event_id = ${eventId} and b.table_id = t.id and b.status in ('confirmed', 'seated')
    ) as booking
    from venue_tables t where t.venue_id = ${venueId} and t.deleted_at is null order by ${tableOrder}`);
}

function rethrowLabelConflict(error) {
  if (!isUniqueViolation(error, 'venue_tables_label_key')) throw error;
  throw new ValidationError({ label: 'Another table has this name.' });
}

export function createTable(db, { venueId, fields }) {
  return db
    .queryRow(
      sql`insert into venue_tables ${buildInsertValues({ venueId, ...fields })} returning *`,
    )
    .catch(rethrowLabelConflict);
}

async function findLargestBookedParty(tx, tableId) {
  const { partySize } = await tx.queryRow(sql`
    select max(party_size) as party_size from bookings
    where table_id = ${tableId} and status in ('confirmed', 'seated')`);
  return partySize;
}

export function updateTable(db, { user, tableId, fields }) {
  return db
    .runTransaction(async (tx) => {
      const before = await loadTable(
        tx,
        { tableId, venueId: user.venueId },
        sql`for no key update`,
      );
      const after = await tx.queryRow(
        sql`update venue_tables set ${buildAssignments(fields)} where id = ${tableId} returning *`,
      );
      const partySize = await findLargestBookedParty(tx, tableId);
      if (partySize > after.capacity)
        throw new ValidationError({ capacity: `A party of ${partySize} has booked this table.` });
      if (partySize && after.vipOnly !== before.vipOnly) {
        throw new ValidationError({
          vipOnly: "This can't change while the table has an open booking.",
        });
      }
      await logPriceChange(tx, {
        user,
        itemName: `the minimum spend of ${after.label}`,
        before,
        after,
        describePrice: (table) => formatMoney(table.minSpend, before.currency),
      });
      return after;
    })
    .catch(rethrowLabelConflict);
}

export function deleteTable(db, tableId) {
  return db.runTransaction(async (tx) => {
    await tx.execute(sql`update venue_tables set deleted_at = ${tx.now} where id = ${tableId}`);
    if (await findLargestBookedParty(tx, tableId)) {
      throw new ConflictError(
        'table_booked',
        'This table has an open booking. Move or refund it first.',
      );
    }
  });
}
