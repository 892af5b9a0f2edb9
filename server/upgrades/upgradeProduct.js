import { z } from 'zod';
import { calculatePercentage } from '../../rules/money.js';
import { PASS_KINDS } from '../../rules/passKinds.js';
import { calculatePassFee, calculatePassPrice } from '../../rules/pricing.js';
import { ConflictError } from '../core/errors.js';
import { getUserRoom } from '../core/rooms.js';
import { idSchema } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { listHeldPasses } from '../passes/heldPasses.js';
import { generatePassSecrets } from '../passes/issuePasses.js';
import { loadPurchasablePassType } from '../passes/passProduct.js';
import { returnStock, takeStock } from '../passes/stock.js';

export const UPGRADE_KINDS = ['bypass', 'girls_night'];

/** Today's price less what the pass cost, never below 0, and the part of that which is fee. */
export function calculateUpgradeCost({ pass, passType, event }) {
  const price = calculatePassPrice(passType);
  const fee = calculatePassFee(price, event);
  const amount = Math.max(0, price + fee - pass.pricePaid - pass.fee);
  return { amount, fee: Math.min(amount, Math.max(0, fee - pass.fee)) };
}

async function lockCoverPass(db, { passId, userId, eventId }) {
  const pass = await db.queryRow(sql`
    select * from passes
    where id = ${passId} and user_id = ${userId} and event_id = ${eventId}
      and status = 'active' and kind = 'cover'
    for no key update`);
  if (!pass)
    throw new ConflictError(
      'not_upgradable',
      'That Cover pass has been used, sent on or already upgraded.',
    );
  return pass;
}

async function loadUpgrade(db, { passTypeId, passId, user, now }) {
  const { passType, event } = await loadPurchasablePassType(db, {
    passTypeId,
    quantity: 1,
    user,
    now,
  });
  if (!UPGRADE_KINDS.includes(passType.kind)) {
    throw new ConflictError('not_upgradable', 'A Cover pass upgrades to Bypass or Girls Night.');
  }
  return {
    passType,
    event,
    pass: await lockCoverPass(db, { passId, userId: user.id, eventId: event.id }),
  };
}

// The pass is changed in place, so its QR keeps working and there is never a second active pass.
export const upgradeProduct = {
  name: 'upgrade',
  refType: 'pass',
  channel: 'app',
  quoteField: 'upgradePassId',
  quoteSchema: z.object({ passTypeId: idSchema, upgradePassId: idSchema }),

  async price(db, { input, user, now }) {
    const { passTypeId, upgradePassId: passId } = input;
    const upgrade = await loadUpgrade(db, { passTypeId, passId, user, now });
    const { kind, compDrinks } = upgrade.passType;
    const { amount, fee } = calculateUpgradeCost(upgrade);
    return {
      event: upgrade.event,
      refId: passId,
      basket: { passTypeId, kind, compDrinks },
      lines: [
        { name: `Upgrade to ${PASS_KINDS[kind].label}`, quantity: 1, unitPrice: amount - fee },
      ],
      fees: fee,
    };
  },

  async recheck(db, { quote, user, now }) {
    await loadUpgrade(db, { passTypeId: quote.basket.passTypeId, passId: quote.refId, user, now });
  },

  async fulfil(tx, { quote, event, payment }) {
    const { passTypeId, kind, compDrinks } = quote.basket;
    const pass = await lockCoverPass(tx, {
      passId: quote.refId,
      userId: quote.userId,
      eventId: event.id,
    });
    const pricePaid = pass.pricePaid + quote.total - quote.fees;
    await tx.execute(sql`
      update passes set pass_type_id = ${passTypeId}, kind = ${kind}, price_paid = ${pricePaid},
        fee = fee + ${quote.fees}, commission = ${calculatePercentage(pricePaid, pass.commissionPct)},
        upgrade_payment_id = ${payment.id}, upgrade_amount = ${quote.total}, upgrade_fee = ${quote.fees},
        comp_drinks = ${compDrinks}, comps_remaining = ${compDrinks},
        comp_code = ${generatePassSecrets({ compDrinks }).compCode}
      where id = ${pass.id}`);
    tx.sendHint(getUserRoom(quote.userId), 'wallet');
    await returnStock(tx, [pass.passTypeId]);
    await takeStock(tx, { passTypeId, kind, quantity: 1 });
  },

  async describe(db, { quote, user, now }) {
    return {
      passes: await listHeldPasses(db, { userId: user.id, now }, sql`p.id = ${quote.refId}`),
    };
  },
};
