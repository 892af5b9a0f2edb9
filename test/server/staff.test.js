import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import {
  addStaff,
  advanceClock,
  createScenario,
  setUpServer,
  signUp,
  signUpMany,
} from '../support/index.js';
import { assertFieldError, assertFields, listAllItems, pluckField } from '../support/office.js';

const server = await setUpServer();

function createInvite({ manager, venue }, fields) {
  return manager.post(`/venues/${venue.id}/invites`, { role: 'door', ...fields });
}

async function redeemAsNewUser({ code }) {
  return (await signUp(server)).post('/invites/redeem', { code });
}

async function listMemberships(client) {
  return (await client.get('/me')).memberships;
}

function updateMembership(manager, membership, fields) {
  return manager.patch(`/memberships/${membership.id}`, fields);
}

test('an invite typed in lower case with a dash gives its role and commission', async () => {
  const scenario = await createScenario(server);
  const { code } = await createInvite(scenario, { role: 'promoter', commissionPct: 12.5 });
  const membership = await redeemAsNewUser({
    code: `${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase(),
  });
  assertFields(membership, {
    venueId: scenario.venue.id,
    role: 'promoter',
    commissionPct: 12.5,
    active: true,
  });
});

test('of several people who redeem one invite, one joins', async () => {
  const { code } = await createInvite(await createScenario(server));
  const users = await signUpMany(server, 4);
  const responses = await Promise.all(
    users.map((user) => user.request('POST', '/invites/redeem', { code })),
  );
  assert.deepEqual(pluckField(responses, 'status').sort(), [200, 400, 400, 400]);
});

test('an invite expires after 7 days', async () => {
  const invite = await createInvite(await createScenario(server));
  await advanceClock(server, 7 * DAY_MS);
  await assertFieldError(redeemAsNewUser(invite), 'code');
});

test('a withdrawn invite is unlisted and refused', async () => {
  const scenario = await createScenario(server);
  const invite = await createInvite(scenario);
  await scenario.manager.delete(`/invites/${invite.id}`);
  assert.deepEqual(
    await listAllItems(scenario.manager, `/venues/${scenario.venue.id}/invites`),
    [],
  );
  await assertFieldError(redeemAsNewUser(invite), 'code');
});

test('guessing invite codes is cut off', async () => {
  const user = await signUp(server);
  const guessCode = () => user.post('/invites/redeem', { code: 'wrong' });
  for (let index = 0; index < 10; index += 1) await assertFieldError(guessCode(), 'code');
  await assert.rejects(guessCode(), { status: 429 });
});

test('a commission above 50% is refused', async () => {
  await assertFieldError(
    createInvite(await createScenario(server), { commissionPct: 50.01 }),
    'commissionPct',
  );
});

test('door staff cannot promote themselves', async () => {
  const door = await addStaff(await createScenario(server), 'door');
  await assert.rejects(updateMembership(door, door.membership, { role: 'manager' }), {
    status: 403,
  });
});

test('a person holds several roles at several venues', async () => {
  const scenario = await createScenario(server);
  const member = await addStaff(scenario, 'door');
  await addStaff(scenario, 'bar', { member });
  await addStaff(await createScenario(server), 'promoter', { member });
  assert.deepEqual(pluckField(await listMemberships(member), 'role'), ['door', 'bar', 'promoter']);
});

test('removal takes effect on the next request', async () => {
  const scenario = await createScenario(server);
  const door = await addStaff(scenario, 'door');
  await door.get(`/events/${scenario.event.id}/door`);
  await updateMembership(scenario.manager, door.membership, { active: false });
  await assert.rejects(door.get(`/events/${scenario.event.id}/door`), { status: 403 });
});

test("a removed manager's invites stay void after they are restored", async () => {
  const scenario = await createScenario(server);
  const deputy = await addStaff(scenario, 'manager');
  const invite = await createInvite({ ...scenario, manager: deputy });
  await updateMembership(scenario.manager, deputy.membership, { active: false });
  await updateMembership(scenario.manager, deputy.membership, { active: true });
  await assertFieldError(redeemAsNewUser(invite), 'code');
});

test('a role change replaces the old role', async () => {
  const scenario = await createScenario(server);
  const door = await addStaff(scenario, 'door');
  await updateMembership(scenario.manager, door.membership, { role: 'bar' });
  const members = await listAllItems(scenario.manager, `/venues/${scenario.venue.id}/memberships`);
  assert.deepEqual(pluckField(members, 'role'), ['bar', 'manager']);
});

test('a change to a role already held keeps its commission', async () => {
  const scenario = await createScenario(server);
  const member = await addStaff(scenario, 'door');
  await addStaff(scenario, 'promoter', { member, commissionPct: 15 });
  const membership = await updateMembership(scenario.manager, member.membership, {
    role: 'promoter',
  });
  assert.equal(membership.commissionPct, 15);
});

for (const fields of [{ active: false }, { role: 'door' }]) {
  test(`the last manager cannot be changed to ${JSON.stringify(fields)}`, async () => {
    const { manager } = await createScenario(server);
    const [membership] = await listMemberships(manager);
    await assert.rejects(updateMembership(manager, membership, fields), { code: 'last_manager' });
  });
}

test('the last manager cannot be removed through another of their memberships', async () => {
  const scenario = await createScenario(server);
  const { manager } = scenario;
  const { membership } = await addStaff(scenario, 'door', { member: manager });
  await assertFieldError(
    updateMembership(manager, membership, { role: 'manager', active: false }),
    'role',
  );
  assert.deepEqual(pluckField(await listMemberships(manager), 'role'), ['manager', 'door']);
});

test('two managers who remove each other leave one', async () => {
  const scenario = await createScenario(server);
  const { manager } = scenario;
  const deputy = await addStaff(scenario, 'manager');
  const [membership] = await listMemberships(manager);
  await Promise.allSettled([
    updateMembership(manager, deputy.membership, { active: false }),
    updateMembership(deputy, membership, { active: false }),
  ]);
  assert.equal((await Promise.all([manager, deputy].map(listMemberships))).flat().length, 1);
});
