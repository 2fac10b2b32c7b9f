import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photoSize } from '#common/files.js';
import { MAX_ATTACHMENTS } from '#common/limits.js';
import { pickerGone } from './modals';

async function assetsOf(picking) {
  const { assets } = await picking;
  if (assets) await pickerGone();
  return assets ?? [];
}

/** Each `choose…` resolves to a list of `{uri, name, mime, size, …}`, which is empty on cancel. */
export async function chooseFiles({ types, multiple }) {
  const assets = await assetsOf(getDocumentAsync({ type: types, multiple }));
  return assets.map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType,
    size: new File(uri).size,
  }));
}

function mediaOf({ uri, fileName, mimeType, type, width, height, duration }) {
  const file = new File(uri);
  return {
    uri,
    name: fileName ?? file.name,
    mime: mimeType ?? file.type,
    size: file.size,
    width,
    height,
    ...(type === 'video' ? { purpose: 'video', durationSec: duration / 1000 } : { purpose: 'photo' }),
  };
}

/** The system's picker hands over only what is chosen, so it needs no permission. */
export async function chooseFromGallery() {
  const picking = ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    selectionLimit: MAX_ATTACHMENTS,
    // An iPhone records HEVC, which a manager's browser may not play.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
  return (await assetsOf(picking)).map(mediaOf);
}

// Android reports a first refusal just as it does an "Only this time" that has run out: denied, and free to ask again.
let cameraRefused = false;

export async function chooseFromCamera() {
  cameraRefused = !(await ImagePicker.requestCameraPermissionsAsync()).granted;
  if (cameraRefused) return [];
  return (await assetsOf(ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }))).map(mediaOf);
}

const isDenied = ({ status, canAskAgain }, refused = false) =>
  status === 'denied' && (refused || !canAskAgain);

/** The sources that the user has refused, and has not since allowed in the system's settings. */
export const deniedSources = async () => ({
  camera: isDenied(await ImagePicker.getCameraPermissionsAsync(), cameraRefused),
  library: isDenied(await ImagePicker.getMediaLibraryPermissionsAsync()),
});

/** Encodes a photo anew: upright, within the size limit, without its location, and no longer HEIC. */
export async function shrinkPhoto(photo) {
  const loading = ImageManipulator.manipulate(photo.uri);
  const original = await loading.renderAsync();
  const shrinking = ImageManipulator.manipulate(original).resize(photoSize(original));
  const shrunk = await shrinking.renderAsync();
  const format = photo.mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await shrunk.saveAsync({ format, compress: 0.85 });
  // Each of these holds a decoded photo, and twenty photos would otherwise wait for the garbage collector together.
  for (const holder of [loading, original, shrinking, shrunk]) holder.release();
  return { ...photo, uri, width, height, mime: `image/${format}`, size: new File(uri).size };
}
