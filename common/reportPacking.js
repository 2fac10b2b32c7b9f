// A year of reports, small enough to keep on a phone. Most lines repeat every month, so each distinct line and
// each distinct text is written once, and referred to by its position.
import { DIRECTIONS, totalsOf } from './reportTotals.js';

// Fields that are usually null come last, where they take no room.
const LINE_TEXTS = ['category', 'roomId', 'label', 'memo', 'requestId'];
const REPORT_TEXTS = ['propertyId', 'month', 'remittanceDate', 'note'];

function dictionary() {
  const positions = new Map();
  const values = [];
  function positionOf(value, key = value) {
    if (!positions.has(key)) positions.set(key, values.push(value) - 1);
    return positions.get(key);
  }
  return { values, positionOf };
}

export function packReports(reports) {
  const texts = dictionary();
  const lines = dictionary();
  texts.positionOf(null);

  function packTexts(record, fields) {
    const packed = fields.map((field) => texts.positionOf(record[field] ?? null));
    return packed.slice(0, packed.findLastIndex(Boolean) + 1);
  }
  function packLine(line) {
    const packed = [line.amount, ...packTexts(line, LINE_TEXTS)];
    return lines.positionOf(packed, packed.join());
  }

  return {
    texts: texts.values,
    lines: lines.values,
    reports: reports.map((report) => [
      report.lines.map(packLine),
      DIRECTIONS.map((side) => totalsOf(report.lines)[side]),
      report.corrections,
      report.pdfDocumentId,
      report.remittedAmount,
      ...packTexts(report, REPORT_TEXTS),
    ]),
  };
}

/** A report's lines are unpacked when first read, since a screen needs only the totals of most. */
export function unpackReports({ texts, lines, reports }) {
  function withTexts(record, fields, positions) {
    fields.forEach((field, index) => (record[field] = texts[positions[index] ?? 0]));
    return record;
  }
  function unpackLine(position) {
    const [amount, ...positions] = lines[position];
    return withTexts({ amount }, LINE_TEXTS, positions);
  }
  return reports.map(([linePositions, sums, corrections, pdfDocumentId, remittedAmount, ...positions]) => {
    const [income, expense] = sums;
    let unpacked = null;
    const report = {
      get lines() {
        return (unpacked ??= linePositions.map(unpackLine));
      },
      totals: { income, expense, net: income - expense },
      corrections,
      pdfDocumentId,
      remittedAmount,
    };
    return withTexts(report, REPORT_TEXTS, positions);
  });
}
