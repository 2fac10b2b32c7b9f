import { nowInstant } from '#common/calendar.js';
import { newId } from '../support/ids.js';
import { among, insertRow, upsertRows } from './rows.js';
import { locking } from './transaction.js';
import { ownershipOf } from './visibility.js';

/** The thread's columns for each side. */
export const SIDES = {
  owner: { read: 'readOwner', unread: 'unreadOwner', other: 'manager' },
  manager: { read: 'readManager', unread: 'unreadManager', other: 'owner' },
};

export function insertThread(tx, owned) {
  const now = nowInstant();
  return insertRow(tx, 'threads', {
    id: newId(),
    ...ownershipOf(owned),
    clock: now,
    readOwner: now,
    readManager: now,
  });
}

/** In order of id, so that two transactions cannot wait on each other. The caller checks `canSee`. */
export const lockThreads = (tx, ids) =>
  locking(
    tx,
    tx.db
      .selectFrom('threads')
      .selectAll()
      .where(among(tx, 'id', ids))
      .orderBy('id'),
  ).execute();

/** Locks the thread of the owner that a record belongs to. Take this lock before changing that owner's messages, requests or documents. */
export const lockThreadOf = (tx, { companyId, ownerId }) =>
  locking(
    tx,
    tx.db.selectFrom('threads').selectAll().where('companyId', '=', companyId).where('ownerId', '=', ownerId),
  ).executeTakeFirstOrThrow();

/** Moves a locked thread's clock on, to the later of now and 1 ms past its last stamp. */
export function nextStamp(thread) {
  thread.clock = new Date(Math.max(Date.now(), Date.parse(thread.clock) + 1)).toISOString();
  return thread.clock;
}

const MOVING_COLUMNS = ['clock', 'lastMessageAt', 'readOwner', 'readManager', 'unreadOwner', 'unreadManager'];

/** Writes back locked threads in one statement. */
export const saveThreads = (tx, threads) => upsertRows(tx, 'threads', threads, { changing: MOVING_COLUMNS });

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
