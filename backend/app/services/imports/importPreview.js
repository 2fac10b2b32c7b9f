import { MINUTE, nowInstant } from '#common/calendar.js';
import { indexBy, pick } from '#common/collections.js';
import { formatMonth } from '#common/format.js';
import { totalsOf } from '#common/reportTotals.js';
import { formatYen } from '#common/yen.js';
import { compareLines } from '../../imports/compareLines.js';
import {
  findImport,
  readDirectory,
  readSavedReports,
  readStaged,
  rememberAnswers,
  reportsInTurns,
} from '../../models/imports.js';
import { insertRow, insertRows } from '../../models/rows.js';
import { limited } from '../../storage/sizeLimits.js';
import { newId } from '../../support/ids.js';
import { notFound, Refusal } from '../../support/refusal.js';
import { translator } from '../../support/translate.js';
import { forgetAnswers, readRememberedAnswers } from './importAnswers.js';

const READ = new URL('../../imports/readStatement.js', import.meta.url);
const OUT_OF_ROOM = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

async function readFile(ctx, actor, { path, month, answers, language }) {
  const properties = await readDirectory(ctx, actor);
  const remembered = (await readRememberedAnswers(ctx, actor)).map(({ key, answer }) => [key, answer]);
  const input = {
    path,
    month,
    properties,
    language,
    answers: { ...Object.fromEntries(remembered), ...answers },
  };
  const { refusal, ...reading } = await ctx.workers
    .run(READ, input, { timeout: 2 * MINUTE })
    .catch((error) => {
      throw OUT_OF_ROOM.includes(error.code) ? new Refusal(413, 'import_heavy') : error;
    });
  if (refusal) throw new Refusal(...refusal);
  return { ...reading, properties: indexBy(properties) };
}

/** What a report in the file would do to the draft that is already there. */
function effectOn(draft, { added, removed }) {
  return {
    removedCount: removed.length,
    addedCount: added.length,
    totalsIfAdded: totalsOf([...draft.lines, ...added]),
  };
}

function publishedNote(report, published, { added, removed }, language) {
  const replace = {
    name: report.propertyName,
    month: formatMonth(report.month, language),
    net: formatYen(report.net),
    publishedNet: formatYen(totalsOf(published.lines).net),
  };
  const differs = added.length + removed.length > 0;
  const key = differs ? 'publishedDiffers' : 'published';
  return { ...report.at, differs, message: translator(language)(`imports.aside.${key}`, { replace }) };
}

/** Stores the reports that a commit would save, and sets aside those whose month is published. */
async function stage(ctx, importId, { reports, properties }, language) {
  const staged = [];
  const published = [];
  for await (const batch of reportsInTurns(reports)) {
    const savedReports = await readSavedReports(ctx, batch);
    const rows = batch.flatMap(({ lines, ...found }, index) => {
      const saved = savedReports[index];
      const { at, ...report } = { ...found, propertyName: properties.get(found.propertyId).name };
      const comparison = saved && compareLines(JSON.parse(lines), saved.lines);
      if (saved?.status === 'published') {
        published.push(publishedNote({ ...report, at }, saved, comparison, language));
        return [];
      }
      const position = staged.length;
      staged.push({ position, ...report, draft: saved ? effectOn(saved, comparison) : null });
      const seenVersion = saved?.version ?? null;
      return {
        importId,
        position,
        ...pick(report, ['propertyId', 'month', 'lineCount']),
        seenVersion,
        lines,
      };
    });
    await insertRows(ctx, 'importReports', rows);
  }
  return { staged, published };
}

async function savePreview(ctx, actor, upload, reading, language) {
  const { reports, properties, setAside, setAsideCount, ...findings } = reading;
  const { id } = await insertRow(ctx, 'imports', {
    id: newId(),
    companyId: actor.companyId,
    ...pick(upload, ['fileName', 'storageKey', 'month']),
    answers: JSON.stringify(upload.answers),
    problemCount: findings.problemCount,
    createdAt: nowInstant(),
  });
  const { staged, published } = await stage(ctx, id, reading, language);
  return {
    id,
    fileName: upload.fileName,
    reports: staged,
    ...findings,
    setAside: [...published, ...setAside],
    setAsideCount: setAsideCount + published.length,
    publishedCount: published.length,
    differingCount: published.filter(({ differs }) => differs).length,
  };
}

export async function previewUpload(ctx, actor, { stream, fileName, month }, language) {
  const file = await ctx.files.receive(limited(stream, 'spreadsheet'));
  try {
    const upload = { fileName, month: month ?? null, answers: {} };
    const reading = await readFile(ctx, actor, { ...upload, path: file.path, language });
    const { storageKey } = await ctx.files.keep(file);
    return await savePreview(ctx, actor, { ...upload, storageKey }, reading, language);
  } finally {
    await ctx.files.discard(file);
  }
}

/** Reads the same file again with more answers, as a new preview. A null answer is withdrawn and forgotten. */
export async function answerImport(ctx, actor, id, { answers: given, remember }, language) {
  const earlier = await findImport(ctx, actor, id);
  const answers = Object.fromEntries(
    Object.entries({ ...JSON.parse(earlier.answers), ...given }).filter(([, answer]) => answer !== null),
  );
  await forgetAnswers(
    ctx,
    actor,
    Object.keys(given).filter((key) => given[key] === null),
  );
  const upload = { ...earlier, answers };
  const reading = await readFile(ctx, actor, {
    ...upload,
    path: ctx.files.pathOf(earlier.storageKey),
    language,
  });
  if (remember)
    await rememberAnswers(
      ctx,
      actor,
      reading.answered.filter(({ key, lasting }) => lasting && given[key]),
    );
  return savePreview(ctx, actor, upload, reading, language);
}

/** The lines of one report in a preview, and those of its draft that replacing would remove. */
export async function readImportedReport(ctx, actor, id, position) {
  await findImport(ctx, actor, id);
  const [report] = await readStaged(ctx, id, [{ position }]);
  if (!report) throw notFound();
  const [saved] = await readSavedReports(ctx, [report]);
  const { added, removed } = compareLines(report.lines, saved?.lines ?? []);
  const rooms = indexBy(
    await ctx.db
      .selectFrom('rooms')
      .select(['id', 'label'])
      .where('propertyId', '=', report.propertyId)
      .execute(),
  );
  const isNew = new Set(added);
  const shown = (line) => ({
    ...pick(line, ['category', 'amount', 'label', 'memo']),
    roomLabel: rooms.get(line.roomId)?.label ?? null,
  });
  return {
    lines: report.lines.map((line) => ({ ...shown(line), inDraft: !isNew.has(line) })),
    removed: removed.map(shown),
  };
}
