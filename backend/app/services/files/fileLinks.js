import { findVisible } from '../../models/visibility.js';
import { notFound } from '../../support/refusal.js';
import { readLink, signLink } from '../../support/signedLinks.js';
import { actorOfSession } from '../accounts/sessions.js';

export const FILE_PATH = '/files';

const FINDERS = {
  async media(ctx, actor, id) {
    const unsent = await ctx.db
      .selectFrom('media')
      .selectAll()
      .where((eb) => eb.and({ id, uploaderId: actor.id }))
      .where('usedAt', 'is', null)
      .executeTakeFirst();
    const media = unsent ?? (await findVisible(ctx, actor, 'media', id));
    if (!unsent && !media.ownerId) throw notFound();
    return media;
  },
  async document(ctx, actor, id) {
    const document = await findVisible(ctx, actor, 'documents', id);
    if (document.recalledAt) throw notFound();
    return document;
  },
};

export async function linkToFile(ctx, actor, kind, id) {
  await FINDERS[kind](ctx, actor, id);
  return signLink(ctx, FILE_PATH, [actor.sessionHash, kind, id]);
}

/** A link is checked again each time it is opened, so it dies with its session and with a recall. */
export async function openFileLink(ctx, token) {
  const [sessionHash, kind, id] = readLink(ctx, FILE_PATH, token);
  return FINDERS[kind](ctx, await actorOfSession(ctx, sessionHash), id);
}
