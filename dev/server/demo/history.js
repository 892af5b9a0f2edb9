import { DateTime } from 'luxon';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { advanceClock, payQuote, purchaseBasket, scanCode, setClock } from '../client/index.js';
import { publishFullEvent } from './venues.js';

const HISTORY_DAY_COUNT = 30;
const TITLE_BY_WEEKDAY = { 4: 'Kindling', 5: 'Slow Burn', 6: 'Afterglow' };
const KIND_ROTATION = [
  'cover',
  'bypass',
  'cover',
  'girls_night',
  'cover',
  'bypass',
  'cover',
  'vip',
];

async function playVisit(
  { server, event, passTypes, promoterCodes, door, bar, menuItems },
  guest,
  visitNumber,
) {
  const { passes } = await purchaseBasket(server, guest, {
    passTypeId: passTypes[KIND_ROTATION[visitNumber % KIND_ROTATION.length]].id,
    quantity: 1 + (visitNumber % 3),
    promoterCode: [...promoterCodes, promoterCodes[1]][visitNumber % 5],
  });
  await guest.post(`/events/${event.id}/waitlist`, { partySize: passes.length });
  await advanceClock(server, (6 + (visitNumber % 7) * 2) * MINUTE_MS);
  for (const pass of passes) await scanCode(door, event, pass.qr);

  const items = [{ menuItemId: menuItems[visitNumber % menuItems.length].id, qty: passes.length }];
  if (visitNumber % 4 === 0) {
    const tender = visitNumber % 8 === 0 ? 'cash' : 'card';
    await payQuote(
      server,
      bar,
      await bar.post(`/events/${event.id}/register-quotes`, { items, tender }),
    );
    return;
  }
  const { order } = await purchaseBasket(server, guest, {
    eventId: event.id,
    items,
    destination: 'bar',
    tip: 200,
  });
  await bar.post(`/orders/${order.id}/ready`);
  await bar.post(`/orders/${order.id}/${visitNumber % 13 === 0 ? 'cancel' : 'picked-up'}`, {
    reason: 'Not picked up',
  });
}

async function playLostParty({ server, event }, guest, visitNumber) {
  await guest.post(`/events/${event.id}/waitlist`, { partySize: 2 });
  await advanceClock(server, (20 + (visitNumber % 4) * 5) * MINUTE_MS);
  await guest.delete(`/events/${event.id}/waitlist/me`);
}

async function playNight(venueScenario, start, crowd) {
  const startsAt = start.toJSDate();
  await setClock(venueScenario.server, startsAt);
  const scenario = await publishFullEvent(venueScenario, {
    title: TITLE_BY_WEEKDAY[start.weekday],
    startsAt,
    endsAt: addMilliseconds(startsAt, 6 * HOUR_MS),
  });
  const guestCount = 3 * start.weekday - 5 + (start.day % 4);
  for (const [index, guest] of crowd.slice(0, guestCount).entries()) {
    const visitNumber = index + start.day;
    await (visitNumber % 6 === 0 ? playLostParty : playVisit)(scenario, guest, visitNumber);
  }
}

/** Plays last month's Thursdays to Saturdays through the API, with the clock set back to each. */
export async function playHistory(scenario, crowd) {
  const tonight = DateTime.now().setZone(scenario.venue.timezone).set({ hour: 22 }).startOf('hour');
  try {
    for (let days = HISTORY_DAY_COUNT; days >= 2; days -= 1) {
      const start = tonight.minus({ days });
      if (TITLE_BY_WEEKDAY[start.weekday]) await playNight(scenario, start, crowd);
    }
  } finally {
    await setClock(scenario.server, null);
  }
}
