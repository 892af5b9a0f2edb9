/** Returns an object with the sum over `rows` of each of `fieldNames`. */
export function sumFields(rows, fieldNames) {
  return Object.fromEntries(
    fieldNames.map((name) => [name, rows.reduce((sum, row) => sum + row[name], 0)]),
  );
}

/** One row per distinct `keyName`: its first row, with `fieldNames` summed over the group. */
export function sumFieldsByKey(rows, keyName, fieldNames) {
  const keys = [...new Set(rows.map((row) => row[keyName]))];
  return keys.map((key) => {
    const group = rows.filter((row) => row[keyName] === key);
    return { ...group[0], ...sumFields(group, fieldNames) };
  });
}
