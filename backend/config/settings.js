import path from 'node:path';
import { z } from 'zod';
import { isLoopback, readCertificate, refuseUnsafeHost } from './network.js';

const PORT_RULE = 'must be a number from 0 to 65535';
const PUBLIC_RULE = 'must be an https:// address';
const PROXY_RULE = 'must list the proxy’s addresses or ranges, such as 127.0.0.1,10.0.0.0/24';

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_RULE)
  .refine((address) => !address.endsWith('/0'), PROXY_RULE);

// The address that the server prints ends in /app/, which a link adds for itself.
const publicOrigin = z
  .url({ protocol: /^https?$/, error: PUBLIC_RULE })
  .transform((address) => new URL(address))
  .refine(({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname), PUBLIC_RULE)
  .transform(({ origin }) => origin);

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(4000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an address').default('Owner Messaging <no-reply@localhost>'),
  PUBLIC_URL: publicOrigin.optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.trim().split(/\s*,\s*/))
    .pipe(z.array(proxyAddress))
    .optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
});

/** Throws an error that names each wrong setting. An empty variable counts as unset. */
export function readSettings(environment) {
  const { data, error } = variables.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n'));
  const tls = readCertificate(data);
  refuseUnsafeHost(data);
  const dataDir = path.resolve(data.DATA_DIR);
  return {
    host: data.HOST,
    port: data.PORT,
    tls,
    trustProxy: data.TRUST_PROXY ?? false,
    dataDir,
    databaseUrl: data.DATABASE_URL,
    databaseFile: path.join(dataDir, 'database.sqlite'),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL,
    logLevel: data.LOG_LEVEL,
  };
}
