import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import which from 'which';
import { aptInstall, canUseApt } from './apt.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findProgram(name) {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    process.env.PATH,
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  return which.sync(name, { path: folders.join(path.delimiter), nothrow: true });
}

/** PostgreSQL refuses to run as root. */
function runAsOrdinaryUser(program, ...args) {
  const [command, ...rest] = [
    ...(process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
    program,
    ...args,
  ];
  return execFileSync(command, rest, { cwd: os.tmpdir(), encoding: 'utf8' }).trim();
}

/** A throwaway PostgreSQL server on loopback: `{url, stop}`. */
export async function startPostgres() {
  if (!findProgram('initdb') && canUseApt()) aptInstall('postgresql');
  if (!findProgram('initdb')) throw new Error('PostgreSQL is not installed: initdb was not found.');
  const folder = runAsOrdinaryUser('mktemp', '-d');
  const port = await getPort({ host: '127.0.0.1' });
  const control = (...args) => runAsOrdinaryUser(findProgram('pg_ctl'), '-D', folder, '-w', ...args);

  runAsOrdinaryUser(findProgram('initdb'), '-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8');
  control('-l', path.join(folder, 'log'), '-o', `-p ${port} -h 127.0.0.1 -k ${folder} -N 300`, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop() {
      control('-m', 'immediate', 'stop');
      fs.rmSync(folder, { recursive: true });
    },
  };
}
