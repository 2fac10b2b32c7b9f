import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../config/settings.js';
import { useCertificate } from './support/certificate.js';
import { Client } from './support/client.js';
import { deploy } from './support/deployment.js';
import { eventually } from './support/eventually.js';

const [{ variables: tls }, { variables: otherTls }] = [await useCertificate(), await useCertificate()];
const smtp = { SMTP_URL: 'smtp://127.0.0.1:25' };

test('with nothing set, it is loopback port 4000 and ./data', () => {
  const { host, port, dataDir, databaseUrl, tls, trustProxy } = readSettings({ PORT: '' });
  assert.deepEqual([host, port, dataDir], ['127.0.0.1', 4000, path.resolve('data')]);
  assert.deepEqual([databaseUrl, tls, trustProxy], [undefined, null, false]);
});

test('a wrong setting is named', () => {
  const wrong = [
    ['PORT', 'abc'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://127.0.0.1/app'],
    ['SMTP_URL', '127.0.0.1:25'],
    ['SMTP_URL', 'smtp://'],
    ['SMTP_URL', 'smtp:127.0.0.1:25'],
    ['MAIL_FROM', 'Sakura Estate'],
    ['PUBLIC_URL', 'localhost'],
    ['PUBLIC_URL', 'http://owners.example'],
    ['LOG_LEVEL', 'loud'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['TLS_CERT', ''],
    ['TLS_CERT', `${tls.TLS_CERT}.missing`],
    ['TLS_CERT', tls.TLS_KEY],
    ['TLS_KEY', otherTls.TLS_KEY],
  ];
  for (const [name, value] of wrong)
    assert.throws(() => readSettings({ ...tls, [name]: value }), { message: new RegExp(`^${name} `) }, value);
});

test('PUBLIC_URL may be given as the app’s own address', () => {
  for (const origin of ['https://owners.example', 'http://localhost:4000'])
    for (const ending of ['', '/', '/app/'])
      assert.equal(readSettings({ PUBLIC_URL: origin + ending }).publicUrl, origin);
});

test('facing a network takes SMTP, and TLS or a trusted proxy', () => {
  for (const HOST of ['0.0.0.0', '::', '127.0.0.1.invalid']) {
    assert.throws(() => readSettings({ HOST, ...tls }), /SMTP_URL/);
    assert.throws(() => readSettings({ HOST, ...smtp }), /TLS_CERT and TLS_KEY, or TRUST_PROXY/);
    readSettings({ HOST, ...smtp, ...tls });
    readSettings({ HOST, ...smtp, TRUST_PROXY: '127.0.0.1, 10.0.0.0/24' });
  }
  for (const HOST of ['localhost', '::1', '127.0.0.2']) readSettings({ HOST });
});

test('a start that fails names the setting at fault', async (t) => {
  const deployment = await deploy(t);
  const { port } = new URL((await deployment.serve()).origin);
  await assert.rejects(deployment.serve({ PORT: port }), /HOST and PORT cannot be listened on/);
  await assert.rejects(deployment.serve({ DATA_DIR: tls.TLS_KEY }), /DATA_DIR cannot be written to/);

  // The mailbox is no PostgreSQL server, and hangs up.
  deployment.mailbox.down = true;
  const DATABASE_URL = deployment.mailbox.url.replace('smtp://', 'postgres://app:hunter2@');
  await assert.rejects(
    deployment.serve({ DATABASE_URL }),
    ({ message }) => message.includes('DATABASE_URL') && !message.includes('hunter2'),
  );
});

test('without SMTP, a code goes to the local mailbox and the console, and not into the reply', async (t) => {
  const deployment = await deploy(t);
  const server = await deployment.serve({ SMTP_URL: '' });
  const reply = await new Client(server.origin).post('/auth/request-code', { email: 'a@example.com' });
  const folder = path.join(deployment.variables.DATA_DIR, 'mail');
  const [name] = await fs.readdir(folder);
  const [code] = /^\d{6}$/m.exec(await fs.readFile(path.join(folder, name), 'utf8'));
  await eventually(() => server.output.includes(code));
  assert.equal(reply.length, 0);
});
