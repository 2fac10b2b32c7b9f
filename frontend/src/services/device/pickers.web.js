import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import { photoSize } from '#common/files.js';

const describe = ({ uri, file }) => ({ uri, blob: file, name: file.name, mime: file.type, size: file.size });

export async function chooseFiles({ types, multiple }) {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(describe);
}

/** Resolves to nothing for a video that this browser cannot read. The server measures it again. */
const measureVideo = (uri) =>
  new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onerror = () => resolve({});
    video.onloadedmetadata = () =>
      resolve({ width: video.videoWidth, height: video.videoHeight, durationSec: video.duration });
  });

/** expo-image-picker refuses a file that the system gives no type, as Windows does with HEIC. */
export async function chooseFromGallery() {
  const files = await chooseFiles({
    types: ['image/*', '.heic', 'video/mp4', 'video/quicktime'],
    multiple: true,
  });
  return Promise.all(
    files.map(async (file) =>
      file.mime.startsWith('video/')
        ? { ...file, purpose: 'video', ...(await measureVideo(file.uri)) }
        : { ...file, purpose: 'photo' },
    ),
  );
}

export async function chooseFromCamera() {
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'], cameraType: 'back' });
  return (assets ?? []).map((asset) => ({ ...describe(asset), purpose: 'photo' }));
}

export const deniedSources = async () => ({ camera: false, library: false });

export async function shrinkPhoto(photo) {
  // Few browsers decode HEIC, so the server converts it.
  if (/\.hei[cf]$/i.test(photo.name)) return { ...photo, mime: 'image/heic' };
  const bitmap = await createImageBitmap(photo.blob);
  const size = photoSize(bitmap);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  const mime = photo.mime === 'image/png' ? photo.mime : 'image/jpeg';
  const blob = await canvas.convertToBlob({ type: mime, quality: 0.85 });
  URL.revokeObjectURL(photo.uri);
  return { ...photo, ...size, blob, mime, size: blob.size, uri: URL.createObjectURL(blob) };
}
