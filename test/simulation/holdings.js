async function findWalletItem({ guests, event }, random, { listName, isMatch }) {
  for (const holder of random.shuffleItems(guests)) {
    const wallet = await holder.get('/wallet');
    const item = random.drawItem(
      wallet[listName].filter((held) => held.eventId === event.id && isMatch(held)),
    );
    if (item) return { ...item, holder };
  }
  throw new NoTargetError();
}

/** An action found nothing to act on, such as a scan before any purchase. */
export class NoTargetError extends Error {
  code = 'no_target';
}

export function drawTarget(random, items) {
  if (items.length === 0) throw new NoTargetError();
  return random.drawItem(items);
}

/** Returns a random pass from the guests' wallets, with its `holder`. */
export function findPass(night, random, isMatch) {
  return findWalletItem(night, random, { listName: 'passes', isMatch });
}

export function findBooking(night, random, isMatch) {
  return findWalletItem(night, random, { listName: 'bookings', isMatch });
}

export function hasStatus(...statuses) {
  return ({ status }) => statuses.includes(status);
}
