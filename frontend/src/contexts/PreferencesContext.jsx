import { getLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { i18n } from '../config/i18n';
import { JAPANESE_FONT, loadFirstFonts } from '../services/device/fonts';
import { deviceStorage } from '../services/device/storage';
import { themes } from '../styles/theme';

const DEFAULTS = { language: 'system', appearance: 'system', textScale: 1 };
const SYSTEM_FONT = { regular: {}, bold: { fontWeight: '700' } };

const PreferencesContext = createContext(null);

const deviceLanguage = () => (getLocales()[0].languageCode === 'ja' ? 'ja' : 'en');

/** The device's choices of language, appearance and text size, and the theme that follows from them. */
export function PreferencesProvider({ children }) {
  const [preferences, setPreferences] = useState(null);
  const systemScheme = useColorScheme();

  useEffect(() => {
    Promise.allSettled([deviceStorage.read('preferences'), loadFirstFonts()]).then(([stored]) =>
      setPreferences({ ...DEFAULTS, ...stored.value }),
    );
  }, []);

  const value = useMemo(() => {
    if (!preferences) return null;
    const language = preferences.language === 'system' ? deviceLanguage() : preferences.language;
    const scheme = preferences.appearance === 'system' ? systemScheme : preferences.appearance;
    return {
      preferences,
      language,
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
  }, [preferences, systemScheme]);

  const language = value?.language;
  useLayoutEffect(() => {
    if (!language) return;
    i18n.changeLanguage(language);
    globalThis.document?.documentElement.setAttribute('lang', language);
  }, [language]);

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export const usePreferences = () => useContext(PreferencesContext);
export const useTheme = () => usePreferences().theme;
