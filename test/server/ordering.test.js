import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../rules/time.js';
import {
  addMenuItem,
  advanceClock,
  createScenario,
  getServerTime,
  listCharges,
  payQuote,
  publishEvent,
  setClock,
  setUpServer,
  waitForRefund,
} from '../support/index.js';
import {
  addBooking,
  addCheckedInGuest,
  addPassHolder,
  advancePastEventEnd,
  payQuoteAfter,
  placeOrder,
  quoteOrder,
  signUpUnder21,
} from '../support/nights.js';

const server = await setUpServer();

const GIN = {
  name: 'Gin',
  price: 1000,
  choices: [
    { name: 'Size', options: [{ name: 'Single' }, { name: 'Double', priceDelta: 500 }] },
    { name: 'Mixer', options: [{ name: 'Soda' }, { name: 'Tonic', priceDelta: 100 }] },
  ],
};

async function createOrderingGuest({ guest, ...menuItemFields } = {}) {
  const scenario = await createScenario(server);
  const menuItem = await addMenuItem(scenario, menuItemFields);
  return {
    scenario,
    manager: scenario.manager,
    menuItem,
    ...(await addCheckedInGuest(scenario, { guest })),
  };
}

async function listMenuNames({ event }, guest) {
  return (await guest.get(`/events/${event.id}/menu`)).items.map((item) => item.name);
}

test('a guest with only an active pass or an unseated booking must check in to order', async () => {
  const scenario = await createScenario(server);
  const { guest } = await addPassHolder(scenario);
  await addBooking(scenario, { host: guest });
  await assert.rejects(quoteOrder(scenario, guest, await addMenuItem(scenario)), {
    message: 'Check in to order',
  });
  assert.deepEqual((await guest.get('/me/check-ins')).items, []);
});

test('a pass used at another event does not entitle a guest to order', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest();
  const event = await publishEvent(scenario);
  await assert.rejects(quoteOrder({ event }, guest, menuItem), { code: 'not_checked_in' });
});

test('a checked-in guest pays for items and tip, and gets a pickup code', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest();
  const { quote, order } = await placeOrder(scenario, guest, menuItem, {
    qty: 2,
    tip: 300,
    note: 'No ice',
  });
  assert.deepEqual(
    [order.status, order.subtotal, order.total, order.note],
    ['placed', 1600, 1900, 'No ice'],
  );
  assert.equal((await listCharges(server, quote))[0].amount, 1900);
  assert.match(order.pickupCode, /^[^01OIL]{4}$/);
});

test('booth delivery needs a seated booking', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest();
  await assert.rejects(quoteOrder(scenario, guest, menuItem, { destination: 'booth' }), {
    code: 'not_seated',
  });
});

test('a booth-only bottle is hidden and refused without a booth', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest({ boothOnly: true });
  assert.deepEqual(await listMenuNames(scenario, guest), []);
  await assert.rejects(quoteOrder(scenario, guest, menuItem), { code: 'booth_only' });
});

test('alcohol is hidden and refused below the drinking age', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest({
    guest: await signUpUnder21(server),
  });
  await addMenuItem(scenario, { name: 'Cola', alcohol: false });
  assert.deepEqual(await listMenuNames(scenario, guest), ['Cola']);
  await assert.rejects(quoteOrder(scenario, guest, menuItem), { code: 'under_age' });
});

test('an item that goes out of stock blocks checkout, by name', async () => {
  const { scenario, manager, guest, menuItem } = await createOrderingGuest();
  const quote = await quoteOrder(scenario, guest, menuItem);
  await manager.patch(`/menu-items/${menuItem.id}`, { inStock: false });
  await assert.rejects(payQuote(server, guest, quote), { message: 'Lager is out of stock.' });
  assert.deepEqual(await listCharges(server, quote), []);
});

