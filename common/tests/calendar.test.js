import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthsEndingAt, shiftDay, tokyoDay, tokyoDayStart } from '../calendar.js';
import { formatInstant, formatMonth } from '../format.js';

test('the day changes at midnight in Tokyo', () => {
  assert.equal(tokyoDay('2025-03-10T14:59:59.999Z'), '2025-03-10');
  assert.equal(tokyoDay('2025-03-10T15:00:00.000Z'), '2025-03-11');
  assert.equal(tokyoDayStart('2025-03-11'), '2025-03-10T15:00:00.000Z');
});

test('months and days cross the end of a year', () => {
  assert.deepEqual(monthsEndingAt('2025-02', 3), ['2024-12', '2025-01', '2025-02']);
  assert.equal(shiftDay('2024-12-31', 60), '2025-03-01');
});

test('dates are written in each language', () => {
  assert.deepEqual([formatMonth('2025-03', 'ja'), formatMonth('2025-03', 'en')], ['2025年3月', 'March 2025']);
  assert.equal(formatInstant('2025-03-10T15:05:00.000Z', 'ja'), '2025年3月11日 00:05');
});
