import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { test } from 'node:test';
import { sql } from 'kysely';
import { uploadBody } from './support/client.js';
import { deploy, withPostgres } from './support/deployment.js';
import { eventually } from './support/eventually.js';
import { makePdf, sendMessage } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer({ LOG_LEVEL: 'silent', DATABASE_URL: '' });
const manager = await server.addManager();
const owner = await server.addOwner(manager);

const trySending = (sender, { threadId }, text) =>
  sender.request('POST', `/threads/${threadId}/messages`, { clientId: crypto.randomUUID(), text });

test('with no room for the database, a write says so, reads go on, and it recovers', async () => {
  const limitPages = (count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.ctx.db);
  await limitPages(1);
  const { status, body } = await trySending(owner, owner, '長'.repeat(10_000));
  assert.deepEqual([status, body.code], [507, 'storage_full']);
  assert.deepEqual(await owner.all(`/threads/${owner.threadId}/messages`), []);

  await limitPages(1_000_000);
  await sendMessage(owner, owner, { text: '長'.repeat(10_000) });
});

test('with no room for a file, an upload says so, leaves nothing behind, and works later', async (t) => {
  const bytes = await makePdf();
  const noSpace = (...args) => args.at(-1)(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));
  for (const method of ['write', 'writev']) t.mock.method(fs, method, noSpace);
  const { status, body } = await manager.request('POST', '/media', uploadBody(bytes));
  t.mock.restoreAll();
  assert.deepEqual([status, body.code], [507, 'storage_full']);
  assert.deepEqual(fs.readdirSync(server.ctx.files.incoming), []);
  assert.equal((await manager.upload(bytes)).status, 'ready');
});

/** A way to the database that can be broken and mended. */
async function openLine(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port };
  const connections = new Set();
  const line = { broken: false };
  const proxy = net.createServer((connection) => {
    if (line.broken) return connection.destroy();
    connections.add(connection);
    pipeline(connection, net.connect(target), connection, () => connections.delete(connection));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;
  function cut() {
    line.broken = true;
    connections.forEach((connection) => connection.destroy());
  }
  return Object.assign(line, { url: url.href, cut });
}

test('with the database lost mid-write, calls say so, and it recovers', withPostgres, async (t) => {
  const deployment = await deploy(t);
  const line = await openLine(t, deployment.variables.DATABASE_URL);
  const { owner } = await deployment.addCompany(await deployment.serve({ DATABASE_URL: line.url }));

  const replies = Array.from({ length: 60 }, () => trySending(owner, owner, '確認'));
  await Promise.race(replies);
  line.cut();
  for (const { status, body } of await Promise.all(replies))
    if (status !== 200) assert.deepEqual([status, body.code], [503, 'database_unavailable']);
  assert.equal(await owner.statusOf('GET', '/health'), 503);
  assert.equal(await owner.statusOf('GET', '/me'), 503, 'an outage must not read as being signed out');

  line.broken = false;
  await eventually(async () => (await owner.statusOf('GET', '/health')) === 200);
  await sendMessage(owner, owner, { text: '復旧' });
});