test('an item that is deleted blocks checkout, by name', async () => {
  const { scenario, manager, guest, menuItem } = await createOrderingGuest();
  const quote = await quoteOrder(scenario, guest, menuItem);
  await manager.delete(`/menu-items/${menuItem.id}`);
  await assert.rejects(payQuote(server, guest, quote), {
    message: 'Lager is no longer on the menu.',
  });
  assert.deepEqual(await listCharges(server, quote), []);
});

test("another venue's item cannot be ordered", async () => {
  const { scenario, guest } = await createOrderingGuest();
  const foreignItem = await addMenuItem(await createScenario(server));
  await assert.rejects(quoteOrder(scenario, guest, foreignItem), { code: 'item_unavailable' });
});

test('a quote keeps its price when the item is repriced', async () => {
  const { scenario, manager, guest, menuItem } = await createOrderingGuest();
  const quote = await quoteOrder(scenario, guest, menuItem);
  await manager.patch(`/menu-items/${menuItem.id}`, { price: 1200 });
  assert.equal((await payQuote(server, guest, quote)).order.total, 800);
});

test('choices change the price, and default to the first option', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest(GIN);
  for (const [options, name, unitPrice] of [
    [undefined, 'Gin (Single, Soda)', 1000],
    [['Double'], 'Gin (Double, Soda)', 1500],
    [['Double', 'Tonic'], 'Gin (Double, Tonic)', 1600],
  ]) {
    const { lines } = await quoteOrder(scenario, guest, menuItem, { options });
    assert.deepEqual(lines, [{ name, quantity: 1, unitPrice }]);
  }
});

test('an option that is not on the menu is refused, naming the item', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest(GIN);
  for (const options of [['Triple'], ['Single', 'Soda', 'Lime']]) {
    await assert.rejects(quoteOrder(scenario, guest, menuItem, { options }), {
      message: /choices for Gin/,
    });
  }
});

test('last call stops alcohol but not soft drinks', async () => {
  const lastCallAt = addMilliseconds(await getServerTime(server), 5 * MINUTE_MS);
  const scenario = await createScenario(server, { event: { lastCallAt } });
  const { guest } = await addCheckedInGuest(scenario);
  const quote = await quoteOrder(scenario, guest, await addMenuItem(scenario));
  await setClock(server, lastCallAt);
  await assert.rejects(payQuote(server, guest, quote), { code: 'last_call' });
  const cola = await addMenuItem(scenario, { name: 'Cola', alcohol: false });
  assert.equal((await placeOrder(scenario, guest, cola)).status, 'fulfilled');
});

test('a pause is shown to guests and blocks checkout until the bar resumes', async () => {
  const { scenario, manager, guest, menuItem } = await createOrderingGuest();
  const quote = await quoteOrder(scenario, guest, menuItem);
  await manager.put(`/events/${scenario.event.id}/bar`, { ordersPaused: true });
  assert.equal((await guest.get('/me/check-ins')).items[0].ordersPaused, true);
  await assert.rejects(payQuote(server, guest, quote), { code: 'orders_paused' });
  await manager.put(`/events/${scenario.event.id}/bar`, { ordersPaused: false });
  assert.equal((await payQuote(server, guest, quote)).status, 'fulfilled');
});

test('guests see the measured wait from payment to Ready', async () => {
  const { scenario, manager, guest, menuItem } = await createOrderingGuest();
  const { order } = await placeOrder(scenario, guest, menuItem);
  await advanceClock(server, 6 * MINUTE_MS + SECOND_MS);
  await manager.post(`/orders/${order.id}/ready`);
  assert.equal((await guest.get('/me/check-ins')).items[0].waitMinutes, 7);
});

test('ordering stops when the event ends, and a payment in flight is refunded', async () => {
  const { scenario, guest, menuItem } = await createOrderingGuest();
  const quote = await quoteOrder(scenario, guest, menuItem);
  await payQuoteAfter(server, guest, quote, () => advancePastEventEnd(scenario));
  assert.equal((await waitForRefund(server, quote)).refunded, 800);
  await assert.rejects(quoteOrder(scenario, guest, menuItem), { code: 'event_ended' });
});
