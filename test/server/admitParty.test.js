import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import { createScenario, payQuote, setUpServer, waitForRefund } from '../support/index.js';
import { runWithRowLock } from '../support/rowLock.js';
import {
  addPassHolder,
  getInsideCount,
  getOwnEntry,
  getSoldCount,
  joinWaitlist,
  listActivitySummaries,
  listPassStatuses,
  payQuoteAfter,
  runConcurrently,
  scanAtDoor,
} from '../support/nights.js';

const server = await setUpServer();

// A party in line whose host holds `quantity` Cover passes at 20.00.
async function createParty({ partySize, quantity = 1 }) {
  const scenario = await createScenario(server);
  const holder = await addPassHolder(scenario, { quantity });
  const entry = await joinWaitlist(scenario, holder.guest, partySize);
  return { scenario, door: scenario.manager, admitPath: `/waitlist/${entry.id}/admit`, ...holder };
}

function listDoorPayments({ event }) {
  return server.db.queryRows(sql`
    select tender, amount from payments
    where event_id = ${event.id} and channel = 'door' and status = 'succeeded'`);
}

test('Admit spends passes up to the party size and charges nothing for them', async () => {
  const { scenario, door, admitPath, guest } = await createParty({ partySize: 2, quantity: 3 });
  await door.post(admitPath, { tender: 'cash' });
  assert.deepEqual(await listPassStatuses(guest), ['active', 'used', 'used']);
  assert.deepEqual(await listDoorPayments(scenario), []);
  assert.equal(await getInsideCount(scenario), 2);
});

test('a pass of any kind that Admit spent does not scan again', async () => {
  const { scenario, door, admitPath, guest } = await createParty({ partySize: 2 });
  const { pass } = await addPassHolder(scenario, { guest, kind: 'vip' });
  await door.post(admitPath);
  assert.equal((await scanAtDoor(scenario, pass.qr)).code, 'already_used');
});

test('without a tender the rest of the party gets used door passes as a logged free entry', async () => {
  const { scenario, door, admitPath, guest } = await createParty({ partySize: 3 });
  await door.post(admitPath);
  assert.deepEqual(await listPassStatuses(guest), ['used', 'used', 'used']);
  assert.deepEqual(await listActivitySummaries(scenario, 'free_entry'), [
    'Admitted 2 people from the waitlist for free',
  ]);
});

test('cash for the rest of the party is recorded outside sale stock', async () => {
  const { scenario, door, admitPath, passType } = await createParty({ partySize: 3 });
  assert.equal((await door.post(admitPath, { tender: 'cash' })).status, 'admitted');
  assert.deepEqual(await listDoorPayments(scenario), [{ tender: 'cash', amount: 4000 }]);
  assert.equal(await getSoldCount(scenario, passType), 1);
});

test('several doors admitting one party for cash record one sale', async () => {
  const { scenario, door, admitPath } = await createParty({ partySize: 3 });
  const responses = await runConcurrently(4, () =>
    door.request('POST', admitPath, { tender: 'cash' }),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  assert.deepEqual(await listDoorPayments(scenario), [{ tender: 'cash', amount: 4000 }]);
  assert.equal(await getInsideCount(scenario), 3);
});

test('a party paying by card is admitted only when the card is accepted', async () => {
  const { scenario, door, admitPath, guest } = await createParty({ partySize: 2 });
  const { quote } = await door.post(admitPath, { tender: 'card' });
  await server.desk.post('/switches', { declinePayments: true });
  await payQuote(server, door, quote);
  assert.equal((await getOwnEntry(scenario, guest)).status, 'waiting');
  await server.desk.post('/switches', { declinePayments: false });
  await payQuote(server, door, quote);
  assert.equal((await getOwnEntry(scenario, guest)).status, 'admitted');
  assert.deepEqual(await listDoorPayments(scenario), [{ tender: 'card', amount: 2000 }]);
});

test('a card charge is refunded if the party left meanwhile', async () => {
  const { scenario, door, admitPath, guest } = await createParty({ partySize: 2 });
  const { quote } = await door.post(admitPath, { tender: 'card' });
  await payQuoteAfter(server, door, quote, () =>
    guest.delete(`/events/${scenario.event.id}/waitlist/me`),
  );
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
  assert.deepEqual(await listPassStatuses(guest), ['active']);
});

test('a card charge is refunded if the party bought its missing pass meanwhile', async () => {
  const { scenario, door, admitPath, guest } = await createParty({ partySize: 2 });
  const { quote } = await door.post(admitPath, { tender: 'card' });
  await payQuoteAfter(server, door, quote, () => addPassHolder(scenario, { guest }));
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
  assert.equal(await getInsideCount(scenario), 0);
});

test('a pass that is lost during a cash Admit does not become a free entry', async () => {
  const { scenario, door, admitPath, pass } = await createParty({ partySize: 1 });
  const doorLock = sql`select from door_counts where event_id = ${scenario.event.id} for update`;
  let responsePromise;
  await runWithRowLock(server.databaseUrl, doorLock, async (waitUntilBlocked) => {
    responsePromise = door.request('POST', admitPath, { tender: 'cash' });
    await waitUntilBlocked();
    await server.db.execute(sql`update passes set status = 'void' where id = ${pass.id}`);
  });
  assert.equal((await responsePromise).body.code, 'party_changed');
  assert.equal(await getInsideCount(scenario), 0);
});

test('Admit racing a scan of the same pass counts one person', async () => {
  const { scenario, door, admitPath, guest, pass } = await createParty({ partySize: 1 });
  const [admit, scan] = await Promise.all([
    door.request('POST', admitPath),
    scanAtDoor(scenario, pass.qr),
  ]);
  assert.equal(admit.status, scan.admitted ? 409 : 200);
  assert.deepEqual([await getInsideCount(scenario), await listPassStatuses(guest)], [1, ['used']]);
});
