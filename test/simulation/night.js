import { addMilliseconds, HOUR_MS } from '../../rules/time.js';
import {
  addMenuItem,
  addPassType,
  addStaff,
  addTable,
  createScenario,
  setClock,
  signUpMany,
} from '../../dev/server/client/index.js';

// 23:00 in New York, three hours before its clocks go forward.
const START_TIME = new Date('2031-03-09T04:00:00Z');
const TABLE_COUNT = 4;

function drawVenueFields(random, guestCount) {
  return {
    currency: random.drawItem(['USD', 'JPY', 'EUR']),
    timezone: random.drawItem(['America/New_York', 'Asia/Tokyo', 'Europe/Kyiv']),
    capacity: guestCount * random.drawItem([4, 100]),
    feePct: random.drawItem([0, 7.5]),
    feeFixed: random.drawItem([0, 99]),
    taxPct: random.drawItem([0, 8.25, 19]),
  };
}

// Prices are uneven so that fees, tax and commission round; stock is small so that it sells out.
async function addCatalog(scenario, guestCount) {
  const tables = [];
  for (let number = 1; number <= TABLE_COUNT; number += 1) {
    tables.push(await addTable(scenario, { label: `Booth ${number}`, minSpend: number * 2505 }));
  }
  return {
    tables,
    passTypeByKind: {
      cover: await addPassType(scenario, { basePrice: 1005, stock: 5 * guestCount }),
      bypass: await addPassType(scenario, { kind: 'bypass', dynamic: true, stock: 2 * guestCount }),
      girls_night: await addPassType(scenario, {
        kind: 'girls_night',
        basePrice: 995,
        stock: guestCount,
      }),
      vip: await addPassType(scenario, {
        kind: 'vip',
        basePrice: 9999,
        compDrinks: 2,
        stock: guestCount,
      }),
    },
    menuItems: [
      await addMenuItem(scenario, { price: 799 }),
      await addMenuItem(scenario, { name: 'Negroni', price: 1555 }),
    ],
  };
}

/** Creates a live event with its staff and guests, and the state that actions and invariants share. */
export async function createNight(server, { random, guestCount }) {
  await setClock(server, START_TIME);
  const scenario = await createScenario(server, {
    venue: drawVenueFields(random, guestCount),
    event: { startsAt: START_TIME, endsAt: addMilliseconds(START_TIME, 12 * HOUR_MS) },
  });
  const commissionPct = random.drawItem([10, 12.5]);
  const promoter = await addStaff(scenario, 'promoter', { commissionPct });
  const guests = await signUpMany(server, guestCount);
  for (const guest of guests)
    await guest.post('/me/devices', { token: guest.user.id, platform: 'ios' });
  return {
    ...scenario,
    ...(await addCatalog(scenario, guestCount)),
    guests,
    promoter,
    commissionPct,
    door: await addStaff(scenario, 'door'),
    bar: await addStaff(scenario, 'bar'),
    assignment: await scenario.manager.post(`/events/${scenario.event.id}/promoters`, {
      membershipId: promoter.membership.id,
    }),
    unpaidCheckouts: [],
    orders: [],
    // What the server has reported as done, and so must never lose.
    acknowledged: { sales: [], admissions: [], transfers: [], finalStatuses: [] },
  };
}
