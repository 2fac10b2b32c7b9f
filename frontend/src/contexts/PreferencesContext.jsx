import { getLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { mapValues } from '#common/collections.js';
import { LANGUAGES } from '#common/enums.js';
import { formatDay, formatInstant, formatInstantDay, formatMonth, formatShortMonth } from '#common/format.js';
import { i18n, remembering } from '../config/i18n';
import { JAPANESE_FONT, loadFirstFonts } from '../services/device/fonts';
import { deviceStorage } from '../services/device/storage';
import { themes } from '../styles/theme';

const DEFAULTS = { language: 'system', appearance: 'system', textScale: 1 };
const SYSTEM_FONT = { regular: {}, bold: { fontWeight: '700' } };

const DATE_FORMATS = {
  month: formatMonth,
  shortMonth: formatShortMonth,
  day: formatDay,
  instant: formatInstant,
  instantDay: formatInstantDay,
};

const PreferencesContext = createContext(null);

const deviceLanguage = () => (getLocales()[0].languageCode === 'ja' ? 'ja' : 'en');

/** The device's choices of language, appearance and text size, and the theme and texts that follow from them. */
export function PreferencesProvider({ children }) {
  const [preferences, setPreferences] = useState(null);
  const systemScheme = useColorScheme();
  const language = LANGUAGES.includes(preferences?.language) ? preferences.language : deviceLanguage();
  const { t } = useTranslation(undefined, { lng: language });

  useEffect(() => {
    Promise.allSettled([deviceStorage.read('preferences'), loadFirstFonts()]).then(([stored]) =>
      setPreferences({ ...DEFAULTS, ...stored.value }),
    );
  }, []);

  const value = useMemo(() => {
    if (!preferences) return null;
    const scheme = preferences.appearance === 'system' ? systemScheme : preferences.appearance;
    return {
      preferences,
      language,
      text: {
        t: remembering(t),
        language,
        ...mapValues(DATE_FORMATS, (format) => (date) => format(date, language)),
      },
      theme: {
        ...(themes[scheme] ?? themes.light),
        textScale: preferences.textScale,
        font: language === 'ja' ? JAPANESE_FONT : SYSTEM_FONT,
      },
      changePreferences(changes) {
        setPreferences({ ...preferences, ...changes });
        return deviceStorage.write('preferences', { ...preferences, ...changes });
      },
    };
  }, [preferences, systemScheme, language, t]);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
    globalThis.document?.documentElement.setAttribute('lang', language);
  }, [language]);

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export const usePreferences = () => useContext(PreferencesContext);
export const useTheme = () => usePreferences().theme;
