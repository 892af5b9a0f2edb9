import { z } from 'zod';
import { MAX_PARTY_SIZE } from '../../rules/waitlist.js';
import { expectedTotalSchema, quoteReply } from '../checkout/schemas.js';
import { createTextSchema, overrideBody } from '../core/schemas.js';
import { eventSummaryReply } from '../events/eventSummary.js';

export const joinBody = z.object({ partySize: z.int().min(1).max(MAX_PARTY_SIZE) });
export const walkUpBody = joinBody.extend({ guestName: createTextSchema(80) });

export const admitBody = overrideBody.extend({
  tender: z.enum(['cash', 'card', 'free']).default('free'),
  expectedTotal: expectedTotalSchema,
});

const baseEntryReply = z.object({
  id: z.string(),
  eventId: z.string(),
  status: z.string(),
  partySize: z.number(),
  position: z.number().nullable(),
  joinedAt: z.date(),
  calledAt: z.date().nullable(),
  callExpiresAt: z.date().nullable(),
});

export const entryReply = baseEntryReply.extend({ estimatedWaitMinutes: z.number().nullable() });
export const admitReply = entryReply.extend({ quote: quoteReply.optional() });
export const doorEntryReply = baseEntryReply.extend({ name: z.string(), passCount: z.number() });
export const userLineReply = z.object({
  id: z.string(),
  status: z.string(),
  event: eventSummaryReply,
});
