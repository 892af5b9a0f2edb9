import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '../../rules/money.js';
import {
  addPassType,
  createScenario,
  purchaseBasket,
  setUpServer,
  signUp,
  waitForRefund,
} from '../support/index.js';
import { assertFieldError, assertFields, pluckField } from '../support/office.js';

const server = await setUpServer();

async function sellPasses(quantity, passTypeFields, venueFields) {
  const scenario = await createScenario(server, { venue: venueFields });
  const passType = await addPassType(scenario, passTypeFields);
  const guest = await signUp(server);
  await purchaseBasket(server, guest, { passTypeId: passType.id, quantity });
  return { ...scenario, passType, guest };
}

async function listPassTypes(event) {
  return (await server.anonymous.get(`/events/${event.id}`)).passTypes;
}

test('a dynamic 20.00 pass shows 25.00 with 5 of 10 sold', async () => {
  const { event } = await sellPasses(5, { stock: 10, dynamic: true });
  assertFields((await listPassTypes(event))[0], { price: 2500, sold: 5, stock: 10 });
});

test('a dynamic ¥3,000 pass with 5 of 10 sold is shown, charged and refunded as ¥3,750', async () => {
  const { manager, event, passType, guest } = await sellPasses(
    5,
    { basePrice: 3000, stock: 10, dynamic: true },
    { currency: 'JPY' },
  );
  const [{ price, currency }] = await listPassTypes(event);
  assert.equal(formatMoney(price, currency), '¥3,750');
  const { quote, passes } = await purchaseBasket(server, guest, {
    passTypeId: passType.id,
    quantity: 1,
  });
  await manager.post(`/passes/${passes[0].id}/refund`, { reason: 'Ill' });
  assertFields(await waitForRefund(server, quote), {
    amount: 3750,
    refunded: 3750,
    currency: 'JPY',
  });
});

test('stock can go down to the number sold, and no lower', async () => {
  const { manager, passType } = await sellPasses(3);
  await assertFieldError(manager.patch(`/pass-types/${passType.id}`, { stock: 2 }), 'stock');
  assert.equal((await manager.patch(`/pass-types/${passType.id}`, { stock: 3 })).stock, 3);
});

for (const maxPrice of [1950, 2025]) {
  test(`maxPrice ${maxPrice} is refused for basePrice 2000`, async () => {
    await assertFieldError(
      addPassType(await createScenario(server), { dynamic: true, maxPrice }),
      'maxPrice',
    );
  });
}

test('basePrice cannot be raised above the stored maxPrice', async () => {
  const { manager, passType } = await sellPasses(1, { dynamic: true, maxPrice: 2500 });
  await assertFieldError(
    manager.patch(`/pass-types/${passType.id}`, { basePrice: 3000 }),
    'maxPrice',
  );
});

for (const [kind, expectedCount] of [
  ['cover', 0],
  ['girls_night', 1],
  ['vip', 4],
]) {
  test(`a ${kind} pass created with compDrinks 4 has ${expectedCount}`, async () => {
    const passType = await addPassType(await createScenario(server), { kind, compDrinks: 4 });
    assert.equal(passType.compDrinks, expectedCount);
  });
}

test('only a pass type without sales can be deleted', async () => {
  const scenario = await sellPasses(1);
  const { manager, event, passType } = scenario;
  await manager.delete(`/pass-types/${(await addPassType(scenario)).id}`);
  await assert.rejects(manager.delete(`/pass-types/${passType.id}`), { code: 'has_sales' });
  assert.deepEqual(pluckField(await listPassTypes(event), 'id'), [passType.id]);
});
