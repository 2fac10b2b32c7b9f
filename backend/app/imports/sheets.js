// Turns a file into sheets, `{name, hidden, rows, merges}`. Every cell is text, and `rows[0]` is row 1.
import * as XLSX from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { unzipSync, zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES, MB } from '#common/limits.js';
import { groupDigits } from '#common/yen.js';
import { Refusal } from '../support/refusal.js';

const SEPARATORS = [',', '\t', ';', '|'];
const ZIP_SIGNATURE = 'PK\x03\x04';

/** Excel keeps 15 digits; the rest is noise from binary arithmetic. */
const EXCEL_DIGITS = 15;

const tooMany = (what, limit) => new Refusal(413, `import_${what}`, { limit: groupDigits(limit) });

const clean = (text) =>
  text
    .replace(/(?![\n\t])\p{Cc}|[\u200B\uFEFF]/gu, '')
    .toWellFormed()
    .trim();

function commonestSeparator(text) {
  const unquoted = text.slice(0, 20_000).replace(/"[^"]*"|(?<=\d),(?=\d{3}\b)/g, '');
  const counts = SEPARATORS.map((separator) => unquoted.split(separator).length);
  return SEPARATORS[counts.indexOf(Math.max(...counts))];
}

function readCsv(bytes) {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  // Excel hides a first line that names the separator, so it is not a row.
  const [preamble, separator] = /^\uFEFF?(?:"?sep=(.)"?\r?\n)?/.exec(text);
  const rows = parse(text.slice(preamble.length), {
    delimiter: separator ?? commonestSeparator(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    to: MAX_IMPORT_ROWS + 1,
  });
  return [{ name: '', rows: rows.map((cells) => cells.map(clean)), merges: [] }];
}

/** The number of a worksheet's last row that holds a value, found without parsing it. 0 if it is written another way. */
function lastRowIn(part) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  const lastValue = Math.max(0, xml.lastIndexOf('</v>'), xml.lastIndexOf('</is>'));
  const row = xml.lastIndexOf('<row ', lastValue);
  return Number(/^<row r="(\d+)"/.exec(xml.toString('latin1', row, row + 20))?.[1] ?? 0);
}

/** The workbook with nothing compressed. No part unpacks past the size it states, so the limit holds. */
function unpacked(bytes) {
  let size = 0;
  const filter = ({ originalSize }) => {
    size += originalSize;
    if (size > MAX_UNPACKED_BYTES) throw tooMany('unpacked', MAX_UNPACKED_BYTES / MB);
    return true;
  };
  const parts = unzipSync(bytes, { filter });
  // Parsing too many rows, only to refuse them, would take many seconds.
  const rows = Object.entries(parts)
    .filter(([name]) => name.startsWith('xl/worksheets/'))
    .reduce((sum, [, part]) => sum + lastRowIn(part), 0);
  if (rows > MAX_IMPORT_ROWS) throw tooMany('rows', MAX_IMPORT_ROWS);
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** An error, or a formula that was never calculated, must not pass for an empty cell. */
function cellText(cell, date1904) {
  if (cell?.t === 'e') return XLSX.utils.format_cell(cell) || '#N/A';
  if (!cell || cell.t === 'z' || cell.v === undefined) return cell?.f ? `=${cell.f}` : '';
  if (cell.t !== 'n') return clean(String(cell.v));
  return XLSX.SSF.is_date(cell.z ?? '')
    ? XLSX.SSF.format('yyyy-mm-dd', cell.v, { date1904 })
    : String(Number(cell.v.toPrecision(EXCEL_DIGITS)));
}

function readWorkbook(bytes) {
  const { SheetNames, Sheets, Workbook } = XLSX.read(unpacked(bytes), {
    dense: true,
    nodim: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    sheetStubs: true,
    WTF: true,
  });
  return SheetNames.map((name, index) => {
    const { '!data': data = [], '!merges': merges = [] } = Sheets[name];
    const rows = Array.from(data, (cells = []) =>
      Array.from(cells, (cell) => cellText(cell, Workbook.WBProps?.date1904)),
    );
    // Formatting alone can reach the last row and column of a sheet.
    for (const cells of rows) cells.length = cells.findLastIndex(Boolean) + 1;
    rows.length = rows.findLastIndex((cells) => cells.length > 0) + 1;
    return { name, hidden: Boolean(Workbook.Sheets[index].Hidden), rows, merges };
  });
}

async function readerOf(bytes) {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) return readWorkbook;
  // The mark that starts a UTF-16 text also looks like the start of MPEG audio.
  const { mime = 'text' } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (/^(application|image|video)\//.test(mime)) throw new Refusal(415, 'import_type');
  return readCsv;
}

export async function readSheets(bytes) {
  const read = await readerOf(bytes);
  let sheets;
  try {
    sheets = read(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw read === readCsv
      ? new Refusal(422, 'import_quotes', { row: error.records + 1 })
      : new Refusal(415, 'import_type');
  }
  const rows = sheets.flatMap((sheet) => sheet.rows);
  if (rows.length > MAX_IMPORT_ROWS) throw tooMany('rows', MAX_IMPORT_ROWS);
  if (rows.some((cells) => cells.findLastIndex(Boolean) >= MAX_IMPORT_COLUMNS))
    throw tooMany('columns', MAX_IMPORT_COLUMNS);
  return sheets;
}
