import { PUBLIC, SIGNED_IN } from '../core/access.js';
import { noContentResponse } from '../core/schemas.js';
import { codeRequestBody, codeSignInBody, passwordSignInBody, sessionReply } from './schemas.js';
import { deleteSession } from './sessions.js';
import { signInWithCode, signInWithPassword } from './signIn.js';
import { requestSignInCode } from './signInCodes.js';

export function registerAuthRoutes(app, context) {
  app.post('/auth/code', {
    config: { access: PUBLIC },
    schema: {
      summary: 'E-mail a sign-in code',
      body: codeRequestBody,
      response: noContentResponse,
    },
    handler: ({ body, ip }) => requestSignInCode(context, { ...body, callerAddress: ip }),
  });

  app.post('/auth/verify', {
    config: { access: PUBLIC },
    schema: {
      summary: 'Sign in, sign up or set a password with a code',
      body: codeSignInBody,
      response: { 200: sessionReply },
    },
    handler: ({ body, ip }) => signInWithCode(context, { ...body, callerAddress: ip }),
  });

  app.post('/auth/password', {
    config: { access: PUBLIC },
    schema: {
      summary: 'Sign in with a password',
      body: passwordSignInBody,
      response: { 200: sessionReply },
    },
    handler: ({ body, ip }) => signInWithPassword(context, { ...body, callerAddress: ip }),
  });

  app.post('/auth/sign-out', {
    config: { access: SIGNED_IN },
    schema: { summary: 'End this session', response: noContentResponse },
    handler: ({ user }) => context.db.runTransaction((tx) => deleteSession(tx, user)),
  });
}
