import { divideHalfUp } from '../../rules/money.js';
import { enqueueJobs } from '../core/jobs.js';
import { sql } from '../core/sql.js';

// Tax is apportioned on the running total, so a payment's refunds add up to exactly its tax.
function calculateRefundedTax({ tax, amount }, refundedAmount) {
  return divideHalfUp(tax * refundedAmount, amount);
}

function apportionTax(refunds, payments) {
  const paymentById = new Map(payments.map((payment) => [payment.id, { ...payment }]));
  return refunds.map((refund) => {
    const payment = paymentById.get(refund.paymentId);
    const taxBefore = calculateRefundedTax(payment, payment.refundedAmount);
    payment.refundedAmount += refund.amount;
    const tax = calculateRefundedTax(payment, payment.refundedAmount) - taxBefore;
    return { fees: 0, tip: 0, ...refund, tax };
  });
}

/**
 * The only way that money goes back. Each of `requestedRefunds` is
 * `{ paymentId, refId, amount, fees?, tip? }`, where `fees` and `tip` are parts of `amount`. Amounts
 * of 0 are skipped. Card refunds are enqueued; cash is recorded as handed back.
 * Returns `[{ id, refId, amount, payerId, tender }]`.
 */
export async function recordRefunds(tx, requestedRefunds, { reason, actorId = null }) {
  const nonZeroRefunds = requestedRefunds.filter((refund) => refund.amount > 0);
  if (nonZeroRefunds.length === 0) return [];
  const payments = await tx.queryRows(sql`
    select id, amount, tax, refunded_amount from payments
    where id = any(${nonZeroRefunds.map((refund) => refund.paymentId)}::uuid[])
    order by id for no key update`);

  const refunds = await tx.queryRows(sql`
    with requested as (
      select * from jsonb_to_recordset(${JSON.stringify(apportionTax(nonZeroRefunds, payments))})
        as r ("paymentId" uuid, "refId" uuid, amount bigint, fees bigint, tip bigint, tax bigint)
    ), payment as (
      update payments p set refunded_amount = p.refunded_amount + total.amount,
        status = case when p.refunded_amount + total.amount = p.amount then 'refunded' else p.status end
      from (select "paymentId" as id, sum(amount) as amount from requested group by 1) total
      where p.id = total.id
      returning p.id, p.venue_id, p.event_id, p.user_id, p.tender
    ), refund as (
      insert into refunds (payment_id, venue_id, event_id, ref_id, amount, fees, tip, tax, reason,
        actor_id, status, created_at, completed_at)
      select p.id, p.venue_id, p.event_id, r."refId", r.amount, r.fees, r.tip, r.tax, ${reason},
        ${actorId}, case p.tender when 'card' then 'pending' else 'succeeded' end, ${tx.now},
        case p.tender when 'cash' then ${tx.now}::timestamptz end
      from requested r join payment p on p.id = r."paymentId"
      returning id, payment_id, ref_id, amount
    )
    select r.id, r.ref_id, r.amount, p.user_id as payer_id, p.tender
    from refund r join payment p on p.id = r.payment_id`);

  await enqueueRefunds(
    tx,
    refunds.filter((refund) => refund.tender === 'card'),
  );
  return refunds;
}

/** Also retries refunds that are already enqueued, without waiting for their backoff. */
export function enqueueRefunds(db, refunds) {
  return enqueueJobs(
    db,
    'sendRefund',
    refunds.map((refund) => refund.id),
  );
}

export async function sendRefund({ db, billing, clock }, refundId) {
  const refund = await db.queryRow(sql`
    select r.amount, p.currency, p.product_ref, p.provider_ref
    from refunds r join payments p on p.id = r.payment_id
    where r.id = ${refundId} and r.status = 'pending'`);
  if (!refund) return;
  try {
    if (!billing) throw new Error('No billing adapter is configured');
    await billing.refund({ ...refund, idempotencyKey: refundId });
  } catch (error) {
    await db.execute(sql`
      update refunds set failure_count = failure_count + 1, last_error = ${error.message}
      where id = ${refundId}`);
    throw error;
  }
  await db.execute(sql`
    update refunds set status = 'succeeded', completed_at = ${clock.now()}, last_error = null
    where id = ${refundId}`);
}
