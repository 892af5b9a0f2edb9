import { randomUUID } from 'node:crypto';
import { advanceClock, getServerTime, scanCode, setClock } from '../../dev/server/client/index.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { drawTarget, findBooking, findPass, hasStatus } from './holdings.js';

// Two doors scan the same code at once.
async function scanAtBothDoors({ door, manager, event, acknowledged }, random, { id, qr }) {
  const fields = { override: random.drawBoolean(0.3) };
  const results = await Promise.all(
    [door, manager].map((staff) => scanCode(staff, event, qr, fields)),
  );
  for (const { admitted, scanId } of results) {
    if (admitted) acknowledged.admissions.push({ itemId: id, scanId });
  }
}

export async function scanPass(night, random) {
  const status = random.drawItem(['active', 'active', 'active', 'used']);
  await scanAtBothDoors(
    night,
    random,
    await findPass(night, random, (pass) => pass.qr && pass.status === status),
  );
}

export async function scanBooking(night, random) {
  await scanAtBothDoors(
    night,
    random,
    await findBooking(night, random, ({ qr, status }) => qr && status === 'confirmed'),
  );
}

export async function redeemComp(night, random) {
  const { compQr } = await findPass(night, random, (pass) => pass.compQr);
  await night.bar.post(`/events/${night.event.id}/comps`, {
    code: compQr,
    attemptId: randomUUID(),
  });
}

export async function transferPass(night, random) {
  const pass = await findPass(night, random, hasStatus('active', 'used'));
  const { code } = await pass.holder.post(`/passes/${pass.id}/transfers`);
  const friend = random.drawItem(night.guests.filter((guest) => guest !== pass.holder));
  await friend.post('/transfers/claim', { code });
  night.acknowledged.transfers.push({ passId: pass.id, previousCode: pass.code });
}

export async function shareBooth(night, random) {
  const isOpen = hasStatus('confirmed', 'seated');
  const { id, holder } = await findBooking(
    night,
    random,
    (booking) => booking.isHost && isOpen(booking),
  );
  const { code } = await holder.get(`/bookings/${id}/link`);
  await random.drawItem(night.guests).post('/booths/join', { code });
  await holder.patch(`/bookings/${id}`, { guestsCanSpend: random.drawBoolean() });
}

export async function closeBooking(night, random) {
  const { id } = await findBooking(night, random, hasStatus('seated'));
  await night.bar.post(`/bookings/${id}/close`);
}

export async function advanceOrder({ bar, orders }, random) {
  const { id } = drawTarget(random, orders.filter((order) => order.channel === 'app').slice(-3));
  for (const step of ['accept', 'ready', 'picked-up'].slice(0, random.drawInteger(1, 3))) {
    await bar.post(`/orders/${id}/${step}`);
  }
}

export async function joinWaitlist({ guests, event }, random) {
  await random
    .drawItem(guests)
    .post(`/events/${event.id}/waitlist`, { partySize: random.drawInteger(1, 4) });
}

export async function leaveWaitlist({ guests, event }, random) {
  await random.drawItem(guests).delete(`/events/${event.id}/waitlist/me`);
}

/** The steps pass the deadlines of a turn-away, a call, an unaccepted order and a checkout. */
export async function moveClock({ server, event }, random) {
  const maxStepMs = new Date(event.endsAt) - (await getServerTime(server)) - HOUR_MS;
  const stepsMs = [1, 6, 11, 16, 31].map((minutes) => minutes * MINUTE_MS);
  await advanceClock(
    server,
    drawTarget(
      random,
      stepsMs.filter((stepMs) => stepMs <= maxStepMs),
    ),
  );
}

export async function endEvent({ server, event }) {
  await setClock(server, event.endsAt);
}
