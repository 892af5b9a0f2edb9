import { getCurrencyDigits } from '../../rules/money.js';
import { PRICE_STEP } from '../../rules/pricing.js';
import { sql } from '../core/sql.js';
import { CURRENCY_CODES } from '../venues/schemas.js';

const DIGITS_BY_CURRENCY_JSON = JSON.stringify(
  Object.fromEntries(CURRENCY_CODES.map((code) => [code, getCurrencyDigits(code)])),
);

/** SQL over `events e`. It only narrows the candidates: no price is a whole step below its base price. */
export function buildCeilingCondition({ maxPrice, maxPriceCurrency }) {
  const venueDigits = sql`(
    select (${DIGITS_BY_CURRENCY_JSON}::jsonb -> currency)::integer from venues where id = e.venue_id)`;
  const ceiling = maxPriceCurrency
    ? sql`${maxPrice}::bigint * 10 ^ (${venueDigits} - ${getCurrencyDigits(maxPriceCurrency)})`
    : sql`${maxPrice}::bigint`;
  return sql`
    (select min(base_price) from pass_types where event_id = e.id and sold < stock)
      < ${ceiling} + ${PRICE_STEP}`;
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
