import { DateTime } from 'luxon';
import { sql } from '../core/sql.js';
import { createEvent } from './events.js';

// Times are shifted as wall times, so 22:00–04:00 stays 22:00–04:00 across a clock change.
function toWallTime(dateTime) {
  return dateTime.setZone('utc', { keepLocalTime: true });
}

/** Creates `weekCount` weekly drafts of the event, with its pass types, from `startsAt` on. */
export function copyEvent({ db }, { eventId, startsAt, weekCount }) {
  return db.runTransaction(async (tx) => {
    const source = await tx.queryRow(sql`
      select e.*, v.timezone from events e join venues v on v.id = e.venue_id where e.id = ${eventId}`);
    const {
      venueId,
      title,
      description,
      genres,
      waitlistEnabled,
      doorPrice,
      timezone: zone,
    } = source;
    const readWallTime = (date) => toWallTime(DateTime.fromJSDate(date, { zone }));
    const shift = toWallTime(DateTime.fromISO(startsAt, { zone })).diff(
      readWallTime(source.startsAt),
    );

    const copies = [];
    for (let weeks = 0; weeks < weekCount; weeks += 1) {
      const shiftTime = (date) =>
        date && readWallTime(date).plus(shift).plus({ weeks }).toISO({ includeOffset: false });
      const times = {
        startsAt: shiftTime(source.startsAt),
        endsAt: shiftTime(source.endsAt),
        lastCallAt: shiftTime(source.lastCallAt),
      };
      const fields = { title, description, genres, waitlistEnabled, doorPrice, ...times };
      const copy = await createEvent(tx, { venueId, fields });
      await tx.execute(sql`
        insert into pass_types (venue_id, event_id, kind, base_price, stock, dynamic, max_price, comp_drinks)
        select venue_id, ${copy.id}, kind, base_price, stock, dynamic, max_price, comp_drinks
        from pass_types where event_id = ${eventId}`);
      copies.push(copy);
    }
    return copies;
  });
}
