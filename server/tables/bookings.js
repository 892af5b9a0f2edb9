import { ConflictError } from '../core/errors.js';
import { getStaffRoom, getUserRoom } from '../core/rooms.js';
import { generateCode, generateLinkCode, generateToken, signQr } from '../core/secrets.js';
import { buildInsertValues, sql } from '../core/sql.js';
import { eventSummaryJson } from '../events/eventSummary.js';

const bookingColumns = sql`b.*, t.label as table_label, t.capacity as table_capacity, u.name, u.dob`;
const bookingTables = sql`bookings b join venue_tables t on t.id = b.table_id join users u on u.id = b.user_id`;

/** SQL over `bookings b` that is true for the host and for friends who joined the booth. */
export function buildMemberCondition(userId) {
  return sql`b.id in (
    select id from bookings where user_id = ${userId}
    union all select booking_id from booking_guests where user_id = ${userId})`;
}

/** `condition` and `sortOrder` are SQL over `bookings b`. `name` and `dob` are the host's. */
export function findBooking(db, condition, sortOrder = sql`b.id`) {
  return db.queryRow(sql`
    select ${bookingColumns} from ${bookingTables} where b.status <> 'held' and ${condition}
    order by ${sortOrder} limit 1`);
}

export function assertBookingOpen(booking) {
  if (booking?.status !== 'confirmed' && booking?.status !== 'seated') {
    throw new ConflictError('booking_closed', 'This booking is no longer open.');
  }
}

/** The only reader of a booking's QR and code, so they reach nobody but its host. */
export async function listHeldBookings(db, { userId, now }, condition) {
  const bookings = await db.queryRows(sql`
    select ${bookingColumns}, ${eventSummaryJson} as event,
      b.status in ('confirmed', 'seated') and e.ends_at <= ${now} as is_closing, (
      select coalesce(json_agg(json_build_object('id', friend.id, 'name', friend.name) order by friend.name), '[]')
      from booking_guests g join users friend on friend.id = g.user_id where g.booking_id = b.id
    ) as guests
    from ${bookingTables} join events e on e.id = b.event_id join venues v on v.id = e.venue_id
    where b.status <> 'held' and ${buildMemberCondition(userId)} and ${condition}
    order by e.starts_at, b.created_at`);
  return bookings.map(({ code, ...booking }) => {
    const isHost = booking.userId === userId;
    return {
      ...booking,
      status: booking.isClosing ? 'closed' : booking.status,
      isHost,
      hostName: booking.name,
      ...(isHost && { code, qr: signQr('table', booking) }),
    };
  });
}

/** Hints to staff and to everyone at the booths that match `condition`, and returns those users' ids. */
export async function announceBookingChange(tx, condition) {
  const members = await tx.queryRows(sql`
    select b.venue_id, member.user_id from bookings b, lateral (
      select b.user_id union select user_id from booking_guests where booking_id = b.id) member
    where ${condition}`);
  for (const { venueId, userId } of members) {
    tx.sendHint(getUserRoom(userId), 'wallet');
    tx.sendHint(getStaffRoom(venueId, 'door'), 'floor');
    tx.sendHint(getStaffRoom(venueId, 'bar'), 'floor');
  }
  return members.map((member) => member.userId);
}

export function createTableTakenError(table) {
  return new ConflictError('table_taken', `${table.label} has been taken.`);
}

export function deleteExpiredHold(tx, { eventId, tableId }) {
  return tx.execute(sql`
    delete from bookings
    where event_id = ${eventId} and table_id = ${tableId} and status = 'held' and held_until <= ${tx.now}`);
}

/** Throws if the table already has a live booking for the event. */
export async function insertBooking(tx, table, fields) {
  await deleteExpiredHold(tx, { eventId: fields.eventId, tableId: table.id });
  const values = buildInsertValues({
    venueId: table.venueId,
    tableId: table.id,
    qrSecret: generateToken(),
    code: generateCode(),
    shareCode: generateLinkCode(),
    createdAt: tx.now,
    ...fields,
  });
  const booking = await tx.queryRow(sql`
    insert into bookings ${values}
    on conflict (event_id, table_id) where status in ('held', 'confirmed', 'seated') do nothing
    returning id`);
  if (!booking) throw createTableTakenError(table);
}
