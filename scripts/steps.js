import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a program from the project's root, or from `cwd` under it. On Windows npm is a script, which needs a shell. */
export const run = (program, args, { cwd = '.', env } = {}) =>
  execFileSync(program, args, {
    cwd: path.join(ROOT, cwd),
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });

/** The files at or under a path in the project. */
export function filesIn(name) {
  const full = path.join(ROOT, name);
  if (!fs.existsSync(full)) return [];
  return fs.statSync(full).isFile()
    ? [full]
    : fs
        .readdirSync(full)
        .sort()
        .flatMap((child) => filesIn(path.join(name, child)));
}

export const fingerprint = (names) =>
  names
    .flatMap(filesIn)
    .reduce(
      (hash, file) => hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file)),
      createHash('sha256'),
    )
    .digest('hex');

/** Does `step` unless the stamp file says that it was done for the same inputs. */
export async function whenChanged(stampName, inputs, step) {
  const stamp = path.join(ROOT, stampName);
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === inputs) return;
  await step();
  fs.writeFileSync(stamp, inputs);
}
