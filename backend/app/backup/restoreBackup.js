import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import zlib from 'node:zlib';
import tar from 'tar-stream';
import { blame } from '../../config/blame.js';
import { connect } from '../../database/connect.js';
import { versionOf, VERSIONS } from '../../database/migrate.js';
import { hasRows, insertRows } from '../models/rows.js';
import { transact } from '../models/transaction.js';
import { tablesAt } from './tables.js';

const TABLE_PART = /^tables\/(\w+)\/\d+\.json$/;

/** The only names that are written to disk, so no archive can reach outside DATA_DIR. */
const STORED_FILE = /^(secret|files\/[\w-]+\/[\w-]+)$/;

const unreadable = blame('The file is not a whole backup');

/** Ends only once gzip's checksum has passed. */
async function* entriesOf(file) {
  const archive = tar.extract();
  const read = pipeline(createReadStream(file), zlib.createGunzip(), archive).catch((error) => error);
  try {
    yield* archive;
  } catch (error) {
    unreadable(error);
  }
  const failure = await read;
  if (failure instanceof Error) unreadable(failure);
}

async function readVersion(entries) {
  const { value: entry } = await entries.next();
  if (entry?.header.name !== 'manifest.json') throw new Error('The file is not a backup');
  const { version } = await json(entry);
  if (!VERSIONS.includes(version)) throw new Error('The backup is from a newer version. Upgrade first');
  return version;
}

async function clearTables(tx, version) {
  if ((await versionOf(tx.db)) !== version || (await hasRows(tx, 'signIns', {})))
    throw new Error('DATABASE_URL must name an empty database');
  // A server that was started on it, though never used, has queued its repeating jobs.
  for (const table of (await tablesAt(version)).toReversed()) await tx.db.deleteFrom(table).execute();
}

async function restoreEntry(tx, dataDir, entry) {
  const { name } = entry.header;
  const table = TABLE_PART.exec(name)?.[1];
  if (table) return insertRows(tx, table, await json(entry).catch(unreadable));
  if (!STORED_FILE.test(name)) throw new Error(`The backup holds an unknown entry: ${JSON.stringify(name)}`);
  const target = path.join(dataDir, name);
  await fs.mkdir(path.dirname(target), { recursive: true });
  await pipeline(entry, createWriteStream(target, { mode: 0o600, flush: true }));
}

async function restoreInto(settings, log, file) {
  const entries = entriesOf(file);
  const version = await readVersion(entries);
  const database = await connect(settings, log, version);
  await transact(database, async (tx) => {
    await clearTables(tx, version);
    for await (const entry of entries) await restoreEntry(tx, settings.dataDir, entry);
  }).finally(() => database.db.destroy());
}

/**
 * Fills an empty DATA_DIR and database, of either engine, or leaves them empty. The tables are those of the
 * backup's version, and the next start migrates them.
 */
export async function restoreBackup(settings, log, file) {
  const { dataDir } = settings;
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  const contents = async () => (await fs.readdir(dataDir)).filter((name) => name !== 'lost+found');
  if ((await contents()).length > 0) throw new Error(`DATA_DIR must be empty, and ${dataDir} is not`);
  await restoreInto(settings, log, file).catch(async (error) => {
    for (const name of await contents()) await fs.rm(path.join(dataDir, name), { recursive: true });
    throw error;
  });
}
