import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { addProperty, decideRequest, sendDocument, sendMessage, sendRequest } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();

const messagesOf = (owner, query) => owner.all(`/threads/${owner.threadId}/messages`, query);

test('a deleted message is emptied, restamped, announced and no longer unread', async () => {
  const owner = await server.addOwner(manager);
  const socket = await owner.openSocket();
  const sent = await sendMessage(manager, owner, { text: '誤送信' });
  assert.equal((await owner.get(`/threads/${owner.threadId}`)).lastText, '誤送信');

  const deleted = await manager.delete(`/messages/${sent.id}`);
  assert.deepEqual([deleted.text, deleted.sentAt], [null, sent.sentAt]);
  assert.deepEqual(await socket.received('message.updated'), deleted);
  socket.close();
  assert.deepEqual(await manager.delete(`/messages/${sent.id}`), deleted);
  assert.deepEqual(await messagesOf(owner, { since: sent.changedAt }), [deleted]);
  assert.deepEqual(await sendMessage(manager, owner, { text: '誤送信', clientId: sent.clientId }), deleted);
  const { unreadOwner, lastText, lastDeletedAt } = await owner.get(`/threads/${owner.threadId}`);
  assert.deepEqual([unreadOwner, lastText, lastDeletedAt], [0, null, deleted.deletedAt]);
});

test('only the sender’s side deletes, and never a request or a decision', async () => {
  const [owner, neighbour] = [await server.addOwner(manager), await server.addOwner(manager)];
  await sendMessage(manager, owner, { text: 'こんにちは' });
  await decideRequest(
    owner,
    await sendRequest(manager, owner, await addProperty(manager, owner)),
    'approved',
  );
  const [text, request, decision] = await messagesOf(owner);
  const tries = [
    [owner, text],
    [neighbour, decision],
    [await server.addManager(), text],
    [manager, request],
    [owner, decision],
  ];
  assert.deepEqual(
    await Promise.all(tries.map(([client, { id }]) => client.statusOf('DELETE', `/messages/${id}`))),
    [403, 404, 404, 409, 409],
  );
});

test('a photo is out of reach once no message or request shows it', async () => {
  const owner = await server.addOwner(manager);
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const upload = async () => (await manager.upload(bytes, { name: 'wall.png', mime: 'image/png' })).id;
  const [twice, inRequest] = [await upload(), await upload()];
  const first = await sendMessage(manager, owner, { mediaIds: [twice, inRequest] });
  const second = await sendMessage(manager, owner, { mediaIds: [twice] });
  await sendRequest(manager, owner, await addProperty(manager, owner), { mediaIds: [inRequest] });
  const reach = () => Promise.all([twice, inRequest].map((id) => owner.statusOf('GET', `/media/${id}`)));

  await manager.delete(`/messages/${first.id}`);
  assert.deepEqual(await reach(), [200, 200]);
  await manager.delete(`/messages/${second.id}`);
  assert.deepEqual(await reach(), [404, 200]);
});

test('deleting a document message recalls the document', async () => {
  const owner = await server.addOwner(manager);
  const { id, documentId } = await sendDocument(manager, owner);
  assert.deepEqual((await manager.delete(`/messages/${id}`)).erasedFileIds, [documentId]);
  assert.deepEqual(await owner.all('/documents'), []);
  assert.equal(await owner.statusOf('GET', `/documents/${documentId}/file`), 404);
});
