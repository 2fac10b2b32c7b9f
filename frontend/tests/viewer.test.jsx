import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { createVideoPlayer } from 'expo-video';
import { postMessage } from 'react-native-webview';
import { MB } from '#common/limits.js';
import { UNZOOMED, zoomed } from '../src/features/viewer/imageZoom';
import { MediaThumb } from '../src/features/viewer/MediaThumb';
import { PdfView } from '../src/features/viewer/PdfView';
import { api } from '../src/services/api';
import { writeFile } from './support/disk';
import { show } from './support/show';

jest.mock('../src/contexts/SessionContext', () => ({ useUser: () => ({ id: 'u1' }) }));
jest.mock('../src/hooks/useOutbox', () => ({ useSyncStatus: () => ({ offline: false }) }));
jest.spyOn(api, 'get').mockResolvedValue({ url: '/files?token=t' });

const find = (type) => waitFor(() => screen.UNSAFE_getByType(type));
const commands = () => postMessage.mock.calls.map(([text]) => JSON.parse(text));

describe('a PDF', () => {
  const content = '%PDF'.repeat(MB / 2);
  let view;
  const pageSays = (message) =>
    act(async () => view.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

  beforeEach(async () => {
    const localUri = writeFile('viewer.html', '<main>');
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });
    await show(<PdfView file={{ uri: writeFile('d1', content) }} title="見積書" />);
    view = await find('WebView');
  });

  test('goes whole, in parts, to a page that can go nowhere else', async () => {
    expect(view.props.source).toEqual({ html: '<main>' });
    const mayLoad = (url) => view.props.onShouldStartLoadWithRequest({ url });
    expect(['about:blank', 'https://server.test/'].map(mayLoad)).toEqual([true, false]);
    await pageSays({ type: 'ready' });
    expect(commands().map(({ type }) => type)).toEqual(['chunk', 'chunk', 'chunk', 'open']);
    expect(
      commands()
        .map(({ base64 = '' }) => Buffer.from(base64, 'base64'))
        .join('') === content,
    ).toBe(true);
  });

  test('asks for its password, then zooms', async () => {
    await pageSays({ type: 'password', wrong: false });
    fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
    fireEvent.press(screen.getByText('Open'));
    await pageSays({ type: 'page', page: 1, pages: 4 });
    fireEvent.press(screen.getByLabelText('Zoom in'));
    expect(commands()).toEqual([
      { type: 'password', password: 'secret' },
      { type: 'zoom', factor: 1.5 },
    ]);
  });

  test('says so when the system ends the WebView', () => {
    act(() => view.props.onRenderProcessGone());
    expect(screen.getByText('This file cannot be shown here')).toBeOnTheScreen();
  });
});

test('a video shows its first frame and its length, and plays when tapped', async () => {
  await show(<MediaThumb media={{ id: 'm1', purpose: 'video', mime: 'video/mp4', durationSec: 64.2 }} />);
  expect((await find('ExpoImage')).props.source).toEqual({ frameOf: 'https://server.test/files?token=t' });
  expect(createVideoPlayer.mock.results[0].value.release).toHaveBeenCalled();
  fireEvent.press(screen.getByText('1:04'));
  expect((await find('VideoView')).props.player.play).toHaveBeenCalled();
});

test('a photo is shown from the device’s cache, and opens to zoom', async () => {
  await show(<MediaThumb media={{ id: 'm2', purpose: 'photo', mime: 'image/jpeg' }} />);
  expect((await find('ExpoImage')).props.source.uri).toMatch(/^file:.*\/files\/u1\/m2$/);
  fireEvent.press(screen.getByLabelText('Open the photo'));
  expect(await screen.findByLabelText('Zoom in')).toBeOnTheScreen();
});

test('zoom holds the pinched point still, and stops at the image’s edges', () => {
  const fitted = zoomed(UNZOOMED, {
    frame: { width: 400, height: 800 },
    image: { width: 2000, height: 1000 },
  });
  const pinched = zoomed(fitted, { factor: 2, at: { x: 100, y: 400 } });
  expect(pinched).toMatchObject({ scale: 2, x: 100, y: 0 });
  expect(zoomed(pinched, { shift: { x: 999, y: 999 } })).toMatchObject({ x: 200, y: 0 });
  expect(zoomed(pinched, { factor: 0.1 })).toMatchObject({ scale: 1, x: 0 });
});
