import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { createListSchema, noContentResponse } from '../core/schemas.js';
import { checkInGuests, undoCheckIn } from './arrivals.js';
import {
  addEntries,
  deleteEntry,
  eraseUserEntries,
  getTotals,
  listEntries,
  markDuplicates,
} from './guestlist.js';
import { parseGuestlist } from './parseGuestlist.js';
import {
  arrivalBody,
  entryBody,
  entryReply,
  importBody,
  listedEntryReply,
  listQuery,
  previewBody,
  previewRowReply,
  totalsReply,
} from './schemas.js';

const IMPORT_BODY_LIMIT_BYTES = 1024 * 1024;

function registerGuestlistRoutes(app, { db }) {
  const importConfig = {
    access: allowStaff('events', 'promoter'),
    rateLimit: { max: 120, timeWindow: '1 minute' },
  };

  app.get('/events/:id/guestlist', {
    config: { access: allowStaff('events', 'door', 'promoter') },
    schema: {
      summary: 'Search the guestlist',
      querystring: listQuery,
      response: { 200: createListSchema(listedEntryReply) },
    },
    handler: ({ user, params, query }) => listEntries(db, { user, eventId: params.id, ...query }),
  });

  app.get('/events/:id/guestlist/totals', {
    config: { access: allowStaff('events', 'door', 'promoter') },
    schema: { summary: 'Count the people listed and arrived', response: { 200: totalsReply } },
    handler: ({ user, params }) => getTotals(db, { user, eventId: params.id }),
  });

  app.post('/events/:id/guestlist', {
    config: { access: allowStaff('events', 'promoter') },
    schema: { summary: 'Add a name', body: entryBody, response: { 200: entryReply } },
    async handler({ user, params, body }) {
      const [entry] = await addEntries(db, { user, eventId: params.id, entries: [body] });
      return entry;
    },
  });

  app.post('/events/:id/guestlist/preview', {
    config: importConfig,
    bodyLimit: IMPORT_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Read a pasted list or CSV file without saving it',
      body: previewBody,
      response: { 200: createListSchema(previewRowReply) },
    },
    async handler({ user, params, body }) {
      const bytes = body.fileBase64
        ? Buffer.from(body.fileBase64, 'base64')
        : Buffer.from(body.text);
      return buildList(
        await markDuplicates(db, { user, eventId: params.id, rows: parseGuestlist(bytes) }),
      );
    },
  });

  app.post('/events/:id/guestlist/import', {
    config: importConfig,
    bodyLimit: IMPORT_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Add many names, all or none',
      body: importBody,
      response: { 200: z.object({ addedCount: z.number() }) },
    },
    async handler({ user, params, body }) {
      await addEntries(db, { user, eventId: params.id, ...body });
      return { addedCount: body.entries.length };
    },
  });

  app.delete('/guestlist/:id', {
    config: { access: allowStaff('guestlist_entries', 'promoter') },
    schema: { summary: 'Remove a name that has not arrived', response: noContentResponse },
    handler: ({ user, params }) => deleteEntry(db, { user, entryId: params.id }),
  });

  app.post('/guestlist/:id/check-in', {
    config: { access: allowStaff('guestlist_entries', 'door') },
    schema: {
      summary: 'Check in all or part of a party',
      body: arrivalBody,
      response: { 200: entryReply },
    },
    handler: ({ user, params, body }) =>
      checkInGuests(db, { staffId: user.id, entryId: params.id, ...body }),
  });

  app.post('/guestlist/:id/undo', {
    config: { access: allowStaff('guestlist_entries', 'door') },
    schema: {
      summary: 'Undo a check-in',
      body: arrivalBody.omit({ override: true }),
      response: { 200: entryReply },
    },
    handler: ({ user, params, body }) =>
      undoCheckIn(db, { staffId: user.id, entryId: params.id, ...body }),
  });
}

export const guestlistFeature = {
  routes: [registerGuestlistRoutes],
  onAccountDeleted: eraseUserEntries,
};
