import { allowOwnerOrStaff, SIGNED_IN } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { createListSchema, reasonBody } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { menuItemReply } from '../menu/schemas.js';
import { listCheckIns, listGuestMenu } from './checkIns.js';
import { loadOrder, queryOrders } from './orderRecords.js';
import { cancelOrder } from './refundOrders.js';
import { checkInReply, orderReply } from './schemas.js';

const RECENT_ORDER_COUNT = 20;

export function registerGuestOrderRoutes(app, context) {
  const { db } = context;

  app.get('/me/check-ins', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List the events at which I can order',
      response: { 200: createListSchema(checkInReply) },
    },
    handler: async ({ user }) => buildList(await listCheckIns(context, user.id)),
  });

  app.get('/events/:id/menu', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List the menu items that I may see',
      response: { 200: createListSchema(menuItemReply) },
    },
    handler: async ({ user, params }) =>
      buildList(await listGuestMenu(db, { eventId: params.id, user })),
  });

  app.get('/me/orders', {
    config: { access: SIGNED_IN },
    schema: { summary: 'List my latest orders', response: { 200: createListSchema(orderReply) } },
    handler: async ({ user }) =>
      buildList(
        await queryOrders(
          db,
          sql`o.user_id = ${user.id} order by o.created_at desc limit ${RECENT_ORDER_COUNT}`,
        ),
      ),
  });

  app.get('/orders/:id', {
    config: { access: allowOwnerOrStaff('orders', 'bar') },
    schema: { summary: 'Get an order', response: { 200: orderReply } },
    handler: ({ params }) => loadOrder(db, params.id),
  });

  app.post('/orders/:id/cancel', {
    config: { access: allowOwnerOrStaff('orders', 'bar') },
    schema: {
      summary: 'Cancel an order with a refund',
      body: reasonBody.partial(),
      response: { 200: orderReply },
    },
    handler: ({ user, params, body }) => cancelOrder(db, { user, orderId: params.id, ...body }),
  });
}
