import closeWithGrace from 'close-with-grace';
import { isDatabaseUnavailable } from './pool.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/**
 * Calls `close` and exits on SIGTERM, SIGINT, an uncaught error, or a call of the returned function.
 * Call it once per process.
 */
export function registerShutdownHandlers({ log, close }) {
  // graphile-worker does not await the query that records a job's result, so an outage at that moment
  // is an unhandled rejection. The job stays locked until unlockAbandonedJobs releases it.
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    log.warn(`Background query failed: ${error.message}`);
  });
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger: log, skip: ['unhandledRejection'] };
  const shutdown = closeWithGrace(options, async ({ err }) => {
    if (err) log.error({ err }, 'Shutting down after an uncaught error');
    await close();
  });
  return shutdown.close;
}
