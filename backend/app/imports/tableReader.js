import { groupBy } from '#common/collections.js';
import { MAX_NAME, MAX_TITLE } from '#common/limits.js';
import { directionOf } from '#common/reportTotals.js';
import { formatYen, parseYen } from '#common/yen.js';
import { AS_REFUND, NEITHER, readAmount, readCategory, readMark, statedDirection } from './cells.js';
import { SKIP } from './findings.js';
import { Placement } from './placement.js';
import { readRows } from './rows.js';
import { findSumsOfRooms } from './subtotals.js';
import { Totals } from './totals.js';
import { isCategoryName, isDash, itemKeyOf, keyOf, looksLikeRoom, meaningOf, roleOf } from './words.js';

/** Reads a table's rows into `entries`, each `{at, property, month, line, refund}`. */
export class TableReader {
  entries = [];

  /** `table` is a sheet with its `header`, `layout` and `at`. */
  constructor(table, context) {
    const { directory, findings } = context;
    Object.assign(this, { table, layout: table.layout, directory, findings });
    this.totals = new Totals(table.layout);
    this.placement = new Placement(table, context);
    const rows = readRows(table, table.layout, directory);
    this.sumsOfRooms = findSumsOfRooms(rows, this.#figuresOf);
    for (const row of rows) this.#readRow(row);
    this.#noteEmptyProperties(rows);
  }

  /** A room with no amounts needs no mention, but a property with none gets no report. */
  #noteEmptyProperties(rows) {
    const isNothing = (text = '') => !text || isDash(text) || parseYen(text) === 0;
    const isEmptyRoom = ({ room, item, cells }) =>
      room && !item && this.layout.amounts.every(({ index }) => isNothing(cells[index]));
    const counted = new Set(this.entries.map(({ at }) => at));
    for (const [subject, group] of groupBy(rows, ({ property, code }) => property || code))
      if (subject && group.every((row) => !counted.has(row.at) && isEmptyRoom(row)))
        this.findings.putAside(group[0].at, 'emptyProperty', { subject });
  }

