import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { filesIn, fingerprint, run, whenChanged } from './steps.js';

const INPUTS = [
  'package-lock.json',
  'common',
  'scripts/webBuild.js',
  ...['App.jsx', 'app.json', 'metro.config.js', 'assets', 'generators', 'public', 'src', 'viewer'].map(
    (name) => `frontend/${name}`,
  ),
];

export function exportApp(args) {
  run('node', ['generate.mjs'], { cwd: 'frontend' });
  run('npx', ['expo', 'export', ...args], {
    cwd: 'frontend',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** The server sends these in place of the file, so it compresses nothing per request. */
async function precompress(file) {
  const bytes = await fs.readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 7 };
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
}

export const ensureWebBuild = () =>
  whenChanged('frontend/dist/.built', fingerprint(INPUTS), async () => {
    console.log('Building the web app.');
    exportApp(['--platform', 'web']);
    await Promise.all(
      filesIn('frontend/dist')
        .filter((file) => /\.(js|html|css|ttf)$/.test(file))
        .map(precompress),
    );
  });
