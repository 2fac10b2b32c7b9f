import { File, UploadType } from 'expo-file-system';
import { absoluteUrl, ApiError, failureOf, requestHeaders } from '../api';

function jsonOf(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/**
 * Posts a picked file as multipart, streamed from disk and with no time limit. `onProgress` gets 0 to 1.
 * The part is named after the file on disk, so the real name goes in a field.
 */
export async function uploadFile(path, file, fields, { onProgress, signal } = {}) {
  const headers = requestHeaders();
  const { status, body } = await new File(file.uri)
    .upload(absoluteUrl(path), {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mime,
      parameters: { ...fields, fileName: file.name },
      headers,
      // In the background iOS waits for a connection and never fails, which suits only a long video.
      sessionType: file.purpose === 'video' ? 'background' : 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    })
    .catch(() => Promise.reject(new ApiError(0)));
  if (status >= 300) throw failureOf(status, jsonOf(body), headers);
  return jsonOf(body);
}
