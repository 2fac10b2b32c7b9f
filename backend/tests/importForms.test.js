// One statement, saved and typed in the ways that offices do. Each gives the same figures, or a question.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import Encoding from 'encoding-japanese';
import { zipSync } from 'fflate';
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES, MAX_UPLOAD_BYTES, MAX_YEN } from '#common/limits.js';
import { readMonth } from '../app/imports/months.js';
import { makePdf } from './support/records.js';
import { useServer } from './support/server.js';
import { addExampleCompany, csv, figuresOf, HEADINGS, LINES, WORKED_EXAMPLE } from './support/statements.js';

const server = await useServer();
const { preview, tryPreview, answer, sakura } = await addExampleCompany(server);

const [PROPERTY, ROOM, MONTH, ITEM, AMOUNT, MEMO] = HEADINGS.keys();
const STATEMENT = [HEADINGS, ...LINES];
const isExpense = (line) => /管理|修繕/.test(line[ITEM]);
const changing = (column, change) => [
  HEADINGS,
  ...LINES.map((line, index) => line.with(column, change(line[column], line, index))),
];
const changingFirst = (column, value) => changing(column, (old, line, index) => (index === 0 ? value : old));
const without = (column) => STATEMENT.map((row) => row.toSpliced(column, 1));
const grouped = changing(AMOUNT, (amount) => Number(amount).toLocaleString('en'));
const writtenOnce = (name, line, index) => (LINES[index - 1]?.[PROPERTY] === name ? '' : name);

function workbook(sheets, { merges = [], date1904 } = {}) {
  const book = Object.assign(XLSX.utils.book_new(), { Workbook: { WBProps: { date1904 } } });
  for (const [name, rows] of Object.entries(sheets))
    XLSX.utils.book_append_sheet(
      book,
      { ...XLSX.utils.aoa_to_sheet(rows), '!merges': merges.map(XLSX.utils.decode_range) },
      name,
    );
  return XLSX.write(book, { type: 'buffer' });
}

const RENT_ROLL = [
  ['2025年3月分'],
  ['物件名', '号室', '収入', '', '', '支出', '', '差引'],
  ['', '', '家賃', '管理費', '礼金', '管理費', '修繕費', ''],
  ['さくらハイツ', '101', 80000, 5000, '-', '', '', 85000],
  ['', '102', 60000, 0, 70000, '', '', 130000],
  ['', '共用部', '', '', '', 8250, 33000, -41250],
  ['', '小計', 140000, 5000, 70000, 8250, 33000, 173750],
  ['メゾン髙橋', '201', 100000, '', '', '', '', 100000],
  ['', '共用部', '', '', '', '', 250000, -250000],
  ['', '', 240000, 5000, 70000, 8250, 283000, 23750],
];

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

