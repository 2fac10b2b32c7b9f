// Runs in a worker: a file, a company's properties and its answers in, the reports that it holds out.
import fs from 'node:fs/promises';
import { groupBy } from '#common/collections.js';
import { MAX_IMPORT_REPORTS, MAX_REPORT_LINES, MAX_REPORT_YEN } from '#common/limits.js';
import { directionOf, totalsOf } from '#common/reportTotals.js';
import { findLinePastLimit } from '#common/schemas/reports.js';
import { formatYen, groupDigits } from '#common/yen.js';
import { Refusal } from '../support/refusal.js';
import { readColumns } from './columns.js';
import { Directory } from './directory.js';
import { Findings } from './findings.js';
import { findAnyHeader, findKnownHeader } from './header.js';
import { readSheets } from './sheets.js';
import { TableReader } from './tableReader.js';

const ALL_SHEETS = 'allSheets';

/** The sheets to read. With several tables it asks, since a summary sheet repeats the figures of the others. */
function chooseTables(sheets, findings) {
  const filled = sheets.filter(({ rows }) => rows.some((cells) => cells.some(Boolean)));
  const placeIn = ({ name }, row) => (filled.length > 1 ? { sheet: name, row } : { row });
  const tablesBy = (findHeader) =>
    filled.flatMap((sheet) => {
      const header = !sheet.hidden && findHeader(sheet.rows);
      const hasBody = header && sheet.rows.slice(header.index + 1).some((cells) => cells.some(Boolean));
      return hasBody ? { ...sheet, header, at: placeIn(sheet, header.index + 1) } : [];
    });

  let tables = tablesBy(findKnownHeader);
  if (tables.length === 0) tables = tablesBy(findAnyHeader);
  if (tables.length === 0) throw new Refusal(422, 'import_no_table');
  if (tables.length > 1) {
    const optionOf = ({ name }) => `sheet:${name}`;
    const answer = findings.ask(tables[1].at, {
      code: 'sheets',
      options: [ALL_SHEETS, ...tables.map(optionOf)],
    });
    if (!answer) return [];
    tables = tables.filter((table) => answer === ALL_SHEETS || answer === optionOf(table));
  }
  for (const sheet of filled)
    if (!tables.some(({ name }) => name === sheet.name))
      findings.putAside(placeIn(sheet, 1), 'sheet', { subject: sheet.name });
  return tables;
}

/** Figures above the headings are not read, which the manager must be told. */
function noteFiguresAbove({ rows, header, at }, findings) {
  rows.slice(0, header.index).forEach((cells, index) => {
    if (cells.filter(Boolean).length > 2 && cells.some((cell) => /^\D?[\d,]{3,}円?$/.test(cell)))
      findings.putAside({ ...at, row: index + 1 }, 'aboveHeader');
  });
}

/** Some offices write every expense with a minus sign. Elsewhere that sign is a refund. */
function settleSigns(entries, findings) {
  const expenses = entries.filter(
    ({ line, refund }) => !refund && line.amount !== 0 && directionOf(line.category) === 'expense',
  );
  const negative = expenses.filter(({ line }) => line.amount < 0);
  if (negative.length * 2 <= expenses.length) return;
  const answer = findings.ask(negative[0].at, {
    code: 'signs',
    values: { negative: negative.length, all: expenses.length },
    options: ['minusIsCost', 'minusIsRefund'],
  });
  if (answer === 'minusIsCost') for (const { line } of expenses) line.amount = -line.amount;
}

function reportsOf(entries, findings) {
  const groups = [...groupBy(entries, ({ property, month }) => `${property.id} ${month}`).values()];
  if (groups.length > MAX_IMPORT_REPORTS)
    throw new Refusal(413, 'import_reports', { limit: groupDigits(MAX_IMPORT_REPORTS) });
  return groups.map((group) => {
    const [{ at, property, month }] = group;
    const lines = group.map(({ line }) => line);
    const pastLimit = (code, limit) =>
      findings.ask(at, { code, subject: property.name, about: [property.id, month], values: { limit } });
    if (lines.length > MAX_REPORT_LINES) pastLimit('tooManyLines', groupDigits(MAX_REPORT_LINES));
    if (findLinePastLimit(lines) >= 0) pastLimit('tooMuchYen', formatYen(MAX_REPORT_YEN));
    // As text, the lines cross to the main thread without holding it up.
    return {
      at,
      propertyId: property.id,
      month,
      ...totalsOf(lines),
      lineCount: lines.length,
      lines: JSON.stringify(lines),
    };
  });
}

async function read({ path, month, properties, answers, language }) {
  const findings = new Findings(answers, language);
  const directory = new Directory(properties, findings);
  const readers = chooseTables(await readSheets(await fs.readFile(path)), findings).flatMap((table) => {
    noteFiguresAbove(table, findings);
    const layout = readColumns(table, findings);
    return layout ? new TableReader({ ...table, layout }, { directory, findings, month }) : [];
  });
  const entries = readers.flatMap((reader) => reader.entries);
  // Until every row is read, a total is bound to differ.
  if (findings.problemCount === 0) for (const { totals } of readers) totals.check(findings);
  settleSigns(entries, findings);
  return { reports: reportsOf(entries, findings), ...findings.summary() };
}

/** An error loses its class between threads, so a refusal is returned as `{refusal}`. */
export default (input) =>
  read(input).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.values] };
  });
