import { DateTime } from 'luxon';
import { ValidationError } from '../core/errors.js';
import { toLocalIso } from '../core/zonedTime.js';

const NIGHT_END_HOUR = 6;

/** Local midnight of the night that `instant` belongs to: before 06:00 that is the day before. */
export function getNightStart(instant, timezone) {
  const localTime = DateTime.fromJSDate(instant, { zone: timezone });
  return localTime.minus({ days: localTime.hour < NIGHT_END_HOUR ? 1 : 0 }).startOf('day');
}

/** Returns every time column of an event, from its start and end instants. */
export function calculateEventTimes({ startsAt, endsAt }, timezone) {
  const nightStart = getNightStart(startsAt, timezone);
  return {
    startsAt,
    endsAt,
    startsLocal: toLocalIso(startsAt, timezone),
    endsLocal: toLocalIso(endsAt, timezone),
    night: nightStart.toISODate(),
    // "Starts before 06:00 tomorrow" first holds at local midnight on the event's night.
    tonightFrom: nightStart.toJSDate(),
  };
}

// When the clocks go back a wall time occurs twice, and luxon's choice depends on today's date. An
// unchanged time keeps its instant; a new one means the first occurrence.
function parseVenueTime(text, timezone, currentInstant) {
  const timestamps = DateTime.fromISO(text, { zone: timezone, setZone: true })
    .getPossibleOffsets()
    .map((dateTime) => dateTime.toMillis());
  if (timestamps.includes(currentInstant?.getTime())) return currentInstant;
  return new Date(Math.min(...timestamps));
}

/**
 * Reads the times in a request's `fields`, where a time without an offset is the venue's wall time.
 * `current` gives the `timezone` and the value of any time that the request leaves out.
 */
export function parseEventTimes(fields, current) {
  const [startsAt, endsAt, lastCallAt] = ['startsAt', 'endsAt', 'lastCallAt'].map((name) => {
    if (fields[name] === undefined) return current[name];
    return fields[name] && parseVenueTime(fields[name], current.timezone, current[name]);
  });
  if (endsAt <= startsAt) throw new ValidationError({ endsAt: 'The end must be after the start.' });
  if (lastCallAt && (lastCallAt < startsAt || lastCallAt > endsAt)) {
    throw new ValidationError({ lastCallAt: 'Last call must be between the start and the end.' });
  }
  return { ...calculateEventTimes({ startsAt, endsAt }, current.timezone), lastCallAt };
}
