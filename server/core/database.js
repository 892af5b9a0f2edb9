const MAX_TRANSACTION_ATTEMPTS = 5;
// Bounds the memory that statements built from optional fields can take on each connection.
const MAX_PREPARED_STATEMENTS = 1000;
const DEADLOCK_DETECTED = '40P01';
const UNIQUE_VIOLATION = '23505';

const statementByText = new Map();

function getStatement(text) {
  if (statementByText.has(text)) return statementByText.get(text);
  if (statementByText.size === MAX_PREPARED_STATEMENTS)
    return { config: { text, rowMode: 'array' } };
  const statement = {
    config: { name: `statement_${statementByText.size}`, text, rowMode: 'array' },
  };
  statementByText.set(text, statement);
  return statement;
}

export function buildRow(keys, values) {
  const row = {};
  keys.forEach((key, index) => (row[key] = values[index]));
  return row;
}

function toCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

/** Runs `sql` templates as prepared statements. Rows come back with camelCase keys. */
export function createQueryMethods(connection) {
  async function queryRows({ text, values }) {
    const statement = getStatement(text);
    const result = await connection.query(statement.config, values);
    statement.keys ??= result.fields.map((field) => toCamelCase(field.name));
    // Under load V8 allocates this array in the old generation. Unless it is emptied, its rows survive
    // until a full collection.
    return result.rows.splice(0).map((columnValues) => buildRow(statement.keys, columnValues));
  }
  return {
    queryRows,
    queryRow: async (query) => (await queryRows(query))[0],
    execute: async (query) => void (await queryRows(query)),
  };
}

export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

// Columns named *code hold random codes, so a new attempt draws values that do not collide.
function isRetryable(error) {
  const isCodeCollision = error.code === UNIQUE_VIOLATION && error.constraint.endsWith('_code_key');
  return isCodeCollision || error.code === DEADLOCK_DETECTED;
}

// The last 48 bits of a version 4 UUID are random and fit a JavaScript number.
function getEventLockKey(eventId) {
  return Number.parseInt(eventId.slice(-12), 16);
}

/**
 * A transaction's callback receives the query methods, `now`, and `sendHint`, which is deferred
 * until commit. The callback may run more than once, so it must not call external services.
 *
 * `executeAtCommit(query, translateError?)` sends a write in the same round trip as COMMIT, so its row
 * locks never wait for this process. The callback cannot read its effect; its error rolls back.
 */
export function createDatabase({ pool, clock, live, log }) {
  async function attemptTransaction(beginStatement, callback) {
    const client = await pool.connect();
    const commitCallbacks = [];
    const deferredWrites = [];
    const { queryRows, queryRow, execute } = createQueryMethods(client);
    let rollbackError;
    try {
      await client.query(beginStatement);
      const result = await callback({
        queryRows,
        queryRow,
        execute,
        executeAtCommit(query, translateError = (error) => error) {
          deferredWrites.push(() =>
            execute(query).catch((error) => Promise.reject(translateError(error))),
          );
        },
        now: clock.now(),
        sendHint: (room, topic) => commitCallbacks.push(() => live.sendHint(room, topic)),
        refreshRooms: (userId) => commitCallbacks.push(() => live.refreshRooms(userId)),
      });
      // After a failed write, PostgreSQL treats the pipelined COMMIT as a rollback.
      await Promise.all([
        ...deferredWrites.map((sendWrite) => sendWrite()),
        client.query('commit'),
      ]);
      commitCallbacks.forEach((commitCallback) => commitCallback());
      return result;
    } catch (error) {
      await client.query('rollback').catch((cause) => (rollbackError = cause));
      throw error;
    } finally {
      // Releasing with an error destroys the connection instead of reusing it.
      client.release(rollbackError);
    }
  }

  async function runWithRetry(beginStatement, callback) {
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      try {
        return await attemptTransaction(beginStatement, callback);
      } catch (error) {
        if (!isRetryable(error) || attemptNumber === MAX_TRANSACTION_ATTEMPTS) throw error;
        log.warn(`Retrying transaction after attempt ${attemptNumber}: ${error.message}`);
      }
    }
  }

  const poolMethods = createQueryMethods(pool);
  return {
    ...poolMethods,
    executeAtCommit: poolMethods.execute,
    sendHint: live.sendHint,
    runTransaction: (callback) => runWithRetry('begin', callback),
    /** Runs beside other work on the event, but never during its cancellation or end. */
    runEventTransaction: (eventId, callback) =>
      runWithRetry(
        `begin; select pg_advisory_xact_lock_shared(${getEventLockKey(eventId)})`,
        callback,
      ),
    /** Waits for, then blocks, every other event transaction on the event. */
    runExclusiveEventTransaction: (eventId, callback) =>
      runWithRetry(`begin; select pg_advisory_xact_lock(${getEventLockKey(eventId)})`, callback),
  };
}
