import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, raw, sql };

function toColumn(fieldName) {
  if (!/^[a-z][a-zA-Z]*$/.test(fieldName)) throw new Error(`Invalid fieldName: ${fieldName}`);
  return raw(fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
}

function listDefinedEntries(record) {
  return Object.entries(record).filter(([, value]) => value !== undefined);
}

/** Builds `(a, b) values ($1, $2)` from camelCase fields, skipping undefined values. */
export function buildInsertValues(record) {
  const entries = listDefinedEntries(record);
  const columns = join(entries.map(([fieldName]) => toColumn(fieldName)));
  return sql`(${columns}) values (${join(entries.map(([, value]) => value))})`;
}

/** Builds `a = $1, b = $2` from camelCase fields. An empty record gives a no-op assignment. */
export function buildAssignments(record) {
  const assignments = listDefinedEntries(record).map(
    ([fieldName, value]) => sql`${toColumn(fieldName)} = ${value}`,
  );
  return assignments.length > 0 ? join(assignments) : sql`id = id`;
}

/** A parameter whose value the planner cannot see, so that every call reuses one plan. */
export function buildOpaqueParameter(value, type) {
  return sql`(select ${value}::${raw(type)})::${raw(type)}`;
}
