import { formatMoney } from '../../rules/money.js';
import { isUniqueViolation } from '../core/database.js';
import { ApiError, ConflictError } from '../core/errors.js';
import { runFeatureHooks } from '../core/hooks.js';
import { sql } from '../core/sql.js';
import { assertEventOpen } from '../events/eventState.js';
import { sendMessage } from '../messages/sendMessage.js';
import { recordRefunds } from './refunds.js';
import { loadSale } from './sales.js';

export const NOT_CHARGED_OUTCOME = {
  status: 'failed',
  message: "The payment didn't go through. You have not been charged.",
};

export function getSettledOutcome({ rejectionMessage }) {
  return rejectionMessage
    ? { status: 'refunded', message: rejectionMessage }
    : { status: 'fulfilled' };
}

// Returns undefined if a concurrent confirm or sweep settled the payment first. Otherwise returns
// the state that may have changed since the sale was loaded, read under the event lock.
function markPaymentSucceeded(tx, { quote, payment }, { charge, rejectionMessage = null }) {
  return tx.queryRow(sql`
    update payments p set status = 'succeeded', settled_at = ${tx.now},
      receipt_number = nextval('receipt_numbers'), provider_ref = ${charge?.providerRef ?? null},
      amount = ${charge?.amount ?? quote.total}, currency = ${charge?.currency ?? quote.currency},
      rejection_message = ${rejectionMessage}
    from events e, users u
    where p.id = ${payment.id} and p.settled_at is null and e.id = p.event_id and u.id = ${quote.userId}
    returning e.status, e.ends_at, u.deleted_at as buyer_deleted_at`);
}

function assertChargeMatches(charge, quote) {
  if (
    charge.quoteId !== quote.id ||
    charge.amount !== quote.total ||
    charge.currency !== quote.currency
  ) {
    throw new ConflictError('charge_mismatch', "The payment didn't match this purchase.");
  }
}

function fulfilSale(context, sale, charge) {
  const { quote, payment, event, product } = sale;
  return context.db.runEventTransaction(event.id, async (tx) => {
    const current = await markPaymentSucceeded(tx, sale, { charge });
    if (!current) return null;
    if (charge) assertChargeMatches(charge, quote);
    assertEventOpen(current, tx.now);
    // Cash is already in the till, however long the phone that took it was offline.
    if (quote.tender !== 'cash' && tx.now > payment.expiresAt)
      throw new ConflictError('paid_too_late', 'The payment arrived too late.');
    if (current.buyerDeletedAt)
      throw new ConflictError('account_deleted', 'The account was deleted.');
    await runFeatureHooks(context, 'onPaymentSucceeded', tx, sale);
    await product.fulfil(tx, sale);
    return { status: 'fulfilled' };
  });
}

function refundSale({ db }, sale, { charge, reason }) {
  const { quote, payment, event, product } = sale;
  const message = `${reason} Your ${formatMoney(charge.amount, charge.currency)} is being refunded in full.`;
  return db.runEventTransaction(event.id, async (tx) => {
    if (!(await markPaymentSucceeded(tx, sale, { charge, rejectionMessage: message }))) return null;
    const refund = {
      paymentId: payment.id,
      refId: quote.refId,
      amount: charge.amount,
      fees: quote.fees,
      tip: quote.tip,
    };
    await recordRefunds(tx, [refund], { reason });
    if (!product.staffRole) {
      const title = `Payment refunded: ${event.title}`;
      await sendMessage(tx, [quote.userId], {
        title,
        body: message,
        path: `/receipt/${payment.id}`,
        byEmail: true,
      });
    }
    return { status: 'refunded', message };
  });
}

async function fulfilOrRefund(context, sale, charge) {
  try {
    return await fulfilSale(context, sale, charge);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!charge) return { status: 'failed', code: error.code, message: error.message };
    return refundSale(context, sale, { charge, reason: error.message });
  }
}

/**
 * Gives the buyer all of the goods or a full refund, exactly once, and returns `{ status, message? }`.
 * `charge` is the provider's record; it is null for cash and for a total of 0.
 */
export async function settleSale(context, sale, charge) {
  try {
    const outcome = await fulfilOrRefund(context, sale, charge);
    return outcome ?? getSettledOutcome((await loadSale(context, sale.quote.id)).payment);
  } catch (error) {
    // This providerRef has already paid for another quote.
    if (isUniqueViolation(error, 'payments_provider_ref_key')) return NOT_CHARGED_OUTCOME;
    throw error;
  }
}
