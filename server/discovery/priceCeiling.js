import { getCurrencyDigits } from '../../rules/money.js';
import { PRICE_STEP } from '../../rules/pricing.js';
import { sql } from '../core/sql.js';

/** SQL over `events e`. It only narrows the candidates: no price is a whole step below its base price. */
export function buildCeilingCondition({ maxPrice, maxPriceCurrency }) {
  const ceiling = maxPriceCurrency
    ? sql`${maxPrice}::bigint * 10 ^ (e.currency_digits - ${getCurrencyDigits(maxPriceCurrency)})`
    : sql`${maxPrice}::bigint`;
  return sql`(
    select true from pass_types
    where event_id = e.id and sold < stock and base_price < ${ceiling} + ${PRICE_STEP} limit 1)`;
}

export function isWithinCeiling({ lowestPrice, currency }, filters) {
  const { maxPrice, maxPriceCurrency = currency } = filters;
  if (maxPrice === undefined) return true;
  if (lowestPrice === null) return false;
  return (
    lowestPrice * 10 ** getCurrencyDigits(maxPriceCurrency) <=
    maxPrice * 10 ** getCurrencyDigits(currency)
  );
}
