import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addPassType, publishEvent, setClock, setUpServer } from '../support/index.js';
import { addWalkUp } from '../support/nights.js';
import {
  assertFieldError,
  assertFields,
  createFridayScenario,
  listAllItems,
  pluckField,
  pluckFields,
  signUpPassHolder,
} from '../support/office.js';

const server = await setUpServer();

/** A Friday scenario in a city of its own, so that its feed holds no other test's events. */
function createCity(venueFields) {
  return createFridayScenario(server, { venue: { city: `City ${randomUUID()}`, ...venueFields } });
}

function listFeed({ venue }, filters) {
  return listAllItems(
    server.anonymous,
    `/events?${new URLSearchParams({ city: venue.city, ...filters })}`,
  );
}

async function listTitles(scenario, filters) {
  return pluckField(await listFeed(scenario, filters), 'title');
}

function publishEventAt(scenario, startsAt) {
  return publishEvent(scenario, { title: startsAt, startsAt, endsAt: '2031-07-13T12:00' });
}

test('Tonight ends before 06:00 tomorrow, where Upcoming begins', async () => {
  const scenario = await createCity();
  await publishEventAt(scenario, '2031-07-12T05:59');
  await publishEventAt(scenario, '2031-07-12T06:00');
  assert.deepEqual(await listTitles(scenario), ['Test Night', '2031-07-12T05:59']);
  assert.deepEqual(await listTitles(scenario, { when: 'upcoming' }), ['2031-07-12T06:00']);
});

test('at 00:30 Tonight has the night in progress, then the coming one', async () => {
  const scenario = await createCity();
  await publishEventAt(scenario, '2031-07-12T22:00');
  await setClock(server, '2031-07-12T00:30:00-04:00');
  assert.deepEqual(pluckFields(await listFeed(scenario), 'title', 'isRunning'), [
    ['Test Night', true],
    ['2031-07-12T22:00', false],
  ]);
});

test('drafts, cancelled events and ended events are not listed', async () => {
  const scenario = await createCity();
  const { manager, event } = scenario;
  await manager.post(`/events/${event.id}/copies`, { startsAt: '2031-07-12T22:00' });
  await manager.post(`/events/${(await publishEventAt(scenario, '2031-07-12T22:00')).id}/cancel`);
  await setClock(server, event.endsAt);
  assert.deepEqual(await listTitles(scenario), []);
});

test('the city filter ignores accents, case and spaces', async () => {
  const scenario = await createCity({ city: 'São Paulo' });
  assert.deepEqual(await listTitles(scenario, { city: ' sao  PAULO ' }), ['Test Night']);
});

test("events follow a change of their venue's city", async () => {
  const scenario = await createCity();
  await scenario.manager.patch(`/venues/${scenario.venue.id}`, { city: 'Hoboken' });
  assert.deepEqual(await listTitles(scenario, { city: 'Hoboken' }), ['Test Night']);
});

test('the city picker lists a city while it has a published event', async () => {
  const { manager, venue, event } = await createCity();
  const isCityListed = async () =>
    (await server.anonymous.get('/event-filters')).cities.some((city) => city.name === venue.city);
  assert.equal(await isCityListed(), true);
  await manager.post(`/events/${event.id}/cancel`);
  assert.equal(await isCityListed(), false);
});

test('the genre filter matches any of its genres', async () => {
  const scenario = await createCity();
  await publishEvent(scenario, { title: 'Salsa Night', genres: ['Salsa'] });
  assert.deepEqual(await listTitles(scenario, { genre: 'jazz, SALSA' }), ['Salsa Night']);
});

test('the waitlist filter hides events without one', async () => {
  const scenario = await createCity();
  await publishEvent(scenario, { title: 'No Line', waitlistEnabled: false });
  assert.deepEqual(await listTitles(scenario, { hasWaitlist: true }), ['Test Night']);
});

test('search matches words of the title and the venue name', async () => {
  const scenario = await createCity({ name: 'Café Noir' });
  await publishEvent(scenario, { title: 'Salsa Night' });
  assert.deepEqual(await listTitles(scenario, { q: 'cafe salsa' }), ['Salsa Night']);
});

for (const [description, venuePosition, guestPosition] of [
  ['at a high latitude', { lat: 60, lng: 10.2 }, { lat: 60, lng: 10 }],
  ['across the antimeridian', { lat: 0, lng: 179.95 }, { lat: 0, lng: -179.95 }],
  ['with a coordinate close to zero', { lat: 1e-200, lng: 0.1 }, { lat: 0, lng: 0 }],
]) {
  test(`the distance filter measures 11.1 km ${description}`, async () => {
    const scenario = await createCity(venuePosition);
    const [item] = await listFeed(scenario, { ...guestPosition, radiusKm: 12 });
    assert.equal(item.distanceKm.toFixed(1), '11.1');
    assert.deepEqual(await listFeed(scenario, { ...guestPosition, radiusKm: 11 }), []);
  });
}

