import { randomInt } from 'node:crypto';
import { DAY, instantIn, MINUTE, nowInstant } from '#common/calendar.js';
import { INVITE_CODE_LENGTH, INVITE_DAYS } from '#common/limits.js';
import { announceChange, updateSockets } from '../../events/announce.js';
import { countTry } from '../../models/rateCounters.js';
import { insertRow, updateRow } from '../../models/rows.js';
import { insertThread } from '../../models/threads.js';
import { locking, transact } from '../../models/transaction.js';
import { findAccount, findOwner, insertUser } from '../../models/users.js';
import { accountResource } from '../../resources/user.js';
import { Refusal } from '../../support/refusal.js';
import { releaseSignIn } from './companies.js';
import { detachSignIn } from './sessions.js';

/** Without 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V, which are mistaken for each other. */
const ALPHABET = '34679ACDEFGHJKMNPRTWXY';
const TRIES_PER_ADDRESS = { max: 120, window: MINUTE };
const TRIES_PER_SIGN_IN = { max: 10, window: 10 * MINUTE };

const newCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

async function createOwner(tx, { companyId }, displayName) {
  const owner = await insertUser(tx, { role: 'owner', companyId, displayName });
  await insertThread(tx, { companyId, ownerId: owner.id });
  return owner;
}

export const voidInvitations = (tx, ownerId) =>
  tx.db
    .updateTable('invitations')
    .set({ status: 'expired' })
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'active')
    .execute();

/** Invites a new owner, or with `ownerId` issues a new code for an existing one. */
export const invite = (ctx, actor, { ownerName, ownerId }) =>
  transact(ctx, async (tx) => {
    const owner = ownerId
      ? await findOwner(tx, actor, ownerId, { lock: true })
      : await createOwner(tx, actor, ownerName);
    await voidInvitations(tx, owner.id);
    announceChange(tx, { companyId: actor.companyId }, 'owners', 'threads');
    return insertRow(tx, 'invitations', {
      code: newCode(),
      companyId: actor.companyId,
      ownerId: owner.id,
      ownerName: owner.displayName,
      status: 'active',
      expiresAt: instantIn(INVITE_DAYS * DAY),
      createdAt: nowInstant(),
    });
  });

/** Locks the invited owner, then reads the invitation as it stands under that lock. */
async function lockInvitedOwner(tx, code) {
  const invitation = tx.db.selectFrom('invitations').where('code', '=', code);
  const owner = await locking(
    tx,
    tx.db.selectFrom('users').selectAll().where('id', '=', invitation.select('ownerId')),
  ).executeTakeFirst();
  if (!owner) throw new Refusal(404, 'invitation_unknown');
  const { status, expiresAt } = await invitation.selectAll().executeTakeFirstOrThrow();
  if (status === 'used') throw new Refusal(409, 'invitation_used');
  if (status === 'expired' || expiresAt <= nowInstant()) throw new Refusal(410, 'invitation_expired');
  return owner;
}

export async function acceptInvitation(ctx, actor, { code }, ip) {
  await countTry(ctx, `invitations-from:${ip}`, TRIES_PER_ADDRESS);
  await countTry(ctx, `invitations:${actor.authId}`, TRIES_PER_SIGN_IN);
  return transact(ctx, async (tx) => {
    const signIn = await releaseSignIn(tx, actor.email);
    const owner = await lockInvitedOwner(tx, code);
    await detachSignIn(tx, owner);
    await updateRow(tx, 'users', owner.id, signIn);
    await tx.db.updateTable('invitations').set({ status: 'used' }).where('code', '=', code).execute();

    const account = await findAccount(tx, actor.email);
    updateSockets(tx, account);
    announceChange(tx, { companyId: owner.companyId, ownerId: owner.id }, 'owners', 'me');
    return accountResource(account);
  });
}
