import { z } from 'zod';
import { ROLE_LABELS } from '../../rules/roles.js';
import { createPercentSchema, typedCodeSchema } from '../core/schemas.js';

const roleSchema = z.enum(Object.keys(ROLE_LABELS));
const commissionPctSchema = createPercentSchema(50);

export const inviteBody = z.object({
  role: roleSchema,
  commissionPct: commissionPctSchema.default(0),
});
export const redeemInviteBody = z.object({ code: typedCodeSchema });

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
