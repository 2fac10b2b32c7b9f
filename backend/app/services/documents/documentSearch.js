import { unique } from '#common/collections.js';
import { searchWords } from '#common/text.js';
import { NEWEST_FIRST, selectDocuments } from '../../models/documents.js';
import { excerptAround, holdsWord, mayHoldWords } from '../../models/documentTexts.js';
import { readPage } from '../../models/pages.js';
import { matchesWord, searching } from '../../models/rows.js';
import { documentResourceFor } from '../../resources/document.js';

/** Begins the cursor once the matching titles have run out. */
const IN_TEXT = 'text.';

/** Documents that have every word, but only if their text is counted. */
function matchingByText(ctx, documents, ownerId, words) {
  const inTitle = (word) => matchesWord(ctx, 'documents.searchText', word);
  return documents
    .where(mayHoldWords(ctx, ownerId, words))
    .where((eb) => eb.not(eb.and(words.map(inTitle))))
    .where((eb) => eb.and(words.map((word) => eb.or([inTitle(word), holdsWord(ctx, word)]))))
    .select(excerptAround(ctx, words).as('excerpt'));
}

/**
 * A page of documents, newest first. With `q`, those whose titles match come first, and then, within one
 * owner's documents, those that match by their text, each with an `excerpt`.
 */
export async function listDocuments(ctx, actor, { q, limit, cursor = '', ...filter }) {
  const documents = selectDocuments(ctx, actor, filter);
  const order = { ...NEWEST_FIRST, toItem: documentResourceFor(actor) };
  const words = unique(searchWords(q));
  const ownerId = actor.role === 'owner' ? actor.id : filter.ownerId;

  const pastTitles = cursor.startsWith(IN_TEXT);
  const titles = pastTitles
    ? { items: [], next: null }
    : await readPage(searching(ctx, documents, 'documents.searchText', q), { limit, cursor }, order);
  if (titles.next || words.length === 0 || !ownerId) return titles;

  const room = limit - titles.items.length;
  const texts = await readPage(
    matchingByText(ctx, documents, ownerId, words),
    { limit: Math.max(room, 1), cursor: pastTitles && cursor.slice(IN_TEXT.length) },
    order,
  );
  if (room === 0) return { items: titles.items, next: texts.items.length > 0 ? IN_TEXT : null };
  return { items: [...titles.items, ...texts.items], next: texts.next && IN_TEXT + texts.next };
}
