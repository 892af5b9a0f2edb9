import { addAssignedPromoter } from '../support/office.js';
import {
  addPassType,
  addStaff,
  approvePayment,
  createScenario,
  expect,
  expectText,
  fillFields,
  getByRole,
  getGroup,
  getText,
  pressButton,
  purchasePass,
  signUp,
  signUpOnScreen,
  test,
} from './support/index.js';

async function openAssignedDashboard({ server, openPhone }) {
  const scenario = await createScenario(server);
  await addPassType(scenario);
  const promoter = await addStaff(scenario, 'promoter', { commissionPct: 10 });
  await pressButton(
    await openPhone(scenario.manager, `/manage/event/${scenario.event.id}`),
    'Assign: Test promoter',
  );
  return {
    ...scenario,
    dashboard: await openPhone(promoter, '/promoter', {
      permissions: ['clipboard-read', 'clipboard-write'],
    }),
  };
}

async function buyTwoPasses(page) {
  await pressButton(page, 'More passes');
  await expectText(page, '2 × Cover pass');
  await approvePayment(page);
  await expect(getByRole(page, 'button', /Cover pass/)).toHaveCount(2);
}

test("check 10: two passes bought through a promoter's link while signed out owe 4.00", async ({
  server,
  openPhone,
}) => {
  const { dashboard } = await openAssignedDashboard({ server, openPhone });
  await pressButton(dashboard, 'Copy link');
  await expectText(dashboard, 'Copied');

  const page = await openPhone(
    null,
    await dashboard.evaluate(() => navigator.clipboard.readText()),
  );
  await pressButton(page, 'Buy Cover');
  await signUpOnScreen(server, page, 'Linked Guest');
  await buyTwoPasses(page);

  await expect(getGroup(dashboard, 'Test Night')).toContainText('2Tickets sold$4.00Owed');
});

test('check 10: two passes bought with a typed promoter code owe 4.00', async ({
  server,
  openPhone,
}) => {
  const { dashboard, event } = await openAssignedDashboard({ server, openPhone });
  const code = await getText(dashboard, /^[A-Z0-9]{6}$/).textContent();

  const page = await openPhone(await signUp(server), `/event/${event.id}`);
  await pressButton(page, 'Add a promoter code');
  await fillFields(page, { 'Promoter code': `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase() });
  await pressButton(page, 'Apply code');
  await pressButton(page, 'Buy Cover');
  await buyTwoPasses(page);

  await expect(getGroup(dashboard, 'Test Night')).toContainText('2Tickets sold$4.00Owed');
});

test('a guest can go on without a promoter code that is refused', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  await addPassType(scenario);
  const page = await openPhone(await signUp(server), `/event/${scenario.event.id}?promo=NOSUCH`);
  await pressButton(page, 'Buy Cover');
  await expectText(page, "That promoter code isn't valid");

  await pressButton(page, 'Remove');

  await buyTwoPasses(page);
});

test("a payout that the manager records appears in the promoter's ledger", async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  const promoter = await addAssignedPromoter(scenario);
  await purchasePass(server, await signUp(server), await addPassType(scenario), {
    promoterCode: promoter.assignment.code,
  });
  const managerPage = await openPhone(
    scenario.manager,
    `/manage/assignment/${promoter.assignment.id}`,
  );

  await pressButton(managerPage, 'Record a payout');
  await fillFields(managerPage, { Amount: '1,50' });
  await pressButton(managerPage, 'Record it');
  await expectText(managerPage, 'Payout recorded');

  await expectText(
    await openPhone(promoter, `/promoter/${promoter.assignment.id}/ledger`),
    '$2.00 earned, $1.50 paid out',
  );
});
