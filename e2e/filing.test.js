import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProperty, makePdf, sendDocument } from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';
import { DESK } from './support/device.js';

const app = await useApp();

async function addPair() {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  const [a, b] = [
    await addProperty(manager, owner, 'Property A'),
    await addProperty(manager, owner, 'メゾン髙橋'),
  ];
  return { manager, owner, a, b, path: `chat/${owner.threadId}` };
}

const pdfNamed = async (name, ...content) => ({
  name,
  mimeType: 'application/pdf',
  buffer: await makePdf(...content),
});

async function pick(device, files) {
  await device.tap('chat-attach');
  await device.pickFiles('attach-files', files);
}

test('a quotation sent for Property A appears in Documents › Property A › Quotation', async () => {
  const { manager, owner, a, path } = await addPair();
  const phone = await app.open(owner, { path: 'documents' });
  await phone.sees('No documents yet');
  await phone.checkAccess();

  const desk = await app.open(manager, { path, viewport: DESK });
  const file = await pdfNamed('Property A 見積書（髙橋様）①.pdf');
  await pick(desk, file);
  await desk.sees('Will be filed in Property A › Quotation');
  await desk.checkAccess();
  await desk.tap('filing-send');
  await desk.sees('Filed in Property A › Quotation', 'document-card');

  await phone.sees('1 new', `folder-${a.id}-quotation`);
  await phone.checkAccess();
  await phone.tap(`folder-${a.id}-quotation`);
  await phone.sees(/New.*\d+ KB/, 'document-row');
  await phone.checkAccess();
  await phone.tap('document-row');
  assert.deepEqual(await phone.download('file-save'), { name: file.name, bytes: file.buffer });

  await phone.tap('document-details');
  await phone.tap('details-origin');
  await phone.tap('document-folder');
  await phone.sees('見積書（髙橋様）①', 'document-row');
  await phone.byId('document-new').waitFor({ state: 'detached' });
});

test('each of several files gets its own folder: from its name, from its text, or by one tap', async () => {
  const { manager, owner, a, b, path } = await addPair();
  const desk = await app.open(manager, { path, viewport: DESK });
  await pick(desk, [
    await pdfNamed('Property A 入居申込書.pdf', '一'),
    await pdfNamed('scan0001.pdf', '点検報告書', '物件名 メゾン髙橋'),
    await pdfNamed('間違い.pdf', '二'),
  ]);
  await desk.sees('Will be filed in メゾン髙橋 › Inspection');
  await desk.tap('filing-remove');
  await desk.byId('filing-type-contract').first().click();
  await desk.fill('filing-title', '');
  assert.ok(await desk.byId('filing-send').isDisabled());
  await desk.fill('filing-title', '消防点検');
  await desk.tap('filing-send');

  await desk.sees('消防点検', 'document-card');
  assert.deepEqual(
    (await owner.all('/documents')).map(({ title, propertyId, docType }) => [title, propertyId, docType]),
    [
      ['消防点検', b.id, 'inspection'],
      ['Property A 入居申込書', a.id, 'contract'],
    ],
  );
});

test('sending the same bytes again is pointed out first', async () => {
  const { manager, owner, path } = await addPair();
  const file = await pdfNamed('再送.pdf');
  await sendDocument(manager, owner, { title: '先月の見積書', bytes: file.buffer });
  const desk = await app.open(manager, { path, viewport: DESK });
  await pick(desk, file);
  await desk.sees('先月の見積書', 'filing-twin');
  await desk.tapText('Send again anyway');
  await desk.sees('再送', 'document-card');
});

test('among several files, the one sent before is named above them all, in chat and in a request', async () => {
  const { manager, owner, path } = await addPair();
  const files = [await pdfNamed('一.pdf', '一'), await pdfNamed('再送.pdf', '二')];
  await sendDocument(manager, owner, { bytes: files[1].buffer });
  const warning = /1 of these files has been sent before再送\.pdf$/;

  const phone = await app.open(manager, { path });
  await pick(phone, files);
  await phone.sees(warning, 'filing-twins');
  await phone.tap('filing-remove');
  await phone.stopsSeeing('sent before');

  await phone.goTo(`new-request?ownerId=${owner.user.id}`);
  await phone.pickFiles('request-attach-document', files);
  await phone.sees(warning, 'filing-twins');
});

test('offline, the folder is still suggested, and the file is filed on reconnecting', async () => {
  const { manager, path } = await addPair();
  const phone = await app.open(manager, { path });
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"properties"')),
  );
  await phone.setOffline(true);
  await pick(phone, await pdfNamed('ﾒｿﾞﾝ高橋_管理委託契約書.pdf'));
  await phone.sees('Will be filed in メゾン髙橋 › Contract');
  await phone.tap('filing-send');
  await phone.byId('message-unsent').waitFor();
  await phone.setOffline(false);
  await phone.sees('Filed in メゾン髙橋 › Contract', 'document-card');
});
