import { connectToServer, listCharges, waitUntil } from '../../dev/server/client/index.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startDevServer } from '../../dev/server/startDevServer.js';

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
    smtpUrl: devServer.standIns.smtpUrl,
    async close() {
      await devServer.close();
      await drop();
    },
  };
}

/** Waits until the provider has returned at least `amount` of the quote's charge, and returns it. */
export function waitForRefund(server, quote, amount = 1) {
  return waitUntil(async () =>
    (await listCharges(server, quote)).find((charge) => charge.refunded >= amount),
  );
}
