import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

/**
 * Defines the node:test tests that a server push adapter must pass. Call it from a test file.
 *
 * push                     The adapter: `{ send }`.
 * failingPush              The same adapter, configured so that its provider is unavailable.
 * device                   `{ token, platform }` of a registered device.
 * invalidToken             A token that the provider reports as unregistered.
 * listDeliveries(token)    Resolves to the `{ title, body, path }` that the provider accepted for it.
 */
export function definePushContractTests({
  push,
  failingPush,
  device,
  invalidToken,
  listDeliveries,
}) {
  function createContent(fields) {
    return {
      title: `Order ready ${randomUUID()}`,
      body: 'Café Zoë: "K7QM" is ready 🍸',
      path: '/wallet',
      ...fields,
    };
  }

  test('send delivers the title, body and path once, unchanged', async () => {
    const content = createContent();
    await push.send({ ...device, ...content });
    const deliveries = (await listDeliveries(device.token))
      .filter(({ title }) => title === content.title)
      .map(({ title, body, path }) => ({ title, body, path }));
    assert.deepEqual(deliveries, [content]);
  });

  for (const path of ['/wallet', null]) {
    test(`send reports sent for a notification whose path is ${path}`, async () => {
      const { status } = await push.send({ ...device, ...createContent({ path }) });
      assert.equal(status, 'sent');
    });
  }

  test('send reports invalid_token for an unregistered device', async () => {
    const { status } = await push.send({ ...device, ...createContent(), token: invalidToken });
    assert.equal(status, 'invalid_token');
  });

  test('send rejects when the provider is unavailable, so that the job is retried', async () => {
    await assert.rejects(async () => failingPush.send({ ...device, ...createContent() }));
  });
}
