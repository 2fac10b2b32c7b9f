import { DAY, instantIn } from '#common/calendar.js';
import { closeSockets } from '../../events/announce.js';
import { deleteRows, insertRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { selectAccounts } from '../../models/users.js';
import { Refusal } from '../../support/refusal.js';
import { hashToken, randomToken } from '../../support/secret.js';

const IDLE_LIFETIME = 90 * DAY;

// The stored expiry has a day in hand, so that it is written once a day and not on every request.
const newExpiry = () => instantIn(IDLE_LIFETIME + DAY);

export async function startSession(tx, authId) {
  const token = randomToken();
  await insertRow(tx, 'sessions', { tokenHash: hashToken(token), authId, expiresAt: newExpiry() });
  return token;
}

export async function actorOfSession(ctx, sessionHash) {
  const actor = await selectAccounts(ctx)
    .innerJoin('sessions', 'sessions.authId', 'users.authId')
    .select(['sessions.tokenHash as sessionHash', 'sessions.expiresAt'])
    .where('sessions.tokenHash', '=', sessionHash)
    .executeTakeFirst();
  const remaining = Date.parse(actor?.expiresAt) - Date.now();
  if (!(remaining > 0)) throw new Refusal(401, 'signed_out');
  if (remaining < IDLE_LIFETIME)
    await ctx.db
      .updateTable('sessions')
      .set({ expiresAt: newExpiry() })
      .where('tokenHash', '=', sessionHash)
      .execute();
  return actor;
}

export const actorOfToken = (ctx, token) => actorOfSession(ctx, hashToken(token));

export const signOut = (ctx, { authId, sessionHash }) =>
  transact(ctx, async (tx) => {
    await deleteRows(tx, 'sessions', 'tokenHash', sessionHash);
    closeSockets(tx, authId, sessionHash);
  });

/** Parts a user from their sign-in, and ends its sessions and sockets. The user's records stay. */
export async function detachSignIn(tx, { id, authId }) {
  if (!authId) return;
  await tx.db
    .updateTable('users')
    .set({ authId: null, pushToken: null })
    .where((eb) => eb.and({ id, authId }))
    .execute();
  await deleteRows(tx, 'sessions', 'authId', authId);
  closeSockets(tx, authId);
}
