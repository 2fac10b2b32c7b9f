// The text inside PDFs. Japanese has no spaces and its words are often two characters long, so texts are
// indexed by every character and pair of characters. The index only narrows: each candidate is then read.
import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import { unique } from '#common/collections.js';
import { foldText, formsOf } from '#common/text.js';
import { among, insertRow, matchesWord, updateRow } from './rows.js';

const EXCERPT = { lead: 16, length: 70 };

const pairsOf = (characters) => characters.slice(1).map((character, index) => characters[index] + character);

/** Hashed with the owner, so that a search never walks another owner's entries. */
function tokensOf(ownerId, grams) {
  const seed = crc32(ownerId);
  return unique(grams)
    .map((gram) => crc32(gram, seed).toString(36))
    .join(' ');
}

/** `text` must be in NFKC. The title is indexed with it, so that one look-up finds words spread over the two. */
function textColumns({ ownerId, searchText: title }, text) {
  const searchText = foldText(text);
  const characters = [...`${title} ${searchText}`];
  return { searchText, text, grams: tokensOf(ownerId, [...characters, ...pairsOf(characters)]) };
}

export async function insertText(tx, document, text) {
  const insert = tx.db
    .insertInto('documentTexts')
    .values({
      number: sql`(select coalesce(max(number), 0) + 1 from "documentTexts")`,
      ...textColumns(document, text),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('number');
  // Another server may take the same number first.
  let inserted;
  while (!inserted) inserted = await insert.executeTakeFirst();
  await updateRow(tx, 'documents', document.id, { textNumber: inserted.number });
}

export const deleteTexts = (tx, documentIds) =>
  tx.db
    .deleteFrom('documentTexts')
    .where(
      'number',
      'in',
      tx.db
        .selectFrom('documents')
        .select('textNumber')
        .where(among(tx, 'id', documentIds)),
    )
    .execute();

/** Indexes a renamed document's text again, under its new title. */
export async function reindexText(tx, document) {
  const stored = await tx.db
    .deleteFrom('documentTexts')
    .where('number', '=', document.textNumber)
    .returning('text')
    .executeTakeFirst();
  if (stored)
    await insertRow(tx, 'documentTexts', {
      number: document.textNumber,
      ...textColumns(document, stored.text),
    });
}

const ownText = (columns) =>
  sql`select ${columns} from "documentTexts" where number = documents."textNumber"`;

/** What the index holds for a text with `word` in it, whichever form that has. */
function gramsOf(word) {
  const characters = [...word];
  const grams = characters.length > 1 ? pairsOf(characters) : characters;
  const forms = formsOf(word);
  return grams.filter((gram) => forms.every((form) => form.includes(gram)));
}

/** A condition on `documents`: going by the index, its title and text may hold all `words` between them. */
export function mayHoldWords(ctx, ownerId, words) {
  const tokens = tokensOf(ownerId, words.flatMap(gramsOf));
  // Shown a common word, PostgreSQL would split every row's grams instead of using the index. A subquery hides it.
  const candidates =
    ctx.engine === 'postgres'
      ? sql`select number from "documentTexts" where string_to_array(grams, ' ') @> (select string_to_array(${tokens}, ' '))`
      : sql`select rowid from "documentGrams" where "documentGrams" match ${tokens}`;
  // `is true` keeps this a set that is built once. As a join, PostgreSQL would walk the documents for each candidate.
  return sql`(documents."textNumber" in (${candidates})) is true`;
}

/** A condition on `documents`: its text holds `word`. */
export const holdsWord = (ctx, word) => sql`(${ownText(matchesWord(ctx, 'documentTexts.searchText', word))})`;

/** A column for `documents`: its text around the first of `words` that its title lacks. */
export function excerptAround(ctx, words) {
  const [position, larger] = ctx.engine === 'postgres' ? ['strpos', 'greatest'] : ['instr', 'max'];
  const before = (form) =>
    sql`${sql.raw(position)}("documentTexts"."searchText", ${form}) - ${sql.lit(EXCERPT.lead)}`;
  const cases = words.map(
    (word) => sql`when not ${matchesWord(ctx, 'documents.searchText', word)}
      then ${sql.raw(larger)}(1, ${sql.join(formsOf(word).map(before))})`,
  );
  const start = sql`case ${sql.join(cases, sql` `)} end`;
  return sql`(${ownText(sql`substr(text, ${start}, ${sql.lit(EXCERPT.length)})`)})`;
}
