import fs from 'node:fs';
import { chromium } from 'playwright-core';
import which from 'which';
import { aptInstall, canUseApt } from './apt.js';
import { run } from './steps.js';

const onPath = (name) => which.sync(name, { nothrow: true });

/** CHROMIUM_PATH, a browser on PATH, or the one that Playwright installed. */
const findChromium = () =>
  [
    process.env.CHROMIUM_PATH,
    ...['chromium', 'chromium-browser', 'google-chrome'].map(onPath),
    chromium.executablePath(),
  ].find((file) => file && fs.existsSync(file));

export function ensureChromium() {
  if (findChromium()) return;
  console.log('Installing Chromium for the browser tests.');
  if (canUseApt()) aptInstall('chromium', 'fonts-noto-cjk');
  else run('npx', ['playwright-core', 'install', 'chromium']);
}

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
    ],
  });
