import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Ids rise with time, so the server's index of them grows in one place. Hermes has no `crypto` of its own. */
export const newClientId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
