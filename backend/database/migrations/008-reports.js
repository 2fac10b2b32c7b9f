import { sql } from 'kysely';
import { OWNED } from '../schemaBuilder.js';

export async function up({ table, index, unique }) {
  // A row describes the report's latest revision, with its totals. `categories` is JSON: each category's sum.
  // `status` is draft, published or retracted; a retracted row stays as history, and its month can have a new one.
  // `version` rises with every change by a manager. `draftPdf` is JSON: an attachment with its stored `file`.
  // `statementDue` is set while the latest revision waits for a generated statement.
  await table('reports', {
    ...OWNED,
    propertyId: 'properties.id',
    month: 'text',
    status: 'text',
    revision: 'int',
    version: 'int',
    income: 'yen',
    expense: 'yen',
    categories: 'text',
    note: 'text?',
    remittedAmount: 'yen?',
    remittanceDate: 'text?',
    draftPdf: 'text?',
    pdfDocumentId: 'text?',
    statementDue: 'int=0',
    correctionReason: 'text?',
    publishedAt: 'text?',
    updatedAt: 'text',
    editorName: 'text?',
  });
  await unique('reports', ['month', 'propertyId'], sql`status <> 'retracted'`);
  await index('reports', ['propertyId', 'month']);
  await index('reports', ['companyId', 'ownerId', 'status', 'month', 'propertyId', 'income', 'expense']);
  await index('reports', ['companyId', 'month', 'status', 'propertyId']);

  // One row for each revision that was published.
  await table(
    'reportRevisions',
    {
      reportId: 'reports.id',
      revision: 'int',
      reason: 'text?',
      note: 'text?',
      remittedAmount: 'yen?',
      remittanceDate: 'text?',
      publishedAt: 'text',
      publisherId: 'text',
      clientId: 'text?',
      retractedAt: 'text?',
      retractionReason: 'text?',
    },
    ['reportId', 'revision'],
  );
  await unique('reportRevisions', ['publisherId', 'clientId'], sql`"clientId" is not null`);

  // Lines of every revision stay. Those that count have the revision of a published report.
  await table(
    'reportLines',
    {
      reportId: 'reports.id',
      revision: 'int',
      position: 'int',
      month: 'text',
      roomId: 'rooms.id?',
      category: 'text',
      amount: 'yen',
      label: 'text?',
      memo: 'text?',
      requestId: 'requests.id?',
    },
    ['reportId', 'revision', 'position'],
  );
  await index('reportLines', ['roomId', 'month']);
  await index('reportLines', ['requestId'], sql`"requestId" is not null`);
}
