import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { createCursorSchema } from '../core/pagination.js';
import {
  createListSchema,
  idSchema,
  noContentResponse,
  searchTextSchema,
} from '../core/schemas.js';
import { orderReply } from '../orders/schemas.js';
import { passReply } from '../passes/heldPasses.js';
import { receiptReply } from '../receipts/schemas.js';
import { bookingReply } from '../tables/schemas.js';
import { findSales, getSale } from './findSales.js';
import { getRefundProgress, retryRefunds } from './refundProgress.js';

const saleReply = receiptReply.extend({
  payerName: z.string().nullable(),
  staffName: z.string().nullable(),
});

const saleDetailReply = saleReply.extend({
  passes: z.array(passReply.extend({ fee: z.number(), holderName: z.string().nullable() })),
  order: orderReply.nullable(),
  booking: bookingReply.nullable(),
});

const refundProgressReply = z.object({
  refundCount: z.number(),
  refundAmount: z.number(),
  pendingCount: z.number(),
  stuckCount: z.number(),
  stuckRefunds: z.array(
    z.object({
      id: z.string(),
      paymentId: z.string(),
      receiptNumber: z.number(),
      amount: z.number(),
      failureCount: z.number(),
      lastError: z.string().nullable(),
    }),
  ),
});

function registerSalesRoutes(app, { db }) {
  app.get('/venues/:id/sales', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: 'Find sales by name, e-mail, code or receipt number',
      querystring: z.object({ q: searchTextSchema, cursor: createCursorSchema(z.int()) }),
      response: { 200: createListSchema(saleReply) },
    },
    handler: ({ params, query }) => findSales(db, params.id, query),
  });

  app.get('/sales/:id', {
    config: { access: allowStaff('payments') },
    schema: { summary: 'Get a sale with what it bought', response: { 200: saleDetailReply } },
    handler: ({ params }) => getSale(db, params.id),
  });

  app.get('/venues/:id/refunds', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: 'Get the progress of refunds, and those that are stuck',
      querystring: z.object({ eventId: idSchema.optional() }),
      response: { 200: refundProgressReply },
    },
    handler: ({ params, query }) => getRefundProgress(db, { venueId: params.id, ...query }),
  });

  app.post('/venues/:id/refunds/retry', {
    config: { access: allowStaff('venues') },
    schema: { summary: 'Retry every pending refund now', response: noContentResponse },
    handler: ({ params }) => retryRefunds(db, params.id),
  });
}

export const salesFeature = { routes: [registerSalesRoutes] };
