import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatInstant, formatInstantDay, formatMonth, formatShortMonth } from '#common/format.js';

/** `t`, with the date formats of the current language. */
export function useText() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      t,
      language,
      month: (value) => formatMonth(value, language),
      shortMonth: (value) => formatShortMonth(value, language),
      day: (value) => formatDay(value, language),
      instant: (value) => formatInstant(value, language),
      instantDay: (value) => formatInstantDay(value, language),
    }),
    [t, language],
  );
}
