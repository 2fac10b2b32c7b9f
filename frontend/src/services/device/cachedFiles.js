import { Directory, File, Paths } from 'expo-file-system';
import { downloadTo } from './download';

/** Holds the copy of a file that was last shared or saved. */
export const outgoingFolder = () => new Directory(Paths.cache, 'outgoing');

/** One user's downloaded files, by id. The system may clear them when space runs short. */
export function cachedFiles(userId) {
  const root = new Directory(Paths.cache, 'files', userId);
  const fileOf = (id) => new File(root, id);
  const describe = (file) => (file.exists ? { uri: file.uri, size: file.size } : null);
  const remove = async (entry) => entry.exists && entry.delete();
  const removeWithCopy = (entry) => Promise.all([entry, outgoingFolder()].map(remove));

  return {
    open: async (id) => describe(fileOf(id)),
    async download(id, path) {
      await downloadTo(fileOf(id), path);
      return describe(fileOf(id));
    },
    drop: async (id) => fileOf(id).exists && removeWithCopy(fileOf(id)),
    clear: () => removeWithCopy(root),
  };
}
