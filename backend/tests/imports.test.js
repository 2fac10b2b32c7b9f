import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { DAY, instantIn } from '#common/calendar.js';
import { run as sweepImports } from '../app/jobs/kinds/sweepImports.js';
import { fileBody } from './support/client.js';
import { addProperty, draftReport, linesOf, publishReport } from './support/records.js';
import { readSample, withSamples } from './support/samples.js';
import { useServer } from './support/server.js';
import {
  addExampleCompany,
  figuresOf,
  HEADINGS,
  LINES,
  SAMPLE_STATEMENTS,
  WORKED_EXAMPLE,
} from './support/statements.js';

const server = await useServer();
const STATEMENT = [HEADINGS, ...LINES];
const MONTH = '2025-03';

const netOf = async (manager, id) => {
  const { lines } = await manager.get(`/reports/${id}`);
  return lines.reduce((sum, { direction, amount }) => sum + (direction === 'income' ? amount : -amount), 0);
};

for (const name of SAMPLE_STATEMENTS)
  test(`${name} gives the owner the worked example`, withSamples, async () => {
    const { manager, owner, sakura, preview, commit } = await addExampleCompany(server);
    const found = await preview(readSample(`statements/${name}`));
    assert.deepEqual([found.problems, figuresOf(found)], [[], WORKED_EXAMPLE]);
    await manager.post('/reports/publish', await commit(found));

    const totalsIn = async (scope) =>
      (await owner.get('/reports/summary', { month: MONTH, ...scope })).totals;
    assert.deepEqual(await totalsIn(), { income: 315000, expense: 291250, net: 23750 });
    for (const [label, net] of Object.entries({ 101: 85000, 102: 130000, 103: 0 }))
      assert.equal((await totalsIn({ propertyId: sakura.id, roomId: sakura.rooms[label].id })).net, net);
  });

test(
  'needs-answers.csv names four problems, and lasting answers are remembered until forgotten',
  withSamples,
  async () => {
    const { manager, sakura, preview, answer } = await addExampleCompany(server);
    const rowsAsked = async () =>
      (await preview(readSample('statements/needs-answers.csv'))).problems.map(({ row }) => row);
    const found = await preview(readSample('statements/needs-answers.csv'));
    assert.deepEqual(await rowsAsked(), [3, 4, 5, 6]);
    assert.equal(await manager.statusOf('POST', `/reports/imports/${found.id}/commit`), 409);

    const answers = ['common_fee', sakura.rooms[103].id, '７０，０００円', sakura.id];
    await answer(found, answers, { remember: false });
    assert.deepEqual(await rowsAsked(), [3, 4, 5, 6]);
    assert.deepEqual(figuresOf(await answer(found, answers)), [['さくらハイツ', MONTH, 285000, 0, 285000]]);
    assert.deepEqual(await rowsAsked(), [5]);

    const other = await addExampleCompany(server);
    assert.equal((await other.preview(readSample('statements/needs-answers.csv'))).problemCount, 4);
    await other.manager.delete(`/reports/imports/answers/${found.questions[0].key}`);
    assert.equal((await manager.all('/reports/imports/answers')).length, 3);
    await manager.delete(`/reports/imports/answers/${found.questions[0].key}`);
    assert.deepEqual(await rowsAsked(), [3, 5]);
  },
);

test('an answer must be one of the choices, and a null withdraws it', async () => {
  const { manager, sakura, maison, preview, answer } = await addExampleCompany(server);
  const found = await preview([HEADINGS, ['さくらハイツ', 'A', MONTH, '謝礼', '1000']]);
  assert.equal((await answer(found, [maison.rooms[201].id, 'bonus'])).problemCount, 2);
  assert.deepEqual(await manager.all('/reports/imports/answers'), []);

  const answered = await answer(found, [sakura.rooms[101].id, 'other_income']);
  assert.equal((await answer({ id: answered.id, questions: answered.answered }, [null])).problemCount, 1);
  assert.equal((await manager.all('/reports/imports/answers')).length, 1);
});

