import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { sumLines } from '../checkout/quotes.js';
import { getStaffRoom, getUserRoom } from '../core/rooms.js';
import { generateCode } from '../core/secrets.js';
import { buildInsertValues, sql } from '../core/sql.js';

const PICKUP_CODE_LENGTH = 4;
const ACCEPT_TIMEOUT_MS = 15 * MINUTE_MS;

export const isOpenOrder = sql`o.status in ('placed', 'accepted', 'ready')`;

/** `clauses` is the SQL after WHERE, over `orders o`. The bar sees only a guest's first name. */
export async function queryOrders(db, clauses) {
  const orders = await db.queryRows(sql`
    select o.*, (select currency from venues where id = o.venue_id),
      (select split_part(name, ' ', 1) from users where id = o.user_id) as guest_name,
      (select t.label from bookings b join venue_tables t on t.id = b.table_id
        where b.id = o.table_booking_id) as table_label
    from orders o where ${clauses}`);
  return orders.map((order) => ({
    ...order,
    cancellableAt: addMilliseconds(order.createdAt, ACCEPT_TIMEOUT_MS),
  }));
}

export async function loadOrder(db, orderId) {
  const [order] = await queryOrders(db, sql`o.id = ${orderId}`);
  return order;
}

export function announceOrderChange(tx, { venueId, userId }) {
  tx.sendHint(getStaffRoom(venueId, 'bar'), 'orders');
  if (userId) tx.sendHint(getUserRoom(userId), 'orders');
}

export async function insertOrder(tx, { quote, payment, product }, fields) {
  const subtotal = sumLines(quote.lines);
  const order = {
    id: quote.refId,
    venueId: quote.venueId,
    eventId: quote.eventId,
    paymentId: payment.id,
    channel: product.channel,
    items: JSON.stringify(quote.basket.items),
    subtotal,
    tip: quote.tip,
    credit: quote.credit,
    total: subtotal + quote.tip,
    pickupCode: generateCode(PICKUP_CODE_LENGTH),
    createdAt: tx.now,
    ...fields,
  };
  await tx.execute(sql`insert into orders ${buildInsertValues(order)}`);
  announceOrderChange(tx, order);
}

export async function describeOrder(db, { quote }) {
  return { order: await loadOrder(db, quote.refId) };
}
