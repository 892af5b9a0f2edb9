import { buildUserMatch } from '../core/nameSearch.js';
import { sql } from '../core/sql.js';

const MAX_RESULT_COUNT = 30;

// Enough to tell two people with one name apart.
function maskEmail(email) {
  return email.replace(/^(.{1,2})[^@]*/, '$1•••');
}

/** Finds an event's passes by the holder's name or whole e-mail address. */
export async function findPasses(db, eventId, searchText) {
  // The LIMIT keeps the planner from starting with every user who has a common name.
  const passes = await db.queryRows(sql`
    select p.id, p.kind, p.status, u.name, u.email
    from passes p, lateral (select * from users where id = p.user_id limit 1) u
    where p.event_id = ${eventId} and ${buildUserMatch(searchText)}
    order by u.search_name, p.status, p.id limit ${MAX_RESULT_COUNT}`);
  return passes.map((pass) => ({ ...pass, maskedEmail: maskEmail(pass.email) }));
}
