import { randomInt } from 'node:crypto';
import { DAY, instantIn, MINUTE, nowInstant } from '#common/calendar.js';
import { SIGN_IN_CODE_MINUTES } from '#common/limits.js';
import { countTry, forgetTries } from '../../models/rateCounters.js';
import { updateRow, upsertRows } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findAccount, insertUser, lockSignIn } from '../../models/users.js';
import { accountResource } from '../../resources/user.js';
import { Refusal } from '../../support/refusal.js';
import { signText } from '../../support/secret.js';
import { translator } from '../../support/translate.js';
import { startSession } from './sessions.js';

const PER_ADDRESS = { max: 600, window: MINUTE };
const CODES_PER_EMAIL = { max: 5, window: 10 * MINUTE };
const GUESSES_PER_EMAIL = { max: 8, window: 10 * MINUTE };
const DAILY_GUESSES_PER_EMAIL = { max: 40, window: DAY };

const hashCode = (ctx, email, code) => signText(ctx.secret, `${email} ${code}`);

/** Answers alike for known and unknown addresses. A new code replaces the last. */
export async function sendCode(ctx, { email }, { ip, language }) {
  await countTry(ctx, `codes-from:${ip}`, PER_ADDRESS);
  await countTry(ctx, `codes:${email}`, CODES_PER_EMAIL);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    email,
    codeHash: hashCode(ctx, email, code),
    expiresAt: instantIn(SIGN_IN_CODE_MINUTES * MINUTE),
  };
  await upsertRows(ctx, 'signInCodes', [stored], { key: ['email'] });

  const t = translator((await findAccount(ctx, email))?.language ?? language);
  await ctx.mailer
    .send({
      to: email,
      subject: t('mail.code.subject'),
      text: t('mail.code.text', { code, minutes: SIGN_IN_CODE_MINUTES }),
    })
    .catch((error) => {
      ctx.log.error({ reason: error.message }, 'A sign-in code could not be mailed');
      throw new Refusal(503, 'mail_unavailable');
    });
}

export async function verifyCode(ctx, { email, code }, { ip, language }) {
  await countTry(ctx, `guesses-from:${ip}`, PER_ADDRESS);
  await countTry(ctx, `guesses:${email}`, GUESSES_PER_EMAIL);
  await countTry(ctx, `daily-guesses:${email}`, DAILY_GUESSES_PER_EMAIL);
  return transact(ctx, async (tx) => {
    const used = await tx.db
      .deleteFrom('signInCodes')
      .where((eb) => eb.and({ email, codeHash: hashCode(tx, email, code) }))
      .where('expiresAt', '>', nowInstant())
      .returning('email')
      .executeTakeFirst();
    if (!used) throw new Refusal(422, 'wrong_code');
    for (const counter of ['codes', 'guesses', 'daily-guesses']) await forgetTries(tx, `${counter}:${email}`);

    const { id: authId } = await lockSignIn(tx, email);
    const known = await findAccount(tx, email);
    if (!known) await insertUser(tx, { authId, role: 'owner', displayName: email.split('@')[0], language });
    else if (!known.language) await updateRow(tx, 'users', known.id, { language });
    return { token: await startSession(tx, authId), user: accountResource(await findAccount(tx, email)) };
  });
}
