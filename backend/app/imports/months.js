import { DAY, monthOf } from '#common/calendar.js';
import { memoized } from './memoized.js';

const ERAS = { 令和: 2018, 令: 2018, r: 2018, 平成: 1988, 平: 1988, h: 1988 };
const NAMES = 'january february march april may june july august september october november december'.split(
  ' ',
);
const NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
const [FIRST_YEAR, LAST_YEAR] = [1990, 2099];

const numberOf = (name) => NAMES.findIndex((full) => full.startsWith(name)) + 1;
const spelling = (pattern, read) => ({ pattern: new RegExp(`^${pattern}$`), read });

/** Each gives `[year, month]`, or nothing where the text could mean two months. The first that matches decides. */
const SPELLINGS = [
  // Excel reads 2025.10 as a number and writes back 2025.1.
  spelling('\\d{4}\\.1', () => []),
  spelling('(\\d{4}) ?[-/.年] ?(\\d{1,2})(?: ?[-/.月] ?\\d{1,2} ?日?| ?月末?日?)?', (year, month) => [
    year,
    month,
  ]),
  spelling('(\\d{4})(\\d\\d)(?:\\d\\d)?', (year, month) => [year, month]),
  spelling('(\\d\\d)年 ?(\\d{1,2})月', (year, month) => (year > 20 ? [`20${year}`, month] : [])),
  spelling('(\\d{1,2})[-/.](\\d{4})', (month, year) => [year, month]),
  spelling('(\\d{1,2})[-/.](\\d{1,2})[-/.](\\d{4})', (first, second, year) =>
    Math.max(first, second) > 12 || Number(first) === Number(second) ? [year, Math.min(first, second)] : [],
  ),
  spelling(`(${NAME})-(\\d\\d)`, (name, year) => [`20${year}`, numberOf(name)]),
  spelling(`\\d{1,2}-(${NAME})-(\\d\\d)`, (name, year) => [`20${year}`, numberOf(name)]),
  spelling(`(?:\\d{1,2}[- ])?(${NAME})\\.?(?: \\d{1,2})?,?[-/ ](\\d{4})`, (name, year) => [
    year,
    numberOf(name),
  ]),
  spelling(`(\\d{4})[-/ ](${NAME})`, (year, name) => [year, numberOf(name)]),
  // Accounting programs write 令和7年3月 as 50703, which is also Excel's number for a day in 2038.
  spelling('5[01]\\d(?:0[1-9]|1[0-2])', () => []),
  spelling('([3-6]\\d{4})(?:\\.\\d+)?', (serial) => {
    const date = new Date(EXCEL_DAY_ZERO + serial * DAY);
    return [date.getUTCFullYear(), date.getUTCMonth() + 1];
  }),
];

/** In one width and case, with era years as western ones. */
const normalized = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−‐–—―]/g, '-')
    .replace(
      /(令和?|平成?|\b[rh])\.? ?(元|\d{1,2})(?= ?[-/.年])/g,
      (_, era, year) => ERAS[era] + (year === '元' ? 1 : Number(year)),
    );

const monthIn = memoized((text) => {
  const plain = normalized(text)
    .replace(/^'|[ t]\d{1,2}:\d\d.*$| ?\(.\)$/g, '')
    .replace(/ ?度?分?$/, '');
  const { pattern, read } = SPELLINGS.find((candidate) => candidate.pattern.test(plain)) ?? {};
  const [year, month] = pattern ? read(...pattern.exec(plain).slice(1)).map(Number) : [];
  return year >= FIRST_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12 ? monthOf(year, month) : null;
});

/** The month of a cell, or null if it is not certain. `stated` is the file's month, which gives 3月 its year. */
export function readMonth(text, stated) {
  const month = monthIn(text);
  if (month || !stated) return month;
  const yearless = /^\p{N}{1,2}(月|\/\d{1,2}$)/u.test(text);
  return yearless && monthIn(`${stated.slice(0, 4)}年${text}`) === stated ? stated : null;
}

/** The month of a period such as 2025/3/1~2025/3/31. */
const WHOLE_MONTH =
  /(\d{4})[-/.年]0?(\d{1,2})(?=[-/.月]0?1日? ?[~〜] ?(?:\1[-/.年])?0?\2[-/.月](?:2[89]|3[01]))/;
const MONTH_IN_TEXT = new RegExp(
  `${WHOLE_MONTH.source}|(?<![\\d/.-])\\d{4}(?: ?年 ?\\d{1,2} ?月(?! ?\\d{1,2} ?日)|[-/.]\\d{1,2}(?![-/.]?\\d))|(?<!\\d )\\b${NAME} \\d{4}`,
  'g',
);
const BARE_MONTH = /(?<!\d)\d{1,2}月(?! ?\d{1,2} ?日)/g;
const MONTH_LABEL = /^(対象|計上)?年?月:?$|^(month|period):?$/;

/** Words beside the date on which a file was made or its money sent. 送金明細 is the statement's own name. */
const ABOUT_THE_FILE =
  /作成|発行|出力|印刷|(送金|振込)(?!明細|一覧|通知|報告|精算|の?ご?案内)|created|printed|exported|generated|issued/;
const ENDS_ABOUT_THE_FILE = new RegExp(`^末?日?(吉日|${ABOUT_THE_FILE.source})`);

const textsOf = (cells) => cells.filter(Boolean).map(normalized);

/** What `pattern` finds in a title's cell, but for dates about the file. `before` is the cell on its left. */
function mentionsIn(text, pattern, before = '') {
  if (/日:?$|^\D*:$/.test(before) && ABOUT_THE_FILE.test(before)) return [];
  return [...text.matchAll(pattern)]
    .filter(({ index }) => !ABOUT_THE_FILE.test(text.slice(Math.max(0, index - 12), index)))
    .filter(({ 0: found, index }) => !ENDS_ABOUT_THE_FILE.test(text.slice(index + found.length)))
    .map(([found]) => found);
}

/** The months that a title row names. A full date is when the file was made, unless it is labelled as the month. */
export const monthsInTitle = (cells) =>
  textsOf(cells)
    .flatMap((text, index, texts) =>
      MONTH_LABEL.test(texts[index - 1] ?? '') ? text : mentionsIn(text, MONTH_IN_TEXT, texts[index - 1]),
    )
    .map((text) => readMonth(text))
    .filter(Boolean);

/** A month that a title row names without a readable year, such as 3月, and that is none of `known`; or undefined. */
export const bareMonthIn = (cells, known) =>
  textsOf(cells)
    .flatMap((text, index, texts) => mentionsIn(text, BARE_MONTH, texts[index - 1]))
    .find((text) => !known.some((month) => readMonth(text, month)));
