import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MB } from '#common/limits.js';
import { freeChunks } from '../support/freeChunks.js';

async function syncToDisk(target) {
  const handle = await fs.open(target);
  await handle.sync().finally(() => handle.close());
}

const keyOf = (name) => `${name.slice(0, 2)}/${name}`;

/** The `{name, writtenAt}` of what a folder holds. An entry that goes meanwhile is left out. */
async function listFolder(folder) {
  const entries = [];
  for (const name of await fs.readdir(folder)) {
    const stats = await fs.stat(path.join(folder, name)).catch(() => null);
    if (stats) entries.push({ name, writtenAt: stats.mtime.toISOString() });
  }
  return entries;
}

/**
 * Files under `DATA_DIR/files`, by storage key. Nothing there is partial: bytes arrive in `incoming` first.
 * A file is kept before its record is written, so it has an empty mark in `unconfirmed` until that record is seen.
 */
export async function openFileStore(dataDir) {
  const folders = ['files', 'incoming', 'unconfirmed'].map((name) => path.join(dataDir, name));
  await Promise.all(folders.map((folder) => fs.mkdir(folder, { recursive: true })));
  const [root, incoming, unconfirmed] = folders;
  const markOf = (storageKey) => path.join(unconfirmed, path.basename(storageKey));
  const confirm = (storageKey) => fs.rm(markOf(storageKey), { force: true });
  const pathOf = (storageKey) => path.join(root, storageKey);

  return {
    root,
    incoming,
    unconfirmed,
    pathOf,
    confirm,

    /** Writes a stream, or a list of buffers, to a temporary file: `{path, sizeBytes, sha256}`. Then `keep` or `discard` it. */
    async receive(source) {
      const file = { path: path.join(incoming, randomUUID()), sizeBytes: 0 };
      const hash = createHash('sha256');
      async function* measure(chunks) {
        for await (const chunk of chunks) {
          hash.update(chunk);
          file.sizeBytes += chunk.length;
          freeChunks(chunk.length);
          yield chunk;
        }
      }
      await pipeline(source, measure, createWriteStream(file.path)).catch(async (error) => {
        await this.discard(file);
        throw error;
      });
      return { ...file, sha256: hash.digest('hex') };
    },

    /** A received file with its hash made anew, after it was changed in place. One buffer serves any size. */
    async remeasure(file) {
      const hash = createHash('sha256');
      const buffer = Buffer.alloc(MB);
      const handle = await fs.open(file.path);
      try {
        for (let length; (length = (await handle.read(buffer)).bytesRead);)
          hash.update(buffer.subarray(0, length));
      } finally {
        await handle.close();
      }
      return { ...file, sha256: hash.digest('hex') };
    },

    /** Resolves to `{storageKey, sizeBytes, sha256}` once the file would survive a power cut. */
    async keep({ path: temporary, sizeBytes, sha256 }) {
      const storageKey = keyOf(path.basename(temporary));
      const folder = path.dirname(pathOf(storageKey));
      await fs.writeFile(markOf(storageKey), '');
      await syncToDisk(temporary);
      if (await fs.mkdir(folder, { recursive: true })) await syncToDisk(root);
      await fs.rename(temporary, pathOf(storageKey));
      await syncToDisk(folder);
      return { storageKey, sizeBytes, sha256 };
    },

    /** Removes what a server that was killed left half received: whatever was last written before `instant`. */
    async discardAbandoned(instant) {
      for (const { name, writtenAt } of await listFolder(incoming))
        if (writtenAt < instant) await fs.rm(path.join(incoming, name), { force: true, recursive: true });
    },

    listUnconfirmed: async () =>
      (await listFolder(unconfirmed)).map(({ name, writtenAt }) => ({
        storageKey: keyOf(name),
        keptAt: writtenAt,
      })),

    discard: (file) => fs.rm(file.path, { force: true }),

    async remove(storageKey) {
      await fs.rm(pathOf(storageKey), { force: true });
      await confirm(storageKey);
    },
  };
}
