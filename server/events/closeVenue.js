import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { announceAccessChange } from '../staff/memberships.js';
import { cancelEvent } from './cancelEvent.js';

function listOpenEvents(db, venueId, now) {
  return db.queryRows(sql`
    select id from events
    where venue_id = ${venueId} and status in ('draft', 'published') and ends_at > ${now}`);
}

/** Cancels the venue's open events, with their refunds, then removes its whole team. */
export async function closeVenue(context, { user, venueId }) {
  for (const event of await listOpenEvents(context.db, venueId, context.clock.now())) {
    await cancelEvent(context, { user, eventId: event.id });
  }
  await context.db.runTransaction(async (tx) => {
    await tx.execute(sql`update venues set closed_at = ${tx.now} where id = ${venueId}`);
    if ((await listOpenEvents(tx, venueId, tx.now)).length > 0) {
      throw new ConflictError('has_open_events', 'An event was just added. Try again.');
    }
    await tx.execute(sql`delete from invites where venue_id = ${venueId}`);
    const members = await tx.queryRows(
      sql`update memberships set active = false where venue_id = ${venueId} returning user_id`,
    );
    for (const { userId } of members) announceAccessChange(tx, userId);
  });
}
