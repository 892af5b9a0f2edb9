import { calculateIncludedTax } from '../../rules/money.js';
import { addMilliseconds } from '../../rules/time.js';
import { ApiError, ConflictError, ServiceUnavailableError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventOpen } from '../events/eventState.js';
import { assertCanSell, CHECKOUT_LIFETIME_MS, isSettled, loadSale } from './sales.js';

async function prepareCharge({ billing, log }, { quote, event }) {
  if (quote.total === 0 || quote.tender === 'cash') return null;
  if (!billing) {
    throw new ConflictError(
      'billing_unavailable',
      "Card payments aren't set up here yet. You have not been charged.",
    );
  }
  try {
    const { productRef } = await billing.prepare({
      quoteId: quote.id,
      amount: quote.total,
      currency: quote.currency,
      payoutAccountId: event.payoutAccountId,
      description: `${event.venueName}: ${event.title}`,
    });
    if (!productRef) throw new Error('billing.prepare returned no productRef');
    return productRef;
  } catch (error) {
    log.error({ err: error }, `billing.prepare failed for quote ${quote.id}`);
    throw new ServiceUnavailableError(
      "We can't take payments right now. You have not been charged.",
    );
  }
}

// The first of two concurrent checkouts wins, and both return its productRef.
function insertPendingPayment(db, { quote, event, product }, { productRef, now }) {
  const receipt = {
    venueName: event.venueName,
    addressText: event.addressText,
    timezone: event.timezone,
    eventTitle: event.title,
    taxPct: event.taxPct,
    lines: quote.lines,
  };
  const payerId = product.staffRole ? null : quote.userId;
  const staffId = product.staffRole ? quote.userId : null;
  const tax = calculateIncludedTax(quote.total - quote.tip, event.taxPct);
  return db.queryRow(sql`
    insert into payments (quote_id, venue_id, event_id, user_id, staff_id, ref_type, ref_id, channel,
      tender, amount, fees, tip, tax, credit, currency, payout_account_id, product_ref, receipt,
      created_at)
    values (${quote.id}, ${event.venueId}, ${event.id}, ${payerId}, ${staffId}, ${product.refType},
      ${quote.refId}, ${product.channel}, ${quote.tender}, ${quote.total}, ${quote.fees}, ${quote.tip},
      ${tax}, ${quote.credit}, ${quote.currency}, ${event.payoutAccountId}, ${productRef},
      ${JSON.stringify(receipt)}, ${now})
    on conflict (quote_id) do update set quote_id = excluded.quote_id
    returning product_ref, status`);
}

async function recheckAndRecordPayment(context, sale, user) {
  const { db, clock } = context;
  const { quote, payment, event, product } = sale;
  const now = clock.now();
  if (now >= (payment ?? quote).expiresAt || quote.currency !== event.currency) {
    throw new ConflictError('quote_expired', 'This price has expired. Get a new one to continue.');
  }
  assertEventOpen(event, now);
  await product.recheck(db, { quote, event, user, now });
  if (payment) return { productRef: payment.productRef };

  const checkout = { productRef: await prepareCharge(context, sale), now };
  if (!product.hold) return insertPendingPayment(db, sale, checkout);
  return db.runEventTransaction(event.id, async (tx) => {
    const recordedPayment = await insertPendingPayment(tx, sale, checkout);
    // A concurrent checkout may have been confirmed already, and then the goods need no hold.
    if (!isSettled(recordedPayment)) {
      await product.hold(tx, { quote, until: addMilliseconds(now, CHECKOUT_LIFETIME_MS) });
    }
    return recordedPayment;
  });
}

/** Rechecks the quote and records its pending payment. Repeating it returns the same productRef. */
export async function startCheckout(context, { quoteId, user }) {
  const sale = await loadSale(context, quoteId);
  assertCanSell(sale.product, user);
  if (isSettled(sale.payment)) return { productRef: sale.payment.productRef };
  try {
    return await recheckAndRecordPayment(context, sale, user);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // If the sale was settled meanwhile, the recheck failed against the buyer's own goods.
    const { payment } = await loadSale(context, quoteId);
    if (!isSettled(payment)) throw error;
    return { productRef: payment.productRef };
  }
}
