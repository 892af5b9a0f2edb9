import { allowStaff } from '../core/access.js';
import { createListSchema } from '../core/schemas.js';
import { createEvent, listWorkableEvents, publishEvent } from './events.js';
import { eventBody, eventReply } from './schemas.js';

export function registerEventRoutes(app, context) {
  app.post('/venues/:id/events', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'Create a draft event', body: eventBody, response: { 200: eventReply } },
    handler: ({ params, body }) =>
      context.db.runTransaction((tx) => createEvent(tx, { venueId: params.id, fields: body })),
  });

  app.post('/events/:id/publish', {
    config: { access: allowStaff('events') },
    schema: { summary: 'Put an event on sale', response: { 200: eventReply } },
    handler: ({ params }) => publishEvent(context, params.id),
  });

  app.get('/venues/:id/workable-events', {
    config: { access: allowStaff('venues', 'door', 'bar') },
    schema: {
      summary: 'List the events that staff can work',
      response: { 200: createListSchema(eventReply) },
    },
    handler: ({ params }) => listWorkableEvents(context, params.id),
  });
}
