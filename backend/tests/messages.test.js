import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eventually } from './support/eventually.js';
import { makePdf, sendDocument, sendMessage } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();

test('a burst with repeats is stored once each, in order', async () => {
  const owner = await server.addOwner(manager);
  const socket = await owner.openSocket();
  const sends = Array.from({ length: 30 }, (_, index) => ({
    threadId: owner.threadId,
    clientId: randomUUID(),
    text: `${index}`,
  }));
  for (const send of [...sends, ...sends]) socket.sendFrame('message.send', send);
  socket.sendFrame('message.send', { threadId: 'unknown', clientId: 'last', text: 'x' });
  assert.equal((await socket.received('message.refused')).code, 'not_found');
  // Answers keep their order within a thread only, so the refusal may come before these.
  await eventually(() => socket.frames.filter(({ type }) => type === 'message.ack').length === 60);
  socket.close();

  const stored = await manager.all(`/threads/${owner.threadId}/messages`, {
    since: '2000-01-01T00:00:00Z',
    limit: 7,
  });
  assert.deepEqual(
    stored.map(({ text }) => text),
    sends.map(({ text }) => text),
  );
  assert.equal(new Set(stored.map(({ sentAt }) => sentAt)).size, 30);
  assert.equal((await manager.all('/threads', { ownerId: owner.user.id }))[0].unreadManager, 30);
});

test('the read marker only moves forward', async () => {
  const owner = await server.addOwner(manager);
  const sent = [];
  for (const text of ['一', '二', '三']) sent.push(await sendMessage(manager, owner, { text }));
  const read = async ({ sentAt }) =>
    (await owner.post(`/threads/${owner.threadId}/read`, { upTo: sentAt })).unreadOwner;
  assert.deepEqual([await read(sent[1]), await read(sent[0]), await read(sent[2])], [1, 1, 0]);
});

test('a document comes back byte for byte after a restart', async () => {
  const owner = await server.addOwner(manager);
  const bytes = await makePdf();
  const { documentId } = await sendDocument(manager, owner, { bytes });
  await server.restart();
  assert.deepEqual(await owner.download(`/documents/${documentId}/file`), bytes);
});

test('a replayed send leaves the list of threads as it was', async () => {
  const [first, second] = [await server.addOwner(manager), await server.addOwner(manager)];
  const send = { clientId: randomUUID(), text: '一' };
  await sendMessage(first, first, send);
  await sendMessage(second, second, { text: '二' });
  const threads = await manager.all('/threads');
  await sendMessage(first, first, send);
  assert.deepEqual(await manager.all('/threads'), threads);
});

test('history comes a page at a time, from the newest back, each page oldest first', async () => {
  const owner = await server.addOwner(manager);
  for (const text of '一二三四五') await sendMessage(owner, owner, { text });
  const path = `/threads/${owner.threadId}/messages`;
  const newest = (await owner.get(path, { limit: 2 })).items;
  const earlier = (await owner.get(path, { limit: 2, before: newest[0].sentAt })).items;
  assert.equal([...earlier, ...newest].map(({ text }) => text).join(''), '二三四五');
  assert.equal(await owner.statusOf('GET', `${path}?limit=201`), 422);
});

test('the other side hears that a thread was read', async () => {
  const owner = await server.addOwner(manager);
  const { sentAt } = await sendMessage(manager, owner, { text: 'ご確認ください' });
  const socket = await manager.openSocket();
  await owner.post(`/threads/${owner.threadId}/read`, { upTo: sentAt });
  const { id, unreadOwner } = await socket.received('thread.read');
  socket.close();
  assert.deepEqual([id, unreadOwner], [owner.threadId, 0]);
});
