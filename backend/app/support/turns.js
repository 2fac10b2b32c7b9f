import { setImmediate as nextTurn } from 'node:timers/promises';

/** Yields `items` in batches of about `size`, and lets waiting requests through after each. */
export async function* inTurns(items, size, sizeOf = () => 1) {
  let batch = [];
  let filled = 0;
  for (const [index, item] of items.entries()) {
    batch.push(item);
    filled += sizeOf(item);
    if (filled < size && index < items.length - 1) continue;
    yield batch;
    [batch, filled] = [[], 0];
    await nextTurn();
  }
}
