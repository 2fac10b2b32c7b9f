// Which properties a month should have a report for. A property here has `createdAt`, `archivedAt`, and its
// first and last published months, which are null before its first report.
import { tokyoMonth } from './calendar.js';

export function isExpected({ createdAt, archivedAt, firstMonth, lastMonth }, month) {
  if (archivedAt && (!lastMonth || lastMonth < month)) return false;
  return (Boolean(firstMonth) && firstMonth <= month) || tokyoMonth(createdAt) <= month;
}

/** `{reported, expected, missing: [{id, name}]}`, given the ids of the properties that have a report. */
export function coverageOf(properties, month, reportedIds) {
  const reported = new Set(reportedIds);
  const missing = properties
    .filter((property) => !reported.has(property.id) && isExpected(property, month))
    .map(({ id, name }) => ({ id, name }));
  return { reported: reported.size, expected: reported.size + missing.length, missing };
}

export const isPartial = ({ reported, expected }) => reported > 0 && reported < expected;

/** The first and last published months among `properties`; undefined if there are none. */
export function publishedSpan(properties) {
  const months = properties.flatMap(({ firstMonth, lastMonth }) =>
    firstMonth ? [firstMonth, lastMonth] : [],
  );
  months.sort();
  return { first: months[0], last: months.at(-1) };
}
