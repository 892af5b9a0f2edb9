import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScenario, setUpServer, waitForRefund } from '../support/index.js';
import {
  addCheckedInGuest,
  addPassHolder,
  getSoldCount,
  listMessageTitles,
  redeemComp,
  runConcurrently,
  scanAtDoor,
} from '../support/nights.js';

const server = await setUpServer();

function closePass({ manager }, pass, action) {
  return manager.post(`/passes/${pass.id}/${action}`, { reason: 'Guest asked' });
}

test('repeated refunds of an active pass return its price, fee and stock once', async () => {
  const scenario = await createScenario(server, { venue: { feeFixed: 150 } });
  const { quote, pass, passType } = await addPassHolder(scenario, { quantity: 2 });
  await runConcurrently(3, () => closePass(scenario, pass, 'refund'));
  assert.equal((await waitForRefund(server, quote)).refunded, 2150);
  assert.equal(await getSoldCount(scenario, passType), 1);
});

test('a refunded pass scans red, and its holder is told', async () => {
  const scenario = await createScenario(server);
  const { guest, pass } = await addPassHolder(scenario);
  await closePass(scenario, pass, 'refund');
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'refunded');
  assert.ok((await listMessageTitles(guest)).includes('Pass refunded: Test Night'));
});

test('refunding a used pass returns the money but no stock', async () => {
  const scenario = await createScenario(server);
  const { quote, pass, passType } = await addCheckedInGuest(scenario);
  await closePass(scenario, pass, 'refund');
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
  assert.equal(await getSoldCount(scenario, passType), 1);
});

test('a refund reply shows the comps taken and none of the codes', async () => {
  const scenario = await createScenario(server);
  const { pass, passType } = await addPassHolder(scenario, { kind: 'girls_night' });
  await redeemComp(scenario, pass.compQr);
  assert.deepEqual(await closePass(scenario, pass, 'refund'), {
    id: pass.id,
    eventId: pass.eventId,
    passTypeId: passType.id,
    kind: 'girls_night',
    status: 'refunded',
    pricePaid: 2000,
    compDrinks: 1,
    compsRemaining: 0,
  });
});

test('a voided pass scans red and refunds nothing', async () => {
  const scenario = await createScenario(server);
  const { guest, pass } = await addPassHolder(scenario);
  await closePass(scenario, pass, 'void');
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'void');
  await assert.rejects(closePass(scenario, pass, 'refund'), { code: 'pass_closed' });
  assert.equal((await guest.get('/me/receipts')).items[0].refundedAmount, 0);
});
