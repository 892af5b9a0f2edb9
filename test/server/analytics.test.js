import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMenuItem,
  addPassType,
  createScenario,
  publishEvent,
  purchaseBasket,
  setClock,
  setUpServer,
  signUpMany,
} from '../support/index.js';
import { placeOrder } from '../support/nights.js';
import {
  assertFieldError,
  assertFields,
  createFridayScenario,
  FRIDAY_NIGHT,
  getEventAnalytics,
  pluckField,
  pluckFields,
  signUpAdmittedGuest,
  signUpPassHolder,
} from '../support/office.js';

const server = await setUpServer();

async function admitPartyAt({ manager, event }, time, partySize) {
  await setClock(server, time);
  const entry = await manager.post(`/events/${event.id}/guestlist`, {
    guestName: 'Sam',
    partySize,
  });
  await manager.post(`/guestlist/${entry.id}/check-in`);
}

function getRangeAnalytics({ manager, venue }, from, to) {
  return manager.get(`/venues/${venue.id}/analytics?from=${from}&to=${to}`);
}

function listHourlyEntries(analytics) {
  return pluckFields(analytics.entriesPerHour, 'hour', 'entryCount');
}

test('sales before and after midnight count towards one night', async () => {
  const scenario = await createFridayScenario(server);
  await signUpPassHolder(scenario, await addPassType(scenario));
  await setClock(server, '2031-07-12T03:00:00-04:00');
  const afterParty = await publishEvent(scenario);
  await signUpPassHolder(scenario, await addPassType({ ...scenario, event: afterParty }));
  const { nights } = await getRangeAnalytics(scenario, '2031-07-01', '2031-07-31');
  assert.deepEqual(pluckFields(nights, 'night', 'revenue'), [[FRIDAY_NIGHT, 4000]]);
});

test('the range includes its first and last night and no others', async () => {
  const scenario = await createFridayScenario(server);
  for (const date of ['2031-07-12', '2031-07-13', '2031-07-14']) {
    await publishEvent(scenario, { startsAt: `${date}T20:00`, endsAt: `${date}T23:00` });
  }
  const { nights } = await getRangeAnalytics(scenario, '2031-07-12', '2031-07-13');
  assert.deepEqual(pluckField(nights, 'night'), ['2031-07-12', '2031-07-13']);
});

test('a reversed range is refused', async () => {
  await assertFieldError(
    getRangeAnalytics(await createScenario(server), '2031-07-13', '2031-07-12'),
    'to',
  );
});

test("one event's analytics cover its own night", async () => {
  assertFields(await getEventAnalytics(await createFridayScenario(server)), {
    from: FRIDAY_NIGHT,
    to: FRIDAY_NIGHT,
  });
});

test("another venue's event is not found", async () => {
  const { event } = await createScenario(server);
  await assert.rejects(getEventAnalytics({ ...(await createScenario(server)), event }), {
    status: 404,
  });
});

test('the pass mix leaves out refunded passes', async () => {
  const scenario = await createScenario(server);
  const cover = await addPassType(scenario);
  const { passes } = await purchaseBasket(server, scenario.manager, {
    passTypeId: cover.id,
    quantity: 3,
  });
  await scenario.manager.post(`/passes/${passes[0].id}/refund`, { reason: 'Ill' });
  await signUpPassHolder(scenario, await addPassType(scenario, { kind: 'vip', basePrice: 9000 }));
  const { passMix } = await getEventAnalytics(scenario);
  assert.deepEqual(pluckFields(passMix, 'kind', 'passCount', 'sales'), [
    ['cover', 2, 4000],
    ['vip', 1, 9000],
  ]);
});

