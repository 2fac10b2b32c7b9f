// MP4 and QuickTime files are trees of boxes, each headed by its size and a four-letter type.
import { MB } from '#common/limits.js';
import { Refusal } from '../support/refusal.js';

/** Where cameras note the place, padding included. Playing needs none of them: rotation is in the track's header. */
const NOTES = ['udta', 'meta', 'uuid', 'free', 'skip'];
/** The boxes that may hold notes, from the outside in. */
const PARENTS = ['moov', 'trak', 'mdia'];

/** Five minutes with a fragment for every frame stays under this. */
const MAX_BOXES = 50_000;

async function* boxesIn(handle, start, end) {
  const header = Buffer.alloc(16);
  for (let at = start; at + 8 <= end;) {
    await handle.read(header, 0, header.length, at);
    const stated = header.readUInt32BE(0);
    const [size, headerSize] =
      stated === 1 ? [Number(header.readBigUInt64BE(8)), 16] : [stated || end - at, 8];
    const type = header.toString('latin1', 4, 8);
    if (size < headerSize || at + size > end) {
      // Some phones append data of their own, which is no box and may hold a location too.
      if (type === 'mdat' || PARENTS.includes(type)) throw new Refusal(415, 'video_type');
      return yield { type: 'meta', at, body: at + 8, end };
    }
    yield { type, at, body: at + headerSize, end: at + size };
    at += size;
  }
}

/** Turns a box into padding of the same length, so every offset in the file stays true. */
async function blank(handle, { at, body, end }) {
  await handle.write('free', at + 4);
  const zeros = Buffer.alloc(Math.min(MB, end - body));
  for (let from = body; from < end; from += zeros.length)
    await handle.write(zeros, 0, Math.min(zeros.length, end - from), from);
}

/** Erases a video's notes in place, without reading its pictures. */
export async function removeLocation(handle, size) {
  let boxes = 0;
  async function clean(start, end, depth) {
    for await (const box of boxesIn(handle, start, end)) {
      if ((boxes += 1) > MAX_BOXES) throw new Refusal(415, 'video_type');
      if (NOTES.includes(box.type)) await blank(handle, box);
      else if (box.type === PARENTS[depth]) await clean(box.body, box.end, depth + 1);
    }
  }
  await clean(0, size, 0);
}
