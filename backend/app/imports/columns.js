import { utils } from '@e965/xlsx';
import { unique } from '#common/collections.js';
import { CATEGORIES } from '#common/enums.js';
import { AMOUNT_ROLES, directionIn, isLargeUnit, isTotal, itemKeyOf, meaningOf, roleOf } from './words.js';

/** A table has at most one column of each. */
const SINGLE_ROLES = ['property', 'code', 'room', 'month', 'date', 'item', 'direction'];
const ANSWERS = ['ignore', ...SINGLE_ROLES, ...AMOUNT_ROLES, 'memo', ...CATEGORIES];
const DESCRIPTIONS = ['摘要', 'description'];

const holdsAmounts = ({ role }) => role === 'items' || AMOUNT_ROLES.includes(role);
const isFootnote = (cells) => cells.findIndex(Boolean) === cells.findLastIndex(Boolean);

/** True if a known heading cannot be taken at its word, because another column may hold the same figures. */
function clashes(column, columns) {
  const { role } = column;
  const has = (...roles) => columns.some((other) => roles.includes(other.role));
  if (role === 'memo') return false;
  // A column headed 合計金額 is the amount itself if there is no other.
  if (role === 'ignore') return isTotal(column.heading) && !has('items', ...AMOUNT_ROLES);
  if (role === 'items') return column.repeat > 0 || (has('item') && has(...AMOUNT_ROLES));
  if (AMOUNT_ROLES.includes(role) && has('items') && !has('item')) return true;
  if (role === 'amount' && has('income', 'expense')) return true;
  return columns.find((other) => other.role === role) !== column;
}

function settle(column, columns, { at, findings }) {
  if (column.role && !clashes(column, columns)) return column;
  const { heading, key, repeat, letter } = column;
  const answer = findings.ask(at, {
    code: column.role ? 'columnClash' : heading ? 'column' : 'unnamedColumn',
    subject: heading || letter,
    about: heading ? [key, repeat, column.direction] : [letter, at.sheet],
    options: ANSWERS,
    lasting: Boolean(heading),
  });
  return CATEGORIES.includes(answer)
    ? { ...column, role: 'items', category: answer }
    : { ...column, role: answer, answered: true };
}

/** A table with no column of items may name them under 区分, or like an account book under 摘要. */
function findItemNames(columns, body) {
  const namesItems = ({ index }) => {
    const words = unique(body.map((cells) => cells[index] ?? '')).filter((word) => !isTotal(word));
    return !words.some(directionIn) && words.some((word) => CATEGORIES.includes(meaningOf(itemKeyOf(word))));
  };
  return (
    columns.find((column) => column.role === 'direction' && namesItems(column)) ??
    columns.find(({ role, key }) => role === 'memo' && DESCRIPTIONS.includes(key))
  );
}

/**
 * Where each part of a line is, as `{property, room, …}` indexes with the lists `memos` and `amounts`.
 * Null while a column is in doubt, since every row would then be misread.
 */
export function readColumns({ rows, header, at }, findings) {
  const body = rows.slice(header.index + 1);
  const width = body.reduce((widest, cells) => Math.max(widest, cells.findLastIndex(Boolean) + 1), 0);
  const keys = Array.from({ length: width }, (_, index) => itemKeyOf(header.headings[index] ?? ''));
  const found = keys
    .map((key, index) => {
      const heading = header.headings[index] ?? '';
      const direction = header.directions[index];
      const repeat = keys.filter(
        (other, position) => position < index && other === key && header.directions[position] === direction,
      ).length;
      return {
        index,
        heading,
        key,
        repeat,
        direction,
        letter: utils.encode_col(index),
        role: roleOf(heading),
      };
    })
    .filter(({ index }) => body.some((cells) => cells[index]));

  // Figures in thousands are rounded, so no answer can turn them into yen.
  const largeUnit = rows
    .filter((cells, index) => index <= header.index + 1 || isFootnote(cells))
    .flat()
    .find(isLargeUnit);
  if (largeUnit) return findings.ask(at, { code: 'largeUnit', subject: largeUnit }) ?? null;

  const columns = found.map((column) => settle(column, found, { at, findings }));
  if (columns.some(({ role }) => !role)) return null;

  const layout = {
    memos: columns.filter(({ role }) => role === 'memo').map(({ index }) => index),
    amounts: columns.filter(holdsAmounts).map((column) => ({
      ...column,
      direction: ['income', 'expense'].includes(column.role) ? column.role : column.direction,
    })),
  };
  for (const role of SINGLE_ROLES) {
    const ofRole = columns.filter((column) => column.role === role);
    layout[role] = (ofRole.find(({ answered }) => answered) ?? ofRole[0])?.index;
  }
  if (layout.month !== undefined) layout.date = undefined;

  if (layout.item === undefined && !columns.some(({ role }) => role === 'items')) {
    layout.item = findItemNames(columns, body)?.index;
    layout.memos = layout.memos.filter((index) => index !== layout.item);
    if (layout.direction === layout.item) layout.direction = undefined;
  }

  const read = new Set([...SINGLE_ROLES.map((role) => layout[role]), ...layout.memos]);
  const unread = columns.filter((column) => !holdsAmounts(column) && !read.has(column.index));
  for (const { heading, letter } of unread) findings.putAside(at, 'column', { subject: heading || letter });
  layout.unread = unread.map(({ index }) => index);

  if (layout.amounts.length === 0) return findings.ask(at, { code: 'noAmounts', about: [at.sheet] }) ?? null;
  return layout;
}
