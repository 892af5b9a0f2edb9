import { parse } from 'csv-parse/sync';
import { ValidationError } from '../core/errors.js';
import { MAX_IMPORT_ROWS } from './schemas.js';

const DELIMITERS = ['\t', ';', '|', ','];
const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const EXCEL_SEPARATOR_HINT = /^sep=/i;

// NFKC on a whole cell would also rewrite symbols in names, such as ™.
function normalizeCell(cell) {
  return cell
    .normalize()
    .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
}

// The delimiter on the most lines wins, so "Peña, Zoë;3" in a semicolon file is one name.
function chooseDelimiter(bytes) {
  const lines = bytes
    .toString('latin1')
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/);
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  );
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))];
}

/** Splits delimited text into `[{ line, cells }]`, without its empty rows. */
export function readRecords(bytes) {
  try {
    return parse(bytes, {
      bom: true,
      delimiter: chooseDelimiter(bytes),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_records_with_empty_values: true,
      to: 2 * MAX_IMPORT_ROWS,
      on_record: (cells, { lines }) => ({
        line: lines,
        cells: cells.map(normalizeCell),
      }),
    }).filter(({ cells }) => cells.some(Boolean) && !EXCEL_SEPARATOR_HINT.test(cells[0]));
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) throw error;
    throw new ValidationError({ text: 'A quotation mark in the list is never closed.' });
  }
}
