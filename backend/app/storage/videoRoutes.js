// Action cameras, drones and dashcams record their route as a track beside the pictures. `tables` holds the boxes
// of a track's sample table, by type.
import { MB } from '#common/limits.js';
import { Refusal } from '../support/refusal.js';

/** GoPro, Street View, DJI, Sony and captions. Apple's timed notes name their keys, and most are not about the place. */
const ROUTE = /^.{12}(gpmd|camm|djmd|rtmd|tx3g|text|mebx.*location)/s;

/** Five minutes with a chunk for every frame stays under this. */
const MAX_CHUNKS = 50_000;

const kept = () => new Refusal(415, 'video_route');

async function bodyOf(handle, { body, end }) {
  const bytes = Buffer.alloc(Math.min(end - body, MB));
  await handle.read(bytes, 0, bytes.length, body);
  return bytes;
}

export const isRoute = async (handle, { stsd }) =>
  Boolean(stsd) && ROUTE.test((await bodyOf(handle, stsd)).toString('latin1'));

/** A table's 32-bit words, after its version. */
async function wordsOf(handle, box) {
  if (!box) throw kept();
  const bytes = await bodyOf(handle, box);
  return Array.from({ length: (bytes.length >> 2) - 1 }, (_, index) => bytes.readUInt32BE(4 + index * 4));
}

/** The `{start, end}` in the file of each run of the track's samples. */
export async function chunksOf(handle, { stco, co64, stsc, stsz }, fileSize) {
  const [count, ...offsets] = await wordsOf(handle, stco ?? co64);
  // Each three words give the first chunk of a stretch, from 1, and how many samples each of its chunks has.
  const [, ...stretches] = await wordsOf(handle, stsc);
  const [commonSize, , ...sizes] = await wordsOf(handle, stsz);
  if (!(count <= MAX_CHUNKS)) throw kept();

  let [stretch, sample, total] = [0, 0, 0];
  return Array.from({ length: count }, (_, index) => {
    if (stretches[stretch + 3] === index + 1) stretch += 3;
    const samples = stretches[stretch + 1];
    const length =
      commonSize * samples || sizes.slice(sample, (sample += samples)).reduce((a, b) => a + b, 0);
    // No upload is large enough to need the upper half of a 64-bit offset.
    const start = offsets[stco ? index : index * 2 + 1];
    total += length;
    if (!(start + length <= fileSize && total <= fileSize)) throw kept();
    return { start, end: start + length };
  });
}
