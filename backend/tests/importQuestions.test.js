// Statements that cannot be read for certain. Each gives a question or a refusal, and never a guess.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES, MAX_UPLOAD_BYTES, MAX_YEN } from '#common/limits.js';
import { makePdf } from './support/records.js';
import { useServer } from './support/server.js';
import {
  AMOUNT,
  changing,
  changingFirst,
  isExpense,
  ITEM,
  MONTH,
  PROPERTY,
  RENT_ROLL,
  STATEMENT,
  without,
  workbook,
  writtenOnce,
} from './support/statementForms.js';
import { addExampleCompany, csv, figuresOf, HEADINGS, LINES, WORKED_EXAMPLE } from './support/statements.js';

const server = await useServer();
const { preview, tryPreview, answer, sakura } = await addExampleCompany(server);

/** Adds a 区分 column, with `words` by row index. */
const classed = (rows, words) => rows.map((row, index) => [...row, { 0: '区分', ...words }[index] ?? '']);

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
    classed(changing(AMOUNT, Math.abs), { 4: '返金' }),
    'marked',
    5,
    'asRefund',
  ],
  'a deposit named in place of a direction': [
    classed([...STATEMENT, LINES[0].with(ITEM, '駐車場')], { 10: '敷金' }),
    'marked',
    11,
    'skip',
  ],
  'a repair whose item is a word for income': [
    classed(STATEMENT.with(7, STATEMENT[7].with(ITEM, '駐車場')), { 7: '修繕費' }),
    'incomeAsExpense',
    8,
    'repair',
  ],
  ...Object.fromEntries(
    ['空室', '（空室）', '空室中', '※滞納', '3月分未入金'].map((mark) => [
      `a rent marked ${mark}`,
      [
        [[...HEADINGS, '入居者名'], ...LINES, ['さくらハイツ', '103', '2025-03', '家賃', '65000', '', mark]],
        'marked',
        11,
        'skip',
      ],
    ]),
  ),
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
  'a title whose only year is that of writing': [
    [['3月分 収支報告', '2025年4月作成'], ...without(MONTH)],
    'month',
    3,
    '2025-03',
  ],
  'a title that spans months': [[['2025年1月～3月'], ...without(MONTH)], 'month', 3, '2025-03'],
  'a copied sheet that keeps last month’s title': [
    workbook({ '3月': [['2025年2月分'], ...without(MONTH)] }),
    'month',
    3,
    '2025-03',
  ],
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
  'thousands named in a footnote': [[...STATEMENT, ['※金額の単位は千円']], 'largeUnit', 1],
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
