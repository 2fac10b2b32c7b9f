export async function up({ table, index, unique }) {
  await table('companies', { id: 'text', name: 'text', createdAt: 'text' });

  await table('signIns', { id: 'text', email: 'text', createdAt: 'text' });
  await unique('signIns', ['email']);

  await table('users', {
    id: 'text',
    authId: 'signIns.id?',
    role: 'text',
    companyId: 'companies.id?',
    displayName: 'text',
    searchText: 'text',
    sortKey: 'text',
    language: 'text?',
    notifyMessages: 'int=1',
    notifyRequests: 'int=1',
    notifyReports: 'int=1',
    pushToken: 'text?',
    createdAt: 'text',
  });
  await unique('users', ['authId']);
  await index('users', ['companyId', 'role', 'sortKey', 'id']);

  await table('signInCodes', { email: 'text', codeHash: 'text', expiresAt: 'text' }, ['email']);

  await table('sessions', { tokenHash: 'text', authId: 'signIns.id', expiresAt: 'text' }, ['tokenHash']);
  await index('sessions', ['authId']);

  await table('socketTokens', { tokenHash: 'text', sessionHash: 'text', expiresAt: 'text' }, ['tokenHash']);

  await table('rateCounters', { key: 'text', count: 'int', expiresAt: 'text' }, ['key']);

  await table(
    'invitations',
    {
      code: 'text',
      companyId: 'companies.id',
      ownerId: 'users.id',
      ownerName: 'text',
      status: 'text',
      expiresAt: 'text',
      createdAt: 'text',
    },
    ['code'],
  );
  await index('invitations', ['ownerId']);
}
