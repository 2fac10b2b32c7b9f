// A published report is never edited in place: it is corrected by a new revision, or retracted.
import { nowInstant } from '#common/calendar.js';
import { idsOf, pick } from '#common/collections.js';
import { DETAILS } from '#common/schemas/reports.js';
import { announceChange } from '../../events/announce.js';
import { contentColumns, insertLines, readLines } from '../../models/reportWrites.js';
import { updateRow } from '../../models/rows.js';
import { lockThreadOf } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { findVisible } from '../../models/visibility.js';
import { reportRecord } from '../../resources/reportRecord.js';
import { recallDocuments } from '../documents/recall.js';
import { readReport } from './readReport.js';
import { releaseReports } from './reportPublishing.js';
import { checkReferences, expectState } from './reportRules.js';
import { claimStatement } from './statements.js';

/** Takes the owner's thread and the property first, as recalls and room changes do. */
async function lockReport(tx, actor, id) {
  const report = await findVisible(tx, actor, 'reports', id);
  await lockThreadOf(tx, report);
  await findVisible(tx, actor, 'properties', report.propertyId, { lock: true });
  return findVisible(tx, actor, 'reports', id, { lock: true });
}

const amend = (tx, actor, report, changes) =>
  updateRow(tx, 'reports', report.id, {
    version: report.version + 1,
    pdfDocumentId: null,
    editorName: actor.displayName,
    ...changes,
  });

/** The report as an earlier call with this `clientId` left it, if there was one. */
async function replayOf(tx, actor, clientId) {
  const made = await tx.db
    .selectFrom('reportRevisions')
    .selectAll()
    .where('publisherId', '=', actor.id)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (!made) return null;
  const report = {
    ...(await findVisible(tx, actor, 'reports', made.reportId)),
    ...pick(made, ['revision', 'publishedAt', ...DETAILS]),
    status: 'published',
    correctionReason: made.reason,
  };
  const lines = await readLines(tx, report);
  return reportRecord({ ...report, ...contentColumns({ lines }, made) }, lines);
}

export const correctReport = (ctx, actor, id, { clientId, reason, version, pdf, ...content }) =>
  transact(ctx, async (tx) => {
    const before = await lockReport(tx, actor, id);
    const replay = await replayOf(tx, actor, clientId);
    if (replay) return replay;
    expectState(before, 'published', version);
    await checkReferences(tx, [{ propertyId: before.propertyId, lines: content.lines }]);

    const now = nowInstant();
    const report = await amend(tx, actor, before, {
      ...contentColumns(content, before),
      revision: before.revision + 1,
      correctionReason: reason,
      statementDue: 1,
      publishedAt: now,
      updatedAt: now,
    });
    await insertLines(tx, [{ report, lines: content.lines }]);
    if (before.pdfDocumentId) {
      await updateRow(tx, 'documents', before.pdfDocumentId, { supersededAt: now });
      announceChange(tx, report, 'documents');
    }
    const released = { ...report, pdf: pdf && (await claimStatement(tx, actor, pdf)) };
    await releaseReports(tx, actor, [released], { clientId, corrected: true });
    return readReport(tx, actor, id);
  });

/** The month is "No report" again, and the statements of every revision are recalled. */
export const retractReport = (ctx, actor, id, { reason, version }) =>
  transact(ctx, async (tx) => {
    const report = await lockReport(tx, actor, id);
    expectState(report, 'published', version);
    const now = nowInstant();
    await amend(tx, actor, report, { status: 'retracted', statementDue: 0, updatedAt: now });
    await tx.db
      .updateTable('reportRevisions')
      .set({ retractedAt: now, retractionReason: reason })
      .where('reportId', '=', id)
      .where('revision', '=', report.revision)
      .execute();
    const statements = await tx.db.selectFrom('documents').select('id').where('reportId', '=', id).execute();
    await recallDocuments(tx, actor, idsOf(statements));
    announceChange(tx, report, 'reports', 'home');
    return readReport(tx, actor, id);
  });
