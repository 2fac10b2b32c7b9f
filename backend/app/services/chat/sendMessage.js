import { crc32 } from 'node:zlib';
import { indexBy, unique } from '#common/collections.js';
import { lockThreads } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { canSee, findVisible } from '../../models/visibility.js';
import { createBatcher } from '../../support/batcher.js';
import { newId } from '../../support/ids.js';
import { notFound } from '../../support/refusal.js';
import { fileAttachments } from '../documents/filing.js';
import { shareMedia } from '../files/attachments.js';
import { appendMessages, findSentMessage } from './timeline.js';

const refersToRecords = ({ input }) =>
  Boolean(input.mediaIds.length > 0 || input.document || input.requestId);

const textDraft = ({ thread, actor, input }) => ({
  thread,
  sender: actor,
  kind: 'text',
  clientId: input.clientId,
  text: input.text,
});

/** Files the message's document and shares its media, in the message's own transaction. */
async function draftWithRecords(tx, send) {
  const { thread, actor, input } = send;
  const draft = { ...textDraft(send), id: newId(), requestId: input.requestId };
  if (input.requestId) await findVisible(tx, actor, 'requests', input.requestId, { ownerId: thread.ownerId });
  if (input.mediaIds.length > 0)
    Object.assign(draft, { kind: 'media', media: await shareMedia(tx, actor, thread, input.mediaIds) });
  if (input.document) {
    const [document] = await fileAttachments(tx, actor, thread, [input.document], { messageId: draft.id });
    Object.assign(draft, { kind: 'document', documentId: document.id });
  }
  return draft;
}

async function storeSends(tx, sends) {
  const threads = indexBy(await lockThreads(tx, unique(sends.map(({ input }) => input.threadId))));
  for (const send of sends) send.thread = threads.get(send.input.threadId);
  const allowed = sends.filter(({ actor, thread }) => thread && canSee(actor, thread));
  if (allowed.length === 0) return sends.map(notFound);

  const replayOf = ({ actor, input }) => findSentMessage(tx, actor.id, input.clientId);
  if (refersToRecords(allowed[0])) {
    const replayed = await replayOf(allowed[0]);
    return replayed ? [replayed] : appendMessages(tx, [await draftWithRecords(tx, allowed[0])]);
  }
  const messages = await appendMessages(tx, allowed.map(textDraft));
  for (const [index, send] of allowed.entries()) send.message = messages[index] ?? (await replayOf(send));
  return sends.map(({ message }) => message ?? notFound());
}

/**
 * Makes `sendMessage(actor, input)`, for REST and the socket alike. Texts that arrive together share one
 * transaction, and so one sync to disk. A message that refers to other records gets its own, since it may be refused midway.
 */
export function createMessageSender(ctx) {
  const newLane = () =>
    createBatcher({
      run: (sends) => transact(ctx, (tx) => storeSends(tx, sends)),
      runsAlone: refersToRecords,
    });
  // With two lanes, this process serves one batch while PostgreSQL stores the other. A thread keeps to one lane, and so to its order.
  const lanes = Array.from({ length: ctx.engine === 'postgres' ? 2 : 1 }, newLane);
  return (actor, input) => lanes[crc32(input.threadId) % lanes.length]({ actor, input });
}
