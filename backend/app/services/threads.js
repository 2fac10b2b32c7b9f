import { announce } from '../events/announce.js';
import { readPage } from '../models/pages.js';
import { searching } from '../models/rows.js';
import { saveThreads, SIDES } from '../models/threads.js';
import { transact } from '../models/transaction.js';
import { findVisible, visible } from '../models/visibility.js';
import { messageResource } from '../resources/message.js';

const selectThreads = (ctx, actor, ownerId) =>
  visible(ctx, actor, 'threads', ownerId)
    .innerJoin('users', 'users.id', 'threads.ownerId')
    .selectAll('threads')
    .select('users.displayName as ownerName');

/** Most recently active first. */
export const listThreads = (ctx, actor, { ownerId, q, ...page }) =>
  readPage(searching(ctx, selectThreads(ctx, actor, ownerId), 'users.searchText', q), page, {
    by: ['threads.clock', 'threads.id'],
    direction: 'desc',
  });

/** Oldest first. With `since`, pages forward through all that changed later; otherwise backward from the newest, or from `before`. */
export async function listMessages(ctx, actor, threadId, { since, before, ...page }) {
  await findVisible(ctx, actor, 'threads', threadId);
  const messages = ctx.db.selectFrom('messages').selectAll().where('threadId', '=', threadId);
  if (since)
    return readPage(messages.where('changedAt', '>', since), page, {
      by: ['changedAt'],
      toItem: messageResource,
    });
  const { items, next } = await readPage(before ? messages.where('sentAt', '<', before) : messages, page, {
    by: ['sentAt'],
    direction: 'desc',
    toItem: messageResource,
  });
  return { items: items.reverse(), next };
}

/** Counts what the other side sent after this side's marker, in a locked thread. */
export async function recountUnread(tx, thread, role) {
  const { read, unread, other } = SIDES[role];
  const { count } = await tx.db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('threadId', '=', thread.id)
    .where('sentAt', '>', thread[read])
    .where('senderRole', '=', other)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  thread[unread] = count;
}

/** The marker only moves forward, and never past the thread's clock. */
export const markRead = (ctx, actor, threadId, { upTo }) =>
  transact(ctx, async (tx) => {
    const thread = await findVisible(tx, actor, 'threads', threadId, { lock: true });
    const { read } = SIDES[actor.role];
    const marker = upTo < thread.clock ? upTo : thread.clock;
    if (marker <= thread[read]) return thread;
    thread[read] = marker;
    await recountUnread(tx, thread, actor.role);
    await saveThreads(tx, [thread]);
    announce(tx, thread, 'thread.read', thread);
    return thread;
  });
