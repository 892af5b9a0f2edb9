import { isInLine } from '../../rules/waitlist.js';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEntryAge, assertEventOpen } from '../events/eventState.js';
import { findEventId } from '../events/eventTransactions.js';
import { sendMessage } from '../messages/sendMessage.js';
import { findUserEntry, loadEntry, loadUserEntry } from './entries.js';
import {
  announceEntryChange,
  assertInLine,
  closeEntries,
  markNoShows,
  runLineTransaction,
} from './lineChanges.js';
import { buildLineStatsQuery } from './lineStats.js';

const MAX_LINE_LENGTH = 5000;

function assertLineOpen(event, now) {
  assertEventOpen(event, now);
  if (!event.waitlistEnabled) throw new ConflictError('no_waitlist', 'This event has no waitlist.');
  if (now < event.tonightFrom)
    throw new ConflictError('too_early', 'The waitlist opens on the day of the event.');
}

async function assertNotInLine(tx, owner, message) {
  if (isInLine(await findUserEntry(tx, owner, tx.now)))
    throw new ConflictError('already_in_line', message);
}

/** Adds `user`'s party, or a walk-up party under `guestName`. */
export function joinLine(db, { eventId, user, guestName = null, partySize }) {
  return runLineTransaction(db, eventId, async (tx, event) => {
    assertLineOpen(event, tx.now);
    if (user) {
      assertEntryAge(event, user);
      await assertNotInLine(tx, { eventId, userId: user.id }, 'You are already in this line.');
    }
    const stats = await tx.queryRow(buildLineStatsQuery(eventId, tx.now));
    if (stats.waitlistLength >= MAX_LINE_LENGTH)
      throw new ConflictError('line_full', 'The line is full.');
    const entry = await tx.queryRow(sql`
      insert into waitlist_entries (venue_id, event_id, user_id, guest_name, party_size, status,
        joined_at)
      values (${event.venueId}, ${eventId}, ${user?.id ?? null}, ${guestName}, ${partySize}, 'waiting',
        ${tx.now})
      returning *`);
    announceEntryChange(tx, entry);
    return loadEntry(tx, entry.id, tx.now);
  });
}

export function leaveLine(db, owner) {
  return runLineTransaction(db, owner.eventId, async (tx) => {
    const entry = await loadUserEntry(tx, owner, tx.now);
    if (entry.status !== 'left') assertInLine(entry);
    await closeEntries(tx, 'left', sql`id = ${entry.id}`);
    return loadEntry(tx, entry.id, tx.now);
  });
}

export function callNextParty(db, eventId) {
  return runLineTransaction(db, eventId, async (tx, event) => {
    assertEventOpen(event, tx.now);
    const entry = await tx.queryRow(sql`
      update waitlist_entries set status = 'called', called_at = ${tx.now}
      where id = (
        select id from waitlist_entries where event_id = ${eventId} and status = 'waiting'
        order by sequence_number limit 1 for update)
      returning *`);
    if (!entry) throw new ConflictError('line_empty', 'Nobody is waiting.');
    announceEntryChange(tx, entry);
    await sendMessage(tx, [entry.userId], {
      title: "It's your turn",
      body: `Come to the door at ${event.venueName} within 10 minutes.`,
      path: `/waitlist/${eventId}`,
    });
    return loadEntry(tx, entry.id, tx.now);
  });
}

/** Runs `callback(tx, event, entry)` in the entry's line transaction and returns the entry after it. */
export async function changeEntry(db, entryId, callback) {
  const eventId = await findEventId(db, 'waitlist_entries', entryId);
  return runLineTransaction(db, eventId, async (tx, event) => {
    await callback(tx, event, await loadEntry(tx, entryId, tx.now));
    return loadEntry(tx, entryId, tx.now);
  });
}

export function markNoShow(db, entryId) {
  return changeEntry(db, entryId, async (tx, event, entry) => {
    if (entry.status !== 'no_show') assertInLine(entry);
    await markNoShows(tx, event, sql`id = ${entryId}`);
  });
}

/** Puts a no-show back at its original rank. */
export function restoreEntry(db, entryId) {
  return changeEntry(db, entryId, async (tx, event, entry) => {
    assertLineOpen(event, tx.now);
    if (entry.status !== 'no_show')
      throw new ConflictError('not_no_show', 'Only a no-show can be put back.');
    await assertNotInLine(tx, entry, 'This guest has already joined the line again.');
    await tx.execute(sql`
      update waitlist_entries set status = 'waiting', called_at = null, closed_at = null
      where id = ${entryId}`);
    announceEntryChange(tx, entry);
  });
}
