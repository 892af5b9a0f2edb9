import {
  addMenuItem,
  addPassHolder,
  addSeatedBooking,
  addTable,
  approvePayment,
  createScenario,
  expect,
  expectGreenResult,
  expectText,
  fillFields,
  getByRole,
  getGroup,
  getText,
  openTab,
  pressButton,
  signUp,
  submitTypedCode,
  test,
} from './support/index.js';

async function orderChampagne(page) {
  await pressButton(page, 'Order to the booth');
  await pressButton(page, 'Add Champagne');
  await pressButton(page, 'Checkout');
}

test('a table night: book, seat, order past the credit, deliver and close', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  await addMenuItem(scenario, { name: 'Champagne', price: 12_000, boothOnly: true });
  const staffPage = await openPhone(scenario.manager, '/manage/tables');
  await pressButton(staffPage, 'New table');
  await fillFields(staffPage, { 'Minimum spend': '100' });
  await pressButton(staffPage, 'Save table');
  await expectText(staffPage, '$100.00 minimum');

  const page = await openPhone(await signUp(server), `/event/${scenario.event.id}`);
  await pressButton(page, 'Book table');
  await expectText(page, 'unspent credit lapses');
  await approvePayment(page);
  await pressButton(page, /Booth 1.*Confirmed/);

  await staffPage.goto('/door');
  await submitTypedCode(staffPage, await getText(page, /^\w{4}-\w{4}$/).textContent());
  await expectGreenResult(staffPage, 'Booth 1, party of 6');

  await orderChampagne(page);
  await expectText(page, '-$100.00');
  await expectText(page, /^\$20\.00$/);
  await approvePayment(page);

  await staffPage.goto('/bar');
  await pressButton(staffPage, 'Ready');
  await expect(getByRole(page, 'heading', 'On its way')).toBeVisible();
  await pressButton(staffPage, 'Delivered');
  await expect(getByRole(page, 'heading', 'Delivered')).toBeVisible();

  await openTab(staffPage, 'Tables');
  await expect(getGroup(staffPage, 'Booth 1')).toContainText('$120.00Spent$0.00Credit left');
  await pressButton(staffPage, 'Close table');
  await pressButton(staffPage, 'Close it');
  await expect(getGroup(staffPage, 'Booth 1')).toContainText('Free');
});

test('a friend joins the booth and spends its credit, and the host sees the meter fall', async ({
  server,
  openPhone,
}) => {
  const scenario = await createScenario(server);
  await addMenuItem(scenario, { name: 'Champagne', price: 12_000, boothOnly: true });
  const { host, booking } = await addSeatedBooking(scenario);
  const hostPage = await openPhone(host, `/booking/${booking.id}`);
  await getByRole(hostPage, 'switch', 'Friends may spend the credit').click();
  await pressButton(hostPage, 'Share the booth');

  const page = await openPhone(
    await signUp(server),
    await getText(hostPage, /\/join\//).textContent(),
  );
  await pressButton(hostPage, 'Close');
  await pressButton(page, 'Join the booth');
  await orderChampagne(page);
  await pressButton(page, 'Confirm');

  await expectText(hostPage, '$180.00 credit left');
});

test('the door seats a VIP at a kept table', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  await addTable(scenario, { label: 'Lounge', vipOnly: true });
  const { guest, pass } = await addPassHolder(scenario, { kind: 'vip' });
  const doorPage = await openPhone(scenario.manager, '/door');

  await submitTypedCode(doorPage, pass.code);
  await pressButton(doorPage, 'Seat VIP');
  await pressButton(doorPage, /Lounge/);

  await expectText(await openPhone(guest, '/order'), 'Test Club · Lounge');
});
