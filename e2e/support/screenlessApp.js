// The app's own sync code, run in Node. Only the device under it is stood in for.
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { build } from 'esbuild';
import { WebSocket } from 'ws';
import { ROOT } from '../../scripts/steps.js';

const require = createRequire(import.meta.url);
const SOURCE = path.join(ROOT, 'frontend/src');
const STOOD_IN = /(device\/(ids|keptFiles|cachedFiles|network|foreground)|config\/server|async-storage)$/;

const { outputFiles } = await build({
  stdin: {
    contents: `export * from './sync/userSync'; export * from './services/api';`,
    resolveDir: SOURCE,
  },
  bundle: true,
  write: false,
  platform: 'node',
  external: ['axios', 'zod', 'react-native', 'expo-*'],
  plugins: [
    {
      name: 'device',
      setup({ onResolve }) {
        onResolve({ filter: STOOD_IN }, (file) => ({ path: path.basename(file.path), external: true }));
        onResolve({ filter: /^#common/ }, (file) => ({ path: path.join(ROOT, file.path.slice(1)) }));
        onResolve({ filter: /device\/upload$/ }, () => ({
          path: path.join(SOURCE, 'services/device/upload.web.js'),
        }));
      },
    },
  ],
});
const load = compileFunction(outputFiles[0].text, ['module', 'require', 'Date', 'WebSocket']);

/** What outlives the app: its storage, with `room` in characters, its kept files, and which cached files it dropped. */
export const newDisk = () => ({ rows: new Map(), room: Infinity, files: new Map(), dropped: new Set() });

function deviceOf(disk, origin, power) {
  const powered = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [name, async (...args) => power.on && method(...args)]),
    );
  const used = () => [...disk.rows.values()].join('').length;
  return {
    'async-storage': {
      getAllKeys: async () => [...disk.rows.keys()],
      getItem: async (key) => disk.rows.get(key) ?? null,
      multiGet: async (keys) =>
        keys.filter((key) => disk.rows.has(key)).map((key) => [key, disk.rows.get(key)]),
      ...powered({
        setItem(key, text) {
          if (used() + text.length > disk.room) throw new Error('Storage is full');
          disk.rows.set(key, text);
        },
        removeItem: (key) => disk.rows.delete(key),
        multiRemove: (keys) => keys.forEach((key) => disk.rows.delete(key)),
      }),
    },
    keptFiles: {
      keptFiles: () =>
        powered({
          keep: ({ blob, ...kept }) => disk.files.set(kept.id, blob) && kept,
          open: (kept) => ({ ...kept, blob: disk.files.get(kept.id) }),
          drop: ({ id }) => disk.files.delete(id),
          clear: () => disk.files.clear(),
        }),
    },
    cachedFiles: { cachedFiles: () => powered({ drop: (id) => disk.dropped.add(id), clear() {} }) },
    ids: { newClientId: randomUUID },
    server: { serverUrl: () => origin },
    foreground: { watchAppState: () => () => {} },
    network: {
      watchNetwork(listener) {
        power.wake = () => listener(true);
        power.wake();
        return () => {};
      },
    },
  };
}

function clockOffBy(error) {
  return class extends Date {
    static now = () => Date.now() + error;
    constructor(value = Date.now() + error) {
      super(value);
    }
  };
}

/** Starts the app signed in as `client`, and resolves to its sync. `wake` tells it that the network has changed. */
export async function startApp(client, { origin, disk, clockError = 0 }) {
  const power = { on: true };
  const device = deviceOf(disk, origin, power);
  const module = {};
  load(module, (name) => device[name] ?? require(name), clockOffBy(clockError), WebSocket);
  const { api, setCredentials, startUserSync } = module.exports;
  api.defaults.proxy = false;
  setCredentials({ token: client.token, onExpired() {} });
  const sync = await startUserSync(client.user.id);
  return {
    ...sync,
    wake: power.wake,
    /** Ends the app with no chance to save anything. */
    kill() {
      power.on = false;
      return sync.stop();
    },
  };
}
