import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../rules/time.js';
import { advanceClock, createScenario, publishEvent, setUpServer } from '../support/index.js';
import {
  addCheckedInGuest,
  addPassHolder,
  buildEventTimes,
  listPasses,
} from '../support/nights.js';
import { addAssignedPromoter, pluckField } from '../support/office.js';

const server = await setUpServer();

test('a pass stays in the Wallet when its event is postponed by months', async () => {
  const scenario = await createScenario(server);
  const { guest } = await addPassHolder(scenario);
  await scenario.manager.patch(
    `/events/${scenario.event.id}`,
    await buildEventTimes(server, 90 * DAY_MS),
  );
  await advanceClock(server, 60 * DAY_MS);
  assert.equal((await listPasses(guest)).length, 1);
});

test('a guest stays checked in when the event is extended', async () => {
  const scenario = await createScenario(server);
  const { guest } = await addCheckedInGuest(scenario);
  const endsAt = addMilliseconds(new Date(scenario.event.endsAt), 3 * HOUR_MS);
  await scenario.manager.patch(`/events/${scenario.event.id}`, { endsAt });
  await advanceClock(server, 6 * HOUR_MS);
  assert.equal((await guest.get('/me/check-ins')).items.length, 1);
});

test("a postponed event moves to the top of its promoter's list", async () => {
  const scenario = await createScenario(server);
  const { manager, event } = scenario;
  const promoter = await addAssignedPromoter(scenario);
  const nextEvent = await publishEvent(scenario, await buildEventTimes(server, DAY_MS));
  await manager.post(`/events/${nextEvent.id}/promoters`, { membershipId: promoter.membership.id });
  await manager.patch(`/events/${event.id}`, await buildEventTimes(server, 2 * DAY_MS));
  const { items } = await promoter.get('/promoter/events');
  assert.deepEqual(pluckField(items, 'eventId'), [event.id, nextEvent.id]);
});
