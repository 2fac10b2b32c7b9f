import { File, Paths } from 'expo-file-system';

/** Puts a file in the cache, as a picker does, and returns its address. */
export function writeFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

export const readFile = (uri) => new File(uri).textSync();
export const exists = (uri) => new File(uri).exists;
