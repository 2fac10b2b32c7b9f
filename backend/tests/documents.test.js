import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { eventually } from './support/eventually.js';
import { addProperty, makePdf, sendDocument } from './support/records.js';
import { readSample, withSamples } from './support/samples.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const bytes = await makePdf();

const send = async (sender, owner, filing) =>
  (await sendDocument(sender, owner, { bytes, ...filing })).documentId;
const foldersOf = async (reader, query) =>
  (await reader.all('/documents/folders', query))
    .map(({ propertyName, docType, count }) => `${propertyName} ${docType} ${count}`)
    .sort();
const idsOf = async (reader, query) => (await reader.all('/documents', query)).map(({ id }) => id);

test('documents from either side are filed by what was sent, and listed newest first', async () => {
  const owner = await server.addOwner(manager);
  const { id: propertyId } = await addProperty(manager, owner);
  const socket = await owner.openSocket();
  const quotes = [];
  for (let count = 0; count < 3; count += 1)
    quotes.unshift(await send(manager, owner, { propertyId, docType: 'quotation' }));
  const loose = await send(owner, owner);

  await socket.received('records.changed', ({ resources }) => resources.includes('documents'));
  socket.close();
  const folders = ['null other 1', 'さくらハイツ quotation 3'];
  assert.deepEqual(await foldersOf(owner, { limit: 1 }), folders);
  assert.deepEqual(await foldersOf(manager, { ownerId: owner.user.id }), folders);
  assert.deepEqual(await idsOf(owner, { propertyId, docType: 'quotation', limit: 2 }), quotes);
  assert.deepEqual(await idsOf(owner, { propertyId: 'general' }), [loose]);
  assert.deepEqual(await idsOf(owner, { year: '1999' }), []);
  assert.equal((await owner.get(`/documents/${loose}`)).storageKey, undefined);
});

test('nobody else sees or changes a document', async () => {
  const [owner, neighbour] = [await server.addOwner(manager), await server.addOwner(manager)];
  const id = await send(manager, owner);
  for (const stranger of [neighbour, await server.addManager(), await server.signIn()]) {
    assert.deepEqual(await idsOf(stranger, { ownerId: owner.user.id }), []);
    assert.deepEqual(await foldersOf(stranger, { ownerId: owner.user.id }), []);
    assert.equal(await stranger.statusOf('GET', `/documents/${id}`), 404);
    assert.equal(await stranger.statusOf('PATCH', `/documents/${id}`, { title: 'x' }), 404);
    assert.equal(await stranger.statusOf('GET', `/documents/archive?ownerId=${owner.user.id}`), 404);
  }
  const { id: propertyId } = await addProperty(manager, neighbour);
  assert.equal(await manager.statusOf('PATCH', `/documents/${id}`, { propertyId }), 404);
});

test('either side renames and moves a document, and the history says who', async () => {
  const owner = await server.addOwner(manager);
  const { id: propertyId } = await addProperty(manager, owner);
  const id = await send(manager, owner, { title: 'scan' });
  await owner.patch(`/documents/${id}`, { title: '点検報告' });
  await manager.patch(`/documents/${id}`, { propertyId, docType: 'inspection' });
  const { history } = await manager.patch(`/documents/${id}`, { docType: 'inspection' });

  assert.deepEqual(await foldersOf(owner), ['さくらハイツ inspection 1']);
  assert.deepEqual(await idsOf(owner, { q: '点検' }), [id]);
  assert.deepEqual(
    history.map(({ changerName, before, after }) => [changerName, before.title, after.propertyName]),
    [
      [manager.user.displayName, '点検報告', 'さくらハイツ'],
      ['佐藤 花子', 'scan', null],
    ],
  );
  assert.equal(await owner.statusOf('PATCH', `/documents/${id}`, { title: '　' }), 422);
});

test('counts stay right when moves race', async () => {
  const owner = await server.addOwner(manager);
  const id = await send(manager, owner);
  await Promise.all(
    ['contract', 'statement', 'quotation', 'other'].map((docType) =>
      owner.patch(`/documents/${id}`, { docType }),
    ),
  );
  assert.deepEqual(await foldersOf(owner), [`null ${(await owner.get(`/documents/${id}`)).docType} 1`]);
});

test('a document is new until the side that received it opens it', async () => {
  const owner = await server.addOwner(manager);
  const id = await send(manager, owner);
  assert.equal((await manager.post(`/documents/${id}/opened`)).isNew, false);
  assert.equal((await owner.get(`/documents/${id}`)).isNew, true);
  assert.equal((await owner.post(`/documents/${id}/opened`)).isNew, false);
});

test('the same bytes are accepted again, and can be looked up first', async () => {
  const owner = await server.addOwner(manager);
  const ids = [await send(manager, owner), await send(manager, owner)];
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  assert.deepEqual(await idsOf(manager, { ownerId: owner.user.id, sha256 }), ids.reverse());
});

test('a folder is suggested from the name, then from the text, among that owner’s properties', async () => {
  const [owner, neighbour] = [await server.addOwner(manager), await server.addOwner(manager)];
  const { id: propertyId } = await addProperty(manager, owner, 'メゾン髙橋');
  await addProperty(manager, neighbour, 'さくらハイツ');
  const suggest = (fileName, mediaId) =>
    manager.post('/documents/suggestions', { threadId: owner.threadId, fileName, mediaId });

  assert.deepEqual(await suggest('さくらハイツ 見積.pdf'), {
    propertyId: null,
    docType: 'quotation',
    title: 'さくらハイツ 見積',
  });
  const { id } = await manager.upload(await makePdf('点 検 報 告 書', '物件名 メゾン髙橋'));
  // A busy server suggests from the name alone, rather than keep the sender waiting.
  const fromText = await eventually(async () => {
    const suggestion = await suggest('scan0001.pdf', id);
    return suggestion.propertyId && suggestion;
  });
  assert.deepEqual(fromText, {
    propertyId,
    docType: 'inspection',
    title: 'scan0001',
  });
  const body = { threadId: owner.threadId, fileName: 'a.pdf', mediaId: id };
  assert.equal(await owner.statusOf('POST', '/documents/suggestions', body), 404);
  assert.equal(await neighbour.statusOf('POST', '/documents/suggestions', { ...body, mediaId: null }), 404);
});

test(
  'scans, locked PDFs and unembedded fonts are filed, and come back byte for byte',
  withSamples,
  async () => {
    const owner = await server.addOwner(manager);
    for (const title of [
      'ja-noembed-heiseimin',
      'ja-noembed-msgothic-sjis',
      'password-libreoffice',
      'scan-colour-jpeg',
      'scan-jbig2-four-rotations',
    ]) {
      const sample = readSample(`files/${title}.pdf`);
      assert.deepEqual(
        await owner.download(`/documents/${await send(manager, owner, { bytes: sample, title })}/file`),
        sample,
      );
    }
    assert.deepEqual(await foldersOf(owner), ['null other 5']);
  },
);
