import { monthsEndingAt, tokyoDay, tokyoMonth } from '#common/calendar.js';
import { sumTotals } from '#common/reportTotals.js';
import { selectPublished } from '../../models/publishedReports.js';
import { withLines } from '../../models/reportWrites.js';
import { findVisible, visible } from '../../models/visibility.js';

/** Over the last 12 months, as far as they are published; the current one seldom is. Null if there are none. */
async function recentResults(ctx, actor, request) {
  const months = monthsEndingAt(tokyoMonth(), 13);
  const published = await selectPublished(ctx, actor, request, months)
    .select(['month', 'income', 'expense', 'categories'])
    .execute();
  const hasCurrent = published.some(({ month }) => month === months.at(-1));
  const reports = published.filter(({ month }) => !hasCurrent || month !== months[0]);
  if (reports.length === 0) return null;
  return {
    months: reports.length,
    averageNet: Math.round(sumTotals(reports).net / reports.length),
    repairs: reports.reduce((sum, { categories }) => sum + (JSON.parse(categories).repair ?? 0), 0),
  };
}

/** The last contract is the last to start by the day of the request, which leaves out the applicant's own. */
async function roomRents(ctx, actor, { roomId, createdAt }) {
  const room = await findVisible(ctx, actor, 'rooms', roomId);
  const contract = await visible(ctx, actor, 'contracts')
    .select('rent')
    .where('roomId', '=', roomId)
    .where('startDate', '<=', tokyoDay(createdAt))
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { askingRent: room.rent, lastRent: contract?.rent ?? null };
}

const billedLines = (ctx, actor, request) =>
  withLines(selectPublished(ctx, actor, request))
    .select(['reports.month', 'reportLines.position', 'reportLines.label', 'reportLines.amount'])
    .where('reportLines.requestId', '=', request.id)
    .orderBy('reports.month')
    .orderBy('reportLines.position')
    .execute();

/** What to weigh a request against, and the published lines that bill it. */
export async function readRequestFigures(ctx, actor, id) {
  const request = await findVisible(ctx, actor, 'requests', id);
  const { type, roomId } = request;
  return {
    property: type === 'occupancy_application' ? null : await recentResults(ctx, actor, request),
    room: type === 'occupancy_application' && roomId ? await roomRents(ctx, actor, request) : null,
    billed: await billedLines(ctx, actor, request),
  };
}
