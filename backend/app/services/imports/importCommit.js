import { idsOf, indexBy, pick, unique } from '#common/collections.js';
import { MAX_REPORT_LINES } from '#common/limits.js';
import { compareLines } from '../../imports/compareLines.js';
import {
  findImport,
  listStaged,
  readSavedReports,
  readStaged,
  reportsInTurns,
} from '../../models/imports.js';
import { among, updateRow } from '../../models/rows.js';
import { locking, transact } from '../../models/transaction.js';
import { Refusal } from '../../support/refusal.js';
import { saveDrafts } from '../reports/reportDrafts.js';

/** Those still under management, by id. An import only ever holds its own company's. */
async function lockProperties(tx, reports) {
  const ids = unique(reports.map(({ propertyId }) => propertyId));
  const query = tx.db
    .selectFrom('properties')
    .select(['id', 'companyId', 'ownerId'])
    .where(among(tx, 'id', ids))
    .where('archivedAt', 'is', null)
    .orderBy('id');
  return indexBy(await locking(tx, query).execute());
}

async function findRoomIds(tx, properties) {
  const query = tx.db.selectFrom('rooms').select('id');
  const rooms = await query.where(among(tx, 'propertyId', [...properties.keys()])).execute();
  return new Set(idsOf(rooms));
}

/** The `lines` to save, or the `reason` why what has happened since the preview forbids it. */
function planFor(report, { property, saved, roomIds, adding }) {
  if (!property || report.lines.some(({ roomId }) => roomId && !roomIds.has(roomId)))
    return { reason: 'removed' };
  if (!saved) return { lines: report.lines };
  if (saved.status === 'published') return { reason: 'published' };
  const { added, removed, merged } = compareLines(report.lines, saved.lines);
  if (adding) {
    const lines = [...saved.lines, ...added];
    return lines.length > MAX_REPORT_LINES ? { reason: 'full' } : { lines };
  }
  // The preview did not show these lines going.
  if (removed.length > 0 && saved.version !== report.seenVersion) return { reason: 'edited' };
  return { lines: merged };
}

async function commitRun(tx, actor, reports, additions) {
  const properties = await lockProperties(tx, reports);
  const roomIds = await findRoomIds(tx, properties);
  const savedReports = await readSavedReports(tx, reports);
  const plans = reports.map((report, index) => {
    const property = properties.get(report.propertyId);
    const facts = { property, saved: savedReports[index], roomIds, adding: additions.has(report.position) };
    return { ...pick(report, ['position', 'propertyId', 'month']), property, ...planFor(report, facts) };
  });
  const drafts = plans.filter(({ reason }) => !reason);
  return {
    reportIds: drafts.length > 0 ? (await saveDrafts(tx, actor, drafts)).map(({ id }) => id) : [],
    skipped: plans
      .filter(({ reason }) => reason)
      .map((plan) => pick(plan, ['position', 'propertyId', 'month', 'reason'])),
  };
}

/**
 * Saves a preview's reports as drafts, a few in each transaction so that other users get through. Saving one
 * twice gives the same draft, so a commit that was cut short is simply repeated. `add` holds the positions of the
 * reports that add to their draft instead of replacing it.
 */
export async function commitImport(ctx, actor, id, { add }) {
  const { problemCount, outcome: earlier } = await findImport(ctx, actor, id);
  if (earlier) return JSON.parse(earlier);
  if (problemCount > 0) throw new Refusal(409, 'import_problems');

  const additions = new Set(add);
  const outcome = { reportIds: [], skipped: [] };
  for await (const run of reportsInTurns(await listStaged(ctx, id))) {
    const reports = await readStaged(ctx, id, run);
    const { reportIds, skipped } = await transact(ctx, (tx) => commitRun(tx, actor, reports, additions));
    outcome.reportIds.push(...reportIds);
    outcome.skipped.push(...skipped);
  }
  await updateRow(ctx, 'imports', id, { outcome: JSON.stringify(outcome) });
  return outcome;
}
