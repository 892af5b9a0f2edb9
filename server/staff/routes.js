import { allowStaff, SIGNED_IN } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { codeBody, createListSchema, noContentResponse } from '../core/schemas.js';
import { createInvite, deleteInvite, listInvites, redeemInvite } from './invites.js';
import { listMembers, updateMembership } from './memberships.js';
import {
  inviteBody,
  inviteReply,
  memberReply,
  membershipBody,
  membershipReply,
} from './schemas.js';

export function registerStaffRoutes(app, context) {
  app.post('/venues/:id/invites', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: 'Invite someone to a role',
      body: inviteBody,
      response: { 200: inviteReply },
    },
    handler: ({ user, params, body }) =>
      createInvite(context, { user, venueId: params.id, ...body }),
  });

  app.get('/venues/:id/invites', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'List unused invites', response: { 200: createListSchema(inviteReply) } },
    handler: async ({ params }) => buildList(await listInvites(context, params.id)),
  });

  app.delete('/invites/:id', {
    config: { access: allowStaff('invites') },
    schema: { summary: 'Withdraw an invite', response: noContentResponse },
    handler: ({ params }) => deleteInvite(context.db, params.id),
  });

  app.post('/invites/redeem', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Join a venue with an invite code',
      body: codeBody,
      response: { 200: membershipReply },
    },
    handler: ({ user, body }) => redeemInvite(context, { user, code: body.code }),
  });

  app.get('/venues/:id/memberships', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: 'List staff and promoters',
      response: { 200: createListSchema(memberReply) },
    },
    handler: async ({ params }) => buildList(await listMembers(context.db, params.id)),
  });

  app.patch('/memberships/:id', {
    config: { access: allowStaff('memberships') },
    schema: {
      summary: 'Change a role or commission, or remove a member',
      body: membershipBody,
      response: { 200: membershipReply },
    },
    handler: ({ user, params, body }) =>
      updateMembership(context, { user, membershipId: params.id, fields: body }),
  });
}
