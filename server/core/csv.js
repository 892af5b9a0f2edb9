import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { formatDecimal } from '../../rules/money.js';

export const csvResponse = { 200: { content: { 'text/csv': { schema: z.string() } } } };

/** `rows` starts with the header. A cell of `{ amount, currency }` is written as a decimal number. */
export function sendCsv(reply, fileName, rows) {
  const text = stringify(rows, {
    // Excel reads UTF-8 only when the file starts with a byte order mark.
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\n\r;\t]/,
    escape_formulas: true,
    cast: {
      // A negative amount starts with "-" but must stay a number.
      object: ({ amount, currency }) => ({
        value: formatDecimal(amount, currency),
        escape_formulas: false,
      }),
    },
  });
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Buffer.from(text));
}
