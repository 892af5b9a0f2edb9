import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMenuItem, addTable, createScenario, setUpServer, signUp } from '../support/index.js';
import {
  addCheckedInGuest,
  addPassHolder,
  getInsideCount,
  listBookings,
  placeOrder,
  scanAtDoor,
  transferPass,
} from '../support/nights.js';

const server = await setUpServer();

function seatVip({ manager }, pass, table) {
  return manager.post(`/passes/${pass.id}/seat`, { tableId: table.id });
}

async function addSeatedVip(scenario, table, guest) {
  const vip = await addCheckedInGuest(scenario, { kind: 'vip', guest });
  return { ...vip, booking: await seatVip(scenario, vip.pass, table) };
}

// A kept table for two with one VIP, its host, seated.
async function createVipTable() {
  const scenario = await createScenario(server);
  const table = await addTable(scenario, { label: 'VIP 1', capacity: 2, vipOnly: true });
  return { scenario, table, host: await addSeatedVip(scenario, table) };
}

function getFloor({ manager, event }) {
  return manager.get(`/events/${event.id}/floor`);
}

test('a seated VIP has a booking without credit and can order a bottle', async () => {
  const { scenario, host } = await createVipTable();
  const bottle = await addMenuItem(scenario, { price: 20_000, boothOnly: true });
  const { quote, order } = await placeOrder(scenario, host.guest, bottle, { destination: 'booth' });
  assert.deepEqual(
    [host.booking.status, quote.total, order.tableLabel],
    ['seated', 20_000, 'VIP 1'],
  );
});

test("a VIP is counted once, and their booking's QR admits nobody", async () => {
  const { scenario, host } = await createVipTable();
  const [booking] = await listBookings(host.guest);
  assert.equal((await scanAtDoor(scenario, booking.qr)).admitted, false);
  assert.equal(await getInsideCount(scenario), 1);
});

test('a kept table takes VIP guests up to its capacity', async () => {
  const { scenario, table } = await createVipTable();
  await addSeatedVip(scenario, table);
  await assert.rejects(addSeatedVip(scenario, table), { code: 'party_too_large' });
  assert.equal((await getFloor(scenario)).unseatedVips.length, 1);
});

test('only a scanned VIP pass without a seat can be seated', async () => {
  const { scenario, table, host } = await createVipTable();
  const unscannedVip = await addPassHolder(scenario, { kind: 'vip' });
  for (const { pass } of [host, unscannedVip, await addCheckedInGuest(scenario)]) {
    await assert.rejects(seatVip(scenario, pass, table), { code: 'not_seatable' });
  }
});

test('VIP guests are neither seated at nor moved to a table that is for sale', async () => {
  const { scenario, host } = await createVipTable();
  const table = await addTable(scenario);
  await assert.rejects(addSeatedVip(scenario, table), { code: 'not_vip_table' });
  await assert.rejects(
    scenario.manager.post(`/bookings/${host.booking.id}/move`, { tableId: table.id }),
    { code: 'not_vip_table' },
  );
});

test('the first VIP at a table cannot remove another', async () => {
  const { scenario, table, host } = await createVipTable();
  const { guest } = await addSeatedVip(scenario, table);
  await assert.rejects(host.guest.delete(`/bookings/${host.booking.id}/guests/${guest.user.id}`), {
    code: 'vip_seat',
  });
});

for (const [action, buildPath] of Object.entries({
  refunded: ({ pass }) => `/passes/${pass.id}/refund`,
  voided: ({ pass }) => `/passes/${pass.id}/void`,
  'turned away': ({ scan }) => `/scans/${scan.scanId}/turn-away`,
})) {
  test(`a VIP pass that is ${action} loses its seat, and the next VIP becomes host`, async () => {
    const { scenario, table, host } = await createVipTable();
    const { guest } = await addSeatedVip(scenario, table);
    await scenario.manager.post(buildPath(host), { reason: 'Conduct' });
    const [booking] = await listBookings(guest);
    assert.deepEqual([booking.isHost, booking.partySize], [true, 1]);
    assert.deepEqual(await listBookings(host.guest), []);
  });
}

test('the table is free once its last VIP pass is refunded', async () => {
  const { scenario, host } = await createVipTable();
  await scenario.manager.post(`/passes/${host.pass.id}/refund`, { reason: 'Guest asked' });
  assert.equal((await getFloor(scenario)).tables[0].booking, null);
});

test('a seated pass that is handed over takes its seat along', async () => {
  const { scenario, table, host } = await createVipTable();
  const { pass } = await addSeatedVip(scenario, table, host.guest);
  const friend = await signUp(server);
  await transferPass(host.guest, pass, friend);
  for (const member of [host.guest, friend]) {
    assert.equal((await member.get('/me/check-ins')).items[0].booking.tableLabel, 'VIP 1');
  }
});
