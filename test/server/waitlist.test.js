import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import {
  advanceClock,
  createScenario,
  setUpServer,
  signUp,
  signUpMany,
  waitUntil,
} from '../support/index.js';
import {
  addWalkUp,
  advancePastEventEnd,
  buildEventTimes,
  callNext,
  getInsideCount,
  getOwnEntry,
  joinWaitlist,
  listMessageTitles,
  runConcurrently,
  signUpUnder21,
} from '../support/nights.js';

const server = await setUpServer();

async function createLine(guestCount) {
  const scenario = await createScenario(server);
  const guests = await signUpMany(server, guestCount);
  const entries = [];
  for (const guest of guests) entries.push(await joinWaitlist(scenario, guest));
  return { scenario, door: scenario.manager, guests, entries };
}

async function listLine({ manager, event }, view = 'line') {
  return (await manager.get(`/events/${event.id}/waitlist?view=${view}`)).items;
}

function requestLeave({ event }, guest) {
  return guest.request('DELETE', `/events/${event.id}/waitlist/me`);
}

test('a called party keeps its position until it is admitted', async () => {
  const { scenario, door, guests, entries } = await createLine(2);
  await callNext(scenario);
  assert.equal((await getOwnEntry(scenario, guests[1])).position, 2);
  await door.post(`/waitlist/${entries[0].id}/admit`);
  assert.equal((await getOwnEntry(scenario, guests[1])).position, 1);
});

test('concurrent joins by one guest leave one entry', async () => {
  const scenario = await createScenario(server);
  const guest = await signUp(server);
  const responses = await runConcurrently(4, () =>
    guest.request('POST', `/events/${scenario.event.id}/waitlist`, { partySize: 1 }),
  );
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409, 409, 409]);
  assert.equal((await guest.get('/me/waitlists')).items.length, 1);
});

test('a party has 1 to 8 people', async () => {
  const scenario = await createScenario(server);
  for (const partySize of [0, 9]) {
    await assert.rejects(joinWaitlist(scenario, scenario.manager, partySize), {
      code: 'invalid_input',
    });
  }
});

test('a guest below the entry age cannot queue', async () => {
  const scenario = await createScenario(server, { venue: { minAge: 21 } });
  await assert.rejects(joinWaitlist(scenario, await signUpUnder21(server)), { code: 'under_age' });
});

test('an event that is not under Tonight has no line yet', async () => {
  const scenario = await createScenario(server, {
    event: await buildEventTimes(server, 3 * DAY_MS),
  });
  await assert.rejects(joinWaitlist(scenario, scenario.manager), { code: 'too_early' });
});

test('a disabled waitlist cannot be joined', async () => {
  const scenario = await createScenario(server, { event: { waitlistEnabled: false } });
  await assert.rejects(joinWaitlist(scenario, scenario.manager), { code: 'no_waitlist' });
});

test('the door sees guests and walk-ups in order, by name', async () => {
  const { scenario } = await createLine(1);
  await addWalkUp(scenario, 4);
  assert.deepEqual(
    (await listLine(scenario)).map((entry) => [entry.position, entry.name, entry.partySize]),
    [
      [1, 'Guest 1', 1],
      [2, 'Walk Up', 4],
    ],
  );
});

test('doors pressing Call next at once get different parties', async () => {
  const { scenario, entries } = await createLine(6);
  const calledEntries = await runConcurrently(6, () => callNext(scenario));
  assert.deepEqual(calledEntries.map(({ id }) => id).sort(), entries.map(({ id }) => id).sort());
  await assert.rejects(callNext(scenario), { code: 'line_empty' });
});

test('a called guest is told and has 10 minutes', async () => {
  const { scenario, guests } = await createLine(1);
  const { calledAt, callExpiresAt } = await callNext(scenario);
  assert.equal(new Date(callExpiresAt) - new Date(calledAt), 10 * MINUTE_MS);
  assert.deepEqual(await listMessageTitles(guests[0]), ["It's your turn"]);
});

test('a call that times out reads as a no-show at once, and the guest is told', async () => {
  const { scenario, door, guests, entries } = await createLine(2);
  await callNext(scenario);
  await advanceClock(server, 10 * MINUTE_MS);
  assert.equal((await getOwnEntry(scenario, guests[0])).status, 'no_show');
  assert.equal((await getOwnEntry(scenario, guests[1])).position, 1);
  await assert.rejects(door.post(`/waitlist/${entries[0].id}/admit`), { code: 'not_in_line' });
  await waitUntil(async () =>
    (await listMessageTitles(guests[0])).includes('You missed your turn'),
  );
});

test('a no-show is put back at its original position', async () => {
  const { scenario, door, entries } = await createLine(2);
  await door.post(`/waitlist/${entries[0].id}/no-show`);
  const [noShow] = await listLine(scenario, 'recent');
  const entry = await door.post(`/waitlist/${noShow.id}/restore`);
  assert.deepEqual([entry.status, entry.position], ['waiting', 1]);
});

test('a no-show who joined again is not put back as well', async () => {
  const { scenario, door, guests, entries } = await createLine(1);
  await door.post(`/waitlist/${entries[0].id}/no-show`);
  await joinWaitlist(scenario, guests[0]);
  await assert.rejects(door.post(`/waitlist/${entries[0].id}/restore`), {
    code: 'already_in_line',
  });
});

