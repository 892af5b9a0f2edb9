import { randomUUID } from 'node:crypto';
import { formatMoney } from '../../rules/money.js';
import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { batchCalls } from '../core/batchCalls.js';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventOpen } from '../events/eventState.js';

const QUOTE_LIFETIME_MS = 10 * MINUTE_MS;

export function sumLines(lines) {
  return lines.reduce((sum, line) => sum + line.quantity * line.unitPrice, 0);
}

const insertQuote = batchCalls((db, quotes) =>
  db.queryRows(sql`
    insert into quotes (id, product, user_id, venue_id, event_id, ref_id, tender, basket, lines, fees,
      tip, credit, total, currency, expires_at)
    select * from json_to_recordset(${JSON.stringify(quotes)}) as quote (
      id uuid, product text, "userId" uuid, "venueId" uuid, "eventId" uuid, "refId" uuid, tender text,
      basket jsonb, lines jsonb, fees bigint, tip bigint, credit bigint, total bigint, currency text,
      "expiresAt" timestamptz)`),
);

function assertExpectedTotal({ total, currency }, expectedTotal = total) {
  if (total !== expectedTotal) {
    throw new ConflictError(
      'price_changed',
      `The total is now ${formatMoney(total, currency)}. Nothing was charged.`,
    );
  }
}

/** Fixes a basket and its price. Only a staff product may pass `tender: 'cash'`. */
export async function createQuote({ db, clock }, { product, input, user, tender = 'card' }) {
  const now = clock.now();
  const priced = await product.price(db, { input, user, now });
  const { event, basket, lines, fees = 0, tip = 0, credit = 0, refId = randomUUID() } = priced;
  assertEventOpen(event, now);
  const subtotal = sumLines(lines);
  const quote = {
    id: randomUUID(),
    product: product.name,
    userId: user.id,
    venueId: event.venueId,
    eventId: event.id,
    refId,
    tender,
    basket,
    lines,
    subtotal,
    fees,
    tip,
    credit,
    total: subtotal + fees + tip - credit,
    currency: event.currency,
    expiresAt: addMilliseconds(now, QUOTE_LIFETIME_MS),
  };
  assertExpectedTotal(quote, input.expectedTotal);
  if (product.hold) {
    await db.runEventTransaction(event.id, async (tx) => {
      await insertQuote(tx, quote);
      await product.hold(tx, { quote, until: quote.expiresAt });
    });
  } else {
    await insertQuote(db, quote);
  }
  return quote;
}
