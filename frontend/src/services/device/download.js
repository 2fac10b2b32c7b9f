import { File } from 'expo-file-system';
import { absoluteUrl, failureOf, requestHeaders } from '../api';

/** Streams a path of the server into `target`, which appears only when it is whole. */
export async function downloadTo(target, path) {
  const headers = requestHeaders();
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  const partial = new File(`${target.uri}.part`);
  try {
    await File.downloadFileAsync(absoluteUrl(path), partial, { headers, idempotent: true });
  } catch (error) {
    if (partial.exists) partial.delete();
    // The library gives the status only in its message.
    throw failureOf(Number(/has status:? (\d+)/.exec(error.message)?.[1] ?? 0), null, headers);
  }
  await partial.move(target, { overwrite: true });
}
