import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { shiftDay, tokyoDay } from '#common/calendar.js';
import extractPdfText from '../app/reading/extractPdfText.js';
import { makeImage } from './support/media.js';
import { addProperty, attachPdf, decideRequest, makePdf, sendRequest } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const COMMENT = '<高すぎる> A&B社も';

async function setUp(name) {
  const owner = await server.addOwner(manager, name);
  const property = await addProperty(manager, owner, 'さくらハイツ', ['101']);
  const send = (fields) => sendRequest(manager, owner, property, fields);
  const messages = async (kind) =>
    (await owner.all(`/threads/${owner.threadId}/messages`)).filter((message) => message.kind === kind);
  return { owner, property, send, messages };
}

const tryDecision = (client, { id }, body) =>
  client.request('POST', `/requests/${id}/decision`, { clientId: randomUUID(), ...body });
const tryRequest = (owner, property, fields) =>
  manager.statusOf('POST', '/requests', {
    clientId: randomUUID(),
    threadId: owner.threadId,
    propertyId: property.id,
    type: 'other',
    title: 'ご提案',
    ...fields,
  });

test('a request is sent once, with its card, and its documents filed under its property', async () => {
  const { owner, property, send, messages } = await setUp();
  const fields = { clientId: randomUUID(), documents: [await attachPdf(manager)] };
  const [request, replayed] = await Promise.all([send(fields), send(fields)]);
  assert.deepEqual(replayed, request);
  assert.deepEqual(
    (await messages('request')).map(({ requestId }) => requestId),
    [request.id],
  );
  assert.deepEqual(
    (await owner.all('/documents')).map(({ id, propertyId, docType }) => [id, propertyId, docType]),
    [[request.documentIds[0], property.id, 'quotation']],
  );
});

test('a refused request leaves nothing behind', async () => {
  const [{ owner, property, messages }, other] = [await setUp(), await setUp()];
  const documents = [await attachPdf(manager)];
  assert.equal(await tryRequest(owner, other.property), 404);
  assert.equal(await tryRequest(owner, property, { roomId: other.property.rooms[101].id }), 422);
  assert.equal(await tryRequest(owner, property, { amount: 1.5 }), 422);
  assert.equal(await tryRequest(owner, property, { dueDate: '2025-02-30' }), 422);
  assert.equal(await tryRequest(owner, property, { documents, mediaIds: ['unknown'] }), 404);
  assert.deepEqual(
    [await owner.all('/documents'), await owner.all('/requests'), await messages('request')],
    [[], [], []],
  );
});

test('only its owner decides a request, and only its company withdraws it', async () => {
  const [{ owner, send }, other, rival] = [await setUp(), await setUp(), await server.addManager('別の管理')];
  const request = await send();
  const path = `/requests/${request.id}`;
  assert.equal((await tryDecision(manager, request, { decision: 'approved' })).status, 403);
  assert.equal((await tryDecision(other.owner, request, { decision: 'approved' })).status, 404);
  assert.equal(await owner.statusOf('POST', `${path}/withdraw`), 403);
  for (const action of ['withdraw', 'remind'])
    assert.equal(await rival.statusOf('POST', `${path}/${action}`), 404);
  for (const stranger of [other.owner, rival])
    for (const part of ['', '/figures', '/record'])
      assert.equal(await stranger.statusOf('GET', path + part), 404);
});

test('approve, reject and withdraw raced have one winner and one chat message', async () => {
  const { owner, send, messages } = await setUp();
  for (let round = 0; round < 12; round += 1) {
    const request = await send();
    const moves = [
      () => tryDecision(owner, request, { decision: 'approved' }),
      () => tryDecision(owner, request, { decision: 'rejected', comment: COMMENT }),
      () => manager.request('POST', `/requests/${request.id}/withdraw`),
    ];
    const replies = await Promise.all(moves.map((_, index) => moves[(index + round) % 3]()));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
    assert.deepEqual(
      await owner.get(`/requests/${request.id}`),
      replies.find(({ status }) => status === 200).body,
    );
    assert.equal((await messages('decision')).filter(({ requestId }) => requestId === request.id).length, 1);
  }
});

test('a retry after a lost reply succeeds and changes nothing', async () => {
  const { owner, send, messages } = await setUp();
  const [decided, withdrawn, untouched] = [await send(), await send(), await send()];
  const approval = { clientId: randomUUID(), decision: 'approved' };
  const first = await tryDecision(owner, decided, approval);
  await server.restart();
  const retried = await tryDecision(owner, decided, approval);
  assert.deepEqual([retried.status, retried.body], [200, first.body]);

  const withdraw = () =>
    manager.post(`/requests/${withdrawn.id}/withdraw`, { clientId: 'same', note: '再見積' });
  assert.deepEqual(await withdraw(), await withdraw());
  const late = await tryDecision(owner, withdrawn, { ...approval, clientId: 'same' });
  assert.deepEqual([late.status, late.body.message], [409, 'This request was withdrawn']);

  assert.equal((await tryDecision(owner, untouched, approval)).status, 409);
  assert.equal((await owner.get(`/requests/${untouched.id}`)).status, 'pending');
  assert.deepEqual(
    (await messages('decision')).map(({ text }) => text),
    [null, '再見積'],
  );
});

async function printedRecord({ id }) {
  const path = join(server.variables.DATA_DIR, 'record.pdf');
  await fs.writeFile(path, await manager.get(`/requests/${id}/record`));
  return extractPdfText({ path, maxPages: 1, maxLength: Infinity });
}

