/**
 * Runs `work(tx)` in a transaction. `tx` is a context like `ctx`, so any service or model takes either, and
 * a nested call joins the outer transaction. Events and job wake-ups go out after commit.
 */
export async function transact(ctx, work) {
  if (ctx.pending) return work(ctx);
  const pending = { events: [], jobKinds: new Set() };
  const result = await ctx.db.transaction().execute(async (db) => {
    const outcome = await work({ ...ctx, db, pending });
    await ctx.relay?.publish(db, pending.events);
    return outcome;
  });
  if (pending.events.length > 0) ctx.bus.emit('events', pending.events);
  for (const kind of pending.jobKinds) ctx.bus.emit('job', kind);
  return result;
}

/** Locks the selected rows until commit. SQLite's transactions already run one at a time. */
export const locking = (tx, query) => (tx.engine === 'postgres' ? query.forNoKeyUpdate() : query);
