import { MINUTE_MS } from '../../rules/time.js';
import {
  addPassHolder,
  addPassType,
  advanceClock,
  approvePayment,
  createScenario,
  expect,
  expectText,
  getByRole,
  getGroup,
  listPassStatuses,
  pressButton,
  signUp,
  test,
} from './support/index.js';

async function openCheckout({ server, openPhone }, { venue, passType: passTypeFields } = {}) {
  const scenario = await createScenario(server, { venue });
  const passType = await addPassType(scenario, passTypeFields);
  const guest = await signUp(server);
  const page = await openPhone(guest, `/event/${scenario.event.id}`);
  await pressButton(page, /^Buy /);
  await expectText(page, /Price locked for (10:00|9:\d\d)/);
  return { ...scenario, passType, guest, page };
}

test('check 2: a bought Bypass pass is active in the Wallet, with a QR code', async ({
  server,
  openPhone,
}) => {
  const { page } = await openCheckout({ server, openPhone }, { passType: { kind: 'bypass' } });

  await approvePayment(page);

  await expect(getByRole(page, 'button', /Bypass pass/)).toContainText('Active');
  await pressButton(page, /Bypass pass/);
  await expect(getByRole(page, 'img', 'Bypass pass QR code')).toBeVisible();
});

test('check 5: with 5 of 10 sold, a dynamic 20.00 shows as 25.00', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  await addPassHolder(scenario, { quantity: 5, stock: 10 });
  const managerPage = await openPhone(scenario.manager, `/manage/event/${scenario.event.id}`);
  await pressButton(managerPage, /5 of 10 sold/);
  await getByRole(managerPage, 'switch', 'Dynamic pricing').click();
  await pressButton(managerPage, 'Save pass type');
  await expectText(managerPage, '$25.00');

  const page = await openPhone(null, `/event/${scenario.event.id}`);

  await expect(getGroup(page, 'Cover pass')).toContainText('$25.00');
});

test('Checkout itemises fees for the chosen quantity', async ({ server, openPhone }) => {
  const { page } = await openCheckout({ server, openPhone }, { venue: { feeFixed: 150 } });
  await pressButton(page, 'More passes');
  await expectText(page, /^\$3\.00$/);
  await expectText(page, '$43.00');
});

test('a declined card stays on Checkout, and the same quote can be paid', async ({
  server,
  openPhone,
}) => {
  const { page } = await openCheckout({ server, openPhone });

  await pressButton(page, 'Pay');
  await pressButton(page, 'Decline card');
  await expectText(page, "The payment didn't go through");

  await approvePayment(page);
  await expect(getByRole(page, 'button', /Cover pass/)).toContainText('Active');
});

test('an expired price must be renewed before paying', async ({ server, openPhone }) => {
  const { page } = await openCheckout({ server, openPhone });
  await advanceClock(server, 11 * MINUTE_MS);

  await pressButton(page, 'Pay');
  await expectText(page, 'This price has expired');

  await pressButton(page, 'Get a new price');
  await expectText(page, /Price locked for/);
});

test('tapping Pay four times on a slow API buys one pass', async ({ server, openPhone }) => {
  const { page, guest } = await openCheckout({ server, openPhone });
  await server.desk.post('/switches', { delayMs: 3000 });

  await getByRole(page, 'button', 'Pay').click({ clickCount: 4 });
  await pressButton(page, 'Approve');

  await expect(getByRole(page, 'button', /Cover pass/)).toHaveCount(1);
  expect((await guest.get('/me/receipts')).items).toHaveLength(1);
});

test('while the outcome is unknown, Checkout never offers to pay again, even after a reload', async ({
  server,
  openPhone,
}) => {
  const { page, guest } = await openCheckout({ server, openPhone });
  await page.route('**/confirm', (route) => route.abort());
  await approvePayment(page);
  await expectText(page, 'Confirming payment');

  await page.reload();
  await expect(getByRole(page, 'button', 'Confirming payment')).toBeDisabled();

  await page.unroute('**/confirm');
  await expect(getByRole(page, 'heading', 'Wallet')).toBeVisible();
  expect(await listPassStatuses(guest)).toEqual(['active']);
});

test('a pass that sells out during payment is refunded, with the reason', async ({
  server,
  openPhone,
}) => {
  const { page, manager, passType } = await openCheckout({ server, openPhone });
  await pressButton(page, 'Pay');
  await expectText(page, 'No real money moves');
  await manager.patch(`/pass-types/${passType.id}`, { stock: 0 });

  await pressButton(page, 'Approve');

  await expectText(page, 'Cover passes are sold out. Your $20.00 is being refunded in full.');
});
