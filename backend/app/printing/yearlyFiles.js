import { stringify } from 'csv-stringify/sync';
import { EXPORT_MIMES, exportFileName } from '#common/reportYear.js';
import { groupDigits } from '#common/yen.js';
import { renderPdf } from './pdf.js';

const WRITE_SHEET = new URL('./writeYearlySheet.js', import.meta.url);

/** One table for a spreadsheet, where every row names its property. */
const sheetRows = ({ propertyHeading, headings, sections, notes }) => [
  { bold: true, cells: [propertyHeading, ...headings] },
  ...sections.flatMap(({ name, rows }) => rows.map(({ bold, cells }) => ({ bold, cells: [name, ...cells] }))),
  ...[null, ...notes].map((note) => ({ cells: [note, ...headings.map(() => null)] })),
];

function pdfBlocks({ headings, sections, notes }) {
  const columns = headings.map((title, index) => (index < 2 ? { title, width: 58 } : { title, right: true }));
  // The year's total has a digit more than its months.
  columns.at(-1).width = 58;
  const printed = (cell) => (typeof cell === 'number' ? groupDigits(cell) : cell);
  return [
    ...notes.map((text) => ({ text })),
    ...sections.flatMap(({ name, rows }) => [
      { heading: name },
      { columns, rows: rows.map(({ bold, cells }) => ({ bold, cells: cells.map(printed) })) },
    ]),
  ];
}

const WRITERS = {
  // Japanese Excel needs the BOM. Only text is guarded against formulas, so that -5000 stays a number.
  csv: (ctx, table) =>
    stringify(
      sheetRows(table).map(({ cells }) => cells),
      {
        bom: true,
        record_delimiter: 'windows',
        cast: { string: (value) => ({ value, escape_formulas: true }) },
      },
    ),
  xlsx: (ctx, table) => ctx.workers.run(WRITE_SHEET, sheetRows(table)),
  pdf: (ctx, table) => renderPdf(ctx, { title: table.title, blocks: pdfBlocks(table), landscape: true }),
};

export async function writeYearlyFile(ctx, format, table) {
  return {
    fileName: exportFileName(table.title, format),
    mime: EXPORT_MIMES[format],
    bytes: Buffer.from(await WRITERS[format](ctx, table)),
  };
}
