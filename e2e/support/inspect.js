import en from '#common/locales/en.js';
import fs from 'node:fs';

const AREAS = fs
  .readdirSync(new URL('../../frontend/src/locales/en/', import.meta.url))
  .map((file) => file.replace('.js', ''));
const RAW_TEXT = new RegExp(
  `\\b(?:${[...AREAS, ...Object.keys(en)].join('|')})\\.(?!pdf|csv|xlsx|zip)[a-z][\\w.]+|\\{\\{\\w+|\\bundefined\\b|\\bNaN\\b`,
  'g',
);

/** Waits until a screen is shown and none of it is still loading. */
export async function loaded(device) {
  await device.byId(/^screen-/).waitFor();
  await device.byId('skeleton').first().waitFor({ state: 'detached' });
}

/** Waits for the font that phones always use. It is wider than the one that stands in for it at first. */
export const withJapaneseFont = ({ page }) =>
  page.waitForFunction(() => [...document.fonts].filter(({ family }) => family.includes('BIZ')).length === 2);

/** The texts that match `pattern` and take more than one line. */
export const brokenTexts = ({ page }, pattern) =>
  page.evaluate((wanted) => {
    const letters = document.createRange();
    return [...document.querySelectorAll('[dir]')]
      .filter((element) => wanted.test(element.textContent))
      .filter((element) => {
        letters.selectNodeContents(element);
        return new Set([...letters.getClientRects()].map(({ top }) => top)).size > 1;
      })
      .map(({ textContent }) => textContent);
  }, pattern);

/** Text keys and unfilled values that show, or are read out, in place of words. */
export async function rawTexts({ page }) {
  const shown = await page.evaluate(() => [
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label], [placeholder]')].map(
      (element) => `${element.ariaLabel ?? ''} ${element.placeholder ?? ''}`,
    ),
  ]);
  return shown.join('\n').match(RAW_TEXT) ?? [];
}

/** Texts and controls that reach past either side of the window, outside anything made to scroll sideways. */
export const overflowing = ({ page }) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    const boxOf = (element) => {
      if (!element.matches('[dir]') || getComputedStyle(element).overflowX === 'hidden')
        return element.getBoundingClientRect();
      // A text's box may be wider or narrower than its letters.
      const letters = document.createRange();
      letters.selectNodeContents(element);
      return letters.getBoundingClientRect();
    };
    return [...document.querySelectorAll('[dir], input, textarea, select, [role="button"]')]
      .filter((element) => !element.closest('[aria-hidden="true"], [role="tablist"]'))
      .filter((element) => {
        const { left, right, width } = boxOf(element);
        return width > 0 && (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element);
      })
      .map((element) => element.innerText || element.outerHTML.slice(0, 200));
  });
