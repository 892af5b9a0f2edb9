import { z } from 'zod';
import { createQuote } from '../checkout/quotes.js';
import { quoteReply } from '../checkout/schemas.js';
import { allowStaff } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { getStaffRoom } from '../core/rooms.js';
import { createListSchema, reasonBody } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { loadEvent } from '../events/eventState.js';
import { advanceOrder } from './advanceOrder.js';
import { getBarStatus } from './checkIns.js';
import { isOpenOrder, queryOrders } from './orderRecords.js';
import { refundOrder } from './refundOrders.js';
import { registerProduct } from './registerProduct.js';
import { barStatusReply, orderReply, registerQuoteBody } from './schemas.js';

const RECENT_SALE_COUNT = 50;
const STATUS_BY_ACTION = { accept: 'accepted', ready: 'ready', 'picked-up': 'picked_up' };

export function registerBarRoutes(app, context) {
  const { db, clock } = context;
  const config = { access: allowStaff('events', 'bar') };

  app.get('/events/:id/orders', {
    config,
    schema: {
      summary: 'List open orders, oldest first',
      response: { 200: createListSchema(orderReply) },
    },
    handler: async ({ params }) =>
      buildList(
        await queryOrders(
          db,
          sql`o.event_id = ${params.id} and ${isOpenOrder} order by o.created_at, o.id`,
        ),
      ),
  });

  for (const [action, status] of Object.entries(STATUS_BY_ACTION)) {
    app.post(`/orders/:id/${action}`, {
      config: { access: allowStaff('orders', 'bar') },
      schema: { summary: `Mark an order as ${status}`, response: { 200: orderReply } },
      handler: ({ params }) => advanceOrder(db, params.id, status),
    });
  }

  app.post('/orders/:id/refund', {
    config: { access: allowStaff('orders') },
    schema: {
      summary: 'Refund an order, served or not',
      body: reasonBody,
      response: { 200: orderReply },
    },
    handler: ({ user, params, body }) => refundOrder(db, { user, orderId: params.id, ...body }),
  });

  app.get('/events/:id/bar', {
    config,
    schema: {
      summary: "Get the bar's pause, wait and last call",
      response: { 200: barStatusReply },
    },
    handler: async ({ params }) => getBarStatus(db, await loadEvent(db, params.id), clock.now()),
  });

  app.put('/events/:id/bar', {
    config,
    schema: {
      summary: 'Pause or resume phone orders',
      body: z.object({ ordersPaused: z.boolean() }),
      response: { 200: barStatusReply },
    },
    async handler({ user, params, body }) {
      await db.execute(
        sql`update events set orders_paused = ${body.ordersPaused} where id = ${params.id}`,
      );
      db.sendHint(getStaffRoom(user.venueId, 'bar'), 'orders');
      return getBarStatus(db, await loadEvent(db, params.id), clock.now());
    },
  });

  app.post('/events/:id/register-quotes', {
    config,
    schema: {
      summary: 'Quote a register sale',
      body: registerQuoteBody,
      response: { 200: quoteReply },
    },
    handler: ({ user, params, body }) =>
      createQuote(context, {
        product: registerProduct,
        input: { eventId: params.id, ...body },
        user,
        tender: body.tender,
      }),
  });

  app.get('/events/:id/register-sales', {
    config,
    schema: {
      summary: 'List the latest register sales',
      response: { 200: createListSchema(orderReply) },
    },
    handler: async ({ params }) =>
      buildList(
        await queryOrders(
          db,
          sql`o.event_id = ${params.id} and o.channel = 'pos' order by o.created_at desc limit ${RECENT_SALE_COUNT}`,
        ),
      ),
  });
}
