// Reads one part of a line. Each gives its value, SKIP if the manager left it out, or undefined after asking.
import { CATEGORIES } from '#common/enums.js';
import { directionOf } from '#common/reportTotals.js';
import { month as monthRule } from '#common/schemas/fields.js';
import { parseYen } from '#common/yen.js';
import { SKIP } from './findings.js';
import { directionIn, isDash, isUnearned, itemKeyOf, keyOf, meaningOf } from './words.js';

export const NEITHER = 'neither';
export const AS_REFUND = 'asRefund';
const AS_WRITTEN = 'asWritten';

export const askForMonth = (findings, at, question) =>
  findings.ask(at, { input: 'month', accept: (answer) => monthRule.safeParse(answer).success, ...question });

/** True where 80,000 was written without quotes, so that its comma split it over two cells. */
function isSplit({ cells }, { index }, { header, layout }) {
  const next = cells[index + 1] ?? '';
  if (!/^\D?\d{1,3}$/.test(cells[index]) || !/^\d{3}円?$/.test(next)) return false;
  return next.startsWith('0') || cells.length > header.headings.length || layout.memos.includes(index + 1);
}

/** Gives null for a cell with no amount. */
export function readAmount(row, column, table, findings) {
  const text = row.cells[column.index];
  if (!text || isDash(text)) return null;
  const split = isSplit(row, column, table);
  const amount = split ? null : parseYen(text);
  if (amount !== null) return amount;
  const answer = findings.ask(row.at, {
    code: split ? 'splitAmount' : 'amount',
    subject: split ? `${text},${row.cells[column.index + 1]}` : text,
    about: [row.at, column.index],
    values: { column: column.heading },
    // Every later cell of a split row is in the wrong column, so only the file can put it right.
    ...(!split && { input: 'amount', options: [SKIP], accept: (typed) => parseYen(typed) !== null }),
  });
  return answer === undefined || answer === SKIP ? answer : parseYen(answer);
}

/** Under 区分, an office may write the direction itself or a category such as 修繕費. */
function directionNamed(word) {
  const meaning = meaningOf(itemKeyOf(word));
  return CATEGORIES.includes(meaning) ? directionOf(meaning) : directionIn(word);
}

/** The direction that an amount's column, its row or its section states, if any. */
export const statedDirection = (row, column) =>
  column.direction ?? (row.direction ? directionNamed(row.direction) : undefined) ?? row.section;

/**
 * Gives AS_REFUND or another way to count an amount. A row may qualify it with a word, such as 返金 or 預り金 in place
 * of a direction, or 空室 beside a rent that nobody paid.
 */
export function readMark(row, { unread, memos }, isReceipt, findings) {
  const ask = (subject, options) =>
    findings.ask(row.at, { code: 'marked', subject, about: [keyOf(subject)], options, lasting: true });
  const word = row.direction;
  if (word && !isDash(word) && !directionNamed(word) && typeof meaningOf(itemKeyOf(word)) !== 'object')
    return ask(word, [AS_WRITTEN, AS_REFUND, SKIP]);
  const column = isReceipt
    ? [...unread, ...memos].find((index) => isUnearned(row.cells[index] ?? ''))
    : undefined;
  return column === undefined ? AS_WRITTEN : ask(row.cells[column], [AS_WRITTEN, SKIP]);
}

/** Gives a category, or NEITHER. */
export function readCategory(row, text, { direction, inRoom }, findings) {
  const key = itemKeyOf(text);
  const meaning = meaningOf(key);
  const eitherWay = typeof meaning === 'object';
  if (meaning === NEITHER) return NEITHER;
  if (eitherWay && direction) return meaning[direction];
  if (meaning && !eitherWay && (!direction || direction === directionOf(meaning))) return meaning;

  const question = { subject: text, options: [...CATEGORIES, NEITHER], direction, lasting: true };
  if (!text)
    return findings.ask(row.at, { ...question, code: 'noItem', about: [row.at, direction], lasting: false });
  // One office's 管理費 is often income on a room's row and an expense on the building's.
  if (eitherWay)
    return findings.ask(row.at, {
      ...question,
      code: inRoom ? 'eitherInRoom' : 'eitherInBuilding',
      about: [key],
    });
  const code = meaning ? { income: 'expenseAsIncome', expense: 'incomeAsExpense' }[direction] : 'item';
  return findings.ask(row.at, { ...question, code, about: [key, direction] });
}
