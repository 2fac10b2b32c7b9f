import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_YEN } from '../limits.js';
import { formatYen, parseYen } from '../yen.js';

test('amounts are read as offices type them', () => {
  for (const typed of [
    '80,000',
    '８００００',
    '80,000円',
    '¥80,000',
    '\\80,000',
    '080000',
    '￥ ８０，０００',
    '80000.00',
    80000,
  ])
    assert.equal(parseYen(typed), 80000, typed);
  for (const typed of [
    '-5,000',
    '−5000',
    '▲5,000',
    '△5,000',
    '(5,000)',
    '-¥5,000',
    '¥-5,000',
    '▲ 5,000円',
    '(¥5,000)',
    'ー５０００',
  ])
    assert.equal(parseYen(typed), -5000, typed);
});

test('a fraction or an ambiguous amount is refused', () => {
  for (const typed of [
    '',
    '7万',
    '80.000',
    '80,00',
    '1.5',
    1.5,
    '--5',
    '-(5)',
    '(5',
    '5-',
    '1e3',
    '8 0',
    '0,500',
    MAX_YEN + 1,
  ])
    assert.equal(parseYen(typed), null, typed);
});

test('the app reads back what it shows', () => {
  assert.deepEqual([250000, -5000, 0].map(formatYen), ['¥250,000', '-¥5,000', '¥0']);
  fc.assert(
    fc.property(
      fc.integer({ min: -MAX_YEN, max: MAX_YEN }),
      (amount) => parseYen(formatYen(amount)) === amount,
    ),
    { seed: 1 },
  );
});
