import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { sql } from '../../server/core/sql.js';
import { createScenario, fetchSignInCode, signUp, waitUntil } from '../support/index.js';
import { startProductionStack } from './productionStack.js';

// Keeps the outage going until the server's background work has run into it.
async function endOutageAfterFailedSweep({ proxy }, { serverProcess }) {
  await waitUntil(() => {
    assert.ok(serverProcess.isRunning(), serverProcess.getOutput());
    return /Sweep \w+ failed/.test(serverProcess.getOutput());
  });
  proxy.endOutage();
}

test('requests get a 503 during an outage and succeed after it', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const guest = await signUp(await stack.startServer());
  const requests = [
    () => guest.get('/health'),
    () => guest.get('/wallet'),
    () => guest.post('/auth/code', { email: guest.user.email }),
  ];

  stack.proxy.startOutage();
  for (const sendRequest of requests) {
    await assert.rejects(sendRequest, { status: 503, code: 'unavailable' });
  }
  stack.proxy.endOutage();
  for (const sendRequest of requests) await assert.doesNotReject(sendRequest);
});

test('jobs resume after an outage that began while one was running', async (testContext) => {
  const email = 'outage@handstamp.test';
  const stack = await startProductionStack(testContext, {
    onMail({ to }) {
      if (to === email) stack.proxy.startOutage();
    },
  });
  const server = await stack.startServer();

  await server.anonymous.post('/auth/code', { email });
  await endOutageAfterFailedSweep(stack, server);

  assert.match(await fetchSignInCode(server, 'later@handstamp.test'), /^\d{6}$/);
});

test('sweeps resume after an outage', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const server = await stack.startServer();
  await createScenario(server);

  stack.proxy.startOutage();
  await stack.db.execute(sql`update events set ends_at = starts_at + interval '1 minute'`);
  await endOutageAfterFailedSweep(stack, server);

  const sweptEvent = await waitUntil(() =>
    stack.db.queryRow(sql`select status from events where status <> 'published'`),
  );
  assert.equal(sweptEvent.status, 'ended');
});

test('live hints reach another process after an outage', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const [server, otherServer] = await Promise.all([stack.startServer(), stack.startServer()]);
  const { manager, event } = await createScenario(server);
  const socket = io(otherServer.url, { transports: ['websocket'], auth: { token: manager.token } });
  testContext.after(() => socket.close());
  await once(socket, 'subscribed');

  stack.proxy.startOutage();
  await endOutageAfterFailedSweep(stack, otherServer);

  const hints = [];
  socket.on('changed', (hint) => hints.push(hint));
  // Hints are not queued, so those sent before the listener has reconnected are lost.
  await waitUntil(
    async () => {
      await manager.post(`/events/${event.id}/door/back-in`);
      return hints.length > 0;
    },
    { intervalMs: 200 },
  );
  assert.deepEqual(hints[0], { topic: 'door' });
});
