import { setTimeout as pause } from 'node:timers/promises';

/** Calls `check` until it gives something truthy, and resolves to that. */
export async function eventually(check, timeout = 120_000) {
  const started = performance.now();
  while (performance.now() - started < timeout) {
    const result = await check();
    if (result) return result;
    await pause(15);
  }
  throw new Error(`Never came true: ${check}`);
}
