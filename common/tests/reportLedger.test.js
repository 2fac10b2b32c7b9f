import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { changesBetween } from '../reportChanges.js';
import { isExpected } from '../reportCoverage.js';
import { packReports, unpackReports } from '../reportPacking.js';
import { summaryOf } from '../reportScope.js';
import { totalsOf } from '../reportTotals.js';
import { monthsOfYear } from '../reportYear.js';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

test('a property is expected from its creation month in Tokyo or its first report, until it is archived', () => {
  const created = {
    createdAt: '2025-02-28T15:00:00.000Z',
    archivedAt: null,
    firstMonth: null,
    lastMonth: null,
  };
  const reported = { ...created, firstMonth: '2025-01', lastMonth: '2025-02' };
  const archivedAt = '2025-06-01T00:00:00.000Z';
  const expectedIn = (property) =>
    ['2024-12', '2025-01', '2025-02', '2025-03'].filter((month) => isExpected(property, month));
  assert.deepEqual(expectedIn(created), ['2025-03']);
  assert.deepEqual(expectedIn(reported), ['2025-01', '2025-02', '2025-03']);
  assert.deepEqual(expectedIn({ ...reported, archivedAt }), ['2025-01', '2025-02']);
  assert.deepEqual(expectedIn({ ...created, archivedAt }), []);
});

test('months compare only when the same properties reported', () => {
  const lines = [{ category: 'rent', amount: 100 }];
  const reports = [
    ['a', '2024-03'],
    ['b', '2025-02'],
    ['a', '2025-03'],
  ].map(([propertyId, month]) => ({ propertyId, month, lines, totals: totalsOf(lines) }));
  const { lastMonth, lastYear } = summaryOf({ properties: [], reports }, '2025-03').comparisons;
  assert.deepEqual([lastMonth.totals, lastYear.totals.net], [null, 100]);
});

test('reordering lines is no change, and a new memo is one', () => {
  const [rent, tax] = ['rent', 'tax'].map((category) => ({ roomId: null, category, label: null, amount: 5 }));
  assert.deepEqual(changesBetween([rent, tax], [tax, rent]), []);
  assert.equal(changesBetween([rent], [{ ...rent, memo: '3月分' }])[0].memo, '3月分');
});

/** 36,000 lines: every rent has a memo naming its month, and every utility bill differs. */
function yearOfThousandRooms() {
  const properties = times(100, () => ({ id: randomUUID(), rooms: times(10, () => randomUUID()) }));
  const line = (roomId, category, amount, label = null, memo = null) => ({
    roomId,
    category,
    amount,
    label,
    memo,
    requestId: null,
  });
  return monthsOfYear(2025).flatMap((month, number) =>
    properties.map(({ id, rooms }) => ({
      propertyId: id,
      month,
      note: null,
      remittedAmount: 1_234_567,
      remittanceDate: `${month}-25`,
      pdfDocumentId: randomUUID(),
      corrections: [],
      lines: rooms.flatMap((roomId, index) => [
        line(roomId, 'rent', 80_000 + index * 1000, '家賃', `${month}分`),
        line(roomId, 'common_fee', 5000),
        line(roomId, 'utilities', 3000 + number * 37 + index, '水道料'),
      ]),
    })),
  );
}

test('a year of 1,000 rooms packs without loss, and the four years kept fit the offline cache', () => {
  const reports = yearOfThousandRooms();
  const stored = JSON.stringify(packReports(reports));
  assert.ok(Buffer.byteLength(stored) < 800_000, `${Buffer.byteLength(stored)} bytes`);
  assert.deepEqual(
    unpackReports(JSON.parse(stored)),
    reports.map((report) => ({ ...report, totals: totalsOf(report.lines) })),
  );
});
