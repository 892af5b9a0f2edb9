import { drawTarget, findBooking, findPass, hasStatus } from './holdings.js';

const reasonBody = { reason: 'Test reason' };

// `table` is both the first segment of the route and the name of the record's table.
async function applyFinalAction(night, client, { table, id, action }) {
  const { status } = await client.post(`/${table}/${id}/${action}`, reasonBody);
  night.acknowledged.finalStatuses.push({ table, id, status });
}

export async function refundPass(night, random) {
  const { id } = await findPass(night, random, hasStatus('active', 'used'));
  await applyFinalAction(night, night.manager, { table: 'passes', id, action: 'refund' });
}

export async function voidPass(night, random) {
  const { id } = await findPass(night, random, hasStatus('active', 'used'));
  await applyFinalAction(night, night.manager, { table: 'passes', id, action: 'void' });
}

export async function refundBooking(night, random) {
  const { id } = await findBooking(night, random, hasStatus('confirmed', 'seated', 'closed'));
  await applyFinalAction(night, night.manager, { table: 'bookings', id, action: 'refund' });
}

export async function refundOrder(night, random) {
  const { id } = drawTarget(random, night.orders);
  await applyFinalAction(night, night.manager, { table: 'orders', id, action: 'refund' });
}

export async function cancelOrder(night, random) {
  const { id, buyer } = drawTarget(random, night.orders);
  await applyFinalAction(night, random.drawItem([buyer, night.bar]), {
    table: 'orders',
    id,
    action: 'cancel',
  });
}

export async function cancelEvent(night) {
  await applyFinalAction(night, night.manager, {
    table: 'events',
    id: night.event.id,
    action: 'cancel',
  });
}

export async function turnAwayGuest({ door, acknowledged }, random) {
  const { scanId } = drawTarget(random, acknowledged.admissions.slice(-2));
  await door.post(`/scans/${scanId}/turn-away`, reasonBody);
}

export async function payPromoter({ manager, assignment }, random) {
  const { owed } = await manager.get(`/assignments/${assignment.id}`);
  const amount = drawTarget(
    random,
    [50, 101].filter((candidate) => candidate <= owed),
  );
  await manager.post(`/assignments/${assignment.id}/payouts`, { amount });
}
