import { z } from 'zod';
import { idSchema } from './schemas.js';

export const PAGE_SIZE = 50;

/** An optional `?cursor=` that decodes to the sort key of the previous page's last row. */
export function createCursorSchema(...keySchemas) {
  return z
    .string()
    .max(1000)
    .transform((cursor, context) => {
      try {
        return JSON.parse(Buffer.from(cursor, 'base64url').toString());
      } catch {
        context.addIssue({ code: 'custom', message: 'This cursor is not valid.' });
        return z.NEVER;
      }
    })
    .pipe(z.tuple(keySchemas))
    .optional();
}

/** `rows` must be queried with `limit pageSize + 1`; the extra row shows that a next page exists. */
export function buildPage(rows, getSortKey, pageSize = PAGE_SIZE) {
  if (rows.length <= pageSize) return { items: rows, next: null };
  const items = rows.slice(0, pageSize);
  return {
    items,
    next: Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url'),
  };
}

/** The reply for a list that is bounded and so has one page. */
export function buildList(items) {
  return { items, next: null };
}

/** The cursor of a list that is ordered by a time, then by id. */
export const timeCursorSchema = createCursorSchema(
  z.iso.datetime().startsWith('2').max(30),
  idSchema,
);
