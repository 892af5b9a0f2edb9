import { z } from 'zod';
import { amountSchema, createTextSchema } from '../core/schemas.js';

export const MAX_CHOICE_COUNT = 5;
export const optionNameSchema = createTextSchema(40);
const categorySchema = createTextSchema(40);

const choiceSchema = z.object({
  name: createTextSchema(40),
  options: z
    .array(z.object({ name: optionNameSchema, priceDelta: amountSchema.default(0) }))
    .min(1)
    .max(12)
    .refine(
      (options) => new Set(options.map((option) => option.name)).size === options.length,
      'Give each option its own name.',
    ),
});

export const menuItemBody = z.object({
  name: createTextSchema(80),
  category: categorySchema,
  price: amountSchema,
  alcohol: z.boolean(),
  description: createTextSchema(300, 0).optional(),
  inStock: z.boolean().optional(),
  boothOnly: z.boolean().optional(),
  choices: z.array(choiceSchema).max(MAX_CHOICE_COUNT).optional(),
});

export const categoryOrderBody = z.object({ categories: z.array(categorySchema).max(100) });

export const menuItemReply = z.object({
  id: z.string(),
  venueId: z.string(),
  name: z.string(),
  category: z.string(),
  description: z.string(),
  price: z.number(),
  alcohol: z.boolean(),
  inStock: z.boolean(),
  boothOnly: z.boolean(),
  choices: z.array(
    z.object({
      name: z.string(),
      options: z.array(z.object({ name: z.string(), priceDelta: z.number() })),
    }),
  ),
});
