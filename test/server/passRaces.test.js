import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import {
  addPassType,
  createScenario,
  publishEvent,
  setUpServer,
  signUp,
  signUpMany,
  waitForRefund,
} from '../support/index.js';
import { runWithRowLock } from '../support/rowLock.js';
import {
  addPassHolder,
  getInsideCount,
  getSoldCount,
  scanAtDoor,
  transferPass,
} from '../support/nights.js';

const server = await setUpServer();

const ACTION_NAMES = ['claim', 'scan', 'upgrade', 'refund'];

function listPermutations(values) {
  if (values.length === 0) return [[]];
  return values.flatMap((value, index) =>
    listPermutations(values.toSpliced(index, 1)).map((rest) => [value, ...rest]),
  );
}

// A 20.00 Cover pass with an open transfer link and a 10.00 upgrade at checkout.
async function createContestedPass(scenario, guest, friend) {
  const { pass, quote, passType } = await addPassHolder(scenario, { guest });
  const bypassType = await addPassType(scenario, { kind: 'bypass', basePrice: 3000 });
  const link = await guest.post(`/passes/${pass.id}/transfers`);
  const upgradeQuote = await guest.post('/quotes', {
    passTypeId: bypassType.id,
    upgradePassId: pass.id,
  });
  const { productRef } = await guest.post(`/quotes/${upgradeQuote.id}/checkout`);
  const scans = [];
  const actions = {
    async claim() {
      const { status, body } = await friend.request('POST', '/transfers/claim', link);
      if (status === 200) scans.push(await scanAtDoor(scenario, body.qr));
      else assert.equal(status, 404);
    },
    scan: async () => scans.push(await scanAtDoor(scenario, pass.qr)),
    async upgrade() {
      await server.desk.post('/billing/purchase', { productRef, quoteId: upgradeQuote.id });
      await guest.post(`/quotes/${upgradeQuote.id}/confirm`);
    },
    refund: () => scenario.manager.post(`/passes/${pass.id}/refund`, { reason: 'Guest asked' }),
  };
  return {
    scenario,
    actions,
    scans,
    quotes: [quote, upgradeQuote],
    passTypes: [passType, bypassType],
  };
}

// The refund always succeeds, so all money must return. Only a pass that admitted someone stays sold.
async function assertConsistentOutcome({ scenario, scans, quotes, passTypes }) {
  const admittedCount = scans.filter((scan) => scan.admitted).length;
  assert.ok(admittedCount <= 1, `admittedCount=${admittedCount}`);
  assert.equal(await getInsideCount(scenario), admittedCount);
  const [coverCount, bypassCount] = await Promise.all(
    passTypes.map((passType) => getSoldCount(scenario, passType)),
  );
  assert.equal(coverCount + bypassCount, admittedCount);
  for (const quote of quotes) {
    assert.equal((await waitForRefund(server, quote)).refunded, quote.total);
  }
}

async function checkEveryOrder(runActions) {
  const venueScenario = await createScenario(server);
  const [guest, friend] = await signUpMany(server, 2);
  for (const actionNames of listPermutations(ACTION_NAMES)) {
    const scenario = { ...venueScenario, event: await publishEvent(venueScenario) };
    const contest = await createContestedPass(scenario, guest, friend);
    await runActions(actionNames.map((name) => contest.actions[name]));
    await assertConsistentOutcome(contest);
  }
}

test('a claim, scan, upgrade and refund in any order never admit twice or lose money', () =>
  checkEveryOrder(async (actions) => {
    for (const runAction of actions) await runAction();
  }));

test('a claim, scan, upgrade and refund at once never admit twice or lose money', () =>
  checkEveryOrder((actions) => Promise.all(actions.map((runAction) => runAction()))));

for (const [expectedCode, applyChange] of Object.entries({
  invalid_code: async ({ guest, pass }) => transferPass(guest, pass, await signUp(server)),
  refunded: ({ manager, pass }) =>
    manager.post(`/passes/${pass.id}/refund`, { reason: 'Guest asked' }),
})) {
  test(`a scan says ${expectedCode} if the pass changes between its read and its write`, async () => {
    const scenario = await createScenario(server);
    const holder = await addPassHolder(scenario);
    const doorLock = sql`select from door_counts where event_id = ${scenario.event.id} for update`;
    let scanPromise;
    await runWithRowLock(server.databaseUrl, doorLock, async (waitUntilBlocked) => {
      scanPromise = scanAtDoor(scenario, holder.pass.qr);
      await waitUntilBlocked();
      await applyChange({ ...scenario, ...holder });
    });
    assert.deepEqual([(await scanPromise).code, await getInsideCount(scenario)], [expectedCode, 0]);
  });
}
