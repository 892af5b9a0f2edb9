import { z } from 'zod';
import { attemptIdSchema, overrideBody } from '../core/schemas.js';

export const admitPassBody = overrideBody.extend({
  attemptId: attemptIdSchema,
});

// A camera can read any QR, so whatever it holds must give a red result, not a validation error.
export const scanBody = admitPassBody.extend({
  code: z
    .string()
    .trim()
    .max(8000)
    .overwrite((code) => code.replaceAll('\0', '')),
});

export const compBody = scanBody.omit({ override: true });

const resultReply = z.object({
  code: z.string(),
  message: z.string(),
  name: z.string().optional(),
  kind: z.string().optional(),
  underDrinkingAge: z.boolean().optional(),
});

export const scanReply = resultReply.extend({
  admitted: z.boolean(),
  scanId: z.string(),
  passId: z.string().optional(),
});
export const compReply = resultReply.extend({ redeemed: z.boolean() });

export const loggedScanReply = z.object({
  id: z.string(),
  accepted: z.boolean(),
  message: z.string(),
  name: z.string().nullable(),
  kind: z.string().nullable(),
  createdAt: z.string(),
});

export const foundPassReply = z.object({
  id: z.string(),
  kind: z.string(),
  status: z.string(),
  name: z.string(),
  maskedEmail: z.string(),
});
