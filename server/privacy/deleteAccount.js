import { getProfile } from '../accounts/profile.js';
import { deleteOtherSessions } from '../accounts/sessions.js';
import { runFeatureHooks } from '../core/hooks.js';
import { sql } from '../core/sql.js';
import { listSolelyManagedVenues } from '../staff/memberships.js';

export async function previewDeletion({ db, clock }, userId) {
  const now = clock.now();
  const counts = await db.queryRow(sql`
    select
      (select count(*) from passes
        where user_id = ${userId} and status = 'active' and event_ends_at > ${now}) as unused_pass_count,
      (select count(*) from bookings b join events e on e.id = b.event_id
        where b.user_id = ${userId} and b.status in ('confirmed', 'seated') and e.ends_at > ${now})
        as open_booking_count`);
  return { ...counts, solelyManagedVenues: await listSolelyManagedVenues(db, userId) };
}

/** Erases the user's personal data and returns their profile as it was. */
export function deleteAccount(context, user) {
  return context.db.runTransaction(async (tx) => {
    const profile = await getProfile(tx, user.id);
    await runFeatureHooks(context, 'onAccountDeleted', tx, user.id);
    await tx.execute(sql`delete from sign_in_codes where email = ${user.email}`);
    await tx.execute(sql`
      update users
      set email = null, name = null, phone = null, dob = null, password_hash = null, deleted_at = ${tx.now}
      where id = ${user.id}`);
    // After the update, which waits for a password sign-in in progress.
    await deleteOtherSessions(tx, user.id);
    return { ...profile, ...user };
  });
}
