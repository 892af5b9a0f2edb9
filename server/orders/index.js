import { sql } from '../core/sql.js';
import { registerBarRoutes } from './barRoutes.js';
import { registerGuestOrderRoutes } from './guestRoutes.js';
import { orderProduct } from './orderProduct.js';
import { isOpenOrder } from './orderRecords.js';
import { refundOrdersWithMessage } from './refundOrders.js';
import { registerProduct } from './registerProduct.js';

export const ordersFeature = {
  routes: [registerGuestOrderRoutes, registerBarRoutes],
  products: [orderProduct, registerProduct],
  onEventEnded(tx, event) {
    const isUnaccepted = sql`o.event_id = ${event.id} and o.status = 'placed'`;
    return refundOrdersWithMessage(tx, isUnaccepted, {
      reason: 'The event ended before the bar accepted it',
    });
  },
  onBookingRefunded(tx, bookingId, refund) {
    const isUnservedBoothOrder = sql`o.table_booking_id = ${bookingId} and o.destination = 'booth' and ${isOpenOrder}`;
    return refundOrdersWithMessage(tx, isUnservedBoothOrder, refund);
  },
  // A note is the guest's own text, and may name them.
  async onAccountDeleted(tx, userId) {
    await tx.execute(
      sql`update orders set note = null where user_id = ${userId} and note is not null`,
    );
    await tx.execute(
      sql`update quotes set basket = basket - 'note' where user_id = ${userId} and basket ? 'note'`,
    );
  },
};