/** The file, the question's code and row, and the answer that gives the worked example, if one can. */
const ASKED = {
  'an unknown column': [[HEADINGS.with(AMOUNT, '請求'), ...LINES], 'column', 1, 'amount'],
  'a second amount column': [
    STATEMENT.map((row, index) => [...row, index ? '1' : '賃料']),
    'columnClash',
    1,
    'ignore',
  ],
  'a total as the only amount column': [
    [HEADINGS.with(AMOUNT, '合計金額'), ...LINES],
    'columnClash',
    1,
    'amount',
  ],
  'an unknown title above a second table': [
    [['さくらハイツ'], ...without(PROPERTY).slice(0, 8), ['別館'], ...without(PROPERTY).slice(8)],
    'noPropertyColumn',
    11,
  ],
  'a note that names another month': [
    [['2025年3月分'], ...without(MONTH).toSpliced(8, 0, ['※2025年4月より改定'])],
    'manyMonths',
    11,
    '2025-03',
  ],
  'a subtotal with only its property’s name': [
    RENT_ROLL.with(6, RENT_ROLL[6].with(0, 'さくらハイツ').with(1, '')),
    'maybeTotal',
    7,
    'isTotal',
  ],
  'subtotals above their rooms, as in a pivot table': [
    [
      ['2025年3月分'],
      ['物件名', '号室', '家賃', '共益費', '礼金', '管理料', '修繕費'],
      ['さくらハイツ', '', 140000, 5000, 70000, 8250, 33000],
      ['', '101', 80000, 5000],
      ['', '102', 60000, '', 70000],
      ['', '共用部', '', '', '', 8250, 33000],
      ['メゾン髙橋', '201', 100000],
      ['', '共用部', '', '', '', '', 250000],
    ],
    'maybeTotal',
    3,
    'isTotal',
  ],
  'a subtotal written as the whole building': [
    RENT_ROLL.with(6, RENT_ROLL[6].with(1, '全体')),
    'maybeTotal',
    7,
    'isTotal',
  ],
  'one item’s subtotal': [
    STATEMENT.toSpliced(1, 0, ['さくらハイツ', '', '2025-03', '家賃', '140000']),
    'maybeTotal',
    2,
    'isTotal',
  ],
  'a refund named in place of a direction': [
    changing(AMOUNT, Math.abs).map((row, index) => [...row, { 0: '区分', 4: '返金' }[index] ?? '']),
    'marked',
    5,
    'asRefund',
  ],
  'the asking rent of a vacant room': [
    [[...HEADINGS, '入居者名'], ...LINES, ['さくらハイツ', '103', '2025-03', '家賃', '65000', '', '空室']],
    'marked',
    11,
    'skip',
  ],
  'income in the section for expenses': [
    [...STATEMENT.toSpliced(4, 1), ['支出の部'], LINES[3].with(AMOUNT, '10000')],
    'incomeAsExpense',
    11,
    'rent',
  ],
  'a second table with other headings': [
    [
      ['さくらハイツ', '2025年3月分'],
      ['号室', '家賃'],
      ['101', 80000],
      ['号室', '修繕費'],
      ['101', 33000],
    ],
    'otherHeadings',
    4,
  ],
  'an unknown item': [changingFirst(ITEM, '家賃（未収）'), 'item', 2, 'rent'],
  'a similar name': [changing(PROPERTY, (name) => name.replace('髙', '高')), 'property', 9],
  'one blank name': [
    changing(PROPERTY, (name, line, index) => (index === 1 ? '' : name)),
    'noProperty',
    3,
    sakura.id,
  ],
  'no month': [without(MONTH), 'noMonth', 2, '2025-03'],
  'a title without a year': [[['令和6年度 3月分'], ...without(MONTH)], 'month', 3, '2025-03'],
  'a sheet named for a month': [workbook({ '3月': without(MONTH) }), 'month', 2, '2025-03'],
  'a later title without a year': [
    [['2025年3月分'], ...without(MONTH), ['4月分'], ...without(MONTH).slice(0, 2)],
    'month',
    14,
    'skip',
  ],
  'a day and month in either order': [changing(MONTH, () => '01/03/2025'), 'month', 2, '2025-03'],
  'a date outside the title’s month': [
    [['2025年3月分'], HEADINGS.with(MONTH, '日付'), ...changingFirst(MONTH, '2025/2/27').slice(1)],
    'otherMonth',
    3,
    '2025-03',
  ],
  'expenses written as negatives': [
    changing(AMOUNT, (amount, line) => (isExpense(line) ? `▲${amount}` : amount)),
    'signs',
    7,
    'minusIsCost',
  ],
  'a total that differs': [[...STATEMENT, ['合計', '', '', '', '23751']], 'total', 11, 'trustLines'],
  'a point between thousands': [changingFirst(AMOUNT, '80.000'), 'amount', 2, '80000'],
  'an error cell': [workbook({ 明細: changingFirst(AMOUNT, { t: 'e', v: 0x17 }) }), 'amount', 2, '80000'],
  'a formula with no result': [
    workbook({ 明細: changingFirst(AMOUNT, { t: 'n', f: 'Z1' }) }),
    'amount',
    2,
    '80000',
  ],
  'a missing amount': [changingFirst(AMOUNT, ''), 'noAmount', 2],
  'an amount split at its comma': [csv(STATEMENT).replace('80000,', '80,000'), 'splitAmount', 2],
  'amounts too large to add up exactly': [
    [HEADINGS, ...Array(11).fill(LINES[0].with(AMOUNT, MAX_YEN))],
    'tooMuchYen',
    2,
  ],
  'amounts in thousands': [[['単位：千円'], ...STATEMENT], 'largeUnit', 2],
  'a summary sheet': [workbook({ 明細: STATEMENT, 集計: RENT_ROLL }), 'sheets', 3, 'sheet:明細'],
  'rent paid back in the expense column': [
    [
      ['物件名', '年月', '項目', '収入', '支出'],
      ...LINES.map(([name, , month, item, amount]) => [
        name,
        month,
        item,
        ...(isExpense({ [ITEM]: item }) || amount < 0 ? ['', Math.abs(amount)] : [amount, '']),
      ]),
    ],
    'incomeAsExpense',
    5,
    'rent',
  ],
  'a blank room where names are written once': [
    changing(PROPERTY, writtenOnce).with(2, ['', '', '2025-03', '共益費', '5000']),
    'blankRoom',
    3,
    'roomAbove',
  ],
};

