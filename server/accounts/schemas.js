import { z } from 'zod';
import { createTextSchema, dateSchema, typedCodeSchema } from '../core/schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid e-mail address.'));
const nameSchema = createTextSchema(80);
const phoneSchema = createTextSchema(30, 0)
  .regex(/^(\(?\+?[\d\s\p{Pd}()./]{5,})?$/u, 'Enter a valid phone number.')
  .transform((phone) => phone || null);

export const codeRequestBody = z.object({ email: emailSchema });

export const codeSignInBody = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  name: nameSchema.optional(),
  dob: dateSchema.optional(),
  password: z.string().min(8).max(200).optional(),
});

export const passwordSignInBody = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});

export const userReply = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  dob: z.string(),
  createdAt: z.date(),
  hasPassword: z.boolean(),
  memberships: z.array(
    z.object({
      id: z.string(),
      venueId: z.string(),
      venueName: z.string(),
      currency: z.string(),
      role: z.string(),
      commissionPct: z.number(),
    }),
  ),
});

export const sessionReply = z.object({
  token: z.string(),
  user: userReply,
  isNewUser: z.boolean(),
});

export const profileBody = z
  .object({ name: nameSchema, phone: phoneSchema.nullable(), dob: dateSchema })
  .partial();
