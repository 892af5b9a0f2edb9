import { sql } from '../core/sql.js';

/**
 * Records a staff action for the manager's log. `action` is one of refund, void, override,
 * free_entry, turn_away, reprice, role_change, cancel_event, count_correction or payout. `summary`
 * must not name a person: pass the affected user as `subjectId`.
 */
export async function logActivity(
  tx,
  { venueId, eventId = null, actorId, subjectId = null, action, summary },
) {
  await tx.execute(sql`
    insert into activity_log (venue_id, event_id, actor_id, subject_id, action, summary, created_at)
    values (${venueId}, ${eventId}, ${actorId}, ${subjectId}, ${action}, ${summary}, ${tx.now})`);
}
