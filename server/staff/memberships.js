import { ROLE_LABELS } from '../../rules/roles.js';
import { logActivity } from '../activity/logActivity.js';
import { ConflictError, NotFoundError, ValidationError } from '../core/errors.js';
import { getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { lockVenue } from '../venues/venues.js';

export function listMembers(db, venueId) {
  return db.queryRows(sql`
    select m.*, u.name, u.email from memberships m join users u on u.id = m.user_id
    where m.venue_id = ${venueId} and m.active order by u.search_name, m.role`);
}

export function listSolelyManagedVenues(db, userId) {
  return db.queryRows(sql`
    select v.id, v.name from memberships m join venues v on v.id = m.venue_id
    where m.user_id = ${userId} and m.role = 'manager' and m.active and not exists (
      select from memberships other
      where other.venue_id = m.venue_id and other.role = 'manager' and other.active and other.id <> m.id)`);
}

export function announceAccessChange(tx, userId) {
  tx.refreshRooms(userId);
  tx.sendHint(getUserRoom(userId), 'profile');
}

export function upsertMembership(tx, { userId, venueId, role, commissionPct, active = true }) {
  announceAccessChange(tx, userId);
  return tx.queryRow(sql`
    insert into memberships (user_id, venue_id, role, commission_pct, active)
    values (${userId}, ${venueId}, ${role}, ${commissionPct}, ${active})
    on conflict (user_id, venue_id, role)
      do update set active = excluded.active, commission_pct = excluded.commission_pct
    returning *`);
}

function describeChange(before, after) {
  if (before.active !== after.active)
    return `${after.active ? 'Restored' : 'Removed'} as ${ROLE_LABELS[after.role]}`;
  if (before.role !== after.role)
    return `Changed role from ${ROLE_LABELS[before.role]} to ${ROLE_LABELS[after.role]}`;
  return `Changed commission from ${before.commissionPct}% to ${after.commissionPct}%`;
}

async function revokeManagerAccess(tx, { userId, venueId }) {
  const remainingManager = await tx.queryRow(sql`
    select id from memberships where venue_id = ${venueId} and role = 'manager' and active limit 1`);
  if (!remainingManager) {
    throw new ConflictError(
      'last_manager',
      'A venue needs a manager. Make someone else a manager first.',
    );
  }
  await tx.execute(sql`delete from invites where venue_id = ${venueId} and created_by = ${userId}`);
}

// Someone who holds or has held the new role keeps its commission unless `fields` sets one.
async function changeRole(tx, before, fields) {
  if (!before.active || fields.active === false) {
    throw new ValidationError({ role: 'Only someone on the team can be given another role.' });
  }
  await tx.execute(sql`update memberships set active = false where id = ${before.id}`);
  const existingTerms = await tx.queryRow(sql`
    select commission_pct from memberships
    where user_id = ${before.userId} and venue_id = ${before.venueId} and role = ${fields.role}`);
  return upsertMembership(tx, { ...before, ...existingTerms, ...fields });
}

/** A role change returns the new role's membership; the old one stays, inactive, with its history. */
export function updateMembership({ db }, { user, membershipId, fields }) {
  return db.runTransaction(async (tx) => {
    // Without the lock, two managers could remove each other at once.
    await lockVenue(tx, user.venueId);
    const before = await tx.queryRow(sql`
      select m.* from memberships m join users u on u.id = m.user_id
      where m.id = ${membershipId} and u.deleted_at is null`);
    if (!before) throw new NotFoundError('That account has been deleted.');
    if (Object.entries(fields).every(([name, value]) => before[name] === value)) return before;

    const isRoleChange = fields.role !== undefined && fields.role !== before.role;
    const after = isRoleChange
      ? await changeRole(tx, before, fields)
      : await upsertMembership(tx, { ...before, ...fields });
    const isStillManager = after.active && after.role === 'manager';
    if (before.role === 'manager' && !isStillManager) await revokeManagerAccess(tx, before);
    await logActivity(tx, {
      venueId: before.venueId,
      actorId: user.id,
      subjectId: before.userId,
      action: 'role_change',
      summary: describeChange(before, after),
    });
    return after;
  });
}

export async function removeUserMemberships(tx, userId) {
  await tx.execute(sql`
    select from venues where id in (select venue_id from memberships where user_id = ${userId})
    order by id for no key update`);
  const [venue] = await listSolelyManagedVenues(tx, userId);
  if (venue) {
    throw new ConflictError(
      'last_manager',
      `You are the only manager of ${venue.name}. Hand it over or close it first.`,
    );
  }
  await tx.execute(sql`update memberships set active = false where user_id = ${userId}`);
  await tx.execute(sql`delete from invites where created_by = ${userId}`);
}
