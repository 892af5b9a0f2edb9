import { IANAZone } from 'luxon';
import { z } from 'zod';
import { amountSchema, createPercentSchema, createTextSchema } from '../core/schemas.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const ageLimitSchema = z.literal([18, 21]);

export const genresSchema = z
  .array(createTextSchema(30).toLowerCase())
  .max(12)
  .overwrite((genres) => [...new Set(genres)]);

export const venueBody = z.object({
  name: createTextSchema(80),
  addressText: createTextSchema(200),
  city: createTextSchema(80).overwrite((city) => city.replace(/\s+/g, ' ')),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timezone: createTextSchema(64).refine(
    IANAZone.isValidZone,
    'Enter a time zone such as Europe/Zurich.',
  ),
  currency: createTextSchema(3)
    .toUpperCase()
    .refine((code) => CURRENCY_CODES.has(code), 'Enter a currency code such as USD.'),
  capacity: z.int().min(1).max(1_000_000),
  genres: genresSchema,
  minAge: ageLimitSchema.optional(),
  drinkingAge: ageLimitSchema.optional(),
  feePct: createPercentSchema(100).optional(),
  feeFixed: amountSchema.optional(),
  taxPct: createPercentSchema(100, 3).optional(),
  payoutAccountId: createTextSchema(100).nullish(),
});

export const publicVenueReply = z.object({
  id: z.string(),
  name: z.string(),
  addressText: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
  currency: z.string(),
  capacity: z.number(),
  genres: z.array(z.string()),
  photoUrls: z.array(z.string()),
  minAge: z.number(),
  drinkingAge: z.number(),
});

export const venueReply = publicVenueReply.extend({
  feePct: z.number(),
  feeFixed: z.number(),
  taxPct: z.number(),
  payoutAccountId: z.string().nullable(),
  localTime: z.string(),
});
