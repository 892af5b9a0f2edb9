import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../rules/time.js';
import { addStaff, advanceClock, createScenario, setUpServer } from '../support/index.js';
import {
  addAssignedPromoter,
  assertFields,
  createFridayScenario,
  getEventAnalytics,
  listAllItems,
  pluckField,
} from '../support/office.js';

const server = await setUpServer();

function addEntry(client, event, guestName, partySize = 1) {
  return client.post(`/events/${event.id}/guestlist`, { guestName, partySize });
}

async function listNames(client, event, query = '') {
  return pluckField(
    await listAllItems(client, `/events/${event.id}/guestlist?${query}`),
    'guestName',
  );
}

async function getInsideCount({ manager, event }) {
  return (await manager.get(`/events/${event.id}/door`)).inside;
}

async function createPartyOfFour(fields) {
  const scenario = await createFridayScenario(server, fields);
  const entry = await addEntry(scenario.manager, scenario.event, 'Sam Lee', 4);
  return {
    ...scenario,
    door: await addStaff(scenario, 'door'),
    entryPath: `/guestlist/${entry.id}`,
  };
}

test('search ignores accents, case, punctuation and word order', async () => {
  const { manager, event } = await createScenario(server);
  const nameBySearchText = {
    'pena jose': 'José de la Peña',
    'LUKASZ soren': 'Søren Łukasz',
    oneil: 'Pat O’Neil',
    "d'arcy": 'Kim Darcy',
    'anna lena': 'Anna-Lena Berg',
    明: '李明',
  };
  for (const name of Object.values(nameBySearchText)) await addEntry(manager, event, name);
  for (const [searchText, name] of Object.entries(nameBySearchText)) {
    assert.deepEqual(await listNames(manager, event, `q=${searchText}`), [name]);
  }
});

test('LIKE wildcards in a search match nothing', async () => {
  const { door, event } = await createPartyOfFour();
  assert.deepEqual(await listNames(door, event, 'q=%25_'), []);
});

test('paging continues after the last entry of a page is deleted', async () => {
  const { manager, event } = await createScenario(server);
  const entries = Array.from({ length: 60 }, (_value, index) => ({
    guestName: `Guest ${index} !`,
    partySize: 1,
  }));
  await manager.post(`/events/${event.id}/guestlist/import`, { entries });
  const { items, next } = await manager.get(`/events/${event.id}/guestlist`);
  await manager.delete(`/guestlist/${items.at(-1).id}`);
  assert.equal(
    (await manager.get(`/events/${event.id}/guestlist?cursor=${next}`)).items.length,
    10,
  );
});

test('an import that is repeated under one attemptId adds its names once', async () => {
  const { manager, event } = await createScenario(server);
  const body = { entries: [{ guestName: 'Ada', partySize: 2 }], attemptId: 'first' };
  await manager.post(`/events/${event.id}/guestlist/import`, body);
  assert.deepEqual(await manager.post(`/events/${event.id}/guestlist/import`, body), {
    addedCount: 1,
  });
  assert.deepEqual(await listNames(manager, event), ['Ada']);
});

test('ownOnly leaves out the names of other lists', async () => {
  const { manager, event } = await createPartyOfFour();
  const { items } = await manager.get(`/events/${event.id}/guestlist?ownOnly=true`);
  assert.deepEqual(items, []);
});

test('a promoter sees only their own names, and the door sees all', async () => {
  const scenario = await createPartyOfFour();
  const promoter = await addAssignedPromoter(scenario);
  await addEntry(promoter, scenario.event, 'Ada');
  assert.deepEqual(await listNames(promoter, scenario.event), ['Ada']);
  assert.deepEqual(await listNames(scenario.door, scenario.event), ['Ada', 'Sam Lee']);
});

test('a promoter cannot delete a house name', async () => {
  const scenario = await createPartyOfFour();
  const promoter = await addAssignedPromoter(scenario);
  await assert.rejects(promoter.delete(scenario.entryPath), { status: 403 });
});

