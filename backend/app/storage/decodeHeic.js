// Runs in a worker thread: sharp cannot read HEIC, and this decoder takes seconds.
import decode from 'heic-decode';

/** Resolves to upright RGBA pixels, or to only the size if there are more than `maxPixels`. */
export default async function decodeHeic({ buffer, maxPixels }) {
  const images = await decode.all({ buffer });
  try {
    const [{ width, height }] = images;
    return width * height > maxPixels ? { width, height } : await images[0].decode();
  } finally {
    images.dispose();
  }
}
