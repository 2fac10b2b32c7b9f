import { nowInstant } from '#common/calendar.js';
import { indexBy, pick, unique } from '#common/collections.js';
import { searchTextOf } from '#common/text.js';
import { announceChange } from '../events/announce.js';
import { enqueue } from '../models/jobs.js';
import { among, insertRows } from '../models/rows.js';
import { findVisible, ownershipOf } from '../models/visibility.js';
import { newId } from '../support/ids.js';
import { claimUploads } from './attachments.js';

function announceFolders(tx, documents) {
  for (const document of indexBy(documents, ({ ownerId }) => ownerId).values())
    announceChange(tx, document, 'documents');
}

/**
 * The one way into the folders. Each entry is `{companyId, ownerId, file, title, propertyId?, docType?}` plus the
 * `messageId`, `requestId` or `reportId` that it came with. `file` is a stored file, such as an upload's row.
 */
export async function fileDocuments(tx, sender, entries) {
  const createdAt = nowInstant();
  const documents = entries.map((entry) => ({
    id: newId(),
    ...ownershipOf(entry),
    propertyId: entry.propertyId ?? null,
    docType: entry.docType ?? 'other',
    title: entry.title,
    searchText: searchTextOf(entry.title),
    ...pick(entry.file, ['fileName', 'storageKey', 'mime', 'sizeBytes', 'sha256']),
    senderId: sender.id,
    senderRole: sender.role,
    senderName: sender.displayName,
    messageId: entry.messageId ?? null,
    requestId: entry.requestId ?? null,
    reportId: entry.reportId ?? null,
    createdAt,
  }));
  await insertRows(tx, 'documents', documents);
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
  const documents = await tx.db
    .updateTable('documents')
    .set({ recalledAt: nowInstant() })
    .where(among(tx, 'id', ids))
    .where('recalledAt', 'is', null)
    .returningAll()
    .execute();
  announceFolders(tx, documents);
  return documents;
}
