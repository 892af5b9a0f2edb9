import { MINUTE_MS } from '../../../rules/time.js';
import {
  advanceClock,
  payQuote,
  purchaseBasket,
  purchasePass,
  scanCode,
  setClock,
} from '../client/index.js';
import { GUESTLIST_NAMES } from './catalog.js';

// The steps below advance the clock by a little less than this.
const OPENING_LEAD_MS = 22 * MINUTE_MS;

async function fillGuestlist({ manager, promoter, door, event }) {
  for (const [index, guestName] of GUESTLIST_NAMES.entries()) {
    const entry = await (index % 2 ? manager : promoter).post(`/events/${event.id}/guestlist`, {
      guestName,
      partySize: 1 + (index % 4),
    });
    if (index > 5) await door.post(`/guestlist/${entry.id}/check-in`, { count: 3 });
  }
}

async function fillTables(
  { server, manager, door, event, venue, passTypes },
  host,
  [friend, otherHost, vipGuest],
) {
  const { items: tables } = await manager.get(`/venues/${venue.id}/tables`);
  const findTableId = (label) => tables.find((table) => table.label === label)?.id;
  const bookTable = (guest, label) =>
    purchaseBasket(server, guest, { eventId: event.id, tableId: findTableId(label), partySize: 5 });

  const { booking } = await bookTable(host, 'Booth 1');
  await scanCode(door, event, booking.qr);
  await friend.post('/booths/join', await host.get(`/bookings/${booking.id}/link`));
  await bookTable(otherHost, 'Balcony');

  const { passes } = await purchaseBasket(server, vipGuest, {
    passTypeId: passTypes.vip.id,
    quantity: passTypes.vip.stock,
  });
  for (const pass of passes) await scanCode(door, event, pass.qr);
  await door.post(`/passes/${passes[0].id}/seat`, { tableId: findTableId('VIP Lounge') });
  await friend.put(`/pass-types/${passTypes.vip.id}/alert`);
}

async function runLine({ server, door, bar, event, passTypes, promoterCodes, menuItems }, guests) {
  const coverPasses = [];
  for (const [index, guest] of guests.entries()) {
    const partySize = 1 + (index % 4);
    const { passes } = await purchaseBasket(server, guest, {
      passTypeId: passTypes.cover.id,
      quantity: Math.min(partySize, 3),
      promoterCode: promoterCodes[index % 3],
    });
    coverPasses.push(passes[0]);
    await guest.post(`/events/${event.id}/waitlist`, { partySize });
  }
  for (const [index, guest] of guests.slice(0, 6).entries()) {
    const entry = await door.post(`/events/${event.id}/waitlist/call-next`);
    await door.post(`/waitlist/${entry.id}/admit`, { tender: 'cash' });
    const items = menuItems
      .slice(index, index + 2)
      .map(({ id }, itemIndex) => ({ menuItemId: id, qty: itemIndex + 1 }));
    const { order } = await purchaseBasket(server, guest, {
      eventId: event.id,
      items,
      destination: 'bar',
      tip: 300,
      note: index === 4 ? 'No ice, please' : '',
    });
    await advanceClock(server, 3 * MINUTE_MS);
    if (index < 4) await bar.post(`/orders/${order.id}/${index < 2 ? 'ready' : 'accept'}`);
  }
  await purchaseBasket(server, guests.at(-1), {
    passTypeId: passTypes.bypass.id,
    upgradePassId: coverPasses.at(-1).id,
  });
  await door.post(`/events/${event.id}/waitlist/walk-ups`, {
    guestName: 'Robin in the red coat',
    partySize: 2,
  });
  await door.post(`/events/${event.id}/waitlist/call-next`);
}

async function fillWallet({ server, event, passTypes, menuItems }, guest) {
  await purchasePass(server, guest, passTypes.girls_night);
  const sparePass = await purchasePass(server, guest, passTypes.bypass);
  await guest.post(`/passes/${sparePass.id}/transfers`);
  await purchaseBasket(server, guest, {
    eventId: event.id,
    items: [{ menuItemId: menuItems[0].id, qty: 4 }],
    destination: 'booth',
  });
}

/** Fills a live event with a line, a guestlist, tables, open orders and a refusal at the door. */
export async function playBusyNight(scenario, guest, crowd) {
  const { server, door, bar, event, passTypes, menuItems } = scenario;
  try {
    await advanceClock(server, -OPENING_LEAD_MS);
    await fillGuestlist(scenario);
    await fillTables(scenario, guest, crowd);
    const { scanId } = await scanCode(
      door,
      event,
      (await purchasePass(server, crowd[3], passTypes.bypass)).qr,
    );
    await door.post(`/scans/${scanId}/turn-away`, { reason: 'No valid ID' });
    await payQuote(
      server,
      door,
      await door.post(`/events/${event.id}/door-quotes`, { quantity: 8, tender: 'card' }),
    );
    const registerSale = { items: [{ menuItemId: menuItems[0].id, qty: 2 }], tender: 'cash' };
    await payQuote(
      server,
      bar,
      await bar.post(`/events/${event.id}/register-quotes`, registerSale),
    );
    await runLine(scenario, crowd.slice(4));
    await fillWallet(scenario, guest);
  } finally {
    await setClock(server, null);
  }
}
