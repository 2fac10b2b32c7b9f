import { Directory, File, Paths } from 'expo-file-system';
import { savedName } from '#common/files.js';

/**
 * Holds picked files until they are sent, since the system clears the picker's cache. `keep` resolves to a
 * plain description to store, and `open` turns that back into a file to show or upload.
 */
export function keptFiles(userId) {
  // iOS moves the app's folder on an update, so paths are made afresh and never stored.
  const root = new Directory(Paths.document, 'outbox', userId);
  const folderOf = ({ id }) => new Directory(root, id);
  // iOS plays a video only if its name ends as its type does.
  const fileOf = (kept) => new File(folderOf(kept), savedName('content', kept.mime));
  const remove = async (folder) => folder.exists && folder.delete();

  return {
    async keep({ uri, ...kept }) {
      folderOf(kept).create({ intermediates: true, idempotent: true });
      await new File(uri).copy(fileOf(kept), { overwrite: true });
      return kept;
    },
    open: async (kept) => ({ ...kept, uri: fileOf(kept).uri }),
    drop: (kept) => remove(folderOf(kept)),
    clear: () => remove(root),
  };
}
