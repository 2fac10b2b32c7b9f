import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { Client } from './support/client.js';
import { allMessages, deploy, keepSending, missingFrom, via } from './support/deployment.js';
import { eventually } from './support/eventually.js';
import { makePdf, sendDocument } from './support/records.js';

test('after kill -9 under load, every acknowledged message and file is there', async (t) => {
  const deployment = await deploy(t);
  const server = await deployment.serve();
  const { manager, owner } = await deployment.addCompany(server);
  const bytes = Buffer.from(await makePdf());

  const documents = [];
  const filing = (async () => {
    for (;;) documents.push(await sendDocument(manager, owner, { bytes }));
  })().catch(() => {});
  const texts = keepSending(await owner.openSocket(), owner);
  await eventually(() => texts.length > 300 && documents.length > 3);
  await server.stop('SIGKILL');
  await filing;

  const reader = via(await deployment.serve(), owner);
  assert.deepEqual(missingFrom(await allMessages(reader, owner), [...texts, ...documents]), []);
  for (const { id } of await reader.all('/documents'))
    assert.deepEqual(await reader.download(`/documents/${id}/file`), bytes);
});

test('on SIGTERM, work in hand is finished and answered', async (t) => {
  const deployment = await deploy(t);
  const server = await deployment.serve();
  const { manager, owner } = await deployment.addCompany(server);

  const slow = http.request(`${server.origin}/threads/${owner.threadId}/messages`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${manager.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  slow.write('{"clientId":"slow",');
  const socket = await owner.openSocket();
  const closed = once(socket, 'close');
  const texts = keepSending(socket, owner);
  await eventually(() => texts.length > 100);

  const exit = server.stop('SIGTERM');
  assert.equal((await closed)[0], 1012);
  await eventually(() => new Client(server.origin).get('/health').then(() => false, Boolean));
  const [reply] = await once(slow.end('"text":"最後の一通"}'), 'response');
  const last = await json(reply);
  assert.equal(last.text, '最後の一通');
  assert.equal(await exit, 0);

  const stored = await allMessages(via(await deployment.serve(), owner), owner);
  assert.deepEqual(missingFrom([...texts, last], stored), [], 'nothing was stored without an answer');
  assert.equal(stored.length, texts.length + 1);
});
