import { groupBy } from '#common/collections.js';
import { totalsOf } from '#common/reportTotals.js';
import { monthsOfYear } from '#common/reportYear.js';
import {
  readLinesOf,
  resolveScope,
  selectPublished,
  selectReportable,
} from '../../models/publishedReports.js';
import { writeYearlyFile } from '../../printing/yearlyFiles.js';
import { layOutYear } from '../../printing/yearlyTable.js';

/** The year's reports, with their lines summed by category and label. */
async function readReports(ctx, actor, scope, year) {
  const heads = await selectPublished(ctx, actor, scope, monthsOfYear(year))
    .select(['id', 'propertyId', 'month', 'revision'])
    .execute();
  const item = ['reportId', 'revision', 'category', 'label'];
  const sums = await readLinesOf(ctx, heads, (query) =>
    (scope.roomId ? query.where('roomId', '=', scope.roomId) : query)
      .select(({ fn }) => [...item, fn.sum('amount').as('amount')])
      .groupBy(item),
  );
  const byReport = groupBy(sums, ({ reportId }) => reportId);
  return heads.map((head) => {
    const lines = (byReport.get(head.id) ?? []).filter(({ revision }) => revision === head.revision);
    return { ...head, lines, totals: totalsOf(lines) };
  });
}

/** Resolves to `{fileName, mime, bytes}`. */
export async function exportYear(ctx, actor, language, { year, format, ...asked }) {
  const scope = await resolveScope(ctx, actor, asked);
  const ledger = {
    properties: await selectReportable(ctx, actor, scope).execute(),
    reports: await readReports(ctx, actor, scope, year),
  };
  return writeYearlyFile(ctx, format, layOutYear(ledger, scope, year, language));
}
