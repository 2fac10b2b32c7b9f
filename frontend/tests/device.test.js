import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { getItem } from 'expo-secure-store';
import { phone } from 'expo-secure-store/build/ExpoSecureStore';
import { Share } from 'react-native';
import { setServerUrl } from '../src/config/server';
import { setCredentials } from '../src/services/api';
import { sha256Of } from '../src/services/device/digest';
import { JAPANESE_FONT, loadFirstFonts } from '../src/services/device/fonts';
import { keptFiles } from '../src/services/device/keptFiles';
import { watchNetwork } from '../src/services/device/network';
import { readSecret, removeSecret, writeSecret } from '../src/services/device/secrets';
import { shareText } from '../src/services/device/shareText';
import { uploadMedia } from '../src/services/media';
import { exists, readFile, writeFile } from './support/disk';

const video = () => ({
  id: 'v1',
  uri: writeFile('pick', 'abc'),
  name: '雨漏り.mov',
  mime: 'video/quicktime',
  size: 3,
  purpose: 'video',
});

test('a secret goes to the keychain and nowhere else', async () => {
  await writeSecret('sessionToken', 'abc');
  expect(await readSecret('sessionToken')).toBe('abc');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  await removeSecret('sessionToken');
  expect(await readSecret('sessionToken')).toBeNull();
});

test('an app that starts on a locked phone can read its session and its server', async () => {
  await writeSecret('sessionToken', 'abc');
  setServerUrl('https://server.test');
  const locking = jest.replaceProperty(phone, 'locked', true);
  expect([await readSecret('sessionToken'), getItem('serverUrl')]).toEqual(['abc', 'https://server.test']);
  locking.restore();
});

test('a kept file outlives the picker’s copy, for its own user only', async () => {
  const picked = video();
  const kept = await keptFiles('u1').keep(picked);
  new File(picked.uri).delete();
  await keptFiles('u2').clear();

  expect(kept).not.toHaveProperty('uri');
  const { uri } = await keptFiles('u1').open(kept);
  expect(uri).toMatch(/\/document\/.*\.mov$/);
  expect(readFile(uri)).toBe('abc');
  await keptFiles('u1').drop(kept);
  expect(exists(uri)).toBe(false);
});

test('a file’s hash is the server’s', async () => {
  expect(await sha256Of(video())).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test('the network is probed at our own server, and unknown counts as online', () => {
  const listener = jest.fn();
  watchNetwork(listener);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://server.test/health');
  for (const isConnected of [null, false, true]) NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('an invitation goes to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareText('招待コード ACDE FGHJ');
  expect(share).toHaveBeenCalledWith({ message: '招待コード ACDE FGHJ' });
});

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));

test('both weights of the Japanese font are loaded under the names that styles use', async () => {
  await loadFirstFonts();
  expect(Object.keys(loadAsync.mock.lastCall[0])).toEqual(
    Object.values(JAPANESE_FONT).map(({ fontFamily }) => fontFamily),
  );
});

describe('an upload', () => {
  const { FileSystemUploadTask } = jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem');
  const start = jest.spyOn(FileSystemUploadTask.prototype, 'start');
  const onExpired = jest.fn();
  beforeEach(() => setCredentials({ token: 'abc', onExpired }));

  test('streams from disk as multipart, with its real name and its progress', async () => {
    start.mockResolvedValue({ status: 200, body: '{"id":"m1"}' });
    const onProgress = jest.fn();
    expect(await uploadMedia(video(), { onProgress })).toEqual({ id: 'm1' });
    const [url, , options] = start.mock.lastCall;
    expect(url).toBe('https://server.test/media');
    expect(options).toMatchObject({
      uploadType: 1,
      sessionType: 'background',
      headers: { Authorization: 'Bearer abc' },
      parameters: { clientId: 'v1', size: '3', purpose: 'video', fileName: '雨漏り.mov' },
    });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('tells a refusal from trouble that will pass', async () => {
    start.mockResolvedValue({ status: 413, body: '{"message":"Too large"}' });
    await expect(uploadMedia(video())).rejects.toMatchObject({ message: 'Too large', temporary: false });
    start.mockResolvedValue({ status: 502, body: '<html>' });
    await expect(uploadMedia(video())).rejects.toMatchObject({ temporary: true });
    start.mockRejectedValue(new Error('No route'));
    await expect(uploadMedia(video())).rejects.toMatchObject({ status: 0, temporary: true });
    expect(onExpired).not.toHaveBeenCalled();
    start.mockResolvedValue({ status: 401, body: '{}' });
    await expect(uploadMedia(video())).rejects.toMatchObject({ status: 401 });
    expect(onExpired).toHaveBeenCalled();
  });
});
