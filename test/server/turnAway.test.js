import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '../../rules/time.js';
import {
  addMenuItem,
  advanceClock,
  createScenario,
  setUpServer,
  signUp,
  waitForRefund,
} from '../support/index.js';
import {
  addCheckedInGuest,
  addSeatedBooking,
  getInsideCount,
  listActivitySummaries,
  listMessageTitles,
  payQuoteAfter,
  placeOrder,
  quoteOrder,
  redeemComp,
  runConcurrently,
  scanAtDoor,
  setInsideCount,
  transferPass,
} from '../support/nights.js';

const server = await setUpServer();

function turnAway({ manager }, scan) {
  return manager.post(`/scans/${scan.scanId}/turn-away`, { reason: 'Dress code' });
}

test('turning a guest away refunds the pass, tells them and is logged', async () => {
  const scenario = await createScenario(server);
  const { guest, quote, pass, scan } = await addCheckedInGuest(scenario);
  await turnAway(scenario, scan);
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'refunded');
  assert.ok((await listMessageTitles(guest)).includes('Entry refused: Test Night'));
  assert.deepEqual(await listActivitySummaries(scenario, 'turn_away'), [
    'Turned away and refunded: Dress code',
  ]);
});

test('repeating it corrects the count once', async () => {
  const scenario = await createScenario(server);
  await setInsideCount(scenario, 10);
  const { scan } = await addCheckedInGuest(scenario);
  await runConcurrently(3, () => turnAway(scenario, scan));
  assert.equal(await getInsideCount(scenario), 10);
});

test('turning a table away refunds the booking and counts the whole party out', async () => {
  const scenario = await createScenario(server);
  const { quote, scan } = await addSeatedBooking(scenario, { partySize: 4 });
  await turnAway(scenario, scan);
  assert.equal((await waitForRefund(server, quote)).refunded, 30_000);
  assert.equal(await getInsideCount(scenario), 0);
});

test('it is refused more than 5 minutes after the scan', async () => {
  const scenario = await createScenario(server);
  const { scan } = await addCheckedInGuest(scenario);
  await advanceClock(server, 5 * MINUTE_MS + SECOND_MS);
  await assert.rejects(turnAway(scenario, scan), { code: 'too_late' });
});

test('it is refused for a red scan', async () => {
  const scenario = await createScenario(server);
  const { pass } = await addCheckedInGuest(scenario);
  await assert.rejects(turnAway(scenario, await scanAtDoor(scenario, pass.qr)), {
    code: 'not_admitted',
  });
});

test('it is refused once a comp was taken', async () => {
  const scenario = await createScenario(server);
  const { pass, scan } = await addCheckedInGuest(scenario, { kind: 'girls_night' });
  await redeemComp(scenario, pass.compQr);
  await assert.rejects(turnAway(scenario, scan), { code: 'already_served' });
});

test('it is refused once anyone ordered on the pass, even if the pass was then sent on', async () => {
  const scenario = await createScenario(server);
  const { guest, pass, scan } = await addCheckedInGuest(scenario);
  await placeOrder(scenario, guest, await addMenuItem(scenario));
  await transferPass(guest, pass, await signUp(server));
  await assert.rejects(turnAway(scenario, scan), { code: 'already_served' });
});

test('an order that is paid after its guest was turned away is refunded', async () => {
  const scenario = await createScenario(server);
  const { guest, scan } = await addCheckedInGuest(scenario);
  const quote = await quoteOrder(scenario, guest, await addMenuItem(scenario));
  await payQuoteAfter(server, guest, quote, () => turnAway(scenario, scan));
  assert.equal((await waitForRefund(server, quote)).refunded, 800);
});
