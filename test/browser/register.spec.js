import {
  addMenuItem,
  addStaff,
  createScenario,
  expectText,
  fillFields,
  pressButton,
  test,
} from './support/index.js';

async function ringUpLager({ server, openPhone }) {
  const scenario = await createScenario(server);
  await addMenuItem(scenario);
  const page = await openPhone(await addStaff(scenario, 'bar'), '/bar/register');
  await pressButton(page, /^Lager/);
  return { ...scenario, page };
}

async function openLatestReceipt(page) {
  await expectText(page, 'Sale complete');
  await pressButton(page, 'Recent sales');
  await pressButton(page, /1 × Lager/);
}

test('a one-drink card sale takes three taps and has a receipt', async ({ server, openPhone }) => {
  const { page } = await ringUpLager({ server, openPhone });
  await pressButton(page, 'Card');
  await pressButton(page, 'Approve');
  await openLatestReceipt(page);
  await expectText(page, 'Total, paid by card');
});

test('a declined card keeps the sale on the register', async ({ server, openPhone }) => {
  const { page } = await ringUpLager({ server, openPhone });
  await pressButton(page, 'Card');
  await pressButton(page, 'Decline card');
  await expectText(page, "The payment didn't go through");
  await expectText(page, /^1 item$/);
});

test('a cash sale shows the change due', async ({ server, openPhone }) => {
  const { page } = await ringUpLager({ server, openPhone });
  await pressButton(page, 'Cash');
  await fillFields(page, { 'Cash received': '20' });
  await expectText(page, '$12.00');
  await pressButton(page, 'Cash taken');
  await openLatestReceipt(page);
  await expectText(page, 'Total, paid by cash');
});
