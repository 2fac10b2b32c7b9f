// Runs in a worker: a workbook with a row for every room and building, and a column for every category.
import writeExcelFile from 'write-excel-file/node';
import { CATEGORIES } from '#common/enums.js';
import { translator } from '../support/translate.js';

const PLACE_WIDTHS = { code: 14, property: 30, room: 16, month: 10 };

export default function writeTemplate({ properties, month, language }) {
  const t = translator(language);
  const headings = [
    ...Object.keys(PLACE_WIDTHS).map((role) => t(`imports.heading.${role}`)),
    ...CATEGORIES.map((category) => t(`terms.category.${category}`)),
    t('imports.heading.memo'),
  ];
  const text = (value) => ({ value, type: String, format: '@' });
  const rows = properties.flatMap(({ code, name, rooms }) =>
    [...JSON.parse(rooms).map(({ label }) => label), t('terms.wholeBuilding')].map((room) =>
      [code ?? '', name, room, month].map(text),
    ),
  );
  return writeExcelFile([headings.map((value) => ({ value, fontWeight: 'bold' })), ...rows], {
    columns: headings.map((_, index) => ({ width: Object.values(PLACE_WIDTHS)[index] ?? 16 })),
    stickyRowsCount: 1,
  }).toBuffer();
}