test('a preview saves no report, and committing or importing again doubles nothing', async () => {
  const { manager, maison, preview, commit } = await addExampleCompany(server);
  const first = await preview(STATEMENT);
  const { id } = await draftReport(manager, maison, MONTH, []);
  const [once, twice] = await Promise.all([commit(first), commit(first)]);
  assert.deepEqual([twice, await commit(first), once.reportIds[1]], [once, once, id]);

  for (const add of [[], [0, 1]]) assert.deepEqual(await commit(await preview(STATEMENT), { add }), once);
  assert.deepEqual(await Promise.all(once.reportIds.map((each) => netOf(manager, each))), [173750, -150000]);
});

test('the preview shows what a draft would lose, and adding keeps it', async () => {
  const { manager, maison, preview, commit } = await addExampleCompany(server);
  const lines = [
    ['rent', 100000, maison.rooms[201], { memo: '手入力' }],
    ['tax', 9000],
  ];
  const { id } = await draftReport(manager, maison, MONTH, lines, { note: '所見' });
  const found = await preview(STATEMENT);
  const totalsIfAdded = { income: 100000, expense: 259000, net: -159000 };
  assert.deepEqual(found.reports[1].draft, { removedCount: 1, addedCount: 1, totalsIfAdded });
  const { removed } = await manager.get(`/reports/imports/${found.id}/reports/1`);
  assert.deepEqual(
    removed.map(({ amount }) => amount),
    [9000],
  );

  await commit(found, { add: [1] });
  assert.equal(await netOf(manager, id), -159000);
  await commit(await preview(STATEMENT));
  const replaced = await manager.get(`/reports/${id}`);
  assert.deepEqual(
    [await netOf(manager, id), replaced.note, replaced.lines[0].memo],
    [-150000, '所見', '手入力'],
  );
});

test('a published report is never altered, and a difference from it is named', async () => {
  const { manager, maison, preview, commit } = await addExampleCompany(server);
  const { id } = await publishReport(manager, maison, MONTH, [['rent', 1]]);
  const found = await preview(STATEMENT);
  assert.deepEqual(figuresOf(found), WORKED_EXAMPLE.slice(0, 1));
  assert.match(found.setAside[0].message, /メゾン髙橋.*published.*¥1\b.*-¥150,000/);
  assert.equal((await commit(found)).reportIds.length, 1);
  assert.equal(await netOf(manager, id), 1);
});

test('what colleagues did after the preview is left alone and reported', async () => {
  const { manager, owner, sakura, maison, preview, commit } = await addExampleCompany(server);
  const sold = await addProperty(manager, owner, '売却棟');
  const found = await preview([...STATEMENT, ['売却棟', '', MONTH, '家賃', '5']]);
  const published = await publishReport(manager, sakura, MONTH, [['rent', 1]]);
  const draft = await manager.post('/reports', {
    propertyId: maison.id,
    month: MONTH,
    lines: linesOf([['rent', 2]]),
  });
  await manager.delete(`/properties/${sold.id}`);

  const { reportIds, skipped } = await commit(found);
  assert.deepEqual(
    [reportIds, skipped.map(({ reason }) => reason)],
    [[], ['published', 'edited', 'removed']],
  );
  assert.deepEqual([await netOf(manager, published.id), await netOf(manager, draft.id)], [1, 2]);
});

test('a file that takes many transactions is saved whole', async () => {
  const { manager, preview, commit } = await addExampleCompany(server);
  const months = Array.from({ length: 12 }, (_, index) => `2024-${index + 1}`);
  const rows = months.flatMap((month) => Array(400).fill(['さくらハイツ', '101', month, '家賃', '1']));
  const { reportIds } = await commit(await preview([HEADINGS, ...rows]));
  assert.deepEqual(await Promise.all(reportIds.map((id) => netOf(manager, id))), Array(12).fill(400));
});

