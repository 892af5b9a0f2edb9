import { DateTime } from 'luxon';
import { ValidationError } from '../core/errors.js';
import { toLocalIso } from '../core/zonedTime.js';

const NIGHT_END_HOUR = 6;

/** An ISO time without an offset is wall time in `timezone`. */
export function parseVenueTime(isoTime, timezone) {
  return DateTime.fromISO(isoTime, { zone: timezone }).toJSDate();
}

/** Returns every time column of an event, from its start and end instants. */
export function calculateEventTimes({ startsAt, endsAt }, timezone) {
  if (endsAt <= startsAt) throw new ValidationError({ endsAt: 'The end must be after the start.' });
  const start = DateTime.fromJSDate(startsAt, { zone: timezone });
  const nightStart = (start.hour < NIGHT_END_HOUR ? start.minus({ days: 1 }) : start).startOf(
    'day',
  );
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
