import { unique } from '#common/collections.js';
import { askForMonth } from './cells.js';
import { SKIP } from './findings.js';
import { bareMonthIn, monthsInTitle, readMonth } from './months.js';

/** Finds each row's property and month, in its own cells or in the titles above it. */
export class Placement {
  #titleMonths;
  #bareMonth;
  #titleProperty;
  #titleRow = 0;
  #latestMonths = [];

  /** `month` is the one given with the upload. */
  constructor(table, { directory, findings, month }) {
    Object.assign(this, { table, directory, findings, givenMonth: month });
    const titles = [[table.name], ...table.rows.slice(0, table.header.index)];
    this.#titleMonths = unique(titles.flatMap(monthsInTitle));
    this.#bareMonth = titles.map((cells) => bareMonthIn(cells, this.#titleMonths)).find(Boolean);
    this.#titleProperty = directory.namedIn(titles.flat());
  }

  /** Words between rows may start another table or be a mere note, so they put what came before in doubt. */
  noteWords({ at, cells }) {
    const months = monthsInTitle(cells);
    this.#latestMonths = unique([...this.#latestMonths, ...months]);
    this.#titleMonths = unique([...this.#titleMonths, ...months]);
    this.#bareMonth = bareMonthIn(cells, months) ?? (months.length > 0 ? undefined : this.#bareMonth);
    this.#titleProperty = this.directory.namedIn(cells);
    this.#titleRow = at.row;
  }

  /** Headings that come again show that the words before them were a title. */
  noteHeadings() {
    if (this.#latestMonths.length > 0) this.#titleMonths = this.#latestMonths;
  }

  /** Each is its value, SKIP, or undefined after asking. */
  of(row) {
    this.#latestMonths = [];
    return { property: this.#propertyOf(row), month: this.#monthOf(row) };
  }

  #propertyOf({ at, property, code }) {
    const { directory, table } = this;
    if (property || code) return directory.findProperty(at, property, code);
    if (table.layout.property !== undefined || table.layout.code !== undefined)
      return directory.askForProperty(at, { code: 'noProperty', about: [at] });
    return (
      this.#titleProperty ??
      directory.askForProperty(at, { code: 'noPropertyColumn', about: [table.name, this.#titleRow] })
    );
  }

  #monthOf({ at, month: monthText, date }) {
    const ask = (question) => askForMonth(this.findings, at, { options: [SKIP], ...question });
    const months = this.givenMonth ? unique([...this.#titleMonths, this.givenMonth]) : this.#titleMonths;
    const stated = months.length === 1 ? months[0] : undefined;
    const text = monthText || date || this.#bareMonth;
    if (!text) {
      if (stated) return stated;
      if (this.table.layout.month !== undefined) return ask({ code: 'blankMonth' });
      const code = months.length > 1 ? 'manyMonths' : 'noMonth';
      return ask({ code, subject: months.join(', '), about: [at.sheet, months] });
    }
    const month = readMonth(text, stated);
    if (!month) return ask({ code: 'month', subject: text, about: [text] });
    // Rent for March is often paid in February.
    if (date && stated && month !== stated)
      return ask({ code: 'otherMonth', subject: month, about: [month], values: { stated } });
    return month;
  }
}
