import { DateTime } from 'luxon';
import { resetDesk } from '../client/index.js';
import { playBusyNight } from './busyNight.js';
import {
  BUSY_VENUE,
  CROWD_LOGINS,
  DEMO_LOGINS,
  OTHER_VENUES,
  OWNER_LOGIN,
  PLAIN_VENUE,
  SECOND_PROMOTER_LOGIN,
} from './catalog.js';
import { playHistory } from './history.js';
import {
  createEventTimes,
  findOrCreateVenue,
  hasLiveEvent,
  publishFullEvent,
  signInOrUp,
} from './venues.js';

function signInAll(server, logins) {
  return Promise.all(logins.map((login) => signInOrUp(server, login)));
}

// Publishes the venue's night now and again next week, and returns the live one's scenario.
async function publishRegularNights(
  scenario,
  { eventTitle: title, description },
  startHours,
  passTypeChanges,
) {
  const nextStart = DateTime.now()
    .setZone(scenario.venue.timezone)
    .plus({ weeks: 1 })
    .set({ hour: 22 })
    .startOf('hour');
  await publishFullEvent(scenario, {
    title,
    description,
    startsAt: nextStart,
    endsAt: nextStart.plus({ hours: 6 }),
  });
  return publishFullEvent(
    scenario,
    { title, description, ...createEventTimes(startHours) },
    passTypeChanges,
  );
}

async function seedBusyVenue(server) {
  const logins = ['guest', 'manager', 'door', 'bar', 'promoter'].map((key) => DEMO_LOGINS[key]);
  const [guest, manager, door, bar, promoter, secondPromoter] = await signInAll(server, [
    ...logins,
    SECOND_PROMOTER_LOGIN,
  ]);
  const staff = [
    ['door', door],
    ['bar', bar],
    ['promoter', promoter],
    ['promoter', secondPromoter],
  ];
  const venueScenario = await findOrCreateVenue(server, manager, BUSY_VENUE, staff);
  if (await hasLiveEvent(venueScenario)) return;

  const venuePath = `/venues/${venueScenario.venue.id}`;
  const menuItems = (await manager.get(`${venuePath}/menu-items`)).items.filter(
    (item) => item.inStock && !item.boothOnly,
  );
  const scenario = { ...venueScenario, door, bar, promoter, menuItems };
  const crowd = await signInAll(server, CROWD_LOGINS);
  if ((await manager.get(`${venuePath}/events?when=past`)).items.length === 0)
    await playHistory(scenario, crowd);
  await playBusyNight(
    await publishRegularNights(scenario, BUSY_VENUE, -2, {
      cover: { dynamic: true },
      vip: { stock: 2 },
    }),
    guest,
    crowd,
  );
}

async function seedPlainVenue(server) {
  const logins = [
    'plainManager',
    'plainDoor',
    'plainBar',
    'plainPromoter',
    'firstGuest',
    'secondGuest',
  ].map((key) => DEMO_LOGINS[key]);
  const [manager, door, bar, promoter] = await signInAll(server, logins);
  const scenario = await findOrCreateVenue(server, manager, PLAIN_VENUE, [
    ['door', door],
    ['bar', bar],
    ['promoter', promoter],
  ]);
  if (await hasLiveEvent(scenario)) return;
  for (const title of ['Main Floor', 'Back Room'])
    await publishFullEvent(scenario, { title, ...createEventTimes(0) });
}

async function seedOtherVenues(server) {
  const owner = await signInOrUp(server, OWNER_LOGIN);
  for (const definition of OTHER_VENUES) {
    const scenario = await findOrCreateVenue(server, owner, definition);
    if (!(await hasLiveEvent(scenario))) await publishRegularNights(scenario, definition, -1);
  }
}

/** Creates through the API whatever is missing, so every demo venue has an event that is live now. */
export async function seedDemoData(server) {
  await resetDesk(server);
  await seedPlainVenue(server);
  await seedOtherVenues(server);
  await seedBusyVenue(server);
}
