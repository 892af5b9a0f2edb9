import { z } from 'zod';
import { normalizeCode } from '../../rules/codes.js';
import { MAX_PASS_QUANTITY, PASS_KINDS } from '../../rules/passKinds.js';
import { calculatePassFee, calculatePassPrice } from '../../rules/pricing.js';
import { createTextSchema, idSchema } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { assertEntryAge, assertEventOpen } from '../events/eventState.js';
import { resolvePromoterCode } from '../promoters/promoterCodes.js';
import { heldPassReply, listPurchasedPasses } from './heldPasses.js';
import { issuePasses } from './issuePasses.js';
import { refundPasses } from './refundPasses.js';
import { assertPassesAvailable, loadPassTypeWithEvent, takeStock } from './stock.js';

/** Loads the pass type and its event, or throws if this user cannot buy `quantity` of it now. */
export async function loadPurchasablePassType(db, { passTypeId, quantity, user, now }) {
  const { passType, event } = await loadPassTypeWithEvent(db, passTypeId);
  assertEventOpen(event, now);
  assertEntryAge(event, user);
  assertPassesAvailable({ passType, event, quantity });
  return { passType, event };
}

export const passProduct = {
  name: 'pass',
  refType: 'pass',
  channel: 'app',
  quoteField: 'passTypeId',
  quoteSchema: z.object({
    passTypeId: idSchema,
    quantity: z
      .int()
      .min(1)
      .max(MAX_PASS_QUANTITY, `You can buy up to ${MAX_PASS_QUANTITY} passes at a time.`),
    promoterCode: createTextSchema(64, 0).overwrite(normalizeCode).nullish(),
  }),
  replyFields: { passes: z.array(heldPassReply) },

  async price(db, { input, user, now }) {
    const { passTypeId, quantity, promoterCode } = input;
    const { passType, event } = await loadPurchasablePassType(db, {
      passTypeId,
      quantity,
      user,
      now,
    });
    const promoter = promoterCode
      ? await resolvePromoterCode(db, { eventId: event.id, code: promoterCode })
      : {};
    const { kind, compDrinks } = passType;
    const unitPrice = calculatePassPrice(passType);
    const unitFee = calculatePassFee(unitPrice, event);
    return {
      event,
      basket: { passTypeId, kind, compDrinks, quantity, unitPrice, unitFee, ...promoter },
      lines: [{ name: `${PASS_KINDS[kind].label} pass`, quantity, unitPrice }],
      fees: unitFee * quantity,
    };
  },

  async recheck(db, { quote, user, now }) {
    await loadPurchasablePassType(db, { user, now, ...quote.basket });
  },

  async fulfil(tx, { quote, event, payment }) {
    await issuePasses(tx, {
      event,
      firstId: quote.refId,
      userId: quote.userId,
      paymentId: payment.id,
      ...quote.basket,
    });
    await takeStock(tx, quote.basket);
  },

  async describe(db, { payment, user, now }) {
    return {
      passes: await listPurchasedPasses(db, { userId: user.id, paymentId: payment.id, now }),
    };
  },

  async reverse(tx, { event, reason, actorId }) {
    const condition = sql`p.event_id = ${event.id} and p.status = 'active'`;
    const { userIds } = await refundPasses(tx, condition, { reason, actorId });
    return userIds;
  },
};
