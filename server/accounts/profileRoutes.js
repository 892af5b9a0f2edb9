import { SIGNED_IN } from '../core/access.js';
import { getProfile } from './profile.js';
import { userReply } from './schemas.js';

export function registerProfileRoutes(app, context) {
  app.get('/me', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Get my profile and roles', response: { 200: userReply } },
    handler: ({ user }) => getProfile(context.db, user.id),
  });
}
