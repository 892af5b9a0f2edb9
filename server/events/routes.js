import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { buildList, timeCursorSchema } from '../core/pagination.js';
import { createListSchema, noContentResponse } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { cancelEvent, previewCancellation } from './cancelEvent.js';
import { closeVenue } from './closeVenue.js';
import { copyEvent } from './copyEvent.js';
import {
  createEvent,
  listVenueEvents,
  listWorkableEvents,
  publishEvent,
  queryManagedEvents,
} from './events.js';
import {
  cancellationPreviewReply,
  copyEventBody,
  eventBody,
  eventReply,
  managedEventReply,
} from './schemas.js';
import { updateEvent } from './updateEvent.js';

export function registerEventRoutes(app, context) {
  app.post('/venues/:id/events', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'Create a draft event', body: eventBody, response: { 200: eventReply } },
    handler: ({ params, body }) =>
      context.db.runTransaction((tx) => createEvent(tx, { venueId: params.id, fields: body })),
  });

  app.get('/venues/:id/events', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: "List a venue's events, drafts included",
      querystring: z.object({
        when: z.enum(['upcoming', 'past']).default('upcoming'),
        cursor: timeCursorSchema,
      }),
      response: { 200: createListSchema(managedEventReply) },
    },
    handler: ({ params, query }) => listVenueEvents(context, params.id, query),
  });

  app.get('/venues/:id/workable-events', {
    config: { access: allowStaff('venues', 'door', 'bar') },
    schema: {
      summary: 'List the events that staff can work',
      response: { 200: createListSchema(eventReply) },
    },
    handler: async ({ params }) => buildList(await listWorkableEvents(context, params.id)),
  });

  app.post('/venues/:id/close', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'Close a venue and cancel its events', response: noContentResponse },
    handler: ({ user, params }) => closeVenue(context, { user, venueId: params.id }),
  });

  app.patch('/events/:id', {
    config: { access: allowStaff('events') },
    schema: {
      summary: 'Change an event',
      body: eventBody.partial(),
      response: { 200: eventReply },
    },
    handler: ({ user, params, body }) =>
      updateEvent(context, { user, eventId: params.id, fields: body }),
  });

  app.post('/events/:id/publish', {
    config: { access: allowStaff('events') },
    schema: { summary: 'Put an event on sale', response: { 200: eventReply } },
    handler: ({ params }) => publishEvent(context, params.id),
  });

  app.post('/events/:id/copies', {
    config: { access: allowStaff('events') },
    schema: {
      summary: 'Copy an event to another date, once or weekly',
      body: copyEventBody,
      response: { 200: createListSchema(eventReply) },
    },
    handler: async ({ params, body }) =>
      buildList(await copyEvent(context, { eventId: params.id, ...body })),
  });

  app.get('/events/:id/cancellation-preview', {
    config: { access: allowStaff('events'), rateLimit: { max: 60, timeWindow: '1 minute' } },
    schema: {
      summary: 'Count the people and money that cancelling would refund',
      response: { 200: cancellationPreviewReply },
    },
    handler: ({ user, params }) => previewCancellation(context, { user, eventId: params.id }),
  });

  app.post('/events/:id/cancel', {
    config: { access: allowStaff('events') },
    schema: { summary: 'Cancel an event and refund what is unused', response: { 200: eventReply } },
    async handler({ user, params }) {
      await cancelEvent(context, { user, eventId: params.id });
      const [event] = await queryManagedEvents(context, sql`e.id = ${params.id}`);
      return event;
    },
  });
}
