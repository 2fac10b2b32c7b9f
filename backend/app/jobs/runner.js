import fs from 'node:fs';
import { HOUR, instantIn, SECOND } from '#common/calendar.js';
import { claimJob, enqueue, findDueKinds } from '../models/jobs.js';
import { deleteRows } from '../models/rows.js';
import { transact } from '../models/transaction.js';

const KINDS = new URL('./kinds/', import.meta.url);

/** A running job renews its lease. If its server dies, the job comes due again this much later. */
const LEASE = 30 * SECOND;

/** About three days of retries. */
const MAX_ATTEMPTS = 80;

async function loadKinds() {
  const entries = fs
    .readdirSync(KINDS)
    .map(async (file) => [file.replace('.js', ''), await import(new URL(file, KINDS))]);
  return new Map(await Promise.all(entries));
}

const postpone = (ctx, job, delay, attempts) =>
  ctx.db
    .updateTable('jobs')
    .set({ runAt: instantIn(delay), attempts })
    .where('id', '=', job.id)
    .execute();

async function whileLeased(ctx, job, work) {
  let renewal;
  const renew = () =>
    postpone(ctx, job, LEASE, job.attempts).catch((error) =>
      ctx.log.warn({ err: error, kind: job.kind }, 'A job’s lease could not be renewed'),
    );
  const timer = setInterval(() => (renewal = renew()), LEASE / 3);
  try {
    await work();
  } finally {
    clearInterval(timer);
    await renewal;
  }
}

async function runJob(ctx, { run, every }, job) {
  try {
    // A job only gets past the limit by taking its server down each time.
    if (job.attempts > MAX_ATTEMPTS) throw new Error('It never finished');
    await whileLeased(ctx, job, () => run(ctx, JSON.parse(job.payload)));
  } catch (error) {
    ctx.log.warn({ err: error, kind: job.kind, attempts: job.attempts }, 'A job failed');
    if (job.attempts < MAX_ATTEMPTS)
      return postpone(ctx, job, Math.min(2 ** job.attempts * SECOND, HOUR), job.attempts);
  }
  await (every ? postpone(ctx, job, every, 0) : deleteRows(ctx, 'jobs', 'id', job.id));
}

/**
 * Runs queued jobs until the returned function is called. Each file in `kinds/` is one kind, and exports
 * `run(ctx, payload)`, and `every` (milliseconds) if it repeats. A kind runs one job at a time, so slow
 * work never delays another kind. A job that throws is tried again later, so `run` must be repeatable.
 */
export async function startJobs(ctx) {
  const kinds = await loadKinds();
  const lanes = new Map();
  let stopped = false;
  const report = (error) => ctx.log.warn({ err: error }, 'The job queue could not be read');

  async function drain(kind) {
    for (let job; !stopped && (job = await claimJob(ctx, kind, LEASE));) {
      await runJob(ctx, kinds.get(kind), job);
      await new Promise(setImmediate);
    }
  }

  function wake(kind) {
    if (stopped || lanes.has(kind) || !kinds.has(kind)) return;
    const lane = new Promise(setImmediate).then(() => drain(kind));
    lanes.set(
      kind,
      lane.catch(report).finally(() => lanes.delete(kind)),
    );
  }

  ctx.bus.on('job', wake);
  await transact(ctx, async (tx) => {
    for (const [kind, { every }] of kinds) if (every) await enqueue(tx, kind, [{ key: 'repeating' }]);
  });
  const timer = setInterval(
    () => findDueKinds(ctx, [...kinds.keys()]).then((due) => due.forEach(wake), report),
    SECOND,
  );

  return async () => {
    stopped = true;
    clearInterval(timer);
    await Promise.all(lanes.values());
  };
}
