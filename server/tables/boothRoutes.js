import { z } from 'zod';
import { allowOwner, SIGNED_IN } from '../core/access.js';
import { codeBody } from '../core/schemas.js';
import { getBoothLink, joinBooth, removeBoothGuest, setGuestsCanSpend } from './boothSharing.js';
import { heldBookingReply } from './schemas.js';

export function registerBoothRoutes(app, context) {
  const { db } = context;
  const response = { 200: heldBookingReply };

  app.get('/bookings/:id/link', {
    config: { access: allowOwner('bookings') },
    schema: {
      summary: 'Get the link by which friends join my booth',
      response: { 200: z.object({ code: z.string(), url: z.string() }) },
    },
    handler: ({ params }) => getBoothLink(context, params.id),
  });

  app.post('/booths/join', {
    config: { access: SIGNED_IN },
    schema: { summary: "Join a friend's booth", body: codeBody, response },
    handler: ({ user, body }) => joinBooth(db, { user, ...body }),
  });

  app.patch('/bookings/:id', {
    config: { access: allowOwner('bookings') },
    schema: {
      summary: 'Choose whether friends may spend my credit',
      body: z.object({ guestsCanSpend: z.boolean() }),
      response,
    },
    handler: ({ user, params, body }) =>
      setGuestsCanSpend(db, { user, bookingId: params.id, ...body }),
  });

  app.delete('/bookings/:id/guests/:guestId', {
    config: { access: allowOwner('bookings') },
    schema: { summary: 'Remove a friend from my booth', response },
    handler: ({ user, params }) =>
      removeBoothGuest(db, { user, bookingId: params.id, guestId: params.guestId }),
  });
}
