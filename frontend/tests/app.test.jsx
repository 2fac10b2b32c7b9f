// The whole app on its native files, against the real server. Only the phone itself is a stand-in.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { getItem } from 'expo-secure-store';
import { Linking } from 'react-native';
import App from '../App';
import { setServerUrl } from '../src/config/server';
import { SCREENS } from '../src/navigation/screens';
import { api } from '../src/services/api';

// jest-expo has no network, so Node's takes its place.
globalThis.WebSocket = require('../../node_modules/ws');
for (const { defaults } of [axios, api])
  Object.assign(defaults, {
    adapter: require('../../node_modules/axios/dist/node/axios.cjs').getAdapter('http'),
    proxy: false,
  });

configure({ asyncUtilTimeout: 20_000 });

let server;
let company;

beforeAll(async () => {
  // The server answers when it likes, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = fork(require.resolve('../../e2e/support/serveCompany.js'), {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  [company] = await once(server, 'message');
  setServerUrl(company.origin);
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

const press = async (testId) => void fireEvent.press(await screen.findByTestId(testId));
const type = async (testId, text) => fireEvent.changeText(await screen.findByTestId(testId), text);

async function signIn(email) {
  render(<App />);
  await type('sign-in-email', email);
  await press('sign-in-submit');
  server.send(email);
  const [code] = await once(server, 'message');
  await type('sign-in-code', code);
  await press('sign-in-submit');
  await screen.findByTestId('tab-chat');
}

async function signOut() {
  await follow('Settings', 'settings');
  await press('sign-out');
  await press('dialog-confirm');
  await screen.findByTestId('sign-in-email');
}

/** Opens a screen by its deep link, and waits until it has its data. */
async function follow(name, path) {
  const url = `ownermessaging://app/${path.replace(/:(\w+)\??/g, (match, key) => company.params[key])}`;
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
  await screen.findByTestId(`screen-${name}`);
  if (name !== 'DocumentViewer')
    await waitFor(() => expect(screen.queryAllByTestId('skeleton').length).toBe(0));
}

/** A browser shows text that is outside a Text, such as the 0 of `count && …`. A phone does not. */
const looseText = (node) =>
  (node.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return looseText(child);
    return /Text$/.test(node.type) ? [] : [child];
  });

test.each(['owner', 'manager'])('every screen of the %s opens from its link', async (role) => {
  await signIn(company.emails[role]);
  expect(getItem('sessionToken')).toEqual(expect.any(String));
  for (const [name, { path }] of Object.entries(SCREENS[role])) {
    const query = path.includes(':')
      ? ''
      : '?ownerId=:ownerId&propertyId=:propertyId&roomId=:roomId&month=:month';
    await follow(name, path + query);
    expect([name, screen.queryByText('This could not be loaded'), looseText(screen.toJSON())]).toEqual([
      name,
      null,
      [],
    ]);
  }
  await signOut();
  expect(getItem('sessionToken')).toBeNull();
});

test('an owner rejects a request and writes a message, and the chat shows both', async () => {
  await signIn(company.emails.owner);
  await follow('RequestDetail', 'requests/:requestId');
  await type('decision-comment', '相見積もりをお願いします');
  await press('request-reject');
  await press('dialog-confirm');
  await screen.findByText(/^Rejected by/);

  await follow('Chat', 'chat');
  await type('chat-input', 'よろしくお願いします');
  await press('chat-send');
  await screen.findByText('相見積もりをお願いします');
  await screen.findByText('よろしくお願いします');
  await screen.findByTestId('thumb-video');
  await screen.findByTestId('document-card');
  await signOut();
});
