import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { createBatchedQuery } from '../core/batchedQuery.js';
import { ForbiddenError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { eventJson, eventTables, parseEventJson } from '../events/eventState.js';
import { getProduct } from './products.js';

export const CHECKOUT_LIFETIME_MS = 30 * MINUTE_MS;

const findSaleRow = createBatchedQuery(
  { quoteId: 'uuid' },
  ({ quoteId }) => sql`
    select ${eventJson} as event,
      json_build_object(
        'id', q.id, 'product', q.product, 'userId', q.user_id, 'venueId', q.venue_id,
        'eventId', q.event_id, 'refId', q.ref_id, 'tender', q.tender, 'basket', q.basket,
        'lines', q.lines, 'fees', q.fees, 'tip', q.tip, 'credit', q.credit, 'total', q.total,
        'currency', q.currency, 'expiresAt', q.expires_at) as quote,
      case when p.id is not null then json_build_object(
        'id', p.id, 'status', p.status, 'productRef', p.product_ref,
        'rejectionMessage', p.rejection_message, 'createdAt', p.created_at) end as payment
    from ${eventTables} join quotes q on q.event_id = e.id
    left join payments p on p.quote_id = q.id
    where q.id = ${quoteId}`,
);

/** Loads `{ quote, payment, event, product }`. `payment` is null before checkout. */
export async function loadSale(context, quoteId) {
  const { quote, payment, event } = await findSaleRow(context.db, { quoteId });
  quote.expiresAt = new Date(quote.expiresAt);
  if (payment)
    payment.expiresAt = addMilliseconds(new Date(payment.createdAt), CHECKOUT_LIFETIME_MS);
  return { quote, payment, event: parseEventJson(event), product: getProduct(context, quote) };
}

export function isSettled(payment) {
  return payment?.status === 'succeeded' || payment?.status === 'refunded';
}

/** A staff member who was removed after making a quote cannot finish that sale. */
export function assertCanSell({ staffRole }, user) {
  if (staffRole && !user.roles.includes(staffRole) && !user.roles.includes('manager')) {
    throw new ForbiddenError();
  }
}
