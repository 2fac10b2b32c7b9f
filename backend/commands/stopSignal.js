import { once } from 'node:events';

/** Call it before printing the address, so that a signal sent on reading that finds a listener. */
export const stopSignal = () => Promise.race(['SIGINT', 'SIGTERM'].map((signal) => once(process, signal)));
