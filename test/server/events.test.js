import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import {
  addPassType,
  addTable,
  advanceClock,
  createVenue,
  purchaseBasket,
  setUpServer,
  signUp,
} from '../support/index.js';
import {
  assertFieldError,
  assertFields,
  createFridayScenario,
  getNightReport,
  listAllItems,
  pluckField,
  pluckFields,
  signUpPassHolder,
  waitForMail,
} from '../support/office.js';

const server = await setUpServer();
const manager = await signUp(server);
const zurichVenue = await createVenue(manager, { timezone: 'Europe/Zurich' });

function createDraft(startsAt, endsAt, fields) {
  return manager.post(`/venues/${zurichVenue.id}/events`, {
    title: 'Klubnacht',
    startsAt,
    endsAt,
    ...fields,
  });
}

test('23:00 in Zurich stays 21:00Z however often and in whichever form it is saved', async () => {
  const event = await createDraft('2027-07-10T23:00', '2027-07-11T04:00');
  for (const startsAt of ['2027-07-10T23:00', event.startsAt, '2027-07-10T17:00:00-04:00']) {
    const savedEvent = await manager.patch(`/events/${event.id}`, { startsAt });
    assert.equal(savedEvent.startsAt, '2027-07-10T23:00:00+02:00');
  }
});

for (const [time, expectedNight] of [
  ['00:00', '2031-07-11'],
  ['05:59', '2031-07-11'],
  ['06:00', '2031-07-12'],
]) {
  test(`a start at ${time} on 12 July belongs to the night of ${expectedNight}`, async () => {
    assert.equal(
      (await createDraft(`2031-07-12T${time}`, '2031-07-12T12:00')).night,
      expectedNight,
    );
  });
}

test('22:00 to 04:00 lasts seven hours when the clocks go back', async () => {
  const event = await createDraft('2031-10-25T22:00', '2031-10-26T04:00');
  assert.equal(new Date(event.endsAt) - new Date(event.startsAt), 7 * HOUR_MS);
});

test('an end at 02:00 becomes 03:00 when the clocks skip that hour', async () => {
  const event = await createDraft('2031-03-29T22:00', '2031-03-30T02:00');
  assert.equal(event.endsAt, '2031-03-30T03:00:00+02:00');
});

// One zone per hemisphere, so that one of them is on standard time on almost any date.
for (const [timezone, date, expectedOffset] of [
  ['Europe/Zurich', '2031-10-26', '+02:00'],
  ['Australia/Sydney', '2031-04-06', '+11:00'],
]) {
  test(`a wall time that occurs twice in ${timezone} means its first occurrence`, async () => {
    const venue = await createVenue(manager, { timezone });
    const event = await manager.post(`/venues/${venue.id}/events`, {
      title: 'Late',
      startsAt: `${date}T00:00`,
      endsAt: `${date}T02:30`,
    });
    assert.equal(event.endsAt, `${date}T02:30:00${expectedOffset}`);
  });
}

test('saving the wall time of a second occurrence keeps its instant', async () => {
  const event = await createDraft('2031-10-25T22:00', '2031-10-26T02:30:00+01:00');
  const savedEvent = await manager.patch(`/events/${event.id}`, { endsAt: '2031-10-26T02:30' });
  assert.equal(savedEvent.endsAt, '2031-10-26T02:30:00+01:00');
});

for (const endsAt of [
  '2031-02-27T22:00',
  '2031-02-30T04:00',
  'tomorrow',
  `2031-02-28T04:00:00.${'1'.repeat(31)}Z`,
]) {
  test(`an end of "${endsAt}" is refused for a start at 2031-02-27T22:00`, async () => {
    await assertFieldError(createDraft('2031-02-27T22:00', endsAt), 'endsAt');
  });
}

test('a draft is visible only to its managers', async () => {
  const event = await createDraft('2031-07-11T22:00', '2031-07-12T04:00');
  assert.equal((await manager.get(`/events/${event.id}`)).status, 'draft');
  await assert.rejects((await signUp(server)).get(`/events/${event.id}`), { status: 404 });
});

test('a cancelled draft stays hidden from guests and reports', async () => {
  const event = await createDraft('2031-07-11T22:00', '2031-07-12T04:00');
  await manager.post(`/events/${event.id}/cancel`);
  await assert.rejects(server.anonymous.get(`/events/${event.id}`), { status: 404 });
  assert.deepEqual((await getNightReport({ manager, venue: zurichVenue, event })).events, []);
});

