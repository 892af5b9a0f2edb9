import { sql } from '../../../server/core/sql.js';

/** A push adapter that logs to the dev schema. It rejects tokens that start with "invalid". */
export function createLoggingPush({ db, state }) {
  return {
    async send({ token, title, body, path }) {
      if (state.get().failPush) throw new Error('Push rejected: failPush is on');
      if (token.startsWith('invalid')) return { status: 'invalid_token' };
      await db.execute(sql`
        insert into dev.pushes (token, title, body, path) values (${token}, ${title}, ${body}, ${path})`);
      return { status: 'sent' };
    },
  };
}
