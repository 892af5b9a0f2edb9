import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateIncludedTax,
  calculatePercentage,
  formatMoney,
  parseMoney,
} from '../../rules/money.js';

const PARSE_CASES = [
  ['12,50', 'USD', 1250],
  ['19.99', 'USD', 1999],
  [' 20 ', 'USD', 2000],
  ['20.', 'USD', 2000],
  ['.5', 'USD', 50],
  ['$1,250.00', 'USD', 125000],
  ['1.250,00 €', 'EUR', 125000],
  ['1 250', 'EUR', 125000],
  ["chf 1'250.50", 'CHF', 125050],
  ['3,750', 'JPY', 3750],
  ['3000.00', 'JPY', 3000],
  ['1.250', 'KWD', 1250],
  ['12,5,0', 'USD', null],
  ['1.250', 'USD', null],
  ['12.5', 'JPY', null],
  ['-5', 'USD', null],
  ['1e3', 'USD', null],
  ['', 'USD', null],
];

for (const [text, currency, expectedAmount] of PARSE_CASES) {
  test(`parseMoney reads "${text}" in ${currency} as ${expectedAmount}`, () => {
    assert.equal(parseMoney(text, currency), expectedAmount);
  });
}

test('formatMoney shows a currency without decimals', () => {
  assert.equal(formatMoney(3750, 'JPY'), '¥3,750');
});

test('calculatePercentage rounds half up', () => {
  assert.equal(calculatePercentage(1005, 10), 101);
});

test('calculatePercentage is exact where floating point is not', () => {
  assert.equal(calculatePercentage(3000, 1.15), 35);
});

test('calculateIncludedTax finds the tax inside a price', () => {
  assert.equal(calculateIncludedTax(1190, 19), 190);
});
