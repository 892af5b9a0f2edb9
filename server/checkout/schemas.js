import { z } from 'zod';
import { createTextSchema } from '../core/schemas.js';

export const lineReply = z.object({
  name: z.string(),
  quantity: z.number(),
  unitPrice: z.number(),
});

export const quoteReply = z.object({
  id: z.string(),
  eventId: z.string(),
  tender: z.string(),
  lines: z.array(lineReply),
  subtotal: z.number(),
  fees: z.number(),
  tip: z.number(),
  credit: z.number(),
  total: z.number(),
  currency: z.string(),
  expiresAt: z.date(),
});

export const checkoutReply = z.object({ productRef: z.string().nullable() });

export const confirmBody = z.object({ providerRef: createTextSchema(4096).nullish() });

export function createConfirmReply(products) {
  const goodsFields = Object.assign({}, ...products.map((product) => product.replyFields));
  return z
    .object({ ...goodsFields, paymentId: z.string(), code: z.string(), message: z.string() })
    .partial()
    .extend({ status: z.enum(['fulfilled', 'refunded', 'pending', 'failed']) });
}

/** The result of `billing.lookup`. */
export const chargeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['unpaid', 'pending']) }),
  z.object({
    status: z.literal('succeeded'),
    productRef: z.string(),
    providerRef: z.string().min(1),
    quoteId: z.string(),
    amount: z.int().positive(),
    currency: z.string().regex(/^[A-Z]{3}$/),
  }),
]);

export const tenderSchema = z.enum(['card', 'cash']);

export const expectedTotalSchema = z
  .int()
  .min(0)
  .optional()
  .describe('The total that staff told the guest; a quote for any other is refused');
