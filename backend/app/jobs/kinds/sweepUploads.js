import { DAY, HOUR, instantIn } from '#common/calendar.js';

/** Long enough for a form that was left open. The outbox uploads again whatever has gone. */
const KEEP_UNUSED = 7 * DAY;

export const every = HOUR;

export async function run(ctx) {
  await ctx.files.discardAbandoned(instantIn(-HOUR));
  // One statement, so an upload that is being attached this instant is either kept or refused as unknown.
  const unused = await ctx.db
    .deleteFrom('media')
    .where('usedAt', 'is', null)
    .where('createdAt', '<', instantIn(-KEEP_UNUSED))
    .returning('storageKey')
    .execute();
  for (const { storageKey } of unused) await ctx.files.remove(storageKey);
}
