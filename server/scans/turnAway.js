import { TURN_AWAY_WINDOW_MS } from '../../rules/door.js';
import { logActivity } from '../activity/logActivity.js';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { sendMessage } from '../messages/sendMessage.js';
import { lockDoorCount, undoAdmission } from '../occupancy/admissions.js';
import { refundPasses } from '../passes/refundPasses.js';
import { refundBookings } from '../tables/refundBookings.js';
import { releaseVipSeat } from '../tables/vipSeating.js';

function assertCanTurnAway(scan, now) {
  if (!scan.accepted || scan.purpose !== 'entry')
    throw new ConflictError('not_admitted', 'This scan admitted nobody.');
  if (now - scan.createdAt > TURN_AWAY_WINDOW_MS) {
    throw new ConflictError(
      'too_late',
      'More than 5 minutes have passed. Ask a manager for a refund.',
    );
  }
  if (scan.hasOrders || scan.hasTakenComp) {
    throw new ConflictError(
      'already_served',
      'They have already ordered or had a drink. Ask a manager for a refund.',
    );
  }
}

async function refundScannedItem(tx, scan, refund) {
  if (scan.bookingId) return refundBookings(tx, sql`b.id = ${scan.bookingId}`, refund);
  await releaseVipSeat(tx, { id: scan.passId, userId: scan.holderId });
  return (await refundPasses(tx, sql`p.id = ${scan.passId}`, refund)).userIds;
}

/** Refuses entry after a green scan: refunds, corrects the count and tells the guest. Repeatable. */
export function turnAway(db, { user, scanId, reason }) {
  return runExclusivelyForRow(db, { table: 'scans', rowId: scanId }, async (tx, event) => {
    await lockDoorCount(tx, event.id);
    const scan = await tx.queryRow(sql`
      select s.*, p.comps_remaining < p.comp_drinks as has_taken_comp,
        coalesce(p.user_id, b.user_id) as holder_id, coalesce(b.party_size, 1) as head_count,
        exists (select from orders where pass_id = s.pass_id or table_booking_id = s.booking_id) as has_orders
      from scans s left join passes p on p.id = s.pass_id left join bookings b on b.id = s.booking_id
      where s.id = ${scanId}`);
    if (scan.resultCode === 'turned_away') return;
    assertCanTurnAway(scan, tx.now);

    const userIds = await refundScannedItem(tx, scan, {
      reason: `Turned away: ${reason}`,
      actorId: user.id,
    });
    await undoAdmission(tx, {
      event,
      headCount: scan.headCount,
      source: scan.bookingId ? 'table' : 'scan',
      staffId: user.id,
      admittedAt: scan.createdAt,
    });
    await tx.execute(sql`
      update scans set accepted = false, result_code = 'turned_away', message = 'Turned away'
      where id = ${scanId}`);
    await sendMessage(tx, userIds, {
      title: `Entry refused: ${event.title}`,
      body: `${event.venueName} refused entry. Reason: ${reason}. Whoever paid is being refunded.`,
      path: '/wallet',
      byEmail: true,
    });
    await logActivity(tx, {
      venueId: event.venueId,
      eventId: event.id,
      actorId: user.id,
      subjectId: scan.holderId,
      action: 'turn_away',
      summary: `Turned away and refunded: ${reason}`,
    });
  });
}
