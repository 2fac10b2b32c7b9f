import { nowInstant } from '#common/calendar.js';
import { notFound } from '../support/refusal.js';
import { locking } from './transaction.js';
import { visible } from './visibility.js';

export const requestsWithNames = (ctx, actor, ownerId) =>
  visible(ctx, actor, 'requests', ownerId)
    .innerJoin('properties', 'properties.id', 'requests.propertyId')
    .innerJoin('users', 'users.id', 'requests.ownerId')
    .leftJoin('rooms', 'rooms.id', 'requests.roomId');

export const selectRequests = (ctx, actor, ownerId) =>
  requestsWithNames(ctx, actor, ownerId)
    .selectAll('requests')
    .select([
      'properties.name as propertyName',
      'rooms.label as roomLabel',
      'users.displayName as ownerName',
    ]);

export const findRequest = (ctx, actor, id, ownerId) =>
  selectRequests(ctx, actor, ownerId).where('requests.id', '=', id).executeTakeFirstOrThrow(notFound);

/** Locks a request's thread, then reads the request as it stands under that lock. This is what settles a race. */
export async function lockRequest(tx, actor, id) {
  const threadId = visible(tx, actor, 'requests').select('threadId').where('requests.id', '=', id);
  const thread = await locking(
    tx,
    tx.db.selectFrom('threads').selectAll().where('id', '=', threadId),
  ).executeTakeFirstOrThrow(notFound);
  return { thread, request: await findRequest(tx, actor, id) };
}

/** One line of a request's history. It keeps the name that the person had at the time. */
export const historyEntry = (event, actor, note = null) => ({
  event,
  userId: actor.id,
  name: actor.displayName,
  at: nowInstant(),
  note,
});
