import { groupBy, idsOf } from '#common/collections.js';
import { compareText } from '#common/text.js';
import { announceChange } from '../../events/announce.js';
import { readPage } from '../../models/pages.js';
import { among } from '../../models/rows.js';
import { lockThreadOf } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { canSee, visible } from '../../models/visibility.js';
import { Refusal } from '../../support/refusal.js';
import { eraseMessages } from '../chat/timeline.js';
import { onDocumentsRecalled } from '../requests/requests.js';
import { findDocument } from './documents.js';
import { unfileDocuments } from './filing.js';

async function detachFromReports(tx, documents) {
  const reports = await tx.db
    .updateTable('reports')
    .set({ pdfDocumentId: null })
    .where(
      among(
        tx,
        'id',
        documents.map(({ reportId }) => reportId),
      ),
    )
    .where(among(tx, 'pdfDocumentId', idsOf(documents)))
    .returning(['companyId', 'ownerId'])
    .execute();
  for (const report of reports) announceChange(tx, report, 'reports');
}

async function recallFromOwner(tx, actor, documents) {
  const thread = await lockThreadOf(tx, documents[0]);
  const recalled = await unfileDocuments(tx, idsOf(documents));
  const cameWith = (source) => recalled.filter((document) => document[source]);
  const [inChat, inRequests, inReports] = ['messageId', 'requestId', 'reportId'].map(cameWith);

  // Withdrawing a request reads the thread afresh, so the messages are erased and saved first.
  if (inChat.length > 0)
    await eraseMessages(
      tx,
      thread,
      inChat.map(({ messageId }) => messageId),
    );
  if (inRequests.length > 0) await onDocumentsRecalled(tx, actor, inRequests);
  if (inReports.length > 0) await detachFromReports(tx, inReports);
}

/**
 * Takes back documents that the actor's side sent, with the message, pending request or report link that each
 * came with. Those already recalled are passed over. A thread read before this call is stale after it.
 */
export async function recallDocuments(tx, actor, ids) {
  const found = await tx.db
    .selectFrom('documents')
    .select(['id', 'companyId', 'ownerId', 'senderRole'])
    .where(among(tx, 'id', ids))
    .where('recalledAt', 'is', null)
    .execute();
  const documents = found.filter((document) => canSee(actor, document));
  if (documents.some(({ senderRole }) => senderRole !== actor.role))
    throw new Refusal(403, 'recall_not_sender');
  const byOwner = [...groupBy(documents, ({ ownerId }) => ownerId)].sort(([a], [b]) => compareText(a, b));
  for (const [, ofOwner] of byOwner) await recallFromOwner(tx, actor, ofOwner);
}

export const recallDocument = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    await findDocument(tx, actor, id);
    await recallDocuments(tx, actor, [id]);
    return { id };
  });

/** What a device must forget: `{id, recalledAt}`, oldest first. */
export const listRecalls = (ctx, actor, { ownerId, since = '', ...page }) =>
  readPage(
    visible(ctx, actor, 'documents', ownerId).select(['id', 'recalledAt']).where('recalledAt', '>', since),
    page,
    { by: ['recalledAt', 'id'] },
  );
