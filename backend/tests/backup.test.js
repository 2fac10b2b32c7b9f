import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { tablesAt } from '../app/backup/tables.js';
import { readSettings } from '../config/settings.js';
import { connect } from '../database/connect.js';
import { VERSIONS } from '../database/migrate.js';
import { readSecret } from '../app/support/secret.js';
import { allMessages, deploy, keepSending, missingFrom, via } from './support/deployment.js';
import { eventually } from './support/eventually.js';
import { addProperty, makePdf, publishReport, sendDocument, sendRequest } from './support/records.js';

const ENGINES = process.env.TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];
const deployOn = (t, engine) => deploy(t, { postgres: engine === 'PostgreSQL' });
const archiveIn = ({ variables }) => path.join(variables.DATA_DIR, 'backup.tar.gz');

for (const from of ENGINES)
  test(`a backup taken from ${from} under load`, async (t) => {
    const source = await deployOn(t, from);
    const { manager, owner } = await source.addCompany(await source.serve());
    const property = await addProperty(manager, owner, 'さくらハイツ', ['101']);
    await publishReport(manager, property, '2025-01', [['rent', 999_999_999_999, property.rooms[101]]]);
    await sendRequest(manager, owner, property);
    const bytes = Buffer.from(await makePdf('御見積書', '外壁塗装工事'));
    const { documentId } = await sendDocument(manager, owner, { bytes });
    const search = (reader) => reader.all('/documents', { q: '外壁塗装' });
    await eventually(async () => (await search(owner)).length === 1);

    const socket = await owner.openSocket();
    const acknowledged = keepSending(socket, owner, 1);
    await eventually(() => acknowledged.length > 20);
    const before = [...acknowledged];
    await source.run('backup', archiveIn(source));
    socket.terminate();

    for (const to of ENGINES)
      await t.test(`restores into ${to}, sessions included`, async (t) => {
        const target = await deployOn(t, to);
        await target.run('restore', archiveIn(source));
        const reader = via(await target.serve(), owner);

        const messages = await allMessages(reader, owner);
        assert.deepEqual(missingFrom(messages, before), []);
        const [thread] = await reader.all('/threads');
        assert.equal(thread.lastMessageAt, messages.at(-1).sentAt, 'all tables are from one instant');
        for (const address of ['/me', '/requests', `/properties/${property.id}`, '/home'])
          assert.deepEqual(await reader.get(address), await owner.get(address));
        assert.deepEqual(await reader.download(`/documents/${documentId}/file`), bytes);
        assert.equal((await search(reader)).length, 1);
      });

    await t.test('is not restored over data', async (t) => {
      await assert.rejects(source.run('restore', archiveIn(source)), /DATA_DIR must be empty/);
      if (from !== 'PostgreSQL') return;
      const target = await deployOn(t, 'SQLite');
      target.variables.DATABASE_URL = source.variables.DATABASE_URL;
      await assert.rejects(target.run('restore', archiveIn(source)), /DATABASE_URL must name an empty/);
      await owner.get('/me');
    });

    await t.test('restores nothing once cut short or altered', async (t) => {
      const target = await deployOn(t, from);
      const whole = await fs.readFile(archiveIn(source));
      const damaged = `${archiveIn(source)}.damaged`;
      for (const content of [whole.subarray(0, whole.length - 500), whole.with(-6, ~whole.at(-6))]) {
        await fs.writeFile(damaged, content);
        await assert.rejects(target.run('restore', damaged), /not a whole backup/);
        assert.deepEqual(await fs.readdir(target.variables.DATA_DIR), []);
      }
      await target.run('restore', archiveIn(source));
    });
  });

test('an earlier version’s data is backed up as it is, and upgraded after the restore', async (t) => {
  const [source, target] = [await deploy(t), await deploy(t)];
  await readSecret(source.variables.DATA_DIR);
  await fs.mkdir(path.join(source.variables.DATA_DIR, 'files'));
  const { db } = await connect(readSettings(source.variables), console, VERSIONS[0]);
  await db.destroy();
  await source.run('backup', archiveIn(source));
  await target.run('restore', archiveIn(source));

  const upgraded = await connect(readSettings(target.variables), console);
  for (const table of await tablesAt(VERSIONS.at(-1)))
    await sql`select 1 from ${sql.table(table)}`.execute(upgraded.db);
  await upgraded.db.destroy();
});

test('a backup of the wrong folder, or to one that is missing, fails and says why', async (t) => {
  const deployment = await deploy(t);
  await assert.rejects(deployment.run('backup', archiveIn(deployment)), /DATA_DIR holds no/);
  await deployment.run('company', 'create', '--name', 'さくら管理', '--manager', 'a@example.com');
  const nowhere = path.join(deployment.variables.DATA_DIR, 'missing/backup.tar.gz');
  await assert.rejects(deployment.run('backup', nowhere), /The backup failed \(ENOENT/);
});

test('a backup of a PostgreSQL server’s folder without DATABASE_URL names it, and leaves nothing there', async (t) => {
  const deployment = await deployOn(t, 'SQLite');
  await readSecret(deployment.variables.DATA_DIR);
  await assert.rejects(deployment.run('backup', archiveIn(deployment)), /set DATABASE_URL/);
  assert.deepEqual(await fs.readdir(deployment.variables.DATA_DIR), ['secret']);
});
