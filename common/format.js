import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { tokyoClock } from './calendar.js';
import { MB } from './limits.js';

const PATTERNS = {
  en: { month: 'MMMM yyyy', shortMonth: 'MMM', day: 'd MMM yyyy' },
  ja: { month: 'yyyy年M月', shortMonth: 'M月', day: 'yyyy年M月d日' },
};

/** Each text is worked out once, since a chart or a list asks for the same few at every draw. */
function calendarText(pattern) {
  const known = { en: {}, ja: {} };
  return (value, language) =>
    (known[language][value] ??= format(parseISO(value), PATTERNS[language][pattern]));
}

export const formatMonth = calendarText('month');
export const formatShortMonth = calendarText('shortMonth');
export const formatDay = calendarText('day');

// Instants are shown in Tokyo time, so that both sides of a conversation read the same clock.
export const formatTime = (instant) => tokyoClock(instant).slice(11);
export const formatInstantDay = (instant, language) => formatDay(tokyoClock(instant).slice(0, 10), language);
export const formatInstant = (instant, language) =>
  `${formatInstantDay(instant, language)} ${formatTime(instant)}`;

export const formatBytes = (bytes) =>
  bytes < MB ? `${Math.ceil(bytes / 1024)} KB` : `${Number((bytes / MB).toFixed(1))} MB`;
