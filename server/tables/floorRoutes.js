import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { idSchema, overrideBody, reasonBody } from '../core/schemas.js';
import { refundBooking } from './refundBookings.js';
import { bookingReply, floorTableReply } from './schemas.js';
import { closeBooking, moveBooking, seatBooking } from './seating.js';
import { listFloor } from './venueTables.js';
import { listUnseatedVips, seatVip } from './vipSeating.js';

const tableChoiceBody = z.object({ tableId: idSchema });

const floorReply = z.object({
  tables: z.array(floorTableReply),
  unseatedVips: z.array(z.object({ id: z.string(), name: z.string() })),
});

export function registerFloorRoutes(app, context) {
  const { db } = context;
  const response = { 200: bookingReply };

  app.get('/events/:id/floor', {
    config: { access: allowStaff('events', 'door', 'bar') },
    schema: {
      summary: "List tonight's tables with their state and spend",
      response: { 200: floorReply },
    },
    handler: async ({ user, params }) => ({
      tables: await listFloor(db, { eventId: params.id, venueId: user.venueId }),
      unseatedVips: await listUnseatedVips(db, params.id),
    }),
  });

  app.post('/bookings/:id/seat', {
    config: { access: allowStaff('bookings', 'door') },
    schema: { summary: 'Admit and seat a party without its QR', body: overrideBody, response },
    handler: ({ user, params, body }) =>
      seatBooking(context, { user, bookingId: params.id, ...body }),
  });

  app.post('/passes/:id/seat', {
    config: { access: allowStaff('passes', 'door') },
    schema: { summary: 'Seat a scanned VIP at a kept table', body: tableChoiceBody, response },
    handler: ({ params, body }) => seatVip(db, { passId: params.id, ...body }),
  });

  app.post('/bookings/:id/move', {
    config: { access: allowStaff('bookings', 'door', 'bar') },
    schema: { summary: 'Move a party to a free table', body: tableChoiceBody, response },
    handler: ({ params, body }) => moveBooking(db, { bookingId: params.id, ...body }),
  });

  app.post('/bookings/:id/close', {
    config: { access: allowStaff('bookings', 'door', 'bar') },
    schema: { summary: 'Close a seated table; unspent credit lapses', response },
    handler: ({ params }) => closeBooking(db, params.id),
  });

  app.post('/bookings/:id/refund', {
    config: { access: allowStaff('bookings') },
    schema: { summary: 'Refund a booking, less what was served', body: reasonBody, response },
    handler: ({ user, params, body }) =>
      refundBooking(context, { user, bookingId: params.id, ...body }),
  });
}
