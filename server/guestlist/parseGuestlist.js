import { MAX_GUESTLIST_PARTY_SIZE } from '../../rules/guestlist.js';
import { ValidationError } from '../core/errors.js';
import { findHeader, readLabelledCells } from './header.js';
import { readRecords } from './readRecords.js';
import { MAX_IMPORT_ROWS, MAX_NAME_LENGTH } from './schemas.js';

const TITLE_PATTERN = /guest ?list|^(vip|door) list|^guests:?$/i;
const TOTAL_PATTERN = /^(sub|grand )?total:?$/i;
const PARTY_SIZE_PATTERN = /^(?<plus>\+ ?)?(?<digits>\d+)([.,]0+)?$/;
// "Sam Lee +2", "Sam Lee (3)", "Sam Lee x3" and "Sam Lee - 3".
const SIZE_SUFFIX_PATTERN = /\s*(?:\((\+? ?\d+)\)|(\+ ?\d+)|\s[x×–-] ?(\d+))$/i;
// List bullets, numbering, and the apostrophe that keeps a spreadsheet from running a formula.
const NAME_PREFIX_PATTERN = /^(?:[-*•] |\d+[.)] ?|'(?=[=+@-]))/;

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

function createRow(line, { name, sizeText }) {
  const suffix = sizeText ? null : name.match(SIZE_SUFFIX_PATTERN);
  const guestName = name.slice(0, suffix?.index).replace(NAME_PREFIX_PATTERN, '');
  const partySize = parsePartySize(sizeText || suffix?.slice(1).find(Boolean));
  return { line, guestName, partySize, error: findRowError(guestName, partySize) };
}

function listFilledCells(record) {
  return record.cells.filter(Boolean);
}

function createErrorRow(record, error) {
  return {
    line: record.line,
    guestName: listFilledCells(record).join(', '),
    partySize: null,
    error,
  };
}

function hasSizeCell(record) {
  return PARTY_SIZE_PATTERN.test(listFilledCells(record)[1] ?? '');
}

function parseUnlabelledRecord(record) {
  const [name, sizeText = '', ...otherCells] = listFilledCells(record);
  if (otherCells.length > 0 || /\p{L}/u.test(sizeText)) {
    return createErrorRow(
      record,
      'Write one name per line, then the party size as a number. Put quotes around a name that has a comma.',
    );
  }
  return createRow(record.line, { name, sizeText });
}

function parseLabelledRecord(record, header) {
  if (record.cells.slice(header.cells.length).some(Boolean)) {
    return createErrorRow(
      record,
      'This row has more columns than the heading. Put quotes around a name that has a comma.',
    );
  }
  return createRow(record.line, readLabelledCells(record.cells, header));
}

function parseWithHeader(records, header) {
  const misplacedRows = records
    .slice(0, header.index)
    .filter((record) => hasSizeCell(record) && !parseUnlabelledRecord(record).error)
    .map((record) => createErrorRow(record, 'If this is a guest, move the row below the heading.'));
  const headerText = header.cells.join();
  const dataRows = records
    .slice(header.index + 1)
    .filter(({ cells }) => cells.join() !== headerText)
    .map((record) => parseLabelledRecord(record, header));
  return [...misplacedRows, ...dataRows];
}

// Rows without a size, above a table in which every row has one, could be titles or guests.
function countAmbiguousTitles(records) {
  const tableIndex = records.findIndex(hasSizeCell);
  const tableRecords = tableIndex < 0 ? [] : records.slice(tableIndex);
  return tableRecords.length > 1 && tableRecords.every(hasSizeCell) ? tableIndex : 0;
}

function isTitleRecord(record, index) {
  return index === 0 && !hasSizeCell(record) && TITLE_PATTERN.test(listFilledCells(record)[0]);
}

function parseWithoutHeader(records) {
  const dataRecords = records.filter((record, index) => !isTitleRecord(record, index));
  const ambiguousCount = countAmbiguousTitles(dataRecords);
  return dataRecords.map((record, index) =>
    index < ambiguousCount
      ? createErrorRow(record, 'This looks like a title. If it is a guest, add a party size.')
      : parseUnlabelledRecord(record),
  );
}

/** Reads a pasted list or a CSV file into `[{ line, guestName, partySize, error }]`. */
export function parseGuestlist(bytes) {
  const records = readRecords(bytes);
  const header = findHeader(records);
  const parsedRows = header ? parseWithHeader(records, header) : parseWithoutHeader(records);
  const rows = parsedRows.filter(({ guestName }) => !TOTAL_PATTERN.test(guestName));
  if (rows.length === 0) throw new ValidationError({ text: 'There are no names in this list.' });
  if (rows.length > MAX_IMPORT_ROWS)
    throw new ValidationError({ text: `Import up to ${MAX_IMPORT_ROWS} names at a time.` });
  return rows;
}
