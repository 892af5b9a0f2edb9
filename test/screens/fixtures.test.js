import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpServerWithRoutes } from '../guards/routeTable.js';
import { FIXTURES } from './standIn/fixtures.js';

const { routes } = await setUpServerWithRoutes();

// A reply schema describes the reply before serialization, in which a UTC timestamp is a Date.
function reviveDate(_key, value) {
  return typeof value === 'string' && /^\d{4}-.+Z$/.test(value) ? new Date(value) : value;
}

for (const [routeName, fixture] of Object.entries(FIXTURES)) {
  test(`the fixture for ${routeName} matches the reply schema`, () => {
    const route = routes.find(({ name }) => name === routeName);
    assert.ok(route, `The server has no route ${routeName}`);
    const [[status, replySchema]] = Object.entries(route.schema.response);
    const reply = JSON.parse(JSON.stringify(fixture), reviveDate);

    // Parsing drops unknown fields, so the comparison also fails for a field that the server lacks.
    assert.deepEqual(reply, status === '204' ? null : replySchema.parse(reply));
  });
}
