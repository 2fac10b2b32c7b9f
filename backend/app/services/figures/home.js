import { sumTotals } from '#common/reportTotals.js';
import { selectPublished } from '../../models/publishedReports.js';
import { SIDES } from '../../models/threads.js';
import { visible } from '../../models/visibility.js';
import { readCoverage } from './summaries.js';

async function readLatest(ctx, actor, scope) {
  const published = selectPublished(ctx, actor, scope);
  const reports = await published
    .select(['month', 'propertyId', 'income', 'expense'])
    .where('month', '=', published.select('month').orderBy('month', 'desc').limit(1))
    .execute();
  if (reports.length === 0) return null;
  const [{ month }] = reports;
  const reportedIds = reports.map(({ propertyId }) => propertyId);
  return { month, ...sumTotals(reports), ...(await readCoverage(ctx, actor, scope, month, reportedIds)) };
}

/** What needs attention, and an owner's latest month. A manager gets the company's counts, or one owner's page. */
export async function readHome(ctx, actor, { ownerId }) {
  const { unread, pendingRequests } = await ctx.db
    .selectNoFrom(({ fn }) => [
      visible(ctx, actor, 'threads', ownerId).select(fn.sum(SIDES[actor.role].unread).as('sum')).as('unread'),
      visible(ctx, actor, 'requests', ownerId)
        .select(fn.countAll().as('count'))
        .where('status', '=', 'pending')
        .as('pendingRequests'),
    ])
    .executeTakeFirstOrThrow();
  const latest = actor.role === 'owner' || ownerId ? await readLatest(ctx, actor, { ownerId }) : null;
  return { unread: unread ?? 0, pendingRequests, latest };
}
