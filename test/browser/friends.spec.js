import {
  addPassHolder,
  createScenario,
  expect,
  expectText,
  getByRole,
  getText,
  pressButton,
  signUp,
  signUpOnScreen,
  test,
} from './support/index.js';

async function sendPass({ server, openPhone }) {
  const { guest, pass } = await addPassHolder(await createScenario(server));
  const senderPage = await openPhone(guest, `/pass/${pass.id}`);
  await pressButton(senderPage, 'Send to a friend');
  const url = await getText(senderPage, /\/claim\//).textContent();
  await pressButton(senderPage, 'Close');
  return { senderPage, url };
}

test("a sent pass survives the friend's sign-up and leaves the sender's Wallet", async ({
  server,
  openPhone,
}) => {
  const { senderPage, url } = await sendPass({ server, openPhone });

  const page = await openPhone(null, url);
  await pressButton(page, 'Sign in to claim');
  await signUpOnScreen(server, page, 'New Friend');
  await pressButton(page, 'Claim this pass');

  await expect(getByRole(page, 'button', /Cover pass/)).toContainText('Active');
  await expectText(senderPage, 'Not in your Wallet');
});

test('a link that was taken back claims nothing', async ({ server, openPhone }) => {
  const { senderPage, url } = await sendPass({ server, openPhone });
  await pressButton(senderPage, 'Take it back');
  await expectText(senderPage, 'That link no longer works.');
  await expectText(
    await openPhone(await signUp(server), url),
    'This link has been used, taken back or has expired.',
  );
});

test('a guest is told when a sold-out pass has stock again', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario, { stock: 1 });
  const page = await openPhone(await signUp(server), `/event/${scenario.event.id}`);
  await pressButton(page, 'Tell me');
  await expect(getByRole(page, 'button', 'Stop alert')).toBeVisible();

  await scenario.manager.post(`/passes/${pass.id}/refund`, { reason: 'Guest asked' });

  await page.goto('/account/inbox');
  await pressButton(page, /Cover passes are back/);
  await expect(getByRole(page, 'button', 'Buy Cover')).toBeEnabled();
});
