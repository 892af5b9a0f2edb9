import { DateTime } from 'luxon';

/** Writes an instant as ISO 8601 with the zone's offset, which is how the app shows venue time. */
export function toLocalIso(date, timezone) {
  if (!date) return null;
  return DateTime.fromJSDate(date, { zone: timezone }).toISO({ suppressMilliseconds: true });
}
