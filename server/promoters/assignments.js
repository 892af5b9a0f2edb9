import { ValidationError } from '../core/errors.js';
import { generateCode } from '../core/secrets.js';
import { sql } from '../core/sql.js';

const PROMOTER_CODE_LENGTH = 6;

/** Returns the assignment's id. Assigning again keeps the code, and the cap unless one is given. */
export function assignPromoter(db, { venueId, eventId, membershipId, guestlistCap }) {
  return db.runTransaction(async (tx) => {
    const newCap = guestlistCap === undefined ? sql`a.guestlist_cap` : sql`excluded.guestlist_cap`;
    const assignment = await tx.queryRow(sql`
      insert into event_promoters as a (venue_id, event_id, membership_id, code, guestlist_cap)
      select venue_id, ${eventId}, id, ${generateCode(PROMOTER_CODE_LENGTH)}, ${guestlistCap ?? null}
      from memberships where id = ${membershipId} and venue_id = ${venueId} and role = 'promoter' and active
      on conflict (membership_id, event_id) do update set active = true, guestlist_cap = ${newCap}
      returning id`);
    if (!assignment)
      throw new ValidationError({ membershipId: "Choose one of this venue's promoters." });
    return assignment.id;
  });
}

/** The code stops working; commission already earned stays on the ledger. */
export function unassignPromoter(db, assignmentId) {
  return db.execute(sql`update event_promoters set active = false where id = ${assignmentId}`);
}