test('a draft whose end has passed stays a draft when publishing is tried', async () => {
  const event = await createDraft('2020-07-11T22:00', '2020-07-12T04:00');
  await assert.rejects(manager.post(`/events/${event.id}/publish`), { code: 'event_ended' });
  assert.equal((await manager.get(`/events/${event.id}`)).status, 'draft');
});

test('a copy is a draft with the same pass types and nothing sold', async () => {
  const scenario = await createFridayScenario(server);
  const passTypeFields = {
    kind: 'vip',
    basePrice: 5000,
    stock: 8,
    dynamic: true,
    maxPrice: 6000,
    compDrinks: 3,
  };
  await signUpPassHolder(scenario, await addPassType(scenario, passTypeFields));
  const { items } = await scenario.manager.post(`/events/${scenario.event.id}/copies`, {
    startsAt: '2031-07-19T21:00',
  });
  const copy = await scenario.manager.get(`/events/${items[0].id}`);
  assertFields(copy, { status: 'draft', endsAt: '2031-07-20T03:00:00-04:00' });
  assertFields(copy.passTypes[0], { ...passTypeFields, sold: 0 });
});

test('a weekly repeat keeps its wall times across a clock change', async () => {
  const event = await createDraft('2031-10-18T22:00', '2031-10-19T04:00', {
    lastCallAt: '2031-10-19T03:30',
  });
  const { items } = await manager.post(`/events/${event.id}/copies`, {
    startsAt: '2031-10-25T22:00',
    weekCount: 2,
  });
  assert.deepEqual(pluckFields(items, 'startsAt', 'lastCallAt', 'endsAt'), [
    ['2031-10-25T22:00:00+02:00', '2031-10-26T03:30:00+01:00', '2031-10-26T04:00:00+01:00'],
    ['2031-11-01T22:00:00+01:00', '2031-11-02T03:30:00+01:00', '2031-11-02T04:00:00+01:00'],
  ]);
});

test("a venue's events are split into upcoming and past, across pages", async () => {
  const scenario = await createFridayScenario(server);
  for (const startsAt of ['2031-07-18T22:00', '2031-07-19T22:00']) {
    await scenario.manager.post(`/events/${scenario.event.id}/copies`, { startsAt, weekCount: 26 });
  }
  await advanceClock(server, DAY_MS);
  const listEventIds = async (when) =>
    pluckField(
      await listAllItems(scenario.manager, `/venues/${scenario.venue.id}/events?when=${when}`),
      'id',
    );
  assert.equal(new Set(await listEventIds('upcoming')).size, 52);
  assert.deepEqual(await listEventIds('past'), [scenario.event.id]);
});

test('a change of time is sent to pass and table holders', async () => {
  const scenario = await createFridayScenario(server);
  const passHolder = await signUpPassHolder(scenario, await addPassType(scenario));
  const host = await signUp(server);
  const table = await addTable(scenario);
  await purchaseBasket(server, host, {
    eventId: scenario.event.id,
    tableId: table.id,
    partySize: 2,
  });
  await scenario.manager.patch(`/events/${scenario.event.id}`, { startsAt: '2031-07-11T23:30' });
  for (const holder of [passHolder, host]) {
    assert.match((await waitForMail(server, holder, /New time/)).text, /Fri 11 Jul, 23:30–04:00/);
  }
});

test('saving the same times sends no message', async () => {
  const scenario = await createFridayScenario(server);
  const guest = await signUpPassHolder(scenario, await addPassType(scenario));
  await scenario.manager.patch(`/events/${scenario.event.id}`, {
    title: 'Renamed',
    startsAt: '2031-07-11T22:00',
  });
  assert.deepEqual(await listAllItems(guest, '/me/messages'), []);
});

test("a published event's end cannot be moved into the past", async () => {
  const scenario = await createFridayScenario(server);
  await assertFieldError(
    scenario.manager.patch(`/events/${scenario.event.id}`, { endsAt: '2031-07-11T22:05' }),
    'endsAt',
  );
});

test("events keep their instants when the venue's zone changes", async () => {
  const scenario = await createFridayScenario(server);
  await scenario.manager.patch(`/venues/${scenario.venue.id}`, { timezone: 'America/Chicago' });
  assert.equal(
    (await server.anonymous.get(`/events/${scenario.event.id}`)).startsAt,
    '2031-07-11T21:00:00-05:00',
  );
});
