import { addAssignedPromoter } from '../support/office.js';
import {
  addCheckedInGuest,
  addMenuItem,
  addPassHolder,
  addPassType,
  addWalkUp,
  approvePayment,
  createScenario,
  expect,
  expectText,
  fillFields,
  fillVenue,
  getByRole,
  getText,
  joinWaitlist,
  loseNextReply,
  pressButton,
  publishEvent,
  purchasePass,
  signUp,
  test,
} from './support/index.js';

test('a cash sale whose confirm failed is still recorded after the next sale starts', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  await addMenuItem(scenario);
  const page = await openPhone(scenario.manager, '/bar/register');
  await page.route('**/confirm', (route) => route.abort());
  await pressButton(page, /^Lager/);
  await pressButton(page, 'Cash');
  await pressButton(page, 'Cash taken');
  await pressButton(page, 'Start the next sale');

  await page.unroute('**/confirm');

  await expectText(page, 'The earlier payment went through.');
  expect(
    (await scenario.manager.get(`/events/${scenario.event.id}/register-sales`)).items,
  ).toHaveLength(1);
});

test('an order paid just before leaving Checkout leaves the basket', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  await addMenuItem(scenario);
  const page = await openPhone((await addCheckedInGuest(scenario)).guest, '/order');
  await page.route('**/confirm', (route) => route.abort());
  await pressButton(page, 'Add Lager');
  await pressButton(page, 'Checkout');
  await approvePayment(page);
  await expectText(page, 'Confirming payment');
  await pressButton(page, 'Back');

  await page.unroute('**/confirm');

  await expect(getByRole(page, 'button', /^Order \w{4}/)).toBeVisible();
  await expect(getByRole(page, 'button', 'Checkout')).toHaveCount(0);
});

test('a double tap on Admit admits one party', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  for (let partyCount = 0; partyCount < 2; partyCount += 1)
    await joinWaitlist(scenario, (await addPassHolder(scenario)).guest);
  const page = await openPhone(scenario.manager, '/door/waitlist');
  const admitButtons = getByRole(page, 'button', 'Admit');

  await admitButtons.first().dblclick({ delay: 70 });

  await expect(admitButtons).toHaveCount(1);
  await expect(admitButtons).toBeEnabled();
  await expectText(page, '1 / 900 inside');
});

test('after a lost Admit reply the door is not asked to collect again', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server, { event: { doorPrice: 2000 } });
  await addWalkUp(scenario);
  const page = await openPhone(scenario.manager, '/door/waitlist');
  await loseNextReply(page, '**/admit');
  await pressButton(page, 'Admit');
  await pressButton(page, 'Cash');
  await pressButton(page, 'Cash taken');
  await expectText(page, 'Walk Up is no longer in line');
});

test('a payout that is retried after a lost reply is recorded once', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  const { assignment } = await addAssignedPromoter(scenario);
  await purchasePass(server, await signUp(server), await addPassType(scenario), {
    promoterCode: assignment.code,
  });
  const page = await openPhone(scenario.manager, `/manage/assignment/${assignment.id}`);
  await loseNextReply(page, '**/payouts');
  await pressButton(page, 'Record a payout');
  await fillFields(page, { Amount: '0.50' });
  await pressButton(page, 'Record it');
  await expectText(page, 'No connection');

  await pressButton(page, 'Record it');

  await expectText(page, 'Payout recorded');
  expect((await scenario.manager.get(`/assignments/${assignment.id}`)).paid).toBe(50);
});

test('the door learns that the venue is full before it takes cash', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server, { event: { doorPrice: 2000 } });
  await fillVenue(scenario);
  const page = await openPhone(scenario.manager, '/door/desk');
  await expectText(page, 'Venue full. Admit anyway?');
  await expect(getByRole(page, 'button', 'Cash')).toBeDisabled();
});

test('when its event is cancelled, the door is asked instead of moved to another', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  const page = await openPhone(scenario.manager, '/door');
  await expectText(page, '0 / 900 inside');
  await publishEvent(scenario, { title: 'Side Room' });

  await scenario.manager.post(`/events/${scenario.event.id}/cancel`);

  await expect(getText(page, 'has ended or was cancelled')).toBeVisible({ timeout: 40_000 });
});

test('a failing server does not look like a quiet night', async ({ server, openPhone }) => {
  const page = await openPhone((await createScenario(server)).manager, '/bar');
  await expectText(page, 'No open orders');
  await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await expectText(page, "Not updating. We can't reach Handstamp right now.");
});

test("a form that the browser's Back closed keeps what was typed, until it is saved", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone((await createScenario(server)).manager, '/manage/menu');
  await pressButton(page, 'New item');
  await fillFields(page, { Name: 'Half typed', Price: '7' });
  await page.goBack();

  await pressButton(page, 'New item');
  await pressButton(page, 'Save item');
  await expect(getByRole(page, 'switch', 'Half typed')).toContainText('$7.00');

  await pressButton(page, 'New item');
  await expect(getByRole(page, 'textbox', 'Name')).toHaveValue('');
});

test("the browser's Back after paying returns to the event", async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  await addPassType(scenario);
  const page = await openPhone(await signUp(server), `/event/${scenario.event.id}`);
  await pressButton(page, 'Buy Cover');
  await approvePayment(page);
  await expect(getByRole(page, 'heading', 'Wallet')).toBeVisible();
  await page.goBack();
  await expectText(page, '99 left');
});
