import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPassType, addStaff, createScenario, setUpServer } from '../support/index.js';
import {
  assertFields,
  createFridayScenario,
  listAllItems,
  pluckField,
  signUpPassHolder,
} from '../support/office.js';

const server = await setUpServer();

function listActivity({ manager, venue }) {
  return listAllItems(manager, `/venues/${venue.id}/activity`);
}

test('a refund is logged with its actor, holder, reason and venue time', async () => {
  const scenario = await createFridayScenario(server);
  const { pass } = await signUpPassHolder(scenario, await addPassType(scenario));
  await scenario.manager.post(`/passes/${pass.id}/refund`, { reason: 'Ill' });
  const [entry] = await listActivity(scenario);
  assertFields(entry, {
    action: 'refund',
    actorName: 'Test Manager',
    subjectName: 'Test Guest',
    summary: 'Refunded a $20.00 Cover pass: Ill',
  });
  assert.match(entry.createdAt, /^2031-07-11T22:.*-04:00$/);
});

test('price changes are logged, newest first', async () => {
  const scenario = await createScenario(server);
  const { manager, venue, event } = scenario;
  await manager.patch(`/pass-types/${(await addPassType(scenario)).id}`, { basePrice: 2500 });
  await manager.patch(`/venues/${venue.id}`, { feePct: 5 });
  await manager.patch(`/events/${event.id}`, { doorPrice: 3000 });
  assert.deepEqual(pluckField(await listActivity(scenario), 'summary'), [
    'Changed the door price from the Cover price to $30.00',
    'Changed the pass fee from 0% + $0.00 to 5% + $0.00',
    'Changed the Cover pass from $20.00 to $25.00',
  ]);
});

test('saving an unchanged price logs nothing', async () => {
  const scenario = await createScenario(server);
  await scenario.manager.patch(`/pass-types/${(await addPassType(scenario)).id}`, {
    basePrice: 2000,
    stock: 5,
  });
  assert.deepEqual(await listActivity(scenario), []);
});

test('each change to a membership is logged as what it was', async () => {
  const scenario = await createScenario(server);
  const { membership } = await addStaff(scenario, 'promoter');
  for (const fields of [
    { active: false },
    { commissionPct: 5 },
    { active: true },
    { role: 'bar' },
  ]) {
    await scenario.manager.patch(`/memberships/${membership.id}`, fields);
  }
  assert.deepEqual(pluckField(await listActivity(scenario), 'summary'), [
    'Changed role from Promoter to Bar',
    'Restored as Promoter',
    'Changed commission from 0% to 5%',
    'Removed as Promoter',
    'Added to the team as Promoter',
  ]);
});
