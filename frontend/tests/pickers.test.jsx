import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { held } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { MB } from '#common/limits.js';
import { AttachSheet } from '../src/features/viewer/AttachSheet';
import { showError } from '../src/hooks/useAction';
import { deniedSources } from '../src/services/device/pickers';
import { writeFile } from './support/disk';
import { show } from './support/show';

const mockConfirm = jest.fn(async () => true);
jest.mock('../src/hooks/useAction');
jest.mock('../src/contexts/DialogContext', () => ({
  ...jest.requireActual('../src/contexts/DialogContext'),
  useConfirm: () => mockConfirm,
}));

/** The files that the sheet hands on when `source` is tapped. */
async function attachFrom(source) {
  const onFiles = jest.fn();
  await show(<AttachSheet onFiles={onFiles} onClose={() => {}} />);
  await act(() => fireEvent.press(screen.getByTestId(`attach-${source}`)));
  return onFiles.mock.lastCall?.[0];
}

const refusals = () => mockConfirm.mock.lastCall[0].message.split('\n');
const asset = (name, content, more) => ({ uri: writeFile(name, content), name, fileName: name, ...more });

test('documents are judged by their size and first bytes', async () => {
  const assets = [
    asset('か\u3099す.pdf', '%PDF-1.7', { mimeType: 'application/octet-stream' }),
    asset('large.pdf', new Uint8Array(40 * MB)),
    asset('empty.pdf', ''),
    asset('page.pdf', '<p', { mimeType: 'application/pdf' }),
  ];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  expect(await attachFrom('files')).toMatchObject([
    { name: 'がす.pdf', mime: 'application/pdf', size: 8, purpose: 'document' },
  ]);
  expect(refusals()).toEqual([
    'large.pdf was not attached. A document can be at most 30 MB.',
    'empty.pdf was not attached. This file is empty.',
    'page.pdf was not attached. A document must be a PDF, JPEG or PNG file.',
  ]);
});

test('a HEIC photo becomes a small JPEG, and a video’s length is read in milliseconds', async () => {
  const video = (name, duration) => asset(name, 'video', { type: 'video', mimeType: 'video/mp4', duration });
  const photo = asset('IMG_1.HEIC', 'a large photo', { type: 'image', mimeType: 'image/heic' });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [photo, video('short.mp4', 300_000), video('long.mp4', 301_000)],
  });
  expect(await attachFrom('gallery')).toMatchObject([
    { purpose: 'photo', mime: 'image/jpeg', width: 1536, height: 2048, size: 5 },
    { purpose: 'video', durationSec: 300 },
  ]);
  expect(refusals()).toEqual(['long.mp4 was not attached. A video can be at most 5 minutes long.']);
  expect(held.size).toBe(0);
});

test('the camera’s photo has no name of its own, and cancelling attaches nothing', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [asset('1.jpg', 'photo', { fileName: null })] });
  expect(await attachFrom('camera')).toMatchObject([{ name: '1.jpg', purpose: 'photo' }]);
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await attachFrom('camera')).toBeUndefined();
  expect(showError).not.toHaveBeenCalled();
});

describe('the camera’s permission', () => {
  const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = ImagePicker;
  const systemSays = (status, canAskAgain = true) =>
    getCameraPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted', canAskAgain });
  const userAnswers = (...answer) =>
    requestCameraPermissionsAsync.mockImplementationOnce(() => systemSays(...answer)());
  afterEach(() => void systemSays('undetermined'));

  test.each([
    ['for good', false],
    ['for the first time on Android', true],
  ])('refused %s, hides the source and links to the settings', async (when, canAskAgain) => {
    userAnswers('denied', canAskAgain);
    await attachFrom('camera');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    expect(screen.queryByTestId('attach-camera')).toBeNull();
    expect(screen.getByTestId('attach-gallery')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
    systemSays('granted');
    expect(await deniedSources()).toEqual({ camera: false, library: false });
  });

  test('given for one time only, leaves the source once it has run out', async () => {
    userAnswers('granted');
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await attachFrom('camera');
    systemSays('denied');
    expect(await deniedSources()).toEqual({ camera: false, library: false });
  });
});
