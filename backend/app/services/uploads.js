import { fileTypeFromFile } from 'file-type';
import { MINUTE, nowInstant } from '#common/calendar.js';
import { DOCUMENT_MIMES, MAX_UPLOAD_BYTES, MB } from '#common/limits.js';
import { countTry } from '../models/rateCounters.js';
import { mediaResource } from '../resources/media.js';
import { newId } from '../support/ids.js';
import { Refusal } from '../support/refusal.js';

const UPLOADS_PER_USER = { max: 600, window: MINUTE };

const ACCEPTED_MIMES = {
  document: DOCUMENT_MIMES,
  photo: ['image/jpeg', 'image/png'],
  video: ['video/mp4', 'video/quicktime'],
};

const tooLarge = (purpose) =>
  new Refusal(413, `${purpose}_too_large`, { limit: MAX_UPLOAD_BYTES[purpose] / MB });

const findUpload = (ctx, uploaderId, clientId) =>
  ctx.db
    .selectFrom('media')
    .selectAll()
    .where('uploaderId', '=', uploaderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

async function* limited(stream, purpose) {
  let size = 0;
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > MAX_UPLOAD_BYTES[purpose]) throw tooLarge(purpose);
    yield chunk;
  }
}

export async function storeUpload(ctx, actor, { stream, fileName, purpose, size, clientId = null }) {
  const replayed = await findUpload(ctx, actor.id, clientId);
  if (replayed) return mediaResource(replayed);
  if (size > MAX_UPLOAD_BYTES[purpose]) throw tooLarge(purpose);
  await countTry(ctx, `uploads:${actor.id}`, UPLOADS_PER_USER);

  const received = await ctx.files.receive(limited(stream, purpose));
  try {
    if (received.sizeBytes === 0) throw new Refusal(422, 'file_empty');
    const mime = (await fileTypeFromFile(received.path))?.mime;
    if (!ACCEPTED_MIMES[purpose].includes(mime)) throw new Refusal(415, `${purpose}_type`);
    const stored = await ctx.files.keep(received);
    const row = await ctx.db
      .insertInto('media')
      .values({
        id: newId(),
        companyId: actor.companyId,
        uploaderId: actor.id,
        clientId,
        purpose,
        fileName,
        mime,
        ...stored,
        status: 'ready',
        createdAt: nowInstant(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) await ctx.files.remove(stored.storageKey);
    return mediaResource(row ?? (await findUpload(ctx, actor.id, clientId)));
  } finally {
    await ctx.files.discard(received);
  }
}
