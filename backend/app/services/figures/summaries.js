// A month's figures from the totals stored at publication. Only Room scope reads lines.
import { sql } from 'kysely';
import { monthsEndingAt } from '#common/calendar.js';
import { groupBy } from '#common/collections.js';
import { coverageOf } from '#common/reportCoverage.js';
import { CHART_MONTHS } from '#common/reportScope.js';
import { categoriesOf, sumTotals, totalsOf } from '#common/reportTotals.js';
import { resolveScope, selectPublished, selectReportable } from '../../models/publishedReports.js';
import { among } from '../../models/rows.js';
import { visible } from '../../models/visibility.js';

const byMonth = (rows) => groupBy(rows, ({ month }) => month);

const joined = (column) => sql`string_agg(${sql.ref(column)}, ',')`.as(column);

/** `{category, amount}` over a list of reports' stored `categories`. */
function sumCategories(list) {
  const sums = {};
  for (const stored of list)
    for (const category in stored) sums[category] = (sums[category] ?? 0) + stored[category];
  return Object.entries(sums).map(([category, amount]) => ({ category, amount }));
}

async function storedFigures(ctx, actor, scope, months) {
  const sums = await selectPublished(ctx, actor, scope, months)
    .select(({ fn }) => ['month', fn.sum('income').as('income'), fn.sum('expense').as('expense')])
    .groupBy('month')
    .execute();
  // One row, which is read in half the time of a row for each property.
  const { propertyId, categories } = await selectPublished(ctx, actor, scope)
    .select([joined('propertyId'), joined('categories')])
    .where('month', '=', months.at(-1))
    .executeTakeFirstOrThrow();
  const monthly = byMonth(sums);
  return {
    totalsIn: (month) => sumTotals(monthly.get(month) ?? []),
    amounts: sumCategories(JSON.parse(`[${categories ?? ''}]`)),
    reportedIds: propertyId?.split(',') ?? [],
  };
}

async function roomFigures(ctx, actor, scope, months) {
  // A published month without lines for the room still gives a row, so that it reads 0 and not "No report".
  const rows = await selectPublished(ctx, actor, scope, months)
    .leftJoin('reportLines as lines', (join) =>
      join
        .on('lines.roomId', '=', scope.roomId)
        .onRef('lines.month', '=', 'reports.month')
        .onRef('lines.reportId', '=', 'reports.id')
        .onRef('lines.revision', '=', 'reports.revision'),
    )
    .select(['reports.month', 'lines.category', 'lines.amount'])
    .execute();
  const monthly = byMonth(rows);
  const linesIn = (month) => monthly.get(month)?.filter(({ category }) => category);
  const amounts = linesIn(months.at(-1));
  return {
    totalsIn: (month) => (monthly.has(month) ? totalsOf(linesIn(month)) : null),
    amounts: amounts ?? [],
    reportedIds: amounts ? [scope.propertyId] : [],
  };
}

async function countProperties(ctx, actor, { ownerId, propertyId }) {
  if (propertyId) return 1;
  const { count } = await visible(ctx, actor, 'properties', ownerId)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** A month's coverage. Only properties without a report need to be read, and usually there are none. */
export async function readCoverage(ctx, actor, scope, month, reportedIds) {
  if (reportedIds.length === (await countProperties(ctx, actor, scope)))
    return coverageOf([], month, reportedIds);
  const unreported = await selectReportable(ctx, actor, scope)
    .where((eb) => eb.not(among(ctx, 'properties.id', reportedIds)))
    .execute();
  return coverageOf(unreported, month, reportedIds);
}

export async function readSummary(ctx, actor, { month, ...asked }) {
  const scope = await resolveScope(ctx, actor, asked);
  const months = monthsEndingAt(month, CHART_MONTHS);
  const readFigures = scope.roomId ? roomFigures : storedFigures;
  const { totalsIn, amounts, reportedIds } = await readFigures(ctx, actor, scope, months);
  return {
    month,
    totals: totalsIn(month),
    categories: categoriesOf(amounts),
    series: months.map((each) => ({ month: each, totals: totalsIn(each) })),
    ...(await readCoverage(ctx, actor, scope, month, reportedIds)),
  };
}
