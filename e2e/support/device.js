import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
export const DESK = { width: 1360, height: 860 };

const OUTPUT = new URL('../output/', import.meta.url);

function storageFor(origin, client, textScale) {
  const entries = {
    'device:preferences': JSON.stringify({ textScale }),
    ...(client && { sessionToken: client.token, 'device:user': JSON.stringify(client.user) }),
  };
  return {
    cookies: [],
    origins: [{ origin, localStorage: Object.entries(entries).map(([name, value]) => ({ name, value })) }],
  };
}

/** One person's browser. Covered screens stay in the page, so everything here looks only at what is on top. */
export class Device {
  errors = [];

  /** `prepare` gets the browser context before its first page opens. */
  static async open(
    browser,
    origin,
    client,
    { path = '', viewport = PHONE, language = 'en', dark = false, textScale = 1, prepare, ...options } = {},
  ) {
    const context = await browser.newContext({
      viewport,
      locale: language,
      colorScheme: dark ? 'dark' : 'light',
      storageState: storageFor(origin, client, textScale),
      ...options,
    });
    context.setDefaultTimeout(30_000);
    await prepare?.(context);
    const device = Object.assign(new Device(), { origin, context, options, page: await context.newPage() });
    device.page.on('pageerror', (error) => device.errors.push(error.stack));
    await device.goTo(path);
    return device;
  }

  goTo = (path) => this.page.goto(`${this.origin}/app/${path}`);

  #onTop = (locator) =>
    locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  byId = (testId) => this.#onTop(this.page.getByTestId(testId));
  byText = (text, options) => this.#onTop(this.page.getByText(text, options));

  tap = (testId) => this.byId(testId).last().click();
  tapText = (text, options) => this.byText(text, options).last().click();
  fill = (testId, value) => this.byId(testId).last().fill(value);
  confirm = () => this.tap('dialog-confirm');

  /** Waits until `text` is shown, anywhere or inside a test id. */
  sees = (text, testId) =>
    (testId ? this.byId(testId).filter({ hasText: text }) : this.byText(text)).first().waitFor();
  stopsSeeing = (text) => this.byText(text).first().waitFor({ state: 'detached' });

  /** Picks an option of a SelectField, whichever way it opens. */
  async choose(testId, label) {
    const field = this.byId(testId).last();
    const dropDown = field.filter({ has: this.page.locator('option', { hasText: label }) });
    const opensSheet = field.and(this.page.locator(':not(select):enabled'));
    await dropDown.or(opensSheet).waitFor();
    if (await dropDown.count()) return dropDown.selectOption({ label });
    await field.click();
    await this.byId('choices').getByTestId('search').fill(label);
    await this.byId('choices').getByText(label, { exact: true }).first().click();
  }

  async chooseMonth(month, testId = 'month') {
    await this.tap(testId);
    const years = Number(month.slice(0, 4)) - parseInt(await this.byId('year').textContent());
    for (let step = 0; step < Math.abs(years); step += 1)
      await this.tap(years < 0 ? 'year-previous' : 'year-next');
    await this.tap(`month-${month}`);
  }

  /** Taps a button that opens the file chooser. `files` are paths or `{name, mimeType, buffer}`. */
  async pickFiles(testId, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(testId)]);
    await chooser.setFiles(files);
  }

  /** Taps a button that saves a file, and resolves to `{name, bytes}`. */
  async download(testId) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(testId)]);
    return {
      name: download.suggestedFilename(),
      bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
    };
  }

  setOffline = (offline) => this.context.setOffline(offline);

  /** Playwright's `route`, which now and then misses the calls of a page that has a service worker. */
  intercept(...args) {
    assert.equal(this.options.serviceWorkers, 'block', "Open this device with serviceWorkers: 'block'");
    return this.context.route(...args);
  }
  stopIntercepting = () => this.context.unrouteAll();

  /** Saves e2e/output/NAME.png. */
  screenshot = (name) => this.page.screenshot({ path: fileURLToPath(new URL(`${name}.png`, OUTPUT)) });

  /** Fails on anything that axe-core rates serious or critical. */
  async checkAccess() {
    await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate(() => window.axe.run({ iframes: false }));
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    assert.deepEqual(
      serious.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
      ),
      [],
    );
  }
}
