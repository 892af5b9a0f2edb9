import { formatMoney } from '../../rules/money.js';
import { logActivity } from '../activity/logActivity.js';
import { recordRefunds } from '../checkout/refunds.js';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { sendMessage } from '../messages/sendMessage.js';
import { returnOrderCredit } from '../tables/refundBookings.js';
import { announceOrderChange, loadOrder } from './orderRecords.js';

/**
 * Refunds the orders that match `condition` (SQL over `orders o`) and returns them. It needs an
 * exclusive event transaction. An order that cost nothing becomes cancelled instead of refunded.
 */
export async function refundOrders(tx, condition, refund) {
  const orders = await tx.queryRows(sql`
    update orders o
    set status = case when o.total > 0 then 'refunded' else 'cancelled' end, cancel_reason = ${refund.reason}
    where o.status not in ('refunded', 'cancelled') and ${condition} returning *`);
  const moneyRefunds = orders.map(({ id, paymentId, total, credit, tip }) => ({
    paymentId,
    refId: id,
    amount: total - credit,
    tip,
  }));
  await recordRefunds(tx, moneyRefunds, refund);
  for (const order of orders) {
    if (order.tableBookingId) await returnOrderCredit(tx, order, refund);
    announceOrderChange(tx, order);
  }
  return orders;
}

export async function refundOrdersWithMessage(tx, condition, refund) {
  for (const order of await refundOrders(tx, condition, refund)) {
    await sendMessage(tx, [order.userId], {
      title: `Order ${order.pickupCode} was refunded`,
      body: `Reason: ${refund.reason}`,
      path: `/tracker/${order.id}`,
    });
  }
}

function refundOneOrder(db, { user, orderId, reason }, assertRefundable) {
  return runExclusivelyForRow(db, { table: 'orders', rowId: orderId }, async (tx, event) => {
    await tx.execute(sql`select from orders where id = ${orderId} for no key update`);
    const order = await loadOrder(tx, orderId);
    if (order.status === 'refunded' || order.status === 'cancelled') return order;
    assertRefundable?.(order, tx.now);
    await refundOrdersWithMessage(tx, sql`o.id = ${orderId}`, { reason, actorId: user.id });
    await logActivity(tx, {
      venueId: event.venueId,
      eventId: event.id,
      actorId: user.id,
      subjectId: order.userId,
      action: 'refund',
      summary: `Refunded order ${order.pickupCode} for ${formatMoney(order.total, event.currency)}: ${reason}`,
    });
    return loadOrder(tx, orderId);
  });
}

function assertBarCanCancel(order) {
  if (order.status === 'picked_up')
    throw new ConflictError('already_served', 'This order has already been served.');
}

function assertGuestCanCancel(order, now) {
  if (order.status !== 'placed')
    throw new ConflictError('already_accepted', 'The bar has already started on this order.');
  if (now < order.cancellableAt) {
    throw new ConflictError(
      'too_early',
      "You can cancel if the bar hasn't accepted your order within 15 minutes.",
    );
  }
}

export function cancelOrder(db, { user, orderId, reason }) {
  if (user.roles.includes('bar') || user.roles.includes('manager')) {
    return refundOneOrder(
      db,
      { user, orderId, reason: reason ?? 'Cancelled by the bar' },
      assertBarCanCancel,
    );
  }
  return refundOneOrder(
    db,
    { user, orderId, reason: 'Not accepted within 15 minutes' },
    assertGuestCanCancel,
  );
}

/** A manager may also refund an order that was served, such as a wrong register sale. */
export function refundOrder(db, request) {
  return refundOneOrder(db, request);
}
