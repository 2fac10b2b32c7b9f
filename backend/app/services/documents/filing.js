import { nowInstant, tokyoMonth } from '#common/calendar.js';
import { indexBy, pick, unique } from '#common/collections.js';
import { searchTextOf } from '#common/text.js';
import { announceChange } from '../../events/announce.js';
import { FILE_COLUMNS, recountFolders } from '../../models/documents.js';
import { deleteTexts } from '../../models/documentTexts.js';
import { enqueue } from '../../models/jobs.js';
import { among, insertRows } from '../../models/rows.js';
import { findVisible, ownershipOf } from '../../models/visibility.js';
import { newId } from '../../support/ids.js';
import { claimUploads } from '../files/attachments.js';

function announceFolders(tx, documents) {
  for (const document of indexBy(documents, ({ ownerId }) => ownerId).values())
    announceChange(tx, document, 'documents');
}

/** A statement belongs to its report's year, so that December's is with the rest at tax time. */
async function readYears(tx, entries, createdAt) {
  const ids = entries.map(({ reportId }) => reportId).filter(Boolean);
  const reports = indexBy(
    ids.length > 0
      ? await tx.db
          .selectFrom('reports')
          .select(['id', 'month'])
          .where(among(tx, 'id', ids))
          .execute()
      : [],
  );
  return entries.map(({ reportId }) => (reports.get(reportId)?.month ?? tokyoMonth(createdAt)).slice(0, 4));
}

/**
 * The one way into the folders. Each entry is `{companyId, ownerId, file, title, propertyId?, docType?}` plus the
 * `messageId`, `requestId` or `reportId` that it came with. `file` is a stored file, such as an upload's row.
 */
export async function fileDocuments(tx, sender, entries) {
  const createdAt = nowInstant();
  const years = await readYears(tx, entries, createdAt);
  const documents = entries.map((entry, index) => ({
    id: newId(),
    ...ownershipOf(entry),
    propertyId: entry.propertyId ?? null,
    docType: entry.docType ?? 'other',
    year: years[index],
    title: entry.title,
    searchText: searchTextOf(entry.title),
    ...pick(entry.file, FILE_COLUMNS),
    senderId: sender.id,
    senderRole: sender.role,
    senderName: sender.displayName,
    messageId: entry.messageId ?? null,
    requestId: entry.requestId ?? null,
    reportId: entry.reportId ?? null,
    createdAt,
  }));
  await insertRows(tx, 'documents', documents);
  await recountFolders(tx, { added: documents });
  await enqueue(
    tx,
    'readDocumentText',
    documents.filter(({ mime }) => mime === 'application/pdf').map(({ id }) => ({ payload: { id } })),
  );
  announceFolders(tx, documents);
  return documents;
}

/** Files the actor's uploads for the owner of `parent`, after checking that each upload and property may be used. */
export async function fileAttachments(tx, actor, parent, attachments, source) {
  for (const propertyId of unique(attachments.map((attachment) => attachment.propertyId).filter(Boolean)))
    await findVisible(tx, actor, 'properties', propertyId, { ownerId: parent.ownerId, lock: true });
  const files = await claimUploads(
    tx,
    actor,
    attachments.map(({ mediaId }) => mediaId),
    ['document'],
  );
  return fileDocuments(
    tx,
    actor,
    attachments.map((attachment, index) => ({
      ...attachment,
      ...ownershipOf(parent),
      ...source,
      file: files[index],
    })),
  );
}

/** Takes documents out of folders, search and links. The caller has checked who may, and deals with what they came with. */
export async function unfileDocuments(tx, ids) {
  await deleteTexts(tx, ids);
  const documents = await tx.db
    .updateTable('documents')
    .set({ recalledAt: nowInstant(), textNumber: null })
    .where(among(tx, 'id', ids))
    .where('recalledAt', 'is', null)
    .returningAll()
    .execute();
  await recountFolders(tx, { removed: documents });
  announceFolders(tx, documents);
  return documents;
}
