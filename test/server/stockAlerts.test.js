import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPassType, createScenario, setUpServer, signUp } from '../support/index.js';
import { listAllItems, signUpPassHolder, waitForMail } from '../support/office.js';

const server = await setUpServer();

async function subscribeToSoldOutPass() {
  const scenario = await createScenario(server);
  const passType = await addPassType(scenario, { stock: 1 });
  const { pass } = await signUpPassHolder(scenario, passType);
  const guest = await signUp(server);
  await guest.put(`/pass-types/${passType.id}/alert`);
  return { ...scenario, passType, pass, guest };
}

async function hasAlert(client, event) {
  return (await client.get(`/events/${event.id}`)).passTypes[0].hasAlert;
}

test('an alert shows only to the guest who asked for it', async () => {
  const { guest, event } = await subscribeToSoldOutPass();
  assert.equal(await hasAlert(guest, event), true);
  assert.equal(await hasAlert(server.anonymous, event), false);
});

test('a refund that returns stock sends the alert', async () => {
  const { manager, guest, event, pass } = await subscribeToSoldOutPass();
  await manager.post(`/passes/${pass.id}/refund`, { reason: 'Ill' });
  const mail = await waitForMail(server, guest, /Cover passes are back/);
  assert.ok(mail.text.includes(`/event/${event.id}`));
});

test('asking twice gives one message when stock is raised, and ends the alert', async () => {
  const { manager, guest, event, passType } = await subscribeToSoldOutPass();
  await guest.put(`/pass-types/${passType.id}/alert`);
  await manager.patch(`/pass-types/${passType.id}`, { stock: 5 });
  await waitForMail(server, guest, /are back/);
  assert.equal((await listAllItems(guest, '/me/messages')).length, 1);
  assert.equal(await hasAlert(guest, event), false);
});

test('a guest withdraws an alert', async () => {
  const { guest, event, passType } = await subscribeToSoldOutPass();
  await guest.delete(`/pass-types/${passType.id}/alert`);
  assert.equal(await hasAlert(guest, event), false);
});

test('stock returned by a cancellation ends the alert without a message', async () => {
  const { manager, guest, event } = await subscribeToSoldOutPass();
  await manager.post(`/events/${event.id}/cancel`);
  assert.equal(await hasAlert(guest, event), false);
  assert.deepEqual(await listAllItems(guest, '/me/messages'), []);
});

test('an alert for a pass in stock is refused', async () => {
  const scenario = await createScenario(server);
  const passType = await addPassType(scenario);
  await assert.rejects(scenario.manager.put(`/pass-types/${passType.id}/alert`), {
    code: 'in_stock',
  });
});
