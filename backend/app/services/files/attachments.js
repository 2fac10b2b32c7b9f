import { nowInstant } from '#common/calendar.js';
import { indexBy, unique } from '#common/collections.js';
import { among } from '../../models/rows.js';
import { locking } from '../../models/transaction.js';
import { mediaResource } from '../../resources/media.js';
import { notFound, Refusal } from '../../support/refusal.js';

/** The actor's own uploads, in the order asked for, marked as used so that they are kept. */
export async function claimUploads(tx, actor, ids, purposes) {
  if (ids.length === 0) return [];
  const found = indexBy(
    await locking(
      tx,
      tx.db
        .selectFrom('media')
        .selectAll()
        .where(among(tx, 'id', ids))
        .where('uploaderId', '=', actor.id),
    ).execute(),
  );
  if (ids.some((id) => !found.has(id))) throw notFound();
  const uploads = ids.map((id) => found.get(id));
  if (uploads.some(({ purpose }) => !purposes.includes(purpose))) throw new Refusal(415, 'wrong_purpose');
  await tx.db
    .updateTable('media')
    .set({ usedAt: nowInstant() })
    .where(among(tx, 'id', ids))
    .execute();
  return uploads;
}

/** Shows the actor's photos and videos to one owner and the company. Resolves to their descriptions. */
export async function shareMedia(tx, actor, { ownerId }, ids) {
  const uploads = await claimUploads(tx, actor, unique(ids), ['photo', 'video']);
  if (uploads.some((upload) => upload.ownerId && upload.ownerId !== ownerId))
    throw new Refusal(409, 'media_in_use');
  if (uploads.length > 0)
    await tx.db
      .updateTable('media')
      .set({ ownerId })
      .where(among(tx, 'id', ids))
      .execute();
  return uploads.map(mediaResource);
}
