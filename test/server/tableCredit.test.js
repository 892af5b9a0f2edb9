import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMenuItem,
  createScenario,
  listCharges,
  payQuote,
  setUpServer,
  waitForRefund,
} from '../support/index.js';
import {
  addBooking,
  addSeatedBooking,
  advancePastEventEnd,
  listBookings,
  payQuoteAfter,
  quoteOrder,
  runConcurrently,
  scanAtDoor,
} from '../support/nights.js';

const server = await setUpServer();

// A seated booth with 20.00 of credit, and a menu item at 8.00.
async function createBooth() {
  const scenario = await createScenario(server);
  const booth = await addSeatedBooking(scenario, { minSpend: 2000 });
  return { scenario, manager: scenario.manager, menuItem: await addMenuItem(scenario), ...booth };
}

function quoteBoothOrder({ scenario, host, menuItem }, fields) {
  return quoteOrder(scenario, host, menuItem, { destination: 'booth', ...fields });
}

async function placeBoothOrder(booth, fields) {
  return payQuote(server, booth.host, await quoteBoothOrder(booth, fields));
}

async function getCredit({ host }) {
  return (await listBookings(host))[0].credit;
}

test('an order within the credit charges nothing', async () => {
  const booth = await createBooth();
  const { quote, order } = await placeBoothOrder(booth);
  assert.deepEqual([quote.total, order.status, await getCredit(booth)], [0, 'placed', 1200]);
});

test('an order past the credit charges the rest', async () => {
  const booth = await createBooth();
  const { quote } = await placeBoothOrder(booth, { qty: 3 });
  assert.deepEqual(
    [(await listCharges(server, quote))[0].amount, await getCredit(booth)],
    [400, 0],
  );
});

test('credit never pays a tip', async () => {
  const quote = await quoteBoothOrder(await createBooth(), { tip: 200 });
  assert.deepEqual([quote.credit, quote.total], [800, 200]);
});

test('of four orders racing for the last credit, one is placed', async () => {
  const booth = await createBooth();
  const quotes = await runConcurrently(4, () => quoteBoothOrder(booth, { qty: 2 }));
  for (const quote of quotes) await booth.host.post(`/quotes/${quote.id}/checkout`);
  const outcomes = await Promise.all(
    quotes.map(({ id }) => booth.host.post(`/quotes/${id}/confirm`)),
  );
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), [
    'failed',
    'failed',
    'failed',
    'fulfilled',
  ]);
  assert.equal(await getCredit(booth), 400);
});

test('a charge is refunded if its credit was spent during payment', async () => {
  const booth = await createBooth();
  const quote = await quoteBoothOrder(booth, { qty: 3 });
  await payQuoteAfter(server, booth.host, quote, () => placeBoothOrder(booth));
  assert.deepEqual(
    [(await waitForRefund(server, quote)).refunded, await getCredit(booth)],
    [400, 1200],
  );
});

test('a refunded order returns credit as credit and money as money, once', async () => {
  const booth = await createBooth();
  const { quote, order } = await placeBoothOrder(booth, { qty: 3, tip: 100 });
  await runConcurrently(2, () => booth.manager.post(`/orders/${order.id}/cancel`));
  assert.deepEqual(
    [(await waitForRefund(server, quote)).refunded, await getCredit(booth)],
    [500, 2000],
  );
  assert.equal((await listCharges(server, booth.quote))[0].refunded, 0);
});

test('credit comes back as money once the booking is closed', async () => {
  const booth = await createBooth();
  const { order } = await placeBoothOrder(booth);
  await booth.manager.post(`/bookings/${booth.booking.id}/close`);
  await booth.manager.post(`/orders/${order.id}/cancel`);
  assert.equal((await waitForRefund(server, booth.quote)).refunded, 800);
});

test('the credit of an order left unaccepted at the end comes back as money', async () => {
  const booth = await createBooth();
  await placeBoothOrder(booth);
  await advancePastEventEnd(booth.scenario);
  assert.equal((await waitForRefund(server, booth.quote)).refunded, 800);
});

test('a booking is refunded once, less the credit spent on served orders', async () => {
  const booth = await createBooth();
  const { manager, host, booking } = booth;
  const [served, unserved] = [await placeBoothOrder(booth), await placeBoothOrder(booth)];
  await manager.post(`/orders/${served.order.id}/ready`);
  await manager.post(`/orders/${served.order.id}/picked-up`);
  await runConcurrently(2, () =>
    manager.post(`/bookings/${booking.id}/refund`, { reason: 'Leak' }),
  );
  assert.equal((await waitForRefund(server, booth.quote, 1200)).refunded, 1200);
  assert.equal((await host.get(`/orders/${unserved.order.id}`)).status, 'refunded');
  assert.equal((await listBookings(host))[0].status, 'refunded');
});

test('a refunded booking scans red and its table is for sale again', async () => {
  const scenario = await createScenario(server);
  const { host, booking } = await addBooking(scenario);
  await scenario.manager.post(`/bookings/${booking.id}/refund`, { reason: 'Guest asked' });
  assert.equal((await scanAtDoor(scenario, booking.qr)).code, 'refunded');
  assert.equal((await host.get(`/events/${scenario.event.id}`)).tables[0].isAvailable, true);
});
