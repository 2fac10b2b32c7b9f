import { nowInstant } from '#common/calendar.js';
import { idsOf, indexBy, unique } from '#common/collections.js';
import { announceChange } from '../../events/announce.js';
import { lockAllVisible } from '../../models/lockAll.js';
import { contentColumns, insertLines, reportKeyOf, selectReportsAt } from '../../models/reportWrites.js';
import { among, deleteRows, hasRows, upsertRows } from '../../models/rows.js';
import { locking, transact } from '../../models/transaction.js';
import { findVisible, ownershipOf } from '../../models/visibility.js';
import { newId } from '../../support/ids.js';
import { notFound, Refusal } from '../../support/refusal.js';
import { lockOpenProperty } from '../properties/properties.js';
import { readReport } from './readReport.js';
import { checkReferences, expectState } from './reportRules.js';
import { claimStatement } from './statements.js';

/** Leaves out the owner, who must not learn that a draft exists. */
const announceDrafts = (tx, { companyId }) => announceChange(tx, { companyId }, 'reports');

/** Locks the properties, and then the reports that they have for these months. Both go in order of id. */
async function lockReportsAt(tx, actor, places) {
  const propertyIds = unique(places.map(({ propertyId }) => propertyId));
  await lockAllVisible(tx, actor, 'properties', propertyIds);
  const reports = selectReportsAt(tx, places).selectAll().orderBy('id');
  return indexBy(await locking(tx, reports).execute(), reportKeyOf);
}

async function draftPdfOf(tx, actor, pdf, kept = null) {
  if (pdf === undefined) return kept;
  if (pdf === null) return null;
  // The PDF that is there may be a colleague's upload, which only they could claim.
  const current = JSON.parse(kept);
  return JSON.stringify(
    current?.mediaId === pdf.mediaId
      ? { ...current, title: pdf.title }
      : await claimStatement(tx, actor, pdf),
  );
}

/**
 * Creates or replaces any number of drafts, each `{property, month, lines, note?, remittedAmount?,
 * remittanceDate?, pdf?}`. What is absent stays as it was. Resolves to their rows, in order.
 */
export async function saveDrafts(tx, actor, drafts) {
  const entries = drafts.map((draft) => ({ ...draft, propertyId: draft.property.id }));
  const existing = await lockReportsAt(tx, actor, entries);
  await checkReferences(tx, entries);

  const updatedAt = nowInstant();
  for (const entry of entries) {
    const before = existing.get(reportKeyOf(entry));
    if (before) expectState(before, 'draft');
    entry.report = {
      id: before?.id ?? newId(),
      ...ownershipOf(entry.property),
      propertyId: entry.propertyId,
      month: entry.month,
      status: 'draft',
      revision: 1,
      version: (before?.version ?? 0) + 1,
      ...contentColumns(entry, before),
      draftPdf: await draftPdfOf(tx, actor, entry.pdf, before?.draftPdf),
      updatedAt,
      editorName: actor.displayName,
    };
  }

  const reports = entries.map(({ report }) => report);
  await tx.db
    .deleteFrom('reportLines')
    .where(among(tx, 'reportId', idsOf(reports)))
    .execute();
  await upsertRows(tx, 'reports', reports);
  await insertLines(tx, entries);
  announceDrafts(tx, actor);
  return reports;
}

export const createDraft = (ctx, actor, { propertyId, month, ...content }) =>
  transact(ctx, async (tx) => {
    const property = await lockOpenProperty(tx, actor, propertyId);
    for (const status of ['draft', 'published'])
      if (await hasRows(tx, 'reports', { propertyId, month, status }))
        throw new Refusal(409, 'report_exists');
    const [{ id }] = await saveDrafts(tx, actor, [{ property, month, ...content }]);
    return readReport(tx, actor, id);
  });

/** Locks the draft's property, then reads the draft as it stands under that lock. */
async function lockDraft(tx, actor, id, version) {
  const { propertyId } = await findVisible(tx, actor, 'reports', id);
  const property = await findVisible(tx, actor, 'properties', propertyId, { lock: true });
  const draft = await findVisible(tx, actor, 'reports', id, { lock: true });
  expectState(draft, 'draft', version);
  return { property, month: draft.month };
}

export const changeDraft = (ctx, actor, id, { version, ...content }) =>
  transact(ctx, async (tx) => {
    await saveDrafts(tx, actor, [{ ...(await lockDraft(tx, actor, id, version)), ...content }]);
    return readReport(tx, actor, id);
  });

export const deleteDraft = (ctx, actor, id, { version }) =>
  transact(ctx, async (tx) => {
    await lockDraft(tx, actor, id, version);
    await deleteRows(tx, 'reportLines', 'reportId', id);
    await deleteRows(tx, 'reports', 'id', id);
    announceDrafts(tx, actor);
    return { id };
  });

/** The stored file of a draft's PDF. */
export async function findDraftPdf(ctx, actor, id) {
  const { draftPdf } = await findVisible(ctx, actor, 'reports', id);
  if (!draftPdf) throw notFound();
  return JSON.parse(draftPdf).file;
}
