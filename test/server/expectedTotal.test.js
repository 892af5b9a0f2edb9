import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMenuItem, createScenario, setUpServer } from '../support/index.js';
import { addPassHolder, addWalkUp, getInsideCount, joinWaitlist } from '../support/nights.js';

const server = await setUpServer();

test('a register sale is refused if the price is not the one that the bar named', async () => {
  const scenario = await createScenario(server);
  const items = [{ menuItemId: (await addMenuItem(scenario, { price: 900 })).id, qty: 1 }];
  await assert.rejects(
    scenario.manager.post(`/events/${scenario.event.id}/register-quotes`, {
      items,
      tender: 'cash',
      expectedTotal: 800,
    }),
    {
      message: 'The total is now $9.00. Nothing was charged.',
    },
  );
});

test('a cash Admit for the wrong total admits nobody', async () => {
  const scenario = await createScenario(server, { event: { doorPrice: 1500 } });
  const entry = await addWalkUp(scenario, 2);
  await assert.rejects(
    scenario.manager.post(`/waitlist/${entry.id}/admit`, { tender: 'cash', expectedTotal: 0 }),
    { code: 'price_changed' },
  );
  assert.equal(await getInsideCount(scenario), 0);
});

test('the door takes no cash from a party that has bought its passes meanwhile', async () => {
  const scenario = await createScenario(server);
  const entry = await joinWaitlist(scenario, (await addPassHolder(scenario)).guest);
  await assert.rejects(
    scenario.manager.post(`/waitlist/${entry.id}/admit`, { tender: 'cash', expectedTotal: 2000 }),
    { code: 'party_changed' },
  );
});
