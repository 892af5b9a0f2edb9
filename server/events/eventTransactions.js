import { NotFoundError } from '../core/errors.js';
import { raw, sql } from '../core/sql.js';
import { loadEvent } from './eventState.js';

export async function findEventId(db, table, rowId) {
  const row = await db.queryRow(sql`select event_id from ${raw(table)} where id = ${rowId}`);
  if (!row) throw new NotFoundError();
  return row.eventId;
}

/**
 * Runs `callback(tx, event)` alone on the event that a row of `table` belongs to. Refunds and other
 * rare changes that touch many rows use this, so they need no lock order of their own.
 */
export async function runExclusivelyForRow(db, { table, rowId }, callback) {
  const eventId = await findEventId(db, table, rowId);
  return db.runExclusiveEventTransaction(eventId, async (tx) =>
    callback(tx, await loadEvent(tx, eventId)),
  );
}
