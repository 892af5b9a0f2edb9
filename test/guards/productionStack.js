import { connectToServer, createHttpClient } from '../../dev/server/client/index.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { registerDeskRoutes } from '../../dev/server/desk/routes.js';
import { startStandIns } from '../../dev/server/standIns/index.js';
import { createHttpApp } from '../../server/http/createHttpApp.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { spawnServer } from '../support/serverProcess.js';

export const PRODUCTION_ENTRY_URL = new URL('../../server/main.js', import.meta.url);

/**
 * An empty database behind a proxy, and a mail catcher, for production server processes. The mailbox
 * is served by a separate app, so only the processes under test run jobs and sweeps.
 */
export async function startProductionStack(testContext, { onMail } = {}) {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const standIns = await startStandIns({ databaseUrl, log: console, onMail });
  const deskApp = await createHttpApp({ logLevel: 'error', appOrigins: [] });
  deskApp.register(registerDeskRoutes, { standIns });
  const desk = createHttpClient(await deskApp.listen({ port: 0, host: '127.0.0.1' }));
  const serverProcesses = [];

  testContext.after(async () => {
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
    await Promise.all([deskApp.close(), proxy.close(), standIns.close()]);
    await drop();
  });

  async function startServer() {
    const serverProcess = spawnServer(PRODUCTION_ENTRY_URL, {
      DATABASE_URL: proxy.databaseUrl,
      DATABASE_POOL_SIZE: '4',
      SMTP_URL: standIns.smtpUrl,
      MAIL_FROM: 'hello@handstamp.test',
      PUBLIC_URL: 'http://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
    });
    serverProcesses.push(serverProcess);
    return { ...connectToServer(await serverProcess.waitForUrl()), desk, serverProcess };
  }

  return { databaseUrl, db: standIns.db, proxy, startServer };
}
