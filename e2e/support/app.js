import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { useServer } from '../../backend/tests/support/server.js';
import { launchChromium } from '../../scripts/chromium.js';
import { Device } from './device.js';

/** The real server and a browser for one test file. Devices are closed after each test, which fails if a page threw. */
export async function useApp(settings) {
  const browser = await launchChromium();
  after(() => browser.close());
  const server = await useServer(settings);
  const devices = [];

  afterEach(async () => {
    const closing = devices.splice(0);
    await Promise.all(closing.map(({ context }) => context.close()));
    assert.deepEqual(
      closing.flatMap(({ errors }) => errors),
      [],
    );
  });

  /** Opens the app, signed in as `client` if one is given. See `Device.open` for the options. */
  async function open(client, options) {
    const device = await Device.open(browser, server.origin, client, options);
    devices.push(device);
    return device;
  }

  return Object.assign(server, { open });
}
