import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { readBytes } from './localFiles';

/** The SHA-256 of a picked file in hex, as the server records it. */
export async function sha256Of(file) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await readBytes(file)));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
