import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { monthsEndingAt } from '#common/calendar.js';
import { transact } from '../app/models/transaction.js';
import { saveDrafts } from '../app/services/reports/reportDrafts.js';
import { publishReport as publishDraft, publishReports } from '../app/services/reports/reportPublishing.js';
import { generateStatement } from '../app/services/reports/statements.js';
import { eventually } from './support/eventually.js';
import { addProperty, attachPdf, draftReport, linesOf, publishReport } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const { ctx } = server;
const manager = await server.addManager();
const owner = await server.addOwner(manager);
const month = '2025-03';

const statementsOf = (property) => owner.all('/documents', { propertyId: property.id, docType: 'statement' });
const totalsOf = async (property) =>
  (await owner.get('/reports/summary', { month, propertyId: property.id })).totals;
const statementOf = ({ id }) => eventually(async () => (await owner.get(`/reports/${id}`)).pdfDocumentId);
const correct = ({ id }, lines, fields) =>
  manager.post(`/reports/${id}/corrections`, {
    clientId: randomUUID(),
    reason: '入力誤り',
    lines: linesOf(lines),
    ...fields,
  });

/** Publishes without leaving a job, so that the test decides when the statement is drawn. */
const publishUndrawn = async (property) => {
  const { id } = await draftReport(manager, property, month, [['rent', 1]]);
  return transact(ctx, async (tx) => {
    const report = await publishDraft(tx, manager.user, id, {});
    await tx.db.deleteFrom('jobs').where('payload', 'like', `%${id}%`).execute();
    return report;
  });
};

/** A context in which `meanwhile` happens while a PDF is being drawn. */
const interrupted = (meanwhile) => ({
  ...ctx,
  workers: { run: (...work) => meanwhile().then(() => ctx.workers.run(...work)) },
});

test('a bulk publication is all or none', async () => {
  const property = await addProperty(manager, owner);
  const { id } = await draftReport(manager, property, month, [['rent', 1]]);
  const published = await publishReport(manager, property, '2025-02', []);
  assert.equal(await manager.statusOf('POST', '/reports/publish', { reportIds: [id, published.id] }), 409);
  assert.equal(await manager.statusOf('POST', '/reports/publish', { reportIds: [id, 'unknown'] }), 404);
  assert.equal(await totalsOf(property), null);

  const publish = () => manager.statusOf('POST', '/reports/publish', { reportIds: [id, id] });
  assert.deepEqual((await Promise.all([publish(), publish()])).sort(), [200, 409]);
  assert.equal((await totalsOf(property)).net, 1);
});

test('saving and publishing many reports takes no more statements than one', async () => {
  const property = await addProperty(manager, owner);
  async function countStatements(months) {
    let count = 0;
    const counter = {
      transformQuery: ({ node }) => node,
      transformResult: ({ result }) => (count++, result),
    };
    await transact({ ...ctx, db: ctx.db.withPlugin(counter) }, async (tx) => {
      const drafts = months.map((at) => ({ property, month: at, lines: linesOf([['rent', 1]]) }));
      const reports = await saveDrafts(tx, manager.user, drafts);
      await publishReports(tx, manager.user, { reportIds: reports.map(({ id }) => id) });
      await tx.db.deleteFrom('jobs').where('kind', '=', 'drawStatements').execute();
    });
    return count;
  }
  assert.equal(await countStatements(monthsEndingAt('2024-12', 300)), await countStatements(['2030-01']));
});

test('with no PDF attached, a statement is generated and filed afterwards', async () => {
  const property = await addProperty(manager, owner, 'メゾン髙橋');
  const report = await publishReport(manager, property, month, [['rent', 100000, null, { label: '礼金' }]]);
  assert.deepEqual([report.pdfDocumentId, report.statementDue], [null, true]);
  const id = await statementOf(report);
  assert.equal((await owner.download(`/documents/${id}/file`)).subarray(0, 5).toString(), '%PDF-');
  await eventually(async () =>
    (await owner.all('/documents', { q: '礼金' })).some((found) => found.id === id),
  );
});

