import { connectToServer, listCharges, waitUntil } from '../../dev/server/client/index.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { sql } from '../../server/core/sql.js';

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

/** Returns the quote's charge once at least `amount` of it is refunded and no refund is pending. */
export async function waitForRefund(server, quote, amount = 1) {
  const findCharge = async () =>
    (await listCharges(server, quote)).find((charge) => charge.refunded >= amount);
  const findPendingRefund = () =>
    server.db.queryRow(sql`
      select r.id from refunds r join payments p on p.id = r.payment_id
      where p.quote_id = ${quote.id} and r.status = 'pending'`);
  await waitUntil(async () => (await findCharge()) && !(await findPendingRefund()));
  return findCharge();
}
