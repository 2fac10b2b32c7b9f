import { HOUR, nowInstant } from '#common/calendar.js';

export const every = HOUR;

export async function run(ctx) {
  for (const table of ['signInCodes', 'sessions', 'socketTokens', 'rateCounters'])
    await ctx.db.deleteFrom(table).where('expiresAt', '<', nowInstant()).execute();
}
