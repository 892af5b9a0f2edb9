import { formatMoney } from '../../rules/money.js';
import { formatTimeRange } from '../../rules/time.js';
import { logPriceChange } from '../activity/logPriceChange.js';
import { ValidationError } from '../core/errors.js';
import { runFeatureHooks } from '../core/hooks.js';
import { getUserRoom } from '../core/rooms.js';
import { buildAssignments, sql } from '../core/sql.js';
import { sendMessage } from '../messages/sendMessage.js';
import { toEventReply } from './events.js';
import { assertEventEditable, loadEvent } from './eventState.js';
import { calculateEventTimes, parseEventTimes } from './eventTimes.js';

async function announceNewTimes(context, tx, event) {
  const holderIds = (await runFeatureHooks(context, 'listEventHolders', tx, event.id)).flat();
  await sendMessage(tx, holderIds, {
    title: `New time for ${event.title}`,
    body: `The time has changed. It now runs ${formatTimeRange(event)}.`,
    path: `/event/${event.id}`,
    byEmail: true,
  });
  for (const holderId of holderIds) tx.sendHint(getUserRoom(holderId), 'wallet');
}

export function updateEvent(context, { user, eventId, fields }) {
  return context.db.runExclusiveEventTransaction(eventId, async (tx) => {
    const before = await loadEvent(tx, eventId);
    assertEventEditable(before, tx.now);
    const times = parseEventTimes(fields, before);
    // That would end the event without the refunds that cancelling gives.
    if (before.status === 'published' && times.endsAt <= tx.now) {
      throw new ValidationError({
        endsAt: "The end can't be in the past. Cancel the event instead.",
      });
    }
    const after = await tx.queryRow(sql`
      update events set ${buildAssignments({ ...fields, ...times })} where id = ${eventId} returning *`);
    const reply = toEventReply(after, { timezone: before.timezone, now: tx.now });

    if (after.startsLocal !== before.startsLocal || after.endsLocal !== before.endsLocal) {
      await announceNewTimes(context, tx, reply);
    }
    if (before.waitlistEnabled && !after.waitlistEnabled) {
      await runFeatureHooks(context, 'onWaitlistDisabled', tx, before);
    }
    await logPriceChange(tx, {
      user,
      eventId,
      itemName: 'the door price',
      before,
      after,
      describePrice: ({ doorPrice }) =>
        doorPrice === null ? 'the Cover price' : formatMoney(doorPrice, before.currency),
    });
    return reply;
  });
}

/** Events keep their instants when the venue's zone changes; their local times and night follow. */
export async function rezoneOpenEvents(tx, venue) {
  const events = await tx.queryRows(sql`
    select id, starts_at, ends_at from events where venue_id = ${venue.id} and ends_at > ${tx.now}`);
  for (const event of events) {
    const times = calculateEventTimes(event, venue.timezone);
    await tx.execute(sql`update events set ${buildAssignments(times)} where id = ${event.id}`);
  }
}
