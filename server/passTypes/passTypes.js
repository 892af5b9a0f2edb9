import { formatMoney } from '../../rules/money.js';
import { calculateGuestPrice, PRICE_STEP } from '../../rules/pricing.js';
import { ValidationError } from '../core/errors.js';
import { buildInsertValues, sql } from '../core/sql.js';
import { loadEvent } from '../events/eventState.js';

export function toPassTypeReply(passType, event) {
  return { ...passType, price: calculateGuestPrice(passType, event), currency: event.currency };
}

function assertValidMaxPrice({ basePrice, maxPrice = null }, currency) {
  if (maxPrice === null) return;
  if (maxPrice < basePrice) {
    throw new ValidationError({ maxPrice: "The top price can't be below the base price." });
  }
  if (maxPrice % PRICE_STEP !== 0) {
    throw new ValidationError({
      maxPrice: `The top price must be a multiple of ${formatMoney(PRICE_STEP, currency)}.`,
    });
  }
}

// Only VIP passes have a configurable number of comps.
function resolveCompDrinks({ kind, compDrinks = 0 }) {
  if (kind === 'vip') return compDrinks;
  return kind === 'girls_night' ? 1 : 0;
}

export async function createPassType({ db }, { eventId, fields }) {
  const event = await loadEvent(db, eventId);
  assertValidMaxPrice(fields, event.currency);
  const values = buildInsertValues({
    venueId: event.venueId,
    eventId,
    dynamic: false,
    ...fields,
    compDrinks: resolveCompDrinks(fields),
  });
  return toPassTypeReply(
    await db.queryRow(sql`insert into pass_types ${values} returning *`),
    event,
  );
}
