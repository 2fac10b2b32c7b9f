import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DAY, instantIn } from '#common/calendar.js';
import { sweepFiles } from '../app/services/files/sweeping.js';
import { eventually } from './support/eventually.js';
import { makeImage } from './support/media.js';
import * as records from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);
const { db, files } = server.ctx;
const bytes = await records.makePdf();

const attach = () => records.attachPdf(manager, { bytes });
const send = (document) => records.sendMessage(manager, owner, { document });
const recall = (id) => manager.post(`/documents/${id}/recall`);
const keyOf = async (table, id) =>
  (await db.selectFrom(table).select('storageKey').where('id', '=', id).executeTakeFirstOrThrow()).storageKey;
const stored = (keys) => keys.map((key) => fs.existsSync(files.pathOf(key)));
const touch = (file, instant) => fs.utimesSync(file, new Date(instant), new Date(instant));

/** Sweeps as if everything so far had happened `days` ago. */
async function sweepAfter(days) {
  const then = instantIn(-days * DAY);
  for (const [table, column] of [
    ['media', 'createdAt'],
    ['media', 'usedAt'],
    ['documents', 'recalledAt'],
  ])
    await db
      .updateTable(table)
      .set({ [column]: then })
      .where(column, 'is not', null)
      .execute();
  for (const name of fs.readdirSync(files.unconfirmed)) touch(path.join(files.unconfirmed, name), then);
  await sweepFiles(server.ctx);
}

test('an upload that was never sent goes after a week, and one that was sent stays', async () => {
  const { documentId } = await send(await attach());
  const photo = await manager.upload(await makeImage(8, 8).png().toBuffer(), { mime: 'image/png' });
  await records.sendMessage(manager, owner, { mediaIds: [photo.id] });
  const unsent = await manager.upload(bytes);
  const keys = [await keyOf('media', unsent.id)];
  await sweepAfter(6);
  assert.deepEqual(stored(keys), [true]);

  await sweepAfter(8);
  assert.deepEqual(stored(keys), [false]);
  assert.equal(await manager.statusOf('GET', `/media/${unsent.id}`), 404);
  assert.deepEqual(await owner.download(`/documents/${documentId}/file`), bytes);
  await owner.download(`/media/${photo.id}`);
});

test('a recalled document’s file goes a day later, unless another document is made of it', async () => {
  const report = await records.publishReport(
    manager,
    await records.addProperty(manager, owner),
    '2025-03',
    [],
  );
  const statementId = await eventually(async () => (await owner.get(`/reports/${report.id}`)).pdfDocumentId);
  const shared = await attach();
  const [single, first, second] = [await send(await attach()), await send(shared), await send(shared)];
  const ids = [statementId, single.documentId, first.documentId];
  const keys = await Promise.all(ids.map((id) => keyOf('documents', id)));
  for (const id of ids) await recall(id);
  await sweepAfter(0.9);
  assert.deepEqual(stored(keys), [true, true, true]);

  await sweepAfter(1.1);
  assert.deepEqual(stored(keys), [false, false, true]);
  assert.deepEqual(await owner.download(`/documents/${second.documentId}/file`), bytes);
  assert.equal((await owner.all('/documents/recalls')).length, 3);
});

test('a draft’s PDF stays as long as the draft wants it', async () => {
  const property = await records.addProperty(manager, owner);
  const [drafts, keys] = [[], []];
  for (const month of ['2025-01', '2025-02', '2025-03', '2025-04']) {
    const pdf = await attach();
    drafts.push(await records.draftReport(manager, property, month, [], { pdf }));
    keys.push(await keyOf('media', pdf.mediaId));
  }
  const [kept, published, replaced, deleted] = drafts.map(({ id }) => `/reports/${id}`);
  await manager.post(`${published}/publish`);
  await manager.put(replaced, { version: 1, lines: [], pdf: await attach() });
  await manager.delete(deleted);

  await sweepAfter(30);
  assert.deepEqual(stored(keys), [true, true, false, false]);
  for (const draft of [kept, replaced]) assert.deepEqual(await manager.get(`${draft}/draft-pdf`), bytes);
});

test('what a crash left half received, or stored without its record, goes', async () => {
  const { storageKey } = await files.keep(await files.receive([bytes]));
  for (const name of ['abandoned', 'arriving']) fs.writeFileSync(path.join(files.incoming, name), '');
  touch(path.join(files.incoming, 'abandoned'), instantIn(-DAY));
  await sweepAfter(6);
  assert.deepEqual([stored([storageKey]), fs.readdirSync(files.incoming)], [[true], ['arriving']]);

  await sweepAfter(8);
  assert.deepEqual([stored([storageKey]), fs.readdirSync(files.unconfirmed)], [[false], []]);
});

test('a server on another database leaves this one’s files alone', async () => {
  const keys = [await keyOf('documents', (await send(await attach())).documentId)];
  await sweepAfter(30);
  touch(files.pathOf(keys[0]), instantIn(-30 * DAY));
  await sweepFiles({ ...(await useServer()).ctx, files });
  assert.deepEqual(stored(keys), [true]);
});
