import { uploadFile } from './device/upload';

/** Uploads a picked file, and resolves to its media record. The file's `id` makes a repeat harmless. */
export const uploadMedia = (file, options) =>
  uploadFile(
    '/media',
    file,
    { mime: file.mime, size: String(file.size), purpose: file.purpose, clientId: file.id },
    options,
  );
