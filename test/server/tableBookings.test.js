import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import {
  addMenuItem,
  addTable,
  advanceClock,
  chargeQuote,
  createScenario,
  payQuote,
  setUpServer,
  signUpMany,
  waitForRefund,
  waitUntil,
} from '../support/index.js';
import {
  addBooking,
  addSeatedBooking,
  advancePastEventEnd,
  getInsideCount,
  listBookings,
  payQuoteAfter,
  placeOrder,
  quoteOrder,
  runConcurrently,
  scanAtDoor,
} from '../support/nights.js';

const server = await setUpServer();

async function createTableForSale(tableFields) {
  const scenario = await createScenario(server);
  const [guest, rival] = await signUpMany(server, 2);
  return { scenario, guest, rival, table: await addTable(scenario, tableFields) };
}

function quoteTable({ event }, guest, table, partySize = 2) {
  return guest.post('/quotes', { eventId: event.id, tableId: table.id, partySize });
}

function moveBooking({ manager }, booking, table) {
  return manager.post(`/bookings/${booking.id}/move`, { tableId: table.id });
}

test('booking a table prepays its minimum spend as credit', async () => {
  const { host, quote } = await addBooking(await createScenario(server));
  const [booking] = await listBookings(host);
  assert.deepEqual([quote.total, booking.status, booking.credit], [30_000, 'confirmed', 30_000]);
});

test('ten buyers of one table leave one booking and nobody else charged', async () => {
  const { scenario, table } = await createTableForSale();
  const buyers = await signUpMany(server, 10);
  const results = await Promise.allSettled(
    buyers.map(async (buyer) => payQuote(server, buyer, await quoteTable(scenario, buyer, table))),
  );
  assert.deepEqual(
    results
      .map(({ value, reason }) => value?.status ?? `${reason.code} at ${reason.requestLine}`)
      .sort(),
    ['fulfilled', ...Array(9).fill('table_taken at POST /quotes')],
  );
});

test('a quote holds the table for 10 minutes', async () => {
  const { scenario, guest, rival, table } = await createTableForSale();
  await quoteTable(scenario, guest, table);
  await advanceClock(server, 9 * MINUTE_MS);
  await assert.rejects(quoteTable(scenario, rival, table), { code: 'table_taken' });
  await advanceClock(server, MINUTE_MS);
  assert.equal((await quoteTable(scenario, rival, table)).total, 30_000);
});

test('checkout extends the hold', async () => {
  const { scenario, guest, rival, table } = await createTableForSale();
  const quote = await quoteTable(scenario, guest, table);
  const { booking } = await payQuoteAfter(server, guest, quote, async () => {
    await advanceClock(server, 25 * MINUTE_MS);
    await assert.rejects(quoteTable(scenario, rival, table), { code: 'table_taken' });
  });
  assert.equal(booking.status, 'confirmed');
});

test('a guest holds one table at a time, even with parallel quotes', async () => {
  const { scenario, guest, rival } = await createTableForSale();
  const tables = await runConcurrently(4, (index) =>
    addTable(scenario, { label: `Table ${index}` }),
  );
  await Promise.all(tables.map((table) => quoteTable(scenario, guest, table)));
  const event = await rival.get(`/events/${scenario.event.id}`);
  assert.equal(event.tables.filter((table) => !table.isAvailable).length, 1);
  assert.deepEqual(await listBookings(guest), []);
});

test('a payment for a table that was released and taken is refunded', async () => {
  const { scenario, guest, rival, table } = await createTableForSale();
  const quote = await quoteTable(scenario, guest, table);
  const { message } = await payQuoteAfter(server, guest, quote, async () => {
    await quoteTable(scenario, guest, await addTable(scenario, { label: 'Booth 2' }));
    await payQuote(server, rival, await quoteTable(scenario, rival, table));
  });
  assert.match(message, /Booth 1 has been taken/);
  assert.equal((await waitForRefund(server, quote)).refunded, 30_000);
});

test('repeated checkouts and confirms of one quote give one booking', async () => {
  const { scenario, guest, table } = await createTableForSale();
  const quote = await quoteTable(scenario, guest, table);
  await runConcurrently(4, () => guest.post(`/quotes/${quote.id}/checkout`));
  await chargeQuote(server, guest, quote);
  await runConcurrently(4, () => guest.post(`/quotes/${quote.id}/confirm`));
  assert.deepEqual(
    (await listBookings(guest)).map((booking) => booking.status),
    ['confirmed'],
  );
});

