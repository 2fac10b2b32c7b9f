import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../backend/tests/support/eventually.js';
import {
  addProperty,
  attachPdf,
  decideRequest,
  draftReport,
  makePdf,
  sendRequest,
} from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';
import { DESK, SMALL_PHONE } from './support/device.js';

const app = await useApp();

test('a first manager goes by the company’s name, and is asked for their own', async () => {
  const manager = await app.addManager('さくら管理');
  const desk = await app.open(manager, { viewport: DESK });
  await desk.sees('Owners see you as “さくら管理”');
  await desk.tap('add-name');
  await desk.fill('field-displayName', '田中 誠');
  await desk.page.keyboard.press('Enter');
  await desk.stopsSeeing('Owners see you as');
  assert.equal((await manager.get('/me')).displayName, '田中 誠');
});

test('an invitation is copied as a letter that holds the address and the code', async () => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const desk = await app.open(await app.addManager(), { viewport: DESK, permissions });
  await desk.tap('invite');
  await desk.fill('field-ownerName', '佐藤 花子');
  await desk.tap('sheet-save');
  await desk.tap('share-invitation');
  await desk.sees('Copied', 'toast');
  const letter = await desk.page.evaluate(() => navigator.clipboard.readText());
  for (const part of ['佐藤 花子', `${app.origin}/app/`, await desk.byId('invitation-code').textContent()])
    assert.ok(letter.includes(part), part);
});

test('on a small phone, the name of an owner who has not joined stays on one line', async () => {
  const manager = await app.addManager();
  await manager.post('/invitations', { ownerName: '長谷川 美智子' });
  const phone = await app.open(manager, { viewport: SMALL_PHONE, language: 'ja' });
  await phone.sees('利用開始前', 'owner');
  const lines = (text) => Math.round(text.offsetHeight / parseFloat(getComputedStyle(text).lineHeight));
  assert.equal(await phone.byText('長谷川 美智子').evaluate(lines), 1);
});

test('a request’s property brings its owner, and a wrong one can be changed', async () => {
  const manager = await app.addManager();
  const [sato, suzuki] = [await app.addOwner(manager), await app.addOwner(manager, '鈴木 一郎')];
  await addProperty(manager, sato, 'さくらハイツ', ['101']);
  const aoba = await addProperty(manager, suzuki, '青葉荘');
  const desk = await app.open(manager, { path: 'new-request', viewport: DESK });
  await desk.tap('request-send');
  await desk.sees('Please choose a property');
  await desk.choose('field-propertyId', 'さくらハイツ');
  await desk.choose('field-roomId', '101');
  await desk.choose('field-ownerId', 'Choose by property');
  await desk.choose('field-propertyId', '青葉荘');
  await desk.fill('field-title', '給湯器の交換');
  await desk.pickFiles('request-attach-document', {
    name: '御見積書.pdf',
    mimeType: 'application/pdf',
    buffer: await makePdf(),
  });
  await desk.sees('Document title');
  await desk.tap('request-send');
  await desk.sees(/鈴木 一郎.*青葉荘.*御見積書/, 'dialog');
  await desk.confirm();
  await desk.sees('Pending', 'request-status');
  const [{ propertyId, roomId }] = await suzuki.all('/requests');
  assert.deepEqual([propertyId, roomId], [aoba.id, null]);
});

test('a reissue carries only the earlier documents that are attached again', async () => {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  const documents = [await attachPdf(manager, { title: '図面 v1.2' }), await attachPdf(manager)];
  const earlier = await sendRequest(manager, owner, await addProperty(manager, owner), { documents });
  await decideRequest(owner, earlier, 'rejected', '高すぎます');
  const office = await app.open(manager, { path: `new-request?replacesId=${earlier.id}` });
  await office.byId('attach-again').first().click();
  await office.sees('Document title');
  await office.checkAccess();
  await office.tap('request-send');
  await office.confirm();
  await office.sees('Pending', 'request-status');
  const [reissued] = await owner.all('/requests', { status: 'pending' });
  assert.deepEqual(
    reissued.documents.map(({ title, sha256 }) => [title, sha256]),
    [['図面 v1.2', earlier.documents[0].sha256]],
  );
});

test('a list whose end is reached during a refresh still loads its next page', async () => {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  const properties = [];
  for (let number = 1; number <= 51; number += 1)
    properties.push(await addProperty(manager, owner, `コーポ${number}`));
  const desk = await app.open(manager, {
    path: 'reports?month=2025-03',
    viewport: DESK,
    serviceWorkers: 'block',
  });
  await desk.sees('All 51');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await desk.intercept(/reports\/board\?/, (route) => released.then(() => route.continue()));
  await Promise.all([
    desk.page.waitForRequest(/reports\/board\?/),
    draftReport(manager, properties[0], '2025-02', [['rent', 1000]]),
  ]);
  await desk.byId('board-row').first().hover();
  const scrollTo = (name) =>
    eventually(async () => {
      await desk.page.mouse.wheel(0, 5000);
      return desk.byText(name).count();
    });
  await scrollTo('コーポ50');
  release();
  await scrollTo('コーポ51');
});
