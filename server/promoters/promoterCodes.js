import { ApiError } from '../core/errors.js';
import { sql } from '../core/sql.js';

/** Returns `{ promoterId, commissionPct }` for a normalized code, or throws. */
export async function resolvePromoterCode(db, { eventId, code }) {
  const promoter = await db.queryRow(sql`
    select m.id as promoter_id, m.commission_pct
    from event_promoters assignment join memberships m on m.id = assignment.membership_id
    where assignment.event_id = ${eventId} and assignment.code = ${code}
      and assignment.active and m.active and m.role = 'promoter'`);
  if (promoter) return promoter;
  const message = "That promoter code isn't valid for this event.";
  throw new ApiError(400, 'invalid_promoter_code', message, { promoterCode: message });
}
