import { parse } from 'csv-parse/sync';
import { MAX_GUESTLIST_PARTY_SIZE } from '../../rules/guestlist.js';
import { ValidationError } from '../core/errors.js';
import { MAX_IMPORT_ROWS, MAX_NAME_LENGTH } from './schemas.js';

const DELIMITERS = ['\t', ';', '|', ','];
const HEADER_PATTERNS = {
  name: /^((guest|full|first|last|given|family) ?)?(sur)?names?$|^guest$/i,
  partySize:
    /^((party|group)( ?size)?|size|(no |number )?(of )?(guests|people|persons)|(head ?)?count|number|qty|quantity|pax|total)$/i,
  plusOnes: /^(plus( ?(one|1)s?)?|\+ ?1?s?|(extra|additional) guests)$/i,
};
const TITLE_PATTERN = /guest ?list|^(vip|door) list/i;
const FOOTER_PATTERN = /^(total|sum):?$/i;
const PARTY_SIZE_PATTERN = /^(?<plus>\+ ?)?(?<digits>\d+)([.,]0+)?$/;
// "Sam Lee +2", "Sam Lee (3)", "Sam Lee x3" and "Sam Lee - 3".
const SIZE_SUFFIX_PATTERN = /\s*(?:\((\+? ?\d+)\)|(\+ ?\d+)|\s[x×–-] ?(\d+))$/i;
// List bullets, numbering, and the apostrophe that keeps a spreadsheet from running a formula.
const NAME_PREFIX_PATTERN = /^(?:[-*•] |\d+[.)] ?|'(?=[=+@-]))/;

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

function readRecords(bytes) {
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
        cells: cells.map((cell) => cell.normalize().replace(/\s+/g, ' ').trim()),
      }),
    });
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) throw error;
    throw new ValidationError({ text: 'A quotation mark in the list is never closed.' });
  }
}

function findColumns(cells, pattern) {
  const labels = cells.map((cell) =>
    cell
      .replace(/[_.:#*-]|\(.*\)/g, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return labels.flatMap((label, index) => (pattern.test(label) ? [index] : []));
}

function readWithHeader(cells, headerCells) {
  const readColumns = (pattern) => findColumns(headerCells, pattern).map((index) => cells[index]);
  if (cells.slice(headerCells.length).some(Boolean)) {
    return {
      name: cells.join(', '),
      error:
        'This row has more columns than the heading. Put quotes around a name that has a comma.',
    };
  }
  const [plusOnes] = readColumns(HEADER_PATTERNS.plusOnes);
  const [partySize] = readColumns(HEADER_PATTERNS.partySize);
  return {
    name: readColumns(HEADER_PATTERNS.name).filter(Boolean).join(' '),
    sizeText: partySize || (plusOnes && plusOnes.replace(/^\+?/, '+')),
  };
}

function readWithoutHeader(cells) {
  const [name, sizeText, ...otherCells] = cells.filter(Boolean);
  if (otherCells.length > 0 || /\p{L}/u.test(sizeText ?? '')) {
    return {
      name: cells.filter(Boolean).join(', '),
      error:
        'Write one name per line, then the party size as a number. Put quotes around a name that has a comma.',
    };
  }
  return { name, sizeText };
}

function parsePartySize(sizeText) {
  if (!sizeText) return 1;
  const { plus, digits } = sizeText.match(PARTY_SIZE_PATTERN)?.groups ?? {};
  const partySize = Number(digits) + (plus ? 1 : 0);
  return partySize >= 1 && partySize <= MAX_GUESTLIST_PARTY_SIZE ? partySize : null;
}

function findRowError(guestName, partySize) {
  if (/[\uFFFD\0]/.test(guestName))
    return 'Some letters are unreadable. Save the file as "CSV UTF-8" and try again.';
  if (!/\p{L}/u.test(guestName)) return 'This row has no name.';
  if (guestName.length > MAX_NAME_LENGTH)
    return `A name can have up to ${MAX_NAME_LENGTH} characters.`;
  if (partySize === null)
    return `The party size must be a whole number from 1 to ${MAX_GUESTLIST_PARTY_SIZE}.`;
  return null;
}

function toRow(line, { name = '', sizeText, error }) {
  const suffix = sizeText ? null : name.match(SIZE_SUFFIX_PATTERN);
  const guestName = name.slice(0, suffix?.index).replace(NAME_PREFIX_PATTERN, '');
  const partySize = parsePartySize(sizeText || suffix?.slice(1).find(Boolean));
  return { line, guestName, partySize, error: error ?? findRowError(guestName, partySize) };
}

/** Reads a pasted list or a CSV file into `[{ line, guestName, partySize, error }]`. */
export function parseGuestlist(bytes) {
  const records = readRecords(bytes).filter(({ cells }) => !/^sep=/i.test(cells[0]));
  const headerIndex = records
    .slice(0, 10)
    .findIndex(({ cells }) => findColumns(cells, HEADER_PATTERNS.name).length > 0);
  const headerCells = records[headerIndex]?.cells;
  const rows = records
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.join() !== headerCells?.join())
    .map(({ line, cells }) =>
      toRow(line, headerCells ? readWithHeader(cells, headerCells) : readWithoutHeader(cells)),
    )
    .filter(({ guestName }) => !TITLE_PATTERN.test(guestName) && !FOOTER_PATTERN.test(guestName));
  if (rows.length === 0) throw new ValidationError({ text: 'There are no names in this list.' });
  if (rows.length > MAX_IMPORT_ROWS)
    throw new ValidationError({ text: `Import up to ${MAX_IMPORT_ROWS} names at a time.` });
  return rows;
}
