import { buildServer } from '../../server/buildServer.js';
import { registerWebApp } from '../../server/http/webApp.js';
import { applySwitches } from './desk/applySwitches.js';
import { registerDeskPage } from './desk/pageRoutes.js';
import { registerDeskRoutes } from './desk/routes.js';
import { startStandIns } from './standIns/index.js';

/**
 * Starts the real server with stand-ins and the dev desk. `wrapServices` may replace or decorate the
 * stand-ins, `configureApp` may add hooks before routes load, and `webDirectory` is a web export.
 */
export async function startDevServer({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  settings,
  webDirectory,
  wrapServices = (services) => services,
  configureApp,
  onMail,
}) {
  const standIns = await startStandIns({ databaseUrl, log: console, onMail });
  const { app } = await buildServer({
    settings: { databaseUrl, publicUrl: `http://localhost:${port}`, logLevel: 'warn', ...settings },
    services: wrapServices(standIns.services),
  });
  app.addHook('onRequest', (request, reply) => applySwitches(standIns.state, request, reply));
  app.register(registerDeskRoutes, { prefix: '/dev', standIns });
  app.register(registerDeskPage, { prefix: '/dev', standIns });
  if (webDirectory) app.register(registerWebApp, { webDirectory });
  configureApp?.(app);
  await app.listen({ port, host });
  return {
    url: `http://127.0.0.1:${app.server.address().port}`,
    standIns,
    async close() {
      await app.close();
      await standIns.close();
    },
  };
}