for (const [query, fieldName] of [
  ['radiusKm=5', 'lat'],
  ['maxPrice=cheap', 'maxPrice'],
  ['cursor=abc', 'cursor'],
]) {
  test(`?${query} is refused`, async () => {
    await assertFieldError(server.anonymous.get(`/events?${query}`), fieldName);
  });
}

test('blank filters are ignored', async () => {
  const filters = {
    maxPrice: '',
    lat: '',
    lng: '',
    radiusKm: '',
    hasWaitlist: '',
    genre: '',
    q: '',
  };
  assert.deepEqual(pluckField(await listFeed(await createCity(), filters), 'distanceKm'), [null]);
});

test('a 20.00 pass with a 1.50 fee is 21.50 in the feed, the detail and the quote', async () => {
  const scenario = await createCity({ feeFixed: 150 });
  const passType = await addPassType(scenario);
  const [item] = await listFeed(scenario);
  const detail = await server.anonymous.get(`/events/${item.id}`);
  const quote = await scenario.manager.post('/quotes', { passTypeId: passType.id, quantity: 1 });
  assert.deepEqual([item.lowestPrice, detail.passTypes[0].price, quote.total], [2150, 2150, 2150]);
});

test('the price ceiling includes fees', async () => {
  const scenario = await createCity({ feeFixed: 150 });
  await addPassType(scenario);
  assert.deepEqual(await listTitles(scenario, { maxPrice: 2100 }), []);
  assert.deepEqual(await listTitles(scenario, { maxPrice: 2150 }), ['Test Night']);
});

for (const [currency, basePrice] of [
  ['USD', 200_000],
  ['JPY', 2000],
  ['KWD', 2_000_000],
]) {
  test(`a ceiling of 2,000 is compared with 2,000 ${currency} in whole units`, async () => {
    const scenario = await createCity({ currency });
    await addPassType(scenario, { basePrice });
    const listTitlesUpTo = (maxPrice) =>
      listTitles(scenario, { maxPrice, maxPriceCurrency: 'usd' });
    assert.deepEqual(await listTitlesUpTo(199_999), []);
    assert.deepEqual(await listTitlesUpTo(200_000), ['Test Night']);
  });
}

test('lowestPrice leaves out sold-out passes', async () => {
  const scenario = await createCity();
  await signUpPassHolder(scenario, await addPassType(scenario, { basePrice: 500, stock: 1 }));
  assertFields((await listFeed(scenario))[0], { lowestPrice: null, isSoldOut: true });
  await addPassType(scenario);
  assertFields((await listFeed(scenario))[0], { lowestPrice: 2000, isSoldOut: false });
});

async function publishSimultaneousEvents(scenario, eventCount) {
  return Promise.all(
    Array.from({ length: eventCount }, () => publishEventAt(scenario, '2031-07-11T23:00')),
  );
}

test('paging neither skips nor repeats events with the same start', async () => {
  const scenario = await createCity();
  const events = await publishSimultaneousEvents(scenario, 45);
  assert.deepEqual(pluckField(await listFeed(scenario), 'id'), [
    scenario.event.id,
    ...pluckField(events, 'id').sort(),
  ]);
});

test('paging under a price ceiling finds every affordable event', async () => {
  const scenario = await createCity();
  const affordableEvents = (await publishSimultaneousEvents(scenario, 50)).slice(0, 25);
  await Promise.all(affordableEvents.map((event) => addPassType({ ...scenario, event })));
  assert.deepEqual(
    pluckField(await listFeed(scenario, { maxPrice: 2000 }), 'id'),
    pluckField(affordableEvents, 'id').sort(),
  );
});

async function assertCrowdFigures(scenario, expectedFigures) {
  assertFields((await listFeed(scenario))[0], expectedFigures);
  assertFields(await server.anonymous.get(`/events/${scenario.event.id}`), expectedFigures);
}

test('without admissions there is no wait and no occupancy', async () => {
  const scenario = await createCity();
  await addWalkUp(scenario);
  await assertCrowdFigures(scenario, { waitlistLength: 1, waitMinutes: null, occupancyPct: null });
});

test('the wait and occupancy come from real admissions', async () => {
  const scenario = await createCity({ capacity: 10 });
  for (const time of ['22:15', '22:20']) {
    const entry = await addWalkUp(scenario);
    await setClock(server, `2031-07-11T${time}:00-04:00`);
    await scenario.manager.post(`/waitlist/${entry.id}/admit`);
  }
  await addWalkUp(scenario);
  await assertCrowdFigures(scenario, { waitlistLength: 1, waitMinutes: 10, occupancyPct: 20 });
});
