import { idsOf, unique } from '#common/collections.js';
import { announce } from '../../events/announce.js';
import { among, insertRows, updateRow } from '../../models/rows.js';
import { nextStamp, recountUnread, saveThreads, SIDES } from '../../models/threads.js';
import { messageResource } from '../../resources/message.js';
import { newId } from '../../support/ids.js';

function stampedRow({
  thread,
  sender,
  kind,
  id = newId(),
  clientId = null,
  text = null,
  media = [],
  documentId = null,
  requestId = null,
}) {
  const sentAt = nextStamp(thread);
  return {
    id,
    threadId: thread.id,
    senderId: sender.id,
    senderRole: sender.role,
    senderName: sender.displayName,
    clientId,
    kind,
    text,
    media: media.length > 0 ? JSON.stringify(media) : null,
    documentId,
    requestId,
    sentAt,
    changedAt: sentAt,
    deletedAt: null,
  };
}

/**
 * The one way into a thread. Each draft is `{thread, sender, kind, …}`, with its thread locked. Resolves to a
 * Message for each draft, or null where that sender has used the `clientId` before.
 */
export async function appendMessages(tx, drafts) {
  const rows = drafts.map(stampedRow);
  const inserted = await insertRows(tx, 'messages', rows, (query) =>
    query.onConflict((conflict) => conflict.columns(['clientId', 'senderId']).doNothing()).returning('id'),
  );
  const insertedIds = new Set(idsOf(inserted));

  const messages = rows.map((row, index) => {
    if (!insertedIds.has(row.id)) return null;
    const { thread } = drafts[index];
    thread.lastMessageAt = row.sentAt;
    thread[SIDES[SIDES[row.senderRole].other].unread] += 1;
    const message = messageResource(row);
    announce(tx, thread, 'message.created', message);
    return message;
  });
  await saveThreads(tx, unique(drafts.filter((_, index) => messages[index]).map(({ thread }) => thread)));
  return messages;
}

/** Empties messages of a locked thread, leaving "Message deleted" in their place. The caller has checked who may. */
export async function eraseMessages(tx, thread, ids) {
  const rows = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', thread.id)
    .where(among(tx, 'id', ids))
    .where('deletedAt', 'is', null)
    .execute();
  for (const { id, mediaIds, documentId } of rows.map(messageResource)) {
    const changedAt = nextStamp(thread);
    const erased = await updateRow(tx, 'messages', id, {
      text: null,
      media: null,
      documentId: null,
      requestId: null,
      erasedFileIds: JSON.stringify([...mediaIds, documentId].filter(Boolean)),
      changedAt,
      deletedAt: changedAt,
    });
    announce(tx, thread, 'message.updated', messageResource(erased));
  }
  for (const role of Object.keys(SIDES)) await recountUnread(tx, thread, role);
  await saveThreads(tx, [thread]);
}

export async function findSentMessage(ctx, senderId, clientId) {
  const row = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return row && messageResource(row);
}
