import { ROLE_LABELS } from '../../rules/roles.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { logActivity } from '../activity/logActivity.js';
import { consumeAttempt, releaseAttempt } from '../core/attempts.js';
import { ValidationError } from '../core/errors.js';
import { generateCode } from '../core/secrets.js';
import { sql } from '../core/sql.js';
import { upsertMembership } from './memberships.js';

const INVITE_CODE_LENGTH = 10;
const INVITE_LIFETIME_MS = 7 * DAY_MS;
const GUESS_LIMIT = { limit: 10, windowMs: 15 * MINUTE_MS };

export function createInvite({ db, clock }, { user, venueId, role, commissionPct }) {
  return db.queryRow(sql`
    insert into invites (venue_id, code, role, commission_pct, created_by, expires_at)
    values (${venueId}, ${generateCode(INVITE_CODE_LENGTH)}, ${role}, ${commissionPct}, ${user.id},
      ${addMilliseconds(clock.now(), INVITE_LIFETIME_MS)})
    returning *`);
}

export async function redeemInvite(context, { user, code }) {
  const attempt = { key: `inviteGuess:${user.id}`, ...GUESS_LIMIT };
  await consumeAttempt(context, attempt);
  const membership = await context.db.runTransaction(async (tx) => {
    // The creator is checked because an invite can be created while they are being removed.
    const invite = await tx.queryRow(sql`
      delete from invites i using memberships creator
      where i.code = ${code} and i.expires_at > ${tx.now} and creator.user_id = i.created_by
        and creator.venue_id = i.venue_id and creator.role = 'manager' and creator.active
      returning i.*`);
    if (!invite) {
      throw new ValidationError({ code: 'That invite code is wrong, already used or expired.' });
    }
    await logActivity(tx, {
      venueId: invite.venueId,
      actorId: invite.createdBy,
      subjectId: user.id,
      action: 'role_change',
      summary: `Added to the team as ${ROLE_LABELS[invite.role]}`,
    });
    return upsertMembership(tx, { ...invite, userId: user.id });
  });
  await releaseAttempt(context, attempt);
  return membership;
}

export function listInvites({ db, clock }, venueId) {
  return db.queryRows(sql`
    select * from invites where venue_id = ${venueId} and expires_at > ${clock.now()}
    order by expires_at desc`);
}

export function deleteInvite(db, inviteId) {
  return db.execute(sql`delete from invites where id = ${inviteId}`);
}
