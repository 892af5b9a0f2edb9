import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../rules/time.js';
import { createScenario, setUpServer } from '../support/index.js';
import {
  addBooking,
  addPassHolder,
  advancePastEventEnd,
  buildEventTimes,
  listPasses,
  redeemComp,
  runConcurrently,
  scanAtDoor,
  signUpUnder21,
} from '../support/nights.js';

const server = await setUpServer();

async function createTokenHolder(fields) {
  const scenario = await createScenario(server);
  return { scenario, ...(await addPassHolder(scenario, { kind: 'girls_night', ...fields })) };
}

test('a Girls Night pass redeems one drink, and a second is refused', async () => {
  const { scenario, guest, pass } = await createTokenHolder();
  assert.equal((await redeemComp(scenario, pass.compQr)).redeemed, true);
  assert.equal((await redeemComp(scenario, pass.compQr)).code, 'no_comps_left');
  assert.equal((await listPasses(guest))[0].compsRemaining, 0);
});

test('a typed token works on a used pass', async () => {
  const { scenario, pass } = await createTokenHolder();
  await scanAtDoor(scenario, pass.qr);
  assert.equal((await redeemComp(scenario, pass.compCode.toLowerCase())).redeemed, true);
});

test('ten bars redeeming a token with two drinks pour two', async () => {
  const { scenario, pass } = await createTokenHolder({ kind: 'vip', compDrinks: 2 });
  const results = await runConcurrently(10, () => redeemComp(scenario, pass.compQr));
  assert.equal(results.filter((result) => result.redeemed).length, 2);
});

test('concurrent repeats of one attempt are all green and pour one drink', async () => {
  const { scenario, guest, pass } = await createTokenHolder({ kind: 'vip', compDrinks: 3 });
  const results = await runConcurrently(5, () => redeemComp(scenario, pass.compQr, 'attempt-1'));
  assert.ok(results.every((result) => result.redeemed));
  assert.equal((await listPasses(guest))[0].compsRemaining, 2);
});

test('a token admits nobody, even when relabelled as an entry QR', async () => {
  const { scenario, pass } = await createTokenHolder();
  for (const code of [pass.compQr, pass.compCode, pass.compQr.replace('comp.', 'pass.')]) {
    assert.equal((await scanAtDoor(scenario, code)).admitted, false);
  }
});

test('an entry code pours no drink, even when relabelled as a token', async () => {
  const { scenario, pass } = await createTokenHolder();
  const { booking } = await addBooking(scenario);
  for (const code of [pass.qr, pass.code, booking.qr, pass.qr.replace('pass.', 'comp.')]) {
    assert.equal((await redeemComp(scenario, code)).redeemed, false);
  }
});

test('a token works only while its event is live', async () => {
  const scenario = await createScenario(server, {
    event: await buildEventTimes(server, 3 * HOUR_MS),
  });
  const { pass } = await addPassHolder(scenario, { kind: 'girls_night' });
  assert.equal((await redeemComp(scenario, pass.compQr)).code, 'too_early');
  await advancePastEventEnd(scenario);
  assert.equal((await redeemComp(scenario, pass.compQr)).code, 'event_ended');
});

test('a token does not work at another event', async () => {
  const { pass } = await createTokenHolder();
  assert.equal((await redeemComp(await createScenario(server), pass.compQr)).code, 'wrong_event');
});

test('the token of a refunded pass pours no drink', async () => {
  const { scenario, pass } = await createTokenHolder();
  await scenario.manager.post(`/passes/${pass.id}/refund`, { reason: 'Guest asked' });
  assert.equal((await redeemComp(scenario, pass.compQr)).code, 'refunded');
});

test('the bar sees a flag for a holder below the drinking age', async () => {
  const { scenario, pass } = await createTokenHolder({ guest: await signUpUnder21(server) });
  assert.equal((await redeemComp(scenario, pass.compQr)).underDrinkingAge, true);
});
