import { nowInstant } from '#common/calendar.js';
import { pick } from '#common/collections.js';
import { searchTextOf } from '#common/text.js';
import { announceChange } from '../../events/announce.js';
import { FOLDER_KEY, recountFolders, selectDocuments, selectFolders } from '../../models/documents.js';
import { reindexText } from '../../models/documentTexts.js';
import { readPage } from '../../models/pages.js';
import { insertRow, updateRow } from '../../models/rows.js';
import { lockThreadOf } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { findVisible } from '../../models/visibility.js';
import { changeResource, documentResourceFor, folderResource } from '../../resources/document.js';
import { newId } from '../../support/ids.js';
import { notFound } from '../../support/refusal.js';

const selectDocument = (ctx, actor, id) => selectDocuments(ctx, actor).where('documents.id', '=', id);

export const findDocument = (ctx, actor, id) =>
  selectDocument(ctx, actor, id).executeTakeFirstOrThrow(notFound);

export const listFolders = (ctx, actor, { ownerId, ...page }) =>
  readPage(selectFolders(ctx, actor, ownerId), page, { by: FOLDER_KEY, toItem: folderResource });

/** The document with what its links need, and its `history` of renames and moves, newest first. */
export async function readDocument(ctx, actor, id) {
  const document = await selectDocument(ctx, actor, id)
    .innerJoin('threads', (join) =>
      join
        .onRef('threads.companyId', '=', 'documents.companyId')
        .onRef('threads.ownerId', '=', 'documents.ownerId'),
    )
    .leftJoin('reports', 'reports.id', 'documents.reportId')
    .select([
      'threads.id as threadId',
      'reports.month as reportMonth',
      'reports.propertyId as reportPropertyId',
    ])
    .executeTakeFirstOrThrow(notFound);
  const changes = await ctx.db
    .selectFrom('documentChanges')
    .selectAll()
    .where('documentId', '=', id)
    .orderBy('id', 'desc')
    .execute();
  return { ...documentResourceFor(actor)(document), history: changes.map(changeResource) };
}

const FILING = ['title', 'propertyId', 'docType'];
const describeFiling = (document) => JSON.stringify(pick(document, [...FILING, 'propertyName']));

/** Renames a document, or moves it among its owner's folders. A null property is General, and a null type Other. */
export const changeDocument = (ctx, actor, id, { title, propertyId, docType }) =>
  transact(ctx, async (tx) => {
    const { ownerId } = await lockThreadOf(tx, await findDocument(tx, actor, id));
    if (propertyId) await findVisible(tx, actor, 'properties', propertyId, { ownerId, lock: true });
    const before = await findDocument(tx, actor, id);
    const row = await updateRow(tx, 'documents', id, {
      title,
      searchText: title && searchTextOf(title),
      propertyId,
      docType: docType === null ? 'other' : docType,
    });
    if (row.title !== before.title) await reindexText(tx, row);
    const after = await findDocument(tx, actor, id);

    if (FILING.some((field) => before[field] !== after[field])) {
      await recountFolders(tx, { removed: [before], added: [after] });
      await insertRow(tx, 'documentChanges', {
        id: newId(),
        documentId: id,
        changerName: actor.displayName,
        before: describeFiling(before),
        after: describeFiling(after),
        changedAt: nowInstant(),
      });
      announceChange(tx, after, 'documents');
    }
    return readDocument(tx, actor, id);
  });

/** Notes that the side which received a document has opened it. */
export const markOpened = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    const document = await findDocument(tx, actor, id);
    if (document.senderRole !== actor.role && !document.openedAt) {
      await updateRow(tx, 'documents', id, { openedAt: nowInstant() });
      announceChange(tx, document, 'documents');
    }
    return readDocument(tx, actor, id);
  });
