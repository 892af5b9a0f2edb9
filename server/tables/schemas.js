import { z } from 'zod';
import { amountSchema, createTextSchema } from '../core/schemas.js';
import { eventSummaryReply } from '../events/eventSummary.js';

export const MAX_TABLE_CAPACITY = 100;

export const tableBody = z.object({
  label: createTextSchema(40),
  capacity: z.int().min(1).max(MAX_TABLE_CAPACITY),
  minSpend: amountSchema,
  vipOnly: z.boolean().optional(),
});

export const tableReply = z.object({
  id: z.string(),
  venueId: z.string(),
  label: z.string(),
  capacity: z.number(),
  minSpend: z.number(),
  vipOnly: z.boolean(),
});

export const bookingReply = z.object({
  id: z.string(),
  eventId: z.string(),
  tableId: z.string(),
  tableLabel: z.string(),
  tableCapacity: z.number(),
  status: z.string(),
  partySize: z.number(),
  minSpend: z.number(),
  credit: z.number(),
});

export const heldBookingReply = bookingReply.extend({
  event: eventSummaryReply,
  isHost: z.boolean(),
  hostName: z.string().nullable(),
  guestsCanSpend: z.boolean(),
  guests: z.array(z.object({ id: z.string(), name: z.string() })),
  // Only the host gets these.
  qr: z.string().optional(),
  code: z.string().optional(),
});

export const floorTableReply = tableReply.extend({
  booking: z
    .object({
      id: z.string(),
      status: z.string(),
      name: z.string().nullable(),
      partySize: z.number(),
      minSpend: z.number(),
      credit: z.number(),
      spend: z.number(),
    })
    .nullable(),
});
