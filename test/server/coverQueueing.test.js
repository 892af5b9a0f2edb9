import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { advanceClock, createScenario, setUpServer } from '../support/index.js';
import {
  addPassHolder,
  addSeatedBooking,
  addWalkUp,
  callNext,
  getOwnEntry,
  joinWaitlist,
  listActivitySummaries,
  listPassStatuses,
  scanAtDoor,
} from '../support/nights.js';

const server = await setUpServer();

// A pass holder who is in line behind one walk-up party.
async function createQueuedHolder({ partySize, ...passFields } = {}) {
  const scenario = await createScenario(server);
  const holder = await addPassHolder(scenario, passFields);
  const walkUp = await addWalkUp(scenario);
  await joinWaitlist(scenario, holder.guest, partySize);
  return { scenario, walkUp, ...holder };
}

// Calls the holder while the walk-up party is still waiting ahead of them.
async function callHolder({ scenario, walkUp }) {
  await scenario.manager.post(`/waitlist/${walkUp.id}/no-show`);
  await callNext(scenario);
  await scenario.manager.post(`/waitlist/${walkUp.id}/restore`);
}

test('a Cover pass behind a waiting party scans red, says why and stays active', async () => {
  const { scenario, guest, pass } = await createQueuedHolder();
  const scan = await scanAtDoor(scenario, pass.qr);
  assert.deepEqual([scan.admitted, scan.message], [false, 'Still on the waitlist: 1 party ahead']);
  assert.deepEqual(await listPassStatuses(guest), ['active']);
});

test('a Cover pass scans green once the party ahead has been called', async () => {
  const { scenario, guest, pass } = await createQueuedHolder();
  await callNext(scenario);
  assert.equal((await scanAtDoor(scenario, pass.qr)).admitted, true);
  assert.equal((await getOwnEntry(scenario, guest)).status, 'admitted');
});

test('a called holder scans green although a party is waiting ahead', async () => {
  const holder = await createQueuedHolder();
  await callHolder(holder);
  assert.equal((await scanAtDoor(holder.scenario, holder.pass.qr)).admitted, true);
});

test('a holder whose call timed out must queue again', async () => {
  const holder = await createQueuedHolder();
  await callHolder(holder);
  await advanceClock(server, 10 * MINUTE_MS);
  assert.equal((await scanAtDoor(holder.scenario, holder.pass.qr)).code, 'must_queue');
});

test('the rest of a party follows, up to its size, even at several doors at once', async () => {
  const holder = await createQueuedHolder({ quantity: 6, partySize: 3 });
  await callHolder(holder);
  const scans = await Promise.all(holder.passes.map(({ qr }) => scanAtDoor(holder.scenario, qr)));
  assert.equal(scans.filter((scan) => scan.admitted).length, 3);
});

test('the rest of a party cannot follow after 10 minutes', async () => {
  const holder = await createQueuedHolder({ quantity: 2, partySize: 2 });
  await callHolder(holder);
  await scanAtDoor(holder.scenario, holder.passes[0].qr);
  await advanceClock(server, 10 * MINUTE_MS);
  assert.equal((await scanAtDoor(holder.scenario, holder.passes[1].qr)).code, 'must_queue');
});

for (const kind of ['bypass', 'girls_night', 'vip']) {
  test(`a ${kind} pass skips the waitlist and marks the entry admitted`, async () => {
    const { scenario, guest, pass } = await createQueuedHolder({ kind });
    assert.equal((await scanAtDoor(scenario, pass.qr)).admitted, true);
    assert.equal((await getOwnEntry(scenario, guest)).status, 'admitted');
  });
}

test('a table booking skips the waitlist and marks the entry admitted', async () => {
  const { scenario, guest } = await createQueuedHolder();
  const { scan } = await addSeatedBooking(scenario, { host: guest });
  assert.equal(scan.admitted, true);
  assert.equal((await getOwnEntry(scenario, guest)).status, 'admitted');
});

test('no Cover pass follows a party that was admitted whole on a table booking', async () => {
  const { scenario, guest, pass } = await createQueuedHolder({ partySize: 2 });
  await addSeatedBooking(scenario, { host: guest, partySize: 2 });
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'must_queue');
});

test('the door may admit a Cover pass ahead of the line, which is logged', async () => {
  const { scenario, pass } = await createQueuedHolder();
  assert.equal((await scanAtDoor(scenario, pass.qr, { override: true })).admitted, true);
  assert.deepEqual(await listActivitySummaries(scenario, 'override'), [
    'Admitted 1 person ahead of the waitlist',
  ]);
});
