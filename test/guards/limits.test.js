import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import pMap from 'p-map';
import { MINUTE_MS } from '../../rules/time.js';
import {
  addPassType,
  addTable,
  advanceClock,
  createScenario,
  purchasePass,
  setUpServer,
  signUp,
  signUpMany,
} from '../support/index.js';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;
const TOO_LARGE = { code: 'too_large', message: 'That is too large to send.' };

const server = await setUpServer();
const scenario = await createScenario(server);
const { manager, venue, event } = scenario;
const importPath = `/events/${event.id}/guestlist/import`;

// Sends only the headers, so a reply shows that the server refused without reading the body.
async function announceBody(path, byteCount) {
  const clientRequest = request(`${server.url}/api${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${manager.token}`,
      'content-type': 'application/json',
      'content-length': byteCount,
    },
  });
  clientRequest.flushHeaders();
  const [response] = await once(clientRequest, 'response');
  const body = await json(response);
  clientRequest.destroy();
  return { status: response.statusCode, body };
}

async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_value, index) => sendRequest(index)),
  );
  const countByStatus = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}

function createNestedObject(depth) {
  return depth === 1 ? {} : { child: createNestedObject(depth - 1) };
}

for (const [description, path, byteCount] of [
  ['a body above 64 KiB', '/quotes', 64 * KIBIBYTE + 1],
  ['a guestlist above 1 MiB', importPath, MEBIBYTE + 1],
  ['a photo above 10 MiB', `/venues/${venue.id}/photos`, 14 * MEBIBYTE],
]) {
  test(`${description} is refused before it is read`, async () => {
    assert.deepEqual(await announceBody(path, byteCount), { status: 413, body: TOO_LARGE });
  });
}

test('a body may be nested 10 levels deep and no more', async () => {
  await assert.doesNotReject(manager.post('/me/messages/read', createNestedObject(10)));
  await assert.rejects(manager.post('/me/messages/read', createNestedObject(11)), {
    status: 413,
    ...TOO_LARGE,
  });
});

test('a body with more than 20,000 entries is refused before validation', async () => {
  await assert.rejects(manager.post(importPath, { entries: Array(400_000).fill(0) }), {
    status: 413,
    ...TOO_LARGE,
  });
});

test('the largest guestlist import is within the body limits', async () => {
  const entries = Array.from({ length: 5000 }, (_value, index) => ({
    guestName: `Guest ${index}`,
    partySize: 1,
  }));
  assert.equal((await manager.post(importPath, { entries })).addedCount, 5000);
});

test('a refusal names at most 100 fields', async () => {
  const { body } = await manager.request('POST', importPath, { entries: Array(5000).fill(0) });
  assert.equal(Object.keys(body.fields).length, 100);
});

test('a rate limit refuses with a code, a message and Retry-After', async () => {
  const guest = await signUp(server);
  assert.deepEqual(await countStatuses(30, () => guest.request('GET', '/me/export')), { 200: 30 });
  const { status, headers, body } = await guest.request('GET', '/me/export');
  assert.equal(status, 429);
  assert.deepEqual(body, { code: 'rate_limited', message: 'Too many requests. Wait a moment.' });
  assert.match(headers.get('retry-after'), /^\d+$/);
});

test("one account's rate limit does not affect another at the same address", async () => {
  const [limitedGuest, otherGuest] = await signUpMany(server, 2);
  assert.deepEqual(await countStatuses(31, () => limitedGuest.request('GET', '/me/export')), {
    200: 30,
    429: 1,
  });
  assert.equal((await otherGuest.request('GET', '/me/export')).status, 200);
});

for (const [path, guess, limit] of [
  ['/auth/verify', { code: '000000' }, 5],
  ['/auth/password', { password: 'wrong password' }, 10],
]) {
  test(`${path} checks ${limit} concurrent guesses in 15 minutes`, async () => {
    const sendGuess = () =>
      server.anonymous.request('POST', path, { email: 'guessed@handstamp.test', ...guess });
    assert.deepEqual(await countStatuses(limit + 10, sendGuess), { 400: limit, 429: 10 });
    await advanceClock(server, 15 * MINUTE_MS + 1000);
    assert.equal((await sendGuess()).status, 400);
  });
}

test('a guest who quotes every table at once holds only one', async () => {
  const tables = await pMap([1, 2, 3, 4, 5, 6], (number) =>
    addTable(scenario, { label: `Booth ${number}` }),
  );
  const [firstGuest, ...otherGuests] = await signUpMany(server, tables.length + 1);
  const quoteTable = (guest, index) =>
    guest.request('POST', '/quotes', {
      eventId: event.id,
      tableId: tables[index].id,
      partySize: 2,
    });

  await countStatuses(tables.length, (index) => quoteTable(firstGuest, index));

  assert.deepEqual(
    await countStatuses(tables.length, (index) => quoteTable(otherGuests[index], index)),
    { 200: 5, 409: 1 },
  );
});

test('1,000 guests behind one address all sign up, browse and buy a pass', async () => {
  const passType = await addPassType(scenario, { stock: 1000 });
  async function browseAndPurchase(guest) {
    await server.anonymous.get('/events');
    return purchasePass(server, guest, passType);
  }
  const passes = await pMap(await signUpMany(server, 1000), browseAndPurchase, { concurrency: 32 });
  assert.equal(passes.filter((pass) => pass.status === 'active').length, 1000);
});
