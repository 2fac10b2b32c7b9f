import fs from 'node:fs';
import i18next from 'i18next';
import { LANGUAGES } from '#common/enums.js';

// Texts go into JSON, plain mail and PDFs, never into HTML.
const i18n = i18next.createInstance();
await i18n.init({ lng: 'en', resources: {}, interpolation: { escapeValue: false } });

for (const language of LANGUAGES) {
  const folder = new URL(`../../locales/${language}/`, import.meta.url);
  const files = [
    `#common/locales/${language}.js`,
    ...fs.readdirSync(folder).map((file) => new URL(file, folder)),
  ];
  for (const file of files)
    i18n.addResourceBundle(language, 'translation', (await import(file)).default, true);
}

/** The `t` function of a language. Someone who has never signed in has none, and reads Japanese. */
export const translator = (language) => i18n.getFixedT(language ?? 'ja');
