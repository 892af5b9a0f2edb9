import { readFile } from 'node:fs/promises';
import {
  addPassHolder,
  addStaff,
  chooseOption,
  createScenario,
  expect,
  expectText,
  fillFields,
  getByRole,
  openTab,
  pressButton,
  requestCodeOnScreen,
  signUp,
  test,
} from './support/index.js';

const PASSWORD = 'correct horse';

async function signInWithPassword(page, { user }, password = PASSWORD) {
  await chooseOption(page, 'Use a password');
  await fillFields(page, { 'E-mail': user.email, Password: password });
  await getByRole(page, 'textbox', 'Password').press('Enter');
}

async function openWalletThenExpire({ server, openPhone }) {
  const { guest } = await addPassHolder(await createScenario(server));
  const page = await openPhone(guest, '/wallet');
  await expect(getByRole(page, 'button', /Cover pass/)).toBeVisible();
  await guest.post('/auth/sign-out');
  await expectText(page, 'You were signed out.');
  return page;
}

test('signing in with a password leads to the role home', async ({ server, openPhone }) => {
  const { manager } = await createScenario(server, { manager: { password: PASSWORD } });
  const page = await openPhone(null, '/auth/sign-in');
  await signInWithPassword(page, manager);
  await expect(getByRole(page, 'heading', 'Test Club')).toBeVisible();
});

test('a wrong password is a message beside the field', async ({ server, openPhone }) => {
  const page = await openPhone(null, '/auth/sign-in');
  await signInWithPassword(page, await signUp(server, { password: PASSWORD }), 'wrong horse');
  await expectText(page, "That e-mail and password don't match.");
});

test('a password is reset with a code', async ({ server, openPhone }) => {
  const { email } = (await signUp(server)).user;
  const page = await openPhone(null, '/auth/sign-in');
  await chooseOption(page, 'Use a password');
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Set or reset my password');

  await fillFields(page, {
    Code: await requestCodeOnScreen(server, page, email, 'Send a reset code'),
    'New password': PASSWORD,
  });
  await pressButton(page, 'Continue');

  await expect(getByRole(page, 'button', 'Inbox')).toBeVisible();
  expect(
    (await server.anonymous.post('/auth/password', { email, password: PASSWORD })).user.email,
  ).toBe(email);
});

test('Profile shows a saved phone number', async ({ server, openPhone }) => {
  const page = await openPhone(await signUp(server), '/profile');
  await pressButton(page, /Edit profile/);
  await fillFields(page, { Phone: '+1 212 555 0100' });
  await pressButton(page, 'Save');
  await expectText(page, '+1 212 555 0100');
});

test('a 401 returns to sign-in and keeps the Wallet', async ({ server, openPhone }) => {
  const page = await openWalletThenExpire({ server, openPhone });
  await pressButton(page, 'Back');
  await pressButton(page, /Cover pass/);
  await expect(getByRole(page, 'img', 'Cover pass QR code')).toBeVisible();
});

test("the next account on the phone never sees the last one's Wallet", async ({
  server,
  openPhone,
}) => {
  const page = await openWalletThenExpire({ server, openPhone });
  await page.route('**/api/wallet', (route) => route.abort());

  await signInWithPassword(page, await signUp(server, { password: PASSWORD }));

  await expectText(page, "You're offline");
  await expect(getByRole(page, 'button', /Cover pass/)).toHaveCount(0);
});

test('signing out wipes the phone', async ({ server, openPhone }) => {
  const { guest, pass } = await addPassHolder(await createScenario(server));
  const page = await openPhone(guest, '/wallet');
  await expect(getByRole(page, 'button', /Cover pass/)).toBeVisible();

  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');

  const secretPattern = new RegExp([pass.code, guest.token, guest.user.email].join('|'));
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toMatch(secretPattern);
});

test('a guest downloads their data', async ({ server, openPhone }) => {
  const guest = await signUp(server);
  const page = await openPhone(guest, '/account/privacy');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, /Download my data/);
  expect(JSON.parse(await readFile(await (await downloadPromise).path())).profile.email).toBe(
    guest.user.email,
  );
});

test('deleting an account warns about unused passes, then ends it', async ({
  server,
  openPhone,
}) => {
  const { guest } = await addPassHolder(await createScenario(server));
  const page = await openPhone(guest, '/profile');
  await pressButton(page, /^Delete account/);
  await expectText(page, 'You have 1 unused pass');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');

  await expect(getByRole(page, 'heading', 'Handstamp')).toBeVisible();
  expect((await guest.request('GET', '/me')).status).toBe(401);
});

test('a last manager must hand the venue over before deleting their account', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  await addStaff(scenario, 'door');
  const page = await openPhone(scenario.manager, '/account/delete');
  await expect(getByRole(page, 'button', 'Delete my account')).toBeDisabled();

  await pressButton(page, 'Hand over');
  await pressButton(page, 'Make manager');

  await expect(getByRole(page, 'button', 'Delete my account')).toBeEnabled();
});

test('an open sheet does not cover the sign-in screen that a 401 opens', async ({
  server,
  openPhone,
}) => {
  const { guest, pass } = await addPassHolder(await createScenario(server));
  const page = await openPhone(guest, `/pass/${pass.id}`);
  await pressButton(page, 'Send to a friend');
  await expect(page.getByRole('dialog')).toBeVisible();

  await guest.post('/auth/sign-out');

  await expectText(page, 'You were signed out.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
