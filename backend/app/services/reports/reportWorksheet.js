import { shiftMonth } from '#common/calendar.js';
import { pick } from '#common/collections.js';
import { NOT_RETRACTED, readLines } from '../../models/reportWrites.js';
import { findOwner } from '../../models/users.js';
import { findVisible, visible } from '../../models/visibility.js';
import { reportRecord } from '../../resources/reportRecord.js';

/** The lines of the latest earlier report that are likely to recur: no repairs, memos or closed rooms. */
async function readRecurring(ctx, reports, month, rooms) {
  const earlier = await reports
    .select(['id', 'revision', 'month'])
    .where('month', '<', month)
    .where(NOT_RETRACTED)
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!earlier) return null;
  const closed = new Set(rooms.filter(({ archivedAt }) => archivedAt).map(({ id }) => id));
  const lines = (await readLines(ctx, earlier))
    .filter(({ category, requestId, roomId }) => category !== 'repair' && !requestId && !closed.has(roomId))
    .map((line) => pick(line, ['roomId', 'category', 'amount', 'label']));
  return { month: earlier.month, lines };
}

async function readContractRents(ctx, actor, propertyId, month) {
  const contracts = await visible(ctx, actor, 'contracts')
    .innerJoin('rooms', 'rooms.id', 'contracts.roomId')
    .select(['contracts.roomId', 'contracts.rent'])
    .where('contracts.propertyId', '=', propertyId)
    .where('contracts.status', '=', 'active')
    .where('contracts.startDate', '<', shiftMonth(month, 1))
    .orderBy('rooms.sortKey')
    .execute();
  return contracts.map(({ roomId, rent }) => ({ roomId, category: 'rent', amount: rent }));
}

/** Approved repair quotations that no other month's draft or published report bills. */
const readUnbilled = (ctx, actor, propertyId, month) =>
  visible(ctx, actor, 'requests')
    .select(['id', 'title', 'roomId', 'amount', 'decidedAt'])
    .where((eb) => eb.and({ propertyId, type: 'repair_quote', status: 'approved' }))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('reportLines')
            .innerJoin('reports', 'reports.id', 'reportLines.reportId')
            .select('reports.id')
            .whereRef('reportLines.requestId', '=', 'requests.id')
            .whereRef('reportLines.revision', '=', 'reports.revision')
            .where('reports.month', '<>', month)
            .where(NOT_RETRACTED),
        ),
      ),
    )
    .orderBy('decidedAt')
    .execute();

/** The month's latest retraction, with the lines that it took back, so that they need not be typed again. */
async function readRetraction(ctx, reports, month) {
  const retracted = await reports
    .innerJoin('reportRevisions', 'reportRevisions.reportId', 'reports.id')
    .select(['id', 'reports.revision', 'retractedAt', 'retractionReason'])
    .where('month', '=', month)
    .where('retractedAt', 'is not', null)
    .orderBy('retractedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!retracted) return null;
  const { retractedAt, retractionReason: reason } = retracted;
  return { retractedAt, reason, lines: await readLines(ctx, retracted) };
}

/** Everything that the editor needs for one property and month: its report or null, and lines to start from. */
export async function readWorksheet(ctx, actor, { propertyId, month }) {
  const property = await findVisible(ctx, actor, 'properties', propertyId);
  const owner = await findOwner(ctx, actor, property.ownerId);
  const rooms = await visible(ctx, actor, 'rooms')
    .select(['id', 'label', 'archivedAt'])
    .where('propertyId', '=', propertyId)
    .orderBy('sortKey')
    .execute();
  // The property is visible, so its reports are. Naming the company too would make SQLite take a wider index.
  const reports = ctx.db.selectFrom('reports').where('propertyId', '=', propertyId);
  const report = await reports.selectAll().where('month', '=', month).where(NOT_RETRACTED).executeTakeFirst();
  return {
    property: { ...pick(property, ['id', 'ownerId', 'name', 'archivedAt']), ownerName: owner.displayName },
    month,
    rooms,
    report: report ? reportRecord(report, await readLines(ctx, report)) : null,
    retraction: await readRetraction(ctx, reports, month),
    previous: await readRecurring(ctx, reports, month, rooms),
    contractLines: await readContractRents(ctx, actor, propertyId, month),
    quotations: await readUnbilled(ctx, actor, propertyId, month),
  };
}
