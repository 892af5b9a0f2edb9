import { getProfile } from '../accounts/profile.js';
import { sql } from '../core/sql.js';

// Columns are listed one by one so that no secret or other person's data is exported.
function buildQueries(userId) {
  return {
    passes: sql`
      select e.title as event, p.kind, p.status, p.price_paid, p.fee, p.scanned_at, p.created_at
      from passes p join events e on e.id = p.event_id where p.user_id = ${userId}`,
    tableBookings: sql`
      select e.title as event, b.status, b.party_size, b.min_spend, b.credit, b.created_at
      from bookings b join events e on e.id = b.event_id where b.user_id = ${userId}`,
    boothsJoined: sql`
      select e.title as event
      from booking_guests g join bookings b on b.id = g.booking_id join events e on e.id = b.event_id
      where g.user_id = ${userId}`,
    orders: sql`
      select e.title as event, o.items, o.note, o.destination, o.status, o.tip, o.total, o.created_at
      from orders o join events e on e.id = o.event_id where o.user_id = ${userId}`,
    payments: sql`
      select receipt_number, receipt, amount, refunded_amount, currency, settled_at
      from payments where user_id = ${userId} and settled_at is not null`,
    waitlistEntries: sql`
      select e.title as event, w.party_size, w.status, w.joined_at
      from waitlist_entries w join events e on e.id = w.event_id where w.user_id = ${userId}`,
    stockAlerts: sql`
      select e.title as event, t.kind
      from stock_alerts a join pass_types t on t.id = a.pass_type_id join events e on e.id = t.event_id
      where a.user_id = ${userId}`,
    messages: sql`select title, body, created_at from messages where user_id = ${userId}`,
    signIns: sql`select created_at from sessions where user_id = ${userId}`,
    devices: sql`select platform from device_tokens where user_id = ${userId}`,
  };
}

export async function exportUserData(db, userId) {
  const records = {};
  for (const [name, query] of Object.entries(buildQueries(userId))) {
    records[name] = await db.queryRows(query);
  }
  return { profile: await getProfile(db, userId), records };
}
