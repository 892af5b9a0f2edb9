import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import {
  addMenuItem,
  addPassType,
  addTable,
  createScenario,
  listCharges,
  purchaseBasket,
  purchasePass,
  scanCode,
  setUpServer,
  signUp,
  waitForRefund,
  waitUntil,
} from '../support/index.js';
import { placeOrder } from '../support/nights.js';
import {
  assertFields,
  listAllItems,
  pluckField,
  registerDevice,
  signUpAdmittedGuest,
  waitForMail,
  waitForPush,
} from '../support/office.js';

const server = await setUpServer();

function cancelEvent({ manager, event }) {
  return manager.post(`/events/${event.id}/cancel`);
}

function getRefundProgress({ manager, venue, event }) {
  return manager.get(`/venues/${venue.id}/refunds?eventId=${event.id}`);
}

/** One guest holds two passes at 20.00, each with a 1.50 fee. */
async function createPassSale() {
  const scenario = await createScenario(server, { venue: { feeFixed: 150 } });
  const passType = await addPassType(scenario);
  const guest = await signUp(server);
  const sale = await purchaseBasket(server, guest, { passTypeId: passType.id, quantity: 2 });
  return { ...scenario, ...sale, passType, guest };
}

/** Adds a 300.00 table, and an admitted guest with a served order and an open one of 9.00. */
async function createMixedSales() {
  const scenario = await createPassSale();
  const host = await signUp(server);
  const table = await addTable(scenario);
  const tableSale = await purchaseBasket(server, host, {
    eventId: scenario.event.id,
    tableId: table.id,
    partySize: 4,
  });
  const admittedGuest = await signUpAdmittedGuest(scenario, scenario.passType);
  const menuItem = await addMenuItem(scenario);
  const servedSale = await placeOrder(scenario, admittedGuest, menuItem);
  await scenario.manager.post(`/orders/${servedSale.order.id}/ready`);
  await scenario.manager.post(`/orders/${servedSale.order.id}/picked-up`);
  const openSale = await placeOrder(scenario, admittedGuest, menuItem, { tip: 100 });
  return { ...scenario, host, admittedGuest, tableSale, servedSale, openSale };
}

test('active passes become refunded at once, and the money follows with its fees', async () => {
  const scenario = await createPassSale();
  assert.equal((await cancelEvent(scenario)).status, 'cancelled');
  assert.deepEqual(pluckField((await scenario.guest.get('/wallet')).passes, 'status'), [
    'refunded',
    'refunded',
  ]);
  assertFields(await waitForRefund(server, scenario.quote, 4300), { amount: 4300, refunded: 4300 });
});

test('open bookings and unserved orders are refunded', async () => {
  const scenario = await createMixedSales();
  const { host, admittedGuest, tableSale, openSale } = scenario;
  await cancelEvent(scenario);
  assert.equal((await host.get('/wallet')).bookings[0].status, 'refunded');
  assert.equal((await admittedGuest.get(`/orders/${openSale.order.id}`)).status, 'refunded');
  assert.equal((await waitForRefund(server, tableSale.quote)).refunded, 30_000);
  assert.equal((await waitForRefund(server, openSale.quote)).refunded, 900);
});

test('used passes and served orders are not refunded', async () => {
  const scenario = await createMixedSales();
  const { admittedGuest, servedSale } = scenario;
  await cancelEvent(scenario);
  assert.equal((await admittedGuest.get('/wallet')).passes[0].status, 'used');
  assert.equal((await admittedGuest.get(`/orders/${servedSale.order.id}`)).status, 'picked_up');
});

test('the preview gives the figures of the cancellation and refunds nothing', async () => {
  const scenario = await createMixedSales();
  const preview = await scenario.manager.get(`/events/${scenario.event.id}/cancellation-preview`);
  assert.deepEqual(preview, { peopleCount: 3, refundAmount: 35_200, usedPassCount: 1 });
  assert.equal((await getRefundProgress(scenario)).refundCount, 0);
  await cancelEvent(scenario);
  assert.equal((await getRefundProgress(scenario)).refundAmount, 35_200);
});

