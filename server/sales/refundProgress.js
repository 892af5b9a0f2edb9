import { enqueueRefunds } from '../checkout/refunds.js';
import { sql } from '../core/sql.js';

const STUCK_REFUND_COUNT = 100;

/** For one event it counts every refund; for the whole venue, only those still pending. */
export async function getRefundProgress(db, { venueId, eventId }) {
  const scope = sql`r.venue_id = ${venueId} and ${eventId ? sql`r.event_id = ${eventId}` : sql`r.status = 'pending'`}`;
  const totals = await db.queryRow(sql`
    select count(*) as refund_count, coalesce(sum(amount), 0) as refund_amount,
      count(*) filter (where status = 'pending') as pending_count,
      count(*) filter (where status = 'pending' and failure_count > 0) as stuck_count
    from refunds r where ${scope}`);
  const stuckRefunds = await db.queryRows(sql`
    select r.id, r.payment_id, r.amount, r.failure_count, r.last_error, p.receipt_number
    from refunds r join payments p on p.id = r.payment_id
    where ${scope} and r.status = 'pending' and r.failure_count > 0
    order by p.receipt_number limit ${STUCK_REFUND_COUNT}`);
  return { ...totals, stuckRefunds };
}

export async function retryRefunds(db, venueId) {
  const refunds = await db.queryRows(
    sql`select id from refunds where venue_id = ${venueId} and status = 'pending'`,
  );
  await enqueueRefunds(db, refunds);
}
