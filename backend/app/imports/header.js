import { parseYen } from '#common/yen.js';
import { directionIn, roleOf } from './words.js';

/** How far down a sheet its headings may be. */
const SEARCHED_ROWS = 50;

const isWordsOnly = (cells) => cells.every((cell) => parseYen(cell) === null);

/** A heading that is merged down over two rows is written only in the upper one. */
const headingsOf = (cells, above = []) =>
  Array.from(
    { length: Math.max(cells.length, above.length) },
    (_, index) => cells[index] || (above[index] && roleOf(above[index]) ? above[index] : ''),
  );

/** Each column's direction, where the row above the headings groups them under both 収入 and 支出. */
function groupDirections(headings, above = []) {
  if (new Set(above.map(directionIn).filter(Boolean)).size < 2) return [];
  let direction;
  return headings.map((_, index) => (direction = above[index] ? directionIn(above[index]) : direction));
}

function headerAt(rows, index) {
  const headings = headingsOf(rows[index], rows[index - 1]);
  return { index, headings, directions: groupDirections(headings, rows[index - 1]) };
}

const candidatesIn = (rows) =>
  rows
    .slice(0, SEARCHED_ROWS)
    .flatMap((cells, index) => (cells.some(Boolean) && isWordsOnly(cells) ? headerAt(rows, index) : []));

/** The row with the most known headings, as `{index, headings, directions}`; or undefined. */
export function findKnownHeader(rows) {
  const candidates = candidatesIn(rows);
  const scores = candidates.map(({ headings }) => headings.filter(roleOf).length);
  const best = Math.max(2, ...scores);
  return candidates[scores.indexOf(best)];
}

/** The widest row of words, for a file whose headings are all the company's own. */
export function findAnyHeader(rows) {
  const candidates = candidatesIn(rows);
  const widths = candidates.map(({ headings }) => headings.filter(Boolean).length);
  return candidates[widths.indexOf(Math.max(3, ...widths))];
}
