import { waitUntil } from '../../dev/server/client/index.js';
import { sql } from '../../server/core/sql.js';

/** Waits until every enqueued job has succeeded. */
export async function waitForJobs(db, waitOptions) {
  await waitUntil(
    async () => !(await db.queryRow(sql`select id from graphile_worker.jobs limit 1`)),
    waitOptions,
  );
}
