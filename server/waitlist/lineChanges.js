import { addMilliseconds } from '../../rules/time.js';
import { isInLine } from '../../rules/waitlist.js';
import { ConflictError } from '../core/errors.js';
import { getStaffRoom, getUserRoom, getWaitlistRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { sendMessage } from '../messages/sendMessage.js';
import { runDoorTransaction } from '../occupancy/admissions.js';
import { CALL_TIMEOUT_MS } from './lineStats.js';

const CLOSED_ENTRY_MESSAGES = {
  admitted: 'This party has already been admitted.',
  no_show: 'This party was marked as a no-show.',
  left: 'This party has left the line.',
};

export function assertInLine(entry) {
  if (!isInLine(entry)) throw new ConflictError('not_in_line', CLOSED_ENTRY_MESSAGES[entry.status]);
}

/** `entry` has `venueId`, `eventId` and `userId`. */
export function announceEntryChange(tx, entry) {
  tx.sendHint(getStaffRoom(entry.venueId, 'door'), 'waitlist');
  tx.sendHint(getWaitlistRoom(entry.eventId), 'waitlist');
  if (!entry.userId) return;
  tx.sendHint(getUserRoom(entry.userId), 'waitlist');
  tx.refreshRooms(entry.userId);
}

/** Takes the waiting and called entries that match `condition` out of the line. */
export async function closeEntries(tx, status, condition) {
  const entries = await tx.queryRows(sql`
    update waitlist_entries set status = ${status}, closed_at = ${tx.now}
    where status in ('waiting', 'called') and ${condition}
    returning venue_id, event_id, user_id`);
  for (const entry of entries) announceEntryChange(tx, entry);
  return entries.map((entry) => entry.userId);
}

/** Counts `headCount` people against the matching entry, and admits it if it is still in line. */
export async function markAdmitted(tx, condition, headCount) {
  await tx.execute(
    sql`update waitlist_entries set admitted_count = admitted_count + ${headCount} where ${condition}`,
  );
  await closeEntries(tx, 'admitted', condition);
}

export async function markNoShows(tx, event, condition) {
  const userIds = await closeEntries(tx, 'no_show', sql`event_id = ${event.id} and ${condition}`);
  await sendMessage(tx, userIds, {
    title: 'You missed your turn',
    body: `You are no longer in line for ${event.title}. Ask the door to put you back, or join again.`,
    path: `/waitlist/${event.id}`,
  });
}

function buildTimedOutCondition(now) {
  return sql`status = 'called' and called_at <= ${addMilliseconds(now, -CALL_TIMEOUT_MS)}`;
}

/** Runs `callback(tx, event)` alone on the event's line, after recording the calls that timed out. */
export function runLineTransaction(db, eventId, callback) {
  return runDoorTransaction(db, eventId, async (tx, event) => {
    await markNoShows(tx, event, buildTimedOutCondition(tx.now));
    return callback?.(tx, event);
  });
}

export async function recordTimedOutCalls({ db, clock }) {
  const rows = await db.queryRows(
    sql`select distinct event_id from waitlist_entries where ${buildTimedOutCondition(clock.now())}`,
  );
  for (const { eventId } of rows) await runLineTransaction(db, eventId);
}

export async function closeLine(tx, event) {
  await sendMessage(tx, await closeEntries(tx, 'left', sql`event_id = ${event.id}`), {
    title: 'The waitlist has closed',
    body: `The line for ${event.title} is no longer running.`,
    path: `/event/${event.id}`,
  });
}