for (const [form, [file, code, row, reply]] of Object.entries(ASKED))
  test(`asks about ${form}`, async () => {
    const found = await preview(file);
    assert.deepEqual(
      found.questions.map((question) => [question.code, question.places[0].row]),
      [[code, row]],
    );
    if (!reply) return;
    const settled = await answer(found, [reply], { remember: false });
    assert.deepEqual([settled.problems, figuresOf(settled)], [[], WORKED_EXAMPLE]);
  });

test('a title between tables changes the month, and one that contradicts the upload is asked about', async () => {
  const table = without(MONTH).slice(0, 2);
  const months = (await preview([['2025年3月分'], ...table, ['2025年4月分'], ...table])).reports.map(
    ({ month }) => month,
  );
  assert.deepEqual(months, ['2025-03', '2025-04']);
  assert.equal(
    (await preview([['2025年3月分'], ...table], { month: '2025-04' })).questions[0].code,
    'manyMonths',
  );
});

test('a total is compared with its own column', async () => {
  const { problems } = await preview(RENT_ROLL.slice(0, 7).with(3, RENT_ROLL[3].with(2, '')));
  assert.match(problems[0].message, /家賃 is ¥140,000.*¥60,000.*¥80,000/);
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
  for (const text of ['2025.1', '1/3/2025', '25-Mar', '25/3', '7年3月', '3月', '2025-13', '2503'])
    assert.equal(readMonth(text), null, text);
});

test('a file that cannot be read, or is past a limit, is refused with the cause', async () => {
  const REFUSED = [
    ['', 422, 'file_empty'],
    [[HEADINGS], 422, 'import_no_table'],
    [`${csv(STATEMENT)}"さくら`, 422, 'import_quotes'],
    [await makePdf(), 415, 'import_type'],
    [workbook({ 明細: STATEMENT }).subarray(0, 2000), 415, 'import_type'],
    [Buffer.alloc(MAX_UPLOAD_BYTES.spreadsheet + 1, 'a'), 413, 'spreadsheet_too_large'],
    ['a,b\n'.repeat(MAX_IMPORT_ROWS + 1), 413, 'import_rows'],
    // It is no whole workbook, so only a count made before parsing can give this cause.
    [
      zipSync({
        'xl/worksheets/sheet1.xml': Buffer.from(`<row r="${MAX_IMPORT_ROWS + 1}"><c><v>1</v></c></row>`),
      }),
      413,
      'import_rows',
    ],
    [zipSync({ 'sheet.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }), 413, 'import_unpacked'],
  ];
  for (const [file, ...expected] of REFUSED) {
    const { status, body } = await tryPreview(file);
    assert.deepEqual([status, body.code], expected);
  }
});
