import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import {
  addPassType,
  createScenario,
  purchaseBasket,
  setUpServer,
  signUp,
  signUpMany,
  waitUntil,
} from '../support/index.js';
import {
  createFridayScenario,
  listAllItems,
  pluckField,
  registerDevice,
  signUpPassHolder,
  waitForMail,
  waitForPush,
} from '../support/office.js';

const attemptedTokens = [];
const server = await setUpServer({
  wrapServices: (services) => ({
    ...services,
    push: {
      async send(notification) {
        attemptedTokens.push(notification.token);
        if (notification.token === 'unreachable') throw new Error('Push provider timed out');
        return services.push.send(notification);
      },
    },
  }),
});

/** Returns a pass holder, and `moveEvent`, each call of which sends them one message. */
async function createRecipient() {
  const scenario = await createFridayScenario(server);
  const guest = await signUpPassHolder(scenario, await addPassType(scenario));
  const moveEvent = (minute = 0) =>
    scenario.manager.patch(`/events/${scenario.event.id}`, {
      startsAt: `2031-07-11T23:${String(minute).padStart(2, '0')}`,
    });
  return { guest, moveEvent };
}

async function countDevices(guest) {
  const devices = await server.db.queryRows(
    sql`select id from device_tokens where user_id = ${guest.user.id}`,
  );
  return devices.length;
}

test('the inbox lists every message, newest first, across pages', async () => {
  const { guest, moveEvent } = await createRecipient();
  for (let minute = 0; minute < 52; minute += 1) await moveEvent(minute);
  const messages = await listAllItems(guest, '/me/messages');
  assert.equal(messages.length, 52);
  assert.match(messages[0].body, /23:51/);
  assert.match(messages.at(-1).body, /23:00/);
});

test('marking the inbox as read leaves later messages unread', async () => {
  const { guest, moveEvent } = await createRecipient();
  await moveEvent(1);
  await guest.post('/me/messages/read');
  await moveEvent(2);
  assert.deepEqual(pluckField(await listAllItems(guest, '/me/messages'), 'isRead'), [false, true]);
});

test('a token that the provider reports as invalid is removed, and the other device is served', async () => {
  const { guest, moveEvent } = await createRecipient();
  await registerDevice(guest, 'invalid-token');
  const token = await registerDevice(guest);
  await moveEvent();
  await waitUntil(async () => (await countDevices(guest)) === 1);
  assert.match((await waitForPush(server, token)).title, /New time/);
});

test('retrying one device does not repeat the push on another', async () => {
  const { guest, moveEvent } = await createRecipient();
  const countAttempts = (token) =>
    attemptedTokens.filter((attempted) => attempted === token).length;
  const reachableToken = await registerDevice(guest);
  await registerDevice(guest, 'unreachable');
  await moveEvent();
  await waitUntil(() => countAttempts('unreachable') >= 2);
  assert.equal(countAttempts(reachableToken), 1);
});

test('a token moves to the account that registered it last', async () => {
  const guests = await signUpMany(server, 2);
  await registerDevice(guests[1], await registerDevice(guests[0]));
  assert.deepEqual(await Promise.all(guests.map(countDevices)), [0, 1]);
});

test("signing out removes that device's token", async () => {
  const guest = await signUp(server);
  await registerDevice(guest);
  await guest.post('/auth/sign-out');
  assert.equal(await countDevices(guest), 0);
});

function waitForFailedJob(jobName, recordId) {
  return waitUntil(() =>
    server.db.queryRow(sql`
      select id from graphile_worker.jobs
      where starts_with(key, ${`${jobName}:${recordId}`}) and last_error is not null`),
  );
}

test('a pass bought while mail and push fail is active, and its receipt is sent later', async () => {
  const passType = await addPassType(await createScenario(server));
  const guest = await signUp(server);
  await server.desk.post('/switches', { failMail: true, failPush: true });
  const { passes, paymentId } = await purchaseBasket(server, guest, {
    passTypeId: passType.id,
    quantity: 1,
  });
  assert.equal(passes[0].status, 'active');
  await waitForFailedJob('mailReceipt', paymentId);
  await server.desk.post('/switches', { failMail: false });
  assert.match((await waitForMail(server, guest, /receipt/)).text, /Cover pass/);
});

test('a push that failed is sent later', async () => {
  const { guest, moveEvent } = await createRecipient();
  const token = await registerDevice(guest);
  await server.desk.post('/switches', { failPush: true });
  await moveEvent();
  const [message] = await listAllItems(guest, '/me/messages');
  await waitForFailedJob('pushMessage', message.id);
  await server.desk.post('/switches', { failPush: false });
  assert.equal((await waitForPush(server, token)).title, message.title);
});
