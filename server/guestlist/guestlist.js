import { formatCount } from '../../rules/text.js';
import { isRepeatedAttempt } from '../core/attempts.js';
import { ConflictError, ForbiddenError } from '../core/errors.js';
import { buildNameMatch } from '../core/nameSearch.js';
import { buildPage, PAGE_SIZE } from '../core/pagination.js';
import { getStaffRoom } from '../core/rooms.js';
import { empty, sql } from '../core/sql.js';
import { assertEventEditable, loadEvent } from '../events/eventState.js';

const STATUS_CONDITIONS = {
  all: sql`true`,
  expected: sql`g.arrived_count < g.party_size`,
  arrived: sql`g.arrived_count > 0`,
};

// Unless they hold one of `fullAccessRoles`, a promoter reaches only their own names.
function buildScope(user, fullAccessRoles) {
  if (user.roles.some((role) => fullAccessRoles.includes(role))) return sql`true`;
  return sql`g.promoter_id in (select id from memberships where user_id = ${user.id})`;
}

function buildReadScope(user, ownOnly) {
  return buildScope(user, ownOnly ? [] : ['manager', 'door']);
}

export async function listEntries(db, { user, eventId, q, status, ownOnly, cursor }) {
  const afterCursor = cursor
    ? sql`and (g.search_name, g.id) > (${cursor[0]}, ${cursor[1]})`
    : empty;
  const entries = await db.queryRows(sql`
    select g.*, (
      select u.name from memberships m join users u on u.id = m.user_id where m.id = g.promoter_id
    ) as promoter_name
    from guestlist_entries g
    where g.event_id = ${eventId} and ${buildReadScope(user, ownOnly)} and ${STATUS_CONDITIONS[status]}
      and ${buildNameMatch('g.search_name', q)} ${afterCursor}
    order by g.search_name, g.id limit ${PAGE_SIZE + 1}`);
  return buildPage(entries, (entry) => [entry.searchName, entry.id]);
}

export function getTotals(db, { user, eventId }) {
  return db.queryRow(sql`
    select coalesce(sum(party_size), 0) as people_count, coalesce(sum(arrived_count), 0) as arrived_count
    from guestlist_entries g where event_id = ${eventId} and ${buildReadScope(user)}`);
}

function toDuplicateKey({ searchName }) {
  return searchName.trim().split(/\s+/).sort().join(' ');
}

/** Flags each row whose name, in any word order, is on the caller's list or earlier in `rows`. */
export async function markDuplicates(db, { user, eventId, rows }) {
  const existingNames = await db.queryRows(sql`
    select search_name from guestlist_entries g where event_id = ${eventId} and ${buildReadScope(user)}`);
  const newNames = await db.queryRows(sql`
    select normalize_name(name) as search_name
    from unnest(${rows.map((row) => (row.error ? '' : row.guestName))}::text[]) with ordinality as r (name, index)
    order by index`);
  const seenKeys = new Set(existingNames.map(toDuplicateKey));
  return rows.map((row, index) => {
    const key = toDuplicateKey(newNames[index]);
    const isDuplicate = !row.error && seenKeys.has(key);
    seenKeys.add(key);
    return { ...row, isDuplicate };
  });
}

async function assertWithinCap(tx, { eventId, membershipId, guestlistCap }) {
  if (guestlistCap === null) return;
  const { peopleCount } = await tx.queryRow(sql`
    select sum(party_size) as people_count from guestlist_entries
    where promoter_id = ${membershipId} and event_id = ${eventId}`);
  if (peopleCount > guestlistCap) {
    throw new ConflictError(
      'guestlist_full',
      `Your list is capped at ${formatCount(guestlistCap, 'person', 'people')}, and this would make it ${peopleCount}.`,
    );
  }
}

/** Adds all of `entries` or none: to the caller's list if they promote the event, else as house names. */
export function addEntries(db, { user, eventId, entries, attemptId }) {
  return db.runTransaction(async (tx) => {
    if (await isRepeatedAttempt(tx, { attemptId, userId: user.id, eventId, entries })) return [];
    const assignment = await tx.queryRow(sql`
      select a.* from event_promoters a join memberships m on m.id = a.membership_id
      where a.event_id = ${eventId} and m.user_id = ${user.id} and a.active and m.active
      for no key update of a`);
    if (!assignment && !user.roles.includes('manager')) {
      throw new ForbiddenError('not_assigned', "You aren't promoting this event.");
    }
    assertEventEditable(await loadEvent(tx, eventId), tx.now);
    const addedEntries = await tx.queryRows(sql`
      insert into guestlist_entries (venue_id, event_id, promoter_id, guest_name, party_size, created_at)
      select ${user.venueId}, ${eventId}, ${assignment?.membershipId ?? null}, entry.*, ${tx.now}
      from json_to_recordset(${JSON.stringify(entries)}) as entry ("guestName" text, "partySize" integer)
      returning *`);
    if (assignment) await assertWithinCap(tx, assignment);
    tx.sendHint(getStaffRoom(user.venueId, 'door'), 'guestlist');
    return addedEntries;
  });
}

export async function deleteEntry(db, { user, entryId }) {
  const isOwnEntry = sql`g.id = ${entryId} and ${buildScope(user, ['manager'])}`;
  if (!(await db.queryRow(sql`select id from guestlist_entries g where ${isOwnEntry}`)))
    throw new ForbiddenError();
  const deletedRow = await db.queryRow(
    sql`delete from guestlist_entries g where ${isOwnEntry} and arrived_count = 0 returning id`,
  );
  if (!deletedRow) throw new ConflictError('already_arrived', 'This party has already arrived.');
  db.sendHint(getStaffRoom(user.venueId, 'door'), 'guestlist');
}

/** An entry is the user's own if it has their name and they hold one of its door passes. */
export async function eraseUserEntries(tx, userId) {
  const user = await tx.queryRow(sql`select name from users where id = ${userId}`);
  if (!user.name) return;
  await tx.execute(sql`
    update guestlist_entries g set guest_name = 'Deleted account'
    where g.id in (select origin_id from passes where user_id = ${userId})
      and ${buildNameMatch('g.search_name', user.name)}`);
}
