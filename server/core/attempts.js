import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { RateLimitError } from './errors.js';
import { hashSecret } from './secrets.js';
import { sql } from './sql.js';

/**
 * Counts one attempt under `key` and throws once `limit` is exceeded within `windowMs`. Call it
 * before checking a guess and outside any transaction, so parallel and failed guesses all count.
 */
export async function consumeAttempt({ db, clock }, { key, limit, windowMs }) {
  const now = clock.now();
  const { attemptCount } = await db.queryRow(sql`
    insert into attempt_counters as counter (key_hash, attempt_count, expires_at)
    values (${hashSecret(key)}, 1, ${addMilliseconds(now, windowMs)})
    on conflict (key_hash) do update set
      attempt_count = case when counter.expires_at > ${now} then counter.attempt_count + 1 else 1 end,
      expires_at = case when counter.expires_at > ${now} then counter.expires_at else excluded.expires_at end
    returning attempt_count`);
  if (attemptCount > limit) throw new RateLimitError();
}

/** Takes back the attempt of a guess that proved correct. */
export async function releaseAttempt({ db }, { key }) {
  await db.execute(sql`
    update attempt_counters set attempt_count = attempt_count - 1
    where key_hash = ${hashSecret(key)} and attempt_count > 0`);
}

/** Whether an identical `request` with an `attemptId` was committed in the last day. Records this one. */
export async function isRepeatedAttempt(tx, request) {
  if (!request.attemptId) return false;
  const insertedRow = await tx.queryRow(sql`
    insert into attempt_counters (key_hash, attempt_count, expires_at)
    values (${hashSecret(JSON.stringify(request))}, 1, ${addMilliseconds(tx.now, DAY_MS)})
    on conflict do nothing returning attempt_count`);
  return !insertedRow;
}

export async function deleteExpiredAttempts({ db, clock }) {
  await db.execute(sql`delete from attempt_counters where expires_at <= ${clock.now()}`);
}
