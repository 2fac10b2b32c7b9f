import { SECOND } from '#common/calendar.js';
import { insertText } from '../../models/documentTexts.js';
import { lockThreadOf } from '../../models/threads.js';
import { transact } from '../../models/transaction.js';
import { readPdfText } from '../../reading/pdfText.js';

const LIMITS = { maxPages: 200, maxLength: 100_000, timeout: 30 * SECOND };

const selectUnread = (ctx, id) =>
  ctx.db
    .selectFrom('documents')
    .select(['id', 'companyId', 'ownerId', 'searchText', 'storageKey'])
    .where('id', '=', id)
    .where('textNumber', 'is', null)
    .where('recalledAt', 'is', null);

export async function run(ctx, { id }) {
  const document = await selectUnread(ctx, id).executeTakeFirst();
  const text = document && (await readPdfText(ctx, document, LIMITS));
  if (!text) return;
  await transact(ctx, async (tx) => {
    // It may have been renamed or recalled while it was being read.
    await lockThreadOf(tx, document);
    const current = await selectUnread(tx, id).executeTakeFirst();
    if (current) await insertText(tx, current, text);
  });
}
