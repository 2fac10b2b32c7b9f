import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import zlib from 'node:zlib';
import tar from 'tar-stream';
import { MB } from '#common/limits.js';
import { versionOf } from '../../database/migrate.js';
import { freeChunks } from '../support/freeChunks.js';
import { tablesAt, withSnapshot } from './tables.js';

const ROWS_AT_ONCE = 200;

async function addEntry(archive, name, size, source) {
  async function* freeing(chunks) {
    for await (const chunk of chunks) {
      freeChunks(chunk.length);
      yield chunk;
    }
  }
  await pipeline(source, freeing, archive.entry({ name, size, mode: 0o600 }));
}

const addText = (archive, name, text) =>
  addEntry(archive, name, Buffer.byteLength(text), [Buffer.from(text)]);

/** An entry's size comes before its bytes, so a table goes in as JSON lists of about a megabyte. */
async function addTable(archive, db, table) {
  const rows = [];
  let [part, length] = [0, 0];
  const addPart = () => addText(archive, `tables/${table}/${part++}.json`, `[${rows.splice(0)}]`);
  for await (const row of db.selectFrom(table).selectAll().stream(ROWS_AT_ONCE)) {
    rows.push(JSON.stringify(row));
    length += rows.at(-1).length;
    if (length < MB) continue;
    await addPart();
    length = 0;
  }
  if (rows.length > 0) await addPart();
}

async function* storageKeysIn(root) {
  for (const folder of await fs.readdir(root))
    for (const name of await fs.readdir(path.join(root, folder))) yield `${folder}/${name}`;
}

/** Hard-links each stored file into `held`, so that the server can delete it while the backup still reads it. */
async function holdFiles(root, held) {
  for await (const key of storageKeysIn(root)) {
    await fs.mkdir(path.dirname(path.join(held, key)), { recursive: true });
    await fs.link(path.join(root, key), path.join(held, key)).catch((error) => {
      if (error.code !== 'EEXIST' && error.code !== 'ENOENT') throw error;
    });
  }
}

// A stored file never changes, and is on disk before its record. So the files held before the snapshot and
// those held after it are, together, every file that it names.
async function fillArchive(archive, database, dataDir, held) {
  const root = path.join(dataDir, 'files');
  await holdFiles(root, held);
  await withSnapshot(database, async (db) => {
    const version = await versionOf(db);
    await holdFiles(root, held);
    await addText(archive, 'manifest.json', JSON.stringify({ version, takenAt: new Date() }));
    for (const table of await tablesAt(version)) await addTable(archive, db, table);
  });
  await addText(archive, 'secret', await fs.readFile(path.join(dataDir, 'secret'), 'utf8'));
  for await (const key of storageKeysIn(held)) {
    const file = path.join(held, key);
    await addEntry(archive, `files/${key}`, (await fs.stat(file)).size, createReadStream(file));
  }
  archive.finalize();
}

/** Streams a .tar.gz of the records, the secret and the files. `file` appears only once it is whole and on disk. */
export async function writeBackup(database, dataDir, file) {
  const held = await fs.mkdtemp(path.join(dataDir, 'backing-up-'));
  const partial = `${file}.partial`;
  const archive = tar.pack();
  const filled = fillArchive(archive, database, dataDir, held).catch((error) => archive.destroy(error));
  try {
    await pipeline(
      archive,
      zlib.createGzip({ level: 1 }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await fs.rename(partial, file);
  } finally {
    await filled;
    await Promise.all([held, partial].map((name) => fs.rm(name, { recursive: true, force: true })));
  }
}
