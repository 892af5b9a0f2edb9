import { z } from 'zod';
import { logActivity } from '../activity/logActivity.js';
import { allowStaff } from '../core/access.js';
import { getStaffRoom } from '../core/rooms.js';
import { overrideBody } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { isVenueFull, loadEvent } from '../events/eventState.js';
import { assertRoomFor, logOverride, runDoorTransaction } from './admissions.js';

const doorCountReply = z.object({ inside: z.number(), capacity: z.number() });

// `calculateInside(tx, event)` returns the new count.
function updateDoorCount(db, eventId, calculateInside) {
  return runDoorTransaction(db, eventId, async (tx, event) => {
    const inside = await calculateInside(tx, event);
    await tx.execute(sql`update door_counts set inside = ${inside} where event_id = ${eventId}`);
    tx.sendHint(getStaffRoom(event.venueId, 'door'), 'door');
    return { inside, capacity: event.capacity };
  });
}

function countBackIn(db, { staffId, eventId, override }) {
  return updateDoorCount(db, eventId, async (tx, event) => {
    assertRoomFor(event, 1, override);
    if (isVenueFull(event))
      await logOverride(tx, {
        event,
        staffId,
        summary: 'Let 1 person back in while the venue was full',
      });
    return event.inside + 1;
  });
}

function correctCount(db, { staffId, eventId, inside }) {
  return updateDoorCount(db, eventId, async (tx, event) => {
    await logActivity(tx, {
      venueId: event.venueId,
      eventId,
      actorId: staffId,
      action: 'count_correction',
      summary: `Corrected the count of people inside from ${event.inside} to ${inside}`,
    });
    return inside;
  });
}

function registerOccupancyRoutes(app, { db }) {
  const config = { access: allowStaff('events', 'door') };
  const response = { 200: doorCountReply };

  app.get('/events/:id/door', {
    config,
    schema: { summary: 'Get the count of people inside', response },
    handler: ({ params }) => loadEvent(db, params.id),
  });

  app.put('/events/:id/door', {
    config,
    schema: {
      summary: 'Correct the count',
      body: z.object({ inside: z.int().min(0).max(1_000_000) }),
      response,
    },
    handler: ({ user, params, body }) =>
      correctCount(db, { staffId: user.id, eventId: params.id, ...body }),
  });

  app.post('/events/:id/door/out', {
    config,
    schema: { summary: 'Count one person out', response },
    handler: ({ params }) =>
      updateDoorCount(db, params.id, (_tx, event) => Math.max(0, event.inside - 1)),
  });

  app.post('/events/:id/door/back-in', {
    config,
    schema: { summary: 'Count one person back in', body: overrideBody, response },
    handler: ({ user, params, body }) =>
      countBackIn(db, { staffId: user.id, eventId: params.id, ...body }),
  });
}

export const occupancyFeature = { routes: [registerOccupancyRoutes] };
