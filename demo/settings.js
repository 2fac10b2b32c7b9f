import { readSettings } from '../backend/config/settings.js';

/** The demo holds only invented data, so it may face a network as it is. It never touches real data or a mail server. */
export function demoSettings({ HOST, ...environment }, dataDir) {
  const settings = readSettings({ ...environment, DATA_DIR: dataDir, DATABASE_URL: '', SMTP_URL: '' });
  return { ...settings, host: HOST || settings.host, databaseFile: ':memory:' };
}
