import { batchCalls } from './batchCalls.js';
import { buildOpaqueParameter, join, raw, sql } from './sql.js';

/**
 * Returns `findRow(db, input)`, which resolves to one row or undefined. Concurrent calls share one
 * statement, because a round trip costs more CPU than an indexed look-up.
 *
 * `typeByField` maps fields of `input` to their SQL types. `buildQuery(columns, lastInput)` receives
 * those fields as SQL, and the last input for values that the batch shares, such as the time.
 */
export function createBatchedQuery(typeByField, buildQuery) {
  const fieldNames = Object.keys(typeByField);
  const columnNames = raw(fieldNames.map((name) => `"${name}"`).join());
  const columns = Object.fromEntries(fieldNames.map((name) => [name, raw(`input."${name}"`)]));

  return batchCalls(async (db, inputs) => {
    const arrays = fieldNames.map((name) =>
      buildOpaqueParameter(
        inputs.map((input) => input[name]),
        `${typeByField[name]}[]`,
      ),
    );
    const rows = await db.queryRows(sql`
      select result.*, input.ordinality - 1 as input_index
      from unnest(${join(arrays)}) with ordinality as input (${columnNames}),
      lateral (${buildQuery(columns, inputs.at(-1))} limit 1) result`);
    const results = [];
    for (const row of rows) results[row.inputIndex] = row;
    return results;
  });
}
