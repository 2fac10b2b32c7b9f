import { unique } from '#common/collections.js';
import { CATEGORIES } from '#common/enums.js';
import { directionOf } from '#common/reportTotals.js';

const SHEET = 'sheet:';

/** `direction` is the side on which the file lists the item. A category from the other side makes it a refund. */
export function optionLabel(t, option, direction) {
  if (option.startsWith(SHEET)) return t('imports.onlySheet', { name: option.slice(SHEET.length) });
  if (!CATEGORIES.includes(option)) return t(`imports.options.${option}`);
  const side = directionOf(option);
  return t(direction && direction !== side ? 'imports.refundOf' : 'imports.categoryOption', {
    side: t(`terms.${side}`),
    category: t(`terms.category.${option}`),
  });
}

/** Oldest first. */
export const monthsOf = (reports) => unique(reports.map(({ month }) => month)).sort();

export const periodLabel = ({ t, month }, months) =>
  unique([months[0], months.at(-1)])
    .map(month)
    .join(t('imports.through'));

export const placeLabel = (t, { sheet, row }) =>
  t(sheet ? 'imports.sheetRow' : 'imports.row', { sheet, row });
