import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { raw, sql } from '../core/sql.js';

export const CALL_TIMEOUT_MS = 10 * MINUTE_MS;
const MEASUREMENT_WINDOW_MS = 30 * MINUTE_MS;
const DEFAULT_INTERVAL_SECONDS = 120;

/** SQL that is true while the entry aliased `alias` is waiting, or called and not yet timed out. */
export function buildInLineCondition(alias, now) {
  const entry = raw(alias);
  return sql`(${entry}.status in ('waiting', 'called')
    and (${entry}.status = 'waiting' or ${entry}.called_at > ${addMilliseconds(now, -CALL_TIMEOUT_MS)}))`;
}

/** `eventId` is a value or SQL. The interval is null with fewer than two recent admissions. */
export function buildLineStatsQuery(eventId, now) {
  return sql`
    select
      (select count(*) from waitlist_entries queued
        where queued.event_id = ${eventId} and ${buildInLineCondition('queued', now)}
      ) as waitlist_length,
      date_part('epoch', max(closed_at) - min(closed_at)) / nullif(count(*) - 1, 0)
        as admit_interval_seconds
    from waitlist_entries
    where event_id = ${eventId} and status = 'admitted'
      and closed_at > ${addMilliseconds(now, -MEASUREMENT_WINDOW_MS)}`;
}

export function estimateWaitMinutes(position, { admitIntervalSeconds }) {
  return Math.max(
    1,
    Math.round((position * (admitIntervalSeconds ?? DEFAULT_INTERVAL_SECONDS)) / 60),
  );
}

/** The wait for someone who joins now, or null while nothing has been measured. */
export function calculateMeasuredWait(stats) {
  if (stats.admitIntervalSeconds === null) return null;
  return stats.waitlistLength === 0 ? 0 : estimateWaitMinutes(stats.waitlistLength + 1, stats);
}
