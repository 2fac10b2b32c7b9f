import { Piscina } from 'piscina';

/** Threads for work that would hold up other users, with a cap on time and memory. */
export function createWorkers() {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: 4,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
  });
  return {
    /** Calls the default export of the module at `url` with `input`. Past `timeout` the thread is ended. */
    run: (url, input, { timeout = 60_000 } = {}) =>
      pool.run(input, { filename: url.href, signal: AbortSignal.timeout(timeout) }),
    close: () => pool.destroy(),
  };
}
