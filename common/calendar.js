// Days (YYYY-MM-DD) and months (YYYY-MM) are plain calendar values. Instants are ISO 8601 in UTC.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Japan has no daylight saving time.
const TOKYO_OFFSET = 9 * HOUR;

export const nowInstant = () => new Date().toISOString();
export const instantIn = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();

/** The wall clock in Tokyo at an instant, as YYYY-MM-DDTHH:mm. */
export const tokyoClock = (instant = Date.now()) =>
  new Date(new Date(instant).getTime() + TOKYO_OFFSET).toISOString().slice(0, 16);
export const tokyoDay = (instant) => tokyoClock(instant).slice(0, 10);
export const tokyoMonth = (instant) => tokyoClock(instant).slice(0, 7);

/** The instant at which a day begins in Tokyo. */
export const tokyoDayStart = (day) => new Date(Date.parse(day) - TOKYO_OFFSET).toISOString();

export const shiftDay = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

export const monthOf = (year, month) => `${year}-${String(month).padStart(2, '0')}`;

export function shiftMonth(month, months) {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + months;
  return monthOf(Math.floor(index / 12), (index % 12) + 1);
}

/** Oldest first. */
export const monthsEndingAt = (month, count) =>
  Array.from({ length: count }, (_, index) => shiftMonth(month, index + 1 - count));
