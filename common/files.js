import { MAX_PHOTO_SIDE, MAX_UPLOAD_BYTES, MAX_VIDEO_SECONDS, MB } from './limits.js';

const DOCUMENT_SIGNATURES = {
  'application/pdf': '%PDF',
  'image/jpeg': '\xff\xd8\xff',
  'image/png': '\x89PNG',
};

const EXTENSIONS = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'video/mp4': ['mp4', 'm4v'],
  'video/quicktime': ['mov'],
};

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM = 60;

/** The type of document that a file's first bytes show, if any. Its name proves nothing. */
export const documentMimeOf = (head) =>
  Object.keys(DOCUMENT_SIGNATURES).find((mime) =>
    String.fromCharCode(...head).startsWith(DOCUMENT_SIGNATURES[mime]),
  );

/** Why a file is outside its limits, as `{code, limit?}` with `code` a key under `errors`; or null. */
export function limitProblem({ purpose, size, durationSec = 0 }) {
  if (size === 0) return { code: 'file_empty' };
  if (size > MAX_UPLOAD_BYTES[purpose])
    return { code: `${purpose}_too_large`, limit: MAX_UPLOAD_BYTES[purpose] / MB };
  // A camera told to stop at five minutes runs a few frames over.
  if (Math.floor(durationSec) > MAX_VIDEO_SECONDS)
    return { code: 'video_too_long', limit: MAX_VIDEO_SECONDS / 60 };
  return null;
}

/** The size to shrink a photo to. A small one stays as it is. */
export function photoSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** `name` as any system can save it, ending as `mime` requires if one is given. */
export function savedName(name, mime) {
  const safe = name.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_').replace(/^[.\s]+/, '');
  const [, stem, ending] = /^(.*?)(?:\.(\w{1,5}))?$/su.exec(safe);
  const endings = EXTENSIONS[mime];
  const fits = !endings || endings.includes(ending?.toLowerCase());
  const shortened = [...(fits ? stem : safe)].slice(0, MAX_STEM).join('') || 'file';
  return [shortened, fits ? ending : endings[0]].filter(Boolean).join('.');
}
