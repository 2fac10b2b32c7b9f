// Draws the app's icon and splash: a house that is also a speech bubble, with the month's figures inside.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GREEN = '#15803d';

const HOUSE = 'M512 232 792 452V708H452L332 808V708H232V452Z';
const BARS = 'M402 622V566M512 622V510M622 622V454';

/** The bars are cut out, so the mark works in one colour on any ground. `scale` leaves room for a mask. */
const drawing = ({ ground = 'none', corner = 0, scale = 1 }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="1024" height="1024">
    <mask id="mark">
      <g stroke-linejoin="round" stroke-linecap="round" transform="translate(512 512) scale(${scale}) translate(-512 -520)">
        <path d="${HOUSE}" fill="white" stroke="white" stroke-width="64"/>
        <path d="${BARS}" stroke="black" stroke-width="68"/>
      </g>
    </mask>
    <rect width="1024" height="1024" rx="${corner}" fill="${ground}"/>
    <rect width="1024" height="1024" fill="white" mask="url(#mark)"/>
  </svg>`;

const PICTURES = {
  'icon.png': { ground: GREEN },
  // Android shows only the middle three fifths of an adaptive icon or a splash.
  'mark.png': { scale: 0.66 },
  'favicon.png': { ground: GREEN, corner: 200, scale: 1.2 },
};

export default async function generateArtwork(output) {
  for (const [name, options] of Object.entries(PICTURES))
    await sharp(Buffer.from(drawing(options))).toFile(fileURLToPath(new URL(name, output)));
}
