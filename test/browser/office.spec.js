import { readFile } from 'node:fs/promises';
import { addAssignedPromoter, createFridayScenario } from '../support/office.js';
import {
  addMenuItem,
  addPassHolder,
  addPassType,
  chooseOption,
  createScenario,
  expect,
  expectText,
  fillFields,
  getByRole,
  getGroup,
  joinWaitlist,
  placeOrder,
  pressButton,
  purchasePass,
  scanAtDoor,
  signUp,
  test,
  waitForRefund,
} from './support/index.js';

async function cancelEventOnScreen(openPhone, { manager, event }, expectedSummary) {
  const page = await openPhone(manager, `/manage/event/${event.id}`);
  await pressButton(page, 'Cancel event');
  await expectText(page, expectedSummary);
  await pressButton(page, 'Cancel and refund');
  return page;
}

// One 20.00 pass through a promoter, one 8.00 order with a 1.00 tip, and one party that left the line.
async function playSmallNight(server) {
  const scenario = await createFridayScenario(server, { venue: { name: 'Club <b>Bold</b>' } });
  const { assignment } = await addAssignedPromoter(scenario);
  const guest = await signUp(server);
  await joinWaitlist(scenario, guest);
  await guest.delete(`/events/${scenario.event.id}/waitlist/me`);
  await scanAtDoor(
    scenario,
    (
      await purchasePass(server, guest, await addPassType(scenario), {
        promoterCode: assignment.code,
      })
    ).qr,
  );
  await placeOrder(scenario, guest, await addMenuItem(scenario, { name: 'Märzen' }), { tip: 100 });
  return { ...scenario, guest };
}

test('check 11: cancelling an event refunds its active passes and tells their holders', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  const holders = [await addPassHolder(scenario), await addPassHolder(scenario)];

  const managerPage = await cancelEventOnScreen(
    openPhone,
    scenario,
    'This refunds $40.00 and tells 2 people.',
  );

  await expectText(managerPage, '2 of 2 refunds sent');
  for (const { guest } of holders) {
    const page = await openPhone(guest, '/account/inbox');
    await pressButton(page, /Test Night is cancelled/);
    await expect(getByRole(page, 'button', /Cover pass/)).toContainText('Refunded');
  }
});

test('the manager sees a stuck refund and retries it', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  await addPassHolder(scenario);
  await server.desk.post('/switches', { failRefunds: true });
  const page = await cancelEventOnScreen(openPhone, scenario, 'This refunds $20.00');
  await pressButton(page, 'Retry now');
  await expectText(page, 'Retrying now');

  await server.desk.post('/switches', { failRefunds: false });

  await expectText(page, '1 of 1 refund sent');
});

test('the manager finds a sale by name and refunds its pass', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  const { quote } = await addPassHolder(scenario, {
    guest: await signUp(server, { name: 'Zoë Okoye' }),
  });
  await addPassHolder(scenario);
  const page = await openPhone(scenario.manager, '/manage/sales');
  await fillFields(page, { 'Name, e-mail, code or receipt': 'zoe' });
  await expect(getByRole(page, 'button', /Cover pass/)).toHaveCount(1);

  await pressButton(page, /Cover pass/);
  await pressButton(page, 'Refund pass');
  await chooseOption(page, 'Guest asked');
  await pressButton(page, 'Confirm');

  await expectText(page, 'Refunded: Guest asked');
  expect((await waitForRefund(server, quote)).refunded).toBe(2000);
});

test('Analytics draws the five charts and what the line cost', async ({ server, openPhone }) => {
  const page = await openPhone((await playSmallNight(server)).manager, '/manage/analytics');
  const expectBar = (chartTitle, barName) =>
    expect(getGroup(page, chartTitle).getByRole('img')).toHaveAccessibleName(barName);

  await expectBar('Revenue per night', 'Fri 11 Jul: $28.00');
  await expectBar('Entries per hour', '22:00: 1');
  await expect(getGroup(page, 'Pass mix')).toContainText('Cover1 sold · 100% · $20.00');
  await expectBar('Average order value', 'Fri 11 Jul: $8.00');
  await expect(getGroup(page, 'Promoter sales')).toContainText(
    '1 sold · $20.00 · $2.00 commission',
  );
  await expectBar('What the line cost', '22:00: 1');
});

test('the night report accounts for the night and prints names as text', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone((await playSmallNight(server)).manager, '/manage/report');
  await expect(getGroup(page, 'From charges to revenue')).toContainText(
    'Charged$29.00Less refunds$0.00Less tips$1.00Revenue$28.00',
  );

  await pressButton(page, 'Print');

  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText(
    'Night report: Club <b>Bold</b>',
  );
});

test('the sales export downloads as UTF-8 with a byte order mark', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone((await playSmallNight(server)).manager, '/manage/report');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Sales');
  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toMatch(
    /^\uFEFFNight,[^]*1 × Märzen/,
  );
});

test("a guest's history has a receipt for each purchase", async ({ server, openPhone }) => {
  const page = await openPhone((await playSmallNight(server)).guest, '/account/history');
  await expect(getByRole(page, 'button', /Cover pass/)).toContainText('$20.00');
  await pressButton(page, /Märzen/);
  await expectText(page, /Receipt \d+ · Fri 11 Jul 2031, 22:1\d/);
});
