import { File, FileMode } from 'expo-file-system';

export const readBytes = ({ uri }) => new File(uri).bytes();

export async function readHead({ uri }, length) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(length, handle.size));
  } finally {
    handle.close();
  }
}

export const readBase64 = ({ uri }) => new File(uri).base64();
