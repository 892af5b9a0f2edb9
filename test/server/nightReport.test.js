import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addMenuItem,
  addPassType,
  addStaff,
  addTable,
  createScenario,
  createVenue,
  payQuote,
  purchaseBasket,
  scanCode,
  setUpServer,
  signUp,
} from '../support/index.js';
import { placeOrder } from '../support/nights.js';
import {
  assertFields,
  createFridayScenario,
  getEventAnalytics,
  getNightReport,
  listExportRows,
  pluckFields,
  signUpAdmittedGuest,
  signUpPassHolder,
} from '../support/office.js';

const server = await setUpServer();

/**
 * With a 2.00 fee and 10% tax: two passes (one refunded, one used), a 330.00 table, an 11.00 order
 * with a 1.00 tip, an 11.00 cash sale at the register and a card sale at the door.
 */
async function playNight() {
  const scenario = await createFridayScenario(server, { venue: { feeFixed: 200, taxPct: 10 } });
  const { manager, event } = scenario;
  const passType = await addPassType(scenario, { kind: 'girls_night' });
  // The door charges the price of this Cover pass.
  await addPassType(scenario);
  const menuItem = await addMenuItem(scenario, { price: 1100 });
  const table = await addTable(scenario, { minSpend: 33_000 });

  const refundedGuest = await signUpPassHolder(scenario, passType);
  await manager.post(`/passes/${refundedGuest.pass.id}/refund`, { reason: 'Ill' });
  const guest = await signUpAdmittedGuest(scenario, passType);
  await placeOrder(scenario, guest, menuItem, { tip: 100 });
  await purchaseBasket(server, guest, { eventId: event.id, tableId: table.id, partySize: 2 });

  const bar = await addStaff(scenario, 'bar');
  await bar.post(`/events/${event.id}/comps`, { code: guest.pass.compQr, attemptId: randomUUID() });
  const items = [{ menuItemId: menuItem.id, qty: 1 }];
  await payQuote(
    server,
    bar,
    await bar.post(`/events/${event.id}/register-quotes`, { items, tender: 'cash' }),
  );
  const door = await addStaff(scenario, 'door');
  await payQuote(
    server,
    door,
    await door.post(`/events/${event.id}/door-quotes`, { quantity: 1, tender: 'card' }),
  );
  return scenario;
}

function getOverview({ manager, venue }) {
  return manager.get(`/venues/${venue.id}/overview`);
}

test('revenue is sales with fees, less refunds, without tips', async () => {
  const { totals } = await getNightReport(await playNight());
  assert.deepEqual(totals, {
    saleCount: 6,
    charged: 41_900,
    refunded: 2200,
    net: 39_700,
    tips: 100,
    revenue: 39_600,
    fees: 400,
    tax: 3600,
  });
});

test('the report splits money by category, tender and staff member', async () => {
  const { categories, tenders, staff } = await getNightReport(await playNight());
  assert.deepEqual(pluckFields(categories, 'category', 'revenue'), [
    ['passes', 2200],
    ['tables', 33_000],
    ['bar', 2200],
    ['door', 2200],
  ]);
  assert.deepEqual(pluckFields(tenders, 'tender', 'net'), [
    ['card', 38_600],
    ['cash', 1100],
  ]);
  assert.deepEqual(pluckFields(staff, 'name', 'net', 'cash'), [
    ['Test bar', 1100, 1100],
    ['Test door', 2200, 0],
  ]);
});

test('the report counts entries and comps', async () => {
  assertFields(await getNightReport(await playNight()), { entryCount: 2, compCount: 1 });
});

test('analytics and the sales export give the same revenue as the report', async () => {
  const scenario = await playNight();
  const rows = await listExportRows(scenario, 'sales');
  assert.equal(
    rows.reduce((sum, row) => sum + Number(row.Revenue), 0),
    396,
  );
  assert.equal((await getEventAnalytics(scenario)).totals.revenue, 39_600);
});

test('table credit counts once, when it is paid', async () => {
  const scenario = await createScenario(server);
  const host = await signUp(server);
  const table = await addTable(scenario);
  const { booking } = await purchaseBasket(server, host, {
    eventId: scenario.event.id,
    tableId: table.id,
    partySize: 2,
  });
  await scanCode(scenario.manager, scenario.event, booking.qr);
  await placeOrder(scenario, host, await addMenuItem(scenario), { destination: 'booth' });
  const { totals, creditSpent } = await getNightReport(scenario);
  assert.deepEqual([totals.revenue, creditSpent], [30_000, 800]);
});

test("the overview shows tonight's live figures", async () => {
  const { tonight } = await getOverview(await playNight());
  assertFields(tonight[0], { inside: 2, waitlistLength: 0, openOrderCount: 1, revenue: 39_600 });
});

test('the setup steps ignore deleted menu items and removed staff', async () => {
  const manager = await signUp(server);
  const scenario = { server, manager, venue: await createVenue(manager) };
  await manager.delete(`/menu-items/${(await addMenuItem(scenario)).id}`);
  const { membership } = await addStaff(scenario, 'door');
  await manager.patch(`/memberships/${membership.id}`, { active: false });
  assert.deepEqual((await getOverview(scenario)).setup, {
    eventId: null,
    hasPassType: false,
    hasPublished: false,
    hasMenu: false,
    hasStaff: false,
  });
});
