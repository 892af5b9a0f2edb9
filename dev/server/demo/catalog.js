import { fileURLToPath } from 'node:url';

export const DEMO_PASSWORD = 'handstamp';

function createLogin(mailbox, name, description) {
  return { email: `${mailbox}@handstamp.test`, name, description };
}

export const DEMO_LOGINS = {
  guest: createLogin(
    'guest',
    'Maya Okafor',
    'Guest at Ember Room with passes, a table and an order',
  ),
  manager: createLogin(
    'manager',
    'Elena Marsh',
    'Manager of Ember Room, which has a month of history',
  ),
  door: createLogin('door', 'Tomas Reyes', 'Door at Ember Room'),
  bar: createLogin('bar', 'Priya Nair', 'Bar at Ember Room'),
  promoter: createLogin('promoter', 'Jules Carter', 'Promoter at Ember Room'),
  plainManager: createLogin(
    'plain-manager',
    'Noah Fischer',
    'Manager of The Plain Room: no fees, two live events',
  ),
  plainDoor: createLogin('plain-door', 'Ada Lindqvist', 'Door at The Plain Room'),
  plainBar: createLogin('plain-bar', 'Kofi Mensah', 'Bar at The Plain Room'),
  plainPromoter: createLogin(
    'plain-promoter',
    'Rosa Delgado',
    'Promoter at The Plain Room, on 10%',
  ),
  firstGuest: createLogin('guest1', 'Sam Whitaker', 'Guest who holds nothing'),
  secondGuest: createLogin('guest2', 'Lina Haddad', 'Guest who holds nothing'),
};

export const OWNER_LOGIN = createLogin('owner', 'Greta Vogel');
export const SECOND_PROMOTER_LOGIN = createLogin('promoter2', 'Dev Anand');
export const CROWD_LOGINS = [
  'Aiko Tanaka',
  'Ben Osei',
  'Camila Rojas',
  'Dara Quinn',
  'Emil Sørensen',
  'Farah Aziz',
  'Gus Moreau',
  'Hana Kovač',
  'Ivan Petrov',
  'Jade Brooks',
  'Kai Nakamura',
  'Leila Mansour',
  'Marco Bellini',
  'Nia Thompson',
  'Omar Siddiqui',
  'Zoë Laurent',
].map((name, index) => createLogin(`crowd${index + 1}`, name));

export const GUESTLIST_NAMES = [
  'José de la Peña',
  "Siobhan O'Brien",
  'Łukasz Nowak',
  'Amara Diallo',
  'Theo Papadakis',
  'Mei Lin',
  'Rafael Costa',
  'Ingrid Bakke',
];

export function getPhotoPath(hue) {
  return fileURLToPath(new URL(`photos/hue-${hue}.webp`, import.meta.url));
}

const NEW_YORK = { city: 'New York', timezone: 'America/New_York', currency: 'USD' };
const BERLIN = {
  city: 'Berlin',
  timezone: 'Europe/Berlin',
  currency: 'EUR',
  drinkingAge: 18,
  taxPct: 19,
};

export const BUSY_VENUE = {
  fields: {
    ...NEW_YORK,
    name: 'Ember Room',
    addressText: '74 Wythe Avenue',
    lat: 40.7222,
    lng: -73.9577,
    capacity: 120,
    genres: ['house', 'disco'],
    minAge: 21,
    feeFixed: 150,
    taxPct: 8.875,
    payoutAccountId: 'acct_ember',
  },
  photoHues: [14, 334, 40],
  eventTitle: 'Slow Burn',
  description:
    'Disco edits until midnight, then deep house on the big system until close. No sportswear, no photos on the floor.',
};

export const PLAIN_VENUE = {
  fields: {
    ...NEW_YORK,
    name: 'The Plain Room',
    addressText: '12 Orchard Street',
    lat: 40.7151,
    lng: -73.9914,
    capacity: 900,
    genres: ['pop'],
    drinkingAge: 18,
  },
};

export const OTHER_VENUES = [
  {
    fields: {
      ...NEW_YORK,
      name: 'Velvet Hour',
      addressText: '310 West 14th Street',
      lat: 40.7401,
      lng: -74.0035,
      capacity: 450,
      genres: ['hip-hop', 'r&b'],
      feePct: 5,
    },
    photoHues: [300],
    eventTitle: 'Golden Era',
    description: 'Nineties hip-hop and R&B on vinyl, across two rooms.',
  },
  {
    fields: {
      ...BERLIN,
      name: 'Kesselhalle',
      addressText: 'Köpenicker Straße 48',
      lat: 52.5093,
      lng: 13.4235,
      capacity: 900,
      genres: ['techno'],
    },
    photoHues: [205],
    eventTitle: 'Nachtschicht',
    description: 'Twelve hours of techno in a former boiler house.',
  },
  {
    fields: {
      ...BERLIN,
      name: 'Salon Tropical',
      addressText: 'Weserstraße 21',
      lat: 52.4871,
      lng: 13.4312,
      capacity: 250,
      genres: ['latin', 'afrobeats'],
    },
    photoHues: [150],
    eventTitle: 'Calor',
    description: 'A live percussion section, then reggaeton and afrobeats until morning.',
  },
];

export const PASS_TYPES = [
  { kind: 'cover', basePrice: 2000, stock: 100 },
  { kind: 'bypass', basePrice: 3000, stock: 60 },
  { kind: 'girls_night', basePrice: 3500, stock: 40 },
  { kind: 'vip', basePrice: 9000, stock: 20, compDrinks: 2 },
];

const SPIRIT_CHOICES = [
  { name: 'Size', options: [{ name: 'Single' }, { name: 'Double', priceDelta: 500 }] },
  {
    name: 'Mixer',
    options: [{ name: 'Tonic' }, { name: 'Soda' }, { name: 'Ginger beer', priceDelta: 100 }],
  },
];

export const MENU_ITEMS = [
  {
    category: 'Cocktails',
    name: 'Negroni',
    price: 1500,
    description: 'Gin, bitter aperitivo, sweet vermouth',
  },
  {
    category: 'Cocktails',
    name: 'Paloma',
    price: 1400,
    description: 'Tequila, pink grapefruit, lime',
  },
  {
    category: 'Cocktails',
    name: 'Espresso Martini',
    price: 1600,
    description: 'Vodka, coffee liqueur, a fresh shot',
  },
  { category: 'Spirits', name: 'Gin', price: 1100, choices: SPIRIT_CHOICES },
  { category: 'Spirits', name: 'Vodka', price: 1100, choices: SPIRIT_CHOICES },
  { category: 'Beer', name: 'Lager', price: 800 },
  { category: 'Beer', name: 'Pale Ale', price: 900 },
  { category: 'Soft drinks', name: 'Sparkling Water', price: 400, alcohol: false },
  { category: 'Soft drinks', name: 'Iced Mate', price: 600, alcohol: false },
  {
    category: 'Bottles',
    name: 'Champagne',
    price: 18_000,
    boothOnly: true,
    description: 'Brut, on ice',
  },
];

export const TABLES = [
  { label: 'Booth 1', capacity: 6, minSpend: 30_000 },
  { label: 'Booth 2', capacity: 6, minSpend: 30_000 },
  { label: 'Balcony', capacity: 10, minSpend: 60_000 },
  { label: 'VIP Lounge', capacity: 8, minSpend: 0, vipOnly: true },
];
