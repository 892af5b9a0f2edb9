import { allowStaff } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { createListSchema, noContentResponse } from '../core/schemas.js';
import {
  createMenuItem,
  deleteMenuItem,
  listMenuItems,
  setCategoryOrder,
  updateMenuItem,
} from './menuItems.js';
import { categoryOrderBody, menuItemBody, menuItemReply } from './schemas.js';

function registerMenuRoutes(app, context) {
  const { db } = context;

  app.get('/venues/:id/menu-items', {
    config: { access: allowStaff('venues', 'bar') },
    schema: { summary: 'List the whole menu', response: { 200: createListSchema(menuItemReply) } },
    handler: async ({ params }) => buildList(await listMenuItems(db, params.id)),
  });

  app.post('/venues/:id/menu-items', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'Add a menu item', body: menuItemBody, response: { 200: menuItemReply } },
    handler: ({ params, body }) => createMenuItem(db, { venueId: params.id, fields: body }),
  });

  app.put('/venues/:id/menu-categories', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: 'Set the order of categories',
      body: categoryOrderBody,
      response: noContentResponse,
    },
    handler: ({ params, body }) => setCategoryOrder(db, params.id, body.categories),
  });

  app.patch('/menu-items/:id', {
    config: { access: allowStaff('menu_items', 'bar') },
    schema: {
      summary: 'Change a menu item; bar staff only inStock',
      body: menuItemBody.partial(),
      response: { 200: menuItemReply },
    },
    handler: ({ user, params, body }) =>
      updateMenuItem(db, { user, itemId: params.id, fields: body }),
  });

  app.delete('/menu-items/:id', {
    config: { access: allowStaff('menu_items') },
    schema: { summary: 'Delete a menu item', response: noContentResponse },
    handler: ({ user, params }) =>
      deleteMenuItem(context, { venueId: user.venueId, itemId: params.id }),
  });
}

export const menuFeature = { routes: [registerMenuRoutes] };
