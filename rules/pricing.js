import { calculatePercentage, divideHalfUp } from './money.js';

export const PRICE_STEP = 50;

/** The price of one pass without fees: basePrice × (1 + 0.5 × sold / stock) when dynamic. */
export function calculatePassPrice({ basePrice, dynamic, sold, stock, maxPrice }) {
  if (!dynamic || stock === 0) return basePrice;
  const stepCount = divideHalfUp(basePrice * (2 * stock + sold), 2 * stock * PRICE_STEP);
  return Math.min(stepCount * PRICE_STEP, maxPrice ?? Infinity);
}

export function calculatePassFee(price, { feePct, feeFixed }) {
  return price === 0 ? 0 : calculatePercentage(price, feePct) + feeFixed;
}

/** The price that a guest sees for one pass: fees included. */
export function calculateGuestPrice(passType, feeSettings) {
  const price = calculatePassPrice(passType);
  return price + calculatePassFee(price, feeSettings);
}
