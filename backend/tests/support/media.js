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

/** An MP4 with true headers and a location, whose one 640×360 frame is `frameBytes` of nothing. */
export function makeVideo({ seconds = 3, frameBytes = 100 } = {}) {
  const ONE = 0x10000;
  const matrix = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
  const clock = [0, 0, 0, 1000, seconds * 1000];
  const fileType = box('ftyp', 'mp42', words(0), 'isom');
  const samples = box(
    'stbl',
    box('stsd', words(0, 1), box('mp4v', words(0, 1, 0, 0, 0, 0, 640 * ONE + 360), Buffer.alloc(50))),
    box('stts', words(0, 1, 1, seconds * 1000)),
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, frameBytes, 1)),
    box('stco', words(0, 1, fileType.length + 8)),
  );
  const track = box(
    'trak',
    box('tkhd', words(3, 0, 0, 1, 0, seconds * 1000, 0, 0, 0, 0, ...matrix, 640 * ONE, 360 * ONE)),
    box(
      'mdia',
      box('mdhd', words(...clock, 0)),
      box('hdlr', words(0, 0), 'vide', Buffer.alloc(13)),
      box('minf', samples),
    ),
  );
  const header = box('mvhd', words(...clock, ONE, 0, 0, 0, ...matrix, 0, 0, 0, 0, 0, 0, 2));
  const notes = box('udta', box('©xyz', words(VIDEO_LOCATION.length * ONE), VIDEO_LOCATION));
  return Buffer.concat([
    fileType,
    box('mdat', Buffer.alloc(frameBytes)),
    box('moov', header, track, notes),
    box('free', VIDEO_LOCATION),
  ]);
}
