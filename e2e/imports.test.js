import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProperty, draftReport } from '../backend/tests/support/records.js';
import { samplePath, withSamples } from '../backend/tests/support/samples.js';
import {
  addExampleCompany,
  csv,
  HEADINGS,
  LINES,
  SAMPLE_STATEMENTS,
} from '../backend/tests/support/statements.js';
import { useApp } from './support/app.js';
import { DESK } from './support/device.js';

const app = await useApp();

const fileOf = (rows) => ({ name: '収支.csv', mimeType: 'text/csv', buffer: Buffer.from(csv(rows)) });

async function openImport(manager, file, options) {
  const device = await app.open(manager, { path: 'import?month=2025-03', ...options });
  await device.pickFiles('import-choose', file);
  return device;
}

for (const name of SAMPLE_STATEMENTS)
  test(`${name} reaches the owner's screen as the worked example`, withSamples, async () => {
    const { manager, owner } = await addExampleCompany(app);
    const desk = await openImport(manager, samplePath(`statements/${name}`), { viewport: DESK });
    await desk.sees(/¥315,000.*¥291,250.*¥23,750/, 'import-totals');
    await desk.sees(/さくらハイツ.*¥215,000.*¥41,250.*¥173,750/, 'import-report-0');
    await desk.sees(/メゾン髙橋.*¥100,000.*¥250,000.*-¥150,000/, 'import-report-1');

    await desk.tap('import-save');
    await desk.sees('2 drafts saved');
    await desk.tap('import-publish');
    await desk.sees('¥23,750', 'dialog');
    await desk.confirm();
    await desk.sees('Published 2', 'status-published');

    const phone = await app.open(owner, { path: 'reports' });
    await phone.sees('¥23,750', 'report-net');
  });

test('the manager answers four problems on screen, and can forget an answer', withSamples, async () => {
  const { manager } = await addExampleCompany(app);
  const device = await openImport(manager, samplePath('statements/needs-answers.csv'));
  await device.sees('Problems 4');
  await device.checkAccess();
  await device.choose('answer-3-eitherInRoom', 'Income: Common fee');
  await device.choose('answer-4-room', '103');
  await device.fill('answer-5-amount', '7万');
  await device.sees('Enter whole yen in digits');
  await device.fill('answer-5-amount', '70,000');
  await device.choose('answer-6-property', 'Leave out');
  await device.tapText('Apply 4 answers');
  await device.sees('¥225,000', 'import-totals');
  await device.tap('import-section-setAside');
  await device.sees(/Row 6.*さくらコーポ/, 'import-aside');
  await device.tap('import-save');
  await device.sees('1 draft saved');

  await device.goTo('import');
  await device.tap('import-remembered');
  await device.sees('さくらコーポ → Leave out');
  await device
    .byId('remembered-answer')
    .filter({ hasText: 'さくらコーポ' })
    .getByTestId('forget-answer')
    .click();
  await device.confirm();
  await device.stopsSeeing('さくらコーポ → Leave out');
  assert.equal((await manager.all('/reports/imports/answers')).length, 2);
});

test('a problem on many rows names each of them, once', async () => {
  const { manager } = await addExampleCompany(app);
  const vacant = ['さくらハイツ', '103', '2025-03', '65000', '3000', '空室'];
  const device = await openImport(
    manager,
    fileOf([['物件名', '号室', '年月', '家賃', '共益費', '入居者'], ...Array(7).fill(vacant)]),
  );
  await device.sees('Problems 7');
  await device.tap('answer-2-marked-rows');
  await device.sees('Row 2Row 3Row 4Row 5Row 6Row 7Row 8A row marked', 'import-question');
});

test('a draft’s lines that would go are shown, and can be kept', async () => {
  const { manager, maison } = await addExampleCompany(app);
  const { id } = await draftReport(manager, maison, '2025-03', [['tax', 9000]]);
  const device = await openImport(manager, fileOf([HEADINGS, ...LINES]));
  await device.tap('import-save');
  await device.sees('1 draft line is not in the file and will be removed.');
  await device.tapText('Cancel');
  await device.checkAccess();

  await device.tap('import-report-1');
  await device.sees(/Tax.*¥9,000/, 'import-line-removed');
  await device.checkAccess();
  await device.tap('report-mode-add');
  await device.tap('sheet-close');
  await device.sees('-¥159,000', 'import-report-1');
  await device.tap('import-save');
  await device.sees('2 drafts saved');
  assert.equal((await manager.get(`/reports/${id}`)).lines.length, 3);
});

test('a refusal stays on screen, the template saves, and a file with no month is offered the board’s', async () => {
  const { manager } = await addExampleCompany(app);
  const device = await openImport(manager, fileOf([HEADINGS]));
  await device.sees('No table was found', 'import-refusal');
  await device.checkAccess();
  assert.equal((await device.download('import-template-save')).name, 'Import template 2025-03.xlsx');

  await device.pickFiles(
    'import-choose',
    fileOf([
      ['物件名', '家賃'],
      ['さくらハイツ', '80000'],
    ]),
  );
  await device.tapText('Apply 1 answer');
  await device.sees(/March 2025.*¥80,000/, 'import-totals');
});

test('a file of two months publishes its own drafts and no other, and the board then shows them', async () => {
  const { manager, owner } = await addExampleCompany(app);
  const other = await draftReport(manager, await addProperty(manager, owner, '青葉荘'), '2025-03', [
    ['rent', 1],
  ]);
  const desk = await app.open(manager, { path: 'reports?month=2025-03', viewport: DESK });
  await desk.fill('search', '青葉');
  await desk.tap('status-draft');
  await desk.tap('open-import');
  await desk.pickFiles(
    'import-choose',
    fileOf([HEADINGS, ...LINES, ['さくらハイツ', '101', '2025-02', '家賃', '80000', '']]),
  );
  await desk.tap('import-save');
  await desk.tap('import-publish');
  await desk.sees(/Publish 3 reports.*February 2025 to March 2025.*¥103,750/, 'dialog');
  await desk.confirm();
  await desk.sees(/さくらハイツ.*Published/, 'board-row');
  assert.equal((await manager.get(`/reports/${other.id}`)).status, 'draft');

  await desk.tap('tab-chat');
  await desk.tap('tab-reports');
  await desk.sees('March 2025', 'month');
});
