import { advanceClock, waitUntil } from '../../dev/server/client/index.js';
import { SECOND_MS } from '../../rules/time.js';
import { sql } from '../../server/core/sql.js';
import { endEvent } from './floorActions.js';

/** Ends the event, and waits for the server's own sweeps and jobs to settle every charge and refund. */
export async function finishNight(db, { server, event }, waitOptions) {
  async function hasNoRow(query) {
    return (await db.queryRows(query)).length === 0;
  }

  // Skips the time that the sweep leaves to the app's own confirm.
  await advanceClock(server, 10 * SECOND_MS);
  await waitUntil(
    () =>
      hasNoRow(sql`
        select p.id from payments p join dev.charges c using (product_ref)
        where p.venue_id = ${event.venueId} and c.provider_ref is not null and p.settled_at is null`),
    waitOptions,
  );
  await endEvent({ server, event });
  await waitUntil(
    () =>
      hasNoRow(sql`
        select id from events where venue_id = ${event.venueId} and status = 'published'
        union all select id from refunds where venue_id = ${event.venueId} and status = 'pending'`),
    waitOptions,
  );
}
