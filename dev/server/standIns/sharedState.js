import { createPool } from '../../../server/core/pool.js';
import { sql } from '../../../server/core/sql.js';

const CHANNEL = 'dev_state';
const REFRESH_INTERVAL_MS = 1000;
const DEFAULT_STATE = {
  version: 0,
  clockOffsetMs: 0,
  delayMs: 0,
  offline: false,
  refuse: false,
  declinePayments: false,
  failRefunds: false,
  failMail: false,
  failPush: false,
};

/** The clock offset and switches: stored in PostgreSQL, and cached so that reads are synchronous. */
export async function createSharedState({ db, databaseUrl, log }) {
  let state = DEFAULT_STATE;
  function applyValue(value) {
    if (value.version > state.version) state = { ...DEFAULT_STATE, ...value };
  }

  const listenerPool = createPool({ databaseUrl, log, max: 1, idleTimeoutMillis: 0 });
  listenerPool.on('connect', (client) =>
    client.on('notification', ({ payload }) => applyValue(JSON.parse(payload))),
  );
  // Repeating LISTEN restores the subscription after a lost connection.
  async function refreshState() {
    const [, { rows }] = await listenerPool.query(`listen ${CHANNEL}; select value from dev.state`);
    applyValue(rows[0].value);
  }
  await refreshState();
  const timer = setInterval(
    () => refreshState().catch((error) => log.warn(`Cannot read dev.state: ${error.message}`)),
    REFRESH_INTERVAL_MS,
  );

  return {
    get: () => state,
    async update(changes) {
      const { value } = await db.queryRow(sql`
        update dev.state set value = value || ${JSON.stringify(changes)}::jsonb
          || jsonb_build_object('version', coalesce((value->>'version')::integer, 0) + 1)
        returning value, pg_notify(${CHANNEL}, value::text)`);
      applyValue(value);
    },
    async close() {
      clearInterval(timer);
      await listenerPool.end();
    },
  };
}
