import { z } from 'zod';
import { allowOwner, allowStaff, PUBLIC, SIGNED_IN } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { codeBody, createListSchema, idSchema, noContentResponse } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { eventSummaryReply } from '../events/eventSummary.js';
import { heldPassReply } from '../passes/heldPasses.js';
import {
  claimTransfer,
  createDoorTransfers,
  createTransfer,
  previewTransfer,
  withdrawTransfers,
} from './transfers.js';

const linkReply = z.object({ code: z.string(), url: z.string(), expiresAt: z.date() });
const previewReply = z.object({ kind: z.string(), status: z.string(), event: eventSummaryReply });

function registerTransferRoutes(app, context) {
  app.post('/passes/:id/transfers', {
    config: { access: allowOwner('passes') },
    schema: { summary: 'Get a link that sends my pass to a friend', response: { 200: linkReply } },
    handler: ({ user, params }) => createTransfer(context, { user, passId: params.id }),
  });

  app.delete('/passes/:id/transfers', {
    config: { access: allowOwner('passes') },
    schema: { summary: 'Take back an unclaimed link', response: noContentResponse },
    handler: ({ user, params }) =>
      withdrawTransfers(context.db, sql`id = ${params.id} and user_id = ${user.id}`),
  });

  app.post('/events/:id/door-transfers', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: "Get links for a party's unclaimed door passes",
      body: z.object({
        originId: idSchema.describe('A waitlist entry, guestlist entry or door sale payment'),
      }),
      response: { 200: createListSchema(linkReply) },
    },
    handler: async ({ params, body }) =>
      buildList(await createDoorTransfers(context, { eventId: params.id, ...body })),
  });

  app.post('/transfers/preview', {
    config: { access: PUBLIC },
    schema: {
      summary: 'Show what a link carries',
      body: codeBody,
      response: { 200: previewReply },
    },
    handler: ({ body }) => previewTransfer(context, body.code),
  });

  app.post('/transfers/claim', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Claim a pass that was sent to me',
      body: codeBody,
      response: { 200: heldPassReply },
    },
    handler: ({ user, body }) => claimTransfer(context, { user, code: body.code }),
  });
}

export const transfersFeature = {
  routes: [registerTransferRoutes],
  onAccountDeleted: (tx, userId) => withdrawTransfers(tx, sql`user_id = ${userId}`),
};
