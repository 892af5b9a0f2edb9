import { calculatePassFee, calculatePassPrice } from '../../rules/pricing.js';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventLive } from '../events/eventState.js';

/** The event's door price, or else what its cheapest Cover pass costs now; null if it has neither. */
export async function findDoorPrice(db, event) {
  if (event.doorPrice !== null) return { unitPrice: event.doorPrice, unitFee: 0 };
  const coverTypes = await db.queryRows(
    sql`select * from pass_types where event_id = ${event.id} and kind = 'cover'`,
  );
  if (coverTypes.length === 0) return null;
  const unitPrice = Math.min(...coverTypes.map(calculatePassPrice));
  return { unitPrice, unitFee: calculatePassFee(unitPrice, event) };
}

export async function priceDoorEntry(db, { event, quantity, now }) {
  assertEventLive(event, now);
  const price = await findDoorPrice(db, event);
  if (!price)
    throw new ConflictError('no_door_price', 'This event has no door price or Cover pass yet.');
  return {
    event,
    basket: { quantity, ...price },
    lines: [{ name: 'Entry at the door', quantity, unitPrice: price.unitPrice }],
    fees: price.unitFee * quantity,
  };
}
