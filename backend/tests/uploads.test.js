import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import { test } from 'node:test';
import { MINUTE } from '#common/calendar.js';
import { MAX_UPLOAD_BYTES } from '#common/limits.js';
import { uploadBody } from './support/client.js';
import { eventually } from './support/eventually.js';
import { makeImage, makeLongPdf } from './support/media.js';
import { sendDocument } from './support/records.js';
import { readSample, samplePath, withSamples } from './support/samples.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);
const { files } = server.ctx;

const pdfOfSize = (size) => Buffer.alloc(size, ' ').fill('%PDF-1.4\n', 0, 9);
const filesIn = (folder) =>
  fs.readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
const countFiles = () => filesIn(files.root).length + filesIn(files.incoming).length;

async function checkRoundTrip(bytes) {
  const { documentId } = await sendDocument(manager, owner, { bytes });
  assert.ok((await owner.download(`/documents/${documentId}/file`)).equals(bytes));
}

test('a document comes back byte for byte, up to exactly the limit', async () => {
  await checkRoundTrip(await makeLongPdf(200));
  await checkRoundTrip(await makeImage(3000, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer());
  await checkRoundTrip(pdfOfSize(MAX_UPLOAD_BYTES.document));
});

test('scanned, locked and Japanese PDFs come back byte for byte', withSamples, async () => {
  for (const name of fs.readdirSync(samplePath('files')).filter((file) => file.endsWith('.pdf')))
    await checkRoundTrip(readSample(`files/${name}`));
});

test('a document that is too large, empty or of another type is refused and leaves no file', async () => {
  const before = countFiles();
  const tooLarge = pdfOfSize(MAX_UPLOAD_BYTES.document + 1);
  for (const [bytes, fields, ...expected] of [
    [tooLarge, {}, 413, 'A document can be at most 30 MB.'],
    [tooLarge, { size: 100 }, 413, 'A document can be at most 30 MB.'],
    [Buffer.alloc(0), {}, 422, 'This file is empty.'],
    [Buffer.from('<html>Not a PDF</html>'), {}, 415, 'A document must be a PDF, JPEG or PNG file.'],
  ]) {
    const { status, body } = await owner.request('POST', '/media', uploadBody(bytes, fields));
    assert.deepEqual([status, body.message], expected);
  }
  assert.equal(countFiles(), before);
});

test('a file is served as a download under its own name, in ranges too', async () => {
  const name = '見積書（髙橋様）①.pdf';
  const { id } = await owner.upload(pdfOfSize(100), { name });
  const { url } = await owner.get(`/media/${id}`);
  const reply = await fetch(server.origin + url, { headers: { range: 'bytes=1-3' } });
  assert.deepEqual([reply.status, await reply.text()], [206, 'PDF']);
  assert.equal(
    reply.headers.get('content-disposition'),
    `attachment; filename*=UTF-8''${encodeURIComponent(name)}`,
  );
  assert.match(reply.headers.get('content-security-policy'), /sandbox$/);
  assert.equal(reply.headers.get('x-content-type-options'), 'nosniff');
  assert.equal(await manager.statusOf('GET', `/media/${id}`), 404);
});

test('the same upload twice at once is stored once', async () => {
  const before = countFiles();
  const clientId = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => owner.upload(pdfOfSize(500_000), { clientId })));
  assert.equal(first.id, second.id);
  assert.equal(countFiles(), before + 1);
});

/** Starts an upload and sends half of it. */
async function startUpload(clientId) {
  const form = new Response(uploadBody(pdfOfSize(400_000), { clientId }));
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': form.headers.get('content-type'),
  };
  const request = http.request(`${server.origin}/media`, { method: 'POST', headers }).on('error', () => {});
  request.write((await form.bytes()).subarray(0, 200_000));
  await eventually(() => filesIn(files.incoming).length === 1);
  return request;
}

for (const [how, stop] of [
  ['whose connection drops', (request) => request.destroy()],
  ['whose body stops short', (request) => request.end()],
])
  test(`an upload ${how} leaves nothing, and can be sent again`, async () => {
    const before = countFiles();
    const clientId = randomUUID();
    stop(await startUpload(clientId));
    await eventually(() => countFiles() === before);
    assert.equal((await owner.upload(pdfOfSize(400_000), { clientId })).sizeBytes, 400_000);
  });

test('a photo or video that says it is over its limit is refused before it is read', async () => {
  for (const [purpose, mime] of Object.entries({ photo: 'image/jpeg', video: 'video/mp4' })) {
    const form = uploadBody(pdfOfSize(100), { mime, size: MAX_UPLOAD_BYTES[purpose] + 1 });
    const { status, body } = await owner.request('POST', '/media', form);
    assert.deepEqual([status, body.code], [413, `${purpose}_too_large`]);
  }
});

test('a link needs no header, cannot be altered, and expires', async (t) => {
  const { url } = await owner.get(`/media/${(await owner.upload(pdfOfSize(100))).id}`);
  const open = (path) => server.visitor.statusOf('GET', path);
  assert.deepEqual([await open(url), await open(`${url}x`)], [200, 404]);
  const later = Date.now() + 16 * MINUTE;
  t.mock.method(Date, 'now', () => later);
  assert.equal(await open(url), 410);
});
