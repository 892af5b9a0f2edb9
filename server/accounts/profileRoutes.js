import { SIGNED_IN } from '../core/access.js';
import { noContentResponse } from '../core/schemas.js';
import { getProfile, updateProfile } from './profile.js';
import { profileBody, userReply } from './schemas.js';
import { deleteOtherSessions } from './sessions.js';

export function registerProfileRoutes(app, { db }) {
  app.get('/me', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Get my profile and roles', response: { 200: userReply } },
    handler: ({ user }) => getProfile(db, user.id),
  });

  app.patch('/me', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Change my name or phone', body: profileBody, response: { 200: userReply } },
    handler: ({ user, body }) => updateProfile(db, user, body),
  });

  app.delete('/me/other-sessions', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Sign out my other devices', response: noContentResponse },
    handler: ({ user }) =>
      db.runTransaction((tx) => deleteOtherSessions(tx, user.id, user.sessionHash)),
  });
}
