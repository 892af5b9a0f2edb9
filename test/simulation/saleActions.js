import { drawTarget, findBooking, findPass, hasStatus } from './holdings.js';

async function payCheckout(night, { buyer, quote, productRef }, { skipsConfirm = false } = {}) {
  const charge =
    productRef &&
    (await night.server.desk.post('/billing/purchase', { productRef, quoteId: quote.id }));
  if (skipsConfirm) return;
  const { status, order } = await buyer.post(`/quotes/${quote.id}/confirm`, {
    providerRef: charge?.providerRef,
  });
  if (status === 'fulfilled' || status === 'refunded')
    night.acknowledged.sales.push({ quoteId: quote.id, status });
  if (order) night.orders.push({ ...order, buyer });
}

// Most buyers pay and confirm. Some stop at the payment sheet, and some pay but never confirm.
async function checkOutQuote(night, random, buyer, quote) {
  const checkout = { buyer, quote, ...(await buyer.post(`/quotes/${quote.id}/checkout`)) };
  if (random.drawBoolean(0.2)) night.unpaidCheckouts.push(checkout);
  else await payCheckout(night, checkout, { skipsConfirm: random.drawBoolean(0.15) });
}

async function checkOutBasket(night, random, buyer, basket) {
  await checkOutQuote(night, random, buyer, await buyer.post('/quotes', basket));
}

function drawOrderFields({ menuItems }, random) {
  return {
    items: [{ menuItemId: random.drawItem(menuItems).id, qty: random.drawInteger(1, 3) }],
    tip: random.drawItem([0, 150]),
  };
}

export async function purchasePasses(night, random) {
  const kind = random.drawItem(['cover', 'cover', 'cover', 'bypass', 'girls_night', 'vip']);
  await checkOutBasket(night, random, random.drawItem(night.guests), {
    passTypeId: night.passTypeByKind[kind].id,
    quantity: random.drawInteger(1, 3),
    promoterCode: random.drawItem([night.assignment.code, null]),
  });
}

export async function upgradePass(night, random) {
  const pass = await findPass(
    night,
    random,
    ({ kind, status }) => kind === 'cover' && status === 'active',
  );
  await checkOutBasket(night, random, pass.holder, {
    passTypeId: night.passTypeByKind[random.drawItem(['bypass', 'girls_night'])].id,
    upgradePassId: pass.id,
  });
}

export async function bookTable(night, random) {
  await checkOutBasket(night, random, random.drawItem(night.guests), {
    eventId: night.event.id,
    tableId: random.drawItem(night.tables).id,
    partySize: random.drawInteger(1, 3),
  });
}

export async function orderToBar(night, random) {
  const { holder } = await findPass(night, random, hasStatus('used'));
  await checkOutBasket(night, random, holder, {
    ...drawOrderFields(night, random),
    eventId: night.event.id,
    destination: 'bar',
  });
}

export async function orderToBooth(night, random) {
  const { holder } = await findBooking(night, random, hasStatus('seated'));
  await checkOutBasket(night, random, holder, {
    ...drawOrderFields(night, random),
    eventId: night.event.id,
    destination: 'booth',
  });
}

export async function sellAtRegister(night, random) {
  const quote = await night.bar.post(`/events/${night.event.id}/register-quotes`, {
    ...drawOrderFields(night, random),
    tender: random.drawItem(['card', 'cash']),
  });
  await checkOutQuote(night, random, night.bar, quote);
}

export async function sellAtDoor(night, random) {
  const quote = await night.door.post(`/events/${night.event.id}/door-quotes`, {
    quantity: random.drawInteger(1, 2),
    tender: random.drawItem(['card', 'cash']),
  });
  await checkOutQuote(night, random, night.door, quote);
}

export async function admitNextParty(night, random) {
  const entry = await night.door.post(`/events/${night.event.id}/waitlist/call-next`);
  const { quote } = await night.door.post(`/waitlist/${entry.id}/admit`, {
    tender: random.drawItem(['card', 'cash', 'free']),
  });
  if (quote) await checkOutQuote(night, random, night.door, quote);
}

/** By now the checkout may be expired, sold out, cancelled or already paid. */
export async function payEarlierCheckout(night, random) {
  await payCheckout(night, drawTarget(random, night.unpaidCheckouts.slice(-3)));
}
