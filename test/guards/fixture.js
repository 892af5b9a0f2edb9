import sharp from 'sharp';
import {
  addMenuItem,
  addPassType,
  addStaff,
  addTable,
  createScenario,
  fetchSignInCode,
  getServerTime,
  purchaseBasket,
  purchasePass,
  scanCode,
  signUp,
} from '../support/index.js';

const ROLES = ['manager', 'door', 'bar', 'promoter'];
const PASSWORD = 'a long test password';

export function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'black' } })
    .png()
    .toBuffer();
}

async function createRemovedMember(scenario) {
  const member = await signUp(scenario.server);
  for (const role of ROLES) {
    const { membership } = await addStaff(scenario, role, { member });
    await scenario.manager.patch(`/memberships/${membership.id}`, { active: false });
  }
  return member;
}

async function createCallers(scenario) {
  const { server, manager } = scenario;
  const otherScenario = await createScenario(server);
  return {
    owner: await signUp(server, { password: PASSWORD }),
    otherGuest: await signUp(server),
    manager,
    door: await addStaff(scenario, 'door'),
    bar: await addStaff(scenario, 'bar'),
    promoter: await addStaff(scenario, 'promoter', { commissionPct: 10 }),
    otherPromoter: await addStaff(scenario, 'promoter'),
    foreignManager: otherScenario.manager,
    foreignDoor: await addStaff(otherScenario, 'door'),
    foreignBar: await addStaff(otherScenario, 'bar'),
    foreignPromoter: await addStaff(otherScenario, 'promoter'),
    removedMember: await createRemovedMember(scenario),
    signedOut: server.anonymous,
  };
}

async function createCatalog(scenario, { manager, promoter, otherPromoter }) {
  const { venue, event } = scenario;
  const imageBase64 = (await createImage(8, 8)).toString('base64');
  const assignPromoter = ({ membership }) =>
    manager.post(`/events/${event.id}/promoters`, { membershipId: membership.id });
  await assignPromoter(otherPromoter);
  return {
    imageBase64,
    assignment: await assignPromoter(promoter),
    coverType: await addPassType(scenario),
    vipType: await addPassType(scenario, { kind: 'vip', compDrinks: 1, stock: 2 }),
    unsoldType: await addPassType(scenario, { kind: 'bypass', basePrice: 3000 }),
    menuItem: await addMenuItem(scenario),
    freeTable: await addTable(scenario, { label: 'Free' }),
    vipTable: await addTable(scenario, { label: 'VIP', vipOnly: true }),
    photo: await manager.post(`/venues/${venue.id}/photos`, { imageBase64 }),
    invite: await manager.post(`/venues/${venue.id}/invites`, { role: 'door' }),
  };
}

async function createPurchases(scenario, { owner, door, bar }, catalog) {
  const { server, event } = scenario;
  const friend = await signUp(server);

  async function bookTable(host, label) {
    const table = await addTable(scenario, { label });
    const basket = { eventId: event.id, tableId: table.id, partySize: 2 };
    return (await purchaseBasket(server, host, basket)).booking;
  }

  async function placeOrder() {
    const items = [{ menuItemId: catalog.menuItem.id, qty: 1 }];
    return (await purchaseBasket(server, owner, { eventId: event.id, items, destination: 'bar' }))
      .order;
  }

  const vipPass = await purchasePass(server, owner, catalog.vipType);
  await scanCode(door, event, vipPass.qr);
  const friendVipPass = await purchasePass(server, friend, catalog.vipType);
  const friendCoverPass = await purchasePass(server, friend, catalog.coverType);
  const booking = await bookTable(owner, 'Confirmed');
  const boothLink = await owner.get(`/bookings/${booking.id}/link`);
  await friend.post('/booths/join', { code: boothLink.code });
  const seatedBooking = await bookTable(await signUp(server), 'Seated');
  await scanCode(door, event, seatedBooking.qr);
  const quote = await owner.post('/quotes', { passTypeId: catalog.coverType.id, quantity: 1 });
  await owner.post(`/quotes/${quote.id}/checkout`);

  return {
    friend,
    vipPass,
    booking,
    boothLink,
    seatedBooking,
    quote,
    pass: await purchasePass(server, owner, catalog.coverType, {
      promoterCode: catalog.assignment.code,
    }),
    scan: await scanCode(door, event, friendVipPass.qr),
    transfer: await friend.post(`/passes/${friendCoverPass.id}/transfers`),
    order: await placeOrder(),
    readyOrder: await bar.post(`/orders/${(await placeOrder()).id}/ready`),
  };
}

async function createDoorLists({ event }, { otherGuest, door, promoter }) {
  const eventPath = `/events/${event.id}`;
  const addName = (guestName) =>
    promoter.post(`${eventPath}/guestlist`, { guestName, partySize: 2 });
  const walkUp = await door.post(`${eventPath}/waitlist/walk-ups`, {
    guestName: 'Walk Up',
    partySize: 1,
  });
  return {
    noShowEntry: await door.post(`/waitlist/${walkUp.id}/no-show`),
    waitingEntry: await otherGuest.post(`${eventPath}/waitlist`, { partySize: 1 }),
    listedGuest: await addName('Listed Guest'),
    arrivedGuest: await door.post(`/guestlist/${(await addName('Arrived Guest')).id}/check-in`),
  };
}

/** A live event with one record in every state that some route needs, and every kind of caller. */
export async function createFixture(server) {
  const scenario = await createScenario(server);
  const callers = await createCallers(scenario);
  const catalog = await createCatalog(scenario, callers);
  const { email } = callers.owner.user;
  return {
    ...scenario,
    ...catalog,
    ...(await createPurchases(scenario, callers, catalog)),
    ...(await createDoorLists(scenario, callers)),
    callers,
    credentials: { email, password: PASSWORD, code: await fetchSignInCode(server, email) },
    createdAt: await getServerTime(server),
  };
}
