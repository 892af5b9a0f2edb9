import { formatTime, HOUR_MS } from '../../rules/time.js';
import { raw, sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { sumFields } from './sumFields.js';

// A night's hours in order, from 06:00 round to 05:00.
const HOUR_LABELS = Array.from(
  { length: 24 },
  (_value, index) => `${String((index + 6) % 24).padStart(2, '0')}:00`,
);
const MAX_ELAPSED_HOURS = 48;

/** SQL for the start of the venue-local hour that holds `column`. Needs `events e`. */
export function buildHourStart(column) {
  return sql`date_bin('1 hour', ${raw(column)}, e.tonight_from)`;
}

// Elapsed hours: when the clocks go back 01:00 appears twice, and when they go forward 02:00 does not.
function groupByElapsedHour(rows, getLabel) {
  const firstTime = rows[0].hourStart.getTime();
  const hourCount = Math.floor((rows.at(-1).hourStart - firstTime) / HOUR_MS) + 1;
  return Array.from({ length: hourCount }, (_value, index) => {
    const time = firstTime + index * HOUR_MS;
    return {
      hour: getLabel(new Date(time)),
      rows: rows.filter((row) => row.hourStart.getTime() === time),
    };
  });
}

function groupByHourOfDay(rows, getLabel) {
  const buckets = HOUR_LABELS.map((hour) => ({ hour, rows: [] }));
  for (const row of rows) buckets[HOUR_LABELS.indexOf(getLabel(row.hourStart))].rows.push(row);
  const hasRows = (bucket) => bucket.rows.length > 0;
  return buckets.slice(buckets.findIndex(hasRows), buckets.findLastIndex(hasRows) + 1);
}

/**
 * Turns rows, sorted by `hourStart`, into consecutive `{ hour, ...sums of fieldNames }`. One night is
 * shown hour by hour as it elapsed; several are added up by hour of the day.
 */
export function sumByHour(rows, { venue, events }, fieldNames) {
  if (rows.length === 0) return [];
  const getLabel = (date) => `${formatTime(toLocalIso(date, venue.timezone)).slice(0, 2)}:00`;
  const isOneNight =
    events.every((event) => event.night === events[0].night) &&
    rows.at(-1).hourStart - rows[0].hourStart < MAX_ELAPSED_HOURS * HOUR_MS;
  const buckets = isOneNight
    ? groupByElapsedHour(rows, getLabel)
    : groupByHourOfDay(rows, getLabel);
  return buckets.map((bucket) => ({ hour: bucket.hour, ...sumFields(bucket.rows, fieldNames) }));
}
