import { ConflictError, NotFoundError } from '../core/errors.js';
import { getStaffRoom, getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { assertEventLive } from '../events/eventState.js';
import { findEventId } from '../events/eventTransactions.js';
import { admitPeople, runDoorTransaction, undoAdmission } from '../occupancy/admissions.js';
import { issuePasses } from '../passes/issuePasses.js';

function createCountError({ arrivedCount, partySize }) {
  return new ConflictError('count_changed', `${arrivedCount} of ${partySize} already checked in.`);
}

// `applyChange(tx, event, entry)` returns the change in the number of arrivals.
async function changeArrivals(db, { entryId, arrivedCount }, applyChange) {
  const eventId = await findEventId(db, 'guestlist_entries', entryId);
  return runDoorTransaction(db, eventId, async (tx, event) => {
    assertEventLive(event, tx.now);
    const entry = await tx.queryRow(
      sql`select * from guestlist_entries where id = ${entryId} for update`,
    );
    if (!entry) throw new NotFoundError();
    if (arrivedCount !== undefined && arrivedCount !== entry.arrivedCount)
      throw createCountError(entry);
    const difference = await applyChange(tx, event, entry);
    tx.sendHint(getStaffRoom(event.venueId, 'door'), 'guestlist');
    return tx.queryRow(sql`
      update guestlist_entries set arrived_count = arrived_count + ${difference}
      where id = ${entryId} returning *`);
  });
}

export function checkInGuests(db, { staffId, count, override, ...target }) {
  return changeArrivals(db, target, async (tx, event, entry) => {
    const expectedCount = entry.partySize - entry.arrivedCount;
    const headCount = count ?? expectedCount;
    if (headCount === 0 || headCount > expectedCount) throw createCountError(entry);
    await admitPeople(tx, { event, headCount, source: 'guestlist', staffId, override });
    await issuePasses(tx, { event, quantity: headCount, scannedBy: staffId, originId: entry.id });
    return headCount;
  });
}

export function undoCheckIn(db, { staffId, count, ...target }) {
  return changeArrivals(db, target, async (tx, event, entry) => {
    const headCount = count ?? entry.arrivedCount;
    if (headCount === 0 || headCount > entry.arrivedCount) throw createCountError(entry);
    const voidedPasses = await tx.queryRows(sql`
      update passes set status = 'void' where id in (
        select id from passes where origin_id = ${entry.id} and status = 'used'
        order by user_id nulls first, created_at desc limit ${headCount})
      returning user_id, created_at`);
    // One person at a time, because the parts of a party may have arrived in different hours.
    for (let index = 0; index < headCount; index += 1) {
      const admittedAt = voidedPasses[index]?.createdAt ?? tx.now;
      await undoAdmission(tx, { event, headCount: 1, source: 'guestlist', staffId, admittedAt });
    }
    for (const { userId } of voidedPasses) tx.sendHint(getUserRoom(userId), 'wallet');
    return -headCount;
  });
}
