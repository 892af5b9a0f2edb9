import { PASS_KINDS } from '../../rules/passKinds.js';
import { formatTime } from '../../rules/time.js';
import { ConflictError } from '../core/errors.js';
import { getStaffRoom, getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { assertEventLive, isVenueFull } from '../events/eventState.js';
import {
  assertRoomFor,
  buildAdmissionCtes,
  logOverride,
  runDoorTransaction,
} from '../occupancy/admissions.js';
import { seatParty } from '../tables/seating.js';
import { markAdmitted } from '../waitlist/lineChanges.js';
import { describeStanding } from '../waitlist/scanRule.js';
import { buildScanInsert } from './scanLog.js';
import { assertCodeValid, captureRefusal, describeHolder, loadScanState } from './scanState.js';

const ADMITTED_RESULT = { accepted: true, code: 'admitted', message: 'Admitted' };

function mustQueue({ pass, standing }) {
  return Boolean(pass) && !PASS_KINDS[pass.kind].skipsWaitlist && standing.partiesAhead > 0;
}

function assertEntryAllowed(state, { now, override }) {
  const { event, pass, booking, codeType } = state;
  assertCodeValid(state);
  if (codeType === 'comp') throw new ConflictError('comp_token', 'Drink token, not an entry pass');
  const usedAt = pass ? pass.scannedAt : booking.seatedAt;
  if (usedAt) {
    throw new ConflictError(
      'already_used',
      `Already used at ${formatTime(toLocalIso(new Date(usedAt), event.timezone))}`,
    );
  }
  assertEventLive(event, now);
  if (booking?.status === 'closed') throw new ConflictError('booking_closed', 'Booking closed');
  assertRoomFor(event, booking?.partySize ?? 1, override);
  if (mustQueue(state) && !override)
    throw new ConflictError('must_queue', describeStanding(state.standing));
}

// The refund flag is written first, so that no refusal can be replayed without it.
async function recordRefusal(db, { attempt, state, result }) {
  if (result.code === 'venue_full') {
    const table = state.pass ? sql`passes` : sql`bookings`;
    await db.execute(
      sql`update ${table} set refused_full_at = ${attempt.now} where id = ${(state.pass ?? state.booking).id}`,
    );
  }
  await db.execute(buildScanInsert({ attempt, state, result }));
  return result;
}

// One atomic statement. It returns null, having changed nothing, if the pass was used, refunded or sent
// on, or the room filled, after the state was read.
async function spendPass(db, attempt, state) {
  const { event, pass } = state;
  const { staffId, now, override } = attempt;
  const isSpent = sql`exists (select from spent)`;
  const scan = await db.queryRow(sql`
    with door as (select inside from door_counts where event_id = ${event.id} for update),
    spent as (
      update passes set status = 'used', scanned_at = ${now}, scanned_by = ${staffId}
      where id = ${pass.id} and status = 'active' and qr_secret = ${pass.qrSecret}
        and (select inside < ${event.capacity} or ${override} from door)
      returning id
    ), ${buildAdmissionCtes({ event, headCount: 1, source: 'scan', staffId, now }, isSpent)}
    ${buildScanInsert({ attempt, state, result: ADMITTED_RESULT }, isSpent)}`);
  if (!scan) return null;
  db.sendHint(getStaffRoom(event.venueId, 'door'), 'door');
  db.sendHint(getUserRoom(pass.userId), 'wallet');
  if (pass.kind === 'vip') db.sendHint(getStaffRoom(event.venueId, 'door'), 'floor');
  return ADMITTED_RESULT;
}

async function admitBooking(tx, attempt, state) {
  const { event, booking } = state;
  await seatParty(tx, { event, booking, staffId: attempt.staffId, override: attempt.override });
  const result = {
    ...ADMITTED_RESULT,
    message: `${booking.tableLabel}, party of ${booking.partySize}`,
  };
  await tx.execute(buildScanInsert({ attempt, state, result }));
  return result;
}

async function admitPass(tx, attempt, state) {
  const { event, standing } = state;
  const result = await spendPass(tx, attempt, state);
  if (!result) return null;
  if (standing.entryId) await markAdmitted(tx, sql`id = ${standing.entryId}`, 1);
  if (isVenueFull(event) || mustQueue(state)) {
    const summary = `Admitted 1 person ${isVenueFull(event) ? 'while the venue was full' : 'ahead of the waitlist'}`;
    await logOverride(tx, { event, staffId: attempt.staffId, summary });
  }
  return result;
}

// Returns null when `admit` does, which asks the caller to decide again on fresh state.
async function decideScan(db, { attempt, state }, admit) {
  const refusal = captureRefusal(() => assertEntryAllowed(state, attempt));
  const result =
    state.replay ??
    (refusal
      ? await recordRefusal(db, { attempt, state, result: refusal })
      : await admit(db, attempt, state));
  return (
    result && {
      scanId: attempt.scanId,
      ...result,
      admitted: result.accepted,
      ...describeHolder(state),
    }
  );
}

function decideScanUnderDoorLock(db, attempt) {
  return runDoorTransaction(db, attempt.eventId, async (tx) => {
    const state = await loadScanState(tx, attempt);
    return decideScan(tx, { attempt, state }, state.booking ? admitBooking : admitPass);
  });
}

/** Most scans need one read and one write. Tables, waitlist entries and overrides take the door lock. */
export async function scanEntry(db, attempt) {
  const state = await loadScanState(db, attempt);
  const needsDoorLock = state.booking || state.standing.entryId || attempt.override;
  let reply = needsDoorLock ? null : await decideScan(db, { attempt, state }, spendPass);
  while (!reply) reply = await decideScanUnderDoorLock(db, attempt);
  return reply;
}
