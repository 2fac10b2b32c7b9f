import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import extractPdfText from '../app/reading/extractPdfText.js';
import { addProperty, publishReport } from './support/records.js';
import { useServer } from './support/server.js';
import { addWorkedExample } from './support/workedExample.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);
const { sakura } = await addWorkedExample(manager, owner);

const MARCH = 5;
const exported = (format, scope, client = owner) =>
  client.get('/reports/export', { year: 2025, format, ...scope });
const rowOf = (rows, ...names) => rows.find((row) => names.every((name, index) => row[index] === name));

test('the CSV has a BOM and bare numbers, and names each property and what is missing', async () => {
  const bytes = await exported('csv');
  assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  const rows = parse(bytes, { bom: true });
  assert.deepEqual(rowOf(rows, 'All properties', 'Net').slice(3, 6), ['No report', '60000', '23750']);
  assert.equal(rowOf(rows, 'All properties', 'Net').at(-1), '83750');
  assert.equal(rowOf(rows, 'メゾン髙橋', 'Net')[MARCH], '-150000');
  assert.equal(rowOf(rows, 'さくらハイツ', 'Rent', '家賃返金')[MARCH], '-10000');
  assert.ok(rowOf(rows, 'Mar: 2 of 3 properties reported. Not yet reported: コーポ青葉'));
  assert.match(bytes.toString(), /No report: Jan, Apr.*leave out depreciation/s);
  assert.doesNotMatch(bytes.toString(), /999999/);
});

test('a room exports only its own lines, as numbers in a workbook', async () => {
  const rows = await readSheet(await exported('xlsx', { roomId: sakura.rooms[102].id }));
  assert.equal(rowOf(rows, 'さくらハイツ 102', 'Net')[MARCH], 130000);
  assert.equal(rowOf(rows, 'さくらハイツ 102', 'Total expense')[MARCH], 0);
});

async function printedFor(client) {
  const path = join(server.variables.DATA_DIR, `${client.user.id}.pdf`);
  await writeFile(path, await exported('pdf', {}, client));
  return extractPdfText({ path, maxPages: 10, maxLength: 100_000 });
}

test('the PDF holds the figures and Japanese names', async () => {
  const text = await printedFor(owner);
  for (const part of ['メゾン髙橋', '173,750', '-150,000', '2 of 3']) assert.ok(text.includes(part), part);
});

test('the PDF keeps large figures on one line, and names the months on a table’s second page', async () => {
  const other = await server.addOwner(manager);
  await publishReport(manager, await addProperty(manager, other), '2025-03', [
    ...Array.from({ length: 40 }, (_, index) => ['rent', 3_000_001, null, { label: `Floor ${index}` }]),
    ['repair', 999_999_999_999],
  ]);
  const text = await printedFor(other);
  const timesOf = (part) => text.split(part).length - 1;
  assert.deepEqual(['120,000,040', '-999,879,999,959', 'Jan Feb Mar'].map(timesOf), [2, 2, 2]);
});

test('a name that looks like a formula stays text', async () => {
  const other = await server.addOwner(manager);
  const property = await addProperty(manager, other, '=1+1');
  await publishReport(manager, property, '2025-03', [['rent', 1000, null, { label: '@SUM(A1)' }]]);
  assert.ok(rowOf(parse(await exported('csv', {}, other), { bom: true }), "'=1+1", 'Rent', "'@SUM(A1)"));
  assert.ok(rowOf(await readSheet(await exported('xlsx', {}, other)), '=1+1', 'Rent', '@SUM(A1)'));
});

test('a year without reports still exports', async () => {
  for (const format of ['csv', 'xlsx', 'pdf']) assert.ok((await exported(format, { year: 2010 })).length > 0);
});
