// Ways to rewrite the worked example's statement.
import * as XLSX from '@e965/xlsx';
import { HEADINGS, LINES } from './statements.js';

export const [PROPERTY, ROOM, MONTH, ITEM, AMOUNT, MEMO] = HEADINGS.keys();
export const STATEMENT = [HEADINGS, ...LINES];
export const isExpense = (line) => /管理|修繕/.test(line[ITEM]);
export const changing = (column, change) => [
  HEADINGS,
  ...LINES.map((line, index) => line.with(column, change(line[column], line, index))),
];
export const changingFirst = (column, value) =>
  changing(column, (old, line, index) => (index === 0 ? value : old));
export const without = (column) => STATEMENT.map((row) => row.toSpliced(column, 1));
export const grouped = changing(AMOUNT, (amount) => Number(amount).toLocaleString('en'));
export const writtenOnce = (name, line, index) => (LINES[index - 1]?.[PROPERTY] === name ? '' : name);

export function workbook(sheets, { merges = [], date1904 } = {}) {
  const book = Object.assign(XLSX.utils.book_new(), { Workbook: { WBProps: { date1904 } } });
  for (const [name, rows] of Object.entries(sheets))
    XLSX.utils.book_append_sheet(
      book,
      { ...XLSX.utils.aoa_to_sheet(rows), '!merges': merges.map(XLSX.utils.decode_range) },
      name,
    );
  return XLSX.write(book, { type: 'buffer' });
}

export const RENT_ROLL = [
  ['2025年3月分'],
  ['物件名', '号室', '収入', '', '', '支出', '', '差引'],
  ['', '', '家賃', '管理費', '礼金', '管理費', '修繕費', ''],
  ['さくらハイツ', '101', 80000, 5000, '-', '', '', 85000],
  ['', '102', 60000, 0, 70000, '', '', 130000],
  ['', '共用部', '', '', '', 8250, 33000, -41250],
  ['', '小計', 140000, 5000, 70000, 8250, 33000, 173750],
  ['メゾン髙橋', '201', 100000, '', '', '', '', 100000],
  ['', '共用部', '', '', '', '', 250000, -250000],
  ['', '', 240000, 5000, 70000, 8250, 283000, 23750],
];
