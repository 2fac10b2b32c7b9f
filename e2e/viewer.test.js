import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../backend/tests/support/eventually.js';
import { makeImage, makeLongPdf } from '../backend/tests/support/media.js';
import { makePdf, sendDocument } from '../backend/tests/support/records.js';
import { readSample, withSamples } from '../backend/tests/support/samples.js';
import { useApp } from './support/app.js';

const app = await useApp();
const manager = await app.addManager();
const owner = await app.addOwner(manager);

const send = async (bytes, title) =>
  `documents/${(await sendDocument(manager, owner, { bytes, title })).documentId}`;
const view = async (bytes, title) => app.open(owner, { path: await send(bytes, title) });
const pagesOf = (device) => device.page.frameLocator('[data-testid="pdf-frame"]');
const widthOf = async (locator) => (await locator.first().boundingBox()).width;

/** Waits until the first page has been drawn with something dark on it. */
const untilInked = (device) =>
  eventually(() =>
    pagesOf(device)
      .locator('.page[data-loaded] canvas')
      .first()
      .evaluate((canvas) =>
        canvas
          .getContext('2d')
          .getImageData(0, 0, canvas.width, canvas.height)
          .data.some((value) => value > 0 && value < 160),
      ),
  );

test('a long PDF draws only the pages in view, zooms, and saves under its title', async () => {
  const bytes = await makeLongPdf(200);
  const phone = await view(bytes, '見積書（髙橋様）①');
  const pages = pagesOf(phone);
  await phone.sees('Page 1 of 200');
  await untilInked(phone);
  await phone.checkAccess();

  await pages.locator('[data-page-number="200"]').scrollIntoViewIfNeeded();
  await pages.getByText('Sheet 200').waitFor();
  await phone.sees('Page 200 of 200');
  assert.ok((await pages.locator('canvas').count()) < 15);

  const fitted = await widthOf(pages.locator('.page'));
  await phone.tap('zoom-in');
  await eventually(async () => (await widthOf(pages.locator('.page'))) > fitted * 1.4);
  assert.deepEqual(await phone.download('file-save'), { name: '見積書（髙橋様）①.pdf', bytes });
});

test('the page that draws a PDF has neither the app’s storage nor a network', async () => {
  const phone = await view(await makePdf());
  await untilInked(phone);
  const reach = await pagesOf(phone)
    .getByRole('main')
    .evaluate(async () => [
      window.origin,
      await fetch('/health', { mode: 'no-cors' }).then(
        () => 'reached',
        () => 'blocked',
      ),
    ]);
  assert.deepEqual(reach, ['null', 'blocked']);
});

test('an opened file is readable after a cold start with no network, and an unopened one waits', async () => {
  const [opened, unopened] = [await send(await makePdf('点検報告書')), await send(await makePdf('契約書'))];
  // As on a first visit, the service worker starts only after the PDF is shown.
  const phone = await app.open(owner, { path: '../health' });
  await phone.page.addInitScript(() => {
    const { register } = ServiceWorkerContainer.prototype;
    window.startWorker = (url) => register.call(navigator.serviceWorker, url);
    ServiceWorkerContainer.prototype.register = async () => {};
  });
  await phone.goTo(opened);
  await untilInked(phone);
  await phone.page.evaluate(() => window.startWorker('/app/serviceWorker.js'));
  const viewerPage = await phone.byId('pdf-frame').getAttribute('src');
  await eventually(() => phone.page.evaluate(async (url) => Boolean(await caches.match(url)), viewerPage));
  await phone.page.waitForFunction((id) => JSON.stringify(localStorage).includes(id), unopened.split('/')[1]);

  await (await phone.context.newCDPSession(phone.page)).send('Network.clearBrowserCache');
  await app.restart(async () => {
    await phone.setOffline(true);
    await phone.page.reload();
    await pagesOf(phone).getByText('点検報告書').first().waitFor();
    await phone.goTo(unopened);
    await phone.sees('Available when online');
  });
  await phone.setOffline(false);
  await pagesOf(phone).getByText('契約書').first().waitFor();
});

test('a broken PDF says so, and can still be saved', async () => {
  const bytes = Buffer.from('%PDF-1.7 and nothing more');
  const phone = await view(bytes);
  await phone.sees('This file cannot be shown here');
  assert.deepEqual((await phone.download('file-save')).bytes, bytes);
});

test('an image zooms, and saves untouched', async () => {
  const bytes = await makeImage(3000, 2000).png().toBuffer();
  const phone = await view(bytes, '間取り図');
  const image = phone.byId('image-view').locator('img');
  const fitted = await widthOf(image);
  await phone.tap('zoom-in');
  await eventually(async () => (await widthOf(image)) > fitted * 1.4);
  await phone.checkAccess();
  assert.deepEqual(await phone.download('file-save'), { name: '間取り図.png', bytes });
});

test('Japanese fonts that are not embedded, and scans, are drawn', withSamples, async () => {
  const phone = await app.open(owner);
  for (const [name, text] of [
    ['ja-noembed-msgothic-sjis', 'あいうえお'],
    ['ja-noembed-heiseimin', '日本語テスト'],
    ['scan-jbig2-four-rotations'],
    ['scan-colour-jpeg'],
  ]) {
    await phone.goTo(await send(readSample(`files/${name}.pdf`)));
    await untilInked(phone);
    if (text) await pagesOf(phone).getByText(text).waitFor();
  }
});

test('a locked PDF asks for its password', withSamples, async () => {
  const phone = await view(readSample('files/password-libreoffice.pdf'));
  await phone.fill('pdf-password', 'wrong');
  await phone.tap('pdf-unlock');
  await phone.sees('That password is not correct');
  await phone.checkAccess();
  await phone.fill('pdf-password', 'openpassword');
  await phone.tap('pdf-unlock');
  await untilInked(phone);
});
