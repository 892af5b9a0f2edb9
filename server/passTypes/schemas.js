import { z } from 'zod';
import { PASS_KINDS } from '../../rules/passKinds.js';
import { amountSchema } from '../core/schemas.js';

export const passTypeBody = z.object({
  kind: z.enum(Object.keys(PASS_KINDS)),
  basePrice: amountSchema,
  stock: z.int().min(0).max(10_000_000),
  dynamic: z.boolean().optional(),
  maxPrice: amountSchema.nullish(),
  compDrinks: z.int().min(0).max(50).optional(),
});

export const passTypeReply = z.object({
  id: z.string(),
  eventId: z.string(),
  kind: z.string(),
  basePrice: z.number(),
  price: z.number(),
  currency: z.string(),
  stock: z.number(),
  sold: z.number(),
  dynamic: z.boolean(),
  maxPrice: z.number().nullable(),
  compDrinks: z.number(),
});
