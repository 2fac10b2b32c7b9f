import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { getItem } from 'expo-secure-store';
import { parseServer, serverUrl } from '../src/config/server';
import { SessionProvider } from '../src/contexts/SessionContext';
import { SignInScreen } from '../src/core/SignInScreen';
import { show } from './support/show';

jest.mock('../src/config/server', () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  return jest.requireActual('../src/config/server');
});

afterEach(() => jest.restoreAllMocks());
const asRelease = () => jest.replaceProperty(globalThis, '__DEV__', false);

test.each([
  [' ｏｗｎｅｒｓ．Example.test ', { origin: 'https://owners.example.test' }],
  ['https://owners.example.test:8443/app/requests', { origin: 'https://owners.example.test:8443' }],
  ['http://127.0.0.1:4000', { origin: 'http://127.0.0.1:4000' }],
  ['http://localhost:4000/', { origin: 'http://localhost:4000' }],
  ['http://owners.example.test', { problem: 'insecure' }],
  ['http://localhost.example.test', { problem: 'insecure' }],
  ['http://localhost@example.test', { problem: 'invalid' }],
  ['', { problem: 'invalid' }],
])('a release build reads "%s"', (text, expected) => {
  asRelease();
  expect(parseServer(text)).toEqual(expected);
});

test('a development build accepts plain HTTP', () => {
  expect(parseServer('http://laptop.test:4000')).toEqual({ origin: 'http://laptop.test:4000' });
});

test('a build with no address asks for one, and keeps it once it answers', async () => {
  const health = jest.spyOn(axios, 'get').mockRejectedValueOnce(new Error()).mockResolvedValue({});
  await show(
    <SessionProvider>
      <SignInScreen />
    </SessionProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('Address'), 'owners.example.test');
  const connect = () => act(() => fireEvent.press(screen.getByText('Connect')));

  await connect();
  expect(screen.getByText(/Nothing answered/)).toBeOnTheScreen();
  expect(serverUrl()).toBeUndefined();

  await connect();
  expect(screen.getByText('Sign in')).toBeOnTheScreen();
  expect(health.mock.lastCall[0]).toBe('https://owners.example.test/health');
  expect([serverUrl(), getItem('serverUrl')]).toEqual(Array(2).fill('https://owners.example.test'));

  fireEvent.press(screen.getByText('Change the company’s address'));
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('https://owners.example.test');
});
