import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MB } from '#common/limits.js';
import { eventually } from '../backend/tests/support/eventually.js';
import { makeImage } from '../backend/tests/support/media.js';
import { samplePath, withSamples } from '../backend/tests/support/samples.js';
import { useApp } from './support/app.js';

const app = await useApp();
const manager = await app.addManager();

const openChat = async () => app.open(await app.addOwner(manager), { path: 'chat' });

async function sendFromGallery(phone, file) {
  await phone.tap('chat-attach');
  await phone.pickFiles('attach-gallery', file);
  await phone.byId('chat-picked').waitFor();
  await Promise.all([
    phone.page.waitForResponse((reply) => reply.url().endsWith('/media')),
    phone.tap('chat-send'),
  ]);
  await phone.byId('message-unsent').waitFor({ state: 'detached' });
}

const lastThumb = (phone) => phone.byId('message').last().locator('[data-testid^="thumb-"]');

const sizeOf = (image) =>
  image.evaluate((element) => element.decode().then(() => [element.naturalWidth, element.naturalHeight]));

test('a 40 MB PDF, an empty file and a false PDF are refused with the reason, and nothing is uploaded', async () => {
  const phone = await openChat();
  const uploads = [];
  phone.page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request));
  await phone.tap('chat-attach');
  await phone.checkAccess();
  for (const [buffer, reason] of [
    [Buffer.alloc(40 * MB, '%PDF-1.7\n'), 'A document can be at most 30 MB.'],
    [Buffer.alloc(0), 'This file is empty.'],
    [Buffer.from('<html>'), 'A document must be a PDF, JPEG or PNG file.'],
  ]) {
    await phone.pickFiles('attach-files', { name: '図面.pdf', mimeType: 'application/pdf', buffer });
    await phone.sees(`図面.pdf was not attached. ${reason}`);
  }
  assert.deepEqual([uploads, await phone.byId('filing-send').count()], [[], 0]);
});

test('a refused file among good ones is named before the rest are attached', async () => {
  const phone = await openChat();
  const pdf = (name, text) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(text) });
  await phone.tap('chat-attach');
  await phone.pickFiles('attach-files', [pdf('見積書.pdf', '%PDF-1.7'), pdf('図面.pdf', '')]);
  await phone.sees('図面.pdf was not attached. This file is empty.', 'dialog');
  await phone.confirm();
  await phone.sees('見積書.pdf', 'filing-draft');
});

test('a photo is shrunk and turned upright before it is sent, and opens full screen', async () => {
  const phone = await openChat();
  const buffer = await makeImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await sendFromGallery(phone, { name: 'wall.jpg', mimeType: 'image/jpeg', buffer });
  await lastThumb(phone).click();
  assert.deepEqual(await sizeOf(phone.byId('image-view').locator('img')), [1536, 2048]);
  await phone.checkAccess();
  assert.match((await phone.download('file-save')).name, /^Photo-.*\.jpg$/);
});

test('photos from real cameras arrive upright, HEIC included', withSamples, async () => {
  for (const [name, size] of [
    ['photo-exif6-landscape.jpg', [1800, 1200]],
    ['photo-exif8-portrait.jpg', [1200, 1800]],
    ['photo-gps-iphone4.jpg', [1296, 968]],
    ['photo-iphone11pro.HEIC', [1536, 2048]],
  ]) {
    const phone = await openChat();
    await sendFromGallery(phone, samplePath(`files/${name}`));
    assert.deepEqual(await sizeOf(lastThumb(phone).locator('img')), size);
    await phone.context.close();
  }
});

test('videos from real phones have a thumbnail, and play', withSamples, async () => {
  for (const [name, upright] of [
    ['video-iphone6-rotated-gps.mov', true],
    ['video-android-gps.mp4', false],
  ]) {
    const phone = await openChat();
    await sendFromGallery(phone, samplePath(`files/${name}`));
    const [width, height] = await sizeOf(lastThumb(phone).locator('img'));
    assert.equal(height > width, upright);
    await lastThumb(phone).click();
    await eventually(() => phone.page.locator('video').evaluate((video) => video.currentTime > 0.1));
  }
});
