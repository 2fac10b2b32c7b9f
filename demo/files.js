import { Readable } from 'node:stream';
import sharp from 'sharp';
import { tokyoDay } from '#common/calendar.js';
import { formatDay } from '#common/format.js';
import { formatYen } from '#common/yen.js';
import { renderPdf } from '../backend/app/printing/pdf.js';
import { storeUpload } from '../backend/app/services/files/uploads.js';
import { COMPANY } from './portfolio.js';

const bricks = Array.from(
  { length: 14 },
  (_, row) => `<path d="M0 ${row * 66}h1200" stroke="#cdc6b8" stroke-width="4"/>`,
).join('');

const WATER_HEATER = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <rect width="1200" height="900" fill="#e4ddcf"/>${bricks}
  <g stroke-width="26" fill="none"><path d="M490 690v210" stroke="#8d949b"/><path d="M600 690v210" stroke="#b9824d"/><path d="M710 690v110h490" stroke="#8d949b"/></g>
  <rect x="418" y="128" width="400" height="580" rx="18" fill="#0003"/><rect x="400" y="110" width="400" height="580" rx="18" fill="#f4f2ec"/>
  <rect x="470" y="180" width="260" height="70" rx="35" fill="#4a4f55"/><rect x="660" y="500" width="100" height="130" fill="#d5d9dd"/>
  <path d="M440 520h170m-170 36h170m-170 36h170" stroke="#a9aeb3" stroke-width="12"/>
  <path d="M400 650q70-30 130 4t150-8 120 6v20q0 18-18 18H418q-18 0-18-18z" fill="#a9642f" opacity=".75"/>
  <path d="M545 730q22 40 0 52q-22-12 0-52m0 80q22 40 0 52q-22-12 0-52" fill="#5aa7d9"/>
</svg>`;

/** Makes PDFs and photos, and uploads them as `actor`. */
export function demoFiles(ctx, actor) {
  const upload = async (bytes, fileName, purpose) =>
    (await storeUpload(ctx, actor, { stream: Readable.from([bytes]), fileName, purpose, size: bytes.length }))
      .id;

  async function document(title, facts, ...blocks) {
    const heading = { facts: [['作成日', formatDay(tokyoDay(), 'ja')], ['作成', COMPANY.name], ...facts] };
    return {
      title,
      mediaId: await upload(
        await renderPdf(ctx, { title, blocks: [heading, ...blocks] }),
        `${title}.pdf`,
        'document',
      ),
    };
  }

  return {
    document,
    /** `items` are [name, amount]. Resolves to a request's `amount` and `documents`. */
    async quotation(title, place, items) {
      const amount = items.reduce((sum, [, price]) => sum + price, 0);
      const rows = [...items, ['合計（税込）', amount]].map(([name, price], index) => ({
        cells: [name, formatYen(price)],
        bold: index === items.length,
      }));
      const attachment = await document(title, [['工事場所', place]], {
        columns: [{ title: '品名' }, { title: '金額', width: 120, right: true }],
        rows,
      });
      return { amount, documents: [{ ...attachment, docType: 'quotation' }] };
    },
    heaterPhoto: async () =>
      upload(await sharp(Buffer.from(WATER_HEATER)).jpeg().toBuffer(), '給湯器.jpg', 'photo'),
  };
}
