import { allowStaff } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { createListSchema, noContentResponse } from '../core/schemas.js';
import { tableBody, tableReply } from './schemas.js';
import { createTable, deleteTable, listTables, updateTable } from './venueTables.js';

export function registerTableRoutes(app, { db }) {
  app.post('/venues/:id/tables', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'Add a table', body: tableBody, response: { 200: tableReply } },
    handler: ({ params, body }) => createTable(db, { venueId: params.id, fields: body }),
  });

  app.get('/venues/:id/tables', {
    config: { access: allowStaff('venues') },
    schema: { summary: "List a venue's tables", response: { 200: createListSchema(tableReply) } },
    handler: async ({ params }) => buildList(await listTables(db, params.id)),
  });

  app.patch('/tables/:id', {
    config: { access: allowStaff('venue_tables') },
    schema: { summary: 'Change a table', body: tableBody.partial(), response: { 200: tableReply } },
    handler: ({ user, params, body }) =>
      updateTable(db, { user, tableId: params.id, fields: body }),
  });

  app.delete('/tables/:id', {
    config: { access: allowStaff('venue_tables') },
    schema: { summary: 'Delete a table that has no open booking', response: noContentResponse },
    handler: ({ params }) => deleteTable(db, params.id),
  });
}
