import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPassType, setUpServer } from '../support/index.js';
import {
  assertFields,
  createFridayScenario,
  downloadExport,
  listExportRows,
  signUpPassHolder,
} from '../support/office.js';

const server = await setUpServer();

async function exportRefundRow({ reason, venue }) {
  const scenario = await createFridayScenario(server, { venue });
  const { pass } = await signUpPassHolder(scenario, await addPassType(scenario));
  await scenario.manager.post(`/passes/${pass.id}/refund`, { reason });
  return (await listExportRows(scenario, 'sales')).find((row) => row.Type === 'refund');
}

async function createGuestlist(guestName) {
  const scenario = await createFridayScenario(server);
  await scenario.manager.post(`/events/${scenario.event.id}/guestlist`, {
    guestName,
    partySize: 3,
  });
  return scenario;
}

test('an export has a byte order mark, CRLF and quoted names', async () => {
  const bytes = await downloadExport(await createGuestlist('Peña, "Zoë"'), 'guestlist');
  assert.equal(
    bytes.toString(),
    '\uFEFFName,Party size,Arrived,Promoter,Night,Event\r\n"Peña, ""Zoë""",3,0,House,2031-07-11,Test Night\r\n',
  );
});

for (const guestName of ['=SUM(A1)', '+Sam', '-Sam', '@Sam', '＝Sam']) {
  test(`the name ${guestName} is exported as text`, async () => {
    const [row] = await listExportRows(await createGuestlist(guestName), 'guestlist');
    assert.equal(row.Name, `'${guestName}`);
  });
}

test("a refund's amount stays a negative number while its reason is escaped", async () => {
  assertFields(await exportRefundRow({ reason: '=1+1' }), { Amount: '-20.00', Details: "'=1+1" });
});

test('yen are exported without decimals', async () => {
  assertFields(await exportRefundRow({ reason: 'Ill', venue: { currency: 'JPY' } }), {
    Currency: 'JPY',
    Amount: '-2000',
  });
});
