import { formatMoney } from '../../rules/money.js';
import { logActivity } from '../activity/logActivity.js';
import { recordRefunds } from '../checkout/refunds.js';
import { NotFoundError } from '../core/errors.js';
import { runFeatureHooks } from '../core/hooks.js';
import { sql } from '../core/sql.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { sendMessage } from '../messages/sendMessage.js';
import { announceBookingChange, findBooking } from './bookings.js';

/**
 * Refunds the unspent credit of the bookings that match `condition` (SQL over `bookings b`), and
 * returns the ids of the users to tell. It needs an exclusive event transaction.
 */
export async function refundBookings(tx, condition, { reason, actorId }) {
  const bookings = await tx.queryRows(sql`
    select b.id as ref_id, b.payment_id, b.credit as amount from bookings b
    where b.status in ('confirmed', 'seated', 'closed') and ${condition}`);
  const isRefunded = sql`b.id = any(${bookings.map((booking) => booking.refId)}::uuid[])`;
  await tx.execute(sql`update bookings b set status = 'refunded', credit = 0 where ${isRefunded}`);
  await recordRefunds(tx, bookings, { reason, actorId });
  return announceBookingChange(tx, isRefunded);
}

/** Gives back a refunded order's credit: as credit while the booking is open, otherwise as money. */
export async function returnOrderCredit(tx, order, { reason, actorId }) {
  const booking = await tx.queryRow(sql`
    select b.id, b.payment_id, b.status = 'seated' and e.ends_at > ${tx.now} as is_open
    from bookings b join events e on e.id = b.event_id where b.id = ${order.tableBookingId}`);
  if (booking.isOpen) {
    await tx.execute(
      sql`update bookings set credit = credit + ${order.credit} where id = ${booking.id}`,
    );
  } else {
    await recordRefunds(
      tx,
      [{ paymentId: booking.paymentId, refId: order.id, amount: order.credit }],
      { reason, actorId },
    );
  }
  await announceBookingChange(tx, sql`b.id = ${booking.id}`);
}

export function refundBooking(context, { user, bookingId, reason }) {
  return runExclusivelyForRow(
    context.db,
    { table: 'bookings', rowId: bookingId },
    async (tx, event) => {
      const isThisBooking = sql`b.id = ${bookingId}`;
      const booking = await findBooking(tx, isThisBooking);
      if (!booking) throw new NotFoundError();
      if (booking.status === 'refunded') return booking;

      const refund = { reason, actorId: user.id };
      const userIds = await refundBookings(tx, isThisBooking, refund);
      await runFeatureHooks(context, 'onBookingRefunded', tx, bookingId, refund);
      await sendMessage(tx, userIds, {
        title: `Table refunded: ${event.title}`,
        body: `${event.venueName} refunded ${booking.tableLabel}, less what was served. Reason: ${reason}`,
        path: '/wallet',
        byEmail: true,
      });
      await logActivity(tx, {
        venueId: event.venueId,
        eventId: event.id,
        actorId: user.id,
        subjectId: booking.userId,
        action: 'refund',
        summary: `Refunded ${booking.tableLabel} with ${formatMoney(booking.credit, event.currency)} unspent: ${reason}`,
      });
      return findBooking(tx, isThisBooking);
    },
  );
}

export async function closeEventBookings(tx, event) {
  const wasRefusedAsFull = sql`b.event_id = ${event.id} and b.status = 'confirmed' and b.refused_full_at is not null`;
  await sendMessage(tx, await refundBookings(tx, wasRefusedAsFull, { reason: 'Venue full' }), {
    title: `Table refunded: ${event.title}`,
    body: `${event.venueName} was full and your party was not seated, so the table is being refunded.`,
    path: '/wallet',
    byEmail: true,
  });
  const isOpen = sql`b.event_id = ${event.id} and b.status in ('confirmed', 'seated')`;
  await announceBookingChange(tx, isOpen);
  await tx.execute(sql`update bookings b set status = 'closed' where ${isOpen}`);
  await tx.execute(sql`delete from bookings where event_id = ${event.id} and status = 'held'`);
}
