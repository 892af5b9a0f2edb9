import { z } from 'zod';
import { amountSchema, attemptIdSchema, idSchema } from '../core/schemas.js';
import { eventSummaryReply } from '../events/eventSummary.js';

export const assignmentBody = z.object({
  membershipId: idSchema,
  guestlistCap: z.int().min(0).max(100_000).nullish(),
});
export const payoutBody = z.object({
  amount: amountSchema.min(1, 'Enter an amount above zero.'),
  attemptId: attemptIdSchema.optional(),
});

export const assignmentReply = z.object({
  id: z.string(),
  eventId: z.string(),
  event: eventSummaryReply,
  membershipId: z.string(),
  name: z.string(),
  active: z.boolean(),
  code: z.string(),
  url: z.string(),
  commissionPct: z.number(),
  sold: z.number(),
  earned: z.number(),
  paid: z.number(),
  owed: z.number(),
  guestlistCap: z.number().nullable(),
  guestlistCount: z.number(),
  arrivedCount: z.number(),
});

export const ledgerEntryReply = z.object({
  id: z.string(),
  kind: z.string().describe('A pass kind, or payout'),
  pricePaid: z.number().nullable(),
  commissionPct: z.number().nullable(),
  isRefunded: z.boolean(),
  amount: z.number(),
  createdAt: z.string(),
});
