import { z } from 'zod';
import { timeCursorSchema } from '../core/pagination.js';
import { createTextSchema, idSchema, searchTextSchema } from '../core/schemas.js';
import { eventReply } from '../events/schemas.js';
import { passTypeReply } from '../passTypes/schemas.js';
import { tableReply } from '../tables/schemas.js';
import { citySchema, currencySchema, latitudeSchema, longitudeSchema } from '../venues/schemas.js';

// A blank parameter means no filter. Plain coercion would read it as 0.
function createFilterSchema(schema, convertText = String) {
  return z
    .preprocess(
      (text) => (String(text).trim() === '' ? undefined : convertText(text)),
      schema.optional(),
    )
    .optional();
}

export const feedQuery = z
  .object({
    when: z.enum(['tonight', 'upcoming', 'all']).default('tonight'),
    city: createFilterSchema(citySchema),
    venueId: idSchema.optional(),
    genre: createTextSchema(400, 0)
      .toLowerCase()
      .describe('One or more, separated by commas')
      .optional(),
    maxPrice: createFilterSchema(z.int().min(0), Number),
    maxPriceCurrency: createFilterSchema(currencySchema).describe(
      "The currency whose minor unit maxPrice is in. By default, each venue's own. Nothing is converted: 2000 USD means 20 of any currency.",
    ),
    hasWaitlist: createFilterSchema(z.stringbool()),
    q: searchTextSchema,
    lat: createFilterSchema(latitudeSchema, Number),
    lng: createFilterSchema(longitudeSchema, Number),
    radiusKm: createFilterSchema(z.number().min(0.1).max(500), Number),
    cursor: timeCursorSchema,
  })
  .refine(
    ({ lat, lng, radiusKm }) =>
      (lat !== undefined && lng !== undefined) || (lat ?? lng ?? radiusKm) === undefined,
    { path: ['lat'], message: 'Distance needs both a latitude and a longitude.' },
  );

const crowdFields = {
  waitlistLength: z.number(),
  waitMinutes: z.number().nullable(),
  occupancyPct: z.number().nullable(),
};

export const feedItemReply = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  isRunning: z.boolean(),
  genres: z.array(z.string()),
  venueId: z.string(),
  venueName: z.string(),
  city: z.string(),
  photoUrl: z.string().nullable(),
  distanceKm: z.number().nullable(),
  currency: z.string(),
  lowestPrice: z.number().nullable(),
  isSoldOut: z.boolean(),
  waitlistEnabled: z.boolean(),
  ...crowdFields,
});

export const eventDetailReply = eventReply.extend({
  venueName: z.string(),
  addressText: z.string(),
  city: z.string(),
  photoUrls: z.array(z.string()),
  timezone: z.string(),
  currency: z.string(),
  minAge: z.number(),
  isTonight: z.boolean(),
  isFull: z.boolean(),
  ...crowdFields,
  passTypes: z.array(passTypeReply.extend({ hasAlert: z.boolean() })),
  tables: z.array(tableReply.extend({ isAvailable: z.boolean() })),
});

export const filterOptionsReply = z.object({
  cities: z.array(z.object({ name: z.string(), currency: z.string() })),
  genres: z.array(z.string()),
});
