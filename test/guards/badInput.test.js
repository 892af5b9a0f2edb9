import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import { setClock } from '../support/index.js';
import { createRandom, TEST_SEED } from '../support/random.js';
import { listBadInputs } from './badInputs.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import { allowedCallersByRoute } from './expectedAccess.js';
import { createFixture, createImage } from './fixture.js';
import { setUpServerWithRoutes } from './routeTable.js';
import { callRoute, listValidInputs } from './validRequests.js';

const { server, routes } = await setUpServerWithRoutes();
const fixture = await createFixture(server);
const snapshot = await createDatabaseSnapshot(server.db);
beforeEach(() => setClock(server, fixture.createdAt));

async function callAndRestore(route, input) {
  const [callerName] = allowedCallersByRoute.get(route.name);
  const { status, body } = await callRoute(fixture.callers[callerName], route, input);
  const changedTables = await snapshot.listChangedTables();
  if (changedTables.length > 0) await snapshot.restoreTables();
  // The sign-in limits would otherwise refuse the next inputs before the handler reads them.
  if (route.path.startsWith('/auth/')) await server.db.execute(sql`delete from attempt_counters`);
  return { status, body, changedTables };
}

function findProblem({ status, body, changedTables }) {
  if (status >= 500) return `status ${status}`;
  if (status < 400) return null;
  if (!body.code || !body.message) return `status ${status} without a code and message`;
  return changedTables.length > 0 ? `status ${status} changed ${changedTables}` : null;
}

for (const route of routes) {
  test(`${route.name} refuses bad input without a 5xx or a change`, async () => {
    const random = createRandom(`${TEST_SEED} ${route.name}`);
    const problems = [];
    for (const validInput of listValidInputs(fixture, route)) {
      const { status, body } = await callAndRestore(route, validInput);
      assert.ok(status < 300, `The valid input got status ${status}: ${body.message}`);
      for (const { description, input } of listBadInputs(route, validInput, random)) {
        const problem = findProblem(await callAndRestore(route, input));
        if (problem) problems.push(`${description}: ${problem}`);
      }
    }
    assert.deepEqual(problems, []);
  });
}

const BAD_IMAGE_BUILDERS = {
  'a text file': () => Buffer.from('not an image'),
  'an SVG': () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
  'a truncated PNG': async () => (await createImage(500, 500)).subarray(0, 200),
  'a 64-megapixel PNG': () => createImage(8000, 8000),
};

for (const [description, buildImage] of Object.entries(BAD_IMAGE_BUILDERS)) {
  test(`${description} is refused as a photo`, async () => {
    const imageBase64 = (await buildImage()).toString('base64');
    await assert.rejects(
      fixture.manager.post(`/venues/${fixture.venue.id}/photos`, { imageBase64 }),
      {
        status: 400,
        code: 'invalid_input',
      },
    );
    assert.deepEqual(await snapshot.listChangedTables(), []);
  });
}
