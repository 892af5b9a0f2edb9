import { z } from 'zod';
import { sql } from '../core/sql.js';

/** How a pass, booking, order or waitlist entry names its event. Needs `events e` and `venues v`. */
export const eventSummaryJson = sql`
  json_build_object(
    'id', e.id, 'title', e.title, 'status', e.status, 'startsAt', e.starts_local,
    'endsAt', e.ends_local, 'venueId', v.id, 'venueName', v.name, 'addressText', v.address_text,
    'currency', v.currency)`;

export const eventSummaryReply = z.object({
  id: z.string(),
  title: z.string(),
  status: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  addressText: z.string(),
  currency: z.string(),
});
