import { sql } from 'kysely';
import { groupBy } from '#common/collections.js';
import { GENERAL, placeOf } from '#common/folders.js';
import { compareText } from '#common/text.js';
import { insertRows } from './rows.js';
import { ownershipOf, visible } from './visibility.js';

export const NEWEST_FIRST = { by: ['documents.createdAt', 'documents.id'], direction: 'desc' };

/** What a document takes from the stored file that it is made of. */
export const FILE_COLUMNS = ['fileName', 'storageKey', 'mime', 'sizeBytes', 'sha256'];

const SHOWN = [
  'id',
  'companyId',
  'ownerId',
  'propertyId',
  'docType',
  'year',
  'title',
  'fileName',
  'mime',
  'sizeBytes',
  'sha256',
  'senderRole',
  'senderName',
  'messageId',
  'requestId',
  'reportId',
  'createdAt',
  'openedAt',
  'supersededAt',
].map((column) => `documents.${column}`);

/** The documents that are in the actor's folders, narrowed by any of the filter's parts. */
export function selectDocuments(ctx, actor, { ownerId, propertyId, docType, year, sha256 } = {}) {
  let query = visible(ctx, actor, 'documents', ownerId)
    .where('documents.recalledAt', 'is', null)
    .leftJoin('properties', 'properties.id', 'documents.propertyId')
    .select([...SHOWN, 'properties.name as propertyName']);
  if (propertyId === GENERAL) query = query.where('documents.propertyId', 'is', null);
  else if (propertyId) query = query.where('documents.propertyId', '=', propertyId);
  for (const [column, value] of Object.entries({ docType, year, sha256 }))
    if (value) query = query.where(`documents.${column}`, '=', value);
  return query;
}

export const FOLDER_KEY = ['documentCounts.ownerId', 'documentCounts.place', 'documentCounts.docType'];

/** Folders that hold something, with their `years` joined by commas. */
export const selectFolders = (ctx, actor, ownerId) =>
  visible(ctx, actor, 'documentCounts', ownerId)
    .where('count', '>', 0)
    .leftJoin('properties', 'properties.id', 'documentCounts.place')
    .select([
      ...FOLDER_KEY,
      sql`max(properties.name)`.as('propertyName'),
      sql`max(properties."archivedAt")`.as('archivedAt'),
      sql`sum(count)`.as('count'),
      sql`string_agg(year, ',')`.as('years'),
    ])
    .groupBy(FOLDER_KEY);

/** Keeps the folders' counts in step. Rows go in key order, so that two transactions cannot wait on each other. */
export function recountFolders(tx, { added = [], removed = [] }) {
  const steps = [
    ...added.map((document) => ({ document, step: 1 })),
    ...removed.map((document) => ({ document, step: -1 })),
  ];
  const keyOf = ({ document }) =>
    [document.ownerId, placeOf(document), document.docType, document.year].join();
  const rows = [...groupBy(steps, keyOf)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, group]) => {
      const [{ document }] = group;
      return {
        ...ownershipOf(document),
        place: placeOf(document),
        docType: document.docType,
        year: document.year,
        count: group.reduce((sum, { step }) => sum + step, 0),
      };
    });
  return insertRows(tx, 'documentCounts', rows, (query) =>
    query.onConflict((conflict) =>
      conflict
        .columns(['companyId', 'ownerId', 'place', 'docType', 'year'])
        .doUpdateSet({ count: sql`"documentCounts".count + excluded.count` }),
    ),
  );
}
