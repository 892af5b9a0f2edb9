import { z } from 'zod';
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

/**
 * The only reader of a pass's QR and codes, so they reach nobody but its current holder.
 * `condition` is SQL over `passes p` and `events e`.
 */
export async function listHeldPasses(db, { userId, now }, condition) {
  const passes = await db.queryRows(sql`
    select p.id, p.event_id, p.pass_type_id, p.kind, p.status, p.price_paid, p.fee, p.comp_drinks,
      p.comps_remaining, p.scanned_at, p.qr_secret, p.code, p.comp_code, v.timezone,
      ${buildOpenLinkCondition(now)} is true as has_transfer_link,
      ${eventSummaryJson} as event
    from passes p join events e on e.id = p.event_id join venues v on v.id = e.venue_id
    where p.user_id = ${userId} and ${condition}
    order by e.starts_at, p.created_at, p.id`);
  return passes.map((pass) => ({
    ...pass,
    scannedAt: toLocalIso(pass.scannedAt, pass.timezone),
    qr: signQr('pass', pass),
    compQr: pass.compCode ? signQr('comp', pass) : undefined,
    compCode: pass.compCode ?? undefined,
  }));
}
