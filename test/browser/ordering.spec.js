import { MINUTE_MS } from '../../rules/time.js';
import {
  addCheckedInGuest,
  addMenuItem,
  addPassHolder,
  addStaff,
  advanceClock,
  approvePayment,
  chooseOption,
  createScenario,
  expect,
  expectGreenResult,
  expectRedResult,
  expectText,
  fillFields,
  getByRole,
  getGroup,
  getText,
  openTab,
  placeOrder,
  pressButton,
  submitTypedCode,
  test,
} from './support/index.js';

async function createBarScenario(server) {
  const scenario = await createScenario(server);
  const lager = await addMenuItem(scenario);
  const choices = [
    { name: 'Size', options: [{ name: 'Single' }, { name: 'Double', priceDelta: 400 }] },
  ];
  await addMenuItem(scenario, { name: 'Gin', category: 'Spirits', price: 1000, choices });
  return {
    ...scenario,
    lager,
    bar: await addStaff(scenario, 'bar'),
    guest: (await addCheckedInGuest(scenario)).guest,
  };
}

async function openTracker({ server, openPhone }) {
  const scenario = await createBarScenario(server);
  const { order } = await placeOrder(scenario, scenario.guest, scenario.lager);
  return { ...scenario, order, page: await openPhone(scenario.guest, `/tracker/${order.id}`) };
}

function recordNotifications() {
  window.notificationTitles = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.notificationTitles.push(title);
    }
  };
}

test('check 7: when the bar taps Ready, the guest is notified and sees the pickup code', async ({
  server,
  openPhone,
}) => {
  const { guest, bar } = await createBarScenario(server);
  const page = await openPhone(guest, '/order', { permissions: ['notifications'] });
  await page.evaluate(recordNotifications);
  await pressButton(page, 'Add Lager');
  await pressButton(page, 'Add Gin');
  await chooseOption(page, 'Double +$4.00');
  await pressButton(page, 'Add for $14.00');
  await pressButton(page, 'Checkout');
  await chooseOption(page, '10%');
  await fillFields(page, { 'Note for the bar': 'No ice' });
  await expectText(page, '$24.20');
  await approvePayment(page);
  await expect(getByRole(page, 'heading', 'Placed')).toBeVisible();
  const pickupCode = await getText(page, /^[A-Z0-9]{4}$/).textContent();

  const orderCard = getGroup(await openPhone(bar, '/bar'), `Order ${pickupCode}`);
  await expect(orderCard).toContainText(/1 × Lager1 × Gin \(Double\).*No ice/);
  await pressButton(orderCard, 'Ready');

  await expect(getByRole(page, 'heading', 'Ready')).toBeVisible();
  await expectText(page, pickupCode);
  await expect
    .poll(() => page.evaluate(() => window.notificationTitles))
    .toEqual(['Your order is ready']);
  const pushToken = await page.evaluate(() => sessionStorage.getItem('dev-push-token'));
  await expect
    .poll(async () => (await server.desk.get(`/push?token=${pushToken}`)).items[0]?.body)
    .toBe(`Show code ${pickupCode} at the bar.`);
});

test('check 8: a guest who has not checked in sees "Check in to order"', async ({
  server,
  openPhone,
}) => {
  const { guest } = await addPassHolder(await createScenario(server));
  const page = await openPhone(guest, '/');
  await openTab(page, 'Order');
  await expect(getByRole(page, 'heading', 'Check in to order')).toBeVisible();
});

test('check 9: a Girls Night token pours one drink through the camera, and not a second', async ({
  server,
  openPhone,
  openCameraPhone,
}) => {
  const scenario = await createScenario(server);
  const { guest, pass } = await addPassHolder(scenario, { kind: 'girls_night' });
  const guestPage = await openPhone(guest, `/pass/${pass.id}`);
  await chooseOption(guestPage, 'Drink token');

  const page = await openCameraPhone(
    await addStaff(scenario, 'bar'),
    '/bar/comps',
    getByRole(guestPage, 'img', 'Drink token QR code'),
  );
  await expectGreenResult(page, 'One drink on the house');
  await expectText(guestPage, '0 drinks left');

  await submitTypedCode(page, pass.compCode);
  await expectRedResult(page, 'No drinks left');
});

test('after 15 minutes the guest can cancel an unaccepted order', async ({ server, openPhone }) => {
  const { page } = await openTracker({ server, openPhone });
  await advanceClock(server, 15 * MINUTE_MS);
  await pressButton(page, 'Cancel and refund');
  await pressButton(page, 'Cancel order');
  await expectText(page, 'Refunded: Not accepted within 15 minutes');
});

test("the guest sees the bar's reason for cancelling", async ({ server, openPhone }) => {
  const { page, bar, order } = await openTracker({ server, openPhone });
  const barPage = await openPhone(bar, '/bar');
  await pressButton(barPage, `Cancel order ${order.pickupCode}`);
  await chooseOption(barPage, 'Out of stock');
  await pressButton(barPage, 'Cancel and refund');
  await expectText(page, 'Refunded: Out of stock');
});

test('Same again opens Checkout with the last order', async ({ server, openPhone }) => {
  const { page } = await openTracker({ server, openPhone });
  await pressButton(page, 'Same again');
  await expect(getByRole(page, 'button', 'Pay')).toBeEnabled();
  await expectText(page, '1 × Lager');
});

test('a guest sees that the bar has paused orders', async ({ server, openPhone }) => {
  const { guest, bar } = await createBarScenario(server);
  const page = await openPhone(guest, '/order');
  await pressButton(await openPhone(bar, '/bar'), 'Pause');
  await expectText(page, 'The bar has paused phone orders');
});

test('an item that the bar marks out of stock blocks Checkout by name', async ({
  server,
  openPhone,
}) => {
  const { guest, bar } = await createBarScenario(server);
  const page = await openPhone(guest, '/order');
  await pressButton(page, 'Add Lager');
  await pressButton(page, 'Checkout');
  await expectText(page, 'Price locked');
  const stockSwitch = getByRole(await openPhone(bar, '/bar/stock'), 'switch', 'Lager');
  await stockSwitch.click();
  await expect(stockSwitch).not.toBeChecked();

  await pressButton(page, 'Pay');

  await expectText(page, 'Lager is out of stock.');
});
