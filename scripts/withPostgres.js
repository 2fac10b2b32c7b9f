// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
const { url, stop } = await startPostgres();
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: url },
});
stop();
process.exitCode = status ?? 1;
