import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventOpen, loadEvent } from '../events/eventState.js';
import { sendMessage } from '../messages/sendMessage.js';
import { announceOrderChange, loadOrder } from './orderRecords.js';

const STATUS_SEQUENCE = ['placed', 'accepted', 'ready', 'picked_up'];

function sendReadyMessage(tx, order) {
  const isBoothOrder = order.destination === 'booth';
  return sendMessage(tx, [order.userId], {
    title: 'Your order is ready',
    body: isBoothOrder
      ? `Order ${order.pickupCode} is on its way to ${order.tableLabel}.`
      : `Show code ${order.pickupCode} at the bar.`,
    path: `/tracker/${order.id}`,
  });
}

/** Moves an order forward. If another bartender already did, it returns the order unchanged. */
export function advanceOrder(db, orderId, status) {
  return db.runTransaction(async (tx) => {
    await tx.execute(sql`select from orders where id = ${orderId} for no key update`);
    const order = await loadOrder(tx, orderId);
    if (!STATUS_SEQUENCE.includes(order.status)) {
      throw new ConflictError(
        'order_cancelled',
        `Order ${order.pickupCode} was cancelled. Don't serve it.`,
      );
    }
    if (STATUS_SEQUENCE.indexOf(order.status) >= STATUS_SEQUENCE.indexOf(status)) return order;
    // An order that is unaccepted when the event ends is owed a refund, even before the sweep runs.
    if (order.status === 'placed') assertEventOpen(await loadEvent(tx, order.eventId), tx.now);
    if (status === 'picked_up' && order.status !== 'ready')
      throw new ConflictError('not_ready', 'Mark the order as ready first.');

    await tx.execute(sql`
      update orders set status = ${status}, ready_at = ${status === 'ready' ? tx.now : order.readyAt}
      where id = ${orderId}`);
    if (status === 'ready') await sendReadyMessage(tx, order);
    announceOrderChange(tx, order);
    return { ...order, status };
  });
}
