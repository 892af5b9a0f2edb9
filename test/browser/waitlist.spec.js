import { MINUTE_MS } from '../../rules/time.js';
import {
  addPassHolder,
  addPassType,
  addStaff,
  addWalkUp,
  advanceClock,
  approvePayment,
  chooseOption,
  createScenario,
  expect,
  expectGreenResult,
  expectText,
  getText,
  submitTypedCode,
  fillFields,
  getByRole,
  getGroup,
  joinWaitlist,
  pressButton,
  signUp,
  test,
} from './support/index.js';

async function joinOnScreen(page) {
  await pressButton(page, 'Join waitlist');
  await pressButton(page, 'Join the line');
}

for (const areSocketsBlocked of [false, true]) {
  test(`check 6: position 2 becomes 1 when the first guest is admitted, sockets ${areSocketsBlocked ? 'blocked' : 'open'}`, async ({
    server,
    openPhone,
  }) => {
    const scenario = await createScenario(server);
    const eventPath = `/event/${scenario.event.id}`;
    const { guest } = await addPassHolder(scenario, {
      guest: await signUp(server, { name: 'First Guest' }),
    });
    const firstPage = await openPhone(guest, eventPath);
    await joinOnScreen(firstPage);
    await expectText(firstPage, 'Position 1');
    const secondPage = await openPhone(await signUp(server), 'about:blank');
    if (areSocketsBlocked)
      await secondPage.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await secondPage.goto(eventPath);
    await joinOnScreen(secondPage);
    await expectText(secondPage, 'Position 2');

    const doorPage = await openPhone(await addStaff(scenario, 'door'), '/door/waitlist');
    await pressButton(getGroup(doorPage, 'First Guest'), 'Admit');
    await expectText(firstPage, /^You're in$/);

    await expect(getText(secondPage, 'Position 1')).toBeVisible({ timeout: 5000 });
  });
}

test('a called guest sees a countdown', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  const page = await openPhone(await signUp(server), `/event/${scenario.event.id}`);
  await joinOnScreen(page);
  await expectText(page, 'Position 1');

  await pressButton(await openPhone(scenario.manager, '/door/waitlist'), 'Call next');

  await expectText(page, "It's your turn");
  await expectText(page, /^9:\d\d$/);
});

test('a guest leaves the line', async ({ server, openPhone }) => {
  const page = await openPhone(
    await signUp(server),
    `/event/${(await createScenario(server)).event.id}`,
  );
  await joinOnScreen(page);
  await pressButton(page, 'Leave');
  await pressButton(page, 'Leave the line');
  await expectText(page, 'You are no longer in this line.');
});

test('a walk-up party pays by card and is admitted', async ({ server, openPhone }) => {
  const scenario = await createScenario(server, { event: { doorPrice: 1500 } });
  const page = await openPhone(scenario.manager, '/door/waitlist');
  await pressButton(page, 'Walk-up');
  await fillFields(page, { Name: 'Red Coat' });
  await pressButton(page, 'More people');
  await pressButton(page, 'Add to the line');

  await pressButton(page, 'Admit');
  await expectText(page, '$30.00 to pay');
  await pressButton(page, 'Card');
  await pressButton(page, 'Approve');

  await expectText(page, '2 / 900 inside');
});

test('the door puts a no-show back in line', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  await addWalkUp(scenario);
  const page = await openPhone(scenario.manager, '/door/waitlist');
  await pressButton(page, 'No-show');
  await expectText(page, 'Nobody is waiting');

  await chooseOption(page, 'Recent');
  await pressButton(page, 'Put back');

  await chooseOption(page, 'In line');
  await expect(getByRole(page, 'button', 'Admit')).toBeVisible();
});

test('a waiting guest upgrades a Cover pass and passes the party ahead', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  const { guest, pass } = await addPassHolder(scenario);
  await addPassType(scenario, { kind: 'bypass', basePrice: 3000 });
  await addWalkUp(scenario);
  await joinWaitlist(scenario, guest);
  const page = await openPhone(guest, `/waitlist/${scenario.event.id}`);
  await expectText(page, 'About 4 min, or skip for $10.00');

  await pressButton(page, 'Skip with Bypass for $10.00');
  await approvePayment(page);
  await expect(getByRole(page, 'button', /Bypass pass/)).toContainText('Active');

  const doorPage = await openPhone(scenario.manager, '/door');
  await submitTypedCode(doorPage, pass.code);
  await expectGreenResult(doorPage, 'Bypass');
});

test("Event detail shows the wait and the room once the door's admissions measure them", async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server, { venue: { capacity: 10 } });
  for (let partyCount = 0; partyCount < 3; partyCount += 1) await addWalkUp(scenario);
  const page = await openPhone(null, `/event/${scenario.event.id}`);
  await expectText(page, 'Parties in line');
  await expect(page.getByText(/\d+ min|\d+%/)).toHaveCount(0);

  const doorPage = await openPhone(scenario.manager, '/door/waitlist');
  for (const insideCount of [1, 2]) {
    await getByRole(doorPage, 'button', 'Admit').first().click();
    await pressButton(doorPage, /Free entry/);
    await expect(getByRole(doorPage, 'button', 'Admit')).toHaveCount(3 - insideCount);
    await advanceClock(server, 5 * MINUTE_MS);
  }

  await page.reload();
  await expectText(page, '10 min');
  await expectText(page, '20%');
});
