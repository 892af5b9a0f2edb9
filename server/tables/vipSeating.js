import { randomUUID } from 'node:crypto';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventLive } from '../events/eventState.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { announceBookingChange, findBooking, insertBooking } from './bookings.js';
import { assertPartyFits, loadTable } from './venueTables.js';

/** VIP guests who are inside and have no table. */
export function listUnseatedVips(db, eventId) {
  return db.queryRows(sql`
    select p.id, p.user_id, u.name from passes p join users u on u.id = p.user_id
    where p.event_id = ${eventId} and p.kind = 'vip' and p.status = 'used' and u.deleted_at is null
      and not exists (select from vip_seats where pass_id = p.id)
    order by p.scanned_at`);
}

// VIP guests share a kept table, up to its capacity, under one booking without credit.
async function takeSeat(tx, { event, table, userId }) {
  const booking = await findBooking(
    tx,
    sql`b.event_id = ${event.id} and b.table_id = ${table.id} and b.status = 'seated' and b.payment_id is null`,
  );
  if (!booking) {
    const id = randomUUID();
    await insertBooking(tx, table, {
      id,
      eventId: event.id,
      userId,
      status: 'seated',
      seatedAt: tx.now,
      partySize: 1,
      minSpend: 0,
      credit: 0,
    });
    return id;
  }
  assertPartyFits(table, booking.partySize + 1);
  await tx.execute(sql`update bookings set party_size = party_size + 1 where id = ${booking.id}`);
  if (booking.userId !== userId) {
    await tx.execute(sql`
      insert into booking_guests (booking_id, user_id) values (${booking.id}, ${userId})
      on conflict do nothing`);
  }
  return booking.id;
}

export function seatVip(db, { passId, tableId }) {
  return runExclusivelyForRow(db, { table: 'passes', rowId: passId }, async (tx, event) => {
    assertEventLive(event, tx.now);
    const pass = (await listUnseatedVips(tx, event.id)).find(({ id }) => id === passId);
    if (!pass)
      throw new ConflictError(
        'not_seatable',
        'Only a scanned VIP pass can be seated, and only once.',
      );
    const table = await loadTable(tx, { tableId, venueId: event.venueId }, sql`for share`);
    if (!table.vipOnly)
      throw new ConflictError('not_vip_table', `${table.label} isn't kept for VIP passes.`);

    const bookingId = await takeSeat(tx, { event, table, userId: pass.userId });
    await tx.execute(
      sql`insert into vip_seats (pass_id, booking_id) values (${passId}, ${bookingId})`,
    );
    await announceBookingChange(tx, sql`b.id = ${bookingId}`);
    return findBooking(tx, sql`b.id = ${bookingId}`);
  });
}

/** Frees the pass's seat, if it has one. Another VIP at the table becomes host, or the table closes. */
export async function releaseVipSeat(tx, passId) {
  const seat = await tx.queryRow(
    sql`delete from vip_seats where pass_id = ${passId} returning booking_id`,
  );
  if (!seat) return;
  await announceBookingChange(tx, sql`b.id = ${seat.bookingId}`);
  const nextHost = await tx.queryRow(sql`
    select p.user_id from vip_seats s join passes p on p.id = s.pass_id
    where s.booking_id = ${seat.bookingId} order by p.scanned_at limit 1`);
  if (!nextHost) {
    await tx.execute(
      sql`update bookings set status = 'closed' where id = ${seat.bookingId} and status = 'seated'`,
    );
    return;
  }
  await tx.execute(sql`
    update bookings set party_size = party_size - 1, user_id = ${nextHost.userId} where id = ${seat.bookingId}`);
  await tx.execute(sql`
    delete from booking_guests where booking_id = ${seat.bookingId}
      and user_id in (${nextHost.userId}, (select user_id from passes where id = ${passId}))`);
}