test('the average order value leaves out tips and refunded orders', async () => {
  const scenario = await createScenario(server);
  const guest = await signUpAdmittedGuest(scenario, await addPassType(scenario));
  const orderAtPrice = async (price) =>
    placeOrder(scenario, guest, await addMenuItem(scenario, { name: `Item ${price}`, price }), {
      tip: 300,
    });
  await orderAtPrice(800);
  await orderAtPrice(1201);
  const { order } = await orderAtPrice(5000);
  await scenario.manager.post(`/orders/${order.id}/cancel`, { reason: 'Spilled' });
  assertFields((await getEventAnalytics(scenario)).totals, {
    orderCount: 2,
    averageOrderValue: 1001,
  });
});

test('entries per hour run across midnight and include empty hours', async () => {
  const scenario = await createFridayScenario(server);
  await admitPartyAt(scenario, '2031-07-11T23:50:00-04:00', 2);
  await admitPartyAt(scenario, '2031-07-12T01:05:00-04:00', 3);
  assert.deepEqual(listHourlyEntries(await getEventAnalytics(scenario)), [
    ['23:00', 2],
    ['00:00', 0],
    ['01:00', 3],
  ]);
});

for (const { description, timezone, times, expectedHours } of [
  {
    description: 'repeat 01:00 when the clocks go back',
    timezone: 'America/New_York',
    times: ['2031-11-02T01:30:00-04:00', '2031-11-02T01:30:00-05:00'],
    expectedHours: ['01:00', '01:00'],
  },
  {
    description: 'skip 02:00 when the clocks go forward',
    timezone: 'America/New_York',
    times: ['2031-03-09T01:30:00-05:00', '2031-03-09T03:30:00-04:00'],
    expectedHours: ['01:00', '03:00'],
  },
  {
    description: 'follow a zone with a half-hour offset',
    timezone: 'Asia/Kolkata',
    times: ['2031-07-11T22:50:00+05:30', '2031-07-11T23:10:00+05:30'],
    expectedHours: ['22:00', '23:00'],
  },
]) {
  test(`entries per hour ${description}`, async () => {
    await setClock(server, times[0]);
    const scenario = await createScenario(server, { venue: { timezone } });
    for (const time of times) await admitPartyAt(scenario, time, 2);
    assert.deepEqual(
      listHourlyEntries(await getEventAnalytics(scenario)),
      expectedHours.map((hour) => [hour, 2]),
    );
  });
}

test('entries of several nights are added up by hour of the day', async () => {
  const scenario = await createFridayScenario(server);
  await admitPartyAt(scenario, '2031-07-12T00:10:00-04:00', 2);
  const event = await publishEvent(scenario, {
    startsAt: '2031-07-12T22:00',
    endsAt: '2031-07-13T04:00',
  });
  await admitPartyAt({ ...scenario, event }, '2031-07-12T23:10:00-04:00', 1);
  await admitPartyAt({ ...scenario, event }, '2031-07-13T00:10:00-04:00', 3);
  assert.deepEqual(
    listHourlyEntries(await getRangeAnalytics(scenario, FRIDAY_NIGHT, '2031-07-12')),
    [
      ['23:00', 1],
      ['00:00', 5],
    ],
  );
});

test('line losses show who left or did not show, beside the wait in that hour', async () => {
  const scenario = await createFridayScenario(server);
  const waitlistPath = `/events/${scenario.event.id}/waitlist`;
  const [leavingGuest, absentGuest] = await signUpMany(server, 2);
  await setClock(server, '2031-07-11T22:10:00-04:00');
  await leavingGuest.post(waitlistPath, { partySize: 2 });
  const entry = await absentGuest.post(waitlistPath, { partySize: 1 });
  await setClock(server, '2031-07-11T22:40:00-04:00');
  await leavingGuest.delete(`${waitlistPath}/me`);
  await setClock(server, '2031-07-11T23:10:00-04:00');
  await scenario.manager.post(`${waitlistPath}/call-next`);
  await scenario.manager.post(`/waitlist/${entry.id}/no-show`);
  assert.deepEqual((await getEventAnalytics(scenario)).lineLosses, [
    { hour: '22:00', leftCount: 1, noShowCount: 0, waitMinutes: 30 },
    { hour: '23:00', leftCount: 0, noShowCount: 1, waitMinutes: 60 },
  ]);
});
