import { EventEmitter } from 'node:events';
import fs from 'node:fs/promises';
import pino from 'pino';
import { connect } from '../database/connect.js';
import { createMailer } from './mail/mailer.js';
import { openFileStore } from './storage/fileStore.js';
import { readSecret } from './support/secret.js';
import { createWorkers } from './support/workers.js';

/**
 * Everything that services need, passed as their first argument. `bus` carries `events` (a list, for
 * sockets) and `job` (a kind that has new work), both only after commit.
 */
export async function openContext(settings) {
  await fs.mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const log = pino({ level: settings.logLevel }, process.stderr);
  return {
    settings,
    log,
    ...(await connect(settings, log)),
    secret: await readSecret(settings.dataDir),
    files: await openFileStore(settings.dataDir),
    mailer: createMailer(settings),
    workers: createWorkers(),
    bus: new EventEmitter(),
  };
}

export async function closeContext({ db, mailer, workers }) {
  mailer.close();
  await Promise.all([db.destroy(), workers.close()]);
}
