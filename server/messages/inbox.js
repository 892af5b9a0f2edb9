import { buildPage, PAGE_SIZE } from '../core/pagination.js';
import { sql } from '../core/sql.js';

export async function listMessages(db, userId, [beforeNumber] = [Number.MAX_SAFE_INTEGER]) {
  const messages = await db.queryRows(sql`
    select *, read_at is not null as is_read from messages
    where user_id = ${userId} and sequence_number < ${beforeNumber}
    order by sequence_number desc limit ${PAGE_SIZE + 1}`);
  return buildPage(messages, (message) => [message.sequenceNumber]);
}

export function markMessagesRead({ db, clock }, userId) {
  return db.execute(
    sql`update messages set read_at = ${clock.now()} where user_id = ${userId} and read_at is null`,
  );
}

/** A token that another account registered on this device moves to the caller. */
export function registerDevice(db, user, { token, platform }) {
  return db.execute(sql`
    insert into device_tokens (token, user_id, session_hash, platform)
    values (${token}, ${user.id}, ${user.sessionHash}, ${platform})
    on conflict (token) do update
    set user_id = excluded.user_id, session_hash = excluded.session_hash, platform = excluded.platform`);
}

export function deleteUserMessages(tx, userId) {
  return tx.execute(sql`delete from messages where user_id = ${userId}`);
}
