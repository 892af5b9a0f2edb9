// A wall time is "YYYY-MM-DDTHH:mm" with no zone. Treating it as UTC keeps the phone's zone out of it.

export function toWallTime(localIso) {
  return localIso && localIso.slice(0, 16);
}

/** Also accepts a bare date. */
export function parseWallTime(wallTime) {
  return new Date(wallTime.length === 10 ? wallTime : `${wallTime}Z`);
}

/** Shifts a wall time or a bare date, and keeps its form. */
export function shiftWallTime(wallTime, milliseconds) {
  return new Date(parseWallTime(wallTime).getTime() + milliseconds)
    .toISOString()
    .slice(0, wallTime.length);
}
