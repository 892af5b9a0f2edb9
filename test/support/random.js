import { createHash } from 'node:crypto';

export const TEST_SEED = Number(process.env.TEST_SEED ?? 1);

/** A pseudorandom generator whose sequence depends only on `seed`, a number or a string. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  function drawInteger(minimum, maximum) {
    return minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  }

  return {
    drawInteger,
    drawSeed: () => drawInteger(0, 2 ** 30),
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** Returns undefined if `items` is empty. */
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: drawFraction() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}
