import { SIGNED_IN } from '../core/access.js';
import { venueBody, venueReply } from './schemas.js';
import { createVenue } from './venues.js';

export function registerVenueRoutes(app, context) {
  app.post('/venues', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Create a venue and become its manager',
      body: venueBody,
      response: { 200: venueReply },
    },
    handler: ({ user, body }) => createVenue(context, { user, fields: body }),
  });
}
