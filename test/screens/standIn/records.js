// One venue on one night. Fixtures compose their replies from these records.

export const SERVER_TIME = '2031-07-13T03:30:00.000Z';
export const LOCAL_TIME = '2031-07-12T23:30:00-04:00';
export const NIGHT = '2031-07-12';
export const CREATED_AT = '2031-07-13T03:25:00.000Z';
export const EXPIRES_AT = '2031-07-13T03:40:00.000Z';

export const venue = {
  id: 'venue-1',
  name: 'Velvet Room',
  addressText: '12 Mercer Street',
  city: 'New York',
  lat: 40.72,
  lng: -74,
  timezone: 'America/New_York',
  currency: 'USD',
  capacity: 120,
  genres: ['house'],
  photoUrls: ['/api/photos/photo-1'],
  minAge: 21,
  drinkingAge: 21,
};
const { id: venueId, name: venueName, addressText, currency } = venue;

export const eventBase = {
  id: 'event-1',
  venueId,
  title: 'Saturday Sessions',
  startsAt: '2031-07-12T22:00:00-04:00',
  endsAt: '2031-07-13T04:00:00-04:00',
};
const eventId = eventBase.id;

export const eventSummary = { ...eventBase, status: 'published', venueName, addressText, currency };

export const event = {
  ...eventBase,
  status: 'published',
  description: 'House until late.',
  genres: venue.genres,
  night: NIGHT,
  isLive: true,
  waitlistEnabled: true,
  doorPrice: 2500,
  lastCallAt: null,
};

export const membership = { id: 'membership-1', venueId, role: 'promoter', commissionPct: 10 };

export const user = {
  id: 'user-1',
  email: 'maya@example.com',
  name: 'Maya Okafor',
  phone: null,
  dob: '1998-04-02',
  createdAt: CREATED_AT,
  hasPassword: true,
  memberships: [
    { ...membership, venueName, currency },
    { id: 'membership-2', venueId, role: 'manager', commissionPct: 0, venueName, currency },
  ],
};

export const passType = {
  id: 'pass-type-1',
  eventId,
  kind: 'cover',
  basePrice: 2000,
  price: 2000,
  currency,
  stock: 100,
  sold: 40,
  dynamic: false,
  maxPrice: null,
  compDrinks: 0,
  hasAlert: false,
};

export const pass = {
  id: 'pass-1',
  eventId,
  passTypeId: passType.id,
  kind: passType.kind,
  status: 'active',
  pricePaid: 2000,
  compDrinks: 0,
  compsRemaining: 0,
  fee: 150,
};

export const table = {
  id: 'table-1',
  venueId,
  label: 'Balcony',
  capacity: 6,
  minSpend: 30_000,
  vipOnly: false,
};

export const bookingBase = {
  id: 'booking-1',
  status: 'seated',
  partySize: 4,
  minSpend: table.minSpend,
  credit: 27_200,
};

export const menuItem = {
  id: 'item-1',
  venueId,
  name: 'Negroni',
  category: 'Cocktails',
  description: 'Gin, vermouth and bitters',
  price: 1400,
  alcohol: true,
  inStock: true,
  boothOnly: false,
  choices: [
    {
      name: 'Size',
      options: [
        { name: 'Single', priceDelta: 0 },
        { name: 'Double', priceDelta: 600 },
      ],
    },
  ],
};

export const order = {
  id: 'order-1',
  venueId,
  eventId,
  paymentId: 'payment-2',
  tableBookingId: null,
  tableLabel: null,
  guestName: user.name,
  channel: 'app',
  destination: 'bar',
  status: 'placed',
  items: [
    {
      menuItemId: menuItem.id,
      name: menuItem.name,
      options: ['Single'],
      qty: 2,
      unitPrice: menuItem.price,
    },
  ],
  note: 'No ice',
  subtotal: 2800,
  tip: 0,
  credit: 0,
  total: 2800,
  currency,
  pickupCode: 'K7XM',
  createdAt: CREATED_AT,
  cancellableAt: EXPIRES_AT,
  cancelReason: null,
};

const charge = {
  tender: 'card',
  lines: [{ name: 'Cover pass', quantity: 1, unitPrice: passType.price }],
  fees: 150,
  tip: 0,
  credit: 0,
  currency,
};

export const quote = {
  ...charge,
  id: 'quote-1',
  eventId,
  subtotal: 2000,
  total: 2150,
  expiresAt: EXPIRES_AT,
};

export const receipt = {
  ...charge,
  id: 'payment-1',
  receiptNumber: 1042,
  issuedAt: LOCAL_TIME,
  venueName,
  addressText,
  eventTitle: event.title,
  refType: 'pass',
  refId: pass.id,
  channel: 'app',
  tax: 0,
  taxPct: 0,
  amount: 2150,
  refundedAmount: 0,
  refunds: [],
};

export const sale = { ...receipt, payerName: user.name, staffName: null };

export const waitlistEntry = {
  id: 'entry-1',
  eventId,
  status: 'waiting',
  partySize: 2,
  position: 3,
  joinedAt: CREATED_AT,
  calledAt: null,
  callExpiresAt: null,
};

export const promoterSales = {
  membershipId: membership.id,
  name: 'Jules Carter',
  sold: 2,
  earned: 400,
};

export const assignment = {
  ...promoterSales,
  id: 'assignment-1',
  eventId,
  event: eventSummary,
  active: true,
  code: 'JCX4TR7M',
  url: `https://handstamp.test/event/${eventId}?promo=JCX4TR7M`,
  commissionPct: 10,
  paid: 0,
  owed: 400,
  guestlistCap: null,
  guestlistCount: 3,
  arrivedCount: 1,
};

export const barStatus = {
  ordersPaused: false,
  waitMinutes: 4,
  lastCallAt: null,
  isAfterLastCall: false,
};

export function createPage(...items) {
  return { items, next: null };
}
