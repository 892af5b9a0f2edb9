import { createPool } from './pool.js';

const SWEEP_INTERVAL_MS = 2000;

/**
 * Runs each `(context) => Promise` on a timer, in one process at a time. Each has its own advisory
 * lock, so a slow billing provider delays no other sweep. A sweep must be idempotent.
 */
export function startSweeps(context, sweeps) {
  const { settings, log } = context;
  // Session locks must be released on the connection that took them.
  const lockPool = createPool({
    databaseUrl: settings.databaseUrl,
    log,
    max: 1,
    idleTimeoutMillis: 0,
  });
  const promiseBySweep = new Map();

  async function runWithLock(sweep) {
    const { rows } = await lockPool.query(
      "select pg_try_advisory_lock(hashtext('sweep'), hashtext($1)) as acquired",
      [sweep.name],
    );
    if (!rows[0].acquired) return;
    try {
      await sweep(context);
    } finally {
      await lockPool.query("select pg_advisory_unlock(hashtext('sweep'), hashtext($1))", [
        sweep.name,
      ]);
    }
  }

  function startIdleSweeps() {
    for (const sweep of sweeps.filter((candidate) => !promiseBySweep.has(candidate))) {
      const promise = runWithLock(sweep)
        .catch((error) => log.error({ err: error }, `Sweep ${sweep.name} failed`))
        .finally(() => promiseBySweep.delete(sweep));
      promiseBySweep.set(sweep, promise);
    }
  }

  const timer = setInterval(startIdleSweeps, SWEEP_INTERVAL_MS);
  return async function stopSweeps() {
    clearInterval(timer);
    await Promise.all(promiseBySweep.values());
    await lockPool.end();
  };
}
