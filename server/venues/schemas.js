import { IANAZone } from 'luxon';
import { z } from 'zod';
import { amountSchema, createPercentSchema, createTextSchema } from '../core/schemas.js';

const CURRENCY_CODES = Intl.supportedValuesOf('currency');
const ageLimitSchema = z.literal([18, 21]);

// ICU also accepts abbreviations, and reads BST as Bangladesh and EST as having no summer time.
function isTimeZoneName(name) {
  return /\/|^UTC$/i.test(name) && IANAZone.isValidZone(name);
}

// Rounding to about a centimetre keeps a squared distance from underflowing in PostgreSQL.
function createDegreesSchema(limit) {
  return z
    .number()
    .min(-limit)
    .max(limit)
    .overwrite((degrees) => Number(degrees.toFixed(7)));
}

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);
export const currencySchema = createTextSchema(3)
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.includes(code), 'Enter a currency code such as USD.');
export const citySchema = createTextSchema(80).overwrite((city) => city.replace(/\s+/g, ' '));

export const genresSchema = z
  .array(createTextSchema(30).toLowerCase())
  .max(12)
  .overwrite((genres) => [...new Set(genres)]);

export const venueBody = z.object({
  name: createTextSchema(80),
  addressText: createTextSchema(200),
  city: citySchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  timezone: createTextSchema(64).refine(isTimeZoneName, 'Enter a time zone such as Europe/Zurich.'),
  currency: currencySchema,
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
