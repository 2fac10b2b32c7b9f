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

const [demo, browser] = await Promise.all([startDemo(), launchChromium()]);
after(() => Promise.all([browser.close(), demo.stop()]));
const screens = await demoScreens(demo);

describe('every screen is accessible, translated and fits', { concurrency: 3 }, () => {
  for (const role of ['owner', 'manager'])
    for (const [variant, options] of Object.entries(VARIANTS))
      test(`for the ${role}, ${variant}`, { concurrency: 1 }, async (t) => {
        const device = await Device.open(browser, demo.origin, demo[role], options);
        t.after(() => device.context.close());
        for (const { name, path } of screens.filter(({ client }) => client === demo[role]))
          await t.test(name, async () => {
            await device.goTo(path);
            await loaded(device);
            const reached = new URL(device.page.url()).pathname.replace(/^\/app\/?/, '');
            assert.equal(reached, path.split('?')[0]);
            assert.deepEqual(await rawTexts(device), []);
            assert.deepEqual(await overflowing(device), []);
            await device.checkAccess();
            assert.deepEqual(device.errors.splice(0), []);
          });
      });
});
