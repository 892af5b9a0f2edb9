import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import {
  addStaff,
  advanceClock,
  createScenario,
  publishEvent,
  scanCode,
  setClock,
  setUpServer,
  signUp,
} from '../support/index.js';
import {
  addBooking,
  addCheckedInGuest,
  addPassHolder,
  addWalkUp,
  advancePastEventEnd,
  fillVenue,
  getInsideCount,
  listPassStatuses,
  runConcurrently,
  scanAtDoor,
  setInsideCount,
  signUpUnder21,
} from '../support/nights.js';

const server = await setUpServer();

test('a valid pass scans green with the name and kind, and counts one person in', async () => {
  const scenario = await createScenario(server);
  const { guest, scan } = await addCheckedInGuest(scenario, { kind: 'bypass' });
  assert.deepEqual([scan.admitted, scan.name, scan.kind], [true, 'Test Guest', 'bypass']);
  assert.deepEqual(await listPassStatuses(guest), ['used']);
  assert.equal(await getInsideCount(scenario), 1);
});

test('a second scan after midnight gives the time of the first in the venue zone', async () => {
  await setClock(server, '2031-07-12T00:30:00-04:00');
  const scenario = await createScenario(server, {
    event: { startsAt: '2031-07-11T22:00:00', endsAt: '2031-07-12T04:00:00' },
  });
  const { pass } = await addPassHolder(scenario);
  await setClock(server, '2031-07-12T00:45:00-04:00');
  await scanAtDoor(scenario, pass.qr);
  await advanceClock(server, HOUR_MS);
  const scan = await scanAtDoor(scenario, pass.qr);
  assert.deepEqual([scan.admitted, scan.message], [false, 'Already used at 00:45']);
});

test('20 doors scanning one pass admit once', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  const scans = await runConcurrently(20, (index) =>
    scanAtDoor(scenario, index % 2 ? pass.qr : pass.code, { override: index % 5 === 0 }),
  );
  assert.deepEqual(scans.map((scan) => scan.code).sort(), [
    'admitted',
    ...Array(19).fill('already_used'),
  ]);
  assert.equal(await getInsideCount(scenario), 1);
});

test('text that is not a code scans red, and a valid pass then scans green', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  for (const text of ['hello', '', '\0', '\ud800', pass.id, `pass.${pass.id}.`, 'x'.repeat(7000)]) {
    assert.equal((await scanAtDoor(scenario, text)).message, 'Not a valid code');
  }
  assert.equal((await scanAtDoor(scenario, pass.qr)).admitted, true);
});

test('a typed code ignores case, spaces, dashes and invisible marks', async () => {
  const scenario = await createScenario(server);
  const separators = [' ', '-', ' – ', '\u2212', '\u200b'];
  const { passes } = await addPassHolder(scenario, { quantity: separators.length });
  for (const [index, { code }] of passes.entries()) {
    assert.match(code, /^[^01OIL]{8}$/);
    const typedCode = ` ${code.slice(0, 4)}${separators[index]}${code.slice(4)} `.toLowerCase();
    assert.equal((await scanAtDoor(scenario, typedCode)).admitted, true);
  }
});

test('a repeated attemptId gets the first answer for 2 minutes', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  const repeatScan = () => scanAtDoor(scenario, pass.qr, { attemptId: 'attempt-1' });
  const firstScan = await repeatScan();
  await advanceClock(server, MINUTE_MS);
  assert.deepEqual(await repeatScan(), firstScan);
  await advanceClock(server, MINUTE_MS);
  assert.equal((await repeatScan()).code, 'already_used');
});

test('concurrent repeats of one attempt are all green and count once', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  const { booking } = await addBooking(scenario, { partySize: 3 });
  for (const { qr } of [pass, booking]) {
    const scans = await runConcurrently(20, () => scanAtDoor(scenario, qr, { attemptId: 'a' }));
    assert.ok(scans.every((scan) => scan.admitted && scan.scanId === scans[0].scanId));
  }
  assert.equal(await getInsideCount(scenario), 4);
});

test('an attemptId is not replayed for another staff member, code or event', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  const attempt = { attemptId: 'attempt-1' };
  await scanAtDoor(scenario, pass.qr, attempt);
  const scans = [
    await scanCode(await addStaff(scenario, 'door'), scenario.event, pass.qr, attempt),
    await scanAtDoor(scenario, 'hello', attempt),
    await scanCode(scenario.manager, await publishEvent(scenario), pass.qr, attempt),
  ];
  assert.deepEqual(
    scans.map((scan) => scan.code),
    ['already_used', 'invalid_code', 'wrong_event'],
  );
});

