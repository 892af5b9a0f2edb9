import { formatCount } from '../../rules/text.js';
import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { sql } from '../core/sql.js';
import { buildInLineCondition } from './lineStats.js';

const FOLLOW_WINDOW_MS = 10 * MINUTE_MS;

/**
 * SQL for where a pass holder stands: `entry_id` is their entry in line, or their admitted entry whose
 * party may still follow, and `parties_ahead` counts the waiting parties that come first.
 */
export function buildHolderStandingQuery({ eventId, holderId, now }) {
  return sql`
    select own.id as entry_id,
      case when own.status in ('called', 'admitted') then 0 else (
        select count(*) from waitlist_entries ahead
        where ahead.event_id = ${eventId} and ahead.status = 'waiting'
          and (own.id is null or ahead.sequence_number < own.sequence_number))
      end as parties_ahead
    from (select) holder left join lateral (
      select w.id, w.status, w.sequence_number from waitlist_entries w
      where w.user_id = ${holderId} and w.event_id = ${eventId} and (
        ${buildInLineCondition('w', now)}
        or (w.status = 'admitted' and w.admitted_count < w.party_size
          and w.closed_at > ${addMilliseconds(now, -FOLLOW_WINDOW_MS)}))
      order by w.sequence_number limit 1) own on true`;
}

export function describeStanding({ entryId, partiesAhead }) {
  const ahead = `${formatCount(partiesAhead, 'party', 'parties')} ahead`;
  return entryId ? `Still on the waitlist: ${ahead}` : `Join the waitlist first: ${ahead}`;
}
