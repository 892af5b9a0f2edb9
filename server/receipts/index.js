import { z } from 'zod';
import { allowOwnerOrStaff, SIGNED_IN } from '../core/access.js';
import { ForbiddenError, NotFoundError } from '../core/errors.js';
import { enqueueJobs, JOB_PRIORITY } from '../core/jobs.js';
import { createCursorSchema } from '../core/pagination.js';
import { createListSchema } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { findReceipt, listReceipts, mailReceipt } from './receipts.js';
import { receiptReply } from './schemas.js';

async function loadVisibleReceipt(db, user, paymentId) {
  const receipt = await findReceipt(db, paymentId);
  if (!receipt) throw new NotFoundError();
  const isBarOnly = !user.isOwner && !user.roles.includes('manager');
  if (isBarOnly && receipt.refType !== 'order') throw new ForbiddenError();
  return receipt;
}

function registerReceiptRoutes(app, { db }) {
  app.get('/me/receipts', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List my purchases, newest first',
      querystring: z.object({ cursor: createCursorSchema(z.int()) }),
      response: { 200: createListSchema(receiptReply) },
    },
    handler: ({ user, query }) => listReceipts(db, sql`p.user_id = ${user.id}`, query.cursor),
  });

  app.get('/receipts/:id', {
    config: { access: allowOwnerOrStaff('payments', 'bar') },
    schema: {
      summary: "Get a payment's receipt; bar staff only for orders",
      response: { 200: receiptReply },
    },
    handler: ({ user, params }) => loadVisibleReceipt(db, user, params.id),
  });
}

export const receiptsFeature = {
  routes: [registerReceiptRoutes],
  jobs: { mailReceipt },
  async onPaymentSucceeded(tx, { product, payment }) {
    if (product.channel === 'app' && product.refType !== 'order') {
      await enqueueJobs(tx, 'mailReceipt', [payment.id], JOB_PRIORITY.low);
    }
  },
};
