// MP4 and QuickTime files are trees of boxes, each headed by its size and a four-letter type.
import { MB } from '#common/limits.js';
import { Refusal } from '../support/refusal.js';
import { chunksOf, isRoute } from './videoRoutes.js';

/** Where cameras note the place, padding included. Playing needs none of them: rotation is in the track's header. */
const NOTES = ['udta', 'meta', 'uuid', 'free', 'skip'];
/** The boxes that may hold notes, from the outside in. The last holds a track's tables. */
const PARENTS = ['moov', 'trak', 'mdia', 'minf', 'stbl'];

/** Five minutes with a fragment for every frame stays under this. */
const MAX_BOXES = 50_000;
const MAX_ROUTES = 8;

const unreadable = () => new Refusal(415, 'video_type');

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
      if (type === 'mdat' || PARENTS.includes(type)) throw unreadable();
      return yield { type: 'meta', at, body: at + 8, end };
    }
    yield { type, at, body: at + headerSize, end: at + size };
    at += size;
  }
}

async function zero(handle, start, end) {
  const zeros = Buffer.alloc(Math.min(MB, end - start));
  for (let from = start; from < end; from += zeros.length)
    await handle.write(zeros, 0, Math.min(zeros.length, end - from), from);
}

/** Turns a box into padding of the same length, so every offset in the file stays true. */
async function blank(handle, { at, body, end }) {
  await handle.write('free', at + 4);
  await zero(handle, body, end);
}

/** Erases a video's notes and route tracks in place, without reading its pictures. */
export async function removeLocation(handle, size) {
  const routes = [];
  let fragmented = false;
  let boxes = 0;
  async function clean(start, end, parents) {
    const tables = {};
    for await (const box of boxesIn(handle, start, end)) {
      if ((boxes += 1) > MAX_BOXES) throw unreadable();
      fragmented ||= box.type === 'moof';
      if (NOTES.includes(box.type)) await blank(handle, box);
      else if (box.type === PARENTS[parents.length]) await clean(box.body, box.end, [...parents, box]);
      else if (parents.length === PARENTS.length) tables[box.type] = box;
    }
    if (await isRoute(handle, tables)) routes.push({ track: parents[1], tables });
  }
  await clean(0, size, []);

  // A track's tables do not say where its samples are in fragments.
  if (routes.length > (fragmented ? 0 : MAX_ROUTES)) throw new Refusal(415, 'video_route');
  for (const { track, tables } of routes) {
    for (const { start, end } of await chunksOf(handle, tables, size)) await zero(handle, start, end);
    await blank(handle, track);
  }
}
