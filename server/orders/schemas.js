import { z } from 'zod';
import { MAX_ITEM_QUANTITY } from '../../rules/orders.js';
import { expectedTotalSchema, tenderSchema } from '../checkout/schemas.js';
import { amountSchema, createTextSchema, idSchema } from '../core/schemas.js';
import { eventSummaryReply } from '../events/eventSummary.js';
import { MAX_CHOICE_COUNT, optionNameSchema } from '../menu/schemas.js';

const basketSchema = z.object({
  items: z
    .array(
      z.object({
        menuItemId: idSchema,
        qty: z.int().min(1).max(MAX_ITEM_QUANTITY),
        options: z.array(optionNameSchema).max(MAX_CHOICE_COUNT).optional(),
      }),
    )
    .min(1)
    .max(50),
  tip: amountSchema.default(0),
});

export const orderQuoteBody = basketSchema.extend({
  eventId: idSchema,
  destination: z.enum(['bar', 'booth']),
  note: createTextSchema(200, 0).optional(),
});

export const registerQuoteBody = basketSchema.extend({
  tender: tenderSchema,
  expectedTotal: expectedTotalSchema,
});

export const orderReply = z.object({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string(),
  paymentId: z.string(),
  tableBookingId: z.string().nullable(),
  tableLabel: z.string().nullable(),
  guestName: z.string().nullable(),
  channel: z.string(),
  destination: z.string(),
  status: z.string(),
  items: z.array(
    z.object({
      menuItemId: z.string(),
      name: z.string(),
      options: z.array(z.string()),
      qty: z.number(),
      unitPrice: z.number(),
    }),
  ),
  note: z.string().nullable(),
  subtotal: z.number(),
  tip: z.number(),
  credit: z.number(),
  total: z.number(),
  currency: z.string(),
  pickupCode: z.string(),
  createdAt: z.date(),
  cancellableAt: z.date(),
  cancelReason: z.string().nullable(),
});

export const barStatusReply = z.object({
  ordersPaused: z.boolean(),
  waitMinutes: z.number().nullable(),
  lastCallAt: z.string().nullable(),
  isAfterLastCall: z.boolean(),
});

export const checkInReply = barStatusReply.extend({
  event: eventSummaryReply,
  booking: z
    .object({
      id: z.string(),
      tableLabel: z.string(),
      credit: z.number(),
      minSpend: z.number(),
      canSpendCredit: z.boolean(),
    })
    .nullable(),
});