test('the signature is checked before the event', async () => {
  const { pass } = await addPassHolder(await createScenario(server));
  const scan = await scanAtDoor(await createScenario(server), `pass.${pass.id}.${'A'.repeat(22)}`);
  assert.equal(scan.code, 'invalid_code');
});

test('the event is checked before the status, and a wrong event reveals no name', async () => {
  const { pass } = await addCheckedInGuest(await createScenario(server));
  const otherScenario = await createScenario(server);
  const scan = await scanAtDoor(otherScenario, pass.qr);
  const { items } = await otherScenario.manager.get(`/events/${otherScenario.event.id}/scans`);
  assert.deepEqual([scan.message, scan.name, items[0].name], ['Wrong event', undefined, null]);
});

test('status, live window, room and waitlist are checked in that order', async () => {
  await setClock(server, '2031-07-11T15:00:00-04:00');
  const scenario = await createScenario(server, {
    event: { startsAt: '2031-07-11T22:00:00', endsAt: '2031-07-12T04:00:00' },
  });
  const [pass, refundedPass] = (await addPassHolder(scenario, { quantity: 2 })).passes;
  await scenario.manager.post(`/passes/${refundedPass.id}/refund`, { reason: 'Asked' });
  await addWalkUp(scenario);
  await fillVenue(scenario);
  const getScanMessage = async ({ qr }) => (await scanAtDoor(scenario, qr)).message;

  assert.equal(await getScanMessage(refundedPass), 'Refunded');
  assert.equal(await getScanMessage(pass), 'Doors open at 20:00');
  await setClock(server, '2031-07-11T20:00:00-04:00');
  assert.equal(await getScanMessage(pass), 'Venue full');
  await setInsideCount(scenario, 0);
  assert.equal(await getScanMessage(pass), 'Join the waitlist first: 1 party ahead');
});

test('a pass scans red once the event has ended', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  await advancePastEventEnd(scenario);
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'event_ended');
});

test('a cached pass for a cancelled event scans red and shows as refunded', async () => {
  const scenario = await createScenario(server);
  const { guest, pass } = await addPassHolder(scenario);
  await scenario.manager.post(`/events/${scenario.event.id}/cancel`);
  const scan = await scanAtDoor(scenario, pass.qr, { override: true });
  assert.deepEqual([scan.admitted, scan.message], [false, 'Refunded: event cancelled']);
  assert.deepEqual(await listPassStatuses(guest), ['refunded']);
});

test('a holder below the drinking age is admitted with a flag', async () => {
  const scenario = await createScenario(server);
  const { scan } = await addCheckedInGuest(scenario, { guest: await signUpUnder21(server) });
  assert.deepEqual([scan.admitted, scan.underDrinkingAge], [true, true]);
});

test('the scan log lists refusals too, newest first', async () => {
  const scenario = await createScenario(server);
  await addCheckedInGuest(scenario);
  await scanAtDoor(scenario, 'hello');
  const { items } = await scenario.manager.get(`/events/${scenario.event.id}/scans`);
  assert.deepEqual(
    items.map((scan) => [scan.accepted, scan.name]),
    [
      [false, null],
      [true, 'Test Guest'],
    ],
  );
});

test('the door finds a pass by name or e-mail, without its codes', async () => {
  const scenario = await createScenario(server);
  const guest = await signUp(server, { name: 'José de la Peña', email: 'jose@handstamp.test' });
  const { pass } = await addPassHolder(scenario, { guest });
  await addPassHolder(scenario);
  await addPassHolder(await createScenario(server), { guest });
  for (const searchText of ['pena jose', ' Jose@Handstamp.test ']) {
    const path = `/events/${scenario.event.id}/passes?q=${encodeURIComponent(searchText)}`;
    assert.deepEqual((await scenario.manager.get(path)).items, [
      {
        id: pass.id,
        kind: 'cover',
        status: 'active',
        name: 'José de la Peña',
        maskedEmail: 'jo•••@handstamp.test',
      },
    ]);
  }
});

test('a pass admitted by name cannot be scanned again', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  const admission = await scenario.manager.post(`/passes/${pass.id}/admit`, { attemptId: 'a' });
  assert.equal(admission.admitted, true);
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'already_used');
});
