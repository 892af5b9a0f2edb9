import { z } from 'zod';
import { createBatchedQuery } from '../core/batchedQuery.js';
import { signQr } from '../core/secrets.js';
import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { eventSummaryJson, eventSummaryReply } from '../events/eventSummary.js';

/** A pass without its secrets, as staff see it. */
export const passReply = z.object({
  id: z.string(),
  eventId: z.string(),
  passTypeId: z.string().nullable(),
  kind: z.string(),
  status: z.string(),
  pricePaid: z.number(),
  compDrinks: z.number(),
  compsRemaining: z.number(),
});

export const heldPassReply = passReply.extend({
  fee: z.number(),
  scannedAt: z.string().nullable(),
  hasTransferLink: z.boolean(),
  qr: z.string(),
  code: z.string(),
  compQr: z.string().optional(),
  compCode: z.string().optional(),
  event: eventSummaryReply,
});

export const isTransferable = sql`p.status in ('active', 'used')`;

/** SQL over `passes p` that is true while the pass has a transfer link that can be claimed. */
export function buildOpenLinkCondition(now) {
  return sql`(p.transfer_expires_at > ${now} and ${isTransferable})`;
}

// The only reader of a pass's QR and codes, so they reach nobody but its current holder.
function buildHeldPassesQuery({ userId, now }, condition) {
  return sql`
    select coalesce(json_agg(pass), '[]') as passes from (
      select p.id, p.event_id as "eventId", p.pass_type_id as "passTypeId", p.kind, p.status, p.fee,
        p.price_paid as "pricePaid", p.comp_drinks as "compDrinks", p.comps_remaining as "compsRemaining",
        p.scanned_at as "scannedAt", p.qr_secret as "qrSecret", p.code, p.comp_code as "compCode",
        ${buildOpenLinkCondition(now)} is true as "hasTransferLink", v.timezone,
        ${eventSummaryJson} as event
      from passes p join events e on e.id = p.event_id join venues v on v.id = e.venue_id
      where p.user_id = ${userId} and ${condition}
      order by e.starts_at, p.created_at, p.id) pass`;
}

function toHeldPass(pass) {
  return {
    qr: signQr('pass', pass),
    compQr: pass.compCode ? signQr('comp', pass) : undefined,
    ...pass,
    scannedAt: pass.scannedAt && toLocalIso(new Date(pass.scannedAt), pass.timezone),
    compCode: pass.compCode ?? undefined,
  };
}

/** `holder` is `{ userId, now }`, and `condition` is SQL over `passes p`. */
export async function listHeldPasses(db, holder, condition) {
  const { passes } = await db.queryRow(buildHeldPassesQuery(holder, condition));
  return passes.map(toHeldPass);
}

const findPurchasedPassesRow = createBatchedQuery(
  { userId: 'uuid', paymentId: 'uuid' },
  ({ userId, paymentId }, { now }) =>
    buildHeldPassesQuery({ userId, now }, sql`p.payment_id = ${paymentId}`),
);

/** The passes of `purchase`, `{ userId, paymentId, now }`, that the user still holds. */
export async function listPurchasedPasses(db, purchase) {
  const { passes } = await findPurchasedPassesRow(db, purchase);
  return passes.map(toHeldPass);
}