test('a guest sees the entry that was put back, not a later one that they left', async () => {
  const { scenario, door, guests, entries } = await createLine(1);
  await door.post(`/waitlist/${entries[0].id}/no-show`);
  await joinWaitlist(scenario, guests[0]);
  await requestLeave(scenario, guests[0]);
  await door.post(`/waitlist/${entries[0].id}/restore`);
  assert.equal((await getOwnEntry(scenario, guests[0])).id, entries[0].id);
  await assert.rejects(joinWaitlist(scenario, guests[0]), { code: 'already_in_line' });
});

test('Admit racing Leave has one outcome', async () => {
  const { scenario, door, guests, entries } = await createLine(8);
  const statuses = await runConcurrently(8, async (index) => {
    const [admit, leave] = await Promise.all([
      door.request('POST', `/waitlist/${entries[index].id}/admit`),
      requestLeave(scenario, guests[index]),
    ]);
    const { status } = await getOwnEntry(scenario, guests[index]);
    assert.deepEqual([admit.status, leave.status], status === 'admitted' ? [200, 409] : [409, 200]);
    return status;
  });
  assert.equal(
    await getInsideCount(scenario),
    statuses.filter((status) => status === 'admitted').length,
  );
});

test('Admit racing the no-show timer has one outcome', async () => {
  const { scenario, door, guests, entries } = await createLine(8);
  await runConcurrently(8, () => callNext(scenario));
  const admitPromises = entries.map(({ id }) => door.request('POST', `/waitlist/${id}/admit`));
  await Promise.race(admitPromises);
  await advanceClock(server, 10 * MINUTE_MS);
  const responses = await Promise.all(admitPromises);
  await waitUntil(async () => (await listLine(scenario, 'recent')).length === 8);

  for (const [index, guest] of guests.entries()) {
    const isAdmitted = responses[index].status === 200;
    assert.equal((await getOwnEntry(scenario, guest)).status, isAdmitted ? 'admitted' : 'no_show');
    assert.equal((await listMessageTitles(guest)).includes('You missed your turn'), !isAdmitted);
  }
  assert.equal(
    await getInsideCount(scenario),
    responses.filter(({ status }) => status === 200).length,
  );
});

test('positions never skip or repeat while guests join and leave at once', async () => {
  const scenario = await createScenario(server);
  const guests = await signUpMany(server, 9);
  const listPositions = (entries) => entries.map((entry) => entry.position).sort();
  const entries = await Promise.all(guests.map((guest) => joinWaitlist(scenario, guest)));
  assert.deepEqual(listPositions(entries), [1, 2, 3, 4, 5, 6, 7, 8, 9]);
  await Promise.all([
    requestLeave(scenario, guests[0]),
    scenario.manager.post(`/waitlist/${entries[1].id}/admit`),
    scenario.manager.post(`/waitlist/${entries[2].id}/no-show`),
    callNext(scenario),
  ]);
  const remainingEntries = await Promise.all(
    guests.slice(3).map((guest) => getOwnEntry(scenario, guest)),
  );
  assert.deepEqual(listPositions(remainingEntries), [1, 2, 3, 4, 5, 6]);
});

test('the wait is position × the admit interval of the last 30 minutes, or × 2 minutes', async () => {
  const { scenario, door, guests, entries } = await createLine(4);
  const getWaitMinutes = async () => (await getOwnEntry(scenario, guests[3])).estimatedWaitMinutes;
  await door.post(`/waitlist/${entries[0].id}/admit`);
  await advanceClock(server, 5 * MINUTE_MS);
  assert.equal(await getWaitMinutes(), 3 * 2);
  await door.post(`/waitlist/${entries[1].id}/admit`);
  assert.equal(await getWaitMinutes(), 2 * 5);
  await advanceClock(server, 26 * MINUTE_MS);
  assert.equal(await getWaitMinutes(), 2 * 2);
});

test('the line closes as soon as the event ends, and the guest is told', async () => {
  const { scenario, guests } = await createLine(1);
  await advancePastEventEnd(scenario);
  const entry = await getOwnEntry(scenario, guests[0]);
  assert.deepEqual([entry.status, entry.position], ['left', null]);
  await waitUntil(async () =>
    (await listMessageTitles(guests[0])).includes('The waitlist has closed'),
  );
});

test('the no-show of a deleted account cannot be put back', async () => {
  const { door, guests, entries } = await createLine(1);
  await door.post(`/waitlist/${entries[0].id}/no-show`);
  await guests[0].delete('/me');
  await assert.rejects(door.post(`/waitlist/${entries[0].id}/restore`), { code: 'not_no_show' });
});

test('deleting an account erases the name of the walk-up entry that admitted it', async () => {
  const scenario = await createScenario(server);
  const { manager, event } = scenario;
  const entry = await addWalkUp(scenario);
  await manager.post(`/waitlist/${entry.id}/admit`);
  const links = await manager.post(`/events/${event.id}/door-transfers`, { originId: entry.id });
  const guest = await signUp(server, { name: 'Walk Up' });
  await guest.post('/transfers/claim', links.items[0]);
  await guest.delete('/me');
  assert.equal((await listLine(scenario, 'recent'))[0].name, 'Guest');
});
