import fs from 'node:fs/promises';
import path from 'node:path';
import { writeBackup } from '../app/backup/writeBackup.js';
import { createLog } from '../app/support/log.js';
import { blame } from '../config/blame.js';
import { readSettings } from '../config/settings.js';
import { openDatabase } from '../database/connect.js';

/** It does not migrate, so a new version can back up an old one's data before upgrading it. */
export default async function backup(file) {
  const settings = readSettings(process.env);
  await fs.access(path.join(settings.dataDir, 'secret')).catch(blame('DATA_DIR holds no server’s data'));
  if (!settings.databaseUrl)
    await fs.access(settings.databaseFile).catch(blame('DATA_DIR holds no database, so set DATABASE_URL'));
  const database = openDatabase(settings, createLog(settings.logLevel));
  await writeBackup(database, settings.dataDir, file)
    .catch(blame('The backup failed'))
    .finally(() => database.db.destroy());
  console.log(`Backed up to ${file}. It holds every record and file, so keep it private.`);
}
