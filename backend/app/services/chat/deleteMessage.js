import { isDeletable } from '#common/messages.js';
import { among, contains } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findVisible, ownershipOf } from '../../models/visibility.js';
import { messageResource } from '../../resources/message.js';
import { notFound, Refusal } from '../../support/refusal.js';
import { recallDocuments } from '../documents/recall.js';
import { eraseMessages } from './timeline.js';

const readMessage = async (tx, id) =>
  messageResource(
    await tx.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound),
  );

/** Makes photos and videos unused uploads again, to be swept away, unless another message or a request shows them. */
async function unshareMedia(tx, thread, ids) {
  const holders = (table, ofThread) =>
    tx.db
      .selectFrom(table)
      .select('media')
      .where((eb) => eb.and(ofThread))
      .where((eb) => eb.or(ids.map((id) => contains(tx, 'media', id))));
  const held = await holders('messages', { threadId: thread.id })
    .unionAll(holders('requests', ownershipOf(thread)))
    .execute();
  const unused = ids.filter((id) => !held.some(({ media }) => media.includes(id)));
  await tx.db
    .updateTable('media')
    .set({ ownerId: null, usedAt: null })
    .where(among(tx, 'id', unused))
    .execute();
}

/** Resolves to the deleted Message. Deleting it again changes nothing. */
export const deleteMessage = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    const { threadId } = await readMessage(tx, id);
    const thread = await findVisible(tx, actor, 'threads', threadId, { lock: true });
    const message = await readMessage(tx, id);
    if (message.senderRole !== actor.role) throw new Refusal(403, 'delete_not_sender');
    if (message.deletedAt) return message;
    if (!isDeletable(message)) throw new Refusal(409, 'message_is_record');

    if (message.documentId) await recallDocuments(tx, actor, [message.documentId]);
    else await eraseMessages(tx, thread, [id]);
    if (message.mediaIds.length > 0) await unshareMedia(tx, thread, message.mediaIds);
    return readMessage(tx, id);
  });
