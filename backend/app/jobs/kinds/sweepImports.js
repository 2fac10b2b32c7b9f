import { HOUR, instantIn } from '#common/calendar.js';
import { listStaged, PREVIEW_LIFE, reportsInTurns, withinRun } from '../../models/imports.js';
import { deleteRows, hasRows } from '../../models/rows.js';

export const every = HOUR;

export async function run(ctx) {
  // The extra hour lets a commit that began in time finish.
  const old = await ctx.db
    .selectFrom('imports')
    .select(['id', 'storageKey'])
    .where('createdAt', '<', instantIn(-PREVIEW_LIFE - HOUR))
    .execute();
  for (const { id, storageKey } of old) {
    for await (const run of reportsInTurns(await listStaged(ctx, id)))
      await withinRun(ctx.db.deleteFrom('importReports'), id, run).execute();
    await deleteRows(ctx, 'imports', 'id', id);
    // Every preview of one upload reads the same file.
    if (!(await hasRows(ctx, 'imports', { storageKey }))) await ctx.files.remove(storageKey);
  }
}
