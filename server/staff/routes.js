import { allowStaff, SIGNED_IN } from '../core/access.js';
import { createInvite, redeemInvite } from './invites.js';
import { inviteBody, inviteReply, membershipReply, redeemInviteBody } from './schemas.js';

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

  app.post('/invites/redeem', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Join a venue with an invite code',
      body: redeemInviteBody,
      response: { 200: membershipReply },
    },
    handler: ({ user, body }) => redeemInvite(context, { user, code: body.code }),
  });
}
