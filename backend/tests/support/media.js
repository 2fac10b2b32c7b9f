import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export const makeImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export async function makeLongPdf(pages) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let page = 1; page <= pages; page += 1) pdf.addPage({ size: 'A4' }).fontSize(48).text(`Sheet ${page}`);
  pdf.end();
  return Buffer.concat(await pdf.toArray());
}

function words(...numbers) {
  const bytes = Buffer.alloc(numbers.length * 4);
  numbers.forEach((number, index) => bytes.writeUInt32BE(number, index * 4));
  return bytes;
}

function box(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
  return Buffer.concat([words(body.length + 8), Buffer.from(type, 'latin1'), body]);
}

export const VIDEO_LOCATION = '+35.6586+139.7454/';

const ONE = 0x10000;
const MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const clockOf = (seconds) => [0, 0, 0, 1000, seconds * 1000];

const trackOf = (id, seconds, handler, ...tables) =>
  box(
    'trak',
    box('tkhd', words(3, 0, 0, id, 0, seconds * 1000, 0, 0, 0, 0, ...MATRIX, 640 * ONE, 360 * ONE)),
    box(
      'mdia',
      box('mdhd', words(...clockOf(seconds), 0)),
      box('hdlr', words(0, 0), handler, Buffer.alloc(13)),
      box('minf', box('stbl', ...tables)),
    ),
  );

/** Three samples that each hold the location: two in a chunk at `start`, and one in a chunk after a frame. */
const routeTrack = (format, seconds, start, frameBytes, { length } = VIDEO_LOCATION) =>
  trackOf(
    2,
    seconds,
    'meta',
    box('stsd', words(0, 1), box(format.slice(0, 4), words(0, 1), format.slice(4))),
    box('stts', words(0, 1, 3, 1)),
    box('stsc', words(0, 2, 1, 2, 1, 2, 1, 1)),
    box('stsz', words(0, 0, 3, length, length, length)),
    box('stco', words(0, 2, start, start + 2 * length + frameBytes)),
  );

/**
 * An MP4 with true headers and a location, whose one 640×360 frame is `frameBytes` of the letter f. `route` adds a
 * track that holds the location too, and is that track's format followed by its keys.
 */
export function makeVideo({ seconds = 3, frameBytes = 100, route } = {}) {
  const fileType = box('ftyp', 'mp42', words(0), 'isom');
  const start = fileType.length + 8;
  const place = route ? VIDEO_LOCATION : '';
  const pictures = trackOf(
    1,
    seconds,
    'vide',
    box('stsd', words(0, 1), box('mp4v', words(0, 1, 0, 0, 0, 0, 640 * ONE + 360), Buffer.alloc(50))),
    box('stts', words(0, 1, 1, seconds * 1000)),
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, frameBytes, 1)),
    box('stco', words(0, 1, start + 2 * place.length)),
  );
  const header = box('mvhd', words(...clockOf(seconds), ONE, 0, 0, 0, ...MATRIX, 0, 0, 0, 0, 0, 0, 3));
  const notes = box('udta', box('©xyz', words(VIDEO_LOCATION.length * ONE), VIDEO_LOCATION));
  return Buffer.concat([
    fileType,
    box('mdat', place, place, Buffer.alloc(frameBytes, 'f'), place),
    box('moov', header, pictures, route ? routeTrack(route, seconds, start, frameBytes) : '', notes),
    box('free', VIDEO_LOCATION),
  ]);
}
