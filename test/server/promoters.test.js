import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addPassType,
  addStaff,
  createScenario,
  publishEvent,
  purchaseBasket,
  setUpServer,
  signUp,
} from '../support/index.js';
import {
  addAssignedPromoter,
  assertFieldError,
  assertFields,
  getEventAnalytics,
  getNightReport,
  listAllItems,
  listExportRows,
} from '../support/office.js';

const server = await setUpServer();

async function sellWithPromoterCode({ quantity = 2, basePrice = 2000, venue } = {}) {
  const scenario = await createScenario(server, { venue });
  const promoter = await addAssignedPromoter(scenario);
  const passType = await addPassType(scenario, { basePrice });
  const guest = await signUp(server, { name: 'Zelda Buyer' });
  const quoteBody = {
    passTypeId: passType.id,
    quantity,
    promoterCode: ` ${promoter.assignment.code.toLowerCase()}`,
  };
  const { passes } = await purchaseBasket(server, guest, quoteBody);
  return {
    ...scenario,
    promoter,
    guest,
    passes,
    quoteBody,
    assignmentPath: `/assignments/${promoter.assignment.id}`,
  };
}

async function getDashboardRow(promoter) {
  return (await promoter.get('/promoter/events')).items[0];
}

test('two passes at 20.00 and 10% show 4.00 owed', async () => {
  const { promoter, event } = await sellWithPromoterCode();
  assertFields(await getDashboardRow(promoter), { eventId: event.id, sold: 2, owed: 400 });
});

test('fees earn no commission', async () => {
  const { promoter } = await sellWithPromoterCode({ venue: { feePct: 10, feeFixed: 150 } });
  assert.equal((await getDashboardRow(promoter)).owed, 400);
});

test('three passes at 10.05 and 10% are 3.03 on every screen and export', async () => {
  const scenario = await sellWithPromoterCode({ quantity: 3, basePrice: 1005 });
  assert.equal((await getDashboardRow(scenario.promoter)).owed, 303);
  assert.equal(
    (await scenario.manager.get(`/events/${scenario.event.id}/promoters`)).items[0].owed,
    303,
  );
  assert.equal((await getEventAnalytics(scenario)).promoterSales[0].earned, 303);
  assert.equal((await getNightReport(scenario)).commission, 303);
  assert.equal((await listExportRows(scenario, 'commissions'))[0].Owed, '3.03');
});

test('a new rate applies only to later purchases', async () => {
  const { manager, promoter, guest, quoteBody } = await sellWithPromoterCode();
  await manager.patch(`/memberships/${promoter.membership.id}`, { commissionPct: 25 });
  await purchaseBasket(server, guest, quoteBody);
  assert.equal((await getDashboardRow(promoter)).owed, 400 + 1000);
});

test('a refund reverses its commission', async () => {
  const { manager, promoter, passes } = await sellWithPromoterCode();
  await manager.post(`/passes/${passes[0].id}/refund`, { reason: 'Ill' });
  assertFields(await getDashboardRow(promoter), { sold: 1, owed: 200 });
});

test('a payout lowers what is owed', async () => {
  const { manager, promoter, assignmentPath } = await sellWithPromoterCode();
  await manager.post(`${assignmentPath}/payouts`, { amount: 150 });
  assertFields(await getDashboardRow(promoter), { earned: 400, paid: 150, owed: 250 });
});

test('a payout that is repeated under one attemptId is recorded once', async () => {
  const { manager, promoter, assignmentPath } = await sellWithPromoterCode();
  await Promise.all(
    ['first', 'first', 'second'].map((attemptId) =>
      manager.post(`${assignmentPath}/payouts`, { amount: 100, attemptId }),
    ),
  );
  assert.equal((await getDashboardRow(promoter)).paid, 200);
});

test('concurrent payouts never exceed what is owed', async () => {
  const { manager, promoter, assignmentPath } = await sellWithPromoterCode();
  await Promise.allSettled(
    Array.from({ length: 4 }, () => manager.post(`${assignmentPath}/payouts`, { amount: 300 })),
  );
  assert.equal((await getDashboardRow(promoter)).paid, 300);
});

test('a promoter cannot record a payout', async () => {
  const { promoter, assignmentPath } = await sellWithPromoterCode();
  await assert.rejects(promoter.post(`${assignmentPath}/payouts`, { amount: 1 }), { status: 403 });
});

test('promoter and manager read the same ledger, whose pages add up to what is owed', async () => {
  const { manager, promoter, guest, quoteBody, assignmentPath } = await sellWithPromoterCode({
    quantity: 6,
  });
  for (let index = 0; index < 9; index += 1) await purchaseBasket(server, guest, quoteBody);
  const { owed } = await manager.post(`${assignmentPath}/payouts`, { amount: 150 });
  const entries = await listAllItems(promoter, `${assignmentPath}/ledger`);
  assert.deepEqual(entries, await listAllItems(manager, `${assignmentPath}/ledger`));
  assert.deepEqual([entries.reduce((sum, entry) => sum + entry.amount, 0), owed], [11_850, 11_850]);
});

test('a promoter sees nothing about a buyer', async () => {
  const { promoter, guest, passes, assignmentPath } = await sellWithPromoterCode();
  const visibleText = JSON.stringify([
    await getDashboardRow(promoter),
    await promoter.get(`${assignmentPath}/ledger`),
  ]);
  const privateValues = [guest.user.id, guest.user.name, guest.user.email, passes[0].code];
  assert.deepEqual(
    privateValues.filter((value) => visibleText.includes(value)),
    [],
  );
});

test("a promoter cannot read another promoter's figures", async () => {
  const scenario = await sellWithPromoterCode();
  const otherPromoter = await addAssignedPromoter(scenario);
  await assert.rejects(otherPromoter.get(scenario.assignmentPath), { status: 403 });
  await assert.rejects(otherPromoter.get(`${scenario.assignmentPath}/ledger`), { status: 403 });
});

test('unassigning disables the code and keeps the commission', async () => {
  const { manager, promoter, guest, quoteBody, assignmentPath } = await sellWithPromoterCode();
  await manager.delete(assignmentPath);
  await assert.rejects(guest.post('/quotes', quoteBody), { code: 'invalid_promoter_code' });
  assertFields(await getDashboardRow(promoter), { active: false, owed: 400 });
});

test('assigning again keeps the code', async () => {
  const { manager, event, promoter } = await sellWithPromoterCode();
  const { code } = await manager.post(`/events/${event.id}/promoters`, {
    membershipId: promoter.membership.id,
  });
  assert.equal(code, promoter.assignment.code);
});

test('a code is valid only for its own event', async () => {
  const scenario = await sellWithPromoterCode();
  const checkCode = (event) =>
    server.anonymous.post(`/events/${event.id}/promoter-code-check`, {
      code: scenario.promoter.assignment.code,
    });
  await assert.doesNotReject(checkCode(scenario.event));
  await assert.rejects(checkCode(await publishEvent(scenario)), { code: 'invalid_promoter_code' });
});

test("another venue's promoter cannot be assigned", async () => {
  const { membership } = await addStaff(await createScenario(server), 'promoter');
  const { manager, event } = await createScenario(server);
  await assertFieldError(
    manager.post(`/events/${event.id}/promoters`, { membershipId: membership.id }),
    'membershipId',
  );
});
