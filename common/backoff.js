/** Milliseconds to wait after some failures in a row. The jitter keeps clients from returning together. */
export const backoff = (failures) => Math.min(30_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
