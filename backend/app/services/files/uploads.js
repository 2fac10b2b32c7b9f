import path from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { MINUTE, nowInstant } from '#common/calendar.js';
import { savedName } from '#common/files.js';
import { DOCUMENT_MIMES } from '#common/limits.js';
import { countTry } from '../../models/rateCounters.js';
import { mediaResource } from '../../resources/media.js';
import { cleanPhoto } from '../../storage/photos.js';
import { checkSize, limited } from '../../storage/sizeLimits.js';
import { cleanVideo } from '../../storage/videos.js';
import { newId } from '../../support/ids.js';
import { Refusal } from '../../support/refusal.js';

const UPLOADS_PER_USER = { max: 600, window: MINUTE };

/** `clean` resolves to the `file` to keep, and to what it learned about it. A document's bytes are untouched. */
const PURPOSES = {
  document: { mimes: DOCUMENT_MIMES, clean: (ctx, file) => ({ file }) },
  photo: {
    mimes: ['jpeg', 'png', 'heic', 'heif', 'webp', 'gif'].map((format) => `image/${format}`),
    clean: cleanPhoto,
  },
  video: { mimes: ['video/mp4', 'video/quicktime'], clean: cleanVideo },
};

const PURPOSE_OF_TYPE = { image: 'photo', video: 'video' };
const purposeOf = (mime) => PURPOSE_OF_TYPE[/^(image|video)\//.exec(mime)?.[1]] ?? 'document';

const findUpload = (ctx, uploaderId, clientId) =>
  ctx.db
    .selectFrom('media')
    .selectAll()
    .where('uploaderId', '=', uploaderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

/** Resolves to the media columns that describe the stored file. Whatever goes wrong, nothing is left behind. */
async function receiveFile(ctx, stream, purpose) {
  const temporary = [await ctx.files.receive(limited(stream, purpose))];
  try {
    const [received] = temporary;
    const mime = (await fileTypeFromFile(received.path))?.mime;
    if (!PURPOSES[purpose].mimes.includes(mime)) throw new Refusal(415, `${purpose}_type`);
    const { file, ...facts } = await PURPOSES[purpose].clean(ctx, received, mime);
    temporary.push(file);
    return { mime, ...facts, ...(await ctx.files.keep(file)) };
  } finally {
    await Promise.all(temporary.map(ctx.files.discard));
  }
}

export async function storeUpload(ctx, actor, upload) {
  const { stream, fileName, mime, purpose = purposeOf(mime), size, clientId = null } = upload;
  const replayed = await findUpload(ctx, actor.id, clientId);
  if (replayed) return mediaResource(replayed);
  if (size > 0) checkSize(purpose, size);
  await countTry(ctx, `uploads:${actor.id}`, UPLOADS_PER_USER);

  const stored = await receiveFile(ctx, stream, purpose);
  const row = await ctx.db
    .insertInto('media')
    .values({
      id: newId(),
      companyId: actor.companyId,
      uploaderId: actor.id,
      clientId,
      purpose,
      // A photo may have changed its format.
      fileName: savedName(purpose === 'photo' ? path.parse(fileName).name : fileName, stored.mime),
      ...stored,
      status: 'ready',
      createdAt: nowInstant(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) await ctx.files.remove(stored.storageKey);
  return mediaResource(row ?? (await findUpload(ctx, actor.id, clientId)));
}
