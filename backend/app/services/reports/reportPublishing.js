import { sql } from 'kysely';
import { nowInstant } from '#common/calendar.js';
import { idsOf, unique } from '#common/collections.js';
import { announce } from '../../events/announce.js';
import { lockAllVisible } from '../../models/lockAll.js';
import { insertRevisions } from '../../models/reportWrites.js';
import { among } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { HEAD, reportHead } from '../../resources/reportRecord.js';
import { noticeOfReports } from '../notices/notices.js';
import { readReport } from './readReport.js';
import { expectState } from './reportRules.js';
import { fileStatements, queueStatements } from './statements.js';

/**
 * Makes known the new revision of each report, which has its attached `pdf` or none. Every step is set-based,
 * and statements are drawn afterwards, because other writers wait for this transaction.
 */
export async function releaseReports(tx, actor, reports, { clientId, corrected = false } = {}) {
  const attached = reports.filter(({ pdf }) => pdf);
  await insertRevisions(tx, actor, idsOf(reports), clientId);
  const documents = await fileStatements(
    tx,
    actor,
    attached.map((report) => ({ report, ...report.pdf })),
  );
  attached.forEach((report, index) => Object.assign(report, { pdfDocumentId: documents[index].id }));
  await queueStatements(
    tx,
    actor,
    reports.filter(({ pdf }) => !pdf),
  );
  await noticeOfReports(tx, reports, { corrected });
  for (const report of reports) announce(tx, report, 'report.published', reportHead(report));
}

/** Publishes all of the drafts or none. `versions` holds, by id, the version of each that the manager saw. */
export const publishReports = (ctx, actor, { reportIds, versions = {} }) =>
  transact(ctx, async (tx) => {
    const ids = unique(reportIds);
    const reports = await lockAllVisible(tx, actor, 'reports', ids, [...HEAD, 'editorName', 'draftPdf']);
    for (const report of reports) expectState(report, 'draft', versions[report.id]);

    const now = nowInstant();
    const changes = { status: 'published', publishedAt: now, updatedAt: now, editorName: actor.displayName };
    await tx.db
      .updateTable('reports')
      .set({ ...changes, version: sql`version + 1`, draftPdf: null, statementDue: 1 })
      .where(among(tx, 'id', ids))
      .execute();
    for (const report of reports)
      Object.assign(report, changes, { version: report.version + 1, pdf: JSON.parse(report.draftPdf) });
    await releaseReports(tx, actor, reports);
    return { reportIds: ids };
  });

export const publishReport = (ctx, actor, id, { version }) =>
  transact(ctx, async (tx) => {
    await publishReports(tx, actor, { reportIds: [id], versions: { [id]: version } });
    return readReport(tx, actor, id);
  });
