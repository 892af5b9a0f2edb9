import { Logger, run } from 'graphile-worker';
import { createPool } from './pool.js';
import { sql } from './sql.js';

// Lower values run first.
export const JOB_PRIORITY = { high: 0, normal: 5, low: 10 };

const WORKER_CONCURRENCY = 5;
// The worker ignores a notification that arrives during its refetch delay, so that job waits for a poll.
const POLL_INTERVAL_MS = 100;
// During a rush, jobs are fetched in batches. The queue is short, because an urgent job
// waits behind it, and it returns unstarted jobs well before their locks count as abandoned.
const BATCH_OPTIONS = {
  localQueue: {
    size: 2 * WORKER_CONCURRENCY,
    ttl: 2000,
    refetchDelay: { durationMs: 20, threshold: 2 * WORKER_CONCURRENCY - 1 },
  },
};
const LOG_METHOD_BY_LEVEL = { error: 'warn', warning: 'warn', info: 'debug', debug: 'trace' };

export function createJobLogger(log) {
  return new Logger(() => (level, message) => log[LOG_METHOD_BY_LEVEL[level]](message));
}

/**
 * Enqueues one job per id in the caller's transaction. A payload holds only `{ id }`, never personal
 * data. Enqueueing the same name and id again resets that job's backoff.
 */
export async function enqueueJobs(db, name, ids, priority = JOB_PRIORITY.normal) {
  if (ids.length === 0) return;
  await db.executeAtCommit(sql`
    select count(graphile_worker.add_job(
      ${name}::text, json_build_object('id', id),
      job_key => ${name}::text || ':' || id, priority => ${priority}::integer))
    from unnest(${ids}::text[]) as id`);
}

// graphile-worker waits four hours before it reclaims a killed process's jobs. Every job here times
// out well within 30 seconds, so an older lock belongs to a dead worker. locked_at is database time.
export async function unlockAbandonedJobs({ db }) {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '30 seconds'
    having count(*) > 0`);
}

/** `jobs` maps a job name to `(context, id) => Promise`. A job that throws is retried. */
export async function startJobWorker(context, jobs) {
  const { settings, log } = context;
  const pool = createPool({ databaseUrl: settings.databaseUrl, log, max: WORKER_CONCURRENCY });
  const taskEntries = Object.entries(jobs).map(([name, runJob]) => [
    name,
    (payload) => runJob(context, payload.id),
  ]);
  const worker = await run({
    pgPool: pool,
    taskList: Object.fromEntries(taskEntries),
    parsedCronItems: [],
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    preset: { worker: BATCH_OPTIONS },
    noHandleSignals: true,
    logger: createJobLogger(log),
  });
  let isStopping = false;
  // The worker stops itself if it cannot return its queued jobs for minutes. The unhandled rejection
  // shuts the process down, instead of leaving it to serve without sending refunds or mail.
  worker.promise.then(() => {
    if (!isStopping) throw new Error('The job worker stopped unexpectedly');
  });
  return async function stopJobWorker() {
    isStopping = true;
    await worker.stop();
    await pool.end();
  };
}
