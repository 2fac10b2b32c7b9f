import { MAX_YEN } from './limits.js';

// A Japanese keyboard gives ー for the minus key, and CP932 gives a backslash for the yen sign.
const MINUS_SIGNS = /[−‐‑–—―ー▲△]/g;
const YEN_MARKS = /[\\円]|JPY|yen/gi;
const AMOUNT = /^([-+¥( ]*)(\d{1,3}(?:,\d{3})+|\d{1,3}(?: \d{3})+|\d+)(?:\.00?)?([¥) ]*)$/;
const SIGNS = { '': 1, '+': 1, '-': -1, '()': -1 };

/** Reads a typed or imported amount as whole yen. Null for a fraction or anything ambiguous. */
export function parseYen(value) {
  const amount = typeof value === 'number' ? value : readAmount(value);
  // Adding zero turns -0 into 0.
  return Number.isInteger(amount) && Math.abs(amount) <= MAX_YEN ? amount + 0 : null;
}

function readAmount(text) {
  const plain = text.normalize('NFKC').replace(MINUS_SIGNS, '-').replace(YEN_MARKS, '¥').trim();
  const [, before, digits, after] = AMOUNT.exec(plain) ?? [];
  if (!digits || /^0\d*[, ]/.test(digits)) return NaN;
  return SIGNS[(before + after).replace(/[¥ ]/g, '')] * Number(digits.replace(/[, ]/g, ''));
}

/** 250000 gives "250,000". */
export const groupDigits = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** 250000 gives "¥250,000", and -5000 gives "-¥5,000". */
export const formatYen = (amount) => `${amount < 0 ? '-' : ''}¥${groupDigits(Math.abs(amount))}`;
