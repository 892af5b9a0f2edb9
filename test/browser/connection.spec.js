import {
  addPassHolder,
  createScenario,
  expect,
  expectRedResult,
  expectText,
  getByRole,
  getText,
  listPassStatuses,
  pressButton,
  signUp,
  submitTypedCode,
  test,
} from './support/index.js';

async function openWallet({ server, openPhone }) {
  const scenario = await createScenario(server);
  const holder = await addPassHolder(scenario);
  const page = await openPhone(holder.guest, '/wallet');
  await expect(getByRole(page, 'button', /Cover pass/)).toBeVisible();
  return { ...scenario, ...holder, page };
}

test('check 12: in airplane mode the Wallet shows its QR and the scanner says "No connection"', async ({
  server,
  openPhone,
}) => {
  const { page, manager, guest, pass } = await openWallet({ server, openPhone });
  const doorPage = await openPhone(manager, '/door');
  await expectText(doorPage, '0 / 900 inside');
  await page.context().setOffline(true);
  await doorPage.context().setOffline(true);

  await pressButton(page, /Cover pass/);
  await expect(getByRole(page, 'img', 'Cover pass QR code')).toBeVisible();
  await submitTypedCode(doorPage, pass.code);
  await expectRedResult(doorPage, 'No connection');

  // The refused scan is not sent when the connection returns.
  await doorPage.context().setOffline(false);
  await expect(getText(doorPage, 'Offline. Showing saved data.')).toHaveCount(0);
  expect(await listPassStatuses(guest)).toEqual(['active']);
});

test('an unreachable API shows a banner over saved data, also after a restart', async ({
  server,
  openPhone,
}) => {
  const { page } = await openWallet({ server, openPhone });
  await server.desk.post('/switches', { offline: true });
  await page.reload();
  await expectText(page, 'Offline. Showing saved data.');
  await expect(getByRole(page, 'button', /Cover pass/)).toBeVisible();
});

test('a slow API shows a spinner over saved data', async ({ server, openPhone }) => {
  const { page } = await openWallet({ server, openPhone });
  await server.desk.post('/switches', { delayMs: 4000 });
  await expectText(page, 'Updating…');
  await expect(getByRole(page, 'button', /Cover pass/)).toBeVisible();
});

test("a refusal shows the server's message on the same screen", async ({ server, openPhone }) => {
  const page = await openPhone(
    await signUp(server),
    `/waitlist/${(await createScenario(server)).event.id}`,
  );
  await expect(getByRole(page, 'button', 'Join the line')).toBeVisible();
  await server.desk.post('/switches', { refuse: true });
  await pressButton(page, 'Join the line');
  await expectText(page, 'The server refused this request.');
});
