import { allowStaff } from '../core/access.js';
import { noContentResponse } from '../core/schemas.js';
import { createPassType, deletePassType, updatePassType } from './passTypes.js';
import { passTypeBody, passTypeReply } from './schemas.js';

export function registerPassTypeRoutes(app, context) {
  app.post('/events/:id/pass-types', {
    config: { access: allowStaff('events') },
    schema: { summary: 'Add a pass type', body: passTypeBody, response: { 200: passTypeReply } },
    handler: ({ params, body }) => createPassType(context, { eventId: params.id, fields: body }),
  });

  app.patch('/pass-types/:id', {
    config: { access: allowStaff('pass_types') },
    schema: {
      summary: "Change a pass type's price or stock",
      body: passTypeBody.omit({ kind: true }).partial(),
      response: { 200: passTypeReply },
    },
    handler: ({ user, params, body }) =>
      updatePassType(context, { user, passTypeId: params.id, fields: body }),
  });

  app.delete('/pass-types/:id', {
    config: { access: allowStaff('pass_types') },
    schema: { summary: 'Delete a pass type that has no sales', response: noContentResponse },
    handler: ({ params }) => deletePassType(context.db, params.id),
  });
}
