export async function up({ table, index, unique }) {
  // One reading of an uploaded file. Answering makes a new row, so a commit saves exactly what was shown.
  // `answers` is JSON by question key, and `outcome` is the reply to the first complete commit.
  await table('imports', {
    id: 'text',
    companyId: 'companies.id',
    fileName: 'text',
    storageKey: 'text',
    month: 'text?',
    answers: 'text',
    problemCount: 'int',
    outcome: 'text?',
    createdAt: 'text',
  });

  // `lines` is JSON. `seenVersion` is that of the draft which the preview compared them with.
  await table(
    'importReports',
    {
      importId: 'imports.id',
      position: 'int',
      propertyId: 'text',
      month: 'text',
      lineCount: 'int',
      seenVersion: 'int?',
      lines: 'text',
    },
    ['importId', 'position'],
  );
  await index('imports', ['storageKey']);

  // What a company has said its own words mean. `answerName` names the property or room that `answer` is the id of.
  await table('importAnswers', {
    id: 'text',
    companyId: 'companies.id',
    key: 'text',
    code: 'text',
    subject: 'text',
    direction: 'text?',
    answer: 'text',
    answerName: 'text?',
  });
  await unique('importAnswers', ['companyId', 'key']);
}
