import { join, raw, sql } from './sql.js';

const MAX_SEARCH_WORDS = 6;

/** SQL that is true when `column`, a normalize_name() value, contains every word of `searchText`. */
export function buildNameMatch(column, searchText = '') {
  if (searchText === '') return sql`true`;
  // Only letters and digits remain, so no word can hold a LIKE wildcard.
  const words = searchText.match(/[\p{L}\p{M}\p{N}]+/gu)?.slice(0, MAX_SEARCH_WORDS);
  if (!words) return sql`false`;
  // The subquery makes PostgreSQL build each pattern once instead of once per row.
  const conditions = words.map(
    (word) => sql`${raw(column)} like (select '%' || normalize_name(${word}) || '%')`,
  );
  return sql`(${join(conditions, ' and ')})`;
}

/** SQL over `users u` that matches a whole e-mail address, or else words of the name. */
export function buildUserMatch(searchText) {
  if (searchText.includes('@')) return sql`u.email = ${searchText.toLowerCase()}`;
  return buildNameMatch('u.search_name', searchText);
}
