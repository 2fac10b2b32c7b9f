import { createHash, createHmac, randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export const randomToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');
export const signText = (secret, text) => createHmac('sha256', secret).update(text).digest('base64url');

/** The key for codes and links, made on first start. A hard link lets only one of several servers make it. */
export async function readSecret(dataDir) {
  const file = path.join(dataDir, 'secret');
  const stored = await fs.readFile(file, 'utf8').catch(() => null);
  if (stored) return stored;
  const candidate = `${file}.${randomToken()}`;
  await fs.writeFile(candidate, randomToken(), { mode: 0o600, flush: true });
  try {
    await fs.link(candidate, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await fs.rm(candidate);
  }
  return fs.readFile(file, 'utf8');
}
