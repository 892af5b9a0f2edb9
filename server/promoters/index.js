import { z } from 'zod';
import { allowStaff, PUBLIC, SIGNED_IN } from '../core/access.js';
import { buildList, timeCursorSchema } from '../core/pagination.js';
import { codeBody, createListSchema, noContentResponse } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { assignPromoter, unassignPromoter } from './assignments.js';
import {
  addPromoterLink,
  listLedgerEntries,
  listOwnAssignments,
  loadAssignment,
  queryAssignments,
  recordPayout,
} from './ledger.js';
import { resolvePromoterCode } from './promoterCodes.js';
import { assignmentBody, assignmentReply, ledgerEntryReply, payoutBody } from './schemas.js';

const pageQuery = z.object({ cursor: timeCursorSchema });

function registerPromoterRoutes(app, context) {
  const { db, settings } = context;

  async function getAssignmentReply(user, assignmentId) {
    return addPromoterLink(settings, await loadAssignment(db, { user, assignmentId }));
  }

  async function listAssignmentReplies(clauses) {
    const assignments = await queryAssignments(db, clauses);
    return buildList(assignments.map((assignment) => addPromoterLink(settings, assignment)));
  }

  app.post('/events/:id/promoters', {
    config: { access: allowStaff('events') },
    schema: {
      summary: 'Assign a promoter, or change their guestlist cap',
      body: assignmentBody,
      response: { 200: assignmentReply },
    },
    async handler({ user, params, body }) {
      return getAssignmentReply(
        user,
        await assignPromoter(db, { venueId: user.venueId, eventId: params.id, ...body }),
      );
    },
  });

  app.get('/events/:id/promoters', {
    config: { access: allowStaff('events') },
    schema: {
      summary: "List an event's promoters",
      response: { 200: createListSchema(assignmentReply) },
    },
    handler: ({ params }) =>
      listAssignmentReplies(sql`a.event_id = ${params.id} order by u.search_name`),
  });

  app.get('/memberships/:id/assignments', {
    config: { access: allowStaff('memberships') },
    schema: {
      summary: "List a promoter's events",
      response: { 200: createListSchema(assignmentReply) },
    },
    handler: ({ params }) =>
      listAssignmentReplies(sql`m.id = ${params.id} order by e.starts_at desc`),
  });

  app.post('/events/:id/promoter-code-check', {
    config: { access: PUBLIC },
    schema: {
      summary: 'Check a promoter code before buying',
      body: codeBody,
      response: noContentResponse,
    },
    handler: ({ params, body }) => resolvePromoterCode(db, { eventId: params.id, ...body }),
  });

  app.get('/promoter/events', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List the events that I promote',
      querystring: pageQuery,
      response: { 200: createListSchema(assignmentReply) },
    },
    handler: ({ user, query }) => listOwnAssignments(context, { userId: user.id, ...query }),
  });

  app.get('/assignments/:id', {
    config: { access: allowStaff('event_promoters', 'promoter') },
    schema: {
      summary: "Get a promoter's figures for one event",
      response: { 200: assignmentReply },
    },
    handler: ({ user, params }) => getAssignmentReply(user, params.id),
  });

  app.delete('/assignments/:id', {
    config: { access: allowStaff('event_promoters') },
    schema: { summary: 'Take a promoter off an event', response: noContentResponse },
    handler: ({ params }) => unassignPromoter(db, params.id),
  });

  app.get('/assignments/:id/ledger', {
    config: { access: allowStaff('event_promoters', 'promoter') },
    schema: {
      summary: 'List commission pass by pass, with payouts',
      querystring: pageQuery,
      response: { 200: createListSchema(ledgerEntryReply) },
    },
    handler: ({ user, params, query }) =>
      listLedgerEntries(db, { user, assignmentId: params.id, ...query }),
  });

  app.post('/assignments/:id/payouts', {
    config: { access: allowStaff('event_promoters') },
    schema: {
      summary: 'Record a commission payout',
      body: payoutBody,
      response: { 200: assignmentReply },
    },
    async handler({ user, params, body }) {
      await recordPayout(db, { user, assignmentId: params.id, ...body });
      return getAssignmentReply(user, params.id);
    },
  });
}

export const promotersFeature = { routes: [registerPromoterRoutes] };
