import { instantIn, nowInstant } from '#common/calendar.js';
import { newId } from '../support/ids.js';
import { insertRows } from './rows.js';

/**
 * Queues background work with the transaction's other changes. Each job is `{payload, runAt?, key?}`;
 * while a job with the same kind and key is queued, another is not added.
 */
export async function enqueue(tx, kind, jobs) {
  const now = nowInstant();
  const rows = jobs.map(({ payload = {}, runAt = now, key = newId() }) => ({
    id: `${kind}:${key}`,
    kind,
    payload: JSON.stringify(payload),
    runAt,
  }));
  await insertRows(tx, 'jobs', rows, (query) => query.onConflict((conflict) => conflict.doNothing()));
  tx.pending.jobKinds.add(kind);
}

export const findDueKinds = async (ctx, kinds) =>
  (await Promise.all(kinds.map((kind) => findDueJob(ctx, kind)))).filter(Boolean).map(({ kind }) => kind);

const findDueJob = (ctx, kind) =>
  ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', kind)
    .where('runAt', '<=', nowInstant())
    .orderBy('runAt')
    .limit(1)
    .executeTakeFirst();

/** Takes a due job by moving its time on. Only one server's update matches; if that server dies, the job comes due again. */
export async function claimJob(ctx, kind, lease) {
  for (let job; (job = await findDueJob(ctx, kind));) {
    const claimed = await ctx.db
      .updateTable('jobs')
      .set({ runAt: instantIn(lease), attempts: job.attempts + 1 })
      .where('id', '=', job.id)
      .where('runAt', '=', job.runAt)
      .returningAll()
      .executeTakeFirst();
    if (claimed) return claimed;
  }
}
