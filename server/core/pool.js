import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

export const DEFAULT_POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 10;
const LOCK_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;
// Enforced by the client, for a database that stops responding without closing the connection.
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;
// LISTEN connections send nothing, so only TCP keepalive detects that their peer is gone.
const KEEPALIVE_DELAY_MS = 10_000;
// JIT compilation takes longer than any query here runs. The default page cost is a spinning disk's,
// under which the planner sorts bitmap scans instead of reading an index in order.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

// SQLSTATE classes 08, 53 and 57, a database that refuses connections (55000), a lock timeout
// (55P03), and socket errors.
const UNAVAILABLE_CODE =
  /^(08|53|57|55000|55P03|ECONN|EPIPE|ETIMEDOUT|ENOENT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg reports these connection failures without a code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client .* not queryable)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// The default parser would shift a date by the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

// pg.Pool's end() abandons queued queries, and resolves as soon as it has asked its connections to
// close. This one waits for both.
class DrainingPool extends pg.Pool {
  #openClients = new Set();

  constructor(options) {
    super(options);
    this.on('connect', (client) => this.#openClients.add(client));
    this.on('remove', (client) => this.#openClients.delete(client));
  }

  async end() {
    while (this.waitingCount > 0) await setTimeout(DRAIN_POLL_INTERVAL_MS);
    await super.end();
    while (this.#openClients.size > 0) await new Promise((resolve) => this.once('remove', resolve));
  }
}

export function isDatabaseUnavailable(error) {
  return UNAVAILABLE_CODE.test(error.code) || UNAVAILABLE_MESSAGE.test(error.message);
}

export function createPool({ databaseUrl, log, ...poolOptions }) {
  const pool = new DrainingPool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    types,
    ...poolOptions,
  });
  // Without listeners on both, a dropped connection is an uncaught exception.
  const logConnectionError = (error) => log.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
