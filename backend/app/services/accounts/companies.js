import { nowInstant } from '#common/calendar.js';
import { updateSockets } from '../../events/announce.js';
import { deleteRows, insertRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findAccount, insertUser, lockSignIn } from '../../models/users.js';
import { newId } from '../../support/ids.js';
import { Refusal } from '../../support/refusal.js';

/** Frees the sign-in of `email` for a company's user, by dropping the empty user that it had while unlinked. */
export async function releaseSignIn(tx, email) {
  const { id: authId } = await lockSignIn(tx, email);
  const current = await findAccount(tx, email);
  if (current?.companyId) throw new Refusal(409, 'already_linked');
  if (current) await deleteRows(tx, 'users', 'id', current.id);
  return { authId, language: current?.language ?? null };
}

/** Owners see the name, so a manager who has given none goes by the company's. */
export async function addManager(tx, company, { email, displayName }) {
  const manager = await insertUser(tx, {
    ...(await releaseSignIn(tx, email)),
    role: 'manager',
    companyId: company.id,
    displayName: displayName ?? company.name,
  });
  updateSockets(tx, manager);
  return { ...manager, email };
}

export const createCompany = (ctx, { name, manager, managerName }) =>
  transact(ctx, async (tx) => {
    const company = await insertRow(tx, 'companies', { id: newId(), name, createdAt: nowInstant() });
    await addManager(tx, company, { email: manager, displayName: managerName });
    return company;
  });
