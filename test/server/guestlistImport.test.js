import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScenario, setUpServer } from '../support/index.js';
import { assertFieldError, downloadExport, pluckField, pluckFields } from '../support/office.js';

const server = await setUpServer();
const emptyScenario = await createScenario(server);

async function previewFile(content, { manager, event } = emptyScenario) {
  const fileBase64 = Buffer.from(content).toString('base64');
  return (await manager.post(`/events/${event.id}/guestlist/preview`, { fileBase64 })).items;
}

async function previewText(text, { manager, event } = emptyScenario) {
  return (await manager.post(`/events/${event.id}/guestlist/preview`, { text })).items;
}

function listValidParties(rows) {
  return pluckFields(
    rows.filter((row) => !row.error),
    'guestName',
    'partySize',
  );
}

const EQUIVALENT_FILES = {
  'no header': 'Zoë Peña,3\n李明,2',
  'a byte order mark and CRLF': '\uFEFFName,Party size\r\nZoë Peña,3\r\n李明,2\r\n',
  'semicolons and decimal commas': 'sep=;\nName;Party size\nZoë Peña;3,0\n李明;2,0',
  'tabs in UTF-16': Buffer.from('\uFEFFName\tParty size\r\nZoë Peña\t3\r\n李明\t2\r\n', 'utf16le'),
  'a title, empty rows and a total': 'Friday,\n,\nNAME , party_size\nZoë Peña,3\n\n李明,2\nTotal,5',
  'a title and no header': 'Guestlist for Friday\nZoë Peña,3\n李明,2',
  'a repeated header': 'Name,Pax\nZoë Peña,3\nName,Pax\n李明,2',
  'reordered and extra columns': 'Table,Guests,Name\n7,3,Zoë Peña\n9,2,李明',
  'the last name first, and plus-ones': 'Last name,First name,+1s\nPeña,Zoë,2\n李明,,1',
  'both full and split names': 'Name,First name,Last name,Qty\nZoë Peña,Zoë,Peña,3\n李明,,,2',
  'full-width digits and decomposed accents': 'Zoë Peña,３\n李明,２'.normalize('NFD'),
  'numbering and size suffixes': '1. Zoë Peña +2\n2. 李明 (2)',
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${description} gives the same two parties`, async () => {
    assert.deepEqual(pluckFields(await previewFile(content), 'guestName', 'partySize', 'error'), [
      ['Zoë Peña', 3, null],
      ['李明', 2, null],
    ]);
  });
}

test('quoted, non-Latin and formula-like names survive import, export and a new preview', async () => {
  const scenario = await createScenario(server);
  const entries = await previewText('"Peña, Zoë",3\n李明,2\n@dj,1', scenario);
  await scenario.manager.post(`/events/${scenario.event.id}/guestlist/import`, { entries });
  const rows = await previewFile(await downloadExport(scenario, 'guestlist'));
  assert.deepEqual(listValidParties(rows), [
    ['@dj', 1],
    ['Peña, Zoë', 3],
    ['李明', 2],
  ]);
});

test('the preview flags duplicates of saved names and of earlier rows, and saves nothing', async () => {
  const scenario = await createScenario(server);
  const path = `/events/${scenario.event.id}/guestlist`;
  await scenario.manager.post(path, { guestName: 'Zoë Peña', partySize: 1 });
  const rows = await previewText('PENA zoe\nSam Lee\nsam  lee', scenario);
  assert.deepEqual(pluckField(rows, 'isDuplicate'), [true, false, true]);
  assert.equal((await scenario.manager.get(path)).items.length, 1);
});

for (const [text, expectedError] of [
  ['Tom,0', /party size/],
  ['Tom,2.5', /party size/],
  ['Tom,51', /party size/],
  [',2', /no name/],
  ['Peña, Zoë,3', /quotes/],
]) {
  test(`the row "${text}" is reported with its line`, async () => {
    const [, row] = await previewText(`Name,Party size\nSam,1\n\n${text}`);
    assert.equal(row.line, 4);
    assert.match(row.error, expectedError);
  });
}

test('a name that is not UTF-8 is reported with the remedy', async () => {
  const [row] = await previewFile(Buffer.from('Zoë Peña,3', 'latin1'));
  assert.match(row.error, /CSV UTF-8/);
});

test('numbers under an unknown label are refused, naming the column', async () => {
  await assert.rejects(previewText('Name;Anzahl\nSam;3'), { status: 400, message: /"Anzahl"/ });
});

test('symbols in a name are kept as typed', async () => {
  assert.deepEqual(listValidParties(await previewText('DJ №5™,2')), [['DJ №5™', 2]]);
});

test('row numbers are not read as party sizes', async () => {
  assert.deepEqual(listValidParties(await previewText('Number,Name\n1,Sam\n2,Tom')), [
    ['Sam', 1],
    ['Tom', 1],
  ]);
});

for (const text of ['Sam\nGuest\nTom', 'Sam,2\nGuest,1\nTom,1', 'Sam\nSum\nTom (guestlist)']) {
  test(`no name is dropped from ${JSON.stringify(text)}`, async () => {
    assert.equal(listValidParties(await previewText(text)).length, 3);
  });
}

test('an unknown title above a table without a header is reported', async () => {
  const [row] = await previewText('Friday report\n\nSam,2\nTom,1');
  assert.match(row.error, /title/);
});

test('a party above the header is reported', async () => {
  const [row] = await previewText('Sam,2\nName,Party size\nTom,1');
  assert.match(row.error, /below the heading/);
});

test('an unclosed quotation mark is refused', async () => {
  await assert.rejects(previewText('"Sam,2\nTom,1'), { status: 400, message: /quotation mark/ });
});

test('an empty list is refused', async () => {
  await assertFieldError(previewText(' \n'), 'text');
});

test('5,000 names are read, and 5,001 are refused', async () => {
  assert.equal((await previewText('Sam Lee,2\n'.repeat(5000))).length, 5000);
  await assertFieldError(previewText('Sam Lee,2\n'.repeat(5001)), 'text');
});
