import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { sql } from '../../server/core/sql.js';
import {
  advanceClock,
  fetchSignInCode,
  setClock,
  setUpServer,
  signUp,
  signUpMany,
} from '../support/index.js';
import { assertFieldError, assertFields } from '../support/office.js';

const server = await setUpServer({ settings: { trustedProxies: '127.0.0.1' } });

const PROFILE = { name: 'Sam Lee', dob: '1995-04-12' };
const PASSWORD = 'correct horse';

function createEmail() {
  return `${randomUUID()}@handstamp.test`;
}

/** Posts to /auth/`action` as the caller with that index, each of which has its own IP address. */
function postAuth(action, body, callerIndex = 0) {
  return server.anonymous.post(`/auth/${action}`, body, {
    'x-forwarded-for': `192.0.2.${callerIndex}`,
  });
}

function verifyCode(email, code, fields) {
  return postAuth('verify', { email, code, ...PROFILE, ...fields });
}

async function repeatRequest(requestCount, sendRequest) {
  const results = await Promise.allSettled(
    Array.from({ length: requestCount }, (_value, index) => sendRequest(index)),
  );
  return {
    acceptedCount: results.filter((result) => result.status === 'fulfilled').length,
    limitedCount: results.filter((result) => result.reason?.status === 429).length,
  };
}

async function requestNewCode() {
  const email = createEmail();
  return { email, code: await fetchSignInCode(server, email) };
}

test('a code works once, even when it is sent several times at once', async () => {
  const { email, code } = await requestNewCode();
  const { acceptedCount } = await repeatRequest(4, () => verifyCode(email, code));
  assert.equal(acceptedCount, 1);
});

test('a code works after 9 minutes', async () => {
  const { email, code } = await requestNewCode();
  await advanceClock(server, 9 * MINUTE_MS);
  assert.equal((await verifyCode(email, code)).user.email, email);
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await requestNewCode();
  await advanceClock(server, 10 * MINUTE_MS);
  await assertFieldError(verifyCode(email, code), 'code');
});

test('a code does not work for another address', async () => {
  const { code } = await requestNewCode();
  await assertFieldError(verifyCode(createEmail(), code), 'code');
});

test('a resend leaves the earlier code valid', async () => {
  const { email, code } = await requestNewCode();
  await fetchSignInCode(server, email);
  assert.equal((await verifyCode(email, code)).user.email, email);
});

test('the address ignores case and spaces, and the code ignores spaces and dashes', async () => {
  const { email, code } = await requestNewCode();
  const { user } = await verifyCode(
    ` ${email.toUpperCase()} `,
    `${code.slice(0, 3)} - ${code.slice(3)}`,
  );
  assert.equal(user.email, email);
});

test('a new address without name and dob does not spend the code', async () => {
  const { email, code } = await requestNewCode();
  await assert.rejects(postAuth('verify', { email, code }), { code: 'profile_required' });
  assert.equal((await verifyCode(email, code)).isNewUser, true);
});

test('sign-up is refused until the 18th birthday', async () => {
  await setClock(server, '2031-07-11T12:00:00Z');
  const { email, code } = await requestNewCode();
  await assertFieldError(verifyCode(email, code, { dob: '2013-07-12' }), 'dob');
  assert.equal((await verifyCode(email, code, { dob: '2013-07-11' })).user.dob, '2013-07-11');
});

test('signing in again cannot change the date of birth', async () => {
  const { user } = await signUp(server);
  const secondDevice = await signUp(server, { email: user.email, dob: '1980-01-01' });
  assertFields(secondDevice.user, { id: user.id, dob: user.dob });
});

test('wrong guesses count across resends', async () => {
  const { email } = await requestNewCode();
  await repeatRequest(5, () => verifyCode(email, 'wrong'));
  await assert.rejects(verifyCode(email, await fetchSignInCode(server, email)), { status: 429 });
});

test('the guess limit resets after 15 minutes', async () => {
  const email = createEmail();
  await repeatRequest(6, () => verifyCode(email, 'wrong'));
  await advanceClock(server, 15 * MINUTE_MS);
  assert.equal((await signUp(server, { email })).user.email, email);
});

