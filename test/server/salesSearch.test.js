import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import {
  addMenuItem,
  addPassType,
  addTable,
  createScenario,
  purchaseBasket,
  setUpServer,
  signUp,
} from '../support/index.js';
import { addPassHolder, placeOrder, transferPass } from '../support/nights.js';
import {
  assertFields,
  listAllItems,
  pluckField,
  signUpAdmittedGuest,
  signUpPassHolder,
} from '../support/office.js';

const server = await setUpServer();

/** Two guests buy a pass each; `guest` and `receipt` are those of the second. */
async function createSales() {
  const scenario = await createScenario(server);
  const passType = await addPassType(scenario);
  await signUpPassHolder(scenario, passType);
  const guest = await signUpAdmittedGuest(scenario, passType, { name: 'José de la Peña' });
  const [receipt] = await listAllItems(guest, '/me/receipts');
  return { ...scenario, guest, receipt };
}

async function findSaleIds({ manager, venue }, searchText) {
  return pluckField(
    await listAllItems(manager, `/venues/${venue.id}/sales?q=${encodeURIComponent(searchText)}`),
    'id',
  );
}

for (const [description, getSearchText] of Object.entries({
  name: () => 'pena JOSE',
  'e-mail address': ({ guest }) => ` ${guest.user.email.toUpperCase()}`,
  'pass code': ({ guest }) => [...guest.pass.code.toLowerCase()].join(' '),
  'receipt number': ({ receipt }) => `#${receipt.receiptNumber}`,
})) {
  test(`a sale is found by ${description}`, async () => {
    const scenario = await createSales();
    assert.deepEqual(await findSaleIds(scenario, getSearchText(scenario)), [scenario.receipt.id]);
  });
}

test('a pickup code finds the sale with its order', async () => {
  const scenario = await createSales();
  const { order } = await placeOrder(scenario, scenario.guest, await addMenuItem(scenario));
  const [saleId] = await findSaleIds(scenario, order.pickupCode);
  assert.equal((await scenario.manager.get(`/sales/${saleId}`)).order.id, order.id);
});

test('a table code finds the sale with its booking', async () => {
  const scenario = await createSales();
  const table = await addTable(scenario);
  const { booking } = await purchaseBasket(server, scenario.guest, {
    eventId: scenario.event.id,
    tableId: table.id,
    partySize: 2,
  });
  const [saleId] = await findSaleIds(scenario, booking.code);
  assert.equal((await scenario.manager.get(`/sales/${saleId}`)).booking.id, booking.id);
});

test("another venue's sales are not found", async () => {
  const { guest } = await createSales();
  assert.deepEqual(await findSaleIds(await createScenario(server), guest.user.email), []);
});

test('a sale lists its passes without their QR or code', async () => {
  const { manager, guest, receipt } = await createSales();
  const { passes } = await manager.get(`/sales/${receipt.id}`);
  assertFields(passes[0], {
    id: guest.pass.id,
    holderName: guest.user.name,
    qr: undefined,
    code: undefined,
    qrSecret: undefined,
  });
});

test('a name shared by over 200 users finds the sales of its payers and holders', async () => {
  const scenario = await createScenario(server);
  await server.db.execute(sql`
    insert into users (email, name, dob, created_at)
    select number || '@handstamp.test', 'Sam Smith', '1990-01-01', now() from generate_series(1, 300) as number`);
  const paid = await addPassHolder(scenario, { guest: await signUp(server, { name: 'Al Smith' }) });
  const sent = await addPassHolder(scenario);
  await transferPass(sent.guest, sent.pass, await signUp(server, { name: 'Bo Smith' }));
  await addPassHolder(scenario);
  const { items } = await scenario.manager.get(`/venues/${scenario.venue.id}/sales?q=smith`);
  assert.deepEqual(
    items.map((sale) => sale.refId),
    [sent.pass.id, paid.pass.id],
  );
});
