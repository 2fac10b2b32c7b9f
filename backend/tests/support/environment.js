import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { openMailbox } from './mailbox.js';

async function runOnPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * The settings for a server with its own folder, mailbox and database. That database is SQLite, or a new one
 * on the PostgreSQL server that TEST_DATABASE_URL names.
 */
export async function createEnvironment({ postgres = Boolean(process.env.TEST_DATABASE_URL) } = {}) {
  const mailbox = await openMailbox();
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await runOnPostgres(`create database ${database}`);
  const variables = {
    PORT: '0',
    DATA_DIR: await fs.mkdtemp(path.join(os.tmpdir(), 'owner-messaging-test-')),
    SMTP_URL: mailbox.url,
    DATABASE_URL: postgres ? new URL(database, process.env.TEST_DATABASE_URL).href : '',
  };

  async function remove() {
    await mailbox.close();
    await fs.rm(variables.DATA_DIR, { recursive: true, force: true });
    if (postgres) await runOnPostgres(`drop database ${database} with (force)`);
  }
  return { variables, mailbox, remove };
}
