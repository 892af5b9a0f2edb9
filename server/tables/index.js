import { z } from 'zod';
import { sql } from '../core/sql.js';
import { announceBookingChange, listHeldBookings } from './bookings.js';
import { registerBoothRoutes } from './boothRoutes.js';
import { registerFloorRoutes } from './floorRoutes.js';
import { closeEventBookings } from './refundBookings.js';
import { heldBookingReply } from './schemas.js';
import { tableProduct } from './tableProduct.js';
import { registerTableRoutes } from './tableRoutes.js';
import { releaseVipSeat, transferVipSeat } from './vipSeating.js';

export const tablesFeature = {
  routes: [registerTableRoutes, registerFloorRoutes, registerBoothRoutes],
  products: [tableProduct],
  onEventEnded: closeEventBookings,
  onPassClosed: releaseVipSeat,
  onPassClaimed: transferVipSeat,
  walletFields: { bookings: z.array(heldBookingReply) },
  async listWalletItems(db, { userId, now, endsAfter }) {
    return { bookings: await listHeldBookings(db, { userId, now }, sql`e.ends_at > ${endsAfter}`) };
  },
  listEventHolders(tx, eventId) {
    return announceBookingChange(
      tx,
      sql`b.event_id = ${eventId} and b.status in ('confirmed', 'seated')`,
    );
  },
  async onAccountDeleted(tx, userId) {
    await tx.execute(sql`delete from booking_guests where user_id = ${userId}`);
    await tx.execute(sql`delete from bookings where user_id = ${userId} and status = 'held'`);
  },
};
