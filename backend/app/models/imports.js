import { DAY, instantIn } from '#common/calendar.js';
import { groupBy, idsOf, indexBy, pick } from '#common/collections.js';
import { newId } from '../support/ids.js';
import { Refusal } from '../support/refusal.js';
import { inTurns } from '../support/turns.js';
import { LINE_COLUMNS, reportKeyOf, selectReportsAt, withLines } from './reportWrites.js';
import { among, upsertRows } from './rows.js';
import { visible } from './visibility.js';

/** How long a preview can be answered and committed. */
export const PREVIEW_LIFE = DAY;

const PROPERTIES_A_TURN = 200;
const LINES_A_TURN = 600;

/** A report costs about as much as ten of its lines. */
export const reportsInTurns = (reports) => inTurns(reports, LINES_A_TURN, ({ lineCount }) => lineCount + 10);

/** The properties under management, in order. `rooms` is the JSON of `[{id, label}]`, which crosses to a worker cheaply. */
export async function readDirectory(ctx, actor) {
  const properties = await visible(ctx, actor, 'properties')
    .select(['id', 'name', 'code'])
    .where('archivedAt', 'is', null)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  for await (const batch of inTurns(properties, PROPERTIES_A_TURN)) {
    const rooms = await ctx.db
      .selectFrom('rooms')
      .select(['id', 'propertyId', 'label'])
      .where(among(ctx, 'propertyId', idsOf(batch)))
      .where('archivedAt', 'is', null)
      .orderBy('sortKey')
      .execute();
    const byProperty = groupBy(rooms, ({ propertyId }) => propertyId);
    for (const property of batch)
      property.rooms = JSON.stringify(byProperty.get(property.id) ?? [], ['id', 'label']);
  }
  return properties;
}

/** The report with its `lines`, or undefined, for each `{propertyId, month}` that the caller may see. */
export async function readSavedReports(ctx, places) {
  const found = await selectReportsAt(ctx, places)
    .select(['id', 'propertyId', 'month', 'status', 'version'])
    .execute();
  const byKey = indexBy(found, reportKeyOf);
  const reports = places.map((place) => byKey.get(reportKeyOf(place)));
  const lines = await withLines(ctx.db.selectFrom('reports'))
    .select(['reportId', ...LINE_COLUMNS])
    .where(among(ctx, 'reports.id', idsOf(reports.filter(Boolean))))
    .orderBy('position')
    .execute();
  const byReport = groupBy(lines, ({ reportId }) => reportId);
  return reports.map((report) => report && { ...report, lines: byReport.get(report.id) ?? [] });
}

/** An import's reports without their lines. */
export const listStaged = (ctx, importId) =>
  ctx.db
    .selectFrom('importReports')
    .select(['position', 'lineCount'])
    .where('importId', '=', importId)
    .orderBy('position')
    .execute();

/** Narrows a query on an import's reports to a run of them. */
export const withinRun = (query, importId, run) =>
  query
    .where('importId', '=', importId)
    .where('position', '>=', run[0].position)
    .where('position', '<=', run.at(-1).position);

export const readStaged = async (ctx, importId, run) =>
  (
    await withinRun(ctx.db.selectFrom('importReports'), importId, run)
      .selectAll()
      .orderBy('position')
      .execute()
  ).map((row) => ({ ...row, lines: JSON.parse(row.lines) }));

export const rememberAnswers = (ctx, { companyId }, questions) =>
  upsertRows(
    ctx,
    'importAnswers',
    questions.map(({ direction = null, answerName = null, ...question }) => ({
      id: newId(),
      companyId,
      ...pick(question, ['key', 'code', 'subject', 'answer']),
      direction,
      answerName,
    })),
    { key: ['companyId', 'key'], changing: ['answer', 'answerName'] },
  );

export const findImport = (ctx, actor, id) =>
  visible(ctx, actor, 'imports')
    .selectAll()
    .where('id', '=', id)
    .where('createdAt', '>', instantIn(-PREVIEW_LIFE))
    .executeTakeFirstOrThrow(() => new Refusal(404, 'import_gone'));
