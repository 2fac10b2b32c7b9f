import fs from 'node:fs';
import net from 'node:net';
import tls from 'node:tls';
import { blame } from './blame.js';

const LOOPBACK = new net.BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8, 'ipv4');
LOOPBACK.addAddress('::1', 'ipv6');

export const isLoopback = (host) =>
  host === 'localhost' || LOOPBACK.check(host, net.isIPv6(host) ? 'ipv6' : 'ipv4');

function checked(problem, read) {
  try {
    return read();
  } catch (error) {
    return blame(problem)(error);
  }
}

/** `{cert, key}` for an HTTPS server, or null when neither file is named. */
export function readCertificate({ TLS_CERT, TLS_KEY }) {
  if (!TLS_CERT && !TLS_KEY) return null;
  if (!TLS_CERT || !TLS_KEY) throw new Error('TLS_CERT and TLS_KEY must be set together');
  const cert = checked('TLS_CERT cannot be read', () => fs.readFileSync(TLS_CERT));
  const key = checked('TLS_KEY cannot be read', () => fs.readFileSync(TLS_KEY));
  checked('TLS_CERT must be a PEM certificate', () => tls.createSecureContext({ cert }));
  checked('TLS_KEY must be the PEM key of that certificate', () => tls.createSecureContext({ cert, key }));
  return { cert, key };
}

/** Other machines may reach the server only if traffic is encrypted and codes go out by mail. */
export function refuseUnsafeHost({ HOST, SMTP_URL, TLS_CERT, TRUST_PROXY }) {
  if (isLoopback(HOST)) return;
  const missing = [
    !SMTP_URL && 'SMTP_URL',
    !TLS_CERT && !TRUST_PROXY && 'TLS_CERT and TLS_KEY, or TRUST_PROXY',
  ].filter(Boolean);
  if (missing.length > 0)
    throw new Error(missing.map((names) => `HOST ${HOST} faces a network, so set ${names}`).join('\n'));
}
