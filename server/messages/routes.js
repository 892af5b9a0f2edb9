import { z } from 'zod';
import { SIGNED_IN } from '../core/access.js';
import { createCursorSchema } from '../core/pagination.js';
import { createListSchema, createTextSchema, noContentResponse } from '../core/schemas.js';
import { listMessages, markMessagesRead, registerDevice } from './inbox.js';

const deviceBody = z.object({
  token: createTextSchema(800),
  platform: z.enum(['ios', 'android', 'web']),
});

const messageReply = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: z.date(),
});

export function registerMessageRoutes(app, context) {
  app.get('/me/messages', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List my inbox, newest first',
      querystring: z.object({ cursor: createCursorSchema(z.int()) }),
      response: { 200: createListSchema(messageReply) },
    },
    handler: ({ user, query }) => listMessages(context.db, user.id, query.cursor),
  });

  app.post('/me/messages/read', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Mark my inbox as read', response: noContentResponse },
    handler: ({ user }) => markMessagesRead(context, user.id),
  });

  app.post('/me/devices', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Register this device for pushes',
      body: deviceBody,
      response: noContentResponse,
    },
    handler: ({ user, body }) => registerDevice(context.db, user, body),
  });
}
