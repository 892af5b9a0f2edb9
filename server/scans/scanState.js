import { createBatchedQuery } from '../core/batchedQuery.js';
import { ApiError, ConflictError } from '../core/errors.js';
import { verifyQr } from '../core/secrets.js';
import { sql } from '../core/sql.js';
import { eventJson, eventTables, isOfDrinkingAge, parseEventJson } from '../events/eventState.js';
import { findBooking } from '../tables/bookings.js';
import { buildHolderStandingQuery } from '../waitlist/scanRule.js';
import { buildReplayQuery } from './scanLog.js';

export function buildPassCondition({ passId, typedCode }) {
  return sql`p.id = coalesce(${passId},
    (select id from passes where code = ${typedCode}), (select id from passes where comp_code = ${typedCode}))`;
}

// Returns pass, comp or table, or null when the code is unknown or its signature is wrong.
function identifyCode({ qr, typedCode }, { pass, booking }) {
  const record = pass ?? booking;
  if (!record) return null;
  if (qr) return verifyQr(qr, record) ? qr.purpose : null;
  if (booking) return 'table';
  return typedCode !== null && typedCode === pass.compCode ? 'comp' : 'pass';
}

const ATTEMPT_FIELD_TYPES = {
  eventId: 'uuid',
  passId: 'uuid',
  typedCode: 'text',
  staffId: 'uuid',
  attemptId: 'text',
  purpose: 'text',
  codeHash: 'bytea',
};

const findScanRow = createBatchedQuery(ATTEMPT_FIELD_TYPES, (attempt, { now }) => {
  const standingQuery = buildHolderStandingQuery({
    eventId: sql`e.id`,
    holderId: sql`p.user_id`,
    now,
  });
  return sql`
    select ${eventJson} as event, standing.*, (${buildReplayQuery(attempt, now)}) as replay,
      case when p.id is not null then json_build_object(
        'id', p.id, 'eventId', p.event_id, 'userId', p.user_id, 'kind', p.kind, 'status', p.status,
        'qrSecret', p.qr_secret, 'compCode', p.comp_code, 'compsRemaining', p.comps_remaining,
        'scannedAt', p.scanned_at, 'name', u.name, 'dob', u.dob) end as pass
    from ${eventTables}
    left join passes p on ${buildPassCondition(attempt)}
    left join users u on u.id = p.user_id,
    lateral (${standingQuery}) standing
    where e.id = ${attempt.eventId}`;
});

/** Reads everything that decides a scan. For a pass that takes one round trip. */
export async function loadScanState(db, attempt) {
  const { event, pass, replay, entryId, partiesAhead } = await findScanRow(db, attempt);
  const bookingCondition = attempt.qr
    ? sql`b.id = ${attempt.qr.id}`
    : sql`b.code = ${attempt.typedCode}`;
  const booking = pass ? null : await findBooking(db, bookingCondition);
  const codeType = identifyCode(attempt, { pass, booking });
  return {
    event: parseEventJson(event),
    replay,
    standing: { entryId, partiesAhead },
    codeType,
    ...(codeType && { pass, booking }),
  };
}

/** The first checks of every scan, in order: signature, event, then refunded or void. */
export function assertCodeValid({ codeType, event, pass, booking }) {
  if (!codeType) throw new ConflictError('invalid_code', 'Not a valid code');
  const { eventId, status } = pass ?? booking;
  if (eventId !== event.id) throw new ConflictError('wrong_event', 'Wrong event');
  if (status === 'refunded') {
    throw new ConflictError(
      'refunded',
      event.status === 'cancelled' ? 'Refunded: event cancelled' : 'Refunded',
    );
  }
  if (status === 'void') throw new ConflictError('void', 'Voided by the venue');
}

/** Runs `assertAllowed` and returns its refusal as a red result, or null if it passed. */
export function captureRefusal(assertAllowed) {
  try {
    assertAllowed();
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { accepted: false, code: error.code, message: error.message };
  }
}

/** What staff may see of the holder. A code for another event reveals nothing. */
export function describeHolder({ event, pass, booking }) {
  const record = pass ?? booking;
  if (record?.eventId !== event.id) return {};
  return {
    name: record.name ?? 'Guest',
    kind: pass?.kind ?? 'table',
    passId: pass?.id,
    underDrinkingAge: Boolean(record.dob) && !isOfDrinkingAge(event, record),
  };
}
