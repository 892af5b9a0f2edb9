import { DateTime } from 'luxon';
import { z } from 'zod';
import { amountSchema, createTextSchema } from '../core/schemas.js';
import { genresSchema } from '../venues/schemas.js';

const INVALID_TIME_MESSAGE = 'Enter a valid date and time.';

const venueTimeSchema = z.iso
  .datetime({ local: true, offset: true, error: INVALID_TIME_MESSAGE })
  .refine((time) => time >= '2000' && time < '2200', INVALID_TIME_MESSAGE)
  // zod accepts more fraction digits than luxon can parse.
  .refine((time) => DateTime.fromISO(time).isValid, INVALID_TIME_MESSAGE);

export const eventBody = z.object({
  title: createTextSchema(120),
  startsAt: venueTimeSchema,
  endsAt: venueTimeSchema,
  description: createTextSchema(4000, 0).optional(),
  genres: genresSchema.optional(),
  waitlistEnabled: z.boolean().optional(),
  doorPrice: amountSchema.nullish(),
  lastCallAt: venueTimeSchema.nullish(),
});

export const eventReply = z.object({
  id: z.string(),
  venueId: z.string(),
  title: z.string(),
  description: z.string(),
  genres: z.array(z.string()),
  status: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  night: z.string(),
  isLive: z.boolean(),
  waitlistEnabled: z.boolean(),
  doorPrice: z.number().nullable(),
  lastCallAt: z.string().nullable(),
});

export const managedEventReply = eventReply.extend({
  passTypeCount: z.number(),
  sold: z.number(),
  stock: z.number(),
});

export const copyEventBody = z.object({
  startsAt: venueTimeSchema,
  weekCount: z.int().min(1).max(26).default(1),
});

export const cancellationPreviewReply = z.object({
  peopleCount: z.number(),
  refundAmount: z.number(),
  usedPassCount: z.number(),
});
