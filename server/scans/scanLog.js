import { randomUUID } from 'node:crypto';
import { normalizeCode } from '../../rules/codes.js';
import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { hashSecret, parseQr } from '../core/secrets.js';
import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';

const REPLAY_WINDOW_MS = 2 * MINUTE_MS;
const LATEST_SCAN_COUNT = 50;

/** `purpose` is entry or comp. The pass is named by `code` (QR text or typed) or by `passId`. */
export function createAttempt(fields) {
  const { purpose, eventId, staffId, attemptId, override, now, code, passId } = fields;
  const qr = passId ? null : parseQr(code);
  const typedCode = passId || qr ? null : normalizeCode(code);
  return {
    purpose,
    eventId,
    staffId,
    attemptId,
    override,
    now,
    passId: passId ?? qr?.id,
    qr,
    typedCode,
    scanId: randomUUID(),
    codeHash: hashSecret(passId ?? typedCode ?? code),
  };
}

/** SQL for the first result of this attempt, as JSON, if it is a repeat after a lost reply. */
export function buildReplayQuery({ staffId, attemptId, eventId, purpose, codeHash }, now) {
  return sql`
    select json_build_object('scanId', id, 'accepted', accepted, 'code', result_code, 'message', message)
    from scans
    where staff_id = ${staffId} and attempt_id = ${attemptId} and event_id = ${eventId}
      and purpose = ${purpose} and code_hash = ${codeHash}
      and created_at > ${addMilliseconds(now, -REPLAY_WINDOW_MS)}
    order by accepted desc, created_at limit 1`;
}

export function buildScanInsert({ attempt, state, result }, condition = sql`true`) {
  const isOwnEvent = (record) => record?.eventId === attempt.eventId;
  const [passId, bookingId] = [state.pass, state.booking].map((record) =>
    isOwnEvent(record) ? record.id : null,
  );
  return sql`
    insert into scans (id, venue_id, event_id, staff_id, purpose, attempt_id, code_hash, pass_id,
      booking_id, accepted, result_code, message, created_at)
    select ${attempt.scanId}, ${state.event.venueId}, ${attempt.eventId}, ${attempt.staffId},
      ${attempt.purpose}, ${attempt.attemptId}, ${attempt.codeHash}, ${passId}, ${bookingId},
      ${result.accepted}, ${result.code}, ${result.message}, ${attempt.now}
    where ${condition} returning id`;
}

export async function listLatestScans(db, eventId) {
  const scans = await db.queryRows(sql`
    select s.id, s.accepted, s.result_code as code, s.message, s.created_at, u.name, v.timezone,
      case when b.id is null then p.kind else 'table' end as kind
    from (
      select * from scans where event_id = ${eventId} and purpose = 'entry'
      order by created_at desc limit ${LATEST_SCAN_COUNT}) s
    join venues v on v.id = s.venue_id
    left join passes p on p.id = s.pass_id
    left join bookings b on b.id = s.booking_id
    left join users u on u.id = coalesce(p.user_id, b.user_id)
    order by s.created_at desc`);
  return scans.map((scan) => ({ ...scan, createdAt: toLocalIso(scan.createdAt, scan.timezone) }));
}
