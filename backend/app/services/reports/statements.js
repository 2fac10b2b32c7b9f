// A statement is a published report's PDF: the one that the manager attached, or else one drawn here.
import { instantIn, SECOND } from '#common/calendar.js';
import { chunks, idsOf, pick } from '#common/collections.js';
import { savedName } from '#common/files.js';
import { announceChange } from '../../events/announce.js';
import { FILE_COLUMNS } from '../../models/documents.js';
import { enqueue } from '../../models/jobs.js';
import { linkStatements, readLines } from '../../models/reportWrites.js';
import { lockThreadOf } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { ownershipOf } from '../../models/visibility.js';
import { renderPdf } from '../../printing/pdf.js';
import { layOutStatement } from '../../printing/statement.js';
import { fileDocuments } from '../documents/filing.js';
import { claimUploads } from '../files/attachments.js';

const STATEMENTS_PER_JOB = 10;
const PDF = 'application/pdf';

/** An attachment with its stored `file`, which lets any colleague publish it. */
export async function claimStatement(tx, actor, { mediaId, title }) {
  const [upload] = await claimUploads(tx, actor, [mediaId], ['document']);
  return { mediaId, title, file: pick(upload, FILE_COLUMNS) };
}

/** Files each `{report, title, file}` under its property's Statements, as that report's PDF. */
export async function fileStatements(tx, sender, entries) {
  const documents = await fileDocuments(
    tx,
    sender,
    entries.map(({ report, title, file }) => ({
      ...ownershipOf(report),
      propertyId: report.propertyId,
      docType: 'statement',
      reportId: report.id,
      title,
      file,
    })),
  );
  await linkStatements(
    tx,
    documents.map(({ reportId }) => reportId),
  );
  return documents;
}

/** The jobs of a bulk publication come due one after another, so a later single report need not wait for them all. */
export const queueStatements = (tx, actor, reports) =>
  enqueue(
    tx,
    'drawStatements',
    chunks(reports, STATEMENTS_PER_JOB).map((group, index) => ({
      payload: { sender: pick(actor, ['id', 'role', 'displayName']), ids: idsOf(group) },
      runAt: instantIn(index * SECOND),
    })),
  );

const selectDue = (ctx, id) =>
  ctx.db.selectFrom('reports').where('reports.id', '=', id).where('reports.statementDue', '=', 1);

async function readDueStatement(ctx, id) {
  const report = await selectDue(ctx, id)
    .innerJoin('properties', 'properties.id', 'reports.propertyId')
    .innerJoin('users', 'users.id', 'reports.ownerId')
    .innerJoin('companies', 'companies.id', 'reports.companyId')
    .selectAll('reports')
    .select([
      'properties.name as propertyName',
      'properties.addressText',
      'users.displayName as ownerName',
      'users.language',
      'companies.name as companyName',
    ])
    .executeTakeFirst();
  if (!report) return null;
  const rooms = await ctx.db
    .selectFrom('rooms')
    .select(['id', 'label'])
    .where('propertyId', '=', report.propertyId)
    .execute();
  return { report, rooms, lines: await readLines(ctx, report) };
}

/** Draws and files a report's statement if one is due. It is safe to repeat, and to run on two servers at once. */
export async function generateStatement(ctx, sender, id) {
  const content = await readDueStatement(ctx, id);
  if (!content) return;
  const { report } = content;
  const { title, blocks } = layOutStatement(content);
  const bytes = await renderPdf(ctx, { title, blocks });
  const stored = await ctx.files.keep(await ctx.files.receive([bytes]));

  const filed = await transact(ctx, async (tx) => {
    // Corrections and retractions hold this lock too, and one may have come while the page was being drawn.
    await lockThreadOf(tx, report);
    const due = await selectDue(tx, id).select('revision').executeTakeFirst();
    if (due?.revision !== report.revision) return false;
    const file = { ...stored, mime: PDF, fileName: savedName(title, PDF) };
    await fileStatements(tx, sender, [{ report, title, file }]);
    announceChange(tx, report, 'reports');
    return true;
  });
  if (!filed) await ctx.files.remove(stored.storageKey);
}
