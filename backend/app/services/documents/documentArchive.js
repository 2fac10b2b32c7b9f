import { createReadStream } from 'node:fs';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';
import { tokyoDay } from '#common/calendar.js';
import { savedName } from '#common/files.js';
import { selectDocuments } from '../../models/documents.js';
import { findOwner } from '../../models/users.js';
import { freeChunks } from '../../support/freeChunks.js';
import { Refusal } from '../../support/refusal.js';
import { readLink, signLink } from '../../support/signedLinks.js';
import { translator } from '../../support/translate.js';
import { actorOfSession } from '../accounts/sessions.js';

export const ARCHIVE_PATH = '/document-archives';

const INDEX_COLUMNS = [
  'date',
  'property',
  'docType',
  'title',
  'sender',
  'note',
  'path',
  'sizeBytes',
  'sha256',
];

const folderNames = (t, { propertyName, docType }) => [
  propertyName ?? t('terms.general'),
  t(`terms.docType.${docType}`),
];

/** `{url, name}` for a ZIP of one owner's documents. `folder` may narrow it to a property, a type and a year. */
export async function linkToArchive(ctx, actor, language, { ownerId = actor.id, ...folder }) {
  const owner = await findOwner(ctx, actor, ownerId);
  const filter = { ...folder, ownerId };
  const sample = await selectDocuments(ctx, actor, filter).limit(1).executeTakeFirst();
  if (!sample) throw new Refusal(404, 'archive_empty');

  const t = translator(language);
  const [property, docType] = folderNames(t, sample);
  const parts = [
    owner.displayName,
    folder.propertyId && property,
    folder.docType ? docType : t('archive.name'),
    folder.year,
  ];
  const name = `${savedName(parts.filter(Boolean).join('_'))}.zip`;
  return { ...signLink(ctx, ARCHIVE_PATH, { sessionHash: actor.sessionHash, language, filter, name }), name };
}

/** Gives each path a number if it is taken, even in another case, since Windows and macOS would overwrite it. */
function uniquePaths() {
  const taken = new Set();
  return (wanted) => {
    const extension = path.extname(wanted);
    let free = wanted;
    for (let copy = 2; taken.has(free.toLowerCase()); copy += 1)
      free = `${wanted.slice(0, -extension.length)} (${copy})${extension}`;
    taken.add(free.toLowerCase());
    return free;
  };
}

function entriesOf(t, documents) {
  const claim = uniquePaths();
  return documents.map((document) => {
    const [property, docType] = folderNames(t, document);
    const date = tokyoDay(document.createdAt);
    const note = document.supersededAt ? t('archive.superseded') : '';
    const name = savedName(
      [date, note && `[${note}]`, document.title].filter(Boolean).join(' '),
      document.mime,
    );
    const entryPath = claim([savedName(property), docType, name].join('/'));
    return Object.assign(document, {
      date,
      property,
      docType,
      note,
      sender: document.senderName,
      path: entryPath,
    });
  });
}

const indexOf = (t, entries) =>
  stringify(entries, {
    bom: true,
    header: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    columns: INDEX_COLUMNS.map((key) => ({ key, header: t(`archive.columns.${key}`) })),
  });

/** PDFs and pictures are compressed already, so they are stored as they are, one open file at a time. */
function streamZip(ctx, t, entries) {
  const zip = new ZipFile();
  const stream = zip.outputStream;
  const fail = (error) => stream.destroy(error);
  let reading;
  zip.on('error', fail);
  stream.on('close', () => reading?.destroy());

  zip.addBuffer(Buffer.from(indexOf(t, entries)), `${t('archive.index')}.csv`);
  for (const { path: entryPath, storageKey, sizeBytes, createdAt } of entries)
    zip.addReadStreamLazy(
      entryPath,
      { compress: false, size: sizeBytes, mtime: new Date(createdAt) },
      (give) => {
        reading = createReadStream(ctx.files.pathOf(storageKey)).on('error', fail);
        give(null, reading);
        reading.on('data', ({ length }) => freeChunks(length));
      },
    );
  zip.end();
  return stream;
}

/** Resolves to `{fileName, mime, bytes}`, with a stream for `bytes`. The documents are looked up now, so a link outlives neither its session nor a recall. */
export async function openArchive(ctx, token) {
  const { sessionHash, language, filter, name } = readLink(ctx, ARCHIVE_PATH, token);
  const documents = await selectDocuments(ctx, await actorOfSession(ctx, sessionHash), filter)
    .select('documents.storageKey')
    .orderBy('documents.createdAt')
    .orderBy('documents.id')
    .execute();
  const t = translator(language);
  return { fileName: name, mime: 'application/zip', bytes: streamZip(ctx, t, entriesOf(t, documents)) };
}
