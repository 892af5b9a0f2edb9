import { CROWD_LOGINS, DEMO_LOGINS } from '../../../dev/server/demo/catalog.js';
import { signInOrUp } from '../../../dev/server/demo/venues.js';

async function listGuestVisits(guest, waitingGuest) {
  const {
    passes,
    bookings: [booking],
  } = await guest.get('/wallet');
  const { event } = booking;
  const { passTypes, tables } = await guest.get(`/events/${event.id}`);
  const [order] = (await guest.get('/me/orders')).items;
  const transfer = await guest.post(`/passes/${passes[1].id}/transfers`);
  const boothLink = await guest.get(`/bookings/${booking.id}/link`);
  return [
    [null, '/auth/sign-in', 'Your night starts here'],
    [null, '/no-such-screen', "There's nothing here"],
    [guest, '/', 'Passes from'],
    [guest, '/wallet', 'Girls Night pass'],
    [guest, '/order', 'Espresso Martini'],
    [guest, '/profile', 'Maya Okafor'],
    [guest, '/auth/welcome', 'Continue as a guest'],
    [guest, '/auth/invite', 'Invite code'],
    [guest, '/auth/new-venue', 'Venue name'],
    [guest, `/event/${event.id}`, 'Buy Cover'],
    [guest, `/venue/${event.venueId}`, 'Room for 120'],
    [guest, `/checkout/pass?eventId=${event.id}&passTypeId=${passTypes[0].id}`, 'Price locked'],
    [
      guest,
      `/checkout/table?eventId=${event.id}&tableId=${tables.find((table) => table.isAvailable).id}`,
      'Price locked',
    ],
    [guest, '/checkout/order', 'Nothing to pay for'],
    [guest, `/pass/${passes[0].id}`, 'Show this at the door'],
    [guest, `/booking/${booking.id}`, 'credit left'],
    [guest, `/tracker/${order.id}`, order.pickupCode],
    [guest, `/receipt/${order.paymentId}`, 'Table credit'],
    [guest, '/account/edit', 'date of birth is locked'],
    [guest, '/account/history', 'Bypass pass'],
    [guest, '/account/inbox', 'No messages'],
    [guest, '/account/privacy', 'Your data is not sold'],
    [guest, '/account/delete', '2 unused passes'],
    [waitingGuest, `/waitlist/${event.id}`, 'or skip for'],
    [waitingGuest, `/claim/${transfer.code}`, 'Claim this pass'],
    [waitingGuest, `/join/${boothLink.code}`, 'Join the booth'],
  ];
}

async function listStaffVisits({ manager, door, bar, promoter }) {
  const { items: assignments } = await promoter.get('/promoter/events');
  const assignment = assignments.find(({ guestlistCount }) => guestlistCount > 0);
  const venuePath = `/venues/${assignment.event.venueId}`;
  const sale = (await manager.get(`${venuePath}/sales`)).items.find(
    ({ refType }) => refType === 'pass',
  );
  const menuItem = (await manager.get(`${venuePath}/menu-items`)).items.find(
    ({ name }) => name === 'Gin',
  );
  return [
    [door, '/door', /\d+ \/ 120 inside/],
    [door, '/door/waitlist', 'No-show'],
    [door, '/door/guestlist', 'Amara Diallo'],
    [door, '/door/tables', 'Seat party'],
    [door, '/door/desk', 'Entry at the door'],
    [bar, '/bar', 'Picked up'],
    [bar, '/bar/register', 'Negroni'],
    [bar, '/bar/comps', 'Drink tokens'],
    [bar, '/bar/tables', 'Balcony'],
    [bar, '/bar/stock', 'In stock'],
    [promoter, '/promoter', 'Tickets sold'],
    [promoter, `/promoter/${assignment.id}/ledger`, 'Cover pass'],
    [promoter, `/promoter/${assignment.id}/guestlist`, 'José de la Peña'],
    [manager, '/manage', 'taken so far'],
    [manager, '/manage/venue', 'Add a photo'],
    [manager, '/manage/events', 'passes sold'],
    [manager, '/manage/event/new', 'Create event'],
    [manager, `/manage/event/${assignment.eventId}`, 'Jules Carter'],
    [manager, `/manage/event/${assignment.eventId}/edit`, 'Save event'],
    [manager, `/manage/event/${assignment.eventId}/guestlist`, 'Amara Diallo'],
    [manager, '/manage/menu', 'Negroni'],
    [manager, `/manage/item/${menuItem.id}`, 'Save item'],
    [manager, '/manage/tables', 'VIP Lounge'],
    [manager, '/manage/staff', 'Priya Nair'],
    [manager, `/manage/member/${assignment.membershipId}`, 'owed'],
    [manager, `/manage/assignment/${assignment.id}`, 'Commission owed'],
    [manager, '/manage/sales', 'Maya Okafor'],
    [manager, `/manage/sale/${sale.id}`, 'Refund pass'],
    [manager, '/manage/refunds', 'No refunds are outstanding.'],
    [manager, '/manage/analytics', 'Revenue per night'],
    [manager, '/manage/report', 'Revenue by source'],
    [manager, '/manage/activity', 'Turned away'],
  ];
}

/** Every screen, on the demo data: `[client, path, text that shows once it has loaded]`. */
export async function listDemoVisits(server) {
  const clients = {};
  for (const role of ['guest', 'manager', 'door', 'bar', 'promoter'])
    clients[role] = await signInOrUp(server, DEMO_LOGINS[role]);
  const waitingGuest = await signInOrUp(server, CROWD_LOGINS.at(-2));
  return [
    ...(await listGuestVisits(clients.guest, waitingGuest)),
    ...(await listStaffVisits(clients)),
  ];
}
