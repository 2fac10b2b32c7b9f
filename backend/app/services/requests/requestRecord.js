import { nowInstant, tokyoDay } from '#common/calendar.js';
import { formatDay, formatInstant } from '#common/format.js';
import { placeOf } from '#common/requests.js';
import { formatYen } from '#common/yen.js';
import { renderPdf } from '../../printing/pdf.js';
import { translator } from '../../support/translate.js';
import { readRequest } from './requestLists.js';

function summaryBlock(t, language, request, companyName) {
  const facts = [
    [t('requestRecord.subject'), request.title],
    [t('requestRecord.status'), t(`terms.requestStatus.${request.status}`)],
    [t('requestRecord.type'), t(`terms.requestType.${request.type}`)],
    [t('requestRecord.company'), companyName],
    [t('requestRecord.owner'), request.ownerName],
    [t('requestRecord.property'), placeOf(request)],
    [t(`terms.requestAmount.${request.type}`), request.amount !== null && formatYen(request.amount)],
    [t('requestRecord.dueDate'), request.dueDate && formatDay(request.dueDate, language)],
    [t('requestRecord.id'), request.id],
    [t('requestRecord.replaces'), request.replacesId],
  ];
  return { facts: facts.filter(([, value]) => value) };
}

// A note goes in as running text, which can cross a page where a table cell cannot.
const historyBlocks = (t, language, { history }) =>
  history.flatMap(({ event, name, at, note }) => [
    { facts: [[formatInstant(at, language), t(`terms.requestEvent.${event}`, { name })]] },
    ...(note
      ? [{ text: `${t(event === 'recalled' ? 'requestRecord.document' : 'requestRecord.comment')}${note}` }]
      : []),
  ]);

function attachmentBlocks(t, language, { documents, media }) {
  const lines = [
    ...documents.map(({ title, sha256, recalledAt }) => [
      recalledAt ? t('requestRecord.recalled', { title, time: formatInstant(recalledAt, language) }) : title,
      sha256,
    ]),
    ...media.map(({ purpose, sha256 }, index) => [
      t(`requestRecord.${purpose}`, { number: index + 1 }),
      sha256,
    ]),
  ];
  if (lines.length === 0) return [];
  return [
    { heading: t('requestRecord.attachments') },
    ...lines.map(([name, sha256]) => ({ text: `${name}\nSHA-256 ${sha256}` })),
  ];
}

/** The record of a request as a PDF: what was asked, who answered and when, and each attachment's hash. */
export async function printRequest(ctx, actor, id, language) {
  const t = translator(language);
  const request = await readRequest(ctx, actor, id);
  const title = t('requestRecord.title');
  const bytes = await renderPdf(ctx, {
    title,
    blocks: [
      summaryBlock(t, language, request, actor.companyName),
      ...(request.body ? [{ heading: t('requestRecord.description') }, { text: request.body }] : []),
      { heading: t('requestRecord.history') },
      ...historyBlocks(t, language, request),
      ...attachmentBlocks(t, language, request),
      { text: t('requestRecord.printed', { time: formatInstant(nowInstant(), language) }) },
    ],
  });
  return { bytes, mime: 'application/pdf', fileName: `${title} ${tokyoDay(request.createdAt)}.pdf` };
}
