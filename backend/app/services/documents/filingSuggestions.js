import { SECOND } from '#common/calendar.js';
import { pick } from '#common/collections.js';
import { suggestFiling } from '#common/filing.js';
import { findVisible, visible } from '../../models/visibility.js';
import { readPdfText } from '../../reading/pdfText.js';
import { notFound } from '../../support/refusal.js';

/** Someone is waiting, and the first page says what a document is. */
const LIMITS = { maxPages: 1, maxLength: 3000, timeout: 10 * SECOND };

const findOwnUpload = (ctx, actor, id) =>
  ctx.db
    .selectFrom('media')
    .select(['mime', 'storageKey'])
    .where((eb) => eb.and({ id, uploaderId: actor.id }))
    .executeTakeFirstOrThrow(notFound);

export async function suggestFolder(ctx, actor, { threadId, fileName, mediaId }) {
  const { ownerId } = await findVisible(ctx, actor, 'threads', threadId);
  const properties = await visible(ctx, actor, 'properties', ownerId)
    .select(['id', 'name', 'archivedAt'])
    .execute();
  const upload = mediaId && (await findOwnUpload(ctx, actor, mediaId));
  const worthReading = upload?.mime === 'application/pdf' && suggestFiling(fileName, properties).open;
  const text = worthReading ? await readPdfText(ctx, upload, LIMITS) : '';
  return pick(suggestFiling(fileName, properties, text), ['propertyId', 'docType', 'title']);
}
