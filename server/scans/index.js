import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import {
  createListSchema,
  createTextSchema,
  noContentResponse,
  reasonBody,
} from '../core/schemas.js';
import { findEventId } from '../events/eventTransactions.js';
import { findPasses } from './findPasses.js';
import { redeemComp } from './redeemComp.js';
import { scanEntry } from './scanEntry.js';
import { createAttempt, listLatestScans } from './scanLog.js';
import {
  admitPassBody,
  compBody,
  compReply,
  foundPassReply,
  loggedScanReply,
  scanBody,
  scanReply,
} from './schemas.js';
import { turnAway } from './turnAway.js';

function registerScanRoutes(app, { db, clock }) {
  function readAttempt({ user, body }, fields) {
    return createAttempt({ staffId: user.id, now: clock.now(), ...body, ...fields });
  }

  app.post('/events/:id/scans', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: 'Scan a pass or table booking',
      body: scanBody,
      response: { 200: scanReply },
    },
    handler: (request) =>
      scanEntry(db, readAttempt(request, { purpose: 'entry', eventId: request.params.id })),
  });

  app.get('/events/:id/scans', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: 'List the latest scans',
      response: { 200: createListSchema(loggedScanReply) },
    },
    handler: async ({ params }) => buildList(await listLatestScans(db, params.id)),
  });

  app.post('/scans/:id/turn-away', {
    config: { access: allowStaff('scans', 'door') },
    schema: {
      summary: 'Refuse entry after a green scan, with a refund',
      body: reasonBody,
      response: noContentResponse,
    },
    handler: ({ user, params, body }) => turnAway(db, { user, scanId: params.id, ...body }),
  });

  app.get('/events/:id/passes', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: 'Find passes by name or e-mail',
      querystring: z.object({ q: createTextSchema(254) }),
      response: { 200: createListSchema(foundPassReply) },
    },
    handler: async ({ params, query }) => buildList(await findPasses(db, params.id, query.q)),
  });

  app.post('/passes/:id/admit', {
    config: { access: allowStaff('passes', 'door') },
    schema: {
      summary: 'Scan a pass that was found by name',
      body: admitPassBody,
      response: { 200: scanReply },
    },
    async handler(request) {
      const passId = request.params.id;
      const eventId = await findEventId(db, 'passes', passId);
      return scanEntry(db, readAttempt(request, { purpose: 'entry', eventId, passId }));
    },
  });

  app.post('/events/:id/comps', {
    config: { access: allowStaff('events', 'bar') },
    schema: {
      summary: 'Redeem a complimentary drink',
      body: compBody,
      response: { 200: compReply },
    },
    handler: (request) =>
      redeemComp(db, readAttempt(request, { purpose: 'comp', eventId: request.params.id })),
  });
}

export const scansFeature = { routes: [registerScanRoutes] };
