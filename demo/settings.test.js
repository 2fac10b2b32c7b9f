import assert from 'node:assert/strict';
import os from 'node:os';
import { test } from 'node:test';
import { demoSettings } from './settings.js';

test('the demo faces a network only when asked, and never touches real data or mail', () => {
  const real = { DATA_DIR: './data', DATABASE_URL: 'postgres://127.0.0.1/app', SMTP_URL: 'smtp://127.0.0.1' };
  const { host, dataDir, databaseUrl, databaseFile, smtpUrl } = demoSettings(real, os.tmpdir());
  assert.deepEqual(
    [host, dataDir, databaseUrl, databaseFile, smtpUrl],
    ['127.0.0.1', os.tmpdir(), undefined, ':memory:', undefined],
  );
  assert.equal(demoSettings({ HOST: '0.0.0.0' }, os.tmpdir()).host, '0.0.0.0');
});
