import { z } from 'zod';
import { allowStaff, SIGNED_IN } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { createListSchema } from '../core/schemas.js';
import { admitParty } from './admitParty.js';
import { listDoorEntries, listUserLines, loadUserEntry } from './entries.js';
import { callNextParty, joinLine, leaveLine, markNoShow, restoreEntry } from './queue.js';
import {
  admitBody,
  admitReply,
  doorEntryReply,
  entryReply,
  joinBody,
  userLineReply,
  walkUpBody,
} from './schemas.js';

export function registerGuestWaitlistRoutes(app, context) {
  const { db, clock } = context;

  app.post('/events/:id/waitlist', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Join the waitlist', body: joinBody, response: { 200: entryReply } },
    handler: ({ user, params, body }) => joinLine(db, { eventId: params.id, user, ...body }),
  });

  app.get('/events/:id/waitlist/me', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Get my latest entry', response: { 200: entryReply } },
    handler: ({ user, params }) =>
      loadUserEntry(db, { eventId: params.id, userId: user.id }, clock.now()),
  });

  app.delete('/events/:id/waitlist/me', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Leave the waitlist', response: { 200: entryReply } },
    handler: ({ user, params }) => leaveLine(db, { eventId: params.id, userId: user.id }),
  });

  app.get('/me/waitlists', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List the lines that I am in',
      response: { 200: createListSchema(userLineReply) },
    },
    handler: async ({ user }) => buildList(await listUserLines(context, user.id)),
  });
}

export function registerDoorWaitlistRoutes(app, context) {
  const { db } = context;

  app.get('/events/:id/waitlist', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: 'List the line, or recently admitted and no-show parties',
      querystring: z.object({ view: z.enum(['line', 'recent']).default('line') }),
      response: { 200: createListSchema(doorEntryReply) },
    },
    handler: async ({ params, query }) =>
      buildList(await listDoorEntries(context, params.id, query.view)),
  });

  app.post('/events/:id/waitlist/walk-ups', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: 'Add a walk-up party by name',
      body: walkUpBody,
      response: { 200: entryReply },
    },
    handler: ({ params, body }) => joinLine(db, { eventId: params.id, ...body }),
  });

  app.post('/events/:id/waitlist/call-next', {
    config: { access: allowStaff('events', 'door') },
    schema: { summary: 'Call the first waiting party', response: { 200: entryReply } },
    handler: ({ params }) => callNextParty(db, params.id),
  });

  app.post('/waitlist/:id/admit', {
    config: { access: allowStaff('waitlist_entries', 'door') },
    schema: { summary: 'Admit a party', body: admitBody, response: { 200: admitReply } },
    handler: ({ user, params, body }) => admitParty(context, { user, entryId: params.id, ...body }),
  });

  app.post('/waitlist/:id/no-show', {
    config: { access: allowStaff('waitlist_entries', 'door') },
    schema: { summary: 'Mark a party as a no-show', response: { 200: entryReply } },
    handler: ({ params }) => markNoShow(db, params.id),
  });

  app.post('/waitlist/:id/restore', {
    config: { access: allowStaff('waitlist_entries', 'door') },
    schema: { summary: 'Put a no-show back in line', response: { 200: entryReply } },
    handler: ({ params }) => restoreEntry(db, params.id),
  });
}
