import pMap from 'p-map';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../rules/time.js';
import { sql } from '../core/sql.js';
import { lookUpCharge } from './confirmCheckout.js';
import { CHECKOUT_LIFETIME_MS, loadSale } from './sales.js';
import { settleSale } from './settleSale.js';

// The app normally confirms within this time, so the sweep does not compete with it.
const CONFIRM_GRACE_PERIOD_MS = 3 * SECOND_MS;
// A charge can still arrive for an expired checkout, and must then be refunded.
const LATE_CHARGE_WINDOW_MS = 2 * DAY_MS;
const EXPIRED_BATCH_SIZE = 100;
const LOOKUP_CONCURRENCY = 8;

// Every unexpired checkout, plus the expired ones that were looked up least recently.
function listCheckoutsToLookUp(db, now) {
  const expiredBefore = addMilliseconds(now, -CHECKOUT_LIFETIME_MS);
  return db.queryRows(sql`
    with expired as (
      update payments set looked_up_at = ${now}
      where id in (
        select id from payments where status = 'pending' and created_at < ${expiredBefore}
        order by looked_up_at nulls first limit ${EXPIRED_BATCH_SIZE} for update skip locked)
      returning id, quote_id, product_ref, created_at)
    select id, quote_id, product_ref, created_at from payments
    where status = 'pending' and created_at >= ${expiredBefore}
      and created_at not between ${addMilliseconds(now, -CONFIRM_GRACE_PERIOD_MS)}
        and ${addMilliseconds(now, CONFIRM_GRACE_PERIOD_MS)}
    union all select * from expired`);
}

async function reconcileCheckout(context, { id, quoteId, productRef, createdAt }) {
  const charge = productRef ? await lookUpCharge(context, { productRef }) : { status: 'unpaid' };
  if (charge.status === 'succeeded') {
    await settleSale(context, await loadSale(context, quoteId), charge);
  } else if (
    charge.status === 'unpaid' &&
    context.clock.now() - createdAt > LATE_CHARGE_WINDOW_MS
  ) {
    await context.db.execute(
      sql`update payments set status = 'failed' where id = ${id} and status = 'pending'`,
    );
  }
}

/** Settles paid checkouts whose phone never came back to confirm. */
export async function reconcilePendingCheckouts(context) {
  const checkouts = await listCheckoutsToLookUp(context.db, context.clock.now());
  await pMap(checkouts, (checkout) => reconcileCheckout(context, checkout), {
    concurrency: LOOKUP_CONCURRENCY,
    stopOnError: false,
  });
}
