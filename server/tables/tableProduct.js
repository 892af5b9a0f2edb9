import { z } from 'zod';
import { idSchema } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { assertEntryAge, loadEvent } from '../events/eventState.js';
import {
  announceBookingChange,
  createTableTakenError,
  insertBooking,
  listHeldBookings,
} from './bookings.js';
import { refundBookings } from './refundBookings.js';
import { heldBookingReply, MAX_TABLE_CAPACITY } from './schemas.js';
import {
  assertPartyFits,
  assertTableForSale,
  listTablesForSale,
  loadTable,
} from './venueTables.js';

async function loadBookableTable(db, { venueId, tableId, partySize }, lockClause) {
  const table = await loadTable(db, { tableId, venueId }, lockClause);
  assertTableForSale(table);
  assertPartyFits(table, partySize);
  return table;
}

// Replaces the guest's holds that match `holdCondition` with this quote's booking.
async function placeBooking(tx, quote, holdCondition, fields) {
  const { tableId, partySize } = quote.basket;
  // Serializes one guest's quotes, so that parallel requests cannot hold several tables.
  await tx.execute(sql`select from users where id = ${quote.userId} for no key update`);
  const table = await loadBookableTable(
    tx,
    { venueId: quote.venueId, tableId, partySize },
    sql`for share`,
  );
  await tx.execute(
    sql`delete from bookings where user_id = ${quote.userId} and status = 'held' and ${holdCondition}`,
  );
  await insertBooking(tx, table, {
    id: quote.refId,
    eventId: quote.eventId,
    userId: quote.userId,
    partySize,
    minSpend: quote.total,
    ...fields,
  });
}

export const tableProduct = {
  name: 'table',
  refType: 'table',
  channel: 'app',
  quoteField: 'tableId',
  quoteSchema: z.object({
    eventId: idSchema,
    tableId: idSchema,
    partySize: z.int().min(1).max(MAX_TABLE_CAPACITY),
  }),
  replyFields: { booking: heldBookingReply },

  async price(db, { input: { eventId, ...basket }, user }) {
    const event = await loadEvent(db, eventId);
    assertEntryAge(event, user);
    const table = await loadBookableTable(db, { venueId: event.venueId, ...basket });
    return {
      event,
      basket,
      lines: [{ name: `${table.label}, minimum spend`, quantity: 1, unitPrice: table.minSpend }],
    };
  },

  // A guest holds one table at a time, so nobody can block the floor with unpaid quotes.
  hold(tx, { quote, until }) {
    return placeBooking(tx, quote, sql`true`, { status: 'held', credit: 0, heldUntil: until });
  },

  async recheck(db, { quote, event, user, now }) {
    assertEntryAge(event, user);
    const table = await loadBookableTable(db, { venueId: event.venueId, ...quote.basket });
    const tables = await listTablesForSale(db, { event, userId: user.id, now });
    if (!tables.some(({ id, isAvailable }) => id === table.id && isAvailable))
      throw createTableTakenError(table);
  },

  async fulfil(tx, { quote, payment }) {
    const isSameTable = sql`event_id = ${quote.eventId} and table_id = ${quote.basket.tableId}`;
    await placeBooking(tx, quote, isSameTable, {
      status: 'confirmed',
      credit: quote.total,
      paymentId: payment.id,
    });
    await announceBookingChange(tx, sql`b.id = ${quote.refId}`);
  },

  async describe(db, { quote, user, now }) {
    const [booking] = await listHeldBookings(
      db,
      { userId: user.id, now },
      sql`b.id = ${quote.refId}`,
    );
    return { booking };
  },

  reverse(tx, { event, reason, actorId }) {
    return refundBookings(tx, sql`b.event_id = ${event.id} and b.status <> 'closed'`, {
      reason,
      actorId,
    });
  },
};