test('a comment is stored, posted and printed as typed, and a blank one cannot reject', async () => {
  const { owner, send, messages } = await setUp();
  const bytes = await makePdf();
  const request = await send({ documents: [await attachPdf(manager, { bytes })] });
  for (const comment of [undefined, '', '\u3000']) {
    const { status, body } = await tryDecision(owner, request, { decision: 'rejected', comment });
    assert.deepEqual([status, Object.keys(body.fields)], [422, ['comment']]);
  }
  const socket = await manager.openSocket();
  await decideRequest(owner, request, 'rejected', COMMENT);
  assert.equal((await socket.received('request.updated')).decisionComment, COMMENT);
  socket.close();
  assert.equal((await messages('decision'))[0].text, COMMENT);

  const printed = await printedRecord(request);
  for (const text of [
    COMMENT,
    'Rejected by 佐藤',
    '¥180,000',
    createHash('sha256').update(bytes).digest('hex'),
  ])
    assert.ok(printed.includes(text), text);
});

test('the record prints emoji', async () => {
  const { owner, send } = await setUp();
  const request = await send();
  await decideRequest(owner, request, 'approved', 'お願いします🙏早めに');
  assert.match(await printedRecord(request), /お願いします🙏早めに/);
});

test('pending requests come by due date, and an overdue one can be approved', async () => {
  const { owner, send } = await setUp('髙橋 一郎');
  const days = [null, shiftDay(tokyoDay(), 3), '2025-03-10'];
  for (const dueDate of days) await send({ dueDate, title: dueDate ? '給湯器の交換' : 'エアコン' });
  const pending = await owner.all('/requests', { status: 'pending', limit: 1 });
  assert.deepEqual(
    pending.map(({ dueDate, overdue }) => [dueDate, overdue]),
    [
      [days[2], true],
      [days[1], false],
      [null, false],
    ],
  );
  assert.equal((await decideRequest(owner, pending[0], 'approved')).overdue, false);
  assert.deepEqual(await owner.get('/requests/counts'), {
    pending: 2,
    approved: 1,
    rejected: 0,
    withdrawn: 0,
  });

  const q = '髙橋 さくら ｴｱｺﾝ';
  assert.deepEqual(
    (await manager.all('/requests', { q })).map(({ title }) => title),
    ['エアコン'],
  );
  assert.equal((await manager.get('/requests/counts', { q })).pending, 1);
});

test('a reissue links both ways and may keep the photos', async () => {
  const { owner, property, send } = await setUp();
  const jpeg = await makeImage(8, 8).jpeg().toBuffer();
  const mediaIds = [(await manager.upload(jpeg, { mime: 'image/jpeg', name: 'a.jpg' })).id];
  const first = await send({ mediaIds });
  assert.equal(await tryRequest(owner, property, { replacesId: first.id }), 409);
  await decideRequest(owner, first, 'rejected', COMMENT);
  const second = await send({ replacesId: first.id, mediaIds });
  assert.deepEqual([second.replacesId, second.media], [first.id, first.media]);
  assert.equal((await owner.get(`/requests/${first.id}`)).replacedById, second.id);
  assert.ok((await owner.download(`/media/${mediaIds[0]}`)).length > 0);
});

test('recalling a document withdraws a pending request, and is noted on a decided one', async () => {
  const { owner, send, messages } = await setUp();
  const withQuote = async () => send({ documents: [await attachPdf(manager)] });
  const requests = [await withQuote(), await decideRequest(owner, await withQuote(), 'approved')];
  for (const { documentIds } of requests) await manager.post(`/documents/${documentIds[0]}/recall`);
  const [withdrawn, approved] = await Promise.all(requests.map(({ id }) => owner.get(`/requests/${id}`)));
  assert.deepEqual(
    withdrawn.history.map(({ event }) => event),
    ['sent', 'recalled', 'withdrawn'],
  );
  assert.deepEqual(
    [approved.status, approved.documents[0].sha256],
    ['approved', requests[1].documents[0].sha256],
  );
  assert.ok(approved.documents[0].recalledAt);
  for (const { id } of await messages('decision'))
    assert.ok((await manager.statusOf('DELETE', `/messages/${id}`)) >= 400);
});

test('an application’s documents are filed as such, and approving it creates no contract or expense', async () => {
  const { owner, property, send } = await setUp();
  const roomId = property.rooms[101].id;
  const request = await send({
    type: 'occupancy_application',
    roomId,
    documents: [await attachPdf(manager)],
  });
  const { history } = await decideRequest(owner, request, 'approved');
  assert.deepEqual(
    history.map(({ name }) => name),
    [manager.user.displayName, '佐藤 花子'],
  );
  assert.equal((await owner.get(`/documents/${request.documentIds[0]}`)).docType, 'application');
  const { status, contracts } = await owner.get(`/rooms/${roomId}`);
  assert.deepEqual([status, contracts, (await owner.get('/home')).latest], ['vacant', [], null]);
});

test('a request is sent again only once, even by two managers at the same time', async () => {
  const { owner, property, send } = await setUp();
  const { id: replacesId } = await manager.post(`/requests/${(await send()).id}/withdraw`);
  const statuses = await Promise.all([1, 2].map(() => tryRequest(owner, property, { replacesId })));
  assert.deepEqual(statuses.sort(), [200, 409]);
});

test('a request cannot name an archived room', async () => {
  const { owner, property, send } = await setUp();
  const roomId = property.rooms['101'].id;
  await send({ roomId });
  await manager.delete(`/rooms/${roomId}`);
  assert.equal(await tryRequest(owner, property, { roomId }), 409);
});
