import { api } from '../api';

export function uploadFile(path, file, fields, { onProgress, signal } = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', file.blob, file.name);
  return api.post(path, form, {
    timeout: 0,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
