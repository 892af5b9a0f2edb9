import { findSessionUserId } from './accounts/sessions.js';
import { addTimeouts } from './core/adapters.js';
import { deleteExpiredAttempts } from './core/attempts.js';
import { createDatabase } from './core/database.js';
import { runFeatureHooks } from './core/hooks.js';
import { startJobWorker, unlockAbandonedJobs } from './core/jobs.js';
import { createLiveServer } from './core/live.js';
import { migrateDatabase } from './core/migrate.js';
import { createPool, DEFAULT_POOL_SIZE } from './core/pool.js';
import { getUserRoom } from './core/rooms.js';
import { startSweeps } from './core/sweeps.js';
import { features } from './features.js';
import { registerApi } from './http/api.js';
import { createHttpApp } from './http/createHttpApp.js';

async function findSessionRooms(context, token) {
  const userId = await findSessionUserId(context.db, token);
  if (!userId) return null;
  const featureRooms = await runFeatureHooks(context, 'listRooms', context.db, userId);
  return [getUserRoom(userId), ...featureRooms.flat()];
}

async function startBackgroundTasks(context) {
  const jobs = Object.assign({}, ...features.map((feature) => feature.jobs));
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
  const stopJobWorker = await startJobWorker(context, jobs);
  const stopSweeps = startSweeps(context, [...sweeps, unlockAbandonedJobs, deleteExpiredAttempts]);
  return () => Promise.all([stopSweeps(), stopJobWorker()]);
}

/**
 * Migrates the database and returns a Fastify app that is not listening yet. `services` is
 * `{ clock, mail, billing?, push? }`. Jobs and sweeps start when the app is ready.
 */
export async function buildServer({ settings, services }) {
  const app = await createHttpApp(settings);
  const { log } = app;
  const { databaseUrl, databasePoolSize = DEFAULT_POOL_SIZE } = settings;
  await migrateDatabase({ databaseUrl, log });

  const pool = createPool({ databaseUrl, log, max: databasePoolSize, pipeline: true });
  const live = createLiveServer({
    httpServer: app.server,
    databaseUrl,
    log,
    findRooms: (token) => findSessionRooms(context, token),
  });
  const context = {
    settings,
    log,
    features,
    products: features.flatMap((feature) => feature.products ?? []),
    clock: services.clock,
    db: createDatabase({ pool, clock: services.clock, live, log }),
    billing: addTimeouts('billing', services.billing, ['prepare', 'lookup', 'refund']),
    push: addTimeouts('push', services.push, ['send']),
    mail: addTimeouts('mail', services.mail, ['send']),
  };

  let stopBackgroundTasks;
  app.addHook('onReady', async () => {
    stopBackgroundTasks = await startBackgroundTasks(context);
  });
  app.addHook('preClose', async () => {
    live.disconnectClients();
  });
  app.addHook('onClose', async () => {
    await stopBackgroundTasks?.();
    await live.close();
    await pool.end();
  });
  app.register(registerApi, { prefix: '/api', context });
  // Fastify instances are thenable; the wrapper keeps `await` from loading the plugins early.
  return { app };
}
