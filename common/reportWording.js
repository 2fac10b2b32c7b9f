// How the app and the exports say that reports are missing.
import { formatShortMonth } from './format.js';

/** The names of the properties that a month lacks. Past `limit`, the rest are counted. */
export function describeMissing(t, { missing }, limit = Infinity) {
  const names = missing.slice(0, limit).map(({ name }) => name);
  if (missing.length > limit) names.push(t('coverage.more', { number: missing.length - limit }));
  return t('coverage.missing', { names: names.join(t('coverage.and')) });
}

/** One sentence for a year's months without a report, and one for each partly reported month. */
export function describeGaps(t, { unreported, partial }, language, limit) {
  const nameOf = ({ month }) => formatShortMonth(month, language);
  const sentences = partial.map((month) =>
    t('coverage.partialMonth', {
      month: nameOf(month),
      partly: describePartial(t, month),
      missing: describeMissing(t, month, limit),
    }),
  );
  if (unreported.length === 0) return sentences;
  return [t('coverage.unreported', { months: unreported.map(nameOf).join(t('coverage.and')) }), ...sentences];
}

export const describePartial = (t, { reported, expected }) => t('coverage.partly', { reported, expected });
