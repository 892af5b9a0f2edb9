import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import {
  addMenuItem,
  advanceClock,
  createScenario,
  setUpServer,
  signUp,
  signUpMany,
  waitForRefund,
} from '../support/index.js';
import {
  addPassHolder,
  addWalkUp,
  buildEventTimes,
  listMessageTitles,
  listPasses,
  placeOrder,
  quoteOrder,
  redeemComp,
  scanAtDoor,
  signUpUnder21,
} from '../support/nights.js';

const server = await setUpServer();

async function createSentPass({ venue, event } = {}) {
  const scenario = await createScenario(server, { venue, event });
  const { guest: sender, pass, quote } = await addPassHolder(scenario, { kind: 'girls_night' });
  const link = await sender.post(`/passes/${pass.id}/transfers`);
  return { scenario, sender, friend: await signUp(server), pass, quote, link };
}

function claimLink(guest, { code }) {
  return guest.post('/transfers/claim', { code });
}

test('claiming replaces the QR, typed code and comp token', async () => {
  const { scenario, friend, pass, link } = await createSentPass();
  const claimedPass = await claimLink(friend, link);
  const results = [
    await scanAtDoor(scenario, pass.qr),
    await scanAtDoor(scenario, pass.code),
    await redeemComp(scenario, pass.compQr),
    await redeemComp(scenario, pass.compCode),
    await scanAtDoor(scenario, claimedPass.qr),
    await redeemComp(scenario, claimedPass.compQr),
  ];
  assert.deepEqual(
    results.map(({ code }) => code),
    [...Array(4).fill('invalid_code'), 'admitted', 'redeemed'],
  );
});

test('neither the Wallet nor a repeated confirm shows the sender a claimed pass', async () => {
  const { sender, friend, quote, link } = await createSentPass();
  await claimLink(friend, link);
  assert.deepEqual(await listPasses(sender), []);
  assert.deepEqual((await sender.post(`/quotes/${quote.id}/confirm`)).passes, []);
});

test('a signed-out preview shows the event and nothing that identifies the pass', async () => {
  const { link } = await createSentPass();
  const { event, ...pass } = await server.anonymous.post('/transfers/preview', link);
  assert.deepEqual([event.title, pass], ['Test Night', { kind: 'girls_night', status: 'active' }]);
});

test('sharing again keeps the link that was already sent', async () => {
  const { sender, pass, link } = await createSentPass();
  assert.equal((await sender.post(`/passes/${pass.id}/transfers`)).code, link.code);
});

test('a link that was taken back stays dead after the pass is sent again', async () => {
  const { sender, friend, pass, link } = await createSentPass();
  await sender.delete(`/passes/${pass.id}/transfers`);
  await sender.post(`/passes/${pass.id}/transfers`);
  await assert.rejects(claimLink(friend, link), { status: 404 });
});

test('a claimed pass cannot be taken back', async () => {
  const { sender, friend, pass, link } = await createSentPass();
  await claimLink(friend, link);
  await assert.rejects(sender.delete(`/passes/${pass.id}/transfers`), { status: 403 });
});

test('a link expires after 7 days, and the Wallet stops showing it', async () => {
  const { sender, friend, link } = await createSentPass({
    event: await buildEventTimes(server, 10 * DAY_MS),
  });
  assert.equal((await listPasses(sender))[0].hasTransferLink, true);
  await advanceClock(server, 7 * DAY_MS);
  await assert.rejects(claimLink(friend, link), { status: 404 });
  assert.equal((await listPasses(sender))[0].hasTransferLink, false);
});

test('a claim refused for age, or by the sender, does not spend the link', async () => {
  const { sender, friend, pass, link } = await createSentPass({ venue: { minAge: 21 } });
  await assert.rejects(claimLink(await signUpUnder21(server), link), { code: 'under_age' });
  await assert.rejects(claimLink(sender, link), { code: 'own_pass' });
  assert.equal((await claimLink(friend, link)).id, pass.id);
});

test('six friends claiming one link leave one holder', async () => {
  const { link } = await createSentPass();
  const friends = await signUpMany(server, 6);
  const responses = await Promise.all(
    friends.map((friend) => friend.request('POST', '/transfers/claim', link)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, ...Array(5).fill(404)]);
  assert.equal((await Promise.all(friends.map(listPasses))).flat().length, 1);
});

test('the refund of a claimed pass goes to the payer, and both are told', async () => {
  const { scenario, sender, friend, pass, quote, link } = await createSentPass();
  await claimLink(friend, link);
  await scenario.manager.post(`/passes/${pass.id}/refund`, { reason: 'Guest asked' });
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
  for (const guest of [sender, friend]) {
    assert.ok((await listMessageTitles(guest)).includes('Pass refunded: Test Night'));
  }
});

test('a refunded pass can be neither claimed nor sent', async () => {
  const { scenario, sender, friend, pass, link } = await createSentPass();
  await scenario.manager.post(`/passes/${pass.id}/refund`, { reason: 'Guest asked' });
  await assert.rejects(claimLink(friend, link), { status: 404 });
  await assert.rejects(sender.post(`/passes/${pass.id}/transfers`), { code: 'not_transferable' });
});

test('a used pass moves the right to order to the friend and never admits again', async () => {
  const { scenario, sender, friend, pass, link } = await createSentPass();
  const menuItem = await addMenuItem(scenario);
  await scanAtDoor(scenario, pass.qr);
  const claimedPass = await claimLink(friend, link);
  assert.equal((await scanAtDoor(scenario, claimedPass.qr)).code, 'already_used');
  assert.equal((await placeOrder(scenario, friend, menuItem)).status, 'fulfilled');
  await assert.rejects(quoteOrder(scenario, sender, menuItem), { code: 'not_checked_in' });
});

test("the door gets links only for a walk-up party's unclaimed passes", async () => {
  const scenario = await createScenario(server);
  const { manager, event } = scenario;
  const entry = await addWalkUp(scenario, 2);
  await manager.post(`/waitlist/${entry.id}/admit`);
  const listLinks = async () =>
    (await manager.post(`/events/${event.id}/door-transfers`, { originId: entry.id })).items;
  const [claimedLink, unclaimedLink] = await listLinks();
  assert.equal((await claimLink(await signUp(server), claimedLink)).status, 'used');
  assert.deepEqual(await listLinks(), [unclaimedLink]);
});
