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

async function subscribeAcrossProcesses(testContext, stack) {
  const [apiServer, socketServer] = await Promise.all([stack.startServer(), stack.startServer()]);
  const { manager, event } = await createScenario(apiServer);
  const socket = io(socketServer.url, {
    transports: ['websocket'],
    auth: { token: manager.token },
  });
  testContext.after(() => socket.close());
  await once(socket, 'subscribed');

  // Hints are not queued, so the change is repeated until the listener has reconnected.
  function waitForHint() {
    const hints = [];
    socket.on('changed', (hint) => hints.push(hint));
    return waitUntil(
      async () => {
        await manager.post(`/events/${event.id}/door/back-in`);
        return hints[0];
      },
      { intervalMs: 200 },
    );
  }

  return { socketServer, waitForHint };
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
  const { socketServer, waitForHint } = await subscribeAcrossProcesses(testContext, stack);

  stack.proxy.startOutage();
  await endOutageAfterFailedSweep(stack, socketServer);

  assert.deepEqual(await waitForHint(), { topic: 'door' });
});

test('live hints resume after connections were lost during LISTEN', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const { socketServer, waitForHint } = await subscribeAcrossProcesses(testContext, stack);
  const droppedListenCount = 4;
  let listenCount = 0;

  stack.proxy.dropQueries((bytes) => {
    if (!bytes.includes('LISTEN "socket.io')) return false;
    listenCount += 1;
    return listenCount <= droppedListenCount;
  });
  stack.proxy.dropConnections();
  await waitUntil(() => listenCount > droppedListenCount);

  assert.deepEqual(await waitForHint(), { topic: 'door' });
  // A leaked listener connection would make the shutdown time out.
  assert.equal(await socketServer.serverProcess.stop('SIGTERM'), 0);
});
