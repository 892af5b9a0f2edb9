import { readFile } from 'node:fs/promises';
import { addMilliseconds, HOUR_MS } from '../../../rules/time.js';
import {
  addMenuItem,
  addPassType,
  addStaff,
  addTable,
  createUserClient,
  createVenue,
  publishEvent,
  signUp,
} from '../client/index.js';
import { DEMO_PASSWORD, getPhotoPath, MENU_ITEMS, PASS_TYPES, TABLES } from './catalog.js';

export async function signInOrUp(server, { email, name }) {
  const { status, body } = await server.anonymous.request('POST', '/auth/password', {
    email,
    password: DEMO_PASSWORD,
  });
  return status === 200
    ? createUserClient(server, body)
    : signUp(server, { email, name, password: DEMO_PASSWORD });
}

async function furnishVenue(scenario, photoHues) {
  const { manager, venue } = scenario;
  for (const item of MENU_ITEMS) await addMenuItem(scenario, item);
  await manager.put(`/venues/${venue.id}/menu-categories`, {
    categories: [...new Set(MENU_ITEMS.map((item) => item.category))],
  });
  for (const table of TABLES) await addTable(scenario, table);
  for (const hue of photoHues) {
    await manager.post(`/venues/${venue.id}/photos`, {
      imageBase64: await readFile(getPhotoPath(hue), 'base64'),
    });
  }
}

/** Returns `{ server, manager, venue }`, creating the venue on the first run. `staff` is `[[role, client]]`. */
export async function findOrCreateVenue(server, manager, { fields, photoHues = [] }, staff = []) {
  const membership = manager.user.memberships.find(({ venueName }) => venueName === fields.name);
  if (membership)
    return { server, manager, venue: await manager.get(`/venues/${membership.venueId}/settings`) };
  const scenario = { server, manager, venue: await createVenue(manager, fields) };
  await furnishVenue(scenario, photoHues);
  for (const [role, member] of staff)
    await addStaff(scenario, role, { member, commissionPct: role === 'promoter' ? 10 : 0 });
  return scenario;
}

export async function hasLiveEvent({ manager, venue }) {
  const { items } = await manager.get(`/venues/${venue.id}/workable-events`);
  return items.some((event) => event.isLive);
}

/** Whole-hour times that start `startHours` from now and last ten hours. */
export function createEventTimes(startHours) {
  const startsAt = new Date((Math.floor(Date.now() / HOUR_MS) + startHours) * HOUR_MS);
  return { startsAt, endsAt: addMilliseconds(startsAt, 10 * HOUR_MS) };
}

/** Publishes an event with every pass kind and promoter. Adds `event`, `passTypes` by kind and `promoterCodes`. */
export async function publishFullEvent(venueScenario, fields, passTypeChanges = {}) {
  const { manager, venue } = venueScenario;
  const scenario = {
    ...venueScenario,
    event: await publishEvent(venueScenario, fields),
    passTypes: {},
    promoterCodes: [],
  };
  for (const passType of PASS_TYPES) {
    scenario.passTypes[passType.kind] = await addPassType(scenario, {
      ...passType,
      ...passTypeChanges[passType.kind],
    });
  }
  const { items: members } = await manager.get(`/venues/${venue.id}/memberships`);
  for (const member of members.filter(({ role }) => role === 'promoter')) {
    const { code } = await manager.post(`/events/${scenario.event.id}/promoters`, {
      membershipId: member.id,
    });
    scenario.promoterCodes.push(code);
  }
  return scenario;
}