test('a holder is told in the app, by push and by e-mail', async () => {
  const scenario = await createPassSale();
  const token = await registerDevice(scenario.guest);
  await cancelEvent(scenario);
  const expectedTitle = 'Test Night is cancelled';
  assert.deepEqual(pluckField(await listAllItems(scenario.guest, '/me/messages'), 'title'), [
    expectedTitle,
  ]);
  assert.equal((await waitForPush(server, token)).title, expectedTitle);
  assert.equal((await waitForMail(server, scenario.guest, /cancelled/)).subject, expectedTitle);
});

test('cancelling several times refunds and tells once', async () => {
  const scenario = await createPassSale();
  await Promise.all([cancelEvent(scenario), cancelEvent(scenario), cancelEvent(scenario)]);
  assertFields(await getRefundProgress(scenario), { refundCount: 2, refundAmount: 4300 });
  assert.equal((await listAllItems(scenario.guest, '/me/messages')).length, 1);
});

test('a cancelled event cannot be published, edited or bought', async () => {
  const scenario = await createPassSale();
  const { manager, event, guest, passType } = scenario;
  await cancelEvent(scenario);
  const expectedError = { code: 'event_cancelled' };
  await assert.rejects(manager.post(`/events/${event.id}/publish`), expectedError);
  await assert.rejects(manager.patch(`/events/${event.id}`, { title: 'Back on' }), expectedError);
  await assert.rejects(purchasePass(server, guest, passType), expectedError);
});

test('a cached QR of a cancelled event is refused at the door', async () => {
  const scenario = await createPassSale();
  await cancelEvent(scenario);
  assert.equal(
    (await scanCode(scenario.manager, scenario.event, scenario.passes[0].qr)).admitted,
    false,
  );
});

test('a payment that arrives after the cancellation is refunded', async () => {
  const scenario = await createPassSale();
  const { guest, passType } = scenario;
  const quote = await guest.post('/quotes', { passTypeId: passType.id, quantity: 1 });
  const { productRef } = await guest.post(`/quotes/${quote.id}/checkout`);
  await cancelEvent(scenario);
  await server.desk.post('/billing/purchase', { productRef, quoteId: quote.id });
  assert.equal((await guest.post(`/quotes/${quote.id}/confirm`)).status, 'refunded');
  assert.equal((await waitForRefund(server, quote)).refunded, 2150);
});

async function cancelWithStuckRefunds() {
  const scenario = await createPassSale();
  await server.desk.post('/switches', { failRefunds: true });
  await cancelEvent(scenario);
  await waitUntil(async () => (await getRefundProgress(scenario)).stuckCount === 2);
  return scenario;
}

test('failing refunds are shown to the manager as stuck', async () => {
  const scenario = await cancelWithStuckRefunds();
  assert.deepEqual(
    pluckField((await getRefundProgress(scenario)).stuckRefunds, 'amount'),
    [2150, 2150],
  );
  assert.equal(
    (await scenario.manager.get(`/venues/${scenario.venue.id}/overview`)).stuckRefundCount,
    2,
  );
});

test('a retry completes refunds whose jobs have used up their attempts', async () => {
  const scenario = await cancelWithStuckRefunds();
  // Locked jobs are skipped, so this repeats until none is running.
  await waitUntil(async () => {
    const refundJobIds = sql`array(select id from graphile_worker.jobs where task_identifier = 'sendRefund')`;
    const { isComplete } = await server.db.queryRow(sql`
      select count(*) = cardinality(${refundJobIds}) as is_complete
      from graphile_worker.permanently_fail_jobs(${refundJobIds})`);
    return isComplete;
  });
  await server.desk.post('/switches', { failRefunds: false });
  await scenario.manager.post(`/venues/${scenario.venue.id}/refunds/retry`);
  await waitUntil(async () => (await getRefundProgress(scenario)).pendingCount === 0);
  assert.equal((await listCharges(server, scenario.quote))[0].refunded, 4300);
});
