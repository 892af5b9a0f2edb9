import { ConflictError } from '../core/errors.js';
import { assertCanSell, isSettled, loadSale } from './sales.js';
import { chargeSchema } from './schemas.js';
import { getSettledOutcome, NOT_CHARGED_OUTCOME, settleSale } from './settleSale.js';

const PENDING_OUTCOME = { status: 'pending', message: 'Confirming payment' };

/** Asks the provider about a checkout. `providerRef` comes from the app and is only a hint. */
export async function lookUpCharge({ billing, log }, { productRef, providerRef }) {
  try {
    const charge = chargeSchema.parse(await billing.lookup({ productRef, providerRef }));
    const isForeignCharge = charge.status === 'succeeded' && charge.productRef !== productRef;
    return isForeignCharge ? { status: 'unpaid' } : charge;
  } catch (error) {
    log.warn({ err: error }, 'billing.lookup failed; the payment stays pending');
    return { status: 'pending' };
  }
}

async function resolveOutcome(context, sale, providerRef) {
  const { quote, payment } = sale;
  if (isSettled(payment)) return getSettledOutcome(payment);
  if (quote.total === 0 || quote.tender === 'cash') return settleSale(context, sale, null);
  const charge = await lookUpCharge(context, { productRef: payment.productRef, providerRef });
  if (charge.status === 'succeeded') return settleSale(context, sale, charge);
  return charge.status === 'unpaid' ? NOT_CHARGED_OUTCOME : PENDING_OUTCOME;
}

export async function confirmCheckout(context, { quoteId, providerRef, user }) {
  const sale = await loadSale(context, quoteId);
  assertCanSell(sale.product, user);
  if (!sale.payment)
    throw new ConflictError('checkout_required', "This purchase hasn't been started.");
  const outcome = await resolveOutcome(context, sale, providerRef);
  if (outcome.status !== 'fulfilled') return outcome;
  const goods = await sale.product.describe?.(context.db, {
    user,
    now: context.clock.now(),
    ...sale,
  });
  return { paymentId: sale.payment.id, ...outcome, ...goods };
}
