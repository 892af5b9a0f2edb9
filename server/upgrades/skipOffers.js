import { calculateGuestPrice } from '../../rules/pricing.js';
import { sql } from '../core/sql.js';
import { getEventStatus, isVenueFull, loadEvent } from '../events/eventState.js';
import { calculateUpgradeCost, UPGRADE_KINDS } from './upgradeProduct.js';

/** Ways to skip the line, cheapest first: an upgrade if the guest holds a Cover pass, else a new pass. */
export async function listSkipOffers({ db, clock }, { eventId, userId }) {
  const event = await loadEvent(db, eventId);
  if (getEventStatus(event, clock.now()) !== 'published' || isVenueFull(event)) return [];
  const passTypes = await db.queryRows(sql`
    select * from pass_types where event_id = ${eventId} and kind = any(${UPGRADE_KINDS}) and sold < stock`);
  const pass = await db.queryRow(sql`
    select id, price_paid, fee from passes
    where user_id = ${userId} and event_id = ${eventId} and status = 'active' and kind = 'cover'
    order by transfer_code nulls first, price_paid desc limit 1`);
  return passTypes
    .map((passType) => ({
      passTypeId: passType.id,
      kind: passType.kind,
      upgradePassId: pass?.id ?? null,
      price: pass
        ? calculateUpgradeCost({ pass, passType, event }).amount
        : calculateGuestPrice(passType, event),
      currency: event.currency,
    }))
    .sort((first, second) => first.price - second.price);
}
