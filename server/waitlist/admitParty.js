import { formatCount } from '../../rules/text.js';
import { logActivity } from '../activity/logActivity.js';
import { confirmCheckout } from '../checkout/confirmCheckout.js';
import { createQuote } from '../checkout/quotes.js';
import { startCheckout } from '../checkout/startCheckout.js';
import { ConflictError } from '../core/errors.js';
import { getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { priceDoorEntry } from '../doorSales/doorPrice.js';
import { assertEventLive, loadEvent } from '../events/eventState.js';
import { admitPeople, assertRoomFor, lockDoorCount } from '../occupancy/admissions.js';
import { issuePasses } from '../passes/issuePasses.js';
import { loadEntry } from './entries.js';
import { assertInLine, markAdmitted } from './lineChanges.js';
import { changeEntry } from './queue.js';

// Passes that are being sent to a friend are spent last.
function buildPartyPassQuery(entry) {
  return sql`
    select id from passes
    where user_id = ${entry.userId} and event_id = ${entry.eventId} and status = 'active'
    order by transfer_code nulls first, created_at, id limit ${entry.partySize} for no key update`;
}

async function countUncoveredPeople(db, entry) {
  return entry.partySize - (await db.queryRows(buildPartyPassQuery(entry))).length;
}

// If `admit` is refused as full, marks the party's passes for a refund at the end of the event.
async function recordFullRefusal(db, { entry, now }, admit) {
  try {
    return await admit();
  } catch (error) {
    if (error.code === 'venue_full') {
      await db.execute(sql`
        update passes set refused_full_at = ${now}
        where id = any(array(${buildPartyPassQuery(entry)}))`);
    }
    throw error;
  }
}

function assertQuantityMatches(basket, uncoveredCount) {
  if (basket.quantity !== uncoveredCount) {
    throw new ConflictError('party_changed', "This party's passes have changed. Admit them again.");
  }
}

// `sale` is `{ quantity, unitPrice, unitFee, paymentId }`; without it the rest of the party is free.
async function admitEntry(tx, { event, entry, staffId, override, sale }) {
  assertEventLive(event, tx.now);
  assertInLine(entry);
  await admitPeople(tx, {
    event,
    headCount: entry.partySize,
    source: 'waitlist',
    staffId,
    override,
  });
  await markAdmitted(tx, sql`id = ${entry.id}`, entry.partySize);
  const spentPasses = await tx.queryRows(sql`
    update passes set status = 'used', scanned_at = ${tx.now}, scanned_by = ${staffId}
    where id = any(array(${buildPartyPassQuery(entry)})) returning id`);
  tx.sendHint(getUserRoom(entry.userId), 'wallet');

  const quantity = entry.partySize - spentPasses.length;
  if (sale) assertQuantityMatches(sale, quantity);
  if (quantity === 0) return;
  await issuePasses(tx, {
    ...sale,
    event,
    quantity,
    userId: entry.userId,
    scannedBy: staffId,
    originId: entry.id,
  });
  if (sale) return;
  await logActivity(tx, {
    venueId: event.venueId,
    eventId: event.id,
    actorId: staffId,
    subjectId: entry.userId,
    action: 'free_entry',
    summary: `Admitted ${formatCount(quantity, 'person', 'people')} from the waitlist for free`,
  });
}

export const partyEntryProduct = {
  name: 'party_entry',
  refType: 'pass',
  channel: 'door',
  staffRole: 'door',

  async price(db, { input: { entry, quantity, override }, now }) {
    const priced = await priceDoorEntry(db, {
      event: await loadEvent(db, entry.eventId),
      quantity,
      now,
    });
    assertRoomFor(priced.event, entry.partySize, override);
    return { ...priced, basket: { ...priced.basket, entryId: entry.id, override } };
  },

  async recheck(db, { quote: { basket }, event, now }) {
    const entry = await loadEntry(db, basket.entryId, now);
    assertInLine(entry);
    await recordFullRefusal(db, { entry, now }, () =>
      assertRoomFor(event, entry.partySize, basket.override),
    );
    assertQuantityMatches(basket, await countUncoveredPeople(db, entry));
  },

  async fulfil(tx, { quote, event, payment }) {
    const { entryId, override, ...price } = quote.basket;
    await lockDoorCount(tx, event.id);
    const sale = { ...price, paymentId: payment.id, firstId: quote.refId };
    await admitEntry(tx, {
      event,
      entry: await loadEntry(tx, entryId, tx.now),
      staffId: quote.userId,
      override,
      sale,
    });
  },
};

async function admitWithTender(context, { user, entry, tender, override, expectedTotal }) {
  const { db, clock } = context;
  const quantity = await countUncoveredPeople(db, entry);
  // The door is about to take money from a party that has bought its passes meanwhile.
  if (tender !== 'free' && quantity === 0 && expectedTotal > 0) {
    throw new ConflictError(
      'party_changed',
      'This party now has a pass each, so there is nothing to pay.',
    );
  }
  if (tender === 'free' || quantity === 0) {
    // The empty sale keeps a pass that is claimed or refunded meanwhile from becoming a free entry.
    const sale = tender === 'free' ? undefined : { quantity };
    return changeEntry(db, entry.id, (tx, event, lockedEntry) =>
      admitEntry(tx, { event, entry: lockedEntry, staffId: user.id, override, sale }),
    );
  }
  assertInLine(entry);
  const quote = await createQuote(context, {
    product: partyEntryProduct,
    input: { entry, quantity, override, expectedTotal },
    user,
    tender,
  });
  if (tender === 'card') return { ...entry, quote };

  await startCheckout(context, { quoteId: quote.id, user });
  const outcome = await confirmCheckout(context, { quoteId: quote.id, user });
  if (outcome.status !== 'fulfilled') throw new ConflictError(outcome.code, outcome.message);
  return loadEntry(db, entry.id, clock.now());
}

/**
 * Admits a party on its passes, with `tender` covering the rest. For a card the entry comes back
 * unchanged with a `quote`, and the party is admitted when that quote is confirmed.
 */
export async function admitParty(context, { entryId, ...admission }) {
  const { db, clock } = context;
  const now = clock.now();
  const entry = await loadEntry(db, entryId, now);
  return recordFullRefusal(db, { entry, now }, () =>
    admitWithTender(context, { entry, ...admission }),
  );
}
