import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import { fetchSignInCode, signUp, waitUntil } from '../support/index.js';
import { runWithRowLock } from '../support/rowLock.js';
import { spawnServer } from '../support/serverProcess.js';
import { PRODUCTION_ENTRY_URL, startProductionStack } from './productionStack.js';

const REQUIRED_SETTINGS = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'PORT'];
const EMPTY_ENVIRONMENT = Object.fromEntries(REQUIRED_SETTINGS.map((name) => [name, undefined]));

function isRefusingConnections(server) {
  return server.anonymous.get('/health').then(
    () => false,
    (error) => error.cause?.code === 'ECONNREFUSED',
  );
}

test('the server names every missing setting and exits', async () => {
  const serverProcess = spawnServer(PRODUCTION_ENTRY_URL, EMPTY_ENVIRONMENT);
  assert.equal(await serverProcess.waitForExit(), 1);
  const problems = REQUIRED_SETTINGS.map((name) => `${name} is not set`);
  assert.equal(serverProcess.getOutput(), `Invalid settings: ${problems.join('; ')}.\n`);
});

test('the server names a port that is out of range', async () => {
  const serverProcess = spawnServer(PRODUCTION_ENTRY_URL, { ...EMPTY_ENVIRONMENT, PORT: '70000' });
  await serverProcess.waitForExit();
  assert.match(serverProcess.getOutput(), /PORT must be a port number/);
});

test('the production server has no dev routes', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const { url } = await stack.startServer();
  for (const path of ['mail', 'push', 'billing/purchase', 'billing/charges', 'clock', 'switches']) {
    for (const method of ['GET', 'POST']) {
      const response = await fetch(`${url}/dev/${path}`, { method });
      assert.equal(response.status, 404, `${method} /dev/${path}`);
    }
  }
});

test('two servers that start together apply each migration once', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const servers = await Promise.all([stack.startServer(), stack.startServer()]);

  const migrations = await stack.db.queryRows(sql`select name from migrations order by name`);
  const fileNames = await readdir(new URL('migrations', PRODUCTION_ENTRY_URL));
  assert.deepEqual(
    migrations.map(({ name }) => `${name}.sql`),
    fileNames.sort(),
  );
  for (const server of servers) {
    assert.deepEqual(await server.anonymous.get('/health'), { ready: true });
  }
});

test('SIGTERM finishes a request in flight and then exits with 0', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const server = await stack.startServer();
  const guest = await signUp(server);
  let profilePromise;
  let exitPromise;

  const lockQuery = sql`select from users where id = ${guest.user.id} for update`;
  await runWithRowLock(stack.databaseUrl, lockQuery, async (waitForBlockedQuery) => {
    profilePromise = guest.patch('/me', { name: 'Renamed Guest' });
    await waitForBlockedQuery();
    exitPromise = server.serverProcess.stop('SIGTERM');
    await waitUntil(() => isRefusingConnections(server));
  });

  assert.equal((await profilePromise).name, 'Renamed Guest');
  assert.equal(await exitPromise, 0);
});

test('the log holds no address, code, password or token', async (testContext) => {
  const stack = await startProductionStack(testContext);
  const server = await stack.startServer();
  const email = 'private@handstamp.test';
  const password = 'a private password';
  const code = await fetchSignInCode(server, email);
  const profile = { name: 'Test Guest', dob: '1995-04-12' };
  const { token } = await server.anonymous.post('/auth/verify', {
    email,
    code,
    password,
    ...profile,
  });
  await server.serverProcess.stop('SIGTERM');

  // A timestamp or process id can contain any six digits.
  const log = server.serverProcess.getOutput().replaceAll(/"(time|pid)":\d+/g, '');
  assert.deepEqual(
    [email, code, password, token].filter((secret) => log.includes(secret)),
    [],
  );
});
