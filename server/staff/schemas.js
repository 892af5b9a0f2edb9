import { z } from 'zod';
import { ROLE_LABELS } from '../../rules/roles.js';
import { createPercentSchema } from '../core/schemas.js';

const roleSchema = z.enum(Object.keys(ROLE_LABELS));
const commissionPctSchema = createPercentSchema(50);

export const inviteBody = z.object({
  role: roleSchema,
  commissionPct: commissionPctSchema.default(0),
});

export const inviteReply = z.object({
  id: z.string(),
  code: z.string(),
  role: z.string(),
  commissionPct: z.number(),
  expiresAt: z.date(),
});

export const membershipReply = z.object({
  id: z.string(),
  userId: z.string(),
  venueId: z.string(),
  role: z.string(),
  commissionPct: z.number(),
  active: z.boolean(),
});

export const membershipBody = z
  .object({ role: roleSchema, commissionPct: commissionPctSchema, active: z.boolean() })
  .partial();

export const memberReply = membershipReply.extend({ name: z.string(), email: z.string() });
