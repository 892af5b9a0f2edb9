import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePassPrice } from '../../rules/pricing.js';

const PRICE_CASES = [
  ['half sold raises 20.00 to 25.00', { basePrice: 2000, sold: 5, stock: 10 }, 2500],
  ['half sold raises ¥3,000 to ¥3,750', { basePrice: 3000, sold: 5, stock: 10 }, 3750],
  ['20.25 rounds up to 20.50', { basePrice: 2000, sold: 1, stock: 40 }, 2050],
  ['20.20 rounds down to 20.00', { basePrice: 2000, sold: 1, stock: 50 }, 2000],
  ['maxPrice caps the price', { basePrice: 2000, sold: 9, stock: 10, maxPrice: 2250 }, 2250],
  ['a static price never rounds', { basePrice: 1999, sold: 5, stock: 10, dynamic: false }, 1999],
];

for (const [title, passType, expectedPrice] of PRICE_CASES) {
  test(`calculatePassPrice: ${title}`, () => {
    assert.equal(calculatePassPrice({ dynamic: true, ...passType }), expectedPrice);
  });
}
