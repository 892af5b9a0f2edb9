import { formatCount } from '../../rules/text.js';
import { logActivity } from '../activity/logActivity.js';
import { ConflictError } from '../core/errors.js';
import { getStaffRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';

/** Serializes the event's admissions. Take it before locking a waitlist entry, booking or pass. */
export function lockDoorCount(tx, eventId) {
  return tx.queryRow(sql`select inside from door_counts where event_id = ${eventId} for update`);
}

async function recordAdmission(tx, { event, headCount, source, staffId }) {
  tx.sendHint(getStaffRoom(event.venueId, 'door'), 'door');
  return tx.queryRow(sql`
    with admission as (
      insert into admissions (event_id, source, head_count, staff_id, created_at)
      values (${event.id}, ${source}, ${headCount}, ${staffId}, ${tx.now}))
    update door_counts set inside = greatest(0, inside + ${headCount})
    where event_id = ${event.id} returning inside`);
}

/** Counts people in. Past capacity it throws, which rolls back, unless `override` is set. */
export async function admitPeople(tx, { event, headCount, source, staffId, override = false }) {
  const { inside } = await recordAdmission(tx, { event, headCount, source, staffId });
  if (inside <= event.capacity) return;
  if (!override) throw new ConflictError('venue_full', 'Venue full');
  await logActivity(tx, {
    venueId: event.venueId,
    eventId: event.id,
    actorId: staffId,
    action: 'override',
    summary: `Admitted ${formatCount(headCount, 'person', 'people')} while the venue was full`,
  });
}

/** Takes back an admission that was a mistake or was refused at the door. */
export async function undoAdmission(tx, { event, headCount, source, staffId }) {
  await recordAdmission(tx, { event, headCount: -headCount, source, staffId });
}
