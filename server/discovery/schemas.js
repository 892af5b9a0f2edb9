import { z } from 'zod';
import { timeCursorSchema } from '../core/pagination.js';
import { createTextSchema, idSchema, searchTextSchema } from '../core/schemas.js';
import { eventReply } from '../events/schemas.js';
import { passTypeReply } from '../passTypes/schemas.js';
import { tableReply } from '../tables/schemas.js';

// Rounding to about a metre keeps extreme values from underflowing in PostgreSQL.
function createDegreesSchema(limit) {
  return z.coerce
    .number()
    .min(-limit)
    .max(limit)
    .overwrite((degrees) => Number(degrees.toFixed(5)))
    .optional();
}

export const feedQuery = z
  .object({
    when: z.enum(['tonight', 'upcoming', 'all']).default('tonight'),
    city: createTextSchema(80, 0).optional(),
    venueId: idSchema.optional(),
    genre: createTextSchema(400, 0)
      .toLowerCase()
      .describe('One or more, separated by commas')
      .optional(),
    maxPrice: z.coerce.number().int().min(0).optional(),
    hasWaitlist: z.stringbool().optional(),
    q: searchTextSchema,
    lat: createDegreesSchema(90),
    lng: createDegreesSchema(180),
    radiusKm: z.coerce.number().min(0.1).max(500).optional(),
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
