import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addPassType,
  addStaff,
  createScenario,
  payQuote,
  purchasePass,
  setUpServer,
  signUp,
  waitForRefund,
} from '../support/index.js';
import {
  addPassHolder,
  addWalkUp,
  fillVenue,
  getSoldCount,
  listPasses,
  payQuoteAfter,
  redeemComp,
  scanAtDoor,
  transferPass,
} from '../support/nights.js';

const server = await setUpServer();

// A guest with a 20.00 Cover pass, and a Bypass pass type at 30.00.
async function createUpgrade({ venue, ...targetFields } = {}) {
  const scenario = await createScenario(server, { venue });
  const targetType = await addPassType(scenario, {
    kind: 'bypass',
    basePrice: 3000,
    ...targetFields,
  });
  return { scenario, targetType, ...(await addPassHolder(scenario)) };
}

function quoteUpgrade({ guest, pass, targetType }) {
  return guest.post('/quotes', { passTypeId: targetType.id, upgradePassId: pass.id });
}

async function purchaseUpgrade(upgrade) {
  return payQuote(server, upgrade.guest, await quoteUpgrade(upgrade));
}

async function listOfferPrices({ event }, guest) {
  return (await guest.get(`/events/${event.id}/skip-offers`)).items.map((offer) => offer.price);
}

function listSoldCounts({ scenario, passType, targetType }) {
  return Promise.all([getSoldCount(scenario, passType), getSoldCount(scenario, targetType)]);
}

test('the offer and the quote are the difference in price, fees included', async () => {
  const upgrade = await createUpgrade({ venue: { feePct: 10, feeFixed: 50 } });
  const quote = await quoteUpgrade(upgrade);
  assert.deepEqual([quote.total, quote.fees], [1100, 100]);
  assert.deepEqual(await listOfferPrices(upgrade.scenario, upgrade.guest), [1100]);
});

test('a guest without a Cover pass is offered the full price', async () => {
  const { scenario } = await createUpgrade();
  assert.deepEqual(await listOfferPrices(scenario, await signUp(server)), [3000]);
});

test("an upgrade leaves one active pass and returns the Cover's stock", async () => {
  const upgrade = await createUpgrade();
  await purchaseUpgrade(upgrade);
  assert.deepEqual(
    (await listPasses(upgrade.guest)).map((pass) => [pass.kind, pass.status, pass.pricePaid]),
    [['bypass', 'active', 3000]],
  );
  assert.deepEqual(await listSoldCounts(upgrade), [0, 1]);
});

test('an upgrade to a cheaper pass costs 0', async () => {
  const { quote, passes } = await purchaseUpgrade(await createUpgrade({ basePrice: 1500 }));
  assert.deepEqual([quote.total, passes[0].kind, passes[0].pricePaid], [0, 'bypass', 2000]);
});

test('an upgrade to Girls Night skips the line and gives a drink', async () => {
  const upgrade = await createUpgrade({ kind: 'girls_night' });
  await addWalkUp(upgrade.scenario);
  const [pass] = (await purchaseUpgrade(upgrade)).passes;
  assert.equal((await scanAtDoor(upgrade.scenario, pass.qr)).admitted, true);
  assert.equal((await redeemComp(upgrade.scenario, pass.compCode)).redeemed, true);
});

test('a Cover pass does not upgrade to VIP, at another event or for another guest', async () => {
  const upgrade = await createUpgrade();
  const otherUpgrade = await createUpgrade();
  for (const change of [
    { targetType: await addPassType(upgrade.scenario, { kind: 'vip' }) },
    { targetType: otherUpgrade.targetType },
    { guest: otherUpgrade.guest },
  ]) {
    await assert.rejects(quoteUpgrade({ ...upgrade, ...change }), { code: 'not_upgradable' });
  }
});

test('no upgrade is offered or sold while the room is full', async () => {
  const upgrade = await createUpgrade();
  const quote = await quoteUpgrade(upgrade);
  await fillVenue(upgrade.scenario);
  assert.deepEqual(await listOfferPrices(upgrade.scenario, upgrade.guest), []);
  await assert.rejects(payQuote(server, upgrade.guest, quote), { code: 'venue_full' });
});

for (const [description, applyChange] of Object.entries({
  'the pass was used': ({ scenario, pass }) => scanAtDoor(scenario, pass.qr),
  'the pass was sent on': async ({ guest, pass }) =>
    transferPass(guest, pass, await signUp(server)),
  'the pass was upgraded': purchaseUpgrade,
  'the pass type sold out': async ({ targetType }) =>
    purchasePass(server, await signUp(server), targetType),
})) {
  test(`an upgrade is refunded if ${description} during payment`, async () => {
    const upgrade = await createUpgrade({ stock: 1 });
    const quote = await quoteUpgrade(upgrade);
    await payQuoteAfter(server, upgrade.guest, quote, () => applyChange(upgrade));
    assert.equal((await waitForRefund(server, quote)).refunded, 1000);
  });
}

test('commission follows the upgraded price at the rate frozen at purchase', async () => {
  const upgrade = await createUpgrade();
  const { manager, event } = upgrade.scenario;
  const promoter = await addStaff(upgrade.scenario, 'promoter', { commissionPct: 10 });
  const { code } = await manager.post(`/events/${event.id}/promoters`, {
    membershipId: promoter.membership.id,
  });
  const pass = await purchasePass(server, upgrade.guest, upgrade.passType, { promoterCode: code });
  await manager.patch(`/memberships/${promoter.membership.id}`, { commissionPct: 50 });
  await purchaseUpgrade({ ...upgrade, pass });
  const [assignment] = (await promoter.get('/promoter/events')).items;
  assert.deepEqual([assignment.sold, assignment.owed], [1, 300]);
});

test('a later refund returns each payment to its own payer', async () => {
  const upgrade = await createUpgrade({ venue: { feePct: 10 } });
  const friend = await signUp(server);
  await transferPass(upgrade.guest, upgrade.pass, friend);
  const friendSale = await purchaseUpgrade({ ...upgrade, guest: friend });
  await upgrade.scenario.manager.post(`/passes/${upgrade.pass.id}/refund`, {
    reason: 'Guest asked',
  });
  assert.equal((await waitForRefund(server, upgrade.quote)).refunded, 2200);
  assert.equal((await waitForRefund(server, friendSale.quote)).refunded, 1100);
  assert.deepEqual(await listSoldCounts(upgrade), [0, 0]);
});
