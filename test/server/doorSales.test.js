import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../rules/time.js';
import {
  addMenuItem,
  addPassType,
  advanceClock,
  createScenario,
  listCharges,
  payQuote,
  setUpServer,
  signUp,
  waitForRefund,
} from '../support/index.js';
import {
  fillVenue,
  getInsideCount,
  payQuoteAfter,
  placeOrder,
  runConcurrently,
  scanAtDoor,
} from '../support/nights.js';

const server = await setUpServer();

function quoteDoorEntry({ manager, event }, fields) {
  return manager.post(`/events/${event.id}/door-quotes`, {
    quantity: 2,
    tender: 'card',
    ...fields,
  });
}

function createDoorScenario() {
  return createScenario(server, { event: { doorPrice: 2500 } });
}

for (const [tender, expectedCharges] of [
  ['cash', []],
  ['card', [5000]],
]) {
  test(`a ${tender} sale counts its people in once, however often it is confirmed`, async () => {
    const scenario = await createDoorScenario();
    const quote = await quoteDoorEntry(scenario, { tender });
    await runConcurrently(3, () => payQuote(server, scenario.manager, quote));
    assert.equal(await getInsideCount(scenario), 2);
    assert.deepEqual(
      (await listCharges(server, quote)).map((charge) => charge.amount),
      expectedCharges,
    );
  });
}

test('a cash sale that is confirmed an hour late is still recorded', async () => {
  const scenario = await createDoorScenario();
  const quote = await quoteDoorEntry(scenario, { tender: 'cash' });
  await scenario.manager.post(`/quotes/${quote.id}/checkout`);
  await advanceClock(server, HOUR_MS);
  assert.equal((await scenario.manager.post(`/quotes/${quote.id}/confirm`)).status, 'fulfilled');
});

test('without a door price, entry costs what the cheapest Cover pass does, fees included', async () => {
  const scenario = await createScenario(server, { venue: { feeFixed: 150 } });
  await addPassType(scenario, { basePrice: 3000 });
  await addPassType(scenario, { basePrice: 2000 });
  assert.deepEqual(await scenario.manager.get(`/events/${scenario.event.id}/door-price`), {
    price: 2150,
  });
  assert.equal((await quoteDoorEntry(scenario)).total, 4300);
});

test('an event with no price to charge refuses a door sale', async () => {
  await assert.rejects(quoteDoorEntry(await createScenario(server)), { code: 'no_door_price' });
});

test('a sale at capacity needs an override', async () => {
  const scenario = await createDoorScenario();
  await fillVenue(scenario);
  await assert.rejects(quoteDoorEntry(scenario), { code: 'venue_full' });
  await payQuote(server, scenario.manager, await quoteDoorEntry(scenario, { override: true }));
  assert.equal(await getInsideCount(scenario), scenario.venue.capacity + 2);
});

test('a card is refunded if the room fills during payment', async () => {
  const scenario = await createDoorScenario();
  const quote = await quoteDoorEntry(scenario);
  const outcome = await payQuoteAfter(server, scenario.manager, quote, () => fillVenue(scenario));
  assert.equal(outcome.status, 'refunded');
  assert.equal((await waitForRefund(server, quote)).refunded, 5000);
});

test('a door pass handed over by link lets its holder order but never admits', async () => {
  const scenario = await createDoorScenario();
  const { manager, event } = scenario;
  const { paymentId } = await payQuote(server, manager, await quoteDoorEntry(scenario));
  const links = await manager.post(`/events/${event.id}/door-transfers`, { originId: paymentId });
  const guest = await signUp(server);
  const pass = await guest.post('/transfers/claim', { code: links.items[0].code });
  assert.equal(
    (await placeOrder(scenario, guest, await addMenuItem(scenario))).status,
    'fulfilled',
  );
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'already_used');
});
