import { formatYen } from '#common/yen.js';
import { directionIn, isNet, keyOf } from './words.js';

const emptySums = () => ({ all: 0, counted: 0, income: 0, expense: 0 });

/** Sums of the amounts as written, for each column and for all of them. */
class Tally {
  overall = emptySums();
  columns = new Map();

  add(column, amount, direction) {
    if (!this.columns.has(column)) this.columns.set(column, emptySums());
    for (const sums of [this.overall, this.columns.get(column)]) {
      sums.all += amount;
      if (!direction) continue;
      sums.counted += amount;
      sums[direction] += amount;
    }
  }

  /** What a total in this column may stand for, with or without the deposits and other amounts set aside. */
  readings(column, label, onlyColumn) {
    const { all, counted } = this.columns.get(column) ?? emptySums();
    const { income, expense } = this.overall;
    const aside = this.overall.all - this.overall.counted;
    const nets = [income - expense, income - expense + aside];
    const ofSide = { income: [income, income + aside], expense: [expense, -expense, expense + aside] }[
      directionIn(label)
    ];
    if (onlyColumn) return ofSide ?? [counted, all, ...nets];
    return [counted, all, ...(ofSide ?? (isNet(label) ? nets : []))];
  }
}

/** Checks a table's total rows. One may cover the rows since the last total, a property, a month or everything. */
export class Totals {
  #table = new Tally();
  #block = new Tally();
  #groups = new Map();
  #current = [];
  #blockClosed = false;
  #stated = [];

  constructor({ amounts }) {
    this.onlyColumn = amounts.length === 1;
  }

  /** Starts a row. `groups` name what it belongs to, such as its property. */
  enter(groups) {
    if (this.#blockClosed) [this.#block, this.#blockClosed] = [new Tally(), false];
    for (const group of groups) if (!this.#groups.has(group)) this.#groups.set(group, new Tally());
    this.#current = [this.#block, ...groups.map((group) => this.#groups.get(group)), this.#table];
  }

  /** `direction` is undefined for an amount that is set aside. */
  add(column, amount, direction) {
    for (const tally of this.#current) tally.add(column, amount, direction);
  }

  /** True if figures are the sums of the rows above, or of one `group` of them. */
  areSums(figures, group) {
    const tallies = group ? [this.#groups.get(group)] : this.#current;
    const addUpIn = (tally) =>
      figures.every(({ column, amount }) => tally?.columns.get(column)?.all === amount);
    return figures.length > 0 && tallies.some(addUpIn);
  }

  /** Notes a total row, whose `figures` are `{column, amount}`. It may come before the rows that it covers. */
  state(row, figures, group = keyOf(row.property)) {
    const label = row.total || '';
    const tallies = this.#current.length > 0 ? this.#current : [this.#table];
    this.#stated.push({ at: row.at, label, figures, tallies, group });
    this.#blockClosed = true;
  }

  check(findings) {
    for (const { at, label, figures, tallies, group } of this.#stated)
      for (const { column, amount } of figures) {
        const readings = [...tallies, this.#groups.get(group) ?? this.#table].flatMap((tally) =>
          tally.readings(column, label, this.onlyColumn),
        );
        if (readings.includes(amount)) continue;
        const nearest = readings.reduce((a, b) => (Math.abs(b - amount) < Math.abs(a - amount) ? b : a));
        findings.ask(at, {
          code: 'total',
          subject: column.heading,
          about: [at, column.index, nearest],
          values: {
            stated: formatYen(amount),
            sum: formatYen(nearest),
            difference: formatYen(Math.abs(amount - nearest)),
          },
          options: ['trustLines'],
        });
      }
  }
}
