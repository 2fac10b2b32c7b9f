// Gives each row below the headings its own words, undoing merged cells, ditto marks and names written once.
import { directionIn, isDash, isDitto, isTotal, keyOf, looksLikeRoom } from './words.js';

const PARTS = ['property', 'code', 'room', 'month', 'date', 'item', 'direction'];

/** What a file saved from merged cells writes only on a block's first row. */
const BLOCK_PARTS = ['property', 'code', 'month', 'date'];

/** Amounts are left out: a merged amount counts once. */
function spreadMerges({ rows, merges, header }, layout) {
  const columns = new Set([...PARTS.map((part) => layout[part]), ...layout.memos]);
  for (const { s: start, e: end } of merges) {
    if (start.r <= header.index || !columns.has(start.c)) continue;
    for (const cells of rows.slice(start.r + 1, end.r + 1)) cells[start.c] = rows[start.r][start.c];
  }
}

function totalLabelOf(row, cells, layout, directory) {
  const others = row.item || row.room ? [] : [...layout.memos, ...layout.unread].map((index) => cells[index]);
  const property = row.property && isTotal(row.property) && !directory.hasName(row.property) && row.property;
  return (
    [row.item, row.room, row.month, row.date, row.code, row.direction, ...others].find(
      (text) => text && isTotal(text),
    ) ?? property
  );
}

/** True if a column is written only where it changes. One stray blank does not show that. */
function isWrittenOnce(rows, part) {
  const lines = rows.filter(({ total, hasAmounts }) => hasAmounts && !total);
  const repeats = (row, index) => row[part] && row[part] === lines[index - 1]?.[part];
  return lines.filter((row) => !row[part]).length > 1 && !lines.some(repeats);
}

function carryDown(rows, layout) {
  const parts = BLOCK_PARTS.filter((part) => layout[part] !== undefined && isWrittenOnce(rows, part));
  let above;
  for (const row of rows) {
    if (row.startsSection) continue;
    if (row.total || row.isHeader) {
      // A subtotal of income is followed by the same property's expenses.
      if (!/収入|入金|income/i.test(row.total)) above = undefined;
      continue;
    }
    for (const part of PARTS) if (above && isDitto(row[part])) row[part] = above[part];
    // A row of bare figures may be a total, so it takes nothing from above.
    if (above && !row.property && !row.code && (row.room || row.item || row.memo)) {
      for (const part of parts) row[part] ||= above[part];
      row.roomAbove = parts.length > 0 && !row.room ? above.room || above.roomAbove : '';
    }
    if (row.hasAmounts || row.property || row.code) above = row;
  }
}

/** A row that says only 支出の部 gives the direction of those below, up to that side's total or any other words. */
function markSections(rows) {
  let section;
  for (const row of rows) {
    if (row.total) {
      if (directionIn(row.total)) section = undefined;
    } else if (!row.hasAmounts) {
      const words = row.cells.filter(Boolean);
      const named = words.length === 1 ? directionIn(words[0]) : undefined;
      row.startsSection = Boolean(named);
      if (!looksLikeRoom(row.room)) section = named;
    }
    row.section = section;
  }
}

/** Rows that are not empty, as `{at, cells, property, room, …, memo, hasAmounts, total, isHeader, section}`. */
export function readRows(table, layout, directory) {
  spreadMerges(table, layout);
  const { header } = table;
  const repeatsHeading = (cells, { index, heading }) =>
    cells[index]?.length === heading.length && heading && keyOf(cells[index]) === keyOf(heading);

  const rows = table.rows.flatMap((cells, index) => {
    if (index <= header.index || !cells.some(Boolean)) return [];
    const row = { at: { ...table.at, row: index + 1 }, cells };
    for (const part of PARTS) row[part] = cells[layout[part]] ?? '';
    row.memo = layout.memos
      .map((column) => cells[column])
      .filter(Boolean)
      .join(' ');
    row.hasAmounts = layout.amounts.some(({ index: column }) => cells[column] && !isDash(cells[column]));
    row.isHeader = layout.amounts.every((column) => repeatsHeading(cells, column));
    row.total = totalLabelOf(row, cells, layout, directory);
    return row;
  });
  markSections(rows);
  carryDown(rows, layout);
  return rows;
}
