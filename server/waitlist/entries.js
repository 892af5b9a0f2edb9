import { addMilliseconds } from '../../rules/time.js';
import { isInLine } from '../../rules/waitlist.js';
import { NotFoundError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { eventSummaryJson } from '../events/eventSummary.js';
import {
  buildInLineCondition,
  buildLineStatsQuery,
  CALL_TIMEOUT_MS,
  estimateWaitMinutes,
} from './lineStats.js';

const RECENT_ENTRY_COUNT = 30;
const eventEndColumn = sql`(select ends_at from events where id = w.event_id) as event_ends_at`;

// Deadlines are judged here, so the status is right before a sweep records it.
function getEntryStatus({ status, eventEndsAt, callExpiresAt }, now) {
  if (callExpiresAt && now >= callExpiresAt) return 'no_show';
  return isInLine({ status }) && now >= eventEndsAt ? 'left' : status;
}

function toEntry(row, now) {
  const callExpiresAt =
    row.status === 'called' ? addMilliseconds(row.calledAt, CALL_TIMEOUT_MS) : null;
  const status = getEntryStatus({ ...row, callExpiresAt }, now);
  return { ...row, status, callExpiresAt, position: isInLine({ status }) ? row.position : null };
}

/**
 * Of the entries that match `condition` (SQL over `waitlist_entries w`), the one that was in line last.
 * That is not always the one that joined last, because a no-show can be put back.
 */
async function findEntry(db, condition, now) {
  const row = await db.queryRow(sql`
    select w.*, ${eventEndColumn}, line.admit_interval_seconds,
      (select count(*) from waitlist_entries ahead
        where ahead.event_id = w.event_id and ahead.sequence_number <= w.sequence_number
          and ${buildInLineCondition('ahead', now)}) as position
    from (
      select * from waitlist_entries w where ${condition}
      order by closed_at desc nulls first, sequence_number desc limit 1) w,
    lateral (${buildLineStatsQuery(sql`w.event_id`, now)}) line`);
  if (!row) return null;
  const entry = toEntry(row, now);
  return {
    ...entry,
    estimatedWaitMinutes: entry.position && estimateWaitMinutes(entry.position, row),
  };
}

export function loadEntry(db, entryId, now) {
  return findEntry(db, sql`w.id = ${entryId}`, now);
}

export function findUserEntry(db, { eventId, userId }, now) {
  return findEntry(db, sql`w.user_id = ${userId} and w.event_id = ${eventId}`, now);
}

export async function loadUserEntry(db, owner, now) {
  const entry = await findUserEntry(db, owner, now);
  if (!entry) throw new NotFoundError("You haven't joined this waitlist.");
  return entry;
}

export function listUserLines({ db, clock }, userId) {
  const now = clock.now();
  return db.queryRows(sql`
    select w.id, w.status, ${eventSummaryJson} as event
    from waitlist_entries w join events e on e.id = w.event_id join venues v on v.id = e.venue_id
    where w.user_id = ${userId} and ${buildInLineCondition('w', now)} and e.ends_at > ${now}`);
}

/** `view` is `line` for the queue in order, or `recent` for the latest admitted and no-show parties. */
export async function listDoorEntries({ db, clock }, eventId, view) {
  const now = clock.now();
  const inLine = buildInLineCondition('w', now);
  const clauses =
    view === 'line'
      ? sql`${inLine} order by w.sequence_number`
      : sql`w.status in ('admitted', 'no_show') and w.closed_at is not null
          order by w.closed_at desc limit ${RECENT_ENTRY_COUNT}`;
  const rows = await db.queryRows(sql`
    select w.id, w.event_id, w.status, w.party_size, w.joined_at, w.called_at, ${eventEndColumn},
      coalesce((select name from users where id = w.user_id), w.guest_name, 'Guest') as name,
      (select count(*) from passes
        where user_id = w.user_id and event_id = w.event_id and status = 'active') as pass_count
    from waitlist_entries w where w.event_id = ${eventId} and ${clauses}`);
  return rows.map((row, index) => toEntry({ ...row, position: index + 1 }, now));
}
