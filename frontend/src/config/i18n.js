import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import en from '../locales/en';
import ja from '../locales/ja';

// Zod would otherwise compile its checks with eval, which the web build's content policy forbids.
z.config({ jitless: true });

/** Hermes has no Intl.PluralRules. i18next then asks every language for a singular, which Japanese does not have. */
const withSingulars = (texts) =>
  Object.fromEntries(
    Object.entries(texts).flatMap(([key, text]) =>
      typeof text === 'string'
        ? [key, key.replace(/_other$/, '_one')].map((name) => [name, text])
        : [[key, withSingulars(text)]],
    ),
  );

export const i18n = i18next.createInstance();

// React escapes text itself.
i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, ja: { translation: withSingulars(ja) } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

/** A `t` that looks up each text without values only once. Those are most of a screen, at every draw. */
export function remembering(t) {
  const known = {};
  return (key, values) => (values ? t(key, values) : (known[key] ??= t(key)));
}