  #readRow(row) {
    if (row.isHeader) this.placement.noteHeadings();
    if (row.total) return this.#readTotal(row);
    if (row.startsSection) return this.findings.putAside(row.at, 'header');
    if (!row.hasAmounts) return this.#readWords(row);
    if (row.isHeader || this.#isUnitRow(row)) return this.findings.putAside(row.at, 'header');
    if (this.#hasOtherHeadings(row)) return this.findings.ask(row.at, { code: 'otherHeadings' });
    const unlabelled = !(row.property || row.code || row.room || row.item);
    if (unlabelled && this.totals.areSums(this.#figuresOf(row))) return this.#readTotal(row);

    // A remittance below a company's lines belongs to no property, and needs none.
    if (!row.property && meaningOf(itemKeyOf(row.item)) === NEITHER) {
      for (const column of this.layout.amounts) this.#readCell(row, column, {});
      return;
    }

    const { property, month } = this.placement.of(row);
    const name = keyOf(row.property || row.code);
    // Two properties may share a name, and one's rows are no subtotal of the other's.
    const report = [property?.id ?? row.code, name, month].join('\n');
    if (this.#isSubtotal(row, report)) return;
    this.totals.enter([report, name, `\n\n${month}`]);
    if (property === SKIP || month === SKIP) {
      for (const { column, amount } of this.#figuresOf(row)) this.totals.add(column, amount);
      return this.findings.putAside(row.at, 'skippedRow', { subject: row.property || row.code });
    }
    const roomId = property && this.directory.findRoom(row.at, property, row.room);
    for (const column of this.layout.amounts) this.#readCell(row, column, { property, month, roomId });
  }

  #isUnitRow = ({ at, cells, property, item }) =>
    at.row === this.table.header.index + 2 && !property && !item && !/\p{N}/u.test(cells.join(''));

  /** The rows below would be read under the first table's headings, so only the file can put it right. */
  #hasOtherHeadings = ({ cells }) =>
    this.layout.amounts.every(({ index }) => !cells[index] || !/\p{N}/u.test(cells[index])) &&
    this.layout.amounts.some(({ index }) => cells[index] && roleOf(cells[index])) &&
    cells.filter((cell) => cell && roleOf(cell)).length > 1;

  #figuresOf = ({ cells }) =>
    this.layout.amounts
      .map((column) => ({ column, amount: parseYen(cells[column.index] ?? '') }))
      .filter(({ amount }) => amount !== null);

  #readTotal(row, group) {
    this.totals.state(row, this.#figuresOf(row), group);
    this.findings.putAside(row.at, 'total');
  }

  /** Asks about a row that looks like a subtotal of its `report`. True unless the row is to be read as a line. */
  #isSubtotal(row, report) {
    const sumsAbove = !row.room && !row.item && this.totals.areSums(this.#figuresOf(row), report);
    if (!sumsAbove && !this.sumsOfRooms.has(row)) return false;
    const question = { code: 'maybeTotal', about: [itemKeyOf(row.item)], options: ['isTotal', 'isLine'] };
    const answer = this.findings.ask(row.at, question);
    if (answer !== 'isTotal') return answer !== 'isLine';
    // One item's subtotal has just been found to agree with its lines.
    if (row.item) this.findings.putAside(row.at, 'total');
    else this.#readTotal(row, report);
    return true;
  }

  /** A row with no amount is a vacant room, a title for the rows below, a note, or a line that lost its amount. */
  #readWords(row) {
    const { at, cells, item, room } = row;
    const named = row.property || row.code;
    const isRoom = !item && room && (named || looksLikeRoom(room));
    if (isRoom && !row.memo) return;
    const isLine = item && (named || room || meaningOf(itemKeyOf(item)));
    if (!isLine && !isRoom) this.placement.noteWords(row);
    const isNil = this.layout.amounts.some(({ index }) => isDash(cells[index] ?? ''));
    if (isLine && !isNil && !this.findings.ask(at, { code: 'noAmount', options: [SKIP] })) return;
    this.findings.putAside(at, 'noAmount', { subject: cells.filter(Boolean).join(' ') });
  }

  /** Where names are written once, a blank room beside income may be the room above or the whole building. */
  #roomFor(row, category, { property, roomId }) {
    if (!row.roomAbove || row.item === '' || directionOf(category) === 'expense') return roomId;
    const answer = this.findings.ask(row.at, { code: 'blankRoom', options: ['roomAbove', 'whole'] });
    if (answer === 'roomAbove') return this.directory.findRoom(row.at, property, row.roomAbove);
    return answer && null;
  }

  #readCell(row, column, place) {
    const { findings, totals } = this;
    const amount = readAmount(row, column, this.table, findings);
    if (amount === null || (amount === 0 && this.layout.amounts.length > 1)) return;
    if (amount === SKIP) return findings.putAside(row.at, 'skippedRow', { subject: row.cells[column.index] });

    const item = column.role === 'items' ? column.heading : row.item;
    const direction = statedDirection(row, column);
    const inRoom = Boolean(row.room) && place.roomId !== null;
    const category = column.category ?? readCategory(row, item, { direction, inRoom }, findings);
    if (amount === undefined || !category || (category !== NEITHER && !(place.property && place.month)))
      return;

    const leaveOut = (code) => {
      totals.add(column, amount);
      findings.putAside(row.at, code, { subject: item, amount: formatYen(amount) });
    };
    if (category === NEITHER) return leaveOut('neither');
    const side = direction ?? directionOf(category);
    const mark = readMark(row, this.layout, side === 'income' && amount > 0, findings);
    const roomId = this.#roomFor(row, category, place);
    if (mark === SKIP || roomId === SKIP) return leaveOut('skippedAmount');
    if (!mark || roomId === undefined) return;

    // Rent in the expense column is rent paid back.
    const crossed = side !== directionOf(category);
    const refund = crossed || mark === AS_REFUND;
    const signed = refund && !crossed ? -Math.abs(amount) : amount;
    totals.add(column, signed, side);
    const label = isCategoryName(item) ? null : this.#shortened(row, item.replace(/\s+/g, ' '), MAX_NAME);
    const line = {
      roomId,
      category,
      amount: crossed ? -amount : signed,
      label,
      memo: this.#shortened(row, row.memo, MAX_TITLE),
    };
    this.entries.push({ at: row.at, property: place.property, month: place.month, line, refund });
  }

  #shortened({ at }, text, limit) {
    if (text.length <= limit) return text || null;
    this.findings.putAside(at, 'longText', { limit });
    return text.slice(0, limit).toWellFormed();
  }
}
