import fs from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_PHOTO_SIDE } from '#common/limits.js';
import { Refusal } from '../support/refusal.js';

/** A small file can unpack to gigabytes. This admits a 50-megapixel camera. */
const MAX_PIXELS = 64_000_000;
const HEIC_DECODER = new URL('./decodeHeic.js', import.meta.url);

const unreadable = () => Promise.reject(new Refusal(415, 'photo_type'));

function checkPixels({ width, height }) {
  if (width * height > MAX_PIXELS) throw new Refusal(413, 'photo_too_detailed', { limit: MAX_PIXELS / 1e6 });
}

async function openHeic(workers, buffer) {
  const { data, ...size } = await workers
    .run(HEIC_DECODER, { buffer, maxPixels: MAX_PIXELS })
    .catch(unreadable);
  checkPixels(size);
  return sharp(data, { raw: { ...size, channels: 4 } });
}

async function openImage(buffer) {
  // Many phones write JPEGs that draw warnings, so only damage is refused.
  const image = sharp(buffer, { failOn: 'error', limitInputPixels: false });
  checkPixels(await image.metadata().catch(unreadable));
  return image;
}

/** Encodes a photo anew: upright, within the size limit, and with no metadata, its location included. */
export async function cleanPhoto({ files, workers }, received, mime) {
  const buffer = await fs.readFile(received.path);
  const image = await (mime.startsWith('image/hei') ? openHeic(workers, buffer) : openImage(buffer));
  image.rotate().resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true });
  const encoded =
    mime === 'image/png' ? image.png() : image.flatten({ background: 'white' }).jpeg({ quality: 85 });
  const { data, info } = await encoded.toBuffer({ resolveWithObject: true }).catch(unreadable);
  return {
    file: await files.receive([data]),
    mime: `image/${info.format}`,
    width: info.width,
    height: info.height,
  };
}
