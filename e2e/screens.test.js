import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { launchChromium } from '../scripts/chromium.js';
import { demoScreens, startDemo } from './support/demo.js';
import { DESK, Device, PHONE, SMALL_PHONE } from './support/device.js';
import { loaded, overflowing, rawTexts } from './support/inspect.js';

const VARIANTS = {
  'in Japanese on a phone': { language: 'ja', viewport: PHONE },
  'in English, dark, at 200% on a small phone': { dark: true, viewport: SMALL_PHONE, textScale: 2 },
  'in Japanese at a desk': { language: 'ja', viewport: DESK },
};

const isCall = ({ pathname }) => !pathname.startsWith('/app/');

/** What a device with nothing saved on it shows, when `prepare` stands between it and the server. */
const STATES = {
  loading: {
    prepare: (context) => context.route(isCall, () => {}),
    shown: (device) => device.byId('skeleton').first().waitFor(),
    options: { language: 'ja', dark: true },
  },
  failing: {
    prepare: (context) => context.route(isCall, (route) => route.fulfill({ status: 503 })),
    shown: (device) => device.sees('Retry'),
    options: { viewport: SMALL_PHONE, textScale: 2 },
  },
  offline: {
    prepare: (context) =>
      Promise.all([
        context.route(isCall, (route) => route.abort()),
        context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false })),
      ]),
    shown: (device) => device.sees('オンライン時に表示できます'),
    options: { language: 'ja', dark: true, viewport: SMALL_PHONE, textScale: 2 },
  },
};

const [demo, browser] = await Promise.all([startDemo(), launchChromium()]);
after(() => Promise.all([browser.close(), demo.stop()]));
const screens = await demoScreens(demo);
const screensOf = (role) => screens.filter(({ client }) => client === demo[role]);
const ownerScreens = (...names) => screens.filter(({ name }) => names.includes(name.replace('owner-', '')));

async function checkScreens(t, { client, options, screens: checked, shown = loaded }) {
  const device = await Device.open(browser, demo.origin, client, options);
  t.after(() => device.context.close());
  for (const { name, path } of checked)
    await t.test(name, async () => {
      await device.goTo(path);
      await shown(device);
      const reached = new URL(device.page.url()).pathname.replace(/^\/app\/?/, '');
      assert.equal(reached, path.split('?')[0]);
      assert.deepEqual(await rawTexts(device), []);
      assert.deepEqual(await overflowing(device), []);
      await device.checkAccess();
      assert.deepEqual(device.errors.splice(0), []);
    });
}

describe('every screen is accessible, translated and fits', { concurrency: 3 }, () => {
  const inTurn = { concurrency: 1 };

  for (const role of ['owner', 'manager'])
    for (const [variant, options] of Object.entries(VARIANTS))
      test(`for the ${role}, ${variant}`, inTurn, (t) =>
        checkScreens(t, { client: demo[role], options, screens: screensOf(role) }),
      );

  // The kit draws these states, so one screen of each build stands for the rest.
  for (const [state, { prepare, shown, options }] of Object.entries(STATES))
    test(`while ${state}`, inTurn, (t) =>
      checkScreens(t, {
        client: demo.owner,
        options: { ...options, prepare, serviceWorkers: 'block' },
        screens: ownerScreens('home', 'chat', 'reports', 'requests', 'document'),
        shown,
      }),
    );

  test('for an owner who has nothing yet', inTurn, async (t) => {
    const client = await demo.signIn('newcomer@example.com');
    const invitation = await demo.manager.post('/invitations', { ownerName: '新井 一' });
    client.user = await client.post('/invitations/accept', invitation);
    await checkScreens(t, {
      client,
      options: { viewport: SMALL_PHONE, textScale: 2 },
      screens: ownerScreens('home', 'chat', 'reports', 'requests', 'request', 'documents', 'properties'),
    });
  });
});
