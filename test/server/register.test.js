import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMenuItem,
  addStaff,
  createScenario,
  listCharges,
  payQuote,
  setUpServer,
} from '../support/index.js';
import { runConcurrently } from '../support/nights.js';

const server = await setUpServer();

async function createRegisterQuote(tender) {
  const scenario = await createScenario(server);
  const bar = await addStaff(scenario, 'bar');
  const menuItem = await addMenuItem(scenario);
  const quote = await bar.post(`/events/${scenario.event.id}/register-quotes`, {
    items: [{ menuItemId: menuItem.id, qty: 2 }],
    tip: 200,
    tender,
  });
  return { bar, menuItem, quote };
}

async function listSales({ bar, quote }) {
  const { items } = await bar.get(`/events/${quote.eventId}/register-sales`);
  return items.map(({ channel, status, total }) => ({ channel, status, total }));
}

const EXPECTED_SALE = { channel: 'pos', status: 'picked_up', total: 1800 };

test('a card sale is charged and never enters the queue', async () => {
  const { bar, quote } = await createRegisterQuote('card');
  await payQuote(server, bar, quote);
  assert.equal((await listCharges(server, quote))[0].amount, 1800);
  assert.deepEqual((await bar.get(`/events/${quote.eventId}/orders`)).items, []);
});

test('a declined card records no sale, and the quote can be paid again', async () => {
  const { bar, quote } = await createRegisterQuote('card');
  await server.desk.post('/switches', { declinePayments: true });
  assert.equal((await payQuote(server, bar, quote)).status, 'failed');
  assert.deepEqual(await listSales({ bar, quote }), []);
  await server.desk.post('/switches', { declinePayments: false });
  await payQuote(server, bar, quote);
  assert.deepEqual(await listSales({ bar, quote }), [EXPECTED_SALE]);
});

test('a cash sale is recorded once, with a receipt and no charge', async () => {
  const { bar, quote } = await createRegisterQuote('cash');
  const [{ paymentId }] = await runConcurrently(3, () => payQuote(server, bar, quote));
  assert.deepEqual(await listSales({ bar, quote }), [EXPECTED_SALE]);
  assert.equal((await bar.get(`/receipts/${paymentId}`)).tender, 'cash');
  assert.deepEqual(await listCharges(server, quote), []);
});

test('the register keeps selling while phone orders are paused', async () => {
  const { bar, quote } = await createRegisterQuote('cash');
  await bar.put(`/events/${quote.eventId}/bar`, { ordersPaused: true });
  assert.equal((await payQuote(server, bar, quote)).status, 'fulfilled');
});

test('an item marked out of stock blocks a register sale', async () => {
  const { bar, menuItem, quote } = await createRegisterQuote('card');
  await bar.patch(`/menu-items/${menuItem.id}`, { inStock: false });
  await assert.rejects(payQuote(server, bar, quote), { message: 'Lager is out of stock.' });
});
