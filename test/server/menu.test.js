import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMenuItem, addStaff, createScenario, setUpServer } from '../support/index.js';
import { listActivitySummaries } from '../support/nights.js';

const server = await setUpServer();

async function listCategories({ manager, venue }) {
  return (await manager.get(`/venues/${venue.id}/menu-items`)).items.map((item) => item.category);
}

test("categories follow the manager's order, with unlisted ones last", async () => {
  const scenario = await createScenario(server);
  for (const category of ['Beer', 'Soft', 'Wine']) await addMenuItem(scenario, { category });
  await scenario.manager.put(`/venues/${scenario.venue.id}/menu-categories`, {
    categories: ['Wine', 'Soft'],
  });
  assert.deepEqual(await listCategories(scenario), ['Wine', 'Soft', 'Beer']);
});

test('a category typed in another case joins the existing one', async () => {
  const scenario = await createScenario(server);
  for (const category of ['Beer', ' beer ']) await addMenuItem(scenario, { category });
  assert.deepEqual(await listCategories(scenario), ['Beer', 'Beer']);
});

test('bar staff can change inStock, which leaves every other field as it was', async () => {
  const scenario = await createScenario(server);
  const choices = [{ name: 'Size', options: [{ name: 'Pint', priceDelta: 200 }] }];
  const item = await addMenuItem(scenario, { description: 'Crisp', choices });
  const bar = await addStaff(scenario, 'bar');
  assert.deepEqual(await bar.patch(`/menu-items/${item.id}`, { inStock: false }), {
    ...item,
    inStock: false,
  });
});

test('bar staff cannot change a price', async () => {
  const scenario = await createScenario(server);
  const item = await addMenuItem(scenario);
  const bar = await addStaff(scenario, 'bar');
  await assert.rejects(bar.patch(`/menu-items/${item.id}`, { price: 1 }), { status: 403 });
});

test('repricing an item or one of its options is logged', async () => {
  const scenario = await createScenario(server);
  const path = `/menu-items/${(await addMenuItem(scenario)).id}`;
  await scenario.manager.patch(path, { price: 900 });
  await scenario.manager.patch(path, {
    choices: [{ name: 'Size', options: [{ name: 'Half' }, { name: 'Pint', priceDelta: 200 }] }],
  });
  const [optionSummary, itemSummary] = await listActivitySummaries(scenario, 'reprice');
  assert.match(itemSummary, /\$8\.00 to \$9\.00$/);
  assert.match(optionSummary, /\$9\.00 to \$9\.00, Pint \+\$2\.00$/);
});

test('a deleted item leaves the menu', async () => {
  const scenario = await createScenario(server);
  await scenario.manager.delete(`/menu-items/${(await addMenuItem(scenario)).id}`);
  assert.deepEqual(await listCategories(scenario), []);
});
