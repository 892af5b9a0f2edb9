import { z } from 'zod';
import { MAX_GUESTLIST_PARTY_SIZE } from '../../rules/guestlist.js';
import { createCursorSchema } from '../core/pagination.js';
import {
  attemptIdSchema,
  createTextSchema,
  idSchema,
  overrideBody,
  searchTextSchema,
} from '../core/schemas.js';

export const MAX_IMPORT_ROWS = 5000;
export const MAX_NAME_LENGTH = 80;

const headCountSchema = z.int().min(1).max(MAX_GUESTLIST_PARTY_SIZE);

export const entryBody = z.object({
  guestName: createTextSchema(MAX_NAME_LENGTH).overwrite((name) => name.replace(/\s+/g, ' ')),
  partySize: headCountSchema,
});
export const importBody = z.object({
  entries: z.array(entryBody).min(1).max(MAX_IMPORT_ROWS),
  attemptId: attemptIdSchema.optional(),
});
export const previewBody = z.object({
  text: z.string().default(''),
  fileBase64: z.string().optional(),
});

export const listQuery = z.object({
  q: searchTextSchema,
  status: z.enum(['all', 'expected', 'arrived']).default('all'),
  ownOnly: z.stringbool().default(false).describe("Only the caller's own list as a promoter"),
  cursor: createCursorSchema(createTextSchema(1000, 0), idSchema),
});

export const arrivalBody = overrideBody.extend({
  count: headCountSchema.optional().describe('Defaults to the whole rest of the party'),
  arrivedCount: z
    .int()
    .min(0)
    .optional()
    .describe('The count that the caller saw; a stale one is refused'),
});

export const entryReply = z.object({
  id: z.string(),
  eventId: z.string(),
  promoterId: z.string().nullable(),
  guestName: z.string(),
  partySize: z.number(),
  arrivedCount: z.number(),
  checkedIn: z.boolean(),
});

export const listedEntryReply = entryReply.extend({ promoterName: z.string().nullable() });
export const totalsReply = z.object({ peopleCount: z.number(), arrivedCount: z.number() });

export const previewRowReply = z.object({
  line: z.number(),
  guestName: z.string(),
  partySize: z.number().nullable(),
  error: z.string().nullable(),
  isDuplicate: z.boolean(),
});
