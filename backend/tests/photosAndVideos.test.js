import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { uploadBody } from './support/client.js';
import { makeImage, makeVideo, VIDEO_LOCATION } from './support/media.js';
import { sendMessage } from './support/records.js';
import { readSample, withSamples } from './support/samples.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);

/** What the manager gets when the owner sends `bytes`. */
async function deliver(bytes, purpose) {
  const media = await owner.upload(bytes, { purpose });
  await sendMessage(owner, owner, { mediaIds: [media.id] });
  const received = await manager.download(`/media/${media.id}`);
  assert.equal(createHash('sha256').update(received).digest('hex'), media.sha256);
  return { ...media, received };
}

async function refusalOf(bytes, purpose) {
  const { status, body } = await owner.request('POST', '/media', uploadBody(bytes, { purpose }));
  return [status, body.code];
}

async function checkPhoto(bytes, size, format = 'jpeg') {
  const photo = await deliver(bytes, 'photo');
  const stored = await sharp(photo.received).metadata();
  assert.deepEqual([stored.width, stored.height], size);
  assert.deepEqual([photo.width, photo.height, photo.mime], [...size, `image/${format}`]);
  assert.deepEqual(
    [stored.format, stored.exif, stored.xmp, stored.orientation],
    [format, undefined, undefined, undefined],
  );
}

test('a photo arrives upright, shrunk and without its location', async () => {
  const sideways = makeImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 31/1' } });
  await checkPhoto(await sideways.jpeg().toBuffer(), [1536, 2048]);
});

test('a small photo is not enlarged, and a screenshot stays a PNG', async () => {
  await checkPhoto(await makeImage(300, 200).png().toBuffer(), [300, 200], 'png');
  await checkPhoto(await makeImage(300, 200).webp().toBuffer(), [300, 200]);
});

test('a photo that is cut short, too detailed or not a photo is refused', async () => {
  const whole = await makeImage(2000, 2000).jpeg().toBuffer();
  assert.deepEqual(await refusalOf(whole.subarray(0, whole.length / 2), 'photo'), [415, 'photo_type']);
  const vast = await makeImage(8100, 8100).jpeg().toBuffer();
  assert.deepEqual(await refusalOf(vast, 'photo'), [413, 'photo_too_detailed']);
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  assert.deepEqual(await refusalOf(drawing, 'photo'), [415, 'photo_type']);
});

test('a video is measured and loses its location', async () => {
  const video = await deliver(
    Buffer.concat([makeVideo({ seconds: 300 }), Buffer.from(`trailer:${VIDEO_LOCATION}`)]),
    'video',
  );
  assert.deepEqual([video.width, video.height, video.durationSec], [640, 360, 300]);
  assert.equal(video.received.includes(VIDEO_LOCATION), false);
});

test('a track that records the route is erased, and the pictures and other tracks stay', async () => {
  const receivedWith = async (route) => (await deliver(makeVideo({ route }), 'video')).received;
  for (const route of ['gpmd', 'tx3g', 'mebxcom.apple.quicktime.location.ISO6709']) {
    const received = await receivedWith(route);
    assert.equal(received.includes(VIDEO_LOCATION), false, route);
    assert.ok(received.includes('f'.repeat(100)));
  }
  assert.ok((await receivedWith('mebxcom.apple.quicktime.video-orientation')).includes('video-orientation'));
});

test('a video whose route cannot be found in it is refused', async () => {
  const fragmented = Buffer.concat([makeVideo({ route: 'gpmd' }), Buffer.from('\0\0\0\x08moof')]);
  const astray = makeVideo({ route: 'gpmd' });
  astray.writeUInt32BE(astray.length, astray.lastIndexOf('stco') + 12);
  for (const video of [fragmented, astray])
    assert.deepEqual(await refusalOf(video, 'video'), [415, 'video_route']);
});

test('a video that is over five minutes, cut short or not a video is refused', async () => {
  assert.deepEqual(await refusalOf(makeVideo({ seconds: 301 }), 'video'), [413, 'video_too_long']);
  for (const length of [20, 60, -40])
    assert.deepEqual(await refusalOf(makeVideo().subarray(0, length), 'video'), [415, 'video_type']);
  assert.deepEqual(await refusalOf(await makeImage(9, 9).png().toBuffer(), 'video'), [415, 'video_type']);
});

test('photos from real cameras, HEIC included', withSamples, async () => {
  await checkPhoto(readSample('files/photo-exif6-landscape.jpg'), [1800, 1200]);
  await checkPhoto(readSample('files/photo-exif8-portrait.jpg'), [1200, 1800]);
  await checkPhoto(readSample('files/photo-gps-iphone4.jpg'), [1296, 968]);
  const heic = readSample('files/photo-iphone11pro.HEIC');
  await checkPhoto(heic, [1536, 2048]);
  assert.deepEqual(await refusalOf(heic.subarray(0, 5000), 'photo'), [415, 'photo_type']);
});

test('videos from real phones keep their pictures and lose their location', withSamples, async () => {
  for (const [name, latitude, facts] of [
    ['video-iphone6-rotated-gps.mov', '+32.0929', [320, 568, '4.0']],
    ['video-android-gps.mp4', '+51.4169', [1920, 1080, '0.2']],
  ]) {
    const sent = readSample(`files/${name}`);
    const { received, width, height, durationSec } = await deliver(sent, 'video');
    assert.deepEqual([width, height, durationSec.toFixed(1)], facts);
    assert.deepEqual([sent.includes(latitude), received.includes(latitude)], [true, false]);
    const index = sent.lastIndexOf('moov');
    assert.ok(received.subarray(0, index).equals(sent.subarray(0, index)));
  }
});
