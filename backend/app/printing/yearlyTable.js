import { groupBy } from '#common/collections.js';
import { formatShortMonth } from '#common/format.js';
import { describeGaps } from '#common/reportWording.js';
import { DIRECTIONS } from '#common/reportTotals.js';
import { monthsOfYear, yearOf } from '#common/reportYear.js';
import { translator } from '../support/translate.js';

/** Rows of `{bold?, cells}`: two names, twelve months and the year. Amounts are numbers. */
function rowsOf(t, { months, totals, categories }) {
  const amountOf = (sums, figure) => sums?.[figure] ?? t('terms.noReport');
  const totalRow = (figure) => ({
    bold: true,
    cells: [
      t(`yearly.${figure}`),
      null,
      ...months.map((month) => amountOf(month.totals, figure)),
      amountOf(totals, figure),
    ],
  });
  const itemRows = (side) =>
    categories
      .filter(({ direction }) => direction === side)
      .flatMap(({ category, items }) =>
        items.map(({ label, amounts, amount }) => ({
          cells: [t(`terms.category.${category}`), label || null, ...amounts, amount],
        })),
      );
  return [...DIRECTIONS.flatMap((side) => [...itemRows(side), totalRow(side)]), totalRow('net')];
}

/** The yearly export in any format: `{title, propertyHeading, headings, sections: [{name, rows}], notes}`. */
export function layOutYear(ledger, { propertyId, roomLabel }, year, language) {
  const t = translator(language);
  const whole = yearOf(ledger, year);
  const byProperty = groupBy(ledger.reports, (report) => report.propertyId);
  const missing = new Set(whole.months.flatMap((month) => month.missing.map(({ id }) => id)));
  const sections = ledger.properties
    .filter(({ id }) => propertyId || byProperty.has(id) || missing.has(id))
    .map((property) => ({
      name: roomLabel ? `${property.name} ${roomLabel}` : property.name,
      rows: rowsOf(t, yearOf({ properties: [property], reports: byProperty.get(property.id) ?? [] }, year)),
    }));
  const name = propertyId ? sections[0].name : t('terms.allProperties');
  return {
    title: t('yearly.fileName', { year, name }),
    propertyHeading: t('yearly.property'),
    headings: [
      t('yearly.category'),
      t('yearly.label'),
      ...monthsOfYear(year).map((month) => formatShortMonth(month, language)),
      t('yearly.total'),
    ],
    sections: sections.length === 1 ? sections : [{ name, rows: rowsOf(t, whole) }, ...sections],
    notes: [...describeGaps(t, whole.gaps, language), t('yearly.leftOut')],
  };
}
