import pg from 'pg';
import { waitUntil } from '../../dev/server/client/index.js';

/**
 * Pauses a request mid-transaction: holds the locks of `lockQuery` while `callback` runs. The callback
 * receives a function that resolves once another connection is blocked by them.
 */
export async function runWithRowLock(databaseUrl, lockQuery, callback) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();

  async function hasBlockedQuery() {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }

  try {
    await client.query('begin');
    await client.query(lockQuery.text, lockQuery.values);
    return await callback(() => waitUntil(hasBlockedQuery));
  } finally {
    await client.end();
  }
}
