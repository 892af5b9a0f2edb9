import { sumLines } from '../checkout/quotes.js';
import { ConflictError, ForbiddenError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventOpen, loadEvent } from '../events/eventState.js';
import { announceBookingChange } from '../tables/bookings.js';
import { resolveOrderItems, toReceiptLines } from './basket.js';
import { findCheckIn } from './checkIns.js';
import { describeOrder, insertOrder, isOpenOrder } from './orderRecords.js';
import { refundOrders } from './refundOrders.js';
import { orderQuoteBody, orderReply } from './schemas.js';

// Returns the guest's check-in with the credit that this order may spend.
async function requireCheckIn(db, { destination, ...guest }) {
  const { passId, booking } = await findCheckIn(db, guest);
  if (!passId && !booking) throw new ForbiddenError('not_checked_in', 'Check in to order');
  if (destination === 'booth' && !booking)
    throw new ConflictError('not_seated', 'Booth delivery needs a seated table.');
  return {
    passId,
    booking,
    availableCredit: destination === 'booth' && booking.canSpendCredit ? booking.credit : 0,
  };
}

async function checkOrder(db, { event, user, items, destination, bookingId, now }) {
  assertEventOpen(event, now);
  const { booking, availableCredit } = await requireCheckIn(db, {
    eventId: event.id,
    userId: user.id,
    bookingId,
    destination,
  });
  if (event.ordersPaused)
    throw new ConflictError('orders_paused', 'The bar has paused phone orders. Try again soon.');
  return {
    booking,
    availableCredit,
    items: await resolveOrderItems(db, items, { event, guest: user, destination, now }),
  };
}

function createCreditError() {
  return new ConflictError('credit_changed', "The table's credit has just changed.");
}

async function spendCredit(tx, bookingId, amount) {
  const updatedRow = await tx.queryRow(sql`
    update bookings set credit = credit - ${amount} where id = ${bookingId} and credit >= ${amount}
    returning id`);
  if (!updatedRow) throw createCreditError();
  await announceBookingChange(tx, sql`b.id = ${bookingId}`);
}

export const orderProduct = {
  name: 'order',
  refType: 'order',
  channel: 'app',
  quoteField: 'items',
  quoteSchema: orderQuoteBody,
  replyFields: { order: orderReply },

  async price(db, { input, user, now }) {
    const { eventId, destination, note, tip } = input;
    const event = await loadEvent(db, eventId);
    const { items, booking, availableCredit } = await checkOrder(db, {
      ...input,
      event,
      user,
      now,
    });
    const lines = toReceiptLines(items);
    return {
      event,
      basket: { items, destination, bookingId: booking?.id, ...(note && { note }) },
      lines,
      tip,
      credit: Math.min(availableCredit, sumLines(lines)),
    };
  },

  async recheck(db, { quote, event, user, now }) {
    const { availableCredit } = await checkOrder(db, { ...quote.basket, event, user, now });
    if (quote.credit > availableCredit) throw createCreditError();
  },

  async fulfil(tx, sale) {
    const { eventId, userId, credit, basket } = sale.quote;
    const { destination, bookingId, note } = basket;
    const { passId, booking, availableCredit } = await requireCheckIn(tx, {
      eventId,
      userId,
      bookingId,
      destination,
    });
    if (credit > availableCredit) throw createCreditError();
    if (booking) await spendCredit(tx, booking.id, credit);
    await insertOrder(tx, sale, {
      status: 'placed',
      userId,
      passId,
      tableBookingId: booking?.id,
      destination,
      note,
    });
  },

  describe: describeOrder,

  async reverse(tx, { event, reason, actorId }) {
    const orders = await refundOrders(tx, sql`o.event_id = ${event.id} and ${isOpenOrder}`, {
      reason,
      actorId,
    });
    return orders.map((order) => order.userId);
  },
};
