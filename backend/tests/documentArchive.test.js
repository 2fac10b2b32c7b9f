import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { tokyoDayStart } from '#common/calendar.js';
import { addProperty, makePdf, sendDocument } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);
const { id: propertyId } = await addProperty(manager, owner, '../さくらハイツ');
const bytes = await makePdf();
const quote = { bytes, title: '見積書（髙橋様）①', propertyId, docType: 'quotation' };
await sendDocument(manager, owner, quote);
await sendDocument(manager, owner, quote);
await sendDocument(owner, owner, { bytes, title: '=1+1' });
const day = '2025-12-31';
await server.ctx.db
  .updateTable('documents')
  .set({ year: '2025', createdAt: tokyoDayStart(day) })
  .execute();

const unzip = async (reader, query) =>
  unzipSync(await reader.download(`/documents/archive?${new URLSearchParams(query)}`));

test('a year downloads in its folders, with an index', async () => {
  const files = await unzip(owner, { year: 2025 });
  const rows = parse(Buffer.from(files['Index.csv']), { bom: true, columns: true });
  assert.deepEqual(Object.keys(files), ['Index.csv', ...rows.map((row) => row.File)]);
  assert.deepEqual(
    rows.map((row) => row.File),
    [
      '_さくらハイツ/Quotation/2025-12-31 見積書（髙橋様）①.pdf',
      '_さくらハイツ/Quotation/2025-12-31 見積書（髙橋様）① (2).pdf',
      'General/Other/2025-12-31 =1+1.pdf',
    ],
  );
  for (const row of rows) assert.ok(Buffer.from(files[row.File]).equals(bytes));
  assert.equal(rows[2].Title, "'=1+1");
});

test('one folder downloads in the reader’s language', async () => {
  manager.headers = { 'accept-language': 'ja' };
  const query = { ownerId: owner.user.id, propertyId: 'general', docType: 'other' };
  assert.equal((await manager.get('/documents/archive', query)).name, '佐藤 花子_共通_その他.zip');
  assert.deepEqual(Object.keys(await unzip(manager, query)), ['書類一覧.csv', `共通/その他/${day} =1+1.pdf`]);
});

test('an empty year is refused, and a link ends with its session', async () => {
  assert.equal(await owner.statusOf('GET', '/documents/archive?year=1999'), 404);
  const { url } = await owner.get('/documents/archive');
  await owner.post('/auth/sign-out');
  assert.equal(await server.visitor.statusOf('GET', url), 401);
});
