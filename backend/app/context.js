import { EventEmitter } from 'node:events';
import fs from 'node:fs/promises';
import { blame } from '../config/blame.js';
import { connect } from '../database/connect.js';
import { createMailer } from './mail/mailer.js';
import { openFileStore } from './storage/fileStore.js';
import { createLog } from './support/log.js';
import { readSecret } from './support/secret.js';
import { createWorkers } from './support/workers.js';

async function openDataDir(dataDir) {
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  return { secret: await readSecret(dataDir), files: await openFileStore(dataDir) };
}

/**
 * Everything that services need, passed as their first argument. `bus` carries `events` (a list, for
 * sockets) and `job` (a kind that has new work), both only after commit, and `eventsMissed` when some from
 * other servers may not have arrived.
 */
export async function openContext(settings) {
  const log = createLog(settings.logLevel);
  return {
    settings,
    log,
    ...(await openDataDir(settings.dataDir).catch(blame('DATA_DIR cannot be written to'))),
    ...(await connect(settings, log)),
    mailer: createMailer(settings),
    workers: createWorkers(),
    bus: new EventEmitter(),
  };
}

export async function closeContext({ db, mailer, workers, relay }) {
  mailer.close();
  await Promise.all([db.destroy(), workers.close(), relay?.close()]);
}
