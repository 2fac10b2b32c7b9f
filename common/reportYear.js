// January to December of a ledger, for the yearly view and its exports.
import { monthsEndingAt } from './calendar.js';
import { groupBy } from './collections.js';
import { savedName } from './files.js';
import { monthsOf } from './reportScope.js';
import { categoriesOf, sumAmounts, sumTotals } from './reportTotals.js';
import { compareNames } from './text.js';

export const EXPORT_MIMES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

export const exportFileName = (title, format) => savedName(`${title}.${format}`);

export const monthsOfYear = (year) => monthsEndingAt(`${year}-12`, 12);

/** One category's labels, each with its twelve `amounts`. A month without such a line is null. */
function itemsOf(category, monthlyLines) {
  const items = new Map();
  monthlyLines.forEach((byCategory, index) => {
    for (const [label, lines] of groupBy(byCategory.get(category) ?? [], (line) => line.label ?? '')) {
      if (!items.has(label)) items.set(label, { label, amount: 0, amounts: monthlyLines.map(() => null) });
      const item = items.get(label);
      item.amounts[index] = sumAmounts(lines);
      item.amount += item.amounts[index];
    }
  });
  return [...items.values()].sort((a, b) => compareNames(a.label, b.label));
}

/** `{months, totals, categories, gaps}`. `gaps` are the months with no report, or without all of them. */
export function yearOf(ledger, year) {
  const months = monthsOf(ledger, monthsOfYear(year));
  const lines = months.map(({ reports }) => reports.flatMap((report) => report.lines));
  const monthlyLines = lines.map((ofMonth) => groupBy(ofMonth, ({ category }) => category));
  return {
    months,
    totals: sumTotals(months.flatMap(({ totals }) => totals ?? [])),
    categories: categoriesOf(lines.flat()).map((sum) => ({
      ...sum,
      items: itemsOf(sum.category, monthlyLines),
    })),
    gaps: {
      unreported: months.filter(({ totals }) => !totals),
      partial: months.filter(({ totals, missing }) => totals && missing.length > 0),
    },
  };
}
