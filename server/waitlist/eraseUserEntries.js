import { buildNameMatch } from '../core/nameSearch.js';
import { sql } from '../core/sql.js';
import { closeEntries } from './lineChanges.js';

// A walk-up entry is the user's own if it has their name and they hold one of its door passes.
async function eraseWalkUpNames(tx, userId) {
  const user = await tx.queryRow(sql`select name from users where id = ${userId}`);
  if (!user.name) return;
  await tx.execute(sql`
    update waitlist_entries set guest_name = null
    where id in (select origin_id from passes where user_id = ${userId})
      and ${buildNameMatch('normalize_name(guest_name)', user.name)}`);
}

/** Takes a deleted account out of every line, leaving no no-show that the door could put back. */
export async function eraseUserEntries(tx, userId) {
  await tx.execute(
    sql`update waitlist_entries set status = 'left' where user_id = ${userId} and status = 'no_show'`,
  );
  await closeEntries(tx, 'left', sql`user_id = ${userId}`);
  await eraseWalkUpNames(tx, userId);
}