test("a stranger's guesses do not lock the owner out", async () => {
  const { email, code } = await requestNewCode();
  const { limitedCount } = await repeatRequest(40, () =>
    postAuth('verify', { email, code: 'wrong' }, 1),
  );
  assert.equal(limitedCount, 35);
  assert.equal((await verifyCode(email, code)).user.email, email);
});

test('a stranger who changes addresses within one IPv6 subnet does not lock the owner out', async () => {
  const { email, code } = await requestNewCode();
  await repeatRequest(30, (index) =>
    server.anonymous.post(
      '/auth/verify',
      { email, code: 'wrong' },
      { 'x-forwarded-for': `2001:db8::${index}` },
    ),
  );
  assert.equal((await verifyCode(email, code)).user.email, email);
});

test('guesses from many callers stop at the cap per address', async () => {
  const email = createEmail();
  const { limitedCount } = await repeatRequest(30, (index) =>
    postAuth('verify', { email, code: 'wrong' }, index),
  );
  assert.equal(limitedCount, 5);
});

test('code requests are allowed again as soon as the requested codes expire', async () => {
  const email = createEmail();
  const { acceptedCount } = await repeatRequest(25, (index) => postAuth('code', { email }, index));
  assert.equal(acceptedCount, 20);
  await advanceClock(server, 10 * MINUTE_MS);
  await assert.doesNotReject(postAuth('code', { email }));
});

test('used codes do not count towards the request limit', async () => {
  const email = createEmail();
  for (let index = 0; index < 5; index += 1) await signUp(server, { email });
  await assert.doesNotReject(signUp(server, { email }));
});

test('password guesses are cut off without blocking sign-in by code', async () => {
  const { email } = (await signUp(server, { password: PASSWORD })).user;
  await repeatRequest(10, () => postAuth('password', { email, password: 'wrong' }));
  await assert.rejects(postAuth('password', { email, password: PASSWORD }), { status: 429 });
  await assert.doesNotReject(verifyCode(email, await fetchSignInCode(server, email)));
});

for (const action of ['code', 'verify', 'password']) {
  test(`/auth/${action} does not reveal whether an address has an account`, async () => {
    const { user } = await signUp(server, { password: PASSWORD });
    const [known, unknown] = await Promise.all(
      [user.email, createEmail()].map((email) =>
        server.anonymous.request('POST', `/auth/${action}`, {
          email,
          code: 'wrong',
          password: 'wrong password',
        }),
      ),
    );
    assertFields(known, { status: unknown.status, body: unknown.body });
  });
}

test('a password matches in either Unicode form', async () => {
  const password = 'crème brûlée';
  const { user } = await signUp(server, { password: password.normalize('NFC') });
  const session = await postAuth('password', {
    email: user.email,
    password: password.normalize('NFD'),
  });
  assert.equal(session.user.id, user.id);
});

test('a reset replaces the password and signs out other devices', async () => {
  const oldDevice = await signUp(server, { password: PASSWORD });
  const { email } = oldDevice.user;
  await signUp(server, { email, password: 'new password' });
  await assert.rejects(oldDevice.get('/me'), { status: 401 });
  await assertFieldError(postAuth('password', { email, password: PASSWORD }), 'password');
  await assert.doesNotReject(postAuth('password', { email, password: 'new password' }));
});

test('sign-ins with the old password that race a reset leave no session', async () => {
  const { id, email } = (await signUp(server, { password: PASSWORD })).user;
  const code = await fetchSignInCode(server, email);
  await Promise.all([
    verifyCode(email, code, { password: 'new password' }),
    repeatRequest(10, () => postAuth('password', { email, password: PASSWORD })),
  ]);
  const sessions = await server.db.queryRows(
    sql`select created_at from sessions where user_id = ${id}`,
  );
  assert.equal(sessions.length, 1);
});

test('concurrent requests each get their own session, and an unknown token gets none', async () => {
  const guests = await signUpMany(server, 20);
  const headers = { authorization: 'Bearer unknown' };
  const replies = await Promise.all(
    guests.flatMap((guest) => [
      server.anonymous.request('GET', '/me', undefined, headers),
      guest.request('GET', '/me'),
    ]),
  );
  assert.deepEqual(
    replies.map(({ status, body }) => body.id ?? status),
    guests.flatMap((guest) => [401, guest.user.id]),
  );
});
