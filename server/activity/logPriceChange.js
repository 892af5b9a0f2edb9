import { logActivity } from './logActivity.js';

/** Logs a reprice if `describePrice` gives a different text for `before` and `after`. */
export async function logPriceChange(
  tx,
  { user, eventId, itemName, before, after, describePrice },
) {
  if (describePrice(before) === describePrice(after)) return;
  await logActivity(tx, {
    venueId: user.venueId,
    eventId,
    actorId: user.id,
    action: 'reprice',
    summary: `Changed ${itemName} from ${describePrice(before)} to ${describePrice(after)}`,
  });
}
