import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  chargeQuote,
  createScenario,
  payQuote,
  setUpServer,
  waitForRefund,
} from '../support/index.js';
import {
  addBooking,
  addCheckedInGuest,
  addPassHolder,
  addSeatedBooking,
  addWalkUp,
  advancePastEventEnd,
  fillVenue,
  getInsideCount,
  joinWaitlist,
  listActivitySummaries,
  listPasses,
  listPassStatuses,
  runConcurrently,
  scanAtDoor,
  setInsideCount,
} from '../support/nights.js';

const server = await setUpServer();

test('at capacity a scan says "Venue full" and the pass stays active', async () => {
  const scenario = await createScenario(server, { venue: { capacity: 1 } });
  const { guest, passes } = await addCheckedInGuest(scenario, { quantity: 2 });
  assert.equal((await scanAtDoor(scenario, passes[1].qr)).message, 'Venue full');
  assert.deepEqual(await listPassStatuses(guest), ['active', 'used']);
});

test('the door may admit past capacity, which is logged', async () => {
  const scenario = await createScenario(server, { venue: { capacity: 1 } });
  const { passes } = await addCheckedInGuest(scenario, { quantity: 2 });
  await scanAtDoor(scenario, passes[1].qr, { override: true });
  assert.equal(await getInsideCount(scenario), 2);
  assert.deepEqual(await listActivitySummaries(scenario, 'override'), [
    'Admitted 1 person while the venue was full',
  ]);
});

test('Out lowers the count, never below zero', async () => {
  const scenario = await createScenario(server);
  await setInsideCount(scenario, 2);
  const counts = await runConcurrently(3, () =>
    scenario.manager.post(`/events/${scenario.event.id}/door/out`),
  );
  assert.deepEqual(counts.map((count) => count.inside).sort(), [0, 0, 1]);
});

test('Back in raises the count, and needs an override at capacity', async () => {
  const { manager, event } = await createScenario(server, { venue: { capacity: 1 } });
  const path = `/events/${event.id}/door/back-in`;
  assert.deepEqual(await manager.post(path), { inside: 1, capacity: 1 });
  await assert.rejects(manager.post(path), { code: 'venue_full' });
  assert.equal((await manager.post(path, { override: true })).inside, 2);
});

test('a correction of the count is logged', async () => {
  const scenario = await createScenario(server);
  await setInsideCount(scenario, 40);
  assert.deepEqual(await listActivitySummaries(scenario, 'count_correction'), [
    'Corrected the count of people inside from 0 to 40',
  ]);
});

test('only a pass refused as full and never used is refunded when the event ends', async () => {
  const scenario = await createScenario(server);
  const { guest, quote, passes } = await addPassHolder(scenario, { quantity: 3 });
  await fillVenue(scenario);
  await scanAtDoor(scenario, passes[0].qr);
  await scanAtDoor(scenario, passes[1].qr);
  await scanAtDoor(scenario, passes[1].qr, { override: true });
  await advancePastEventEnd(scenario);
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
  assert.deepEqual(
    (await listPasses(guest)).map((pass) => pass.status),
    ['refunded', 'used', 'active'],
  );
});

test('the passes of a party whose Admit was refused as full are refunded at the end', async () => {
  const scenario = await createScenario(server);
  const { guest, quote } = await addPassHolder(scenario, { quantity: 2 });
  const entry = await joinWaitlist(scenario, guest, 2);
  await fillVenue(scenario);
  await assert.rejects(scenario.manager.post(`/waitlist/${entry.id}/admit`), {
    message: 'Venue full',
  });
  await advancePastEventEnd(scenario);
  assert.equal((await waitForRefund(server, quote)).refunded, 4000);
});

test("a party's pass is refunded at the end if the room filled before its card checkout", async () => {
  const scenario = await createScenario(server);
  const { guest, quote } = await addPassHolder(scenario);
  const entry = await joinWaitlist(scenario, guest, 2);
  const admission = await scenario.manager.post(`/waitlist/${entry.id}/admit`, { tender: 'card' });
  await fillVenue(scenario);
  await assert.rejects(payQuote(server, scenario.manager, admission.quote), { code: 'venue_full' });
  await advancePastEventEnd(scenario);
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
});

