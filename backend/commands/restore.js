import { restoreBackup } from '../app/backup/restoreBackup.js';
import { createLog } from '../app/support/log.js';
import { readSettings } from '../config/settings.js';

export default async function restore(file) {
  const settings = readSettings(process.env);
  await restoreBackup(settings, createLog(settings.logLevel), file);
  console.log(`Restored ${file}. Start the server with the same settings.`);
}
