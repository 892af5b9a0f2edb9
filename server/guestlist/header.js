import { ValidationError } from '../core/errors.js';

const MAX_TITLE_ROWS = 10;
const LABEL_PATTERNS = {
  firstName: /^(first|given|fore) ?names?$/i,
  name: /^((guest|full) ?)?names?$|^guest$/i,
  lastName: /^(last|family|sur) ?names?$/i,
  partySize:
    /^((party|group)( ?size)?|size|(no |number )?(of )?(guests|people|persons)|(head ?)?count|qty|quantity|pax|total)$/i,
  plusOnes: /^(plus( ?(one|1)s?)?|\+ ?1?s?|(extra|additional) guests)$/i,
};
const SMALL_NUMBER = /^\+?\d{1,2}([.,]0+)?$/;

// Maps each key of LABEL_PATTERNS to its column index, or -1.
function findColumnIndexes(cells) {
  const labels = cells.map((cell) =>
    cell
      .replace(/[_.:#*-]|\([^()]*\)/g, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return Object.fromEntries(
    Object.entries(LABEL_PATTERNS).map(([key, pattern]) => [
      key,
      labels.findIndex((label) => pattern.test(label)),
    ]),
  );
}

// People list an unnamed friend as "Guest", which must not turn the names above it into a title.
function isHeaderRecord({ cells }, index) {
  const { firstName, name, lastName } = findColumnIndexes(cells);
  const isUnnamedGuest =
    cells.some((cell) => /^\d+$/.test(cell)) || (index > 0 && /^guest$/i.test(cells.join('')));
  return Math.max(firstName, name, lastName) >= 0 && !isUnnamedGuest;
}

// Without this check, party sizes under an unknown label would all be read as 1.
function assertNoUnknownSizeColumn({ cells, columnIndexes }, dataRecords) {
  if (columnIndexes.partySize >= 0 || columnIndexes.plusOnes >= 0) return;
  for (const [recordIndex, record] of dataRecords.entries()) {
    const isRowNumber = (cell, index) => index === 0 && Number(cell) === recordIndex + 1;
    const columnIndex = record.cells.findIndex(
      (cell, index) => SMALL_NUMBER.test(cell) && !isRowNumber(cell, index),
    );
    if (columnIndex >= 0) {
      const label = cells[columnIndex] ? `"${cells[columnIndex]}"` : columnIndex + 1;
      throw new ValidationError({
        text: `Is column ${label} the party size? If so, name it "Party size". If not, remove it.`,
      });
    }
  }
}

/** Returns `{ index, cells, columnIndexes }` for the header among `records`, or null. */
export function findHeader(records) {
  const index = records.slice(0, MAX_TITLE_ROWS + 1).findIndex(isHeaderRecord);
  if (index < 0) return null;
  const { cells } = records[index];
  const header = { index, cells, columnIndexes: findColumnIndexes(cells) };
  assertNoUnknownSizeColumn(header, records.slice(index + 1));
  return header;
}

/** Reads `{ name, sizeText }` from a row below `header`. */
export function readLabelledCells(cells, { columnIndexes }) {
  const readCell = (key) => cells[columnIndexes[key]];
  const hasSplitName = readCell('firstName') && readCell('lastName');
  // "Name" beside only "Surname" is a first name, and beside only "First name" a last name.
  const nameKeys = hasSplitName ? ['firstName', 'lastName'] : ['firstName', 'name', 'lastName'];
  return {
    name: nameKeys.map(readCell).filter(Boolean).join(' '),
    sizeText:
      readCell('partySize') || (readCell('plusOnes') && readCell('plusOnes').replace(/^\+?/, '+')),
  };
}
