import { ValidationError } from '../core/errors.js';
import { buildAssignments, sql } from '../core/sql.js';

export async function getProfile(db, userId) {
  const user = await db.queryRow(sql`
    select id, email, name, phone, dob, created_at, password_hash is not null as has_password
    from users where id = ${userId}`);
  const memberships = await db.queryRows(sql`
    select m.id, m.venue_id, m.role, m.commission_pct, v.name as venue_name, v.currency
    from memberships m join venues v on v.id = m.venue_id
    where m.user_id = ${userId} and m.active
    order by v.name, array_position(array['manager', 'door', 'bar', 'promoter'], m.role)`);
  return { ...user, memberships };
}

export async function updateProfile(db, user, { dob = user.dob, ...fields }) {
  if (dob !== user.dob) throw new ValidationError({ dob: "Your date of birth can't be changed." });
  await db.execute(sql`update users set ${buildAssignments(fields)} where id = ${user.id}`);
  return getProfile(db, user.id);
}
