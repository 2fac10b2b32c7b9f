import { instantIn, nowInstant, SECOND } from '#common/calendar.js';
import { indexBy } from '#common/collections.js';
import { among, insertRows } from '../../models/rows.js';
import { createBatcher } from '../../support/batcher.js';
import { hashToken, randomToken } from '../../support/secret.js';
import { actorOfSession } from './sessions.js';

const LIFETIME = 30 * SECOND;

async function issueTokens(ctx, actors) {
  const tokens = actors.map(randomToken);
  const expiresAt = instantIn(LIFETIME);
  const rows = actors.map(({ sessionHash }, index) => ({
    tokenHash: hashToken(tokens[index]),
    sessionHash,
    expiresAt,
  }));
  await insertRows(ctx, 'socketTokens', rows);
  return tokens.map((token) => ({ token }));
}

/** Each token's session. One that comes twice in a batch counts only the first time. */
async function spendTokens(ctx, tokens) {
  const hashes = tokens.map(hashToken);
  const spent = await ctx.db
    .deleteFrom('socketTokens')
    .where(among(ctx, 'tokenHash', hashes))
    .where('expiresAt', '>', nowInstant())
    .returning(['tokenHash as id', 'sessionHash'])
    .execute();
  const byHash = indexBy(spent);
  return hashes.map((hash, index) => (hashes.indexOf(hash) === index && byHash.get(hash)?.sessionHash) || '');
}

/** Single-use tokens for opening a socket. After a restart thousands ask at once, so they share each sync to disk. */
export function createSocketTokens(ctx) {
  const spend = createBatcher({ run: (tokens) => spendTokens(ctx, tokens) });
  return {
    issue: createBatcher({ run: (actors) => issueTokens(ctx, actors) }),
    actorOf: async (token) => actorOfSession(ctx, await spend(token)),
  };
}
