import writeExcelFile from 'write-excel-file/node';

const NAME_WIDTHS = [24, 16, 18];
const AMOUNT_WIDTH = 13;

const cellOf = (value, bold) =>
  value === null
    ? null
    : {
        value,
        ...(typeof value === 'number' ? { type: Number, format: '#,##0' } : { type: String }),
        ...(bold && { fontWeight: 'bold' }),
      };

/** The bytes of a workbook, from rows of `{cells, bold?}`. Text is typed as text, so it is never a formula. */
export default function writeYearlySheet(rows) {
  return writeExcelFile(
    rows.map(({ cells, bold }) => cells.map((value) => cellOf(value, bold))),
    {
      columns: rows[0].cells.map((_, index) => ({ width: NAME_WIDTHS[index] ?? AMOUNT_WIDTH })),
      stickyRowsCount: 1,
      stickyColumnsCount: NAME_WIDTHS.length,
    },
  ).toBuffer();
}
