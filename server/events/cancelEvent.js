import { formatDate } from '../../rules/time.js';
import { logActivity } from '../activity/logActivity.js';
import { runFeatureHooks } from '../core/hooks.js';
import { sql } from '../core/sql.js';
import { sendMessage } from '../messages/sendMessage.js';
import { loadEvent } from './eventState.js';

class PreviewRollback extends Error {
  constructor(preview) {
    super('Rolls back the transaction of a cancellation preview');
    this.preview = preview;
  }
}

async function reverseProducts({ products }, tx, { event, actorId }) {
  const userIds = new Set();
  for (const product of products.filter((candidate) => candidate.reverse)) {
    const affectedIds = await product.reverse(tx, { event, reason: 'Event cancelled', actorId });
    affectedIds.forEach((userId) => userIds.add(userId));
  }
  return [...userIds];
}

function loadRefundTotals(tx, eventId) {
  return tx.queryRow(sql`
    select (select coalesce(sum(amount), 0) from refunds where event_id = ${eventId}) as refund_amount,
      (select count(*) from passes where event_id = ${eventId} and status = 'used') as used_pass_count`);
}

/** Runs the real refunds and rolls them back, so the preview cannot disagree with the result. */
export function previewCancellation(context, { user, eventId }) {
  return context.db
    .runExclusiveEventTransaction(eventId, async (tx) => {
      const before = await loadRefundTotals(tx, eventId);
      const userIds = await reverseProducts(context, tx, {
        event: await loadEvent(tx, eventId),
        actorId: user.id,
      });
      const after = await loadRefundTotals(tx, eventId);
      throw new PreviewRollback({
        peopleCount: userIds.length,
        refundAmount: after.refundAmount - before.refundAmount,
        usedPassCount: after.usedPassCount,
      });
    })
    .catch((error) => {
      if (error instanceof PreviewRollback) return error.preview;
      throw error;
    });
}

export function cancelEvent(context, { user, eventId }) {
  return context.db.runExclusiveEventTransaction(eventId, async (tx) => {
    const event = await loadEvent(tx, eventId);
    if (event.status === 'cancelled') return;
    await tx.execute(sql`
      update events set status = 'cancelled', cancelled_as_draft = (status = 'draft')
      where id = ${eventId}`);
    const userIds = await reverseProducts(context, tx, { event, actorId: user.id });
    await runFeatureHooks(context, 'onEventCancelled', tx, event);
    await sendMessage(tx, userIds, {
      title: `${event.title} is cancelled`,
      body: `${event.venueName} has cancelled ${event.title} on ${formatDate(event.startsLocal)}. Unused passes, tables and orders are being refunded to whoever paid.`,
      path: '/wallet',
      byEmail: true,
    });
    await logActivity(tx, {
      venueId: event.venueId,
      eventId,
      actorId: user.id,
      action: 'cancel_event',
      summary: 'Cancelled the event',
    });
  });
}
