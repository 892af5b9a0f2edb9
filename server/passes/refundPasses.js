import { recordRefunds } from '../checkout/refunds.js';
import { getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { returnStock } from './stock.js';

// An upgraded pass was paid for twice, possibly by two people.
function listPassRefunds(pass) {
  return [
    {
      paymentId: pass.paymentId,
      refId: pass.id,
      amount: pass.pricePaid + pass.fee - pass.upgradeAmount,
      fees: pass.fee - pass.upgradeFee,
    },
    {
      paymentId: pass.upgradePaymentId,
      refId: pass.id,
      amount: pass.upgradeAmount,
      fees: pass.upgradeFee,
    },
  ];
}

/**
 * Refunds the active or used passes that match `condition` (SQL over `passes p`) and returns the stock
 * of the active ones. Returns `{ passes, refunds, userIds }`: the passes as they were before, and the
 * holders and payers, whom the caller must tell.
 */
export async function refundPasses(tx, condition, { reason, actorId }) {
  const passes = await tx.queryRows(sql`
    select p.* from passes p where p.status in ('active', 'used') and ${condition}
    order by p.id for no key update`);
  await tx.execute(sql`
    update passes set status = 'refunded' where id = any(${passes.map((pass) => pass.id)}::uuid[])`);
  const refunds = await recordRefunds(tx, passes.flatMap(listPassRefunds), { reason, actorId });
  const activePasses = passes.filter((pass) => pass.status === 'active');
  await returnStock(
    tx,
    activePasses.map((pass) => pass.passTypeId),
  );

  const holderIds = passes.map((pass) => pass.userId).filter(Boolean);
  const payerIds = refunds.map((refund) => refund.payerId).filter(Boolean);
  for (const holderId of holderIds) tx.sendHint(getUserRoom(holderId), 'wallet');
  return { passes, refunds, userIds: [...new Set([...holderIds, ...payerIds])] };
}
