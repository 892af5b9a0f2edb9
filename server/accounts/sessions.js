import { generateToken, hashSecret } from '../core/secrets.js';
import { sql } from '../core/sql.js';

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(tx, userId) {
  const token = generateToken();
  await tx.execute(sql`
    insert into sessions (token_hash, user_id, created_at)
    values (${hashSecret(token)}, ${userId}, ${tx.now})`);
  return token;
}

export async function findSessionUserId(db, token) {
  const session = await db.queryRow(
    sql`select user_id from sessions where token_hash = ${hashSecret(token)}`,
  );
  return session?.userId;
}

export async function deleteSession(tx, user) {
  await tx.execute(sql`delete from sessions where token_hash = ${user.sessionHash}`);
  tx.refreshRooms(user.id);
}

/** Deletes every session of the user except `keptSessionHash`. */
export async function deleteOtherSessions(tx, userId, keptSessionHash = null) {
  await tx.execute(sql`
    delete from sessions
    where user_id = ${userId} and token_hash is distinct from ${keptSessionHash}`);
  tx.refreshRooms(userId);
}
