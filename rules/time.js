export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(date, milliseconds) {
  return new Date(date.getTime() + milliseconds);
}

/** Whole years between two YYYY-MM-DD dates. */
export function calculateAge(dob, onDate) {
  const yearDifference = Number(onDate.slice(0, 4)) - Number(dob.slice(0, 4));
  const hasHadBirthday = onDate.slice(5) >= dob.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

// The formatters read the wall time written in an ISO string. The server writes it in the venue's
// zone, so the result does not depend on the phone's zone.

/** Formats "2027-07-10T23:00:00+02:00" as "23:00". */
export function formatTime(localIso) {
  return localIso.slice(11, 16);
}

/** Formats "2027-07-10", or a longer ISO string, as "Sat 10 Jul". */
export function formatDate(localIso) {
  const date = new Date(`${localIso.slice(0, 10)}T00:00:00Z`);
  return `${WEEKDAY_NAMES[date.getUTCDay()]} ${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]}`;
}

export function formatDateWithYear(localIso) {
  return `${formatDate(localIso)} ${localIso.slice(0, 4)}`;
}

export function formatDateTime(localIso) {
  return `${formatDate(localIso)}, ${formatTime(localIso)}`;
}

/** Formats an event's times as "Sat 10 Jul, 23:00–04:00". */
export function formatTimeRange({ startsAt, endsAt }) {
  return `${formatDateTime(startsAt)}–${formatTime(endsAt)}`;
}

/** Formats 545000 as "9:05". */
export function formatCountdown(milliseconds) {
  const secondCount = Math.max(0, Math.floor(milliseconds / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
