import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createUserClient, setClock } from '../support/index.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import { allowedCallersByRoute } from './expectedAccess.js';
import { createFixture } from './fixture.js';
import { setUpServerWithRoutes } from './routeTable.js';
import { callRoute, listValidInputs } from './validRequests.js';

// Requests that pass the access rule and are then refused because of the fixture's state.
const CONFLICT_BY_REQUEST = {
  'manager DELETE /me': '409 last_manager',
  'foreignManager DELETE /me': '409 last_manager',
  'owner POST /orders/:id/cancel': '409 too_early',
  'otherGuest POST /events/:id/waitlist': '409 already_in_line',
};
// Answers 404 to an allowed caller who is not in line; only otherGuest is.
const OWN_ENTRY_PATH = '/events/:id/waitlist/me';

const { server, routes } = await setUpServerWithRoutes();
const fixture = await createFixture(server);
const snapshot = await createDatabaseSnapshot(server.db);
beforeEach(() => setClock(server, fixture.createdAt));

function getExpectedOutcome(route, callerName) {
  if (!allowedCallersByRoute.get(route.name).includes(callerName)) {
    return callerName === 'signedOut' ? '401 signed_out' : '403 forbidden';
  }
  if (route.path === OWN_ENTRY_PATH && callerName !== 'otherGuest') return '404 not_found';
  return CONFLICT_BY_REQUEST[`${callerName} ${route.name}`] ?? 'accepted';
}

async function getActualOutcome(route, client) {
  const [input] = listValidInputs(fixture, route);
  const { status, body } = await callRoute(client, route, input);
  const changedTables = await snapshot.listChangedTables();
  if (changedTables.length > 0) await snapshot.restoreTables();
  if (status < 300) return 'accepted';
  return [status, body.code, ...changedTables.map((name) => `changed:${name}`)].join(' ');
}

test('the access table lists exactly the routes of the server', () => {
  assert.deepEqual(
    routes.map((route) => route.name).sort(),
    [...allowedCallersByRoute.keys()].sort(),
  );
});

for (const route of routes.filter(({ name }) => allowedCallersByRoute.has(name))) {
  test(`${route.name} accepts only its allowed callers`, async () => {
    const actual = {};
    const expected = {};
    for (const [callerName, client] of Object.entries(fixture.callers)) {
      actual[callerName] = await getActualOutcome(route, client);
      expected[callerName] = getExpectedOutcome(route, callerName);
    }
    assert.deepEqual(actual, expected);
  });
}

test('an unknown token is signed out', async () => {
  const client = createUserClient(server, { token: 'unknown' });
  await assert.rejects(client.get('/me'), { status: 401, code: 'signed_out' });
});

test('HEAD follows the rule of its GET route', async () => {
  const response = await fetch(`${server.url}/api/wallet`, { method: 'HEAD' });
  assert.equal(response.status, 401);
});
