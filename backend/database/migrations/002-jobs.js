export async function up({ table, index }) {
  await table('jobs', { id: 'text', kind: 'text', payload: 'text', runAt: 'text', attempts: 'int=0' });
  await index('jobs', ['kind', 'runAt']);
}
