import assert from 'node:assert/strict';
import { test } from 'node:test';
import { raw, sql } from '../../server/core/sql.js';
import {
  addMenuItem,
  addPassType,
  addStaff,
  addTable,
  createScenario,
  purchaseBasket,
  purchasePass,
  setUpServer,
  signUp,
  signUpMany,
  waitForRefund,
} from '../support/index.js';
import { placeOrder } from '../support/nights.js';
import {
  assertFields,
  getNightReport,
  listAllItems,
  registerDevice,
  signUpAdmittedGuest,
} from '../support/office.js';

const server = await setUpServer();

/** The product and job tables in which any column matches `pattern`, a regular expression. */
async function findTablesMatching(pattern) {
  const tables = await server.db.queryRows(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker') order by 1`);
  const tableNames = [];
  for (const { name } of tables) {
    const row = await server.db.queryRow(
      sql`select true from ${raw(name)} t where to_jsonb(t)::text ~* ${pattern} limit 1`,
    );
    if (row) tableNames.push(name);
  }
  return tableNames;
}

/** A guest who has a device, a role, passes, a refund, an order with a note and a table. */
async function createActiveGuest(profile) {
  const scenario = await createScenario(server);
  const { manager, event } = scenario;
  const passType = await addPassType(scenario);
  const guest = await signUpAdmittedGuest(scenario, passType, profile);
  const deviceToken = await registerDevice(guest);
  const { membership } = await addStaff(scenario, 'promoter', { member: guest, commissionPct: 10 });
  const { code } = await manager.post(`/events/${event.id}/promoters`, {
    membershipId: membership.id,
  });
  await purchasePass(server, guest, passType, { promoterCode: code });
  const refundedPass = await purchasePass(server, guest, passType);
  await manager.post(`/passes/${refundedPass.id}/refund`, { reason: 'Bought twice' });
  await placeOrder(scenario, guest, await addMenuItem(scenario), {
    note: `For ${guest.user.name}`,
  });
  const table = await addTable(scenario);
  await purchaseBasket(server, guest, { eventId: event.id, tableId: table.id, partySize: 2 });
  return { ...scenario, guest, deviceToken };
}

/** Checks in a guestlist party under `guestName`, and hands its door pass to `guest`. */
async function claimGuestlistPass(guest, guestName) {
  const { manager, event } = await createScenario(server);
  const entry = await manager.post(`/events/${event.id}/guestlist`, { guestName, partySize: 1 });
  await manager.post(`/guestlist/${entry.id}/check-in`);
  const { items } = await manager.post(`/events/${event.id}/door-transfers`, {
    originId: entry.id,
  });
  await guest.post('/transfers/claim', { code: items[0].code });
}

test('after deletion no table holds the name, e-mail, phone, birth date or device token', async () => {
  const profile = { name: 'Zelda Quixote', email: 'zq@private.test', dob: '1987-03-29' };
  const { guest, deviceToken } = await createActiveGuest(profile);
  await guest.patch('/me', { phone: '212 555 0142' });
  await claimGuestlistPass(guest, 'Quixote, Zelda');
  // The failing mail keeps a job for this address in the queue.
  await server.desk.post('/switches', { failMail: true });
  await server.anonymous.post('/auth/code', { email: profile.email });
  const pattern = `zelda|quixote|zq@private|212 555 0142|1987-03-29|${deviceToken}`;
  assert.ok((await findTablesMatching(pattern)).includes('public.users'));
  await guest.delete('/me');
  assert.deepEqual(await findTablesMatching(pattern), []);
});

test("deletion keeps the guestlist name of the friend who led the guest's party", async () => {
  const guest = await signUp(server);
  await claimGuestlistPass(guest, 'Ximena Host');
  await guest.delete('/me');
  assert.deepEqual(await findTablesMatching('Ximena'), ['public.guestlist_entries']);
});

test("deletion leaves the night's totals unchanged", async () => {
  const scenario = await createActiveGuest();
  const expectedReport = await getNightReport(scenario);
  await scenario.guest.delete('/me');
  assert.deepEqual(await getNightReport(scenario), expectedReport);
});

test("staff lists still load, without the deleted guest's name", async () => {
  const { manager, venue, event, guest } = await createActiveGuest({ name: 'Yorick Gone' });
  await guest.delete('/me');
  const venuePaths = ['sales', 'activity', 'memberships', 'analytics'].map(
    (name) => `/venues/${venue.id}/${name}`,
  );
  const eventPaths = ['orders', 'scans', 'promoters'].map((name) => `/events/${event.id}/${name}`);
  const salePaths = (await listAllItems(manager, `/venues/${venue.id}/sales`)).map(
    ({ id }) => `/sales/${id}`,
  );
  for (const path of [...venuePaths, ...eventPaths, ...salePaths]) {
    assert.doesNotMatch(JSON.stringify(await manager.get(path)), /Yorick/);
  }
});

test('deletion signs out every device', async () => {
  const phone = await signUp(server);
  const tablet = await signUp(server, phone.user);
  await phone.delete('/me');
  for (const device of [phone, tablet]) await assert.rejects(device.get('/me'), { status: 401 });
});

test('the address of a deleted account starts a new account', async () => {
  const guest = await signUp(server);
  await guest.delete('/me');
  assert.notEqual((await signUp(server, guest.user)).user.id, guest.user.id);
});

test('deletion removes the guest from the waitlist', async () => {
  const { event } = await createScenario(server);
  const guests = await signUpMany(server, 2);
  for (const guest of guests) await guest.post(`/events/${event.id}/waitlist`, { partySize: 1 });
  await guests[0].delete('/me');
  assert.equal((await guests[1].get(`/events/${event.id}/waitlist/me`)).position, 1);
});

test('a pending refund finishes after deletion', async () => {
  const scenario = await createScenario(server);
  const passType = await addPassType(scenario);
  const guest = await signUp(server);
  const { quote } = await purchaseBasket(server, guest, { passTypeId: passType.id, quantity: 1 });
  await server.desk.post('/switches', { failRefunds: true });
  await scenario.manager.post(`/events/${scenario.event.id}/cancel`);
  await guest.delete('/me');
  await server.desk.post('/switches', { failRefunds: false });
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
});

test('the deletion preview counts unused passes and open bookings', async () => {
  const { guest } = await createActiveGuest();
  assert.deepEqual(await guest.get('/me/deletion-preview'), {
    unusedPassCount: 1,
    openBookingCount: 1,
    solelyManagedVenues: [],
  });
});

test('a last manager cannot delete their account', async () => {
  const { manager, venue } = await createScenario(server);
  await assert.rejects(manager.delete('/me'), { code: 'last_manager' });
  assert.deepEqual((await manager.get('/me/deletion-preview')).solelyManagedVenues, [
    { id: venue.id, name: venue.name },
  ]);
});

test('a last manager can delete their account after handing over', async () => {
  const scenario = await createScenario(server);
  await addStaff(scenario, 'manager');
  await assert.doesNotReject(scenario.manager.delete('/me'));
});

test('a last manager can delete their account after closing the venue', async () => {
  const { manager, venue } = await createScenario(server);
  await manager.post(`/venues/${venue.id}/close`);
  await assert.doesNotReject(manager.delete('/me'));
});

test("the data export has the guest's profile and records", async () => {
  const { guest } = await createActiveGuest();
  const { profile, records } = await guest.get('/me/export');
  const recordCounts = Object.fromEntries(
    Object.entries(records).map(([name, rows]) => [name, rows.length]),
  );
  assert.equal(profile.email, guest.user.email);
  assertFields(recordCounts, {
    passes: 3,
    orders: 1,
    tableBookings: 1,
    payments: 5,
    messages: 1,
    signIns: 1,
    devices: 1,
  });
});

test('the data export has no secret and nothing about staff', async () => {
  const { guest, manager, deviceToken } = await createActiveGuest();
  const exportText = JSON.stringify(await guest.get('/me/export'));
  const privateValues = [
    guest.token,
    guest.pass.code,
    deviceToken,
    manager.user.id,
    manager.user.name,
  ];
  assert.deepEqual(
    privateValues.filter((value) => exportText.includes(value)),
    [],
  );
});
