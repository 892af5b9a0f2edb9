import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import {
  addStaff,
  createScenario,
  listMail,
  purchasePass,
  scanCode,
  setClock,
  signUp,
  waitUntil,
} from '../../dev/server/client/index.js';

export const FRIDAY_NIGHT = '2031-07-11';

/** A New York event from Friday 22:00 to Saturday 04:00, with the clock set to 22:10. */
export async function createFridayScenario(server, fields = {}) {
  await setClock(server, '2031-07-11T22:10:00-04:00');
  const event = { startsAt: '2031-07-11T22:00', endsAt: '2031-07-12T04:00', ...fields.event };
  return createScenario(server, { ...fields, event });
}

export function assertFieldError(promise, fieldName) {
  return assert.rejects(promise, (error) => {
    assert.equal(error.status, 400);
    assert.deepEqual(Object.keys(error.fields), [fieldName]);
    return true;
  });
}

/** Compares only the fields that `expected` has. */
export function assertFields(actual, expected) {
  const entries = Object.keys(expected).map((fieldName) => [fieldName, actual[fieldName]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}

export function pluckField(records, fieldName) {
  return records.map((record) => record[fieldName]);
}

export function pluckFields(records, ...fieldNames) {
  return records.map((record) => fieldNames.map((fieldName) => record[fieldName]));
}

/** Follows a list's cursors and returns the items of every page. */
export async function listAllItems(client, path) {
  const separator = path.includes('?') ? '&' : '?';
  let page = await client.get(path);
  const items = [...page.items];
  while (page.next) {
    page = await client.get(`${path}${separator}cursor=${page.next}`);
    items.push(...page.items);
  }
  return items;
}

/** Returns a new guest's client with the `pass` that they bought. */
export async function signUpPassHolder({ server }, passType, profile) {
  const guest = await signUp(server, profile);
  return { ...guest, pass: await purchasePass(server, guest, passType) };
}

export async function signUpAdmittedGuest(scenario, passType, profile) {
  const guest = await signUpPassHolder(scenario, passType, profile);
  await scanCode(scenario.manager, scenario.event, guest.pass.qr);
  return guest;
}

/** Returns the client of a new 10% promoter, with their `assignment` to the scenario's event. */
export async function addAssignedPromoter(scenario, fields) {
  const promoter = await addStaff(scenario, 'promoter', { commissionPct: 10 });
  const assignment = await scenario.manager.post(`/events/${scenario.event.id}/promoters`, {
    membershipId: promoter.membership.id,
    ...fields,
  });
  return { ...promoter, assignment };
}

export async function registerDevice(client, token = randomUUID()) {
  await client.post('/me/devices', { token, platform: 'ios' });
  return token;
}

export async function listPushes(server, token) {
  return (await server.desk.get(`/push?token=${token}`)).items;
}

export function waitForPush(server, token) {
  return waitUntil(async () => (await listPushes(server, token))[0]);
}

export function waitForMail(server, { user }, subjectPattern) {
  return waitUntil(async () =>
    (await listMail(server, user.email)).find((mail) => subjectPattern.test(mail.subject)),
  );
}

export function getEventAnalytics({ manager, venue, event }) {
  return manager.get(`/venues/${venue.id}/analytics?eventId=${event.id}`);
}

export function getNightReport({ manager, venue, event }) {
  return manager.get(`/venues/${venue.id}/night-report?night=${event.night}`);
}

export function downloadExport({ manager, venue, event }, exportName) {
  return manager.get(`/venues/${venue.id}/exports/${exportName}?eventId=${event.id}`);
}

export async function listExportRows(scenario, exportName) {
  return parse(await downloadExport(scenario, exportName), { bom: true, columns: true });
}
