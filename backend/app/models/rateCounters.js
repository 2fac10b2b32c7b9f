import { sql } from 'kysely';
import { instantIn, nowInstant, SECOND } from '#common/calendar.js';
import { Refusal } from '../support/refusal.js';
import { deleteRows } from './rows.js';

/** Counts one try at `key`, for all servers, and refuses past `max` in `window`. Call it outside a transaction, which a refusal would undo. */
export async function countTry(ctx, key, { max, window }) {
  const over = sql`"rateCounters"."expiresAt" <= ${nowInstant()}`;
  const { count, expiresAt } = await ctx.db
    .insertInto('rateCounters')
    .values({ key, count: 1, expiresAt: instantIn(window) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${over} then 1 else "rateCounters"."count" + 1 end`,
        expiresAt: sql`case when ${over} then excluded."expiresAt" else "rateCounters"."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count <= max) return;
  const retryAfterSec = Math.max(1, Math.ceil((Date.parse(expiresAt) - Date.now()) / SECOND));
  throw new Refusal(429, 'too_many_tries', { retryAfterSec, minutes: Math.ceil(retryAfterSec / 60) });
}

export const forgetTries = (ctx, key) => deleteRows(ctx, 'rateCounters', 'key', key);