test('a statement is filed once, however often its job runs, and stays away once recalled', async () => {
  const property = await addProperty(manager, owner);
  const report = await publishUndrawn(property);
  const draw = (context) => generateStatement(context, manager.user, report.id);
  await Promise.all([draw(ctx), draw(interrupted(() => draw(ctx)))]);
  const statements = await statementsOf(property);
  assert.equal(statements.length, 1);
  await manager.post(`/documents/${statements[0].id}/recall`);
  await draw(ctx);
  assert.deepEqual(await statementsOf(property), []);
});

test('no statement is filed for a revision that was replaced or retracted while it was drawn', async () => {
  const [replaced, retracted] = [await addProperty(manager, owner), await addProperty(manager, owner)];
  const [first, second] = [await publishUndrawn(replaced), await publishUndrawn(retracted)];
  const drawDespite = (change, { id }) => generateStatement(interrupted(change), manager.user, id);
  await drawDespite(() => correct(first, [['rent', 2]]), first);
  await drawDespite(() => manager.post(`/reports/${second.id}/retract`, { reason: '誤公開' }), second);
  await statementOf(first);
  const titles = (await statementsOf(replaced)).map(({ title }) => title);
  assert.equal(titles.length, 1);
  assert.match(titles[0], /correction 1|訂正1/);
  assert.deepEqual(await statementsOf(retracted), []);
});

test('a correction is a new revision with a reason, and supersedes the statement', async () => {
  const property = await addProperty(manager, owner);
  const first = await publishReport(manager, property, month, [['rent', 1]], {
    pdf: await attachPdf(manager, { docType: 'quotation' }),
    note: '残す',
  });
  const blank = { clientId: 'blank', reason: '\u3000', lines: [] };
  assert.equal(await manager.statusOf('POST', `/reports/${first.id}/corrections`, blank), 422);

  const fields = { clientId: 'once', version: first.version, pdf: await attachPdf(manager) };
  const [second, replay] = await Promise.all([1, 2].map(() => correct(first, [['rent', 2]], fields)));
  assert.deepEqual(replay, second);
  assert.deepEqual([second.revision, second.correctionReason, second.note], [2, '入力誤り', '残す']);
  assert.deepEqual(
    (await statementsOf(property)).map(({ id, supersededAt }) => [id, Boolean(supersededAt)]),
    [
      [second.pdfDocumentId, false],
      [first.pdfDocumentId, true],
    ],
  );

  const stale = { clientId: 'stale', reason: '別の訂正', version: first.version, lines: [] };
  assert.equal(await manager.statusOf('POST', `/reports/${first.id}/corrections`, stale), 409);
  await correct(first, [['rent', 3]]);
  const late = await correct(first, [['rent', 2]], fields);
  assert.deepEqual([late.revision, late.net, (await totalsOf(property)).net], [2, 2, 3]);
});

test('a retraction recalls every statement and frees the month for a fresh report', async () => {
  const property = await addProperty(manager, owner);
  const report = await publishReport(manager, property, month, [['rent', 1]], {
    pdf: await attachPdf(manager),
  });
  await correct(report, [['rent', 2]], { pdf: await attachPdf(manager) });
  assert.equal(await manager.statusOf('POST', `/reports/${report.id}/retract`, {}), 422);
  await manager.post(`/reports/${report.id}/retract`, { reason: '別の物件の数字でした' });
  assert.equal(await totalsOf(property), null);
  assert.deepEqual(await statementsOf(property), []);
  assert.equal(await owner.statusOf('GET', `/reports/${report.id}`), 404);
  assert.equal(await manager.statusOf('POST', `/reports/${report.id}/publish`), 409);
  const { retraction } = await manager.get('/reports/editor', { propertyId: property.id, month });
  assert.deepEqual([retraction.reason, retraction.lines[0].amount], ['別の物件の数字でした', 2]);

  const fresh = await publishReport(manager, property, month, [['rent', 9]]);
  assert.deepEqual([fresh.revision, fresh.correctionReason, (await totalsOf(property)).net], [1, null, 9]);
});

test('an archived property takes no new report, but its last one can still be corrected', async () => {
  const property = await addProperty(manager, owner);
  const report = await publishReport(manager, property, month, [['rent', 1]]);
  await manager.delete(`/properties/${property.id}`);
  const next = { propertyId: property.id, month: '2025-04', lines: [] };
  assert.equal(await manager.statusOf('POST', '/reports', next), 409);
  assert.equal((await correct(report, [['rent', 2]])).net, 2);
});
