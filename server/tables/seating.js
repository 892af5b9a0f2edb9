import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventLive } from '../events/eventState.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { admitPeople } from '../occupancy/admissions.js';
import { markAdmitted } from '../waitlist/lineChanges.js';
import {
  announceBookingChange,
  assertBookingOpen,
  createTableTakenError,
  deleteExpiredHold,
  findBooking,
} from './bookings.js';
import {
  assertPartyFits,
  assertTableForSale,
  assertTableKeptForVips,
  loadTable,
} from './venueTables.js';

/** Admits a confirmed booking's whole party. The caller holds the door lock or the event's. */
export async function seatParty(tx, { event, booking, staffId, override }) {
  await admitPeople(tx, {
    event,
    headCount: booking.partySize,
    source: 'table',
    staffId,
    override,
  });
  const isHostInLine = sql`event_id = ${event.id} and user_id = ${booking.userId} and closed_at is null`;
  await markAdmitted(tx, isHostInLine, booking.partySize);
  await tx.execute(
    sql`update bookings set status = 'seated', seated_at = ${tx.now} where id = ${booking.id}`,
  );
  await announceBookingChange(tx, sql`b.id = ${booking.id}`);
}

function changeOpenBooking(db, bookingId, applyChange) {
  return runExclusivelyForRow(db, { table: 'bookings', rowId: bookingId }, async (tx, event) => {
    const isThisBooking = sql`b.id = ${bookingId}`;
    const booking = await findBooking(tx, isThisBooking);
    assertBookingOpen(booking);
    await applyChange(tx, event, booking);
    await announceBookingChange(tx, isThisBooking);
    return findBooking(tx, isThisBooking);
  });
}

export async function seatBooking({ db, clock }, { user, bookingId, override }) {
  try {
    return await changeOpenBooking(db, bookingId, async (tx, event, booking) => {
      if (booking.status === 'seated')
        throw new ConflictError('already_seated', 'This party is already seated.');
      assertEventLive(event, tx.now);
      await seatParty(tx, { event, booking, staffId: user.id, override });
    });
  } catch (error) {
    if (error.code === 'venue_full') {
      await db.execute(
        sql`update bookings set refused_full_at = ${clock.now()} where id = ${bookingId}`,
      );
    }
    throw error;
  }
}

export function moveBooking(db, { bookingId, tableId }) {
  return changeOpenBooking(db, bookingId, async (tx, event, booking) => {
    const table = await loadTable(tx, { tableId, venueId: event.venueId }, sql`for share`);
    if (booking.paymentId) assertTableForSale(table);
    else assertTableKeptForVips(table);
    await deleteExpiredHold(tx, { eventId: event.id, tableId });
    const { isTaken, guestCount } = await tx.queryRow(sql`
      select (select count(*) from booking_guests where booking_id = ${bookingId}) as guest_count,
        exists (
          select from bookings where event_id = ${event.id} and table_id = ${tableId} and id <> ${bookingId}
            and status in ('held', 'confirmed', 'seated')) as is_taken`);
    if (isTaken) throw createTableTakenError(table);
    assertPartyFits(table, Math.max(booking.partySize, guestCount + 1));
    await tx.execute(sql`update bookings set table_id = ${tableId} where id = ${bookingId}`);
  });
}

export function closeBooking(db, bookingId) {
  return changeOpenBooking(db, bookingId, async (tx, _event, booking) => {
    // Closing would take a paid table from a party that has not arrived yet.
    if (booking.status !== 'seated') {
      throw new ConflictError(
        'not_seated',
        "This party hasn't been seated. A manager can refund the booking.",
      );
    }
    await tx.execute(sql`update bookings set status = 'closed' where id = ${bookingId}`);
  });
}
