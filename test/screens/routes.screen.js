import { screen } from '@testing-library/react-native';
import { EMPTY_BASKET } from '../../lib/preferences';
import {
  assignment,
  bookingBase,
  event,
  membership,
  menuItem,
  order,
  pass,
  passType,
  receipt,
  table,
  user,
  venue,
} from './standIn/records.js';
import { expectText, launchApp, ROUTE_FILE_NAMES } from './support/app.js';

const basket = { ...EMPTY_BASKET, eventId: event.id, lines: order.items };

// `text` shows once the screen has its data. `id` fills the file name's dynamic segment.
const CASE_BY_FILE_NAME = {
  '(tabs)/index.js': { text: event.title },
  '(tabs)/order.js': { text: menuItem.description },
  '(tabs)/profile.js': { text: user.name },
  '(tabs)/wallet.js': { text: 'Cover pass' },
  '+not-found.js': { href: '/no-such-screen', text: "There's nothing here" },
  'account/delete.js': { text: '2 unused passes' },
  'account/edit.js': { text: 'date of birth is locked' },
  'account/history.js': { text: '$21.50' },
  'account/inbox.js': { text: 'Your table is ready' },
  'account/privacy.js': { text: 'Your data is not sold' },
  'auth/invite.js': { text: 'Invite code' },
  'auth/new-venue.js': { text: 'Venue name' },
  'auth/sign-in.js': { isSignedIn: false, text: 'Your night starts here' },
  'auth/welcome.js': { text: 'Continue as a guest' },
  'bar/comps.js': { text: 'Drink tokens' },
  'bar/index.js': { text: order.pickupCode },
  'bar/register.js': { text: menuItem.name },
  'bar/stock.js': { text: menuItem.name },
  'bar/tables.js': { text: table.label },
  'booking/[id].js': { id: bookingBase.id, text: '$272.00' },
  'checkout/order.js': { preferences: { basket }, text: '$21.50' },
  'checkout/pass.js': {
    href: `/checkout/pass?eventId=${event.id}&passTypeId=${passType.id}`,
    text: '$21.50',
  },
  'checkout/table.js': {
    href: `/checkout/table?eventId=${event.id}&tableId=${table.id}`,
    text: '$21.50',
  },
  'claim/[code].js': { id: 'transfer-code', text: event.title },
  'door/desk.js': { text: '$25.00' },
  'door/guestlist.js': { text: 'Amara Diallo' },
  'door/index.js': { text: '84 / 120 inside' },
  'door/tables.js': { text: table.label },
  'door/waitlist.js': { text: 'Tomás Rivera' },
  'event/[id].js': { id: event.id, text: event.description },
  'join/[code].js': { id: 'booth-code', text: 'Join the booth' },
  'manage/activity.js': { text: 'No valid ID' },
  'manage/analytics.js': { text: '$968' },
  'manage/assignment/[id].js': { id: assignment.id, text: '$4.00' },
  'manage/event/[id]/edit.js': { id: event.id, text: 'Sat 12 Jul 2031 22:00' },
  'manage/event/[id]/guestlist.js': { id: event.id, text: 'Amara Diallo' },
  'manage/event/[id]/index.js': { id: event.id, text: assignment.name },
  'manage/event/new.js': { text: venue.timezone },
  'manage/events.js': { text: event.title },
  'manage/index.js': { text: '$968.00' },
  'manage/item/[id].js': { id: menuItem.id, text: 'Save item' },
  'manage/member/[id].js': { id: membership.id, text: assignment.name },
  'manage/menu.js': { text: menuItem.name },
  'manage/refunds.js': { text: 'Card account closed' },
  'manage/report.js': { text: '$968.00' },
  'manage/sale/[id].js': { id: receipt.id, text: 'Refund pass' },
  'manage/sales.js': { text: user.name },
  'manage/staff.js': { text: assignment.name },
  'manage/tables.js': { text: table.label },
  'manage/venue.js': { text: 'Add a photo' },
  'pass/[id].js': { id: pass.id, text: 'ACDE-3467' },
  'promoter/[id]/guestlist.js': { id: assignment.id, text: 'Amara Diallo' },
  'promoter/[id]/ledger.js': { id: assignment.id, text: '$2.00' },
  'promoter/index.js': { text: assignment.code },
  'receipt/[id].js': { id: receipt.id, text: '$21.50' },
  'tracker/[id].js': { id: order.id, text: order.pickupCode },
  'venue/[id].js': { id: venue.id, text: 'Room for 120' },
  'waitlist/[id].js': { id: event.id, text: 'About 6 min' },
};

function toHref(fileName, id) {
  return `/${fileName.replace(/\(tabs\)\/|\/?index\.js$|\.js$/g, '').replace(/\[\w+\]/, id)}`;
}

test('every screen in app/ has a case', () => {
  const screenFileNames = ROUTE_FILE_NAMES.filter((fileName) => !fileName.endsWith('_layout.js'));

  expect(Object.keys(CASE_BY_FILE_NAME).sort()).toEqual(screenFileNames.sort());
});

test.each(Object.entries(CASE_BY_FILE_NAME))(
  '%s renders with its data',
  async (fileName, { id, href = toHref(fileName, id), text, ...launchOptions }) => {
    await launchApp(href, launchOptions);

    expectText(text);
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  },
);
