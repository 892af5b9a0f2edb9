import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMenuItem, createScenario, setUpServer, signUp, signUpMany } from '../support/index.js';
import {
  addSeatedBooking,
  joinBooth,
  listBookings,
  payQuoteAfter,
  placeOrder,
  quoteOrder,
  signUpUnder21,
} from '../support/nights.js';

const server = await setUpServer();

const TO_BOOTH = { destination: 'booth' };

async function createSharedBooth({ venue, ...tableFields } = {}) {
  const scenario = await createScenario(server, { venue });
  const booth = await addSeatedBooking(scenario, tableFields);
  const friend = await signUp(server, { name: 'Fran Friend' });
  await joinBooth(booth, friend);
  return { scenario, friend, menuItem: await addMenuItem(scenario), ...booth };
}

function setGuestsCanSpend({ host, booking }, guestsCanSpend) {
  return host.patch(`/bookings/${booking.id}`, { guestsCanSpend });
}

test("a friend sees the booth without the host's QR or code", async () => {
  const [booking] = await listBookings((await createSharedBooth()).friend);
  assert.deepEqual(
    [booking.isHost, booking.credit, booking.qr, booking.code],
    [false, 30_000, undefined, undefined],
  );
});

test('by default a friend orders to the booth with their own money', async () => {
  const { scenario, friend, menuItem } = await createSharedBooth();
  const { quote, order } = await placeOrder(scenario, friend, menuItem, TO_BOOTH);
  assert.deepEqual([quote.total, order.tableLabel], [800, 'Booth 1']);
});

test('a friend spends the credit if the host allows it, and both see the same meter', async () => {
  const booth = await createSharedBooth();
  await setGuestsCanSpend(booth, true);
  await placeOrder(booth.scenario, booth.friend, booth.menuItem, TO_BOOTH);
  for (const member of [booth.host, booth.friend]) {
    assert.equal((await listBookings(member))[0].credit, 29_200);
  }
});

test('withdrawing the permission stops an order that is already at checkout', async () => {
  const booth = await createSharedBooth();
  await setGuestsCanSpend(booth, true);
  const quote = await quoteOrder(booth.scenario, booth.friend, booth.menuItem, TO_BOOTH);
  const outcome = await payQuoteAfter(server, booth.friend, quote, () =>
    setGuestsCanSpend(booth, false),
  );
  assert.deepEqual([outcome.status, outcome.code], ['failed', 'credit_changed']);
});

test("friends joining at once never pass the table's capacity", async () => {
  const booth = await createSharedBooth({ capacity: 4 });
  const friends = await signUpMany(server, 5);
  const results = await Promise.allSettled(friends.map((friend) => joinBooth(booth, friend)));
  assert.equal(results.filter(({ reason }) => reason?.code === 'booth_full').length, 3);
  assert.equal((await listBookings(booth.host))[0].guests.length, 3);
});

test('joining twice takes one seat', async () => {
  const booth = await createSharedBooth({ capacity: 2 });
  assert.equal((await joinBooth(booth, booth.friend)).guests.length, 1);
});

test('a friend below the entry age cannot join', async () => {
  const booth = await createSharedBooth({ venue: { minAge: 21 } });
  await assert.rejects(joinBooth(booth, await signUpUnder21(server)), { code: 'under_age' });
});

test('a removed friend can neither order nor rejoin with the old link', async () => {
  const { scenario, host, friend, booking, menuItem } = await createSharedBooth();
  const { code } = await host.get(`/bookings/${booking.id}/link`);
  await host.delete(`/bookings/${booking.id}/guests/${friend.user.id}`);
  await assert.rejects(quoteOrder(scenario, friend, menuItem), { code: 'not_checked_in' });
  await assert.rejects(friend.post('/booths/join', { code }), { status: 404 });
});

test('a host who also joined a booth with more credit still spends their own', async () => {
  const { scenario, friend, menuItem } = await createSharedBooth();
  await addSeatedBooking(scenario, { host: friend, label: 'Booth 2', minSpend: 5000 });
  const { order } = await placeOrder(scenario, friend, menuItem, TO_BOOTH);
  assert.deepEqual([order.tableLabel, order.credit], ['Booth 2', 800]);
});

test('an order goes to the booth that it was quoted for', async () => {
  const { scenario, friend, menuItem } = await createSharedBooth();
  const quote = await quoteOrder(scenario, friend, menuItem, TO_BOOTH);
  const { order } = await payQuoteAfter(server, friend, quote, () =>
    addSeatedBooking(scenario, { host: friend, label: 'Booth 2' }),
  );
  assert.equal(order.tableLabel, 'Booth 1');
});
