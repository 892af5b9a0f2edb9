import { randomUUID } from 'node:crypto';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventLive } from '../events/eventState.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { announceBookingChange, findBooking, insertBooking } from './bookings.js';
import { assertPartyFits, assertTableKeptForVips, loadTable } from './venueTables.js';

/** VIP guests who are inside and have no table. */
export function listUnseatedVips(db, eventId) {
  return db.queryRows(sql`
    select p.id, p.user_id, u.name from passes p join users u on u.id = p.user_id
    where p.event_id = ${eventId} and p.kind = 'vip' and p.status = 'used' and u.deleted_at is null
      and not exists (select from vip_seats where pass_id = p.id)
    order by p.scanned_at`);
}

// VIP guests share a kept table, up to its capacity, under one booking without credit.
async function findOrCreateVipBooking(tx, { event, table, userId }) {
  const booking = await findBooking(
    tx,
    sql`b.event_id = ${event.id} and b.table_id = ${table.id} and b.status = 'seated' and b.payment_id is null`,
  );
  if (booking) {
    assertPartyFits(table, booking.partySize + 1);
    return booking.id;
  }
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

// Derives the booking's party size, host and guests from whoever holds its seated passes now.
async function syncVipBooking(tx, { bookingId, formerHolderId = null }) {
  const seats = await tx.queryRows(sql`
    select p.user_id from vip_seats s join passes p on p.id = s.pass_id join bookings b on b.id = s.booking_id
    where b.id = ${bookingId} order by p.user_id = b.user_id desc, p.scanned_at`);
  if (seats.length === 0) {
    await tx.execute(
      sql`update bookings set status = 'closed' where id = ${bookingId} and status = 'seated'`,
    );
  } else {
    const holderIds = seats.map((seat) => seat.userId);
    const [hostId] = holderIds;
    await tx.execute(sql`
      update bookings set party_size = ${seats.length}, user_id = ${hostId} where id = ${bookingId}`);
    await tx.execute(sql`
      delete from booking_guests where booking_id = ${bookingId} and user_id in (${hostId}, ${formerHolderId})`);
    await tx.execute(sql`
      insert into booking_guests (booking_id, user_id)
      select ${bookingId}, id from users
      where id = any(${holderIds}::uuid[]) and id <> ${hostId} and deleted_at is null
      on conflict do nothing`);
  }
  await announceBookingChange(tx, sql`b.id = ${bookingId}`);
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
    assertTableKeptForVips(table);

    const bookingId = await findOrCreateVipBooking(tx, { event, table, userId: pass.userId });
    await tx.execute(
      sql`insert into vip_seats (pass_id, booking_id) values (${passId}, ${bookingId})`,
    );
    await syncVipBooking(tx, { bookingId });
    return findBooking(tx, sql`b.id = ${bookingId}`);
  });
}

/** Frees the pass's seat, if it has one. Another VIP at the table becomes host, or the table closes. */
export async function releaseVipSeat(tx, pass) {
  const seat = await tx.queryRow(
    sql`delete from vip_seats where pass_id = ${pass.id} returning booking_id`,
  );
  if (seat) await syncVipBooking(tx, { ...seat, formerHolderId: pass.userId });
}

/** Gives the seat of a claimed pass to its new holder. `pass` is the row from before the claim. */
export async function transferVipSeat(tx, pass) {
  const seat = await tx.queryRow(sql`select booking_id from vip_seats where pass_id = ${pass.id}`);
  if (seat) await syncVipBooking(tx, { ...seat, formerHolderId: pass.userId });
}

export async function assertNoVipSeat(db, { bookingId, userId }) {
  const seat = await db.queryRow(sql`
    select from vip_seats s join passes p on p.id = s.pass_id
    where s.booking_id = ${bookingId} and p.user_id = ${userId}`);
  if (seat) throw new ConflictError('vip_seat', 'This guest has a VIP seat of their own here.');
}
