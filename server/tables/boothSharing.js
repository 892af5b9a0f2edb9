import { ConflictError, NotFoundError } from '../core/errors.js';
import { generateLinkCode } from '../core/secrets.js';
import { sql } from '../core/sql.js';
import { assertEntryAge, assertEventOpen, loadEvent } from '../events/eventState.js';
import {
  announceBookingChange,
  assertBookingOpen,
  findBooking,
  listHeldBookings,
} from './bookings.js';
import { assertNoVipSeat } from './vipSeating.js';

async function findHeldBooking(tx, userId, bookingId) {
  const [booking] = await listHeldBookings(tx, { userId, now: tx.now }, sql`b.id = ${bookingId}`);
  return booking;
}

/** The link works until the booking closes or the event ends. */
export async function getBoothLink({ db, settings }, bookingId) {
  const booking = await findBooking(db, sql`b.id = ${bookingId}`);
  assertBookingOpen(booking);
  return { code: booking.shareCode, url: `${settings.publicUrl}/join/${booking.shareCode}` };
}

export function joinBooth(db, { user, code }) {
  return db.runTransaction(async (tx) => {
    const lockedRow = await tx.queryRow(sql`
      select id, user_id from bookings where share_code = ${code} and status in ('confirmed', 'seated')
      for no key update`);
    if (!lockedRow)
      throw new NotFoundError('This booth link no longer works. Ask the host for a new one.');
    const booking = await findHeldBooking(tx, lockedRow.userId, lockedRow.id);
    const event = await loadEvent(tx, booking.eventId);
    assertEventOpen(event, tx.now);
    assertEntryAge(event, user);

    const memberIds = [booking.userId, ...booking.guests.map((guest) => guest.id)];
    if (!memberIds.includes(user.id)) {
      if (memberIds.length >= booking.tableCapacity)
        throw new ConflictError('booth_full', `${booking.tableLabel} is full.`);
      await tx.execute(
        sql`insert into booking_guests (booking_id, user_id) values (${booking.id}, ${user.id})`,
      );
      await announceBookingChange(tx, sql`b.id = ${booking.id}`);
    }
    return findHeldBooking(tx, user.id, booking.id);
  });
}

function changeBooth(db, { user, bookingId }, statement) {
  return db.runTransaction(async (tx) => {
    assertBookingOpen(await findBooking(tx, sql`b.id = ${bookingId}`));
    await announceBookingChange(tx, sql`b.id = ${bookingId}`);
    await tx.execute(statement);
    return findHeldBooking(tx, user.id, bookingId);
  });
}

export function setGuestsCanSpend(db, { guestsCanSpend, ...booth }) {
  return changeBooth(
    db,
    booth,
    sql`update bookings set guests_can_spend = ${guestsCanSpend} where id = ${booth.bookingId}`,
  );
}

/** Also replaces the link, so that the removed friend cannot rejoin with it. */
export async function removeBoothGuest(db, { guestId, ...booth }) {
  await assertNoVipSeat(db, { bookingId: booth.bookingId, userId: guestId });
  return changeBooth(
    db,
    booth,
    sql`
      with removed as (
        delete from booking_guests where booking_id = ${booth.bookingId} and user_id = ${guestId}
        returning booking_id)
      update bookings set share_code = ${generateLinkCode()} from removed where id = removed.booking_id`,
  );
}
