import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMenuItem,
  addStaff,
  createScenario,
  setUpServer,
  signUp,
  waitUntil,
} from '../support/index.js';
import {
  connectHintListener,
  listTopics,
  openHintSocket,
  waitForHint,
} from '../support/liveHints.js';
import { spawnServer } from '../support/serverProcess.js';
import {
  addCheckedInGuest,
  addPassHolder,
  addSeatedBooking,
  addWalkUp,
  joinBooth,
  joinWaitlist,
  placeOrder,
  scanAtDoor,
} from '../support/nights.js';

const server = await setUpServer();

const DEV_API_ENTRY = new URL('../../dev/server/api.js', import.meta.url);
const OWN_ACCOUNT_TOPICS = ['inbox', 'profile', 'wallet'];

// A later hint to the same socket is the barrier for asserting that earlier ones were not sent.
async function listTopicsSoFar(scenario, guest, listener) {
  await addPassHolder(scenario, { guest });
  await waitForHint(listener, 'wallet');
  return listTopics(listener).filter((topic) => !OWN_ACCOUNT_TOPICS.includes(topic));
}

async function playNight(scenario) {
  const { guest } = await addCheckedInGuest(scenario);
  await placeOrder(scenario, guest, await addMenuItem(scenario));
  await addSeatedBooking(scenario);
  await addWalkUp(scenario);
}

test("a scan hints the holder's Wallet and the door count, with only a topic", async (testContext) => {
  const scenario = await createScenario(server);
  const { guest, pass } = await addPassHolder(scenario);
  const doorListener = await connectHintListener(
    testContext,
    server,
    await addStaff(scenario, 'door'),
  );
  const guestListener = await connectHintListener(testContext, server, guest);
  await scanAtDoor(scenario, pass.qr);
  assert.deepEqual(await waitForHint(guestListener, 'wallet'), { topic: 'wallet' });
  assert.deepEqual(await waitForHint(doorListener, 'door'), { topic: 'door' });
});

for (const [description, createMember, expectedTopics] of [
  ['door staff', (scenario) => addStaff(scenario, 'door'), ['door', 'floor', 'waitlist']],
  ['bar staff', (scenario) => addStaff(scenario, 'bar'), ['floor', 'menu', 'orders']],
  ['promoters', (scenario) => addStaff(scenario, 'promoter', { commissionPct: 10 }), []],
  ['other guests', () => signUp(server), []],
  ["other venues' managers", async () => (await createScenario(server)).manager, []],
]) {
  test(`${description} get only the hints for what they may see`, async (testContext) => {
    const scenario = await createScenario(server);
    const member = await createMember(scenario);
    const listener = await connectHintListener(testContext, server, member);
    await playNight(scenario);
    for (const topic of expectedTopics) await waitForHint(listener, topic);
    assert.deepEqual(await listTopicsSoFar(scenario, member, listener), expectedTopics);
  });
}

test('hints stop for a removed member', async (testContext) => {
  const scenario = await createScenario(server);
  const door = await addStaff(scenario, 'door');
  const listener = await connectHintListener(testContext, server, door);
  await scenario.manager.patch(`/memberships/${door.membership.id}`, { active: false });
  await waitUntil(() => listener.subscriptionCount > 1);
  await playNight(scenario);
  assert.deepEqual(await listTopicsSoFar(scenario, door, listener), []);
});

test('a socket without a valid session is disconnected', async (testContext) => {
  const listener = openHintSocket(testContext, server, 'not-a-token');
  await waitUntil(() => listener.disconnectReason);
  assert.equal(listener.subscriptionCount, 0);
});

test('everyone at a booth gets a hint when its credit changes', async (testContext) => {
  const scenario = await createScenario(server);
  const booth = await addSeatedBooking(scenario);
  const friend = await signUp(server);
  const listener = await connectHintListener(testContext, server, friend);
  await joinBooth(booth, friend);
  await waitForHint(listener, 'wallet');
  listener.hints = [];
  await placeOrder(scenario, booth.host, await addMenuItem(scenario), { destination: 'booth' });
  assert.deepEqual(await waitForHint(listener, 'wallet'), { topic: 'wallet' });
});

test('Admit and Ready reach a guest who is connected to another server process', async (testContext) => {
  const secondProcess = spawnServer(DEV_API_ENTRY, { DATABASE_URL: server.databaseUrl, PORT: '0' });
  testContext.after(() => secondProcess.stop('SIGTERM'));
  const url = await waitUntil(() => secondProcess.getOutput().match(/API: (\S+)\/api/)?.[1]);
  const scenario = await createScenario(server);
  const { guest } = await addCheckedInGuest(scenario);
  const entryAhead = await addWalkUp(scenario);
  const listener = await connectHintListener(testContext, { url }, guest);
  const { order } = await placeOrder(scenario, guest, await addMenuItem(scenario));
  await joinWaitlist(scenario, guest);
  await waitUntil(() => listener.subscriptionCount > 1);
  await Promise.all([waitForHint(listener, 'orders'), waitForHint(listener, 'waitlist')]);
  listener.hints = [];

  await scenario.manager.post(`/waitlist/${entryAhead.id}/admit`);
  assert.deepEqual(await waitForHint(listener, 'waitlist'), { topic: 'waitlist' });
  await scenario.manager.post(`/orders/${order.id}/ready`);
  assert.deepEqual(await waitForHint(listener, 'orders'), { topic: 'orders' });
});
