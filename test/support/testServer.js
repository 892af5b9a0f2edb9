import { connectToServer, listCharges, waitUntil } from '../../dev/server/client/index.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startDevServer } from '../../dev/server/startDevServer.js';

const SWITCHES_OFF = {
  delayMs: 0,
  offline: false,
  refuse: false,
  declinePayments: false,
  failRefunds: false,
  failMail: false,
  failPush: false,
};

/** Starts the real server on a new database. `options` go to startDevServer. */
export async function startTestServer(options = {}) {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const devServer = await startDevServer({
    databaseUrl,
    ...options,
    settings: { logLevel: 'error', ...options.settings },
  });
  return {
    ...connectToServer(devServer.url),
    databaseUrl,
    db: devServer.standIns.db,
    async close() {
      await devServer.close();
      await drop();
    },
  };
}

export async function resetDesk(server) {
  await server.desk.post('/switches', SWITCHES_OFF);
  await server.desk.post('/clock', { now: null });
}

/** Waits until the provider has returned at least `amount` of the quote's charge, and returns it. */
export function waitForRefund(server, quote, amount = 1) {
  return waitUntil(async () =>
    (await listCharges(server, quote)).find((charge) => charge.refunded >= amount),
  );
}
