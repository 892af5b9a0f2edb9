import { z } from 'zod';
import { lineReply } from '../checkout/schemas.js';

export const receiptReply = z.object({
  id: z.string(),
  receiptNumber: z.number(),
  issuedAt: z.string(),
  venueName: z.string(),
  addressText: z.string(),
  eventTitle: z.string(),
  refType: z.string(),
  refId: z.string(),
  channel: z.string(),
  tender: z.string(),
  lines: z.array(lineReply),
  fees: z.number(),
  tip: z.number(),
  credit: z.number(),
  tax: z.number(),
  taxPct: z.number(),
  amount: z.number(),
  currency: z.string(),
  refundedAmount: z.number(),
  refunds: z.array(
    z.object({ id: z.string(), amount: z.number(), reason: z.string(), status: z.string() }),
  ),
});
