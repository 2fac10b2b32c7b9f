import { nowInstant } from '#common/calendar.js';
import { newClientId } from '../services/device/ids';
import { exclusively } from '../services/device/tabs';
import { backoff } from '#common/backoff.js';
import { createStore } from './store';

const FORMAT = 1;

const inOrder = (items) => items.sort((a, b) => a.order - b.order);
const hasFailed = ({ status }) => status === 'failed';

/**
 * Writes that must not be lost. An item is `{id, kind, lane, payload, files, status, error, createdAt}`, where
 * `id` is its clientId and `status` is queued, sending or failed. `delayed` marks one that met network trouble.
 * Each lane sends in order, apart from the others. Nothing is sent before the first `flush`.
 */
export async function openOutbox({ storage, files, deliver, makeRoom }) {
  const readSaved = async () => inOrder((await storage.entries()).map(([, text]) => JSON.parse(text)));
  const items = createStore(await readSaved());
  const lanes = new Map();
  let lastOrder = 0;
  let stopped = false;

  const find = (id) => items.get().find((item) => item.id === id);
  const others = (id) => items.get().filter((item) => item.id !== id);
  const change = (id, changes) =>
    items.set(items.get().map((item) => (item.id === id ? { ...item, ...changes } : item)));
  const withRoom = (write) => write().catch(() => makeRoom().then(write));
  const save = (item) =>
    withRoom(async () => {
      if (stopped) throw new Error('The outbox is closed');
      await storage.write(item.id, item);
    });

  async function forget(item) {
    items.set(others(item.id));
    await storage.remove(item.id);
    await Promise.all(item.files.map(files.drop));
  }

  async function setStatus(id, status, error) {
    change(id, { status, error, delayed: false, progress: undefined, mediaIds: undefined });
    // If this is not stored, a restart only tries the item again or shows its refusal again.
    await save(find(id)).catch(() => {});
  }

  async function attempt(lane, { id }) {
    // Another tab may have dealt with it meanwhile.
    if (!(await storage.read(id))) return items.set(others(id));
    if (stopped || !find(id)) return;
    const controller = new AbortController();
    lane.sending = { id, controller };
    change(id, { status: 'sending' });
    const error = await deliver(find(id), { controller, report: (changes) => change(id, changes) }).then(
      () => null,
      (failure) => failure,
    );
    lane.sending = null;
    if (stopped || !find(id)) return;
    lane.failures = error?.temporary ? lane.failures + 1 : 0;
    if (!error) return forget(find(id));
    if (!error.temporary)
      return setStatus(id, 'failed', { status: error.status, code: error.code, message: error.message });
    change(id, { status: 'queued', progress: undefined, delayed: true });
    lane.timer = setTimeout(() => resume(lane), error.retryAfterSec * 1000 || backoff(lane.failures));
  }

  async function run(lane) {
    if (lane.running) return;
    lane.running = true;
    try {
      const next = () => items.get().find((item) => item.lane === lane.name && item.status === 'queued');
      for (let item = next(); item && !stopped && !lane.timer; item = next())
        await exclusively(item.id, () => attempt(lane, item));
    } finally {
      lane.running = false;
    }
  }

  function resume(lane) {
    clearTimeout(lane.timer);
    lane.timer = null;
    run(lane);
  }

  function laneOf({ lane: name }) {
    if (!lanes.has(name)) lanes.set(name, { name, failures: 0 });
    return lanes.get(name);
  }

  const flush = () => items.get().map(laneOf).forEach(resume);

  function abort(item) {
    const { sending } = laneOf(item);
    if (sending?.id === item.id) sending.controller.abort();
  }

  return {
    items,

    /** Resolves once the item and its files are stored on the device, and rejects if they cannot be. */
    async add({ kind, lane, payload, files: picked = [] }) {
      lastOrder = Math.max(lastOrder, items.get().at(-1)?.order ?? 0) + 1;
      const id = newClientId();
      const item = {
        format: FORMAT,
        id,
        order: lastOrder,
        kind,
        lane,
        payload,
        files: [],
        status: 'queued',
        createdAt: nowInstant(),
      };
      try {
        for (const file of picked) item.files.push(await withRoom(() => files.keep(file)));
        await save(item);
      } catch (error) {
        await Promise.all(item.files.map(files.drop));
        throw error;
      }
      items.set(inOrder([...others(id), item]));
      run(laneOf(item));
      return item;
    },

    async retry(id) {
      if (find(id)?.status === 'failed') await setStatus(id, 'queued');
      flush();
    },

    /** Drops an item at the user's wish, and stops its upload. */
    async discard(id) {
      const item = find(id);
      if (!item) return;
      abort(item);
      await forget(item);
      resume(laneOf(item));
    },

    /** Tries everything queued now, without waiting out a delay. */
    flush,

    /** Takes up what another browser tab has added, sent or dropped. */
    async reload() {
      const current = (await readSaved()).map((saved) => {
        const held = find(saved.id);
        return held && hasFailed(held) === hasFailed(saved) ? held : saved;
      });
      items
        .get()
        .filter((item) => !current.includes(item))
        .forEach(abort);
      items.set(current);
      flush();
    },

    stop() {
      stopped = true;
      items.get().forEach(abort);
      for (const lane of lanes.values()) clearTimeout(lane.timer);
    },
  };
}
