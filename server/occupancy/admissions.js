import { formatCount } from '../../rules/text.js';
import { logActivity } from '../activity/logActivity.js';
import { ConflictError } from '../core/errors.js';
import { getStaffRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { loadEvent } from '../events/eventState.js';

/** Serializes the event's admissions. Take it before locking a waitlist entry, booking or pass. */
export function lockDoorCount(tx, eventId) {
  return tx.queryRow(sql`select inside from door_counts where event_id = ${eventId} for update`);
}

/** Runs `callback(tx, event)` while holding the event's door lock. */
export function runDoorTransaction(db, eventId, callback) {
  return db.runEventTransaction(eventId, async (tx) => {
    await lockDoorCount(tx, eventId);
    return callback(tx, await loadEvent(tx, eventId));
  });
}

export function assertRoomFor({ inside, capacity }, headCount, override) {
  if (inside + headCount > capacity && !override)
    throw new ConflictError('venue_full', 'Venue full');
}

export function logOverride(tx, { event, staffId, summary }) {
  return logActivity(tx, {
    venueId: event.venueId,
    eventId: event.id,
    actorId: staffId,
    action: 'override',
    summary,
  });
}

/** CTEs that record an admission and adjust the head count, provided that `condition` holds. */
export function buildAdmissionCtes(
  { event, headCount, source, staffId, now },
  condition = sql`true`,
) {
  return sql`
    admission as (
      insert into admissions (event_id, source, head_count, staff_id, created_at)
      select ${event.id}, ${source}, ${headCount}, ${staffId}, ${now} where ${condition}
    ), door_count as (
      update door_counts set inside = greatest(0, inside + ${headCount})
      where event_id = ${event.id} and ${condition} returning inside)`;
}

function recordAdmission(tx, admission) {
  tx.sendHint(getStaffRoom(admission.event.venueId, 'door'), 'door');
  return tx.queryRow(
    sql`with ${buildAdmissionCtes({ now: tx.now, ...admission })} select inside from door_count`,
  );
}

/** Counts people in. Past capacity it throws, which rolls back, unless `override` is set. */
export async function admitPeople(tx, { event, headCount, source, staffId, override }) {
  const { inside } = await recordAdmission(tx, { event, headCount, source, staffId });
  assertRoomFor({ inside: inside - headCount, capacity: event.capacity }, headCount, override);
  if (inside > event.capacity) {
    const summary = `Admitted ${formatCount(headCount, 'person', 'people')} while the venue was full`;
    await logOverride(tx, { event, staffId, summary });
  }
}

/** Takes back an admission. It is dated `admittedAt`, so no hour shows a negative number of entries. */
export async function undoAdmission(tx, { event, headCount, source, staffId, admittedAt }) {
  await recordAdmission(tx, { event, headCount: -headCount, source, staffId, now: admittedAt });
}
