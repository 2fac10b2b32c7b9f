import { groupDigits } from './yen.js';

const INTERVALS = 5;

// Hermes may lack compact number notation.
const UNITS = {
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  ja: [
    [1e8, '億'],
    [1e4, '万'],
  ],
};

/** Evenly spaced round amounts, lowest first, that take in zero and every one of `amounts`. */
export function axisTicks(amounts) {
  const [low, high] = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
  const rough = Math.max(1, (high - low || 100_000) / INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= rough);
  const first = Math.floor(low / step);
  const last = Math.max(Math.ceil(high / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** 500000 gives "50万" or "500k". */
export function formatTick(amount, language) {
  const [size, unit] = UNITS[language].find(([least]) => Math.abs(amount) >= least) ?? [1, ''];
  const number = amount / size;
  return `${Number.isInteger(number) ? groupDigits(number) : number}${unit}`;
}
