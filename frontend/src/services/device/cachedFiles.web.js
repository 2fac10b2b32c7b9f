import { clear, createStore, del, get, set } from 'idb-keyval';
import { downloadBlob } from './download';

export function cachedFiles(userId) {
  const store = createStore(`files:${userId}`, 'files');
  const opened = new Map();

  function describe(id, blob) {
    if (!opened.has(id)) opened.set(id, { blob, uri: URL.createObjectURL(blob), size: blob.size });
    return opened.get(id);
  }

  function close(id) {
    URL.revokeObjectURL(opened.get(id)?.uri);
    opened.delete(id);
  }

  return {
    async open(id) {
      const blob = await get(id, store);
      return blob ? describe(id, blob) : null;
    },
    async download(id, path) {
      const blob = await downloadBlob(path);
      // A browser that is full, or in private mode, can still show the file.
      await set(id, blob, store).catch(() => {});
      return describe(id, blob);
    },
    drop(id) {
      close(id);
      return del(id, store);
    },
    clear() {
      [...opened.keys()].forEach(close);
      return clear(store);
    },
  };
}
