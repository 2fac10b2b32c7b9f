// The text inside PDFs. Japanese has no spaces and its words are often two characters long, so texts are
// indexed by every character and pair of characters. The index only narrows: each candidate is then read.
import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import { unique } from '#common/collections.js';
import { foldText } from '#common/text.js';
import { among, contains, updateRow } from './rows.js';

const EXCERPT = { lead: 16, length: 70 };

const pairsOf = (characters) => characters.slice(1).map((character, index) => characters[index] + character);

/** Hashed with the owner, so that a search never walks another owner's entries. */
function tokensOf(ownerId, grams) {
  const seed = crc32(ownerId);
  return unique(grams)
    .map((gram) => crc32(gram, seed).toString(36))
    .join(' ');
}

/** `text` must be in NFKC. */
export async function insertText(tx, { id, ownerId }, text) {
  const searchText = foldText(text);
  const characters = [...searchText];
  const { number } = await tx.db
    .insertInto('documentTexts')
    .values({
      number: sql`(select coalesce(max(number), 0) + 1 from "documentTexts")`,
      searchText,
      text,
      grams: tokensOf(ownerId, [...characters, ...pairsOf(characters)]),
    })
    .returning('number')
    .executeTakeFirstOrThrow();
  await updateRow(tx, 'documents', id, { textNumber: number });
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

const ownText = (columns) =>
  sql`select ${columns} from "documentTexts" where number = documents."textNumber"`;

/** A condition on `documents`: its text may hold `word`, going by the index. */
export function mayHoldWord(ctx, ownerId, word) {
  const characters = [...word];
  const tokens = tokensOf(ownerId, characters.length > 1 ? pairsOf(characters) : characters);
  const candidates =
    ctx.engine === 'postgres'
      ? sql`select number from "documentTexts" where string_to_array(grams, ' ') @> string_to_array(${tokens}, ' ')`
      : sql`select rowid from "documentGrams" where "documentGrams" match ${tokens}`;
  return sql`documents."textNumber" in (${candidates})`;
}

/** A condition on `documents`: its text holds `word`. */
export const holdsWord = (ctx, word) => sql`(${ownText(contains(ctx, 'documentTexts.searchText', word))})`;

/** A column for `documents`: its text around the first of `words` that its title lacks. */
export function excerptAround(ctx, words) {
  const [position, larger] = ctx.engine === 'postgres' ? ['strpos', 'greatest'] : ['instr', 'max'];
  const word = sql`case ${sql.join(
    words.map((each) => sql`when not ${contains(ctx, 'documents.searchText', each)} then ${each}`),
    sql` `,
  )} end`;
  const found = sql`${sql.raw(position)}("documentTexts"."searchText", ${word})`;
  const start = sql`${sql.raw(larger)}(1, ${found} - ${sql.lit(EXCERPT.lead)})`;
  return sql`(${ownText(sql`substr(text, ${start}, ${sql.lit(EXCERPT.length)})`)})`;
}
