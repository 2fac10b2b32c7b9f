import { MINUTE } from '#common/calendar.js';
import { savedName } from '#common/files.js';
import { absoluteUrl } from '../api';
import { pathOf } from '../media';
import { downloadBlob } from './download';

/** Some desktop browsers have no share sheet. */
export const CAN_SHARE = 'canShare' in navigator;

const blobOf = (source) => source.file?.blob ?? downloadBlob(pathOf(source));

export async function shareDownload(source) {
  const blob = await blobOf(source);
  const files = [new File([blob], savedName(source.name), { type: blob.type.split(';')[0] })];
  // Browsers share only a few types, and ZIP is not one.
  if (!navigator.canShare({ files })) return saveDownload({ name: source.name, file: { blob } });
  await navigator.share({ files }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
}

/** The browser itself streams a signed link to disk, whatever its size. */
export async function saveDownload(source) {
  const href = source.url ? absoluteUrl(source.url) : URL.createObjectURL(await blobOf(source));
  Object.assign(document.createElement('a'), { href, download: savedName(source.name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return false;
}
