import path from 'node:path';
import { z } from 'zod';

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535, 'must be at most 65535').default(4000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().default('Owner Messaging <no-reply@localhost>'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an https:// address' }).optional(),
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
  const dataDir = path.resolve(data.DATA_DIR);
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir,
    databaseUrl: data.DATABASE_URL,
    databaseFile: path.join(dataDir, 'database.sqlite'),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    logLevel: data.LOG_LEVEL,
  };
}
