import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { savedName } from '#common/files.js';
import { pathOf } from '../media';
import { outgoingFolder } from './cachedFiles';
import { downloadTo } from './download';

export const CAN_SHARE = true;

/** Other apps show a file's name on disk, so it is put there under its real one. Only the latest is kept. */
async function stage(source) {
  const folder = outgoingFolder();
  if (folder.exists) folder.delete();
  folder.create();
  // The library leaves these characters unescaped, and Android then refuses the address.
  const staged = new File(folder, savedName(source.name).replace(/[[\]^]/g, '_'));
  if (source.file) await new File(source.file.uri).copy(staged);
  else await downloadTo(staged, pathOf(source));
  return staged;
}

/** `source` is a `name` with a `path` and `params` of the API, or a signed `url`, or a `file` on the device. */
export async function shareDownload(source) {
  await shareAsync((await stage(source)).uri, { dialogTitle: source.name });
}

/** Resolves to true if the app should say that it is saved, and to false if the system has told the user. */
export async function saveDownload(source) {
  // On iOS, "Save to Files" is in the share sheet.
  if (Platform.OS === 'ios') return shareDownload(source).then(() => false);
  const staged = await stage(source);
  try {
    await staged.copy(await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return false;
    throw error;
  }
}
