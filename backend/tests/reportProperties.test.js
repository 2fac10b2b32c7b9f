// Random histories of drafts, publications, corrections and retractions, read back as the server and the app read them.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick } from '#common/collections.js';
import { CATEGORIES, INCOME_CATEGORIES } from '#common/enums.js';
import { MAX_YEN } from '#common/limits.js';
import { unpackReports } from '#common/reportPacking.js';
import { narrow, splitByRoom, summaryOf } from '#common/reportScope.js';
import { sumTotals } from '#common/reportTotals.js';
import { yearOf } from '#common/reportYear.js';
import { addProperty, draftReport, linesOf } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();

const MONTHS = ['2024-12', '2025-01', '2025-02'];
const ROOMS = ['101', '102'];

const someLines = fc.array(
  fc.tuple(
    fc.constantFrom(...CATEGORIES),
    fc.oneof(fc.integer({ min: -50_000, max: 300_000 }), fc.constantFrom(0, MAX_YEN, -MAX_YEN)),
    fc.constantFrom(null, ...ROOMS),
  ),
  { minLength: 1, maxLength: 6 },
);
const history = fc.record({
  revisions: fc.array(someLines, { minLength: 1, maxLength: 3 }),
  end: fc.constantFrom('published', 'published', 'draft', 'retracted', 'replaced', 'none'),
});
const exactly = (length, arbitrary) => fc.array(arbitrary, { minLength: length, maxLength: length });
const portfolio = exactly(3, exactly(MONTHS.length, history));

/** Plays one report's history, and resolves to the lines that should count, or null. */
async function play(property, month, { revisions, end }) {
  if (end === 'none') return null;
  const [first, ...later] = revisions.map((lines) =>
    lines.map(([category, amount, label]) => [category, amount, property.rooms[label]]),
  );
  const { id } = await draftReport(manager, property, month, first);
  if (end === 'draft') return null;
  await manager.post(`/reports/${id}/publish`);
  for (const lines of later)
    await manager.post(`/reports/${id}/corrections`, {
      clientId: randomUUID(),
      reason: '訂正',
      lines: linesOf(lines),
    });
  if (end === 'published') return linesOf(later.at(-1) ?? first);
  await manager.post(`/reports/${id}/retract`, { reason: '誤り' });
  return end === 'replaced' ? play(property, month, { revisions: [revisions[0]], end: 'published' }) : null;
}

/** Worked out apart from the code under test. */
function expectedTotals(counting, month, { propertyId, roomId }) {
  const reports = counting.filter(
    (each) => each.month === month && (!propertyId || each.propertyId === propertyId),
  );
  if (reports.length === 0) return null;
  let [income, expense] = [0, 0];
  for (const line of reports.flatMap(({ lines }) => lines)) {
    if (roomId && line.roomId !== roomId) continue;
    if (INCOME_CATEGORIES.includes(line.category)) income += line.amount;
    else expense += line.amount;
  }
  return { income, expense, net: income - expense };
}

async function build(histories) {
  const owner = await server.addOwner(manager);
  const counting = [];
  for (const [number, monthly] of histories.entries()) {
    const property = await addProperty(manager, owner, `物件${number}`, ROOMS);
    for (const [index, month] of MONTHS.entries()) {
      const lines = await play(property, month, monthly[index]);
      if (lines) counting.push({ propertyId: property.id, month, lines });
    }
  }
  const years = await Promise.all([2024, 2025].map((year) => owner.get(`/reports/ledger/${year}`)));
  const ledger = { ...(await owner.get('/reports/ledger')), reports: years.flatMap(unpackReports) };
  return { owner, counting, ledger };
}

async function checkScope({ owner, counting, ledger }, month, scope) {
  const fromServer = await owner.get('/reports/summary', { month, ...scope });
  const inApp = summaryOf(narrow(ledger, scope), month);
  assert.deepEqual(fromServer.totals, expectedTotals(counting, month, scope), 'only latest revisions count');
  assert.deepEqual(
    {
      ...pick(inApp, Object.keys(fromServer)),
      series: inApp.series.map((each) => pick(each, ['month', 'totals'])),
    },
    fromServer,
    'the app equals the server',
  );
  return fromServer.totals;
}

async function checkMonth(built, month) {
  const { properties, reports } = built.ledger;
  const parts = [];
  for (const { id: propertyId, rooms } of properties) {
    const totals = await checkScope(built, month, { propertyId });
    const ofRooms = await Promise.all(
      rooms.map(({ id }) => checkScope(built, month, { propertyId, roomId: id })),
    );
    if (!totals) continue;
    const { lines } = reports.find((report) => report.propertyId === propertyId && report.month === month);
    const wholeBuilding = splitByRoom(rooms, lines).at(-1).totals;
    assert.deepEqual(sumTotals([...ofRooms, wholeBuilding]), totals, 'rooms plus whole building');
    parts.push(totals);
  }
  const all = await checkScope(built, month, {});
  assert.deepEqual(sumTotals(parts), all, 'properties sum to All');
  return all ?? [];
}

test('every scope adds up, the app equals the server, and drafts and old revisions never count', () =>
  fc.assert(
    fc.asyncProperty(portfolio, async (histories) => {
      const built = await build(histories);
      const [, ...ofYear] = await Promise.all(MONTHS.map((month) => checkMonth(built, month)));
      assert.deepEqual(yearOf(built.ledger, 2025).totals, sumTotals(ofYear.flat()), 'months sum to the year');
    }),
    { seed: 20250331, numRuns: 8, endOnFailure: true },
  ));
