// One statement, saved and typed in the ways that offices do. Each gives the same figures.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Encoding from 'encoding-japanese';
import { readMonth } from '../app/imports/months.js';
import { useServer } from './support/server.js';
import {
  AMOUNT,
  changing,
  changingFirst,
  grouped,
  isExpense,
  ITEM,
  MEMO,
  MONTH,
  PROPERTY,
  RENT_ROLL,
  ROOM,
  STATEMENT,
  without,
  workbook,
  writtenOnce,
} from './support/statementForms.js';
import { addExampleCompany, csv, figuresOf, HEADINGS, LINES, WORKED_EXAMPLE } from './support/statements.js';

const server = await useServer();
const { preview } = await addExampleCompany(server);

const CLEAN = {
  CP932: Buffer.from(Encoding.convert(csv(grouped), { from: 'UNICODE', to: 'SJIS', type: 'array' })),
  'UTF-16 with tabs': Buffer.from(csv(grouped, { delimiter: '\t', bom: true }), 'utf16le'),
  'semicolons and old Mac line ends': csv(grouped, { delimiter: ';', record_delimiter: '\r' }),
  'a line that names the separator': `sep=;\r\n${csv(STATEMENT, { delimiter: ';' })}`,
  'spaces after separators': csv(grouped, { quoted: true }).replaceAll('","', '", "'),
  'a quote and a line break in a memo': changingFirst(MEMO, '"振込"\n済'),
  'a title for each property': [
    ['物件名：さくらハイツ'],
    ...without(PROPERTY).slice(0, 8),
    ['メゾン髙橋'],
    ...without(PROPERTY).slice(8),
  ],
  'reversed columns and empty rows': [[], ...STATEMENT.map((row) => ['', ...row.toReversed()]), ['', '']],
  'units in headings and below them': [HEADINGS.with(AMOUNT, '金額（円）'), ['', '', '', '', '円'], ...LINES],
  'headings repeated on each page': [...STATEMENT.slice(0, 5), HEADINGS, ...STATEMENT.slice(5)],
  'the month in a title beside other dates': [
    ['作成日', '2025/4/5'],
    ['令和7年3月度 収支'],
    ...without(MONTH),
  ],
  'the month in a remittance statement’s title, beside the months of writing and paying': [
    ['2025年4月吉日'],
    ['送金明細書 2025年3月分', '2025年4月作成', '4月末送金'],
    ...without(MONTH),
  ],
  'the month as a period in a title': [['対象期間：2025/03/01～2025/03/31'], ...without(MONTH)],
  'dates without a year below a title': [
    ['2025年3月分'],
    ...changing(MONTH, (month, line, index) => `3/${index + 1}`).with(0, HEADINGS.with(MONTH, '日付')),
  ],
  'half-width and decomposed names': changing(PROPERTY, (name) =>
    name.replace('ハイツ', ' ﾊｲﾂ').normalize('NFD'),
  ),
  'rooms with zeros, decimals and 号室': changing(
    ROOM,
    (room, line, index) => room && [`0${room}`, `${room}.0`, `${room}号室`][index % 3],
  ),
  'names written once': changing(PROPERTY, writtenOnce),
  'ditto marks': changing(PROPERTY, (...cell) => writtenOnce(...cell) || '〃'),
  'a column that says the direction': STATEMENT.map((row, index) => [
    ...row,
    index ? (isExpense(row) ? '支出' : '収入') : '区分',
  ]),
  'sections for income and expense': [
    HEADINGS,
    ['【収入の部】'],
    ...LINES.filter((line) => !isExpense(line)).map((line) =>
      line.with(ITEM, line[ITEM].replace('共益', '管理')),
    ),
    ['【支出の部】'],
    ...LINES.filter(isExpense).map((line) => line.with(ITEM, line[ITEM].replace('手数料', '費'))),
  ],
  'items named under 摘要': [HEADINGS.with(ITEM, '摘要'), ...LINES],
  'items named under 区分, with places under 摘要': changing(MEMO, () => '駐車場').with(
    0,
    HEADINGS.with(ITEM, '区分').with(MEMO, '摘要'),
  ),
  'an expense for a vacant room': changing(MEMO, (memo, line) => (isExpense(line) ? '空室' : memo)),
  'deposits, remittances and totals': [
    ...STATEMENT,
    ['メゾン髙橋', '201', '2025-03', '敷金', '50000'],
    ['', '', '', '送金額', '73750'],
    ['', '', '', '収入合計', '315000'],
    ['', '', '', '支出合計', '291250'],
    ['', '', '', '差引', '23750'],
  ],
  'two rows of headings, subtotals and a bare total': RENT_ROLL,
  'merged cells after a notes sheet': workbook(
    { 説明: [['使い方']], 明細: changing(PROPERTY, writtenOnce) },
    { merges: ['A2:A8', 'A9:A10'] },
  ),
  'dates of the 1904 system': workbook(
    { 明細: changing(MONTH, () => ({ t: 'n', v: 44255, z: 'yyyy"年"m"月"' })) },
    { date1904: true },
  ),
};

for (const [form, file] of Object.entries(CLEAN))
  test(`reads ${form}`, async () => {
    const found = await preview(file);
    assert.deepEqual([found.problems, figuresOf(found)], [[], WORKED_EXAMPLE]);
  });

test('a property with no amounts, and a memo with no amount, are set aside in sight', async () => {
  const { setAside } = await preview([
    ['2025年3月分'],
    ['物件名', '号室', '家賃', '共益費', '備考'],
    ['さくらハイツ', '101', '80000'],
    ['さくらハイツ', '102', '', '', '70000'],
    ['さくらハイツ', '103'],
    ['メゾン髙橋', '201', '0', '-'],
    ['メゾン髙橋', '共用部'],
  ]);
  assert.deepEqual(setAside, [
    { row: 4, message: 'No amount: “さくらハイツ 102 70000”' },
    { row: 6, message: '“メゾン髙橋” has no amounts, so no report is made for it.' },
  ]);
});

test('months are read in every spelling that is certain', () => {
  const march =
    `2025-03 2025/3 2025.03 202503 20250331 ２０２５年３月分 2025年3月31日 令和7年3月 R7.3 R07/03/31 令7.3.1 Mar-25
    1-Mar-25 03/2025 3/31/2025 31.03.2025 45717 25年3月 2025-03-01T00:00:00`.split(/\s+/);
  for (const text of [...march, 'March 2025', '1 Mar 2025', 'Mar 1, 2025', '2025/3/1 0:00'])
    assert.equal(readMonth(text), '2025-03', text);
  assert.deepEqual(
    [readMonth('令和元年5月'), readMonth('H31.4'), readMonth('3月分', '2025-03')],
    ['2019-05', '2019-04', '2025-03'],
  );
  for (const text of ['2025.1', '1/3/2025', '25-Mar', '25/3', '7年3月', '3月', '2025-13', '2503', '50703'])
    assert.equal(readMonth(text), null, text);
});
