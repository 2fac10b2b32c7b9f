import { usePreferences } from '../contexts/PreferencesContext';

/** `t` and `language`, with that language's date formats: `month`, `shortMonth`, `day`, `instant` and `instantDay`. */
export const useText = () => usePreferences().text;