test('a code tells apart properties of one name, and outweighs only a name that none has', async () => {
  const { manager, owner, sakura, preview } = await addExampleCompany(server);
  const twin = await addProperty(manager, owner, 'さくらハイツ');
  await manager.patch(`/properties/${sakura.id}`, { code: '007' });
  await manager.patch(`/properties/${twin.id}`, { code: 'B-2' });
  const rows = [
    ['7', 'さくらハイツ'],
    ['ｂ－２', ''],
    ['', 'さくらハイツ'],
    ['007', 'メゾン髙橋'],
    ['007', '桜ハイツ'],
    ['007', '桜ハイツ'],
  ];
  const found = await preview(
    [['物件コード', '物件名', '家賃'], ...rows.map((row, index) => [...row, 1000 + index])],
    {
      month: MONTH,
    },
  );
  assert.deepEqual(
    found.reports.map(({ propertyId }) => propertyId),
    [sakura.id, twin.id],
  );
  assert.deepEqual(
    found.questions.map(({ code }) => code),
    ['sameName', 'propertyCode'],
  );
  assert.equal(found.reports[0].income, 3009);
  assert.deepEqual(found.setAside, [
    {
      row: 6,
      message: 'The name “桜ハイツ” was not used. Its rows count for さくらハイツ, whose code is 007.',
    },
  ]);
});

for (const language of ['en', 'ja'])
  test(`the ${language} template imports once it is filled in, and keeps names as text`, async () => {
    const { manager, owner, preview } = await addExampleCompany(server);
    await addProperty(manager, owner, '=1+1');
    manager.headers = { 'accept-language': language };
    const workbook = XLSX.read(await manager.get('/reports/imports/template', { month: MONTH }));
    const [sheet] = Object.values(workbook.Sheets);
    assert.deepEqual([sheet.B2.v, sheet.B2.f], ['=1+1', undefined]);
    XLSX.utils.sheet_add_aoa(sheet, [[1, 2, 3, 4, 10, 20, 30, 40, 50]], { origin: 'E2' });
    const found = await preview(XLSX.write(workbook, { type: 'buffer' }));
    assert.deepEqual([found.problems, figuresOf(found)], [[], [['=1+1', MONTH, 10, 150, -140]]]);
  });

test('only the company’s own managers reach an import', async () => {
  const { owner, preview } = await addExampleCompany(server);
  const { id } = await preview(STATEMENT);
  const stranger = await server.addManager();
  assert.equal(await owner.statusOf('POST', '/reports/imports', fileBody('a', 'a.csv')), 403);
  for (const [method, path] of [
    ['POST', 'commit'],
    ['POST', 'answers'],
    ['GET', 'reports/0'],
  ]) {
    assert.equal(await stranger.statusOf(method, `/reports/imports/${id}/${path}`), 404);
    assert.equal(await owner.statusOf(method, `/reports/imports/${id}/${path}`), 403);
  }
});

test('old previews are swept, and their file with the last of them', async () => {
  const { manager, preview, answer } = await addExampleCompany(server);
  const { db, files } = server.ctx;
  const first = await preview(STATEMENT);
  const second = await answer(first, []);
  async function fileOutlives({ id }) {
    const aging = db
      .updateTable('imports')
      .set({ createdAt: instantIn(-2 * DAY) })
      .where('id', '=', id);
    const { storageKey } = await aging.returningAll().executeTakeFirst();
    await sweepImports(server.ctx);
    assert.equal(await manager.statusOf('POST', `/reports/imports/${id}/commit`), 404);
    return fs.existsSync(files.pathOf(storageKey));
  }
  assert.deepEqual([await fileOutlives(first), await fileOutlives(second)], [true, false]);
});

test('管理費 is asked about for rooms and for the building, and another company’s rows can be left out', async () => {
  const { preview, answer } = await addExampleCompany(server);
  const found = await preview([
    HEADINGS,
    ['さくらハイツ', '101', MONTH, '管理費', '5000', '長'.repeat(201)],
    ['さくらハイツ', '', MONTH, '管理費', '8250'],
    ['他社ビル', '101', MONTH, '家賃', '90000'],
  ]);
  const settled = await answer(found, ['common_fee', 'management_fee', 'skip']);
  assert.deepEqual(figuresOf(settled), [['さくらハイツ', MONTH, 5000, 8250, -3250]]);
  assert.deepEqual([settled.problems, settled.setAside.map(({ row }) => row)], [[], [2, 4]]);
});
