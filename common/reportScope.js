// What a scope comes to. A ledger is `{properties, reports}`, where a published report is
// `{propertyId, month, totals, lines}`. A scope is `{propertyId?, roomId?}`; a room comes with its property.
import { monthsEndingAt, shiftMonth } from './calendar.js';
import { groupBy, indexBy } from './collections.js';
import { coverageOf, isExpected } from './reportCoverage.js';
import { categoriesOf, sumAmounts, sumTotals, totalsOf } from './reportTotals.js';

export const CHART_MONTHS = 12;

function forRoom(report, roomId) {
  const lines = report.lines.filter((line) => line.roomId === roomId);
  return { ...report, lines, totals: totalsOf(lines) };
}

/** The part of a ledger that lies in a scope. */
export function narrow(ledger, { propertyId, roomId }) {
  if (!propertyId) return ledger;
  const reports = ledger.reports.filter((report) => report.propertyId === propertyId);
  return {
    properties: ledger.properties.filter(({ id }) => id === propertyId),
    reports: roomId ? reports.map((report) => forRoom(report, roomId)) : reports,
  };
}

/** Each of `months` as `{month, reports, totals, reported, expected, missing}`. */
export function monthsOf({ properties, reports }, months) {
  const byMonth = groupBy(reports, ({ month }) => month);
  return months.map((month) => {
    const published = byMonth.get(month) ?? [];
    const reportedIds = published.map(({ propertyId }) => propertyId);
    return {
      month,
      reports: published,
      totals: sumTotals(published.map(({ totals }) => totals)),
      ...coverageOf(properties, month, reportedIds),
    };
  });
}

/** Months compare only if the same properties reported in both; otherwise a missing report would read as a fall. */
function compare(earlier, current) {
  const ids = new Set(current.reports.map(({ propertyId }) => propertyId));
  const comparable =
    earlier.reported === current.reported && earlier.reports.every(({ propertyId }) => ids.has(propertyId));
  return { reported: earlier.reported, totals: comparable ? earlier.totals : null };
}

/** A month with its categories, the chart's series, and the two months that it is set beside. */
export function summaryOf(ledger, month) {
  const series = monthsOf(ledger, monthsEndingAt(month, CHART_MONTHS));
  const [previous, current] = series.slice(-2);
  const [yearBefore] = monthsOf(ledger, [shiftMonth(month, -12)]);
  return {
    ...current,
    categories: categoriesOf(current.reports.flatMap(({ lines }) => lines)),
    series,
    comparisons: { lastMonth: compare(previous, current), lastYear: compare(yearBefore, current) },
  };
}

/** `{property, report}` for each property that has a report for the month or should have. */
export function splitByProperty(properties, { month, reports }) {
  const byProperty = indexBy(reports, ({ propertyId }) => propertyId);
  return properties
    .map((property) => ({ property, report: byProperty.get(property.id) }))
    .filter(({ property, report }) => report || isExpected(property, month));
}

/** What has been billed for one of a ledger's requests, up to and including `month`. */
export const billedUpTo = ({ billed }, month) => sumAmounts(billed.filter((each) => each.month <= month));

/** `{room, totals}` for each room, and last for the whole building, whose `room` is null. They sum to the report. */
export function splitByRoom(rooms, lines) {
  const byRoom = groupBy(lines, ({ roomId }) => roomId ?? null);
  return [...rooms.filter(({ id, archivedAt }) => !archivedAt || byRoom.has(id)), null].map((room) => ({
    room,
    totals: totalsOf(byRoom.get(room?.id ?? null) ?? []),
  }));
}