test('a promoter who is not assigned cannot add names', async () => {
  const scenario = await createScenario(server);
  const promoter = await addStaff(scenario, 'promoter');
  await assert.rejects(addEntry(promoter, scenario.event, 'Ada'), { code: 'not_assigned' });
});

test("concurrent additions never exceed a promoter's cap", async () => {
  const scenario = await createScenario(server);
  const promoter = await addAssignedPromoter(scenario, { guestlistCap: 5 });
  await Promise.allSettled(
    ['Ada', 'Bo', 'Cy', 'Di', 'Ed'].map((name) => addEntry(promoter, scenario.event, name, 2)),
  );
  assert.equal(
    (await promoter.get(`/events/${scenario.event.id}/guestlist/totals`)).peopleCount,
    4,
  );
});

test('an import that exceeds the cap adds nobody', async () => {
  const scenario = await createScenario(server);
  const promoter = await addAssignedPromoter(scenario, { guestlistCap: 5 });
  const entries = ['Ada', 'Bo'].map((guestName) => ({ guestName, partySize: 3 }));
  await assert.rejects(
    promoter.post(`/events/${scenario.event.id}/guestlist/import`, { entries }),
    { code: 'guestlist_full' },
  );
  assert.deepEqual(await listNames(promoter, scenario.event), []);
});

test('a party arrives in parts', async () => {
  const scenario = await createPartyOfFour();
  const { door, entryPath } = scenario;
  assertFields(await door.post(`${entryPath}/check-in`, { count: 3 }), {
    arrivedCount: 3,
    checkedIn: false,
  });
  assertFields(await door.post(`${entryPath}/check-in`), { arrivedCount: 4, checkedIn: true });
  assert.equal(await getInsideCount(scenario), 4);
});

test('more people than are still expected cannot check in', async () => {
  const { door, entryPath } = await createPartyOfFour();
  await assert.rejects(door.post(`${entryPath}/check-in`, { count: 5 }), { code: 'count_changed' });
});

test('two doors that check in the same people count them once', async () => {
  const scenario = await createPartyOfFour();
  const { door, manager, entryPath } = scenario;
  await Promise.allSettled(
    [door, manager].map((staff) =>
      staff.post(`${entryPath}/check-in`, { count: 2, arrivedCount: 0 }),
    ),
  );
  assert.equal(await getInsideCount(scenario), 2);
});

test('a party that exceeds capacity needs an override', async () => {
  const { door, entryPath } = await createPartyOfFour({ venue: { capacity: 3 } });
  await assert.rejects(door.post(`${entryPath}/check-in`), { code: 'venue_full' });
  assert.equal((await door.post(`${entryPath}/check-in`, { override: true })).arrivedCount, 4);
});

test('undo lowers the arrivals and the count inside', async () => {
  const scenario = await createPartyOfFour();
  const { door, entryPath } = scenario;
  await door.post(`${entryPath}/check-in`);
  assert.equal((await door.post(`${entryPath}/undo`, { count: 1 })).arrivedCount, 3);
  assert.equal(await getInsideCount(scenario), 3);
});

test('undo subtracts each person from the hour in which they arrived', async () => {
  const scenario = await createPartyOfFour();
  const { door, entryPath } = scenario;
  await door.post(`${entryPath}/check-in`, { count: 3 });
  await advanceClock(server, HOUR_MS);
  await door.post(`${entryPath}/check-in`);
  await door.post(`${entryPath}/undo`);
  assert.deepEqual(
    pluckField((await getEventAnalytics(scenario)).entriesPerHour, 'entryCount'),
    [0, 0],
  );
});

test('a party that has arrived cannot be deleted', async () => {
  const { door, manager, entryPath } = await createPartyOfFour();
  await door.post(`${entryPath}/check-in`, { count: 1 });
  await assert.rejects(manager.delete(entryPath), { code: 'already_arrived' });
});
