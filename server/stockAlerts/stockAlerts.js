import { PASS_KINDS } from '../../rules/passKinds.js';
import { ConflictError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { assertEventOpen } from '../events/eventState.js';
import { sendMessage } from '../messages/sendMessage.js';
import { loadPassTypeWithEvent } from '../passes/stock.js';

export async function createStockAlert({ db, clock }, { userId, passTypeId }) {
  const { passType, event } = await loadPassTypeWithEvent(db, passTypeId);
  assertEventOpen(event, clock.now());
  if (passType.sold < passType.stock)
    throw new ConflictError('in_stock', 'This pass is on sale right now.');
  await db.execute(sql`
    insert into stock_alerts (pass_type_id, user_id) values (${passTypeId}, ${userId})
    on conflict do nothing`);
}

export function deleteStockAlert(db, { userId, passTypeId }) {
  return db.execute(
    sql`delete from stock_alerts where pass_type_id = ${passTypeId} and user_id = ${userId}`,
  );
}

export function deleteUserAlerts(tx, userId) {
  return tx.execute(sql`delete from stock_alerts where user_id = ${userId}`);
}

export function deleteEventAlerts(tx, event) {
  return tx.execute(sql`
    delete from stock_alerts where pass_type_id in (select id from pass_types where event_id = ${event.id})`);
}

/** Stock returns through refunds, upgrades and edits; one sweep covers them all. */
export async function sendStockAlerts({ db, clock }) {
  const passTypes = await db.queryRows(sql`
    select t.id, t.kind, t.event_id, e.title from pass_types t join events e on e.id = t.event_id
    where t.id in (select pass_type_id from stock_alerts) and t.sold < t.stock
      and e.status = 'published' and e.ends_at > ${clock.now()}`);
  for (const { id, kind, eventId, title } of passTypes) {
    await db.runTransaction(async (tx) => {
      const alerts = await tx.queryRows(
        sql`delete from stock_alerts where pass_type_id = ${id} returning user_id`,
      );
      await sendMessage(
        tx,
        alerts.map((alert) => alert.userId),
        {
          title: `${PASS_KINDS[kind].label} passes are back`,
          body: `${title} has ${PASS_KINDS[kind].label} passes on sale again. First come, first served.`,
          path: `/event/${eventId}`,
          byEmail: true,
        },
      );
    });
  }
}