test('a booking whose party did not fit in the room is refunded at the end', async () => {
  const scenario = await createScenario(server, { venue: { capacity: 3 } });
  const { quote, scan } = await addSeatedBooking(scenario, { partySize: 4 });
  assert.equal(scan.code, 'venue_full');
  await advancePastEventEnd(scenario);
  assert.equal((await waitForRefund(server, quote)).refunded, 30_000);
});

test('passes that skip the line are not sold while the room is full', async () => {
  const scenario = await createScenario(server);
  await fillVenue(scenario);
  await assert.rejects(addPassHolder(scenario, { kind: 'bypass' }), { code: 'venue_full' });
  assert.equal((await addPassHolder(scenario, { kind: 'cover' })).pass.status, 'active');
});

// Returns one function per way in. Each tries its admission and resolves to the number admitted.
async function prepareAdmissions(scenario, label) {
  const { manager, event } = scenario;
  const { pass } = await addPassHolder(scenario, { kind: 'bypass' });
  const scanned = await addBooking(scenario, { label: `${label}1` });
  const seated = await addBooking(scenario, { label: `${label}2` });
  const [freeEntry, cashEntry] = await runConcurrently(2, () => addWalkUp(scenario, 2));
  const listed = await manager.post(`/events/${event.id}/guestlist`, {
    guestName: label,
    partySize: 2,
  });
  const quote = await manager.post(`/events/${event.id}/door-quotes`, {
    quantity: 2,
    tender: 'card',
  });
  await chargeQuote(server, manager, quote);

  async function tryAdmission(headCount, path, body) {
    const response = await manager.request('POST', path, body);
    if (response.status === 200) return headCount;
    assert.equal(response.body.code, 'venue_full');
    return 0;
  }
  return [
    async () => ((await scanAtDoor(scenario, pass.qr)).admitted ? 1 : 0),
    async () => ((await scanAtDoor(scenario, scanned.booking.qr)).admitted ? 2 : 0),
    async () =>
      (await manager.post(`/quotes/${quote.id}/confirm`)).status === 'fulfilled' ? 2 : 0,
    () => tryAdmission(2, `/bookings/${seated.booking.id}/seat`),
    () => tryAdmission(2, `/waitlist/${freeEntry.id}/admit`),
    () => tryAdmission(2, `/waitlist/${cashEntry.id}/admit`, { tender: 'cash' }),
    () => tryAdmission(2, `/guestlist/${listed.id}/check-in`),
    () => tryAdmission(1, `/events/${event.id}/door/back-in`),
  ];
}

for (const capacity of [3, 12, 24]) {
  test(`28 people arriving at once by every way in never pass a capacity of ${capacity}`, async () => {
    const scenario = await createScenario(server, {
      venue: { capacity },
      event: { doorPrice: 1000 },
    });
    const admissions = [
      ...(await prepareAdmissions(scenario, 'A')),
      ...(await prepareAdmissions(scenario, 'B')),
    ];
    const headCounts = await Promise.all(admissions.map((admit) => admit()));
    const admittedCount = headCounts.reduce((sum, headCount) => sum + headCount);
    assert.equal(await getInsideCount(scenario), admittedCount);
    // Only parties of two may be left to try for the last space.
    assert.ok([capacity - 1, capacity].includes(admittedCount), `admittedCount=${admittedCount}`);
  });
}

test('six passes scanned at once fill exactly the last two spaces', async () => {
  const scenario = await createScenario(server, { venue: { capacity: 2 } });
  const { guest, passes } = await addPassHolder(scenario, { quantity: 6 });
  await Promise.all(passes.map((pass) => scanAtDoor(scenario, pass.qr)));
  assert.deepEqual(await listPassStatuses(guest), [...Array(4).fill('active'), 'used', 'used']);
  assert.equal(await getInsideCount(scenario), 2);
});
