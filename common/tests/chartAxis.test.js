import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { axisTicks, formatTick } from '../chartAxis.js';
import { MAX_YEN } from '../limits.js';

test('the axis holds zero and every amount in a few ticks', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.integer(), fc.constantFrom(0, 1, MAX_YEN, -MAX_YEN))), (amounts) => {
      const ticks = axisTicks(amounts);
      assert.ok(ticks.includes(0) && ticks.length >= 2 && ticks.length <= 7);
      assert.ok(amounts.every((amount) => amount >= ticks[0] && amount <= ticks.at(-1)));
    }),
    { seed: 12 },
  );
});

test('Japanese ticks count in 万 and 億', () => {
  const amounts = [0, 5000, -200_000, 15_000_000, 150_000_000];
  const labels = (language) => amounts.map((amount) => formatTick(amount, language));
  assert.deepEqual(labels('ja'), ['0', '5,000', '-20万', '1,500万', '1.5億']);
  assert.deepEqual(labels('en'), ['0', '5k', '-200k', '15M', '150M']);
});
