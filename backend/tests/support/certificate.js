import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import selfsigned from 'selfsigned';

/** A certificate for 127.0.0.1: `ca` for a client to trust, and the `variables` that name its files. */
export async function useCertificate() {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'owner-messaging-tls-'));
  after(() => fs.rm(folder, { recursive: true }));
  const { cert, private: key } = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const variables = { TLS_CERT: path.join(folder, 'cert.pem'), TLS_KEY: path.join(folder, 'key.pem') };
  await fs.writeFile(variables.TLS_CERT, cert);
  await fs.writeFile(variables.TLS_KEY, key);
  return { ca: cert, variables };
}
