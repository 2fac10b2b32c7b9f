// A file is erased only on evidence that its use has ended, never just because the database does not know it.
// Otherwise a server that was started on the wrong database would erase them all.
import { setImmediate } from 'node:timers/promises';
import { DAY, HOUR, instantIn } from '#common/calendar.js';
import { idsOf } from '#common/collections.js';
import { readPage } from '../../models/pages.js';
import { among } from '../../models/rows.js';
import { inTurns } from '../../support/turns.js';

/** Long enough for a form that was left open. The outbox uploads again whatever has gone. */
const KEEP_UNUSED = 7 * DAY;

/** Lets a download or a backup that still counts on a file finish. */
const KEEP_ENDED = DAY;

const AT_ONCE = 500;
const HOLDERS = ['media', 'documents', 'imports'];

const keysOf = (rows) => rows.map(({ storageKey }) => storageKey);

/** Those of `keys` that a record names. */
async function findHeld(ctx, keys) {
  const held = [];
  for await (const batch of inTurns(keys, AT_ONCE))
    for (const table of HOLDERS)
      held.push(
        ...(await ctx.db
          .selectFrom(table)
          .select('storageKey')
          .where(among(ctx, 'storageKey', batch))
          .execute()),
      );
  return new Set(keysOf(held));
}

async function removeUnheld(ctx, keys) {
  const held = await findHeld(ctx, keys);
  for (const key of keys) if (!held.has(key)) await ctx.files.remove(key);
}

/** A recalled document's row stays, so that devices learn of the recall, but lets go of its file. */
async function sweepRecalled(ctx) {
  const recalled = await ctx.db
    .selectFrom('documents')
    .select(['id', 'storageKey'])
    .where('recalledAt', '<', instantIn(-KEEP_ENDED))
    .where('storageKey', '!=', '')
    .execute();
  await ctx.db
    .updateTable('documents')
    .set({ storageKey: '' })
    .where(among(ctx, 'id', idsOf(recalled)))
    .execute();
  await removeUnheld(ctx, keysOf(recalled));
}

/** One statement decides, so an upload that is being attached this instant is either kept or refused as unknown. */
async function dropUploads(ctx, narrow) {
  const dropped = await narrow(ctx.db.deleteFrom('media')).returning('storageKey').execute();
  await removeUnheld(ctx, keysOf(dropped));
}

const neverSent = (uploads) =>
  uploads.where('usedAt', 'is', null).where('createdAt', '<', instantIn(-KEEP_UNUSED));

/** Uploads whose documents were all recalled, or whose draft was deleted or given another PDF. */
async function sweepSpentUploads(ctx) {
  // Publishing files a draft's PDF in the same transaction, and attaching it renews `usedAt`. So an upload that
  // is in no draft now is either filed by the time it is looked at, or of no more use.
  const drafts = await ctx.db
    .selectFrom('reports')
    .select('draftPdf')
    .where('draftPdf', 'is not', null)
    .execute();
  const inDrafts = new Set(drafts.map(({ draftPdf }) => JSON.parse(draftPdf).mediaId));
  const settled = (uploads) => uploads.where('usedAt', '<', instantIn(-KEEP_ENDED));
  const attached = settled(ctx.db.selectFrom('media')).select('id').where('purpose', '=', 'document');
  const isFiled = (eb) =>
    eb.exists(
      eb.selectFrom('documents').select('id').whereRef('documents.storageKey', '=', 'media.storageKey'),
    );

  let cursor;
  do {
    const page = await readPage(attached, { limit: AT_ONCE, cursor }, { by: ['id'] });
    const ids = idsOf(page.items).filter((id) => !inDrafts.has(id));
    await dropUploads(ctx, (uploads) =>
      settled(uploads)
        .where(among(ctx, 'id', ids))
        .where((eb) => eb.not(isFiled(eb))),
    );
    cursor = page.next;
    await setImmediate();
  } while (cursor);
}

/** Files whose record never followed, because the server or its database went down in between. */
async function sweepUnrecorded(ctx) {
  const unconfirmed = await ctx.files.listUnconfirmed();
  const held = await findHeld(ctx, keysOf(unconfirmed));
  for (const { storageKey, keptAt } of unconfirmed)
    if (held.has(storageKey)) await ctx.files.confirm(storageKey);
    else if (keptAt < instantIn(-KEEP_UNUSED)) await ctx.files.remove(storageKey);
}

/** Erases the stored files that nobody can reach any more. */
export async function sweepFiles(ctx) {
  await ctx.files.discardAbandoned(instantIn(-HOUR));
  await sweepRecalled(ctx);
  await dropUploads(ctx, neverSent);
  await sweepSpentUploads(ctx);
  await sweepUnrecorded(ctx);
}
