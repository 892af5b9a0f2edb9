import {
  addPassHolder,
  addStaff,
  addWalkUp,
  chooseOption,
  createScenario,
  expect,
  expectGreenResult,
  expectRedResult,
  expectText,
  fillFields,
  getByRole,
  loseNextReply,
  openTab,
  pressButton,
  publishEvent,
  signUp,
  submitTypedCode,
  test,
} from './support/index.js';

async function openScanner({ server, openPhone }, fields) {
  const scenario = await createScenario(server, fields);
  const holder = await addPassHolder(scenario, {
    guest: await signUp(server, { name: 'Nora Vance' }),
  });
  return { scenario, ...holder, page: await openPhone(await addStaff(scenario, 'door'), '/door') };
}

test("check 3: the Wallet's QR scans green through the camera, then red as already used", async ({
  server,
  openPhone,
  openCameraPhone,
}) => {
  const scenario = await createScenario(server);
  const { guest, pass } = await addPassHolder(scenario, { kind: 'bypass' });
  const guestPage = await openPhone(guest, `/pass/${pass.id}`);

  const page = await openCameraPhone(
    await addStaff(scenario, 'door'),
    '/door',
    getByRole(guestPage, 'img', 'Bypass pass QR code'),
  );
  await expectGreenResult(page, /Test Guest.*Bypass/);

  // The code stays in view until the result has shrunk, and is still sent only once.
  await expectText(page, 'Last scan: Test Guest');
  expect((await scenario.manager.get(`/events/${scenario.event.id}/scans`)).items).toHaveLength(1);

  await openTab(page, 'Waitlist');
  await openTab(page, 'Scanner');
  await expectRedResult(page, /Already used at \d\d:\d\d/);
});

test('check 4: a pass for another event is red with "Wrong event"', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  const { pass } = await addPassHolder(scenario);
  await publishEvent(scenario, { title: 'Side Room' });
  const page = await openPhone(await addStaff(scenario, 'door'), '/door');
  await pressButton(page, /Side Room/);

  await submitTypedCode(page, pass.code);

  await expectRedResult(page, 'Wrong event');
});

test('a valid pass is green straight after a bad code', async ({ server, openPhone }) => {
  const { page, pass } = await openScanner({ server, openPhone });
  await submitTypedCode(page, 'hello');
  await expectRedResult(page, 'Not a valid code');
  await submitTypedCode(page, pass.code.toLowerCase());
  await expectGreenResult(page, 'Nora Vance');
});

test('a scan whose reply was lost is green on retry', async ({ server, openPhone }) => {
  const { page, pass } = await openScanner({ server, openPhone });
  await loseNextReply(page, '**/scans');
  await submitTypedCode(page, pass.code);
  await expectRedResult(page, 'No connection');

  await pressButton(getByRole(page, 'alert', 'Scan refused'), 'Try again');

  await expectGreenResult(page, 'Nora Vance');
  await expectText(page, '1 / 900 inside');
});

test('the door can admit a Cover pass ahead of the line', async ({ server, openPhone }) => {
  const { page, pass, scenario } = await openScanner({ server, openPhone });
  await addWalkUp(scenario);
  await submitTypedCode(page, pass.code);
  await expectRedResult(page, '1 party ahead');
  await pressButton(page, 'Admit anyway');
  await expectGreenResult(page, 'Nora Vance');
});

test('without camera permission the scanner says how to allow it', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone((await createScenario(server)).manager, '/door', {
    permissions: [],
  });
  await expectText(page, "Open this site's settings");
  await expect(getByRole(page, 'textbox', 'Type a code')).toBeVisible();
});

test('a guest who is turned away is refunded, told and taken off the count', async ({
  server,
  openPhone,
}) => {
  const { page, pass, guest } = await openScanner({ server, openPhone });
  const guestPage = await openPhone(guest, '/account/inbox');
  await submitTypedCode(page, pass.code);

  await pressButton(page, 'Turn away');
  await chooseOption(page, 'No valid ID');
  await pressButton(page, 'Turn away and refund');

  await expectText(guestPage, /No valid ID.*refunded/);
  await expectText(page, '0 / 900 inside');
});

test('the door finds and admits a pass by name', async ({ server, openPhone }) => {
  const { page } = await openScanner({ server, openPhone });
  await openTab(page, 'Desk');
  await chooseOption(page, 'Find a pass');
  await fillFields(page, { 'Name or e-mail': 'vance' });
  await pressButton(page, 'Admit');
  await expectGreenResult(page, 'Nora Vance');
});

test('the door sells entry for cash', async ({ server, openPhone }) => {
  const { page } = await openScanner({ server, openPhone });
  await openTab(page, 'Desk');
  await pressButton(page, 'More people');
  await pressButton(page, 'Cash');
  await pressButton(page, 'Cash taken');
  await expectText(page, '2 / 900 inside');
});

test('Out, Back in and a correction change the count', async ({ server, openPhone }) => {
  const { page } = await openScanner({ server, openPhone }, { venue: { capacity: 40 } });
  await pressButton(page, /0 \/ 40 inside/);
  await fillFields(page, { 'People inside': '40' });
  await pressButton(page, 'Save count');
  await pressButton(page, 'Out');
  await expectText(page, '39 / 40 inside');
  await pressButton(page, 'Back in');
  await expectText(page, '40 / 40 full');
});
