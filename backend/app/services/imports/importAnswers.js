import { among } from '../../models/rows.js';
import { visible } from '../../models/visibility.js';

export const readRememberedAnswers = (ctx, actor) =>
  visible(ctx, actor, 'importAnswers')
    .select(['key', 'code', 'subject', 'direction', 'answer', 'answerName'])
    .orderBy('id', 'desc')
    .execute();

/** Forgetting what is not remembered changes nothing, so a repeat is harmless. */
export async function forgetAnswers(ctx, { companyId }, keys) {
  await ctx.db
    .deleteFrom('importAnswers')
    .where('companyId', '=', companyId)
    .where(among(ctx, 'key', keys))
    .execute();
  return { keys };
}
