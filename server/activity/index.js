import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { buildPage, createCursorSchema, PAGE_SIZE } from '../core/pagination.js';
import { createListSchema } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';

const activityReply = z.object({
  id: z.number(),
  action: z.string(),
  summary: z.string(),
  actorName: z.string().nullable(),
  subjectName: z.string().nullable(),
  eventTitle: z.string().nullable(),
  createdAt: z.string(),
});

async function listActivity(db, venueId, [beforeId] = [Number.MAX_SAFE_INTEGER]) {
  const rows = await db.queryRows(sql`
    select a.id, a.action, a.summary, a.created_at, v.timezone,
      (select name from users where id = a.actor_id) as actor_name,
      (select name from users where id = a.subject_id) as subject_name,
      (select title from events where id = a.event_id) as event_title
    from activity_log a join venues v on v.id = a.venue_id
    where a.venue_id = ${venueId} and a.id < ${beforeId}
    order by a.id desc limit ${PAGE_SIZE + 1}`);
  const entries = rows.map((row) => ({
    ...row,
    createdAt: toLocalIso(row.createdAt, row.timezone),
  }));
  return buildPage(entries, (entry) => [entry.id]);
}

function registerActivityRoutes(app, { db }) {
  app.get('/venues/:id/activity', {
    config: { access: allowStaff('venues') },
    schema: {
      summary: 'List refunds, overrides, price and role changes',
      querystring: z.object({ cursor: createCursorSchema(z.int()) }),
      response: { 200: createListSchema(activityReply) },
    },
    handler: ({ params, query }) => listActivity(db, params.id, query.cursor),
  });
}

export const activityFeature = { routes: [registerActivityRoutes] };
