import { timingSafeEqual } from 'node:crypto';
import { MINUTE } from '#common/calendar.js';
import { notFound, Refusal } from './refusal.js';
import { signText } from './secret.js';

const LIFETIME = 15 * MINUTE;

/** `{url}` for a public route, carrying `claims` that only that route accepts. The token is in the query, which is never logged. */
export function signLink(ctx, path, claims) {
  const payload = Buffer.from(JSON.stringify([Date.now() + LIFETIME, claims])).toString('base64url');
  return { url: `${path}?token=${payload}.${signText(ctx.secret, `${path} ${payload}`)}` };
}

export function readLink(ctx, path, token) {
  const [payload, signature = ''] = token.split('.');
  const [given, expected] = [signature, signText(ctx.secret, `${path} ${payload}`)].map((text) =>
    Buffer.from(text),
  );
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw notFound();
  const [expiresAt, claims] = JSON.parse(Buffer.from(payload, 'base64url'));
  if (expiresAt < Date.now()) throw new Refusal(410, 'link_expired');
  return claims;
}
