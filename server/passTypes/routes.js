import { allowStaff } from '../core/access.js';
import { createPassType } from './passTypes.js';
import { passTypeBody, passTypeReply } from './schemas.js';

export function registerPassTypeRoutes(app, context) {
  app.post('/events/:id/pass-types', {
    config: { access: allowStaff('events') },
    schema: { summary: 'Add a pass type', body: passTypeBody, response: { 200: passTypeReply } },
    handler: ({ params, body }) => createPassType(context, { eventId: params.id, fields: body }),
  });
}
