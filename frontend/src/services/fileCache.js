import { MB } from '#common/limits.js';
import { api } from './api';
import { cachedFiles } from './device/cachedFiles';
import { isUserStorageClosed, userStorage } from './device/storage';

export const CACHE_BUDGET = 300 * MB;

const caches = new Map();

/** `uses` holds `{size, usedAt}` for each of the `files`. */
function cacheOf(userId) {
  if (!caches.has(userId))
    caches.set(userId, { files: cachedFiles(userId), uses: userStorage(userId, 'files') });
  return caches.get(userId);
}

export async function forgetFile(userId, id) {
  const { files, uses } = cacheOf(userId);
  await files.drop(id);
  await uses.remove(id);
}

export async function clearFileCache(userId) {
  const { files, uses } = cacheOf(userId);
  await Promise.all([files.clear(), uses.clear()]);
}

async function keepWithinBudget(userId) {
  const latestFirst = (await cacheOf(userId).uses.entries())
    .map(([id, text]) => ({ id, ...JSON.parse(text) }))
    .sort((a, b) => b.usedAt - a.usedAt);
  let total = 0;
  for (const { id, size } of latestFirst) {
    total += size;
    if (total > CACHE_BUDGET) await forgetFile(userId, id);
  }
}

/**
 * A file on the device, `{uri, size, blob (web)}`: the cached one, or else the one that `linkPath` signs a link
 * to. The bytes under an id never change, so a cached file is not checked again.
 */
export async function openFile(userId, id, linkPath) {
  const { files, uses } = cacheOf(userId);
  const cached = await files.open(id);
  const file = cached ?? (await files.download(id, (await api.get(linkPath)).url));
  // The user may have signed out during the download.
  if (isUserStorageClosed(userId)) await files.drop(id);
  await uses.write(id, { size: file.size, usedAt: Date.now() });
  if (!cached) await keepWithinBudget(userId);
  return file;
}
