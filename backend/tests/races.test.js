// On PostgreSQL these calls truly overlap, so a wrong order of locks shows as a failed request.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eventually } from './support/eventually.js';
import {
  addProperty,
  attachPdf,
  draftReport,
  linesOf,
  makePdf,
  publishReport,
  sendDocument,
  sendRequest,
} from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const bytes = await makePdf('書面', '手すりの腐食');
const times = (count, make) => Promise.all(Array.from({ length: count }, make));

test('documents of different owners are renamed at once, and still found by their text', async () => {
  const owners = await times(8, () => server.addOwner(manager));
  const find = (owner, q) => owner.all('/documents', { q });
  const rename = async (owner, title) => {
    const [{ id }] = await find(owner, '腐食');
    await owner.patch(`/documents/${id}`, { title });
    assert.equal((await find(owner, `${title} 腐食`)).length, 1);
  };
  for (const owner of owners) await sendDocument(manager, owner, { bytes });
  for (const owner of owners) await eventually(async () => (await find(owner, '腐食')).length > 0);
  for (const title of ['巡回', '点検', '調査'])
    await Promise.all(owners.map((owner) => rename(owner, title)));
});

async function changeEverythingAtOnce() {
  const owner = await server.addOwner(manager);
  const property = await addProperty(manager, owner, 'さくらハイツ', ['101']);
  const room = property.rooms['101'];
  const lines = [['rent', 80000, room]];
  const pdf = () => attachPdf(manager, { bytes, propertyId: property.id });
  const report = await publishReport(manager, property, '2025-01', lines, { pdf: await pdf() });
  const draft = await draftReport(manager, property, '2025-02', lines, { pdf: await pdf() });
  const request = await sendRequest(manager, owner, property, { documents: [await pdf()] });
  const message = await sendDocument(manager, owner, { bytes, propertyId: property.id });
  const documentIds = [report.pdfDocumentId, request.documentIds[0], message.documentId];
  const once = () => ({ clientId: randomUUID() });

  const calls = [
    [
      manager,
      'POST',
      `/reports/${report.id}/corrections`,
      { ...once(), reason: '訂正', lines: [], pdf: await pdf() },
    ],
    [manager, 'POST', `/reports/${report.id}/retract`, { reason: '誤り' }],
    [manager, 'POST', `/reports/${draft.id}/publish`],
    [manager, 'PUT', `/reports/${draft.id}`, { version: 1, lines: linesOf(lines) }],
    [owner, 'POST', `/requests/${request.id}/decision`, { ...once(), decision: 'approved' }],
    [manager, 'POST', `/requests/${request.id}/remind`],
    [manager, 'POST', `/threads/${owner.threadId}/messages`, { ...once(), document: await pdf() }],
    [manager, 'DELETE', `/messages/${message.id}`],
    [manager, 'DELETE', `/rooms/${room.id}`],
    [manager, 'DELETE', `/properties/${property.id}`],
    ...documentIds.flatMap((id) => [
      [owner, 'PATCH', `/documents/${id}`, { title: '移動', propertyId: null }],
      [manager, 'POST', `/documents/${id}/recall`],
    ]),
  ];
  const statuses = await Promise.all(calls.map(([client, ...call]) => client.statusOf(...call)));
  assert.deepEqual(
    statuses.filter((status) => ![200, 404, 409].includes(status)),
    [],
  );
  return { owner, documentIds };
}

test('recalls, corrections, decisions and archiving at once leave folders and chat in step', async () => {
  for (const { owner, documentIds } of await times(6, changeEverythingAtOnce)) {
    const documents = await owner.all('/documents');
    const folders = await owner.all('/documents/folders');
    assert.deepEqual(
      documents.filter(({ id }) => documentIds.includes(id)),
      [],
    );
    assert.equal(
      folders.reduce((sum, { count }) => sum + count, 0),
      documents.length,
    );

    const messages = await owner.all(`/threads/${owner.threadId}/messages`);
    const unread = messages.filter(({ senderRole, deletedAt }) => senderRole === 'manager' && !deletedAt);
    assert.equal(messages.filter(({ kind }) => kind === 'decision').length, 1);
    assert.equal((await owner.get('/home')).unread, unread.length);
    assert.equal((await owner.get('/reports/summary', { month: '2025-01' })).totals, null);
  }
});
