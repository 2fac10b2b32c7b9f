export async function up({ table }) {
  // The months whose reports an owner has been told of.
  await table('reportNotices', { key: 'text' }, ['key']);

  // The last digest to each side of a thread. It covered the messages stamped `upTo` or earlier.
  await table('digests', { threadId: 'text', role: 'text', upTo: 'text', sentAt: 'text' }, [
    'threadId',
    'role',
  ]);
}
