import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import {
  addMenuItem,
  addStaff,
  advanceClock,
  createScenario,
  setUpServer,
  waitForRefund,
  waitUntil,
} from '../support/index.js';
import {
  addCheckedInGuest,
  advancePastEventEnd,
  listMessageTitles,
  placeOrder,
  runConcurrently,
} from '../support/nights.js';

const server = await setUpServer();

async function createPlacedOrder() {
  const scenario = await createScenario(server);
  const menuItem = await addMenuItem(scenario);
  const { guest } = await addCheckedInGuest(scenario);
  const { quote, order } = await placeOrder(scenario, guest, menuItem, { tip: 100 });
  return {
    scenario,
    bar: scenario.manager,
    guest,
    menuItem,
    quote,
    order,
    path: `/orders/${order.id}`,
  };
}

test('the queue lists open orders oldest first, with first names only', async () => {
  const { scenario, bar, guest, menuItem, order } = await createPlacedOrder();
  const laterSale = await placeOrder(scenario, guest, menuItem);
  const { items } = await bar.get(`/events/${scenario.event.id}/orders`);
  assert.deepEqual(
    items.map(({ id, guestName }) => [id, guestName]),
    [
      [order.id, 'Test'],
      [laterSale.order.id, 'Test'],
    ],
  );
});

test('the tracker follows an order until it is picked up and leaves the queue', async () => {
  const { scenario, guest, path } = await createPlacedOrder();
  const bar = await addStaff(scenario, 'bar');
  const statuses = [];
  for (const action of ['accept', 'ready', 'picked-up']) {
    await bar.post(`${path}/${action}`);
    statuses.push((await guest.get(path)).status);
  }
  assert.deepEqual(statuses, ['accepted', 'ready', 'picked_up']);
  assert.deepEqual((await bar.get(`/events/${scenario.event.id}/orders`)).items, []);
});

test('Ready accepts a placed order, and a late Accept does not move it back', async () => {
  const { bar, path } = await createPlacedOrder();
  await bar.post(`${path}/ready`);
  assert.equal((await bar.post(`${path}/accept`)).status, 'ready');
});

test('an order cannot be picked up before it is ready', async () => {
  const { bar, path } = await createPlacedOrder();
  await assert.rejects(bar.post(`${path}/picked-up`), { code: 'not_ready' });
});

test('several bartenders tapping Ready send one push with the pickup code', async () => {
  const { bar, guest, order, path } = await createPlacedOrder();
  await guest.post('/me/devices', { token: 'ready-device', platform: 'ios' });
  await runConcurrently(5, () => bar.post(`${path}/ready`));
  const listPushes = async () => (await server.desk.get('/push?token=ready-device')).items;
  await waitUntil(async () => (await listPushes()).length > 0);
  assert.equal(
    (await listMessageTitles(guest)).filter((title) => title.includes('ready')).length,
    1,
  );
  assert.deepEqual(
    (await listPushes()).map((push) => push.body),
    [`Show code ${order.pickupCode} at the bar.`],
  );
});

test('a guest can cancel for a full refund 15 minutes after paying, not before', async () => {
  const { guest, quote, path } = await createPlacedOrder();
  await advanceClock(server, 14 * MINUTE_MS);
  await assert.rejects(guest.post(`${path}/cancel`), { code: 'too_early' });
  await advanceClock(server, MINUTE_MS);
  assert.equal((await guest.post(`${path}/cancel`)).status, 'refunded');
  assert.equal((await waitForRefund(server, quote)).refunded, 900);
});

test('a guest cannot cancel an accepted order', async () => {
  const { bar, guest, path } = await createPlacedOrder();
  await advanceClock(server, 15 * MINUTE_MS);
  await bar.post(`${path}/accept`);
  await assert.rejects(guest.post(`${path}/cancel`), { code: 'already_accepted' });
});

test('a cancelled order cannot be made', async () => {
  const { bar, path } = await createPlacedOrder();
  await bar.post(`${path}/cancel`);
  await assert.rejects(bar.post(`${path}/ready`), { code: 'order_cancelled' });
});

test('a cancellation racing Ready ends made or refunded, never both', async () => {
  const { scenario, bar, guest, menuItem } = await createPlacedOrder();
  const sales = await runConcurrently(10, () => placeOrder(scenario, guest, menuItem));
  await advanceClock(server, 15 * MINUTE_MS);
  for (const { order } of sales) {
    const [cancel, ready] = await Promise.all([
      guest.request('POST', `/orders/${order.id}/cancel`),
      bar.request('POST', `/orders/${order.id}/ready`),
    ]);
    const { status } = await guest.get(`/orders/${order.id}`);
    const { refundedAmount } = await guest.get(`/receipts/${order.paymentId}`);
    assert.deepEqual(
      [cancel.status, ready.status, refundedAmount],
      status === 'ready' ? [409, 200, 0] : [200, 409, 800],
    );
  }
});

test('the bar cancels a ready order with a refund and a reason that the guest sees', async () => {
  const { bar, guest, quote, path } = await createPlacedOrder();
  await bar.post(`${path}/ready`);
  await bar.post(`${path}/cancel`, { reason: 'Spilled' });
  assert.equal((await guest.get(path)).cancelReason, 'Spilled');
  assert.equal((await waitForRefund(server, quote)).refunded, 900);
});

test('after pickup an order cannot be cancelled, but a manager can refund it', async () => {
  const { scenario, bar, path } = await createPlacedOrder();
  await bar.post(`${path}/ready`);
  await bar.post(`${path}/picked-up`);
  await assert.rejects(bar.post(`${path}/cancel`), { code: 'already_served' });
  assert.equal(
    (await scenario.manager.post(`${path}/refund`, { reason: 'Flat' })).status,
    'refunded',
  );
});

test('when the event ends, unaccepted orders are refunded and accepted ones can be finished', async () => {
  const { scenario, bar, guest, menuItem, path } = await createPlacedOrder();
  const unacceptedSale = await placeOrder(scenario, guest, menuItem);
  await bar.post(`${path}/accept`);
  await advancePastEventEnd(scenario);
  assert.equal((await waitForRefund(server, unacceptedSale.quote)).refunded, 800);
  assert.equal((await bar.post(`${path}/ready`)).status, 'ready');
});

test('an order cannot be accepted between the end of the event and the sweep', async () => {
  const { scenario, bar, path } = await createPlacedOrder();
  await advancePastEventEnd(scenario);
  await assert.rejects(bar.post(`${path}/accept`), { status: 409 });
});
