/**
 * Lets calls that arrive together share one run, in order. `run(items)` resolves to a result or an Error for
 * each item. An item for which `runsAlone` is true gets a run to itself.
 */
export function createBatcher({ run, runsAlone = () => false, maxSize = 200 }) {
  const waiting = [];
  let draining = false;

  function nextBatch() {
    const alone = waiting.slice(0, maxSize).findIndex(({ item }) => runsAlone(item));
    return waiting.splice(0, alone < 0 ? maxSize : Math.max(alone, 1));
  }

  async function drain() {
    const batch = nextBatch();
    const results = await run(batch.map(({ item }) => item)).catch((error) => batch.map(() => error));
    batch.forEach(({ resolve, reject }, index) =>
      (results[index] instanceof Error ? reject : resolve)(results[index]),
    );
    draining = waiting.length > 0;
    if (draining) setImmediate(drain);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) setImmediate(drain);
      draining = true;
    });
}
