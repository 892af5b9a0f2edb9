import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { createJobLogger } from './jobs.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export async function migrateDatabase({ databaseUrl, log }) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    // One lock covers both schemas, so servers that start together migrate one after the other.
    await client.query("select pg_advisory_lock(hashtext('migrations'), 0)");
    await runMigrations({ connectionString: databaseUrl, logger: createJobLogger(log) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
  } finally {
    await client.end();
  }
}
