import fc from 'fast-check';
import { HttpError } from '../../dev/server/client/index.js';
import { createRandom } from '../support/random.js';
import * as floorActions from './floorActions.js';
import { NoTargetError } from './holdings.js';
import * as refundActions from './refundActions.js';
import * as saleActions from './saleActions.js';

const ACTION_BY_NAME = { ...saleActions, ...floorActions, ...refundActions };
// These stop all sales, so the caller chooses when they happen.
export const CLOSING_ACTION_NAMES = ['cancelEvent', 'endEvent'];
export const RANDOM_ACTION_NAMES = Object.keys(ACTION_BY_NAME).filter(
  (name) => !CLOSING_ACTION_NAMES.includes(name),
);

const DEFAULT_WEIGHT = 2;
const WEIGHT_BY_NAME = {
  purchasePasses: 10,
  scanPass: 7,
  orderToBar: 4,
  orderToBooth: 5,
  payEarlierCheckout: 4,
  advanceOrder: 4,
  bookTable: 3,
  scanBooking: 3,
  upgradePass: 3,
  voidPass: 1,
  refundBooking: 1,
  closeBooking: 1,
  leaveWaitlist: 1,
  payPromoter: 1,
  moveClock: 1,
};

export const seedArbitrary = fc.noBias(fc.noShrink(fc.nat()));

/** `{ name, seed }`. The seed decides whom and what the action picks. */
export const actionArbitrary = fc.record({
  name: fc.oneof(
    ...RANDOM_ACTION_NAMES.map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHT_BY_NAME[name] ?? DEFAULT_WEIGHT,
    })),
  ),
  seed: seedArbitrary,
});

// A pass can change hands (403), a link can be spent (404) and a payout can exceed what is owed (400)
// between an action's read and its write.
function isExpectedRefusal(error) {
  return (
    error instanceof HttpError &&
    ([403, 404, 409].includes(error.status) || Boolean(error.fields?.amount))
  );
}

/** Resolves to `completed`, or to the code of the refusal. Any other failure rejects. */
export async function runAction(night, { name, seed }) {
  try {
    await ACTION_BY_NAME[name](night, createRandom(seed));
    return 'completed';
  } catch (error) {
    if (error instanceof NoTargetError || isExpectedRefusal(error)) return error.code;
    throw error;
  }
}
