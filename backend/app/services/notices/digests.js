import { DAY, instantIn, MINUTE, nowInstant } from '#common/calendar.js';
import { idsOf, unique } from '#common/collections.js';
import { enqueue } from '../../models/jobs.js';
import { upsertRows } from '../../models/rows.js';
import { SIDES } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { findManagers } from '../../models/users.js';

const LEFT_UNREAD = 30 * MINUTE;

/** The kind of message that each side is already mailed about. */
const HAS_OWN_NOTICE = { owner: 'request', manager: 'decision' };

/** Threads with a message that `role` has left unread and no digest has covered. Someone who stays away gets one a day at most. */
function findNeglectedThreads(tx, role) {
  const { read, unread, other } = SIDES[role];
  const uncovered = (eb) =>
    eb
      .selectFrom('messages')
      .select('messages.id')
      .whereRef('messages.threadId', '=', 'threads.id')
      .whereRef('messages.sentAt', '>', `threads.${read}`)
      .where('messages.sentAt', '>', eb.fn.coalesce('digests.upTo', `threads.${read}`))
      .where('messages.sentAt', '<=', instantIn(-LEFT_UNREAD))
      .where('messages.senderRole', '=', other)
      .where('messages.kind', '!=', HAS_OWN_NOTICE[role])
      .where('messages.deletedAt', 'is', null);
  return tx.db
    .selectFrom('threads')
    .leftJoin('digests', (join) =>
      join.onRef('digests.threadId', '=', 'threads.id').on('digests.role', '=', role),
    )
    .select(['threads.id', 'threads.companyId', 'threads.ownerId', 'threads.lastMessageAt'])
    .where(`threads.${unread}`, '>', 0)
    .where((eb) =>
      eb.or([
        eb('digests.upTo', 'is', null),
        eb('digests.upTo', '<=', eb.ref(`threads.${read}`)),
        eb('digests.sentAt', '<=', instantIn(-DAY)),
      ]),
    )
    .where((eb) => eb.exists(uncovered(eb)))
    .execute();
}

const markCovered = (tx, role, threads) =>
  upsertRows(
    tx,
    'digests',
    threads.map(({ id, lastMessageAt }) => ({
      threadId: id,
      role,
      upTo: lastMessageAt,
      sentAt: nowInstant(),
    })),
    { key: ['threadId', 'role'] },
  );

async function readersOf(tx, role, threads) {
  if (role === 'owner') return threads.map(({ ownerId }) => ownerId);
  const managers = await findManagers(tx, unique(threads.map(({ companyId }) => companyId)));
  return idsOf(managers);
}

/** Queues one digest for each person with messages left unread. Sending a message does nothing towards it. */
export const queueDigests = (ctx) =>
  transact(ctx, async (tx) => {
    for (const role of Object.keys(SIDES)) {
      const threads = await findNeglectedThreads(tx, role);
      await markCovered(tx, role, threads);
      const userIds = await readersOf(tx, role, threads);
      await enqueue(
        tx,
        'mailDigest',
        userIds.map((userId) => ({ key: userId, payload: { userId } })),
      );
    }
  });
