import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { eventually } from '../backend/tests/support/eventually.js';
import { addProperty, makePdf, sendDocument } from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';
import { DESK, SMALL_PHONE } from './support/device.js';

const app = await useApp();
const bytes = await makePdf();

async function addCompany() {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  const { id: propertyId } = await addProperty(manager, owner, 'Property A');
  const send = async (filing) =>
    (await sendDocument(manager, owner, { bytes, propertyId, docType: 'quotation', ...filing })).documentId;
  return { manager, owner, propertyId, send };
}

/** Everything in the page's key-value storage, as one text. */
const storedText = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));
const untilStored = (device, text) => eventually(async () => (await storedText(device)).includes(text));

test('a search finds titles, then text, and marks the words', async () => {
  const { owner, send } = await addCompany();
  await send({ title: '給湯器交換見積書' });
  await send({
    title: '１０１号室 巡回',
    docType: 'inspection',
    bytes: await makePdf('報告', 'ベランダの修繕は見積が必要です'),
  });
  await eventually(async () => (await owner.all('/documents', { q: '修繕' })).length > 0);
  const phone = await app.open(owner, { path: 'documents' });

  await phone.fill('search', '見積');
  await phone.sees('ベランダの修繕は見積が必要です');
  const [first, second] = await phone.byId('document-row').allTextContents();
  assert.match(first, /給湯器交換見積書.*Property A › Quotation/);
  assert.match(second, /１０１号室.*Property A › Inspection/);
  await phone.checkAccess();

  await phone.fill('search', '101 べらんだ');
  await phone.sees('１０１', 'match');
  await phone.sees('ベランダ', 'match');
  await phone.fill('search', '%');
  await phone.sees('No documents match “%”');
});

test('an owner renames and moves a document, and the manager’s folders follow', async () => {
  const { manager, owner, propertyId, send } = await addCompany();
  const id = await send({ title: 'scan0001' });
  const desk = await app.open(manager, { path: 'documents', viewport: DESK });
  await desk.tap(`documents-of-${owner.user.id}`);
  await desk.sees('1 file', `folder-${propertyId}-quotation`);
  await desk.checkAccess();

  const phone = await app.open(owner, { path: `documents/${id}` });
  await phone.tap('document-details');
  await phone.tap('document-refile');
  await phone.fill('field-title', '管理委託契約書');
  await phone.tap('filing-property-general');
  await phone.tap('filing-type-contract');
  await phone.checkAccess();
  await Promise.all([phone.sees('Saved', 'toast'), phone.tap('sheet-save')]);
  await phone.sees('Moved from Property A › Quotation to General › Contract', 'document-history');
  await phone.sees('Renamed from “scan0001” to “管理委託契約書”', 'document-history');
  assert.equal(await phone.byId('document-recall').count(), 0);
  await phone.byId('refile-sheet').waitFor({ state: 'detached' });
  await phone.checkAccess();

  await desk.tap('folder-general-contract');
  await desk.sees('管理委託契約書', 'document-row');
});

test('a folder’s count of all years is not shown beside one year', async () => {
  const { owner, propertyId, send } = await addCompany();
  const { year } = await owner.get(`/documents/${await send()}`);
  const phone = await app.open(owner, { path: `folders/${propertyId}/quotation` });
  await phone.sees('1 file in all');
  await phone.choose('folder-year', year);
  await phone.stopsSeeing('1 file in all');
  await phone.sees('御見積書', 'document-row');
});

test('on a small phone, the count of new files does not break a folder’s name', async () => {
  const { owner, propertyId, send } = await addCompany();
  await send({ docType: 'statement' });
  const phone = await app.open(owner, { path: 'documents', viewport: SMALL_PHONE, language: 'ja' });
  const folder = `folder-${propertyId}-statement`;
  await phone.sees('新着 1', folder);
  const lines = await phone
    .byId(folder)
    .getByText('収支報告書')
    .evaluate((name) => Math.round(name.clientHeight / parseFloat(getComputedStyle(name).lineHeight)));
  assert.equal(lines, 1);
});

test('a year downloads as a ZIP', async () => {
  const { owner, send } = await addCompany();
  const { year } = await owner.get(`/documents/${await send()}`);
  const phone = await app.open(owner, { path: 'documents' });
  await phone.tap('archive');
  await phone.choose('archive-year', year);
  const zip = await phone.download('archive-save');
  assert.equal(zip.name, `佐藤 花子_Documents_${year}.zip`);
  assert.match(
    Object.keys(unzipSync(zip.bytes)).join(),
    /^Index\.csv,Property A\/Quotation\/.* 御見積書\.pdf$/,
  );
});

test('offline, a folder that was never opened lists its files, and only an opened file can be read', async () => {
  const { owner, propertyId, send } = await addCompany();
  const id = await send({ title: '読んだ見積書' });
  await send({ title: '消防点検', docType: 'inspection' });
  const phone = await app.open(owner);
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.goTo(`documents/${id}`);
  await phone.sees('Page 1 of 1');
  await untilStored(phone, '消防点検');
  await untilStored(phone, 'propertyArchived');
  await phone.tap('back');
  await phone.setOffline(true);

  await phone.tap('tab-documents');
  await phone.tap(`folder-${propertyId}-inspection`);
  await phone.tap('document-row');
  await phone.sees('Available when online');
  await phone.tap('back');
  await phone.tap('back');

  await phone.fill('search', '読んだ');
  await phone.sees('only the titles of recent documents');
  await phone.tap('document-row');
  await phone.sees('Page 1 of 1');
});

test('a document that could not be shown stays new, and its sender is not told that it was opened', async () => {
  const { owner, propertyId, send } = await addCompany();
  const [unseen, seen] = [await send({ title: '届かない見積書' }), await send({ title: '読める見積書' })];
  const phone = await app.open(owner, { path: `folders/${propertyId}/quotation`, serviceWorkers: 'block' });
  await phone.intercept(`**/documents/${unseen}/file`, (route) => route.abort());
  await phone.tapText('届かない見積書');
  await phone.sees(/could not be reached|Available when online/);
  await phone.tap('back');
  await phone.tapText('読める見積書');
  await eventually(async () => (await owner.get(`/documents/${seen}`)).openedAt);
  assert.equal((await owner.get(`/documents/${unseen}`)).openedAt, null);
});

test('a recalled document leaves a device that was offline at the time', async () => {
  const { manager, owner, propertyId, send } = await addCompany();
  const id = await send({ title: '誤送信の見積書' });
  const phone = await app.open(owner, { path: 'documents' });
  await phone.tap(`folder-${propertyId}-quotation`);
  await phone.tap('document-row');
  await phone.sees('Page 1 of 1');
  await untilStored(phone, `files:${id}`);
  await phone.tap('back');
  await phone.tap('back');
  await untilStored(phone, '誤送信');
  await phone.setOffline(true);
  await phone.sees(/offline/i);

  const desk = await app.open(manager, { path: `documents/${id}`, viewport: DESK });
  await desk.tap('document-recall');
  await desk.sees('Its chat message is deleted too.', 'dialog');
  await desk.confirm();
  await desk.sees('The document was recalled');

  assert.match(await storedText(phone), /誤送信/);
  await phone.setOffline(false);
  await eventually(async () => !new RegExp(`誤送信|files:${id}`).test(await storedText(phone)));
  await phone.goTo(`documents/${id}`);
  await phone.sees('This document is no longer available');
});
