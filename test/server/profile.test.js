import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpServer, signUp } from '../support/index.js';
import { assertFieldError, assertFields } from '../support/office.js';

const server = await setUpServer();

test('a guest changes their name and phone', async () => {
  const guest = await signUp(server);
  await guest.patch('/me', { name: ' Zoë Peña ', phone: '+1 (212) 555-0142' });
  assertFields(await guest.get('/me'), { name: 'Zoë Peña', phone: '+1 (212) 555-0142' });
});

test('a phone number pasted with direction marks is accepted', async () => {
  const guest = await signUp(server);
  const { phone } = await guest.patch('/me', { phone: '\u202A+41 44 555 01 42\u202C' });
  assert.equal(phone, '+41 44 555 01 42');
});

test('a phone number needs digits', async () => {
  const guest = await signUp(server);
  await assertFieldError(guest.patch('/me', { phone: '(---) ---' }), 'phone');
});

test('an empty phone number removes it', async () => {
  const guest = await signUp(server);
  await guest.patch('/me', { phone: '2125550142' });
  assert.equal((await guest.patch('/me', { phone: '' })).phone, null);
});

test('the date of birth is locked', async () => {
  const guest = await signUp(server);
  await assertFieldError(guest.patch('/me', { dob: '1980-01-01' }), 'dob');
});

test('the profile route sets neither a password nor an address', async () => {
  const guest = await signUp(server);
  const user = await guest.patch('/me', { password: 'new password', email: 'new@handstamp.test' });
  assertFields(user, { hasPassword: false, email: guest.user.email });
});

test('signing out ends only that session', async () => {
  const phone = await signUp(server);
  const tablet = await signUp(server, phone.user);
  await phone.post('/auth/sign-out');
  await assert.rejects(phone.get('/me'), { status: 401 });
  await assert.doesNotReject(tablet.get('/me'));
});

test('signing out other devices keeps this session', async () => {
  const phone = await signUp(server);
  const tablet = await signUp(server, phone.user);
  await phone.delete('/me/other-sessions');
  await assert.rejects(tablet.get('/me'), { status: 401 });
  await assert.doesNotReject(phone.get('/me'));
});
