import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMenuItem,
  addPassType,
  addStaff,
  addTable,
  createScenario,
  purchaseBasket,
  setUpServer,
  signUp,
} from '../support/index.js';
import { placeOrder } from '../support/nights.js';
import {
  assertFields,
  listAllItems,
  pluckFields,
  signUpAdmittedGuest,
  signUpPassHolder,
  waitForMail,
} from '../support/office.js';

const server = await setUpServer();

async function createPassReceipt() {
  const scenario = await createScenario(server, { venue: { feeFixed: 200, taxPct: 10 } });
  const guest = await signUpAdmittedGuest(scenario, await addPassType(scenario), {
    name: 'Zelda Buyer',
  });
  const [receipt] = await listAllItems(guest, '/me/receipts');
  return { ...scenario, guest, receipt };
}

test('a receipt itemises the fee and the included tax', async () => {
  const { receipt } = await createPassReceipt();
  assertFields(receipt, {
    lines: [{ name: 'Cover pass', quantity: 1, unitPrice: 2000 }],
    fees: 200,
    amount: 2200,
    tax: 200,
    taxPct: 10,
  });
});

test("a receipt omits the buyer's name and address", async () => {
  const { receipt } = await createPassReceipt();
  assert.doesNotMatch(JSON.stringify(receipt), /Zelda|@/);
});

test('a receipt is unchanged after its item, event and venue change', async () => {
  const scenario = await createPassReceipt();
  const { manager, venue, event, guest } = scenario;
  const menuItem = await addMenuItem(scenario);
  const { paymentId } = await placeOrder(scenario, guest, menuItem);
  const expectedReceipt = await guest.get(`/receipts/${paymentId}`);
  await manager.patch(`/menu-items/${menuItem.id}`, { name: 'Pilsner', price: 950 });
  await manager.delete(`/menu-items/${menuItem.id}`);
  await manager.patch(`/events/${event.id}`, { title: 'Renamed' });
  await manager.patch(`/venues/${venue.id}`, { name: 'Annex', taxPct: 20, timezone: 'Asia/Tokyo' });
  assert.deepEqual(await guest.get(`/receipts/${paymentId}`), expectedReceipt);
});

test('a refund is a record of its own beside the original amount', async () => {
  const { manager, guest, receipt } = await createPassReceipt();
  await manager.post(`/passes/${guest.pass.id}/refund`, { reason: 'Ill' });
  const { amount, refunds } = await guest.get(`/receipts/${receipt.id}`);
  assert.equal(amount, 2200);
  assert.deepEqual(pluckFields(refunds, 'amount', 'reason'), [[2200, 'Ill']]);
});

test('a pass receipt is e-mailed', async () => {
  const { guest, receipt } = await createPassReceipt();
  const { text } = await waitForMail(server, guest, /receipt/);
  assert.ok(text.startsWith(`Receipt ${receipt.receiptNumber},`));
  assert.match(text, /Total, paid by card: \$22\.00\nIncludes 10% tax: \$2\.00/);
});

test('a table receipt is e-mailed', async () => {
  const scenario = await createScenario(server);
  const host = await signUp(server);
  const table = await addTable(scenario);
  await purchaseBasket(server, host, {
    eventId: scenario.event.id,
    tableId: table.id,
    partySize: 2,
  });
  assert.match((await waitForMail(server, host, /receipt/)).text, /Booth 1.*\$300\.00/);
});

test('a line break in an event title stays inside the subject', async () => {
  const scenario = await createScenario(server, { event: { title: 'Night\r\nX-Extra: header' } });
  const guest = await signUpPassHolder(scenario, await addPassType(scenario));
  assert.match((await waitForMail(server, guest, /receipt/)).subject, /Night\s+X-Extra: header$/);
});

test('neither another guest nor the bar can read a pass receipt', async () => {
  const scenario = await createPassReceipt();
  for (const client of [await signUp(server), await addStaff(scenario, 'bar')]) {
    await assert.rejects(client.get(`/receipts/${scenario.receipt.id}`), { status: 403 });
  }
});

test('an unpaid checkout has no receipt', async () => {
  const passType = await addPassType(await createScenario(server));
  const guest = await signUp(server);
  const quote = await guest.post('/quotes', { passTypeId: passType.id, quantity: 1 });
  await guest.post(`/quotes/${quote.id}/checkout`);
  assert.deepEqual(await listAllItems(guest, '/me/receipts'), []);
});
