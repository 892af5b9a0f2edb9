import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import {
  addPassType,
  buildEventTimes,
  chooseOption,
  createScenario,
  expect,
  expectText,
  fillFields,
  getByRole,
  pressButton,
  publishEvent,
  signUpOnScreen,
  test,
} from './support/index.js';

const LISBON = { city: 'Lisbon', lat: 38.72, lng: -9.14 };

function expectListedEvents(page, titles) {
  return expect(getByRole(page, 'button', /Passes from/)).toHaveText(
    titles.map((title) => new RegExp(title)),
  );
}

async function openLisbon(openPhone, contextOptions) {
  const page = await openPhone(null, '/', contextOptions);
  await pressButton(page, 'All cities');
  await chooseOption(page, 'Lisbon');
  return page;
}

test.beforeAll(async ({ server }) => {
  const listings = [
    { venue: { ...LISBON, genres: ['fado'], feeFixed: 150 }, event: { title: 'Alfama Late' } },
    {
      venue: { ...LISBON, lat: 38.9, genres: ['techno'] },
      event: { title: 'Armazém', waitlistEnabled: false },
    },
    {
      venue: LISBON,
      event: { title: 'Next Week', ...(await buildEventTimes(server, 7 * DAY_MS)) },
    },
  ];
  for (const listing of listings) await addPassType(await createScenario(server, listing));
});

const FILTER_CASES = [
  ['genre', (page) => getByRole(page, 'checkbox', 'Fado').click(), 'Alfama Late'],
  ['distance', (page) => chooseOption(page, '5 km'), 'Alfama Late'],
  ['price, fees included', (page) => fillFields(page, { 'Highest price': '21' }), 'Armazém'],
  ['waitlist', (page) => getByRole(page, 'switch', 'Has waitlist').click(), 'Alfama Late'],
];

for (const [filterName, setFilter, expectedTitle] of FILTER_CASES) {
  test(`Tonight filters by ${filterName}`, async ({ openPhone }) => {
    const page = await openLisbon(openPhone, {
      permissions: ['geolocation'],
      geolocation: { latitude: 38.71, longitude: -9.13 },
    });
    await pressButton(page, 'Filters');
    await setFilter(page);
    await pressButton(page, 'Apply filters');
    await expectListedEvents(page, [expectedTitle]);
  });
}

test('with location denied, Tonight offers the city picker', async ({ openPhone }) => {
  const page = await openPhone(null, '/', { permissions: [] });
  await pressButton(page, 'All cities');
  await pressButton(page, 'Use my location');
  await expectText(page, 'Pick a city instead.');
});

test('search ignores accents', async ({ openPhone }) => {
  const page = await openLisbon(openPhone);
  await fillFields(page, { 'Search events, venues': 'armazem' });
  await expectListedEvents(page, ['Armazém']);
});

test('a search without results shows the empty state', async ({ openPhone }) => {
  const page = await openLisbon(openPhone);
  await fillFields(page, { 'Search events, venues': 'polka' });
  await expectText(page, 'Nothing listed tonight nearby.');
});

test('later events are under Upcoming', async ({ openPhone }) => {
  const page = await openLisbon(openPhone);
  await chooseOption(page, 'Upcoming');
  await expectListedEvents(page, ['Next Week']);
});

test('Tonight lists its events again after signing up on top of it', async ({
  server,
  openPhone,
}) => {
  const page = await openLisbon(openPhone);
  await pressButton(page, 'Sign in');
  await signUpOnScreen(server, page, 'New Guest');
  await pressButton(page, /Continue as a guest/);
  await expectListedEvents(page, ['Alfama Late', 'Armazém']);
});

test('a long list keeps its position after a visit to an event', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  for (let hourCount = 1; hourCount <= 30; hourCount += 1) {
    await publishEvent(scenario, {
      title: `Set ${hourCount}.`,
      ...(await buildEventTimes(server, hourCount * HOUR_MS)),
    });
  }
  const page = await openPhone(null, `/venue/${scenario.venue.id}`);
  const eventCard = getByRole(page, 'button', /Set 25\./);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(eventCard).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await eventCard.click();
  await pressButton(page, 'Back');

  await expect(eventCard).toBeInViewport();
});
