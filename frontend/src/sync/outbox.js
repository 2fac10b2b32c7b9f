import { backoff } from './backoff';
import { createStore } from './store';

const FORMAT = 1;

/**
 * Writes that must not be lost. An item is `{id, kind, lane, payload, files, status, error, createdAt}`, where
 * `id` is its clientId and `status` is queued, sending or failed. Each lane sends in order, apart from the others.
 * `senders[kind](item, mediaIds)` delivers one, after its files are uploaded.
 */
export async function openOutbox({ storage, files, upload, senders, makeRoom, newId }) {
  const saved = (await storage.entries()).map(([, text]) => JSON.parse(text));
  const items = createStore(saved.sort((a, b) => a.order - b.order));
  const lanes = new Map();
  let lastOrder = saved.at(-1)?.order ?? 0;
  let stopped = false;

  const change = (id, changes) =>
    items.set(items.get().map((item) => (item.id === id ? { ...item, ...changes } : item)));
  const find = (id) => items.get().find((item) => item.id === id);
  const save = (item) =>
    storage.write(item.id, item).catch(() => makeRoom().then(() => storage.write(item.id, item)));

  async function forget(item) {
    items.set(items.get().filter(({ id }) => id !== item.id));
    await storage.remove(item.id);
    await Promise.all(item.files.map(files.drop));
  }

  async function deliver(item, signal) {
    const mediaIds = [];
    for (const [index, file] of item.files.entries()) {
      const onProgress = (part) => change(item.id, { progress: (index + part) / item.files.length });
      mediaIds.push((await upload(await files.open(file), { signal, onProgress })).id);
    }
    if (!signal.aborted) await senders[item.kind](item, mediaIds);
  }

  async function attempt(lane, item) {
    const controller = new AbortController();
    lane.sending = { id: item.id, controller };
    change(item.id, { status: 'sending' });
    const error = await deliver(item, controller.signal).then(
      () => null,
      (failure) => failure,
    );
    lane.sending = null;
    if (stopped || !find(item.id)) return;
    lane.failures = error?.temporary ? lane.failures + 1 : 0;
    if (!error) return forget(item);
    if (error.temporary) {
      change(item.id, { status: 'queued', progress: undefined, delayed: true });
      lane.timer = setTimeout(() => resume(lane), error.retryAfterSec * 1000 || backoff(lane.failures));
      return;
    }
    change(item.id, {
      status: 'failed',
      progress: undefined,
      error: { status: error.status, code: error.code, message: error.message },
    });
    await save(find(item.id));
  }

  async function run(lane) {
    if (lane.running) return;
    lane.running = true;
    try {
      const next = () => items.get().find((item) => item.lane === lane.name && item.status === 'queued');
      while (!stopped && !lane.timer && next()) await attempt(lane, next());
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

  return {
    items,

    /** Resolves once the item and its files are stored on the device. */
    async add({ kind, lane, payload, files: picked = [] }) {
      lastOrder += 1;
      const item = {
        format: FORMAT,
        id: newId(),
        order: lastOrder,
        kind,
        lane,
        payload,
        status: 'queued',
        createdAt: new Date().toISOString(),
      };
      item.files = await Promise.all(picked.map(files.keep));
      await save(item);
      items.set([...items.get(), item]);
      run(laneOf(item));
      return item;
    },

    async retry(id) {
      if (find(id)?.status === 'failed') {
        change(id, { status: 'queued', error: undefined });
        await save(find(id));
      }
      this.flush();
    },

    /** Drops an item at the user's wish, and stops its upload. */
    async discard(id) {
      const item = find(id);
      if (!item) return;
      const { sending } = laneOf(item);
      if (sending?.id === id) sending.controller.abort();
      await forget(item);
    },

    /** Tries everything queued now, without waiting out a delay. */
    flush: () => items.get().map(laneOf).forEach(resume),

    stop() {
      stopped = true;
      for (const lane of lanes.values()) {
        clearTimeout(lane.timer);
        lane.sending?.controller.abort();
      }
    },
  };
}
