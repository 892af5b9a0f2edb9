const reason = 'Test reason';
const attemptId = 'attempt-1';

// The record that `:id` names, by the first segment of the path.
function buildDefaultIds(fixture) {
  return {
    venues: fixture.venue.id,
    events: fixture.event.id,
    photos: fixture.photo.id,
    invites: fixture.invite.id,
    memberships: fixture.callers.promoter.membership.id,
    assignments: fixture.assignment.id,
    'pass-types': fixture.unsoldType.id,
    'menu-items': fixture.menuItem.id,
    tables: fixture.freeTable.id,
    quotes: fixture.quote.id,
    passes: fixture.pass.id,
    bookings: fixture.booking.id,
    orders: fixture.order.id,
    sales: fixture.order.paymentId,
    receipts: fixture.order.paymentId,
    scans: fixture.scan.scanId,
    waitlist: fixture.waitingEntry.id,
    guestlist: fixture.listedGuest.id,
  };
}

function buildParams(fixture) {
  return {
    'POST /passes/:id/seat': { id: fixture.vipPass.id },
    'POST /bookings/:id/close': { id: fixture.seatedBooking.id },
    'DELETE /bookings/:id/guests/:guestId': { guestId: fixture.friend.user.id },
    'POST /orders/:id/picked-up': { id: fixture.readyOrder.id },
    'POST /waitlist/:id/restore': { id: fixture.noShowEntry.id },
    'POST /guestlist/:id/undo': { id: fixture.arrivedGuest.id },
    'PUT /pass-types/:id/alert': { id: fixture.vipType.id },
  };
}

function buildQueries({ venue, event }) {
  return {
    'GET /events': { lat: venue.lat, lng: venue.lng, radiusKm: 10 },
    'GET /events/:id/passes': { q: 'guest' },
    'GET /venues/:id/night-report': { night: event.night },
  };
}

function buildGuestBodies(fixture) {
  const { credentials, assignment, transfer } = fixture;
  const eventId = fixture.event.id;
  return {
    'POST /auth/code': { email: credentials.email },
    'POST /auth/verify': credentials,
    'POST /auth/password': { email: credentials.email, password: credentials.password },
    'POST /me/devices': { token: 'device-1', platform: 'ios' },
    'POST /invites/redeem': { code: fixture.invite.code },
    'POST /events/:id/promoter-code-check': { code: assignment.code },
    'POST /events/:id/waitlist': { partySize: 1 },
    'POST /transfers/preview': { code: transfer.code },
    'POST /transfers/claim': { code: transfer.code },
    'POST /booths/join': { code: fixture.boothLink.code },
    'PATCH /bookings/:id': { guestsCanSpend: true },
    'POST /quotes': [
      { passTypeId: fixture.coverType.id, quantity: 1, promoterCode: assignment.code },
      { passTypeId: fixture.unsoldType.id, upgradePassId: fixture.pass.id },
      { eventId, tableId: fixture.freeTable.id, partySize: 2 },
      { eventId, items: [{ menuItemId: fixture.menuItem.id, qty: 1 }], destination: 'bar' },
    ],
  };
}

function buildStationBodies(fixture) {
  const party = { guestName: 'New Guest', partySize: 2 };
  return {
    'POST /events/:id/scans': { code: fixture.pass.qr, attemptId },
    'POST /events/:id/comps': { code: fixture.vipPass.compQr, attemptId },
    'POST /passes/:id/admit': { attemptId },
    'POST /scans/:id/turn-away': { reason },
    'PUT /events/:id/door': { inside: 10 },
    'POST /events/:id/door-quotes': { quantity: 1, tender: 'cash' },
    'POST /events/:id/door-transfers': { originId: fixture.arrivedGuest.id },
    'POST /events/:id/waitlist/walk-ups': party,
    'POST /events/:id/guestlist': party,
    'POST /events/:id/guestlist/preview': { text: 'New Guest,2' },
    'POST /events/:id/guestlist/import': { entries: [party] },
    'POST /passes/:id/seat': { tableId: fixture.vipTable.id },
    'POST /bookings/:id/move': { tableId: fixture.freeTable.id },
    'POST /orders/:id/cancel': { reason },
    'PUT /events/:id/bar': { ordersPaused: true },
    'PATCH /menu-items/:id': { inStock: false },
    'POST /events/:id/register-quotes': {
      items: [{ menuItemId: fixture.menuItem.id, qty: 1 }],
      tender: 'cash',
    },
  };
}

function buildManagerBodies({ venue, event, callers }) {
  const { name, addressText, city, lat, lng, timezone, currency, capacity, genres } = venue;
  const { title, startsAt, endsAt } = event;
  return {
    'POST /venues': { name, addressText, city, lat, lng, timezone, currency, capacity, genres },
    'POST /venues/:id/invites': { role: 'promoter', commissionPct: 10 },
    'POST /venues/:id/events': { title, startsAt, endsAt },
    'POST /events/:id/copies': { startsAt: endsAt },
    'POST /events/:id/pass-types': { kind: 'girls_night', basePrice: 2500, stock: 10 },
    'POST /events/:id/promoters': { membershipId: callers.promoter.membership.id },
    'POST /assignments/:id/payouts': { amount: 100 },
    'POST /venues/:id/tables': { label: 'New', capacity: 4, minSpend: 10_000 },
    'PUT /venues/:id/menu-categories': { categories: ['Beer'] },
    'POST /venues/:id/menu-items': {
      name: 'Cola',
      category: 'Soft',
      price: 400,
      alcohol: false,
      choices: [{ name: 'Size', options: [{ name: 'Large', priceDelta: 100 }] }],
    },
    'POST /passes/:id/refund': { reason },
    'POST /passes/:id/void': { reason },
    'POST /bookings/:id/refund': { reason },
    'POST /orders/:id/refund': { reason },
  };
}

/** The route's valid `{ params, query, body }` inputs: one for each shape of body that it takes. */
export function listValidInputs(fixture, { name, method, path }) {
  const bodies = {
    ...buildGuestBodies(fixture),
    ...buildStationBodies(fixture),
    ...buildManagerBodies(fixture),
    'POST /venues/:id/photos': { imageBase64: fixture.imageBase64 },
  };
  const params = {
    id: buildDefaultIds(fixture)[path.split('/')[1]],
    ...buildParams(fixture)[name],
  };
  const query = buildQueries(fixture)[name] ?? {};
  if (method === 'GET') return [{ params, query }];
  return [bodies[name] ?? {}].flat().map((body) => ({ params, query, body }));
}

// encodeURIComponent throws on a lone surrogate; %ED%A0%80 is that surrogate as invalid UTF-8.
function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

/** An array in `query` repeats its key. A Buffer `body` is sent unchanged, as JSON by default. */
export function callRoute(client, { method, path }, { params, query, body, headers }) {
  const resolvedPath = path.replaceAll(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const queryPairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
  );
  return client.request(method, `${resolvedPath}?${queryPairs.join('&')}`, body, {
    ...(Buffer.isBuffer(body) && { 'content-type': 'application/json' }),
    ...headers,
  });
}
