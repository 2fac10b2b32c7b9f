import { clear, createStore, del, get, set } from 'idb-keyval';

export function keptFiles(userId) {
  const store = createStore(`outbox:${userId}`, 'files');
  const opened = new Map();

  return {
    async keep({ uri, blob, ...kept }) {
      // A picked File only points at the disk, so its bytes are copied.
      await set(
        kept.id,
        await new Response(blob.stream(), { headers: { 'content-type': kept.mime } }).blob(),
        store,
      );
      return kept;
    },
    async open(kept) {
      const blob = await get(kept.id, store);
      if (!opened.has(kept.id)) opened.set(kept.id, URL.createObjectURL(blob));
      return { ...kept, blob, uri: opened.get(kept.id) };
    },
    drop({ id }) {
      URL.revokeObjectURL(opened.get(id));
      opened.delete(id);
      return del(id, store);
    },
    clear: () => clear(store),
  };
}