test('the party must fit the table', async () => {
  const { scenario, guest, table } = await createTableForSale();
  await assert.rejects(quoteTable(scenario, guest, table, 7), { code: 'party_too_large' });
});

test('a table kept for VIP passes is not for sale', async () => {
  const { scenario, guest, table } = await createTableForSale({ vipOnly: true });
  await assert.rejects(quoteTable(scenario, guest, table), { code: 'vip_only' });
});

test("another venue's table cannot be booked", async () => {
  const { guest, table } = await createTableForSale();
  await assert.rejects(quoteTable(await createScenario(server), guest, table), { status: 404 });
});

test('scans and a manual Seat at once admit and seat the party once', async () => {
  const scenario = await createScenario(server);
  const { host, booking } = await addBooking(scenario, { partySize: 4 });
  const [seat, scans] = await Promise.all([
    scenario.manager.request('POST', `/bookings/${booking.id}/seat`),
    runConcurrently(6, (index) => scanAtDoor(scenario, index % 2 ? booking.qr : booking.code)),
  ]);
  assert.equal(scans.filter((scan) => scan.admitted).length, seat.status === 200 ? 0 : 1);
  assert.equal(await getInsideCount(scenario), 4);
  assert.equal((await listBookings(host))[0].status, 'seated');
});

test('a moved party keeps its credit and spend, and frees its old table', async () => {
  const scenario = await createScenario(server);
  const { host, booking } = await addSeatedBooking(scenario, { label: 'Booth 10' });
  await placeOrder(scenario, host, await addMenuItem(scenario), { destination: 'booth' });
  await moveBooking(scenario, booking, await addTable(scenario, { label: 'Booth 2' }));
  const { tables } = await scenario.manager.get(`/events/${scenario.event.id}/floor`);
  assert.deepEqual(
    tables.map((table) => [table.label, table.booking?.credit, table.booking?.spend]),
    [
      ['Booth 2', 29_200, 800],
      ['Booth 10', undefined, undefined],
    ],
  );
});

test('a party cannot move to a table that is taken, too small or kept for VIP passes', async () => {
  const scenario = await createScenario(server);
  const { booking } = await addSeatedBooking(scenario, { partySize: 4 });
  const tableByErrorCode = {
    table_taken: (await addBooking(scenario, { label: 'Taken' })).table,
    party_too_large: await addTable(scenario, { label: 'Small', capacity: 3 }),
    vip_only: await addTable(scenario, { label: 'Kept', vipOnly: true }),
  };
  for (const [code, table] of Object.entries(tableByErrorCode)) {
    await assert.rejects(moveBooking(scenario, booking, table), { code });
  }
});

test('a closed table cannot order or admit again', async () => {
  const scenario = await createScenario(server);
  const { host, booking } = await addSeatedBooking(scenario);
  await scenario.manager.post(`/bookings/${booking.id}/close`);
  await assert.rejects(quoteOrder(scenario, host, await addMenuItem(scenario)), {
    code: 'not_checked_in',
  });
  assert.equal((await scanAtDoor(scenario, booking.qr)).code, 'already_used');
});

test('a party that has not arrived cannot be closed', async () => {
  const scenario = await createScenario(server);
  const { booking } = await addBooking(scenario);
  await assert.rejects(scenario.manager.post(`/bookings/${booking.id}/close`), {
    code: 'not_seated',
  });
});

test('a booked table cannot be deleted, shrunk or kept for VIP passes', async () => {
  const scenario = await createScenario(server);
  const path = `/tables/${(await addBooking(scenario)).table.id}`;
  await assert.rejects(scenario.manager.delete(path), { code: 'table_booked' });
  await assert.rejects(scenario.manager.patch(path, { capacity: 1 }), { code: 'invalid_input' });
  await assert.rejects(scenario.manager.patch(path, { vipOnly: true }), { code: 'invalid_input' });
});

test('bookings close when the event ends, and unspent credit lapses', async () => {
  const scenario = await createScenario(server);
  const { host } = await addSeatedBooking(scenario);
  await advancePastEventEnd(scenario);
  assert.equal((await listBookings(host))[0].status, 'closed');
  const floorPath = `/events/${scenario.event.id}/floor`;
  await waitUntil(async () => (await scenario.manager.get(floorPath)).tables[0].booking === null);
  assert.equal((await host.get('/me/receipts')).items[0].refundedAmount, 0);
});
