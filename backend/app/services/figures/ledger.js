// What the app keeps, so that it can show any scope and month of one owner without asking again.
import { createHash } from 'node:crypto';
import { groupBy, pick } from '#common/collections.js';
import { correctionOf } from '#common/reportChanges.js';
import { packReports } from '#common/reportPacking.js';
import { monthsOfYear } from '#common/reportYear.js';
import { DETAILS } from '#common/schemas/reports.js';
import { readLinesOf, selectPublished, selectReportable } from '../../models/publishedReports.js';
import { LINE_COLUMNS } from '../../models/reportWrites.js';
import { among } from '../../models/rows.js';
import { visible } from '../../models/visibility.js';
import { invalidField } from '../../support/refusal.js';

const LINE = ['reportId', 'revision', ...LINE_COLUMNS];

function oneOwner(actor, ownerId) {
  if (actor.role === 'manager' && !ownerId) throw invalidField('ownerId', 'required');
  return { ownerId };
}

/** Every property that the owner has had, with its rooms. */
export async function readLedgerIndex(ctx, actor, { ownerId }) {
  const properties = await selectReportable(ctx, actor, oneOwner(actor, ownerId)).execute();
  const rooms = await visible(ctx, actor, 'rooms', ownerId)
    .select(['id', 'propertyId', 'label', 'archivedAt'])
    .orderBy('sortKey')
    .execute();
  const byProperty = groupBy(rooms, ({ propertyId }) => propertyId);
  const roomsOf = (id) =>
    (byProperty.get(id) ?? []).map((room) => ({
      id: room.id,
      label: room.label,
      archivedAt: room.archivedAt ?? undefined,
    }));
  return { properties: properties.map((property) => ({ ...property, rooms: roomsOf(property.id) })) };
}

async function readRevisions(ctx, reports) {
  const corrected = reports.filter(({ revision }) => revision > 1).map(({ id }) => id);
  const revisions = await ctx.db
    .selectFrom('reportRevisions')
    .select(['reportId', 'reason', 'publishedAt', ...DETAILS])
    .where(among(ctx, 'reportId', corrected))
    .orderBy('revision')
    .execute();
  return groupBy(revisions, ({ reportId }) => reportId);
}

/** The report with its latest lines, and its corrections, newest first. */
function withHistory(report, everyLine = [], revisions = []) {
  const byRevision = groupBy(everyLine, ({ revision }) => revision);
  const history = revisions
    .slice(0, report.revision)
    .map((revision, index) => ({ ...revision, lines: byRevision.get(index + 1) ?? [] }));
  return {
    ...report,
    lines: byRevision.get(report.revision) ?? [],
    corrections: history
      .slice(1)
      .map((after, index) => correctionOf(history[index], after))
      .reverse(),
  };
}

/** The requests that a year's reports bill. Each has `billed`: its sum in every month up to the year's end. */
async function readBilledRequests(ctx, actor, ownerId, year) {
  const months = monthsOfYear(year);
  const columns = ['requests.id', 'requests.title', 'requests.amount', 'reports.month'];
  // A cross join makes SQLite start from the requests, which are far fewer than the lines.
  const sums = await visible(ctx, actor, 'requests', ownerId)
    .crossJoin('reportLines')
    .crossJoin('reports')
    .whereRef('reportLines.requestId', '=', 'requests.id')
    .whereRef('reports.id', '=', 'reportLines.reportId')
    .whereRef('reports.revision', '=', 'reportLines.revision')
    .where('reports.status', '=', 'published')
    .where('reports.month', '<=', months.at(-1))
    .select(columns)
    .select(({ fn }) => fn.sum('reportLines.amount').as('sum'))
    .groupBy(columns)
    .orderBy('requests.id')
    .orderBy('reports.month')
    .execute();
  return [...groupBy(sums, ({ id }) => id).values()]
    .filter((ofRequest) => ofRequest.at(-1).month >= months[0])
    .map((ofRequest) => ({
      ...pick(ofRequest[0], ['id', 'title', 'amount']),
      billed: ofRequest.map(({ month, sum }) => ({ month, amount: sum })),
    }));
}

/** A year's reports, packed. If they still match the caller's `stamp`, the reply is that stamp alone. */
export async function readLedgerYear(ctx, actor, year, { ownerId, stamp: known }) {
  const heads = await selectPublished(ctx, actor, oneOwner(actor, ownerId), monthsOfYear(year))
    .select(['id', 'propertyId', 'month', 'revision', 'pdfDocumentId', ...DETAILS])
    .orderBy('month')
    .orderBy('propertyId')
    .execute();
  const requests = await readBilledRequests(ctx, actor, ownerId, year);
  const stamp = createHash('sha256')
    .update(JSON.stringify([heads, requests]))
    .digest('base64url');
  if (stamp === known) return { stamp };

  const lines = await readLinesOf(ctx, heads, (query) =>
    query.select(LINE).orderBy('reportId').orderBy('revision').orderBy('position'),
  );
  const linesByReport = groupBy(lines, ({ reportId }) => reportId);
  const revisions = await readRevisions(ctx, heads);
  return {
    stamp,
    requests,
    ...packReports(
      heads.map((head) => withHistory(head, linesByReport.get(head.id), revisions.get(head.id))),
    ),
  };
}
