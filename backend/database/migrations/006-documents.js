import { sql } from 'kysely';
import { OWNED } from '../schemaBuilder.js';

const FILED = sql`"recalledAt" is null`;

// Each engine keeps its own inverted index over `documentTexts.grams`.
const GRAM_INDEX = {
  postgres: [`create index "documentGrams" on "documentTexts" using gin (string_to_array(grams, ' '))`],
  sqlite: [
    `create virtual table documentGrams
       using fts5(grams, content=documentTexts, content_rowid=number, detail=none, columnsize=0, tokenize=ascii)`,
    `create trigger documentGrams_add after insert on documentTexts begin
       insert into documentGrams (rowid, grams) values (new.number, new.grams);
     end`,
    `create trigger documentGrams_remove after delete on documentTexts begin
       insert into documentGrams (documentGrams, rowid, grams) values ('delete', old.number, old.grams);
     end`,
  ],
};

export async function up({ db, engine, table, index }) {
  // `year` is the year it is filed under. `openedAt` is when the side that received it first opened it.
  await table('documents', {
    ...OWNED,
    propertyId: 'properties.id?',
    docType: 'text',
    year: 'text',
    title: 'text',
    searchText: 'text',
    textNumber: 'int?',
    fileName: 'text',
    storageKey: 'text',
    mime: 'text',
    sizeBytes: 'int',
    sha256: 'text',
    senderId: 'text',
    senderRole: 'text',
    senderName: 'text',
    messageId: 'text?',
    requestId: 'text?',
    reportId: 'text?',
    createdAt: 'text',
    openedAt: 'text?',
    supersededAt: 'text?',
    recalledAt: 'text?',
  });
  // The first two hold the titles, so a search reads no row until one matches.
  await index('documents', ['companyId', 'ownerId', 'createdAt', 'id', 'textNumber', 'searchText'], FILED);
  await index('documents', ['companyId', 'createdAt', 'id', 'searchText'], FILED);
  await index('documents', ['companyId', 'ownerId', 'propertyId', 'docType', 'createdAt', 'id'], FILED);
  await index('documents', ['propertyId']);
  await index('documents', ['storageKey']);
  await index('documents', ['sha256', 'companyId', 'ownerId', 'createdAt', 'id']);
  await index('documents', ['companyId', 'recalledAt', 'id'], sql`"recalledAt" is not null`);
  await index('documents', ['requestId'], sql`"requestId" is not null`);
  await index('documents', ['reportId'], sql`"reportId" is not null`);

  // How many documents each folder holds for each year. `place` is a property's id, or `general`.
  await table(
    'documentCounts',
    {
      companyId: 'companies.id',
      ownerId: 'users.id',
      place: 'text',
      docType: 'text',
      year: 'text',
      count: 'int',
    },
    ['companyId', 'ownerId', 'place', 'docType', 'year'],
  );

  // `before` and `after` are JSON: the title and folder as they read at the time.
  await table('documentChanges', {
    id: 'text',
    documentId: 'documents.id',
    changerName: 'text',
    before: 'text',
    after: 'text',
    changedAt: 'text',
  });
  await index('documentChanges', ['documentId', 'id']);

  // The text inside a PDF. `searchText` is `text` folded, character for character.
  await table('documentTexts', { number: 'int', searchText: 'text', text: 'text', grams: 'text' }, [
    'number',
  ]);
  for (const statement of GRAM_INDEX[engine]) await sql.raw(statement).execute(db);
}
