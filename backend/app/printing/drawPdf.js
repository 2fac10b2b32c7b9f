import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';

const readFont = (file) => openSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`));

// Each thread parses them once, which spares every document a good part of its time. Noto Sans JP has name
// characters such as 𠮷, which the app's own font lacks.
const FONTS = {
  regular: readFont('noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  bold: readFont('noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'),
  emoji: readFont('noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
};

/** No font has a shape for a tab. */
const printable = (value) => String(value ?? '').replaceAll('\t', ' ');

const [INK, MUTED, BRAND, RULE, TINT] = ['#111827', '#4b5563', '#15803d', '#d1d5db', '#dcfce7'];
const PADDING = 4;
const CELL = { border: [0, 0, 0.5, 0], borderColor: RULE, padding: [3, PADDING] };

/** Columns without a `width` share what the others leave. */
function widthsOf({ page }, columns) {
  const left = columns.reduce((rest, { width = 0 }) => rest - width, page.contentWidth);
  const share = left / columns.filter(({ width }) => !width).length;
  return columns.map(({ width = share }) => width);
}

function drawTable(pdf, { columns, rows }) {
  const widths = widthsOf(pdf, columns);
  const size = columns.length > 8 ? 7 : 9;
  pdf.fontSize(size);
  // A figure that wraps reads as two, so one too long for its column is set smaller, with a point to spare.
  const sizeOfFigure = (text, src, width) =>
    size * Math.min(1, (width - 2 * PADDING) / (pdf.font(src).widthOfString(text) + 1));
  const cellsOf = ({ cells, bold }, style) =>
    cells.map((cell, index) => {
      const [text, src, { right }] = [printable(cell), bold ? 'bold' : 'regular', columns[index]];
      return {
        text,
        align: { x: right ? 'right' : 'left' },
        font: { src, size: right ? sizeOfFigure(text, src, widths[index]) : size },
        ...style,
      };
    });
  pdf.table({
    columnStyles: widths,
    defaultStyle: CELL,
    headerRows: 1,
    data: [
      cellsOf({ cells: columns.map(({ title }) => title), bold: true }, { backgroundColor: TINT }),
      ...rows.map((row) => cellsOf(row)),
    ],
  });
}

/** Emoji have a font of their own. A line ends in the text's font, which sets its height. */
function drawText(pdf, text) {
  for (const line of printable(text).split(/\r?\n/)) {
    const runs = `${line} `.split(/([\p{RGI_Emoji}[\p{Emoji}--\p{ASCII}]]+)/v);
    for (const [index, run] of runs.entries())
      if (run)
        pdf.font(index % 2 ? 'emoji' : 'regular', 10).text(run, { continued: index < runs.length - 1 });
  }
}

/** A heading starts a new page unless there is room under it for a table's first rows. */
const ROOM_FOR_HEADING = 80;

function drawBlock(pdf, block) {
  if (block.heading && pdf.y + ROOM_FOR_HEADING > pdf.page.maxY()) pdf.addPage();
  pdf.fillColor(INK).moveDown(0.6);
  if (block.heading) pdf.font('bold').fontSize(12).text(block.heading);
  else if (block.columns) drawTable(pdf, block);
  else if (block.facts)
    pdf
      .font('regular')
      .fontSize(10)
      .table({
        columnStyles: [120, '*'],
        defaultStyle: CELL,
        data: block.facts.map(([label, value]) => [
          { text: label, textColor: MUTED },
          { text: printable(value), textColor: INK },
        ]),
      });
  else drawText(pdf, block.text);
}

export default function drawPdf({ title, blocks, landscape }) {
  const pdf = new PDFDocument({
    size: 'A4',
    layout: landscape ? 'landscape' : 'portrait',
    margin: 40,
    font: null,
    info: { Title: title },
  });
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);
  pdf.font('bold').fontSize(18).fillColor(BRAND).text(title).fontSize(10);
  for (const block of blocks) drawBlock(pdf, block);
  pdf.end();
  return buffer(pdf);
}
