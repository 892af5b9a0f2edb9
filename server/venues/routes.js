import { z } from 'zod';
import { allowStaff, PUBLIC, SIGNED_IN } from '../core/access.js';
import { noContentResponse } from '../core/schemas.js';
import { addPhoto, deletePhoto, loadPhoto, MAX_PHOTO_BYTES } from './photos.js';
import { publicVenueReply, venueBody, venueReply } from './schemas.js';
import { createVenue, loadVenue, toVenueReply, updateVenue } from './venues.js';

export function registerVenueRoutes(app, context) {
  const { db, clock } = context;

  app.post('/venues', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Create a venue and become its manager',
      body: venueBody,
      response: { 200: venueReply },
    },
    handler: ({ user, body }) => createVenue(context, { user, fields: body }),
  });

  app.get('/venues/:id', {
    config: { access: PUBLIC },
    schema: { summary: "Get a venue's page", response: { 200: publicVenueReply } },
    handler: ({ params }) => loadVenue(db, params.id),
  });

  app.get('/venues/:id/settings', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: 'Get a venue with its fees, tax and local time',
      response: { 200: venueReply },
    },
    handler: async ({ params }) => toVenueReply(await loadVenue(db, params.id), clock.now()),
  });

  app.patch('/venues/:id', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'Change a venue', body: venueBody.partial(), response: { 200: venueReply } },
    handler: ({ user, params, body }) =>
      updateVenue(context, { user, venueId: params.id, fields: body }),
  });

  app.post('/venues/:id/photos', {
    config: { access: allowStaff('venues'), rateLimit: { max: 60, timeWindow: '1 minute' } },
    // Base64 is a third larger than the bytes that it encodes.
    bodyLimit: Math.ceil((MAX_PHOTO_BYTES * 4) / 3) + 1024,
    schema: {
      summary: 'Add a photo',
      body: z.object({ imageBase64: z.string().min(1) }),
      response: { 200: z.object({ id: z.string(), url: z.string() }) },
    },
    handler: ({ params, body }) => addPhoto(db, params.id, Buffer.from(body.imageBase64, 'base64')),
  });

  app.get('/photos/:id', {
    config: { access: PUBLIC },
    schema: { summary: 'Get a photo as WebP' },
    async handler({ params }, reply) {
      const image = await loadPhoto(db, params.id);
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(image);
    },
  });

  app.delete('/photos/:id', {
    config: { access: allowStaff('venue_photos') },
    schema: { summary: 'Delete a photo', response: noContentResponse },
    handler: ({ params }) => deletePhoto(db, params.id),
  });
}
