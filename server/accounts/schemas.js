import { z } from 'zod';
import { createTextSchema, dateSchema, typedCodeSchema } from '../core/schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid e-mail address.'));
const nameSchema = createTextSchema(80);
const PHONE_SEPARATORS = /[\s\p{Pd}()./]/gu;
const phoneSchema = createTextSchema(30, 0)
  // A number copied from a phone's contacts carries invisible direction marks.
  .overwrite((phone) => phone.replace(/\p{Cf}/gu, ''))
  .refine(
    (phone) => phone === '' || /^\+?\d{5,}$/.test(phone.replace(PHONE_SEPARATORS, '')),
    'Enter a valid phone number.',
  )
  .transform((phone) => phone || null);
// Keyboards differ in whether "é" is one code point or two.
const passwordSchema = z.string().max(200).normalize('NFKC');

export const codeRequestBody = z.object({ email: emailSchema });

export const codeSignInBody = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  name: nameSchema.optional(),
  dob: dateSchema.optional(),
  password: passwordSchema.min(8).optional(),
});

export const passwordSignInBody = z.object({
  email: emailSchema,
  password: passwordSchema.min(1),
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
