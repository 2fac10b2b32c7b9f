import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { filesIn, fingerprint, ROOT, run, whenChanged } from './steps.js';

const INPUTS = [
  'package-lock.json',
  'common',
  'scripts/webBuild.js',
  ...[
    'App.jsx',
    'app.json',
    'metro.config.js',
    'assets',
    'generators',
    'public',
    'serviceWorker.js',
    'src',
    'viewer',
  ].map((name) => `frontend/${name}`),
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

/** The worker installs the page, its code and its icons. A name with a hash in it needs no revision. */
async function buildServiceWorker() {
  // Imported here, since this script also runs before anything is installed.
  const { build } = await import('esbuild');
  const dist = path.join(ROOT, 'frontend/dist');
  const hashed = [...filesIn('frontend/dist/_expo'), ...filesIn('frontend/dist/assets/generated')]
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .map((file) => ({ url: path.relative(dist, file).replaceAll(path.sep, '/'), revision: null }));
  const page = { url: 'index.html', revision: fingerprint(['frontend/dist/index.html']) };
  await build({
    entryPoints: [path.join(ROOT, 'frontend/serviceWorker.js')],
    outdir: dist,
    bundle: true,
    minify: true,
    define: { FIRST_SCREEN_FILES: JSON.stringify([page, ...hashed]) },
  });
}

export const ensureWebBuild = () =>
  whenChanged('frontend/dist/.built', fingerprint(INPUTS), async () => {
    console.log('Building the web app.');
    exportApp(['--platform', 'web']);
    await buildServiceWorker();
    await Promise.all(
      filesIn('frontend/dist')
        .filter((file) => /\.(js|html|css|ttf)$/.test(file))
        .map(precompress),
    );
  });
