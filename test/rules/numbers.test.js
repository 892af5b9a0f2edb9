import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDecimal, parseWholeNumber } from '../../rules/numbers.js';

const PARSE_CASES = [
  [parseWholeNumber, ' 900 ', 900],
  [parseWholeNumber, '1,200', 1200],
  [parseWholeNumber, '1 200', 1200],
  [parseWholeNumber, '12.5', null],
  [parseDecimal, '7,5 %', 7.5],
  [parseDecimal, '−73.9937°', -73.9937],
  [parseDecimal, '40.7, -73.9', null],
  [parseDecimal, '1e3', null],
];

for (const [parseText, text, expectedNumber] of PARSE_CASES) {
  test(`${parseText.name} reads "${text}" as ${expectedNumber}`, () => {
    assert.equal(parseText(text), expectedNumber);
  });
}
