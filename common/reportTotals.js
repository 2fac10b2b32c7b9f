import { CATEGORIES, INCOME_CATEGORIES } from './enums.js';

export const DIRECTIONS = ['income', 'expense'];
export const FIGURES = [...DIRECTIONS, 'net'];

export const directionOf = (category) => (INCOME_CATEGORIES.includes(category) ? 'income' : 'expense');

/** `{income, expense, net}` of anything with a category and an amount. */
export function totalsOf(lines) {
  const sums = { income: 0, expense: 0 };
  for (const { category, amount } of lines) sums[directionOf(category)] += amount;
  return { ...sums, net: sums.income - sums.expense };
}

/** `{category, direction, amount}` for each category that has lines, income first. */
export function categoriesOf(lines) {
  const sums = new Map();
  for (const { category, amount } of lines) sums.set(category, (sums.get(category) ?? 0) + amount);
  return CATEGORIES.filter((category) => sums.has(category)).map((category) => ({
    category,
    direction: directionOf(category),
    amount: sums.get(category),
  }));
}

/** The sum of some `{income, expense}`. Null, which reads "No report", if there are none. */
export function sumTotals(parts) {
  if (parts.length === 0) return null;
  const [income, expense] = DIRECTIONS.map((side) => parts.reduce((sum, part) => sum + part[side], 0));
  return { income, expense, net: income - expense };
}

export const sumAmounts = (lines) => lines.reduce((sum, { amount }) => sum + amount, 0);
