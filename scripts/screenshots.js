// Writes the pictures in docs/screens/ from the demo.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { demoScreens, startDemo } from '../e2e/support/demo.js';
import { DESK, Device, PHONE } from '../e2e/support/device.js';
import { loaded, withJapaneseFont } from '../e2e/support/inspect.js';
import { launchChromium } from './chromium.js';

const FOLDER = new URL('../docs/screens/', import.meta.url);
const phone = { viewport: PHONE, deviceScaleFactor: 2 };

// Chat comes last, since opening it clears the unread count that the others show.
const SETS = [
  { role: 'owner', names: ['reports', 'request', 'documents'], language: 'en', ...phone },
  { role: 'manager', names: ['board'], language: 'ja', viewport: DESK },
  { role: 'owner', names: ['home', 'reports', 'request', 'documents', 'chat'], language: 'ja', ...phone },
];

const [demo, browser] = await Promise.all([startDemo(), launchChromium()]);
const screens = await demoScreens(demo);
fs.mkdirSync(FOLDER, { recursive: true });

for (const { role, names, ...options } of SETS) {
  const device = await Device.open(browser, demo.origin, demo[role], options);
  for (const name of names) {
    await device.goTo(screens.find((screen) => screen.name === `${role}-${name}`).path);
    await loaded(device);
    if (options.language === 'ja') await withJapaneseFont(device);
    await device.page.waitForLoadState('networkidle');
    await sharp(await device.page.screenshot())
      .png({ palette: true })
      .toFile(fileURLToPath(new URL(`${name}-${options.language}.png`, FOLDER)));
  }
  await device.context.close();
}
await Promise.all([browser.close(), demo.stop()]);
