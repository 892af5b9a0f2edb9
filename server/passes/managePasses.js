import { formatMoney } from '../../rules/money.js';
import { PASS_KINDS } from '../../rules/passKinds.js';
import { logActivity } from '../activity/logActivity.js';
import { ConflictError } from '../core/errors.js';
import { runFeatureHooks } from '../core/hooks.js';
import { getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { sendMessage } from '../messages/sendMessage.js';
import { refundPasses } from './refundPasses.js';

function describePass(pass) {
  return `${PASS_KINDS[pass.kind].label} pass`;
}

// Repeating a refund or a void returns the pass unchanged.
function closePass(context, { user, passId, reason, status, action }, applyChange) {
  const { db } = context;
  return runExclusivelyForRow(db, { table: 'passes', rowId: passId }, async (tx, event) => {
    const pass = await tx.queryRow(
      sql`select * from passes where id = ${passId} for no key update`,
    );
    if (pass.status === status) return pass;
    if (pass.status !== 'active' && pass.status !== 'used') {
      throw new ConflictError('pass_closed', `This pass is already ${pass.status}.`);
    }
    await runFeatureHooks(context, 'onPassClosed', tx, pass);
    await applyChange(tx, event, pass);
    const price = formatMoney(pass.pricePaid + pass.fee, event.currency);
    await logActivity(tx, {
      venueId: event.venueId,
      eventId: event.id,
      actorId: user.id,
      subjectId: pass.userId,
      action,
      summary: `${action === 'void' ? 'Voided' : 'Refunded'} a ${price} ${describePass(pass)}: ${reason}`,
    });
    return { ...pass, status };
  });
}

export function refundPass(context, { user, passId, reason }) {
  const change = { user, passId, reason, status: 'refunded', action: 'refund' };
  return closePass(context, change, async (tx, event, pass) => {
    const { userIds } = await refundPasses(tx, sql`p.id = ${passId}`, { reason, actorId: user.id });
    await sendMessage(tx, userIds, {
      title: `Pass refunded: ${event.title}`,
      body: `${event.venueName} refunded a ${describePass(pass)} to whoever paid for it. Reason: ${reason}`,
      path: '/wallet',
      byEmail: true,
    });
  });
}

export function voidPass(context, { user, passId, reason }) {
  const change = { user, passId, reason, status: 'void', action: 'void' };
  return closePass(context, change, async (tx, event, pass) => {
    await tx.execute(sql`update passes set status = 'void' where id = ${passId}`);
    tx.sendHint(getUserRoom(pass.userId), 'wallet');
    await sendMessage(tx, [pass.userId], {
      title: `Pass voided: ${event.title}`,
      body: `${event.venueName} voided your ${describePass(pass)}. Reason: ${reason}`,
      path: '/wallet',
      byEmail: true,
    });
  });
}

export async function refundPassesRefusedAsFull(tx, event) {
  const condition = sql`p.event_id = ${event.id} and p.status = 'active' and p.refused_full_at is not null`;
  const { userIds } = await refundPasses(tx, condition, { reason: 'Venue full' });
  await sendMessage(tx, userIds, {
    title: `Pass refunded: ${event.title}`,
    body: `${event.venueName} was full and the pass went unused, so it is being refunded to whoever paid.`,
    path: '/wallet',
    byEmail: true,
  });
}
