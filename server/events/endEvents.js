import pMap from 'p-map';
import { runFeatureHooks } from '../core/hooks.js';
import { sql } from '../core/sql.js';
import { loadEvent } from './eventState.js';

function endEvent(context, eventId) {
  return context.db.runExclusiveEventTransaction(eventId, async (tx) => {
    const endedRow = await tx.queryRow(sql`
      update events set status = 'ended'
      where id = ${eventId} and status = 'published' and ends_at <= ${tx.now} returning id`);
    if (endedRow) await runFeatureHooks(context, 'onEventEnded', tx, await loadEvent(tx, eventId));
  });
}

export async function endFinishedEvents(context) {
  const events = await context.db.queryRows(
    sql`select id from events where status = 'published' and ends_at <= ${context.clock.now()}`,
  );
  await pMap(events, ({ id }) => endEvent(context, id), { concurrency: 2, stopOnError: false });
}
