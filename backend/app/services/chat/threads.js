import { sql } from 'kysely';
import { indexBy } from '#common/collections.js';
import { announce } from '../../events/announce.js';
import { readPage } from '../../models/pages.js';
import { among, searching } from '../../models/rows.js';
import { recountUnread, saveThreads, SIDES } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { findVisible, visible } from '../../models/visibility.js';
import { messageResource } from '../../resources/message.js';
import { notFound } from '../../support/refusal.js';

const PREVIEW_LENGTH = 100;

const withPreviews = (threads) =>
  threads
    .innerJoin('users', 'users.id', 'threads.ownerId')
    .leftJoin('messages as last', (join) =>
      join.onRef('last.threadId', '=', 'threads.id').onRef('last.sentAt', '=', 'threads.lastMessageAt'),
    )
    .selectAll('threads')
    .select([
      'users.displayName as ownerName',
      'last.kind as lastKind',
      'last.senderRole as lastSenderRole',
      'last.deletedAt as lastDeletedAt',
      sql`substr(${sql.ref('last.text')}, 1, ${sql.lit(PREVIEW_LENGTH)})`.as('lastText'),
    ]);

export const findThread = (ctx, actor, id) =>
  withPreviews(visible(ctx, actor, 'threads'))
    .where('threads.id', '=', id)
    .executeTakeFirstOrThrow(notFound);

/** Most recently active first. The page is chosen before its previews are read. */
export async function listThreads(ctx, actor, { ownerId, q, ...page }) {
  const threads = visible(ctx, actor, 'threads', ownerId).select(['threads.id', 'threads.clock']);
  const matches = q
    ? searching(ctx, threads.innerJoin('users', 'users.id', 'threads.ownerId'), 'users.searchText', q)
    : threads;
  const { items, next } = await readPage(matches, page, {
    by: ['threads.clock', 'threads.id'],
    direction: 'desc',
    toItem: ({ id }) => id,
  });
  const found = indexBy(
    await withPreviews(ctx.db.selectFrom('threads').where(among(ctx, 'threads.id', items))).execute(),
  );
  return { items: items.map((id) => found.get(id)), next };
}

/** A message last changed when it was sent or when it was deleted, and each of those has an index. The cursor is a stamp. */
async function readChanges(ctx, messages, since, { cursor, limit }) {
  const firstBy = (column, deleted) =>
    ctx.db
      .selectFrom(
        messages
          .where('deletedAt', deleted, null)
          .where(column, '>', cursor ?? since)
          .orderBy(column)
          .limit(limit + 1)
          .as('part'),
      )
      .selectAll();
  const rows = await firstBy('sentAt', 'is')
    .unionAll(firstBy('changedAt', 'is not'))
    .orderBy('changedAt')
    .limit(limit + 1)
    .execute();
  return {
    items: rows.slice(0, limit).map(messageResource),
    next: rows.length > limit ? rows[limit - 1].changedAt : null,
  };
}

async function readHistory(messages, before, page) {
  const { items, next } = await readPage(before ? messages.where('sentAt', '<', before) : messages, page, {
    by: ['sentAt'],
    direction: 'desc',
    toItem: messageResource,
  });
  return { items: items.reverse(), next };
}

/**
 * Oldest first. With `since`, pages forward through all that changed later; otherwise backward from the newest, or
 * from `before`. `clock` is read ahead of the page, so the page reflects every change up to it.
 */
export async function listMessages(ctx, actor, threadId, { since, before, ...page }) {
  const { clock } = await findVisible(ctx, actor, 'threads', threadId);
  const messages = ctx.db.selectFrom('messages').selectAll().where('threadId', '=', threadId);
  return {
    ...(await (since ? readChanges(ctx, messages, since, page) : readHistory(messages, before, page))),
    clock,
  };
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
